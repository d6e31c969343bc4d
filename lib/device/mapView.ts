import type { ReactElement } from 'react'

import type { Bounds } from '@/server/src/rules/search'
import type { Coordinate } from '@/utils/geo'

export type { Bounds, Coordinate }

export type MapMarker = Coordinate & {
  /** Must change whenever `element` does, because the native map draws a marker once. */
  key: string
  label: string
  /** Centred on the coordinate. */
  element: ReactElement
  isRaised?: boolean
  onPress?: () => void
}

export type MapViewProps = {
  /** The map moves here on mount, and whenever this object's identity changes. */
  targetBounds: Bounds
  markers?: MapMarker[]
  /** An interactive map also shows the phone's position, once location is granted. */
  isInteractive?: boolean
  /** Reports the visible bounds once the map is ready and after each move. */
  onBoundsChange?: (bounds: Bounds) => void
  onPress?: (coordinate: Coordinate) => void
}
