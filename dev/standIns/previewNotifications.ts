import type { LocalNotifications } from '@/lib/device/DeviceServices'

import { isPermissionGranted } from './permissions'

/** Prints to the browser console what a phone would display or schedule. */
export const previewNotifications: LocalNotifications = {
  getPermission: async () => (isPermissionGranted('notifications') ? 'granted' : 'denied'),
  requestPermission: async () => isPermissionGranted('notifications'),
  display: async ({ title, body }) => console.info(`Notification: ${title}: ${body}`),
  dismiss: async (path) => console.info(`Notifications dismissed: ${path ?? 'all'}`),
  replaceScheduled: async (notifications) =>
    console.info(`Scheduled notifications: ${JSON.stringify(notifications)}`),
  cancelAll: async () => console.info('Notifications cancelled'),
  subscribeToPresses: () => () => {}
}
