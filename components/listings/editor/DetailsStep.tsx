import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { FieldFrame } from '@/components/common/FieldFrame'
import { TextField } from '@/components/common/TextField'
import { AMENITY_ICONS } from '@/constants/amenities'
import type { ListingControl } from '@/lib/listings/form'
import { AMENITIES, type Amenity } from '@/server/src/rules/properties'

import { PromoteRow } from '../PromoteRow'

type DetailsStepProps = { control: ListingControl }

export function DetailsStep({ control }: DetailsStepProps): ReactElement {
  const { t } = useTranslation(['listings', 'explore'])
  const { field: amenities } = useController({ control, name: 'amenities' })
  const { field: promoted } = useController({ control, name: 'promoted' })

  function toggleAmenity(amenity: Amenity): void {
    const others = amenities.value.filter((selected) => selected !== amenity)
    amenities.onChange(amenities.value.includes(amenity) ? others : [...others, amenity])
  }

  return (
    <>
      <FieldFrame label={t('editor.amenities')}>
        <View className="flex-row flex-wrap gap-2">
          {AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              label={t(`explore:amenities.${amenity}`)}
              icon={AMENITY_ICONS[amenity]}
              isSelected={amenities.value.includes(amenity)}
              onPress={() => toggleAmenity(amenity)}
            />
          ))}
        </View>
      </FieldFrame>
      <TextField
        control={control}
        name="rules"
        label={t('editor.rules')}
        placeholder={t('editor.rulesPlaceholder')}
        multiline
      />
      <PromoteRow value={promoted.value} onChange={promoted.onChange} />
    </>
  )
}
