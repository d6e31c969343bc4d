import { View } from 'react-native'

import type { DeviceServices } from '@/lib/device/DeviceServices'

/** Each view renders as a host view with a test id and its props; each function is a jest.fn. */
export function createFakeDevice(): DeviceServices {
  return {
    MapView: (props) => <View testID="map-view" {...props} />,
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    isDatePickerDialog: true,
    notifications: {
      getPermission: jest.fn(async () => 'granted' as const),
      requestPermission: jest.fn(async () => true),
      display: jest.fn(async () => {}),
      dismiss: jest.fn(async () => {}),
      replaceScheduled: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => () => {})
    },
    files: {
      saveImage: jest.fn(async () => true),
      saveRemoteFile: jest.fn(async () => {}),
      retain: jest.fn(async (uri) => uri),
      deleteRetained: jest.fn(async () => {}),
      deleteAll: jest.fn(async () => {}),
      toFormPart: jest.fn(async () => new Blob())
    },
    requestCameraPermission: jest.fn(async () => true),
    share: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    subscribeToLinks: jest.fn(() => () => {})
  }
}
