import { addDays, addMonths, countDaysBetween, type CalendarDate } from './calendar.ts'

export const LEASE_STATUSES = ['invited', 'active', 'ended'] as const
export const LEASE_END_REASONS = [
  'completed',
  'ended_early',
  'cancelled',
  'declined',
  'expired'
] as const
export const INVITATION_STATUSES = ['pending', 'used', 'expired', 'revoked'] as const
export const TENANT_FILTERS = ['current', 'unsigned', 'ending', 'past'] as const

export type LeaseStatus = (typeof LEASE_STATUSES)[number]
export type LeaseEndReason = (typeof LEASE_END_REASONS)[number]
export type InvitationStatus = (typeof INVITATION_STATUSES)[number]
export type TenantFilter = (typeof TENANT_FILTERS)[number]

export const LEASE_HOLD_DAYS = 14
export const INVITATION_VALID_DAYS = 14
export const ENDING_SOON_DAYS = 30
export const DEFAULT_LEASE_MONTHS = 12
export const MAX_DUE_DAY = 28
export const MAX_UNIT_LABEL_LENGTH = 40
export const MAX_LEASE_FILE_BYTES = 10 * 1024 * 1024

const AVERAGE_MONTH_DAYS = 365.25 / 12

export type LeaseTerms = {
  startDate: CalendarDate
  /** Inclusive. */
  endDate: CalendarDate
  rentPhp: number
  depositPhp: number
  dueDay: number
  unitLabel: string | null
}

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8))
}

/**
 * Returns the inclusive last day of a stay: the day before the anniversary, or the last day of a
 * month that has no such anniversary. 08-05 for one month ends 09-04, and 01-31 ends 02-28.
 */
export function getLeaseEndDate(startDate: CalendarDate, monthCount: number): CalendarDate {
  const anniversary = addMonths(startDate, monthCount)
  const isClamped = getDayOfMonth(anniversary) < getDayOfMonth(startDate)
  return isClamped ? anniversary : addDays(anniversary, -1)
}

/** The inverse of `getLeaseEndDate`; undefined when the period is not whole months. */
export function findMonthCount(startDate: CalendarDate, endDate: CalendarDate): number | undefined {
  const monthCount = Math.round((countDaysBetween(startDate, endDate) + 1) / AVERAGE_MONTH_DAYS)
  const isExact = monthCount > 0 && getLeaseEndDate(startDate, monthCount) === endDate
  return isExact ? monthCount : undefined
}

export function getDefaultDueDay(startDate: CalendarDate): number {
  return Math.min(getDayOfMonth(startDate), MAX_DUE_DAY)
}

function normalizeName(name: string): string {
  const decomposed = name.normalize('NFKD').toLowerCase()
  return decomposed.replace(/[\u0300-\u036f\s.,'‘’`-]/g, '')
}

/** Compares a typed signature with the account's name, ignoring case, accents and punctuation. */
export function isSignatureMatch(signature: string, accountName: string): boolean {
  return normalizeName(signature) === normalizeName(accountName)
}
