import { useTranslation } from 'react-i18next'

import { countFilters } from '@/lib/explore/filters'
import { clearSearch, useSearchStore } from '@/lib/explore/searchStore'

type NoResults = { title: string; message: string; action: { label: string; onPress: () => void } }

/** Returns what the list and the map say when the search finds nothing. */
export function useNoResults(refetch: () => Promise<unknown>): NoResults {
  const { t } = useTranslation('explore')
  const { city, area, filters } = useSearchStore()
  if (!city && !area && countFilters(filters) === 0) {
    return {
      title: t('results.noneTitle'),
      message: t('results.noneMessage'),
      action: { label: t('results.checkAgain'), onPress: () => void refetch() }
    }
  }
  return {
    title: t('results.noMatchTitle'),
    message: t('results.noMatchMessage'),
    action: { label: t('results.clearFilters'), onPress: clearSearch }
  }
}
