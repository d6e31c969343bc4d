import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PesoField } from '@/components/common/PesoField'
import { Section } from '@/components/common/Section'
import { ToggleRow } from '@/components/common/ToggleRow'
import type { Filters, FilterValues } from '@/lib/explore/filters'

import { AmenityFilter } from './AmenityFilter'
import { GenderPolicyControl } from './GenderPolicyControl'
import { MoveInFilter } from './MoveInFilter'
import { PropertyTypeTiles } from './PropertyTypeTiles'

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
        <PropertyTypeTiles
          value={type.value || undefined}
          onChange={(value) => type.onChange(value === type.value ? '' : value)}
        />
      </Section>
      <Section title={t('filters.openTo')}>
        <GenderPolicyControl value={gender.value} onChange={gender.onChange} />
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
