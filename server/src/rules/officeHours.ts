import { addDays, getWeekday, toInstant, toManilaDate } from './calendar.ts'

/** `day` is 0 for Sunday. `open` and `close` are HH:mm in Manila; `close` is exclusive. */
export type OfficeDay = { day: number; open: string; close: string }

export type ClosedPeriod = { closedAt: Date; opensAt: Date }

/** Returns the closed period that contains `now`, or undefined while the office is open. */
export function findClosedPeriod(officeHours: OfficeDay[], now: Date): ClosedPeriod | undefined {
  const today = toManilaDate(now)
  const dates = Array.from({ length: 15 }, (_, index) => addDays(today, index - 7))
  const openPeriods = dates.flatMap((date) =>
    officeHours
      .filter(({ day }) => day === getWeekday(date))
      .map(({ open, close }) => ({ start: toInstant(date, open), end: toInstant(date, close) }))
  )
  const nextIndex = openPeriods.findIndex(({ end }) => end > now)
  const previous = openPeriods[nextIndex - 1]
  const next = openPeriods[nextIndex]
  if (!previous || !next || next.start <= now) return undefined
  return { closedAt: previous.end, opensAt: next.start }
}
