import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { MapViewProps } from '@/lib/device/mapView'

export function PreviewMapView({ markers = [] }: MapViewProps): ReactElement {
  return <View style={{ flex: 1 }}>{markers.map(({ element }) => element)}</View>
}
