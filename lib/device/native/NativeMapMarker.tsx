import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'

import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps'

import type { MapMarker } from '../mapView'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

type NativeMapMarkerProps = { marker: MapMarker }

export function NativeMapMarker({ marker }: NativeMapMarkerProps): ReactElement {
  const markerRef = useRef<MarkerHandle>(null)
  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isRaised ? 1 : 0}
      accessibilityLabel={marker.label}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => marker.onPress?.()}>
      {/* Google Maps takes its one snapshot of the view before layout, so it needs a second. */}
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {marker.element}
      </View>
    </Marker>
  )
}
