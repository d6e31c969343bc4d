import type { Database } from '../../database/database.ts'
import type { LineItem } from '../../rules/billing.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import { lockLease } from '../leases/queries.ts'

export type ScheduleRow = {
  leaseId: string
  workspaceId: string
  tenantId: string
  endDate: CalendarDate
  itemsJson: string
  reminderDaysJson: string
  firstDueDate: CalendarDate
  nextDueDate: CalendarDate | null
  isStopped: boolean
}

export type ScheduleKey = { nextDueDate: CalendarDate; leaseId: string }
type ScheduleTerms = { items: LineItem[]; reminderDays: number[] }

// A suspended tenant still owes rent, so only deletion stops a schedule on the tenant's side.
const SELECT_SCHEDULES = `SELECT s.lease_id, l.workspace_id, l.tenant_id, l.end_date, s.items_json,
    s.reminder_days_json, s.first_due_date, s.next_due_date,
    (tenant.status IN ('deleting', 'erased') OR owner.status <> 'active') AS is_stopped
  FROM billing_schedules s JOIN leases l ON l.id = s.lease_id
  JOIN users tenant ON tenant.id = l.tenant_id
  JOIN workspaces w ON w.id = l.workspace_id JOIN users owner ON owner.id = w.owner_id`

export function selectSchedules(db: Database, leaseIds: string[]): Promise<ScheduleRow[]> {
  return db.selectAll(`${SELECT_SCHEDULES} WHERE s.lease_id IN (?)`, [leaseIds])
}

export function selectTenantSchedules(db: Database, tenantId: string): Promise<ScheduleRow[]> {
  return db.selectAll(`${SELECT_SCHEDULES} WHERE l.tenant_id = ?`, [tenantId])
}

/** Locks the lease and then its schedule, which may not exist yet. */
export async function lockLeaseSchedule(db: Database, leaseId: string): Promise<void> {
  await lockLease(db, leaseId)
  await db.selectOne('SELECT lease_id FROM billing_schedules WHERE lease_id = ? FOR UPDATE', [
    leaseId
  ])
}

/** Locks the next schedules due by `lastDueDate`, skipping those that another run holds. */
export function lockDueSchedules(
  db: Database,
  lastDueDate: CalendarDate,
  after: ScheduleKey,
  rowLimit: number
): Promise<ScheduleKey[]> {
  return db.selectAll(
    `SELECT next_due_date, lease_id FROM billing_schedules
     WHERE next_due_date <= ? AND (next_due_date > ? OR (next_due_date = ? AND lease_id > ?))
     ORDER BY next_due_date, lease_id LIMIT ? FOR UPDATE SKIP LOCKED`,
    [lastDueDate, after.nextDueDate, after.nextDueDate, after.leaseId, rowLimit]
  )
}

export async function insertSchedule(
  db: Database,
  leaseId: string,
  { items, reminderDays }: ScheduleTerms,
  firstDueDate: CalendarDate,
  nextDueDate: CalendarDate
): Promise<void> {
  await db.execute(
    `INSERT INTO billing_schedules
       (lease_id, items_json, reminder_days_json, first_due_date, next_due_date) VALUES (?)`,
    [[leaseId, JSON.stringify(items), JSON.stringify(reminderDays), firstDueDate, nextDueDate]]
  )
}

export async function updateScheduleTerms(
  db: Database,
  leaseId: string,
  { items, reminderDays }: ScheduleTerms
): Promise<void> {
  await db.execute(
    'UPDATE billing_schedules SET items_json = ?, reminder_days_json = ? WHERE lease_id = ?',
    [JSON.stringify(items), JSON.stringify(reminderDays), leaseId]
  )
}

export async function updateNextDueDate(
  db: Database,
  leaseIds: string[],
  nextDueDate: CalendarDate | null
): Promise<void> {
  await db.execute('UPDATE billing_schedules SET next_due_date = ? WHERE lease_id IN (?)', [
    nextDueDate,
    leaseIds
  ])
}

export async function deleteSchedule(db: Database, leaseId: string): Promise<void> {
  await db.execute('DELETE FROM billing_schedules WHERE lease_id = ?', [leaseId])
}

/** Deletes the schedules in which the user is the tenant or the workspace's owner. */
export async function deleteUserSchedules(db: Database, userId: string): Promise<void> {
  await db.execute(
    `DELETE s FROM billing_schedules s JOIN leases l ON l.id = s.lease_id WHERE l.tenant_id = ?`,
    [userId]
  )
  await db.execute(
    `DELETE s FROM billing_schedules s JOIN leases l ON l.id = s.lease_id
     JOIN workspaces w ON w.id = l.workspace_id WHERE w.owner_id = ?`,
    [userId]
  )
}
