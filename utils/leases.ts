import { countDaysBetween, type CalendarDate } from '@/server/src/rules/calendar'
import { ENDING_SOON_DAYS, type LeaseEndReason, type LeaseStatus } from '@/server/src/rules/leases'

export type LeasePhase = 'unsigned' | 'upcoming' | 'active' | 'ending' | LeaseEndReason

type LeasePeriod = { startDate: CalendarDate; endDate: CalendarDate }
type LeaseState = LeasePeriod & {
  status: LeaseStatus
  endReason: LeaseEndReason | null
  isRenewed: boolean
}

/** Refines a lease's status by where `today` falls in its period. */
export function getLeasePhase(lease: LeaseState, today: CalendarDate): LeasePhase {
  if (lease.status === 'ended') return lease.endReason ?? 'completed'
  if (lease.status === 'invited') return 'unsigned'
  if (today < lease.startDate) return 'upcoming'
  const isEndingSoon = countDaysBetween(today, lease.endDate) <= ENDING_SOON_DAYS
  return isEndingSoon && !lease.isRenewed ? 'ending' : 'active'
}

/** Returns the elapsed part of the period, from 0 to 1, counting `today` as elapsed. */
export function getElapsedFraction(
  { startDate, endDate }: LeasePeriod,
  today: CalendarDate
): number {
  const elapsedDayCount = countDaysBetween(startDate, today) + 1
  return Math.min(Math.max(elapsedDayCount / (countDaysBetween(startDate, endDate) + 1), 0), 1)
}

/** A lease that was cancelled before it started shows its agreed last day. */
export function getDisplayedEndDate({
  startDate,
  endDate,
  originalEndDate
}: LeasePeriod & { originalEndDate: CalendarDate | null }): CalendarDate {
  return endDate < startDate && originalEndDate ? originalEndDate : endDate
}
