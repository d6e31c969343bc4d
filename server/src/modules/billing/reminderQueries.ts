import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'

export type RemindableBillRow = {
  id: string
  leaseId: string
  tenantId: string
  totalPhp: number
  dueDate: CalendarDate
  scheduledDueDate: CalendarDate | null
  reminderDaysJson: string
}

const SELECT_BILLS = `SELECT id, lease_id, tenant_id, total_php, due_date, scheduled_due_date,
  reminder_days_json FROM bills`

export function lockBillsToRemind(
  db: Database,
  now: Date,
  rowLimit: number
): Promise<RemindableBillRow[]> {
  return db.selectAll(
    `${SELECT_BILLS} WHERE next_reminder_at <= ?
     ORDER BY next_reminder_at LIMIT ? FOR UPDATE SKIP LOCKED`,
    [now, rowLimit]
  )
}

export function selectUpcomingBills(
  db: Database,
  tenantId: string,
  today: CalendarDate,
  rowLimit: number
): Promise<RemindableBillRow[]> {
  return db.selectAll(
    `${SELECT_BILLS} WHERE tenant_id = ? AND due_date >= ? AND state = 'open'
     ORDER BY due_date LIMIT ?`,
    [tenantId, today, rowLimit]
  )
}

export async function updateNextReminder(
  db: Database,
  billIds: string[],
  nextReminderAt: Date | null
): Promise<void> {
  await db.execute('UPDATE bills SET next_reminder_at = ? WHERE id IN (?)', [
    nextReminderAt,
    billIds
  ])
}
