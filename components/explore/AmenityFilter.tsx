import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/Section'
import { AMENITIES, type Amenity } from '@/server/src/rules/properties'

import { AmenityChips } from './AmenityChips'

const COLLAPSED_COUNT = 5

type AmenityFilterProps = { value: Amenity[]; onChange: (amenities: Amenity[]) => void }

export function AmenityFilter({ value, onChange }: AmenityFilterProps): ReactElement {
  const { t } = useTranslation('explore')
  const [isExpanded, setIsExpanded] = useState(() =>
    value.some((amenity) => AMENITIES.indexOf(amenity) >= COLLAPSED_COUNT)
  )
  const expandAction = { label: t('filters.allAmenities'), onPress: () => setIsExpanded(true) }

  return (
    <Section title={t('filters.amenities')} action={isExpanded ? undefined : expandAction}>
      <AmenityChips
        value={value}
        onChange={onChange}
        maxChipCount={isExpanded ? undefined : COLLAPSED_COUNT}
      />
    </Section>
  )
}
