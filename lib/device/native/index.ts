import { Platform, Share } from 'react-native'

import { requestCameraPermissionsAsync } from 'expo-image-picker'
import { openSettings, openURL } from 'expo-linking'

import type { DeviceServices } from '../DeviceServices'
import { nativeFiles } from './files'
import { subscribeToLinks } from './links'
import { NativeDatePicker } from './NativeDatePicker'
import { NativeMapView } from './NativeMapView'
import { NativePdfView } from './NativePdfView'
import { nativeNotifications } from './notifications'

export const nativeDeviceServices: DeviceServices = {
  MapView: NativeMapView,
  PdfView: NativePdfView,
  DatePicker: NativeDatePicker,
  isDatePickerDialog: Platform.OS === 'android',
  notifications: nativeNotifications,
  files: nativeFiles,
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  async share(message) {
    await Share.share({ message })
  },
  async openUrl(url) {
    await openURL(url)
  },
  openSettings,
  subscribeToLinks
}
