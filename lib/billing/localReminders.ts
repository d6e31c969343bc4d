import type { Schema } from '@/lib/api/types'
import { createUserStore } from '@/lib/stores/persistence'
import { DAY_MS } from '@/server/src/rules/calendar'

// The server can send a catch-up for a reminder until its bill is due.
const RETENTION_MS = 45 * DAY_MS

const reminderStore = createUserStore('local-reminders', {
  fireTimesByKey: {} as Record<string, number>
})

/** True when this phone has shown, or will show, the reminder from a local trigger. */
export function isScheduledLocally(localKey: string | null): boolean {
  return localKey !== null && localKey in reminderStore.getState().fireTimesByKey
}

/** Replaces the pending reminders and keeps the keys of those that have fired. */
export function recordScheduledReminders(reminders: Schema<'UpcomingReminder'>[]): void {
  const now = Date.now()
  const firedEntries = Object.entries(reminderStore.getState().fireTimesByKey).filter(
    ([, fireTime]) => fireTime <= now && fireTime > now - RETENTION_MS
  )
  const pendingEntries = reminders.map(({ key, fireAt }) => [key, Date.parse(fireAt)])
  reminderStore.setState({
    fireTimesByKey: Object.fromEntries([...firedEntries, ...pendingEntries])
  })
}
