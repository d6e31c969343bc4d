import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import { SUMMARY_COLUMNS, SUMMARY_JOINS, type BillSummaryRow } from './billQueries.ts'
import { MAX_DATE, MIN_DATE, toCriteriaCondition, type BillCriteria } from './criteria.ts'

export type BillSortKey = [state: string, dueDate: CalendarDate, id: string]
export type BillOwner = { column: 'tenant_id' | 'lease_id'; id: string }

/** Orders open bills first, and by due date within each state. */
export function selectWorkspaceBills(
  db: Database,
  workspaceId: string,
  criteria: BillCriteria,
  rowLimit: number,
  [state, dueDate, id]: BillSortKey = ['', MIN_DATE, '']
): Promise<BillSummaryRow[]> {
  const condition = toCriteriaCondition(criteria)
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
  const condition = toCriteriaCondition(criteria)
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${SUMMARY_COLUMNS} FROM bills b ${SUMMARY_JOINS}
     WHERE b.${owner.column} = ? AND (${condition.sql})
       AND (b.due_date < ? OR (b.due_date = ? AND b.id < ?))
     ORDER BY b.due_date DESC, b.id DESC LIMIT ?`,
    [owner.id, ...condition.values, dueDate, dueDate, id, rowLimit]
  )
}
