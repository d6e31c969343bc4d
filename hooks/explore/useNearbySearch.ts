import { useState } from 'react'

import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location'
import { useTranslation } from 'react-i18next'

import { selectArea, selectCity, useSearchStore } from '@/lib/explore/searchStore'
import { showErrorToast } from '@/lib/feedback'
import { PIN_BOUNDS } from '@/server/src/rules/properties'
import { containsPoint, getBoundsAround, type Coordinate } from '@/utils/geo'

/** About 2 km. */
const NEARBY_RADIUS_DEGREES = 0.02
const POSITION_TIMEOUT_MS = 15_000

type LocationFailure = 'locationDenied' | 'locationUnavailable'

async function getPosition(): Promise<Coordinate | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'locationDenied'
    // expo-location has no timeout, and a phone indoors may never get a fix.
    const fix = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<undefined>((resolve) => {
        timer = setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS)
      })
    ])
    const position = fix && { lat: fix.coords.latitude, lng: fix.coords.longitude }
    return position && containsPoint(PIN_BOUNDS, position) ? position : 'locationUnavailable'
  } catch {
    return 'locationUnavailable'
  } finally {
    clearTimeout(timer)
  }
}

/** Searches around the phone's position, and falls back to the chosen city without one. */
export function useNearbySearch(): { searchNearby: () => Promise<void>; isLocating: boolean } {
  const { t } = useTranslation('explore')
  const [isLocating, setIsLocating] = useState(false)

  async function searchNearby(): Promise<void> {
    setIsLocating(true)
    const result = await getPosition()
    setIsLocating(false)
    if (typeof result !== 'string')
      return selectArea(getBoundsAround(result, NEARBY_RADIUS_DEGREES))
    const { city } = useSearchStore.getState()
    if (!city) return showErrorToast(t(`map.${result}`))
    selectCity(city)
    showErrorToast(t('map.showingCity', { city: city.name }))
  }

  return { searchNearby, isLocating }
}
