import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { OptionTiles } from '@/components/common/OptionTiles'
import { PesoField } from '@/components/common/PesoField'
import { Section } from '@/components/common/Section'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { ToggleRow } from '@/components/common/ToggleRow'
import { PROPERTY_TYPE_ICONS } from '@/constants/amenities'
import type { Filters, FilterValues } from '@/lib/explore/filters'
import { PROPERTY_TYPES } from '@/server/src/rules/properties'

import { AmenityFilter } from './AmenityFilter'
import { MoveInFilter } from './MoveInFilter'

const GENDER_OPTIONS = ['any', 'female', 'male'] as const

type FilterFieldsProps = { control: Control<FilterValues, unknown, Filters> }

export function FilterFields({ control }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation('explore')
  const { field: type } = useController({ control, name: 'type' })
  const { field: gender } = useController({ control, name: 'genderPolicy' })
  const { field: amenities } = useController({ control, name: 'amenities' })
  const { field: verifiedOnly } = useController({ control, name: 'verifiedOnly' })
  const { field: moveInDate } = useController({ control, name: 'moveInDate' })

  return (
    <>
      <Section title={t('filters.price')}>
        <View className="flex-row gap-3">
          <PesoField
            control={control}
            name="minPricePhp"
            label={t('filters.minimum')}
            className="flex-1"
          />
          <PesoField
            control={control}
            name="maxPricePhp"
            label={t('filters.maximum')}
            placeholder={t('filters.noLimit')}
            className="flex-1"
          />
        </View>
      </Section>
      <Section title={t('filters.type')}>
        <OptionTiles
          options={PROPERTY_TYPES.map((value) => ({
            value,
            label: t(`types.${value}`),
            icon: PROPERTY_TYPE_ICONS[value]
          }))}
          value={type.value}
          onChange={(value) => type.onChange(value === type.value ? '' : value)}
        />
      </Section>
      <Section title={t('filters.openTo')}>
        <SegmentedControl
          options={GENDER_OPTIONS.map((value) => ({ value, label: t(`filters.genders.${value}`) }))}
          value={gender.value}
          onChange={gender.onChange}
        />
      </Section>
      <AmenityFilter value={amenities.value} onChange={amenities.onChange} />
      <View>
        <ToggleRow
          icon="shield-checkmark"
          tone="success"
          title={t('filters.verifiedOnly')}
          subtitle={t('filters.verifiedHint')}
          value={verifiedOnly.value}
          onChange={verifiedOnly.onChange}
        />
        <MoveInFilter value={moveInDate.value} onChange={moveInDate.onChange} />
      </View>
    </>
  )
}
