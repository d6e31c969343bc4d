import { addDays, type CalendarDate } from './calendar.ts'

/** Both dates are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate }

export type Vacancy = {
  /** The beds that no lease holds today or on any later date. */
  vacancyCount: number
  /** The first date after which a bed stays free; null when external occupants hold them all. */
  vacantFrom: CalendarDate | null
}

type Accommodation = {
  capacity: number
  externalOccupantCount: number
  availableFrom: CalendarDate
}

const LAST_DATE = '9999-12-31'

function countRangesOn(ranges: readonly DateRange[], date: CalendarDate): number {
  return ranges.filter(({ startDate, endDate }) => startDate <= date && date <= endDate).length
}

/** Returns the most `ranges` that cover any one date from `startDate` to `endDate`, inclusive. */
export function getPeakOccupancy(
  ranges: readonly DateRange[],
  startDate: CalendarDate,
  endDate: CalendarDate
): number {
  // Occupancy rises only on a date when a range starts.
  const laterStartDates = ranges
    .map((range) => range.startDate)
    .filter((date) => startDate < date && date <= endDate)
  return Math.max(...[startDate, ...laterStartDates].map((date) => countRangesOn(ranges, date)))
}

/** `leases` are the date ranges of the leases that hold a bed. */
export function getVacancy(
  { capacity, externalOccupantCount, availableFrom }: Accommodation,
  leases: readonly DateRange[],
  today: CalendarDate
): Vacancy {
  const bedCount = capacity - externalOccupantCount
  if (bedCount <= 0) return { vacancyCount: 0, vacantFrom: null }
  // Occupancy falls only after a date when a lease ends.
  const vacantFrom = leases
    .filter(({ endDate }) => countRangesOn(leases, endDate) >= bedCount)
    .map(({ endDate }) => addDays(endDate, 1))
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate), availableFrom)
  const vacancyCount = Math.max(0, bedCount - getPeakOccupancy(leases, today, LAST_DATE))
  return { vacancyCount, vacantFrom }
}
