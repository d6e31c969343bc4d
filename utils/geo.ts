import type { Bounds } from '@/server/src/rules/search'

export type Coordinate = { lat: number; lng: number }

/** How far the view may differ from an area, as a share of its span, and still show that area. */
const VIEW_TOLERANCE = 0.15

export function getCenter({ north, south, east, west }: Bounds): Coordinate {
  return { lat: (north + south) / 2, lng: (east + west) / 2 }
}

/** Returns the height and width in degrees. */
export function getSpan({ north, south, east, west }: Bounds): Coordinate {
  return { lat: north - south, lng: east >= west ? east - west : east - west + 360 }
}

export function getBoundsAround({ lat, lng }: Coordinate, radiusDegrees: number): Bounds {
  return {
    north: lat + radiusDegrees,
    south: lat - radiusDegrees,
    east: lng + radiusDegrees,
    west: lng - radiusDegrees
  }
}

export function getEnclosingBounds(points: readonly Coordinate[]): Bounds {
  const latitudes = points.map(({ lat }) => lat)
  const longitudes = points.map(({ lng }) => lng)
  return {
    north: Math.max(...latitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    west: Math.min(...longitudes)
  }
}

/** Returns the radius in degrees of the smallest square around `center` that holds `points`. */
export function getRadius(center: Coordinate, points: readonly Coordinate[]): number {
  const offsets = points.flatMap(({ lat, lng }) => [lat - center.lat, lng - center.lng])
  return Math.max(0, ...offsets.map(Math.abs))
}

export function containsPoint(bounds: Bounds, { lat, lng }: Coordinate): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east
}

/**
 * Returns whether `view` is `area` fitted to the screen. Apple Maps does not report whether a
 * gesture caused a move, so this is how the app detects a pan or a zoom.
 */
export function isViewOfArea(view: Bounds, area: Bounds): boolean {
  const [viewCenter, viewSpan] = [getCenter(view), getSpan(view)]
  const [areaCenter, areaSpan] = [getCenter(area), getSpan(area)]
  const scale = Math.min(viewSpan.lat / areaSpan.lat, viewSpan.lng / areaSpan.lng)
  const offset = getRadius(viewCenter, [areaCenter]) / viewSpan.lng
  return Math.abs(scale - 1) < VIEW_TOLERANCE && offset < VIEW_TOLERANCE
}
