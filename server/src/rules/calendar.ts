/** A calendar date in Asia/Manila, formatted YYYY-MM-DD. Such strings sort chronologically. */
export type CalendarDate = string

export const TIME_ZONE = 'Asia/Manila'
export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// Manila has no daylight saving time, so a fixed offset is exact.
const MANILA_OFFSET_MS = 8 * HOUR_MS

function formatUtcDate(timestamp: number): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, 10)
}

export function toManilaDate(instant: Date): CalendarDate {
  return formatUtcDate(instant.getTime() + MANILA_OFFSET_MS)
}

/** Returns the time of day in Manila, formatted HH:mm. */
export function toManilaTime(instant: Date): string {
  return new Date(instant.getTime() + MANILA_OFFSET_MS).toISOString().slice(11, 16)
}

/** Returns the instant at which Manila clocks show `date` and `time` (HH:mm). */
export function toInstant(date: CalendarDate, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+08:00`)
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS)
}

/** Clamps to the last day of a shorter month: 01-31 plus one month is 02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = new Date(date)
  const year = start.getUTCFullYear()
  const month = start.getUTCMonth() + monthCount
  return formatUtcDate(
    Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0))
  )
}

/** Returns `end` minus `start` in days. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay()
}
