import type { Language } from '../../rules/accounts.ts'
import { TIME_ZONE } from '../../rules/calendar.ts'

type AssistantWording = { unsureReply: string; createOfficeHoursNotice: (opensAt: Date) => string }

function formatInstant(locale: string, instant: Date, options: Intl.DateTimeFormatOptions): string {
  return instant.toLocaleString(locale, { ...options, timeZone: TIME_ZONE }).replace(/\s/g, ' ')
}

function formatWeekday(locale: string, instant: Date): string {
  return formatInstant(locale, instant, { weekday: 'long' })
}

function formatTime(instant: Date): string {
  return formatInstant('en-US', instant, { timeStyle: 'short' })
}

export const ASSISTANT_WORDING: Record<Language, AssistantWording> = {
  en: {
    unsureReply: 'A staff member will reply',
    createOfficeHoursNotice: (opensAt) =>
      "It's outside our office hours. " +
      `Our staff are back on ${formatWeekday('en', opensAt)} at ${formatTime(opensAt)}.`
  },
  fil: {
    unsureReply: 'May staff na sasagot sa inyo',
    createOfficeHoursNotice: (opensAt) =>
      'Sarado po ang opisina ngayon. ' +
      `Babalik ang aming staff sa ${formatWeekday('fil', opensAt)}, ${formatTime(opensAt)}.`
  }
}
