import { addDays, toInstant, toManilaDate } from './calendar.ts'

export const MAX_SLOT_CAPACITY = 20
export const MAX_SLOT_WEEK_COUNT = 12
export const MAX_SLOT_LEAD_DAYS = 180

const REMINDER_TIME = '09:00'

/** Returns 9:00 in Manila on the day before the viewing. */
export function getViewingReminderTime(startsAt: Date): Date {
  return toInstant(addDays(toManilaDate(startsAt), -1), REMINDER_TIME)
}

/** Identifies one reminder to both the server and the phone, so that it is shown once. */
export function getViewingReminderKey(bookingId: string): string {
  return `viewing:${bookingId}`
}
