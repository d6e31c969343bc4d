import { useEffect, useEffectEvent, useMemo, useRef } from 'react'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useIsNotificationPermitted } from '@/hooks/notifications/useIsNotificationPermitted'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import { useViewingReminders } from '@/hooks/pipeline/useViewingReminders'
import { useDevice, type ScheduledNotification } from '@/lib/device/DeviceServices'
import { scheduleReminders } from '@/lib/reminderTriggers'
import { useSessionStore } from '@/lib/stores/session'

function dropPastReminders(reminders: ScheduledNotification[]): ScheduledNotification[] {
  return reminders.filter(({ triggerAt }) => triggerAt.getTime() > Date.now())
}

/** Undefined until loaded, so that an offline start keeps the triggers that the phone has. */
function useUpcomingReminders(): ScheduledNotification[] | undefined {
  // The server leaves out bill reminders when their push preference is off.
  const bills = useApiQuery('/me/bill-reminders', {}, { isPersisted: false }).data
  const viewingReminders = useViewingReminders()
  const preferences = useApiQuery('/me/notification-preferences', {}).data
  const areViewingsMuted = preferences?.items.some(
    ({ category, isPushEnabled }) => category === 'inquiries' && !isPushEnabled
  )
  return useMemo(() => {
    const billReminders = bills?.items.map(({ key, fireAt, ...text }) => ({
      ...text,
      id: key,
      triggerAt: new Date(fireAt)
    }))
    return billReminders?.concat(areViewingsMuted ? [] : viewingReminders)
  }, [bills, viewingReminders, areViewingsMuted])
}

/** Keeps the phone's notification triggers equal to the user's bill and viewing reminders. */
export function useReminderSync(): void {
  const { notifications } = useDevice()
  const requestPermission = useRequestNotificationPermission()
  const isPermitted = useIsNotificationPermitted()
  const reminders = useUpcomingReminders()
  const hasReminders = Boolean(reminders?.length)
  const scheduledReminders = useRef<ScheduledNotification[]>(undefined)
  const lastSync = useRef(Promise.resolve())

  const syncTriggers = useEffectEvent(async (upcoming: ScheduledNotification[]) => {
    const previous = scheduledReminders.current && dropPastReminders(scheduledReminders.current)
    // Replacing the triggers would cancel one that is due and that the OS has yet to fire.
    if (JSON.stringify(upcoming) === JSON.stringify(previous)) return
    scheduledReminders.current = undefined
    await scheduleReminders(notifications, upcoming)
    scheduledReminders.current = upcoming
    // Sign-out may have cancelled the triggers while these were being created.
    if (!useSessionStore.getState().user) await scheduleReminders(notifications, [])
  })

  useEffect(() => {
    if (hasReminders) void requestPermission()
  }, [hasReminders, requestPermission])

  useEffect(() => {
    if (!reminders || isPermitted === undefined) return
    lastSync.current = lastSync.current
      .then(() => syncTriggers(isPermitted ? dropPastReminders(reminders) : []))
      // After a failure the server's push covers the reminders, and the next change retries.
      .catch(() => undefined)
  }, [reminders, isPermitted])
}
