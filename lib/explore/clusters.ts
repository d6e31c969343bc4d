import Supercluster from 'supercluster'

import type { Schema } from '@/lib/api/types'
import type { Bounds } from '@/server/src/rules/search'
import {
  getBoundsAround,
  getCenter,
  getEnclosingBounds,
  getRadius,
  getSpan,
  type Coordinate
} from '@/utils/geo'

type Marker = Schema<'ListingMarker'>

/** One listing, or several that would overlap on screen. */
export type MarkerGroup = Coordinate & { markers: [Marker, ...Marker[]] }
type ClusterIndex = Supercluster<Marker>

const TILE_SIZE = 256
const CLUSTER_RADIUS_PIXELS = 64
const MAX_ZOOM = 20
const WORLD: [number, number, number, number] = [-180, -85, 180, 85]

/** Keeps the outermost markers clear of the screen's edges. */
const FIT_MARGIN = 1.35
/** About 15 m: listings this close share a building, and zooming would not separate them. */
const BUILDING_RADIUS_DEGREES = 0.00015
const MIN_CITY_RADIUS_DEGREES = 0.02
const METRO_MANILA = getBoundsAround({ lat: 14.58, lng: 121.03 }, 0.11)

export function createClusterIndex(markers: readonly Marker[]): ClusterIndex {
  const options = { radius: CLUSTER_RADIUS_PIXELS, extent: TILE_SIZE, maxZoom: MAX_ZOOM }
  return new Supercluster<Marker>(options).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] }
    }))
  )
}

/** Returns the whole web-map zoom level at which `bounds` is at least `width` points wide. */
export function getZoom(bounds: Bounds, width: number): number {
  const zoom = Math.log2((360 * width) / TILE_SIZE / getSpan(bounds).lng)
  return Math.min(Math.max(Math.floor(zoom), 0), MAX_ZOOM)
}

export function getMarkerGroups(index: ClusterIndex, zoom: number): MarkerGroup[] {
  return index.getClusters(WORLD, zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates
    const markers =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties]
    return { lat, lng, markers: markers as MarkerGroup['markers'] }
  })
}

/** Returns the view that spreads a group out, or undefined when its listings share a building. */
export function getExpansionBounds({ markers }: MarkerGroup): Bounds | undefined {
  const center = getCenter(getEnclosingBounds(markers))
  const radius = getRadius(center, markers)
  return radius > BUILDING_RADIUS_DEGREES ? getBoundsAround(center, radius * FIT_MARGIN) : undefined
}

/** Returns the opening view: centred on `city` if there is one, and wide enough for `markers`. */
export function getResultBounds(city: Coordinate | null, markers: readonly Marker[]): Bounds {
  if (!city && markers.length === 0) return METRO_MANILA
  const center = city ?? getCenter(getEnclosingBounds(markers))
  const radius = Math.max(getRadius(center, markers) * FIT_MARGIN, MIN_CITY_RADIUS_DEGREES)
  return getBoundsAround(center, radius)
}
