import type { Bounds, Coordinate } from '@/lib/device/mapView'
import { getBoundsAround } from '@/utils/geo'

const STREET_RADIUS_DEGREES = 0.002
const CITY_RADIUS_DEGREES = 0.02
const MANILA = { lat: 14.6042, lng: 120.9822 }

/** Returns the streets around `pin`, or else the whole city. */
export function getPinMapBounds(pin: Coordinate | null, city: Coordinate | null = null): Bounds {
  return pin
    ? getBoundsAround(pin, STREET_RADIUS_DEGREES)
    : getBoundsAround(city ?? MANILA, CITY_RADIUS_DEGREES)
}
