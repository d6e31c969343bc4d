import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { selectArea, selectCity, useSearchStore } from '@/lib/explore/searchStore'
import { showErrorToast } from '@/lib/feedback'
import { getPosition } from '@/lib/position'
import { getBoundsAround } from '@/utils/geo'

/** About 2 km. */
const NEARBY_RADIUS_DEGREES = 0.02

/** Searches around the phone's position, and falls back to the chosen city without one. */
export function useNearbySearch(): { searchNearby: () => Promise<void>; isLocating: boolean } {
  const { t } = useTranslation('explore')
  const [isLocating, setIsLocating] = useState(false)

  async function searchNearby(): Promise<void> {
    const { city, area } = useSearchStore.getState()
    setIsLocating(true)
    const result = await getPosition()
    setIsLocating(false)
    // A place that the user chose while waiting for the position takes precedence.
    const currentSearch = useSearchStore.getState()
    if (currentSearch.city !== city || currentSearch.area !== area) return
    if (typeof result !== 'string') {
      return selectArea(getBoundsAround(result, NEARBY_RADIUS_DEGREES))
    }
    if (!city) return showErrorToast(t(`map.${result}`))
    selectCity(city)
    showErrorToast(t('map.showingCity', { city: city.name }))
  }

  return { searchNearby, isLocating }
}
