import { addDays, addMonths, toManilaDate, type CalendarDate } from './calendar.ts'

export const BILL_KINDS = ['statement', 'scheduled', 'move_in', 'utility'] as const
export const BILL_STATUSES = ['unpaid', 'pending', 'paid', 'overdue', 'void'] as const
export const VOID_REASONS = ['cancelled', 'settled_outside', 'lease_ended'] as const
export const REFUND_STATUSES = ['due', 'refunded'] as const
export const PAYMENT_METHODS = ['qr', 'wallet'] as const

export type BillKind = (typeof BILL_KINDS)[number]
export type BillStatus = (typeof BILL_STATUSES)[number]
export type VoidReason = (typeof VOID_REASONS)[number]
export type RefundStatus = (typeof REFUND_STATUSES)[number]
export type PaymentMethod = (typeof PAYMENT_METHODS)[number]

/** What is stored. `settled` is a bill voided as settled outside the app. */
export type BillState = 'open' | 'paid' | 'settled' | 'void'
/** A negative amount is a discount. */
export type LineItem = { label: string; amountPhp: number }

export const MAX_LINE_ITEM_COUNT = 20
export const MAX_LINE_ITEM_LABEL_LENGTH = 60
export const MAX_VOID_NOTE_LENGTH = 200
export const MAX_REMINDER_DAY = 30
export const DEFAULT_REMINDER_DAYS = [3]
export const BILLING_LEAD_DAYS = 7
export const PAYMENT_WINDOW_MINUTES = 30
export const MERCHANT_REFERENCE_PATTERN = /^[\w.:-]{1,64}$/

export function sumLineItems(items: LineItem[]): number {
  return items.reduce((totalPhp, { amountPhp }) => totalPhp + amountPhp, 0)
}

export function isUnsettled(status: BillStatus): boolean {
  return status !== 'paid' && status !== 'void'
}

export function isVoidable(status: BillStatus): boolean {
  return status === 'unpaid' || status === 'overdue'
}

/** `pendingUntil` is the expiry of the bill's open payment, if it has one. */
export function getBillStatus(
  bill: { state: BillState; dueDate: CalendarDate; pendingUntil: Date | null },
  now: Date
): BillStatus {
  if (bill.state === 'paid') return 'paid'
  if (bill.state !== 'open') return 'void'
  if (bill.pendingUntil && bill.pendingUntil > now) return 'pending'
  return bill.dueDate < toManilaDate(now) ? 'overdue' : 'unpaid'
}

/** Returns the first date on or after `date` whose day of the month is `dueDay` (1 to 28). */
export function getDueDateOnOrAfter(date: CalendarDate, dueDay: number): CalendarDate {
  const dueDate = `${date.slice(0, 8)}${String(dueDay).padStart(2, '0')}`
  return dueDate >= date ? dueDate : addMonths(dueDate, 1)
}

/** Returns the monthly dates from `firstDueDate` through `lastDate`. */
export function listDueDates(firstDueDate: CalendarDate, lastDate: CalendarDate): CalendarDate[] {
  const dueDates: CalendarDate[] = []
  for (let date = firstDueDate; date <= lastDate; date = addMonths(date, 1)) dueDates.push(date)
  return dueDates
}

/** Returns each reminder day's date and then the due date, in order. */
export function listReminderDates(dueDate: CalendarDate, reminderDays: number[]): CalendarDate[] {
  return [...new Set([...reminderDays, 0])].map((dayCount) => addDays(dueDate, -dayCount)).sort()
}

/** Returns the first and last date of `month` (YYYY-MM). */
export function getMonthRange(month: string): [CalendarDate, CalendarDate] {
  return [`${month}-01`, addDays(addMonths(`${month}-01`, 1), -1)]
}

export function shiftMonth(month: string, monthCount: number): string {
  return addMonths(`${month}-01`, monthCount).slice(0, 7)
}
