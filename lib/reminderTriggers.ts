import type { LocalNotifications, ScheduledNotification } from '@/lib/device/DeviceServices'
import { createUserStore } from '@/lib/stores/persistence'
import { DAY_MS } from '@/server/src/rules/calendar'

// The server can send a catch-up for a reminder until its bill is due.
const RETENTION_MS = 45 * DAY_MS

const useTriggerStore = createUserStore<{ triggerTimesById: Record<string, number> }>(
  'reminderTriggers',
  { triggerTimesById: {} }
)

/** Replaces the phone's pending triggers. Each `id` is the server's `localKey` for that reminder. */
export async function scheduleReminders(
  notifications: LocalNotifications,
  reminders: ScheduledNotification[]
): Promise<void> {
  await notifications.replaceScheduled(reminders)
  const now = Date.now()
  const fired = Object.entries(useTriggerStore.getState().triggerTimesById).filter(
    ([, time]) => time <= now && time > now - RETENTION_MS
  )
  const pending = reminders
    .map(({ id, triggerAt }) => [id, triggerAt.getTime()] as const)
    .filter(([, time]) => time > now)
  useTriggerStore.setState({ triggerTimesById: Object.fromEntries([...fired, ...pending]) })
}

/** True when a local trigger has shown this reminder or will show it, so that its push must not. */
export function hasReminderTrigger(localKey: string): boolean {
  return localKey in useTriggerStore.getState().triggerTimesById
}
