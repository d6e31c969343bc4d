import { useEffect } from 'react'

import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import type { Schema } from '@/lib/api/types'
import { useDevice, type LocalNotifications } from '@/lib/device/DeviceServices'
import { markSubjectRead, refreshNotifications } from '@/lib/notifications/readState'
import { hasReminderTrigger } from '@/lib/reminderTriggers'
import { usePendingLinkStore } from '@/lib/stores/pendingLink'

async function displayPush(
  notifications: LocalNotifications,
  { id, category, title, body, path, localKey }: Schema<'Notification'>
): Promise<void> {
  if (localKey && hasReminderTrigger(localKey)) return
  if ((await notifications.getPermission()) !== 'granted') return
  // Reusing an id replaces the displayed notification, so a conversation has one in the tray.
  const displayId = category === 'messages' ? path : (localKey ?? id)
  await notifications.display({ id: displayId, title, body, path })
}

/** Keeps the tray in step with the server, and clears a subject's notifications when its link opens. */
export function usePushDisplay(): void {
  const { notifications } = useDevice()
  const openedPath = usePendingLinkStore((state) => state.path)

  useSocketEvent<Schema<'Notification'>>(
    'notification:push',
    (notification) => void displayPush(notifications, notification)
  )
  useSocketEvent<Schema<'NotificationsClearedEvent'>>('notification:cleared', ({ path }) => {
    void notifications.dismiss(path)
    void refreshNotifications()
  })

  useEffect(() => {
    if (!openedPath) return
    void notifications.dismiss(openedPath)
    void markSubjectRead(openedPath)
  }, [notifications, openedPath])
}
