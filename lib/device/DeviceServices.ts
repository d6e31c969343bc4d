import { createContext, useContext, type ComponentType } from 'react'

import type { MapViewProps } from './mapView'

export type DatePickerProps = {
  mode: 'date' | 'time'
  /** YYYY-MM-DD or HH:mm, in Manila. */
  value: string
  minimumDate?: string
  maximumDate?: string
  onChange: (value: string) => void
  onDismiss: () => void
}

export type PdfViewProps = {
  url: string
  headers: Record<string, string>
  onLoad: () => void
  onError: () => void
}

export type LocalNotification = { id: string; title: string; body: string; path: string }
export type ScheduledNotification = LocalNotification & { triggerAt: Date }

export type LocalNotifications = {
  getPermission: () => Promise<'granted' | 'denied' | 'undetermined'>
  requestPermission: () => Promise<boolean>
  display: (notification: LocalNotification) => Promise<void>
  /** Removes the displayed notifications that open `path`, or all of them when it is null. */
  dismiss: (path: string | null) => Promise<void>
  /** Replaces every pending trigger with the earliest of `notifications` that the OS allows. */
  replaceScheduled: (notifications: ScheduledNotification[]) => Promise<void>
  /** Removes displayed notifications and pending triggers. */
  cancelAll: () => Promise<void>
  /** Calls `listener` with the path of each pressed notification. Returns the unsubscriber. */
  subscribeToPresses: (listener: (path: string) => void) => () => void
}

export type UploadFile = { uri: string; name: string; mimeType: string }
export type RemoteFile = { url: string; headers: Record<string, string>; name: string }

export type Files = {
  /** Saves a PNG to the photo library. Returns false when permission is denied. */
  saveImage: (base64Png: string, name: string) => Promise<boolean>
  /** Downloads a file and opens the system sheet that saves or shares it. */
  saveRemoteFile: (file: RemoteFile) => Promise<void>
  /** Copies a temporary file to storage that survives a restart, and returns its URI. */
  retain: (uri: string) => Promise<string>
  /** Returns where a retained file is now, on a system that moves them. Other URIs are unchanged. */
  relocateRetained?: (uri: string) => string
  deleteRetained: (uri: string) => Promise<void>
  /** Deletes every retained, downloaded and picked file. */
  deleteAll: () => Promise<void>
  toFormPart: (file: UploadFile) => Promise<Blob>
}

/** What a browser cannot do. The entry point passes an implementation to the app. */
export type DeviceServices = {
  MapView: ComponentType<MapViewProps>
  PdfView: ComponentType<PdfViewProps>
  DatePicker: ComponentType<DatePickerProps>
  /** True when `DatePicker` is a dialog with its own buttons rather than an inline view. */
  isDatePickerDialog: boolean
  notifications: LocalNotifications
  files: Files
  requestCameraPermission: () => Promise<boolean>
  share: (message: string) => Promise<void>
  openUrl: (url: string) => Promise<void>
  openSettings: () => Promise<void>
  /** Calls `listener` with the path of the launch link and of each later one. */
  subscribeToLinks: (listener: (path: string) => void) => () => void
}

export const DeviceContext = createContext<DeviceServices | null>(null)

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext)
  if (!device) throw new Error('useDevice requires a DeviceContext provider')
  return device
}
