import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { Section } from '@/components/common/Section'
import { AMENITY_ICONS } from '@/constants/amenities'
import { AMENITIES, type Amenity } from '@/server/src/rules/properties'

const COLLAPSED_COUNT = 5

type AmenityFilterProps = { value: Amenity[]; onChange: (amenities: Amenity[]) => void }

export function AmenityFilter({ value, onChange }: AmenityFilterProps): ReactElement {
  const { t } = useTranslation('explore')
  const [isExpanded, setIsExpanded] = useState(() =>
    value.some((amenity) => AMENITIES.indexOf(amenity) >= COLLAPSED_COUNT)
  )
  const expandAction = { label: t('filters.allAmenities'), onPress: () => setIsExpanded(true) }

  function toggleAmenity(toggled: Amenity): void {
    onChange(AMENITIES.filter((amenity) => value.includes(amenity) !== (amenity === toggled)))
  }

  return (
    <Section title={t('filters.amenities')} action={isExpanded ? undefined : expandAction}>
      <View className="flex-row flex-wrap gap-2">
        {AMENITIES.slice(0, isExpanded ? undefined : COLLAPSED_COUNT).map((amenity) => (
          <Chip
            key={amenity}
            icon={AMENITY_ICONS[amenity]}
            label={t(`amenities.${amenity}`)}
            isSelected={value.includes(amenity)}
            onPress={() => toggleAmenity(amenity)}
          />
        ))}
      </View>
    </Section>
  )
}
