import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns/format'

import { getLanguage, i18n } from '@/lib/i18n'
import {
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  TIME_ZONE,
  toInstant,
  toManilaDate,
  type CalendarDate
} from '@/server/src/rules/calendar'

import { DATE_LOCALES } from './dateLocales'

/** A calendar date (YYYY-MM-DD) or an ISO instant. Either is shown in Manila time. */
type DateValue = string

function toDate(value: DateValue): Date {
  return value.includes('T') ? new Date(value) : toInstant(value)
}

export function getToday(): CalendarDate {
  return toManilaDate(new Date())
}

/** Formats with a date-fns `pattern` in the app's language. */
export function formatPattern(value: DateValue, pattern: string): string {
  const locale = DATE_LOCALES[getLanguage()]
  return format(new TZDate(toDate(value), TIME_ZONE), pattern, { locale })
}

/** "Feb 5, 2027" */
export function formatDate(value: DateValue): string {
  return formatPattern(value, 'MMM d, yyyy')
}

/** "Feb 5", with the year unless it is the current one. */
export function formatShortDate(value: DateValue): string {
  const isCurrentYear = formatPattern(value, 'yyyy') === getToday().slice(0, 4)
  return isCurrentYear ? formatPattern(value, 'MMM d') : formatDate(value)
}

/** "1:30 PM" */
export function formatTime(instant: string): string {
  return formatPattern(instant, 'h:mm a')
}

/** Formats a time of day given as HH:mm. */
export function formatTimeOfDay(time: string): string {
  return formatTime(toInstant(getToday(), time).toISOString())
}

/** "Sat, Jan 16 at 1:30 PM" */
export function formatDateTime(instant: string): string {
  const date = `${formatPattern(instant, 'EEE')}, ${formatShortDate(instant)}`
  return i18n.t('dates.dateAtTime', { date, time: formatTime(instant) })
}

/** "Today", "Yesterday", a weekday within the past week, or the date. */
export function formatRelativeDay(value: DateValue): string {
  const dayCount = countDaysBetween(toManilaDate(toDate(value)), getToday())
  if (dayCount === 0) return i18n.t('dates.today')
  if (dayCount === 1) return i18n.t('dates.yesterday')
  return dayCount > 1 && dayCount < 7 ? formatPattern(value, 'EEE') : formatShortDate(value)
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
