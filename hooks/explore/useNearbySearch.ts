import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { useDevice } from '@/lib/device/DeviceServices'
import { selectArea, selectCity, useSearchStore } from '@/lib/explore/searchStore'
import { confirmAction, showErrorToast } from '@/lib/feedback'
import { getPosition } from '@/lib/position'
import { getBoundsAround } from '@/utils/geo'

/** About 2 km. */
const NEARBY_RADIUS_DEGREES = 0.02

/** Searches around the phone's position, and falls back to the chosen city without one. */
export function useNearbySearch(): { searchNearby: () => Promise<void>; isLocating: boolean } {
  const { t } = useTranslation(['explore', 'common'])
  const { openSettings } = useDevice()
  const [isLocating, setIsLocating] = useState(false)

  // After a refusal the system stops prompting, so only its settings can grant location.
  async function offerSettings(fallback: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('map.locationDenied'),
      message: `${t('map.allowLocation')} ${fallback}`,
      confirmLabel: t('common:actions.openSettings')
    })
    if (isConfirmed) await openSettings()
  }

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
    if (city) selectCity(city)
    const fallback = city ? t('map.showingCity', { city: city.name }) : t('map.chooseCity')
    if (result === 'locationDenied') await offerSettings(fallback)
    else showErrorToast(`${t('map.locationUnavailable')} ${fallback}`)
  }

  return { searchNearby, isLocating }
}
