import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { PROPERTY_TYPE_ICONS } from '@/constants/amenities'
import { applyFilters, useSearchStore } from '@/lib/explore/searchStore'
import { PROPERTY_TYPES } from '@/server/src/rules/properties'

export function QuickFilters(): ReactElement {
  const { t } = useTranslation('explore')
  const filters = useSearchStore((state) => state.filters)
  return (
    <ChipRow>
      <Chip
        icon="shield-checkmark"
        label={t('verified')}
        isSelected={filters.verifiedOnly === true}
        onPress={() =>
          applyFilters({ ...filters, verifiedOnly: !filters.verifiedOnly || undefined })
        }
      />
      {PROPERTY_TYPES.map((type) => (
        <Chip
          key={type}
          icon={PROPERTY_TYPE_ICONS[type]}
          label={t(`types.${type}`)}
          isSelected={filters.type === type}
          onPress={() =>
            applyFilters({ ...filters, type: filters.type === type ? undefined : type })
          }
        />
      ))}
    </ChipRow>
  )
}
