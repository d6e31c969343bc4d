import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { AMENITY_ICONS } from '@/constants/amenities'
import { AMENITIES, type Amenity } from '@/server/src/rules/properties'

type AmenityChipsProps = {
  value: Amenity[]
  /** Receives the selection in the order of AMENITIES. */
  onChange: (amenities: Amenity[]) => void
  maxChipCount?: number
}

export function AmenityChips({ value, onChange, maxChipCount }: AmenityChipsProps): ReactElement {
  const { t } = useTranslation('explore')

  function toggleAmenity(toggled: Amenity): void {
    onChange(AMENITIES.filter((amenity) => value.includes(amenity) !== (amenity === toggled)))
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {AMENITIES.slice(0, maxChipCount).map((amenity) => (
        <Chip
          key={amenity}
          icon={AMENITY_ICONS[amenity]}
          label={t(`amenities.${amenity}`)}
          isSelected={value.includes(amenity)}
          onPress={() => toggleAmenity(amenity)}
        />
      ))}
    </View>
  )
}
