import { useEffect } from 'react'

import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import { callApi } from '@/lib/api/client'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { useDevice, type LocalNotifications } from '@/lib/device/DeviceServices'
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

async function markSubjectRead(path: string): Promise<void> {
  try {
    await callApi('post', '/me/notifications/read', { body: { path } })
    await invalidateQueries(['/me/notifications', '/me/notifications/unread-count'])
  } catch {
    // Offline, the subject still opens and its notifications stay unread.
  }
}

/** Displays the server's pushes, and marks a subject's notifications read when its link opens. */
export function usePushDisplay(): void {
  const { notifications } = useDevice()
  const openedPath = usePendingLinkStore((state) => state.path)

  useSocketEvent<Schema<'Notification'>>(
    'notification:push',
    (notification) => void displayPush(notifications, notification)
  )
  useEffect(() => {
    if (openedPath) void markSubjectRead(openedPath)
  }, [openedPath])
}
