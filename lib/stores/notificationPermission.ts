import { createPersistedStore } from './persistence'

/** Android reports "denied" before the first prompt too, so the app records that it has asked. */
export const useNotificationPermissionStore = createPersistedStore('notificationPermission', {
  hasPrompted: false
})
