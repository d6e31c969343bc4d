import { useEffect, useState, type ReactElement } from 'react'

import type { Coordinate } from '@/lib/device/mapView'

import { toPoint, type Camera, type Size } from './mapProjection'

const DOT_COLOR = '#1A73E8'

type PreviewPositionDotProps = { camera: Camera; size: Size }

/** Follows the browser's position, as a phone's map follows its own. */
export function PreviewPositionDot({ camera, size }: PreviewPositionDotProps): ReactElement | null {
  const [position, setPosition] = useState<Coordinate>()

  useEffect(() => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      setPosition({ lat: coords.latitude, lng: coords.longitude })
    )
    return () => navigator.geolocation.clearWatch(watchId)
  }, [])

  if (!position) return null
  const { x, y } = toPoint(camera, size, position)

  return (
    <svg {...size} aria-hidden style={{ position: 'absolute', inset: 0 }}>
      <circle cx={x} cy={y} r={22} fill={DOT_COLOR} opacity={0.15} />
      <circle
        data-testid="position-dot"
        cx={x}
        cy={y}
        r={8}
        fill={DOT_COLOR}
        stroke="white"
        strokeWidth={3}
      />
    </svg>
  )
}
