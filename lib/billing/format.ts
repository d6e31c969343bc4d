import type { Tone } from '@/constants/theme'
import type { Schema } from '@/lib/api/types'
import { formatPattern, formatShortDate, getToday } from '@/lib/dates'
import { i18n } from '@/lib/i18n'
import { countDaysBetween } from '@/server/src/rules/calendar'
import { UTILITIES, UTILITY_LABELS } from '@/server/src/rules/utilitySplit'

type BillSummary = Schema<'BillSummary'>

export type StatusBadge = { label: string; tone: Tone }

/** Formats YYYY-MM as "January 2027". */
export function formatMonth(month: string): string {
  return formatPattern(`${month}-01`, 'MMMM yyyy')
}

/** The server labels a utility bill's item in English. Other labels are the landlord's own words. */
export function formatItemLabel(kind: BillSummary['kind'], label: string): string {
  const utility = kind === 'utility' && UTILITIES.find((name) => UTILITY_LABELS[name] === label)
  return utility ? i18n.t(`billing:utility.names.${utility}`) : label
}

/** A bill with one item is named after it, unless it is the monthly rent. */
export function formatBillTitle({
  kind,
  dueDate,
  items
}: Pick<BillSummary, 'kind' | 'dueDate' | 'items'>): string {
  if (kind === 'move_in') return i18n.t('billing:title.moveIn')
  if (kind !== 'scheduled' && items.length === 1 && items[0]) {
    return formatItemLabel(kind, items[0].label)
  }
  const month = formatPattern(dueDate, 'MMMM')
  return i18n.t(kind === 'scheduled' ? 'billing:title.monthly' : 'billing:title.statement', {
    month
  })
}

/** Returns the due date of an open bill, and the date on which any other was closed. */
export function formatBillDate({ status, voidReason, closedAt, dueDate }: BillSummary): string {
  const date = formatShortDate(closedAt ?? dueDate)
  if (status === 'paid') return i18n.t('billing:paidOn', { date })
  if (voidReason === 'settled_outside') return i18n.t('billing:settledOn', { date })
  return i18n.t(status === 'void' ? 'billing:voidedOn' : 'billing:dueOn', { date })
}

export function formatReminderDay(dayCount: number): string {
  return dayCount === 0
    ? i18n.t('billing:reminders.onDueDate')
    : i18n.t('billing:reminders.daysBefore', { count: dayCount })
}

export function getBillBadge(bill: BillSummary): StatusBadge {
  const { status, voidReason, refundStatus, dueDate } = bill
  if (refundStatus === 'due') {
    return { label: i18n.t('billing:paymentStatus.refundDue'), tone: 'danger' }
  }
  if (refundStatus === 'refunded') {
    return { label: i18n.t('billing:paymentStatus.refunded'), tone: 'neutral' }
  }
  if (voidReason === 'settled_outside') {
    return { label: i18n.t('billing:status.settled'), tone: 'info' }
  }
  if (status === 'overdue') {
    const count = Math.max(1, countDaysBetween(dueDate, getToday()))
    return { label: i18n.t('billing:status.overdue', { count }), tone: 'danger' }
  }
  const tones = { unpaid: 'warning', pending: 'warning', paid: 'success', void: 'neutral' } as const
  return { label: i18n.t(`billing:status.${status}`), tone: tones[status] }
}

export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000)
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`
}
