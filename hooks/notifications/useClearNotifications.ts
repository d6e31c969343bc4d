import { useEffect } from 'react'

import { useDevice } from '@/lib/device/DeviceServices'
import { markSubjectRead } from '@/lib/notifications/readState'

import { useIsScreenVisible } from './useIsScreenVisible'
import { useUnreadNotificationCount } from './useUnreadNotificationCount'

/** While the subject at `path` is on screen, marks its notifications read and dismisses them. */
export function useClearNotifications(path: string): void {
  const { notifications } = useDevice()
  const isVisible = useIsScreenVisible()
  const unreadCount = useUnreadNotificationCount()

  useEffect(() => {
    if (!isVisible) return
    void notifications.dismiss(path)
    if (unreadCount > 0) void markSubjectRead(path)
  }, [notifications, path, isVisible, unreadCount])
}
