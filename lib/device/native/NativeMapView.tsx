import type { ReactElement } from 'react'
import MapView from 'react-native-maps'

import type { MapViewProps } from '../mapView'

export function NativeMapView({ isInteractive = true }: MapViewProps): ReactElement {
  return <MapView style={{ flex: 1 }} scrollEnabled={isInteractive} />
}
