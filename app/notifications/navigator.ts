import type { Flow } from '@/lib/navigation/flow'

import { NotificationPreferencesScreen } from './NotificationPreferencesScreen'
import { NotificationsScreen } from './NotificationsScreen'

export const notificationsFlow: Flow = {
  screens: {
    Notifications: { component: NotificationsScreen, path: 'notifications' },
    NotificationPreferences: { component: NotificationPreferencesScreen }
  }
}
