import type { Database } from '../../database/database.ts'
import type { BillState } from '../../rules/billing.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import { SUMMARY_COLUMNS, SUMMARY_JOINS, type BillSummaryRow } from './billQueries.ts'

export const MIN_DATE = '1000-01-01'
export const MAX_DATE = '9999-12-31'

export type DueDateRange = [first: CalendarDate, last: CalendarDate]
/** A bill matches when its state has a range and its due date is within that range. */
export type BillCriteria = Partial<Record<BillState, DueDateRange>>
export type BillSortKey = [state: string, dueDate: CalendarDate, id: string]
export type BillOwner = { column: 'tenant_id' | 'lease_id'; id: string }

function toCondition(criteria: BillCriteria): { sql: string; values: string[] } {
  const entries = Object.entries(criteria)
  return {
    sql: entries.map(() => '(b.state = ? AND b.due_date BETWEEN ? AND ?)').join(' OR '),
    values: entries.flatMap(([state, range]) => [state, ...range])
  }
}

/** Orders open bills first, and by due date within each state. */
export function selectWorkspaceBills(
  db: Database,
  workspaceId: string,
  criteria: BillCriteria,
  rowLimit: number,
  [state, dueDate, id]: BillSortKey = ['', MIN_DATE, '']
): Promise<BillSummaryRow[]> {
  const condition = toCondition(criteria)
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${SUMMARY_COLUMNS}
     FROM bills b FORCE INDEX (bills_by_workspace) ${SUMMARY_JOINS}
     WHERE b.workspace_id = ? AND (${condition.sql})
       AND (b.state > ? OR (b.state = ? AND (b.due_date > ? OR (b.due_date = ? AND b.id > ?))))
     ORDER BY b.state, b.due_date, b.id LIMIT ?`,
    [workspaceId, ...condition.values, state, state, dueDate, dueDate, id, rowLimit]
  )
}

/** Orders by due date, latest first. */
export function selectBillHistory(
  db: Database,
  owner: BillOwner,
  criteria: BillCriteria,
  rowLimit: number,
  [, dueDate, id]: BillSortKey = ['', MAX_DATE, '']
): Promise<BillSummaryRow[]> {
  const condition = toCondition(criteria)
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${SUMMARY_COLUMNS} FROM bills b ${SUMMARY_JOINS}
     WHERE b.${owner.column} = ? AND (${condition.sql})
       AND (b.due_date < ? OR (b.due_date = ? AND b.id < ?))
     ORDER BY b.due_date DESC, b.id DESC LIMIT ?`,
    [owner.id, ...condition.values, dueDate, dueDate, id, rowLimit]
  )
}

export type DailyTotalRow = {
  state: BillState
  dueDate: CalendarDate
  totalPhp: number
  billCount: number
}

export function selectDailyTotals(
  db: Database,
  workspaceId: string,
  criteria: BillCriteria
): Promise<DailyTotalRow[]> {
  const condition = toCondition(criteria)
  return db.selectAll(
    `SELECT b.state, b.due_date, SUM(b.total_php) AS total_php, COUNT(*) AS bill_count
     FROM bills b FORCE INDEX (bills_by_workspace)
     WHERE b.workspace_id = ? AND (${condition.sql}) GROUP BY b.state, b.due_date`,
    [workspaceId, ...condition.values]
  )
}
