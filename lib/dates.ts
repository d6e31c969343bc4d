import { format } from 'date-fns/format'

import { getLanguage, i18n } from '@/lib/i18n'
import {
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  toManilaDate,
  toManilaTime,
  type CalendarDate
} from '@/server/src/rules/calendar'

import { DATE_LOCALES } from './dateLocales'

/** A calendar date (YYYY-MM-DD) or an ISO instant. Either is shown in Manila time. */
type DateValue = string

// No time zone changed its clocks on this date, so every time of day exists on it.
const REFERENCE_DATE = '2001-01-15'

function toCalendarDate(value: DateValue): CalendarDate {
  return value.includes('T') ? toManilaDate(new Date(value)) : value
}

/** Formats `date` and `time` as written. Converting zones needs `Intl`, which varies on Hermes. */
function formatWallClock(date: CalendarDate, time: string, pattern: string): string {
  return format(new Date(`${date}T${time}:00`), pattern, { locale: DATE_LOCALES[getLanguage()] })
}

export function getToday(): CalendarDate {
  return toManilaDate(new Date())
}

/** Formats in the app's language with a date-fns `pattern` that has no time fields. */
export function formatPattern(value: DateValue, pattern: string): string {
  return formatWallClock(toCalendarDate(value), '12:00', pattern)
}

/** "Feb 5, 2027" */
export function formatDate(value: DateValue): string {
  return formatPattern(value, 'MMM d, yyyy')
}

/** "Feb 5", with the year unless it is the current one. */
export function formatShortDate(value: DateValue): string {
  const isCurrentYear = toCalendarDate(value).slice(0, 4) === getToday().slice(0, 4)
  return isCurrentYear ? formatPattern(value, 'MMM d') : formatDate(value)
}

/** "1:30 PM" */
export function formatTime(instant: string): string {
  return formatTimeOfDay(toManilaTime(new Date(instant)))
}

/** Formats a time of day given as HH:mm. */
export function formatTimeOfDay(time: string): string {
  return formatWallClock(REFERENCE_DATE, time, 'h:mm a')
}

/** "Sat, Jan 16 at 1:30 PM" */
export function formatDateTime(instant: string): string {
  const date = `${formatPattern(instant, 'EEE')}, ${formatShortDate(instant)}`
  return i18n.t('dates.dateAtTime', { date, time: formatTime(instant) })
}

/** "Today", "Yesterday", a weekday within the past week, or the date. */
export function formatRelativeDay(value: DateValue): string {
  const dayCount = countDaysBetween(toCalendarDate(value), getToday())
  if (dayCount === 0) return i18n.t('dates.today')
  if (dayCount === 1) return i18n.t('dates.yesterday')
  return dayCount > 1 && dayCount < 7 ? formatPattern(value, 'EEE') : formatShortDate(value)
}

/** "1:30 PM" for an instant of today, and otherwise as `formatRelativeDay`. */
export function formatTimeOrDay(instant: string): string {
  return toCalendarDate(instant) === getToday() ? formatTime(instant) : formatRelativeDay(instant)
}

/** "Just now", "5m ago", "2h ago", then as `formatRelativeDay`. */
export function formatTimeAgo(instant: string): string {
  const elapsedMs = Date.now() - Date.parse(instant)
  if (elapsedMs < MINUTE_MS) return i18n.t('dates.justNow')
  if (elapsedMs < HOUR_MS) {
    return i18n.t('dates.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) })
  }
  if (elapsedMs < 24 * HOUR_MS) {
    return i18n.t('dates.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) })
  }
  return formatRelativeDay(instant)
}
