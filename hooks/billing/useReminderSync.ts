import { useEffect, useEffectEvent, useRef } from 'react'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import type { Schema } from '@/lib/api/types'
import { recordScheduledReminders } from '@/lib/billing/localReminders'
import { useDevice } from '@/lib/device/DeviceServices'
import { useSessionStore } from '@/lib/stores/session'

type Reminder = Schema<'UpcomingReminder'>

function dropPastReminders(reminders: Reminder[]): Reminder[] {
  return reminders.filter(({ fireAt }) => Date.parse(fireAt) > Date.now())
}

/** Keeps the phone's notification triggers equal to the user's upcoming bill reminders. */
export function useReminderSync(): void {
  const { notifications } = useDevice()
  const requestPermission = useRequestNotificationPermission()
  const { data, dataUpdatedAt } = useApiQuery('/me/bill-reminders', {}, { isPersisted: false })
  const scheduledReminders = useRef<Reminder[]>(undefined)
  const lastSync = useRef(Promise.resolve())

  const syncTriggers = useEffectEvent(async (reminders: Reminder[]) => {
    if (reminders.length > 0) await requestPermission()
    const isPermitted = (await notifications.getPermission()) === 'granted'
    const upcoming = isPermitted ? dropPastReminders(reminders) : []
    const previous = scheduledReminders.current && dropPastReminders(scheduledReminders.current)
    // Replacing the triggers would cancel one that is due and that the OS has yet to fire.
    if (JSON.stringify(upcoming) === JSON.stringify(previous)) return

    await notifications.replaceScheduled(
      upcoming.map(({ key, fireAt, ...text }) => ({
        ...text,
        id: key,
        triggerAt: new Date(fireAt)
      }))
    )
    // Sign-out may have cancelled the triggers while these were being created.
    if (!useSessionStore.getState().user) return notifications.cancelAll()
    scheduledReminders.current = upcoming
    recordScheduledReminders(upcoming)
  })

  useEffect(() => {
    if (!data) return
    lastSync.current = lastSync.current
      .then(() => syncTriggers(data.items))
      // The server's push covers the reminders until the next refetch retries.
      .catch(() => recordScheduledReminders([]))
  }, [data, dataUpdatedAt])
}
