import { useEffect } from 'react'

import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync
} from 'expo-location'
import { create } from 'zustand'

import { PIN_BOUNDS } from '@/server/src/rules/properties'
import { containsPoint, type Coordinate } from '@/utils/geo'

const POSITION_TIMEOUT_MS = 15_000

type LocationFailure = 'locationDenied' | 'locationUnavailable'

const usePermissionStore = create(() => false)

/** Never prompts. A map prompts by itself if it shows the position before this is true. */
export function useHasLocationPermission(): boolean {
  useEffect(() => {
    getForegroundPermissionsAsync().then(
      ({ granted }) => usePermissionStore.setState(granted),
      () => usePermissionStore.setState(false)
    )
  }, [])
  return usePermissionStore()
}

/** Asks for permission if needed. A position outside the Philippines counts as unavailable. */
export async function getPosition(): Promise<Coordinate | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    const { granted } = await requestForegroundPermissionsAsync()
    usePermissionStore.setState(granted)
    if (!granted) return 'locationDenied'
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
