import type { ReactElement } from 'react'

export type Coordinate = { lat: number; lng: number }
export type Bounds = { north: number; south: number; east: number; west: number }

export type MapMarker = Coordinate & {
  /** Must change whenever `element` does, because the native map draws a marker once. */
  key: string
  label: string
  element: ReactElement
  onPress?: () => void
}

export type MapViewProps = {
  /** The map moves here on mount, and whenever this object's identity changes. */
  targetBounds: Bounds
  markers?: MapMarker[]
  isInteractive?: boolean
  /** Reports the visible bounds once the map is ready and after each move. */
  onBoundsChange?: (bounds: Bounds) => void
  onPress?: (coordinate: Coordinate) => void
}
