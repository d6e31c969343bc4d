import type { DeviceServices } from '@/lib/device/DeviceServices'

import { isPermissionGranted } from './permissions'
import { PreviewDatePicker } from './PreviewDatePicker'
import { previewFiles } from './previewFiles'
import { PreviewMapView } from './PreviewMapView'
import { previewNotifications } from './previewNotifications'
import { PreviewPdfView } from './PreviewPdfView'

export const previewDeviceServices: DeviceServices = {
  MapView: PreviewMapView,
  PdfView: PreviewPdfView,
  DatePicker: PreviewDatePicker,
  isDatePickerDialog: false,
  notifications: previewNotifications,
  files: previewFiles,
  requestCameraPermission: async () => isPermissionGranted('camera'),
  share: async (message) => console.info(`Share: ${message}`),
  async openUrl(url) {
    window.open(url)
  },
  openSettings: async () => console.info('Open settings'),
  subscribeToLinks(listener) {
    const path = new URLSearchParams(location.search).get('link')
    if (path) listener(path)
    return () => {}
  }
}
