import type { Bounds, Coordinate } from '@/lib/device/mapView'
import { getBoundsAround, getRadius } from '@/utils/geo'

const STREET_RADIUS_DEGREES = 0.002
const CITY_RADIUS_DEGREES = 0.02
/** About 2 m. */
const PIN_TOLERANCE_DEGREES = 0.00002
const MANILA = { lat: 14.6042, lng: 120.9822 }

/** Returns the streets around `pin`, or else the whole city. */
export function getPinMapBounds(pin: Coordinate | null, city: Coordinate | null = null): Bounds {
  return pin
    ? getBoundsAround(pin, STREET_RADIUS_DEGREES)
    : getBoundsAround(city ?? MANILA, CITY_RADIUS_DEGREES)
}

/** A map rounds its centre to a pixel, which must not count as a move that needs a new review. */
export function hasPinMoved(pin: Coordinate | null, mapCenter: Coordinate): boolean {
  return pin === null || getRadius(pin, [mapCenter]) > PIN_TOLERANCE_DEGREES
}
