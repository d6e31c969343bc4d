import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PointerEvent,
  type ReactElement
} from 'react'
import { Pressable, View } from 'react-native'

import type { MapViewProps } from '@/lib/device/mapView'
import { useHasLocationPermission } from '@/lib/position'

import {
  fitCamera,
  getVisibleBounds,
  toCoordinate,
  toPoint,
  zoomCamera,
  type Camera,
  type Point,
  type Size
} from './mapProjection'
import { PreviewMapBackground } from './PreviewMapBackground'
import { PreviewPositionDot } from './PreviewPositionDot'

const MAX_CLICK_DISTANCE = 4
const NO_OFFSET = { x: 0, y: 0 }

/** Drag to pan; scroll or double-click to zoom. It fetches no tiles. */
export function PreviewMapView({
  targetBounds,
  markers = [],
  isInteractive = true,
  onBoundsChange,
  onPress
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 })
  const [lastMove, setLastMove] = useState<{ target: object; camera: Camera }>()
  const [dragOffset, setDragOffset] = useState<Point>(NO_OFFSET)
  const dragStart = useRef<Point>(null)
  const showsPosition = useHasLocationPermission() && isInteractive
  const camera = lastMove?.target === targetBounds ? lastMove.camera : fitCamera(targetBounds, size)
  const draggedCenter = { x: size.width / 2 - dragOffset.x, y: size.height / 2 - dragOffset.y }
  const draggedCamera = { ...camera, ...toCoordinate(camera, size, draggedCenter) }

  const reportBounds = useEffectEvent(() => onBoundsChange?.(getVisibleBounds(camera, size)))
  useEffect(() => {
    if (size.width > 0) reportBounds()
  }, [camera.lat, camera.lng, camera.pixelsPerDegree, size])

  function moveCamera(newCamera: Camera): void {
    setLastMove({ target: targetBounds, camera: newCamera })
  }

  function startDrag({ currentTarget, pointerId, clientX, clientY }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId)
    dragStart.current = { x: clientX, y: clientY }
  }

  function continueDrag({ clientX, clientY }: PointerEvent): void {
    const start = dragStart.current
    if (start) setDragOffset({ x: clientX - start.x, y: clientY - start.y })
  }

  function endDrag({ currentTarget, clientX, clientY }: PointerEvent): void {
    if (!dragStart.current) return
    const { left, top } = currentTarget.getBoundingClientRect()
    if (Math.hypot(dragOffset.x, dragOffset.y) > MAX_CLICK_DISTANCE) moveCamera(draggedCamera)
    else onPress?.(toCoordinate(camera, size, { x: clientX - left, y: clientY - top }))
    dragStart.current = null
    setDragOffset(NO_OFFSET)
  }

  return (
    <View
      testID="map-view"
      style={{ flex: 1, overflow: 'hidden', pointerEvents: isInteractive ? 'auto' : 'none' }}
      // A screen that another one covers reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }>
      <div
        style={{ position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onDoubleClick={() => moveCamera(zoomCamera(camera, 2))}
        onWheel={({ deltaY }) => moveCamera(zoomCamera(camera, 2 ** (-deltaY / 300)))}>
        <PreviewMapBackground camera={draggedCamera} size={size} />
        {showsPosition && <PreviewPositionDot camera={draggedCamera} size={size} />}
      </div>
      {markers.map(({ key, label, element, isRaised, onPress: onMarkerPress, ...coordinate }) => {
        const { x, y } = toPoint(draggedCamera, size, coordinate)
        if (x <= 0 || y <= 0 || x >= size.width || y >= size.height) return null
        return (
          <Pressable
            key={key}
            role={onMarkerPress ? 'button' : 'img'}
            aria-label={label}
            tabIndex={onMarkerPress ? 0 : -1}
            onPress={() => onMarkerPress?.()}
            style={{
              position: 'absolute',
              zIndex: isRaised ? 1 : 0,
              pointerEvents: onMarkerPress ? 'auto' : 'none',
              transform: `translate(${x}px, ${y}px) translate(-50%, -50%)`
            }}>
            {element}
          </Pressable>
        )
      })}
    </View>
  )
}
