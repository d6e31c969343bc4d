import type { Database } from '../../database/database.ts'
import type { BillState } from '../../rules/billing.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import { toCriteriaCondition, type BillCriteria } from './criteria.ts'

/** The fields of a bill that decide what it adds to `bill_totals`. */
export type CountedBill = {
  workspaceId: string
  state: BillState
  dueDate: CalendarDate
  totalPhp: number
  isOutsideLease: boolean
}

export type TotalRow = {
  state: BillState
  month: string
  isPastDue: boolean
  totalPhp: number
  billCount: number
}

function toDeltaRow(bill: CountedBill, sign: 1 | -1): (string | number)[] {
  const isOwedBack = bill.state === 'paid' && bill.isOutsideLease
  return [bill.workspaceId, bill.state, bill.dueDate, isOwedBack ? 0 : sign * bill.totalPhp, sign]
}

/**
 * Subtracts `removed` from the totals and adds `added`. Bills with one due date share a row that
 * stays locked until commit, so callers change a bill as late in a transaction as they can.
 */
export async function updateBillTotals(
  db: Database,
  removed: CountedBill[],
  added: CountedBill[]
): Promise<void> {
  const rows = [
    ...removed.map((bill) => toDeltaRow(bill, -1)),
    ...added.map((bill) => toDeltaRow(bill, 1))
  ]
  await db.execute(
    `INSERT INTO bill_totals (workspace_id, state, due_date, total_php, bill_count) VALUES ?
     ON DUPLICATE KEY UPDATE total_php = total_php + VALUES(total_php),
       bill_count = bill_count + VALUES(bill_count)`,
    // Locking rows in key order keeps two of these statements from deadlocking.
    [rows.sort()]
  )
}

export function selectMonthlyTotals(
  db: Database,
  workspaceId: string,
  criteria: BillCriteria,
  today: CalendarDate
): Promise<TotalRow[]> {
  const condition = toCriteriaCondition(criteria)
  return db.selectAll(
    `SELECT b.state, LEFT(b.due_date, 7) AS month, b.due_date < ? AS is_past_due,
       SUM(b.total_php) AS total_php, SUM(b.bill_count) AS bill_count
     FROM bill_totals b WHERE b.workspace_id = ? AND (${condition.sql})
     GROUP BY b.state, month, is_past_due`,
    [today, workspaceId, ...condition.values]
  )
}

/** A due date whose bills have all been paid leaves an `open` row that the dashboard would read. */
export async function deleteEmptyTotals(db: Database): Promise<void> {
  await db.execute('DELETE FROM bill_totals WHERE bill_count = 0')
}
