import { useEffect, useRef, useState, type ReactElement } from 'react'

import MapView, { type MapPressEvent, type Region } from 'react-native-maps'
import { useReducedMotion } from 'react-native-reanimated'

import { useHasLocationPermission } from '@/lib/position'
import { getCenter, getSpan } from '@/utils/geo'

import type { Bounds, MapViewProps } from '../mapView'
import { NativeMapMarker } from './NativeMapMarker'

const MOVE_DURATION_MS = 350

function toRegion(bounds: Bounds): Region {
  const center = getCenter(bounds)
  const span = getSpan(bounds)
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: span.lat,
    longitudeDelta: span.lng
  }
}

export function NativeMapView({
  targetBounds,
  markers = [],
  isInteractive = true,
  onBoundsChange,
  onPress
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null)
  const shownBounds = useRef(targetBounds)
  const [isReady, setIsReady] = useState(false)
  const hasLocationPermission = useHasLocationPermission()
  // Android rejects a duration of zero.
  const durationMs = useReducedMotion() ? 1 : MOVE_DURATION_MS

  useEffect(() => {
    if (!isReady || targetBounds === shownBounds.current) return
    mapRef.current?.animateToRegion(toRegion(targetBounds), durationMs)
  }, [targetBounds, isReady, durationMs])

  async function reportBounds(): Promise<void> {
    // The call rejects while the map is detached; the next move reports the bounds.
    const corners = await mapRef.current?.getMapBoundaries().catch(() => undefined)
    if (!corners) return
    const { latitude: north, longitude: east } = corners.northEast
    const { latitude: south, longitude: west } = corners.southWest
    shownBounds.current = { north, south, east, west }
    onBoundsChange?.(shownBounds.current)
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
  }

  return (
    <MapView
      ref={mapRef}
      style={{ flex: 1 }}
      initialRegion={toRegion(targetBounds)}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      // Android's map ignores `pointerEvents`, and takes drags from a scroll view while it can scroll.
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      liteMode={!isInteractive}
      // Bounds describe the view only while it is upright and flat.
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation={isInteractive && hasLocationPermission}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
      onMapReady={() => {
        setIsReady(true)
        void reportBounds()
      }}
      onRegionChangeComplete={() => isReady && void reportBounds()}
      onPress={handlePress}>
      {markers.map((marker) => (
        <NativeMapMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  )
}
