import type { BillState } from '../../rules/billing.ts'
import type { CalendarDate } from '../../rules/calendar.ts'

export const MIN_DATE = '1000-01-01'
export const MAX_DATE = '9999-12-31'
export const ALL_DATES: DueDateRange = [MIN_DATE, MAX_DATE]

export type DueDateRange = [first: CalendarDate, last: CalendarDate]
/** A bill matches when its state has a range and its due date is within that range. */
export type BillCriteria = Partial<Record<BillState, DueDateRange>>

/** Returns the condition on a table aliased `b`. */
export function toCriteriaCondition(criteria: BillCriteria): { sql: string; values: string[] } {
  const entries = Object.entries(criteria)
  return {
    sql: entries.map(() => '(b.state = ? AND b.due_date BETWEEN ? AND ?)').join(' OR '),
    values: entries.flatMap(([state, range]) => [state, ...range])
  }
}
