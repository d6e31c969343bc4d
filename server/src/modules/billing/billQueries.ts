import type { Database } from '../../database/database.ts'
import {
  sumLineItems,
  type BillKind,
  type BillState,
  type LineItem,
  type PaymentMethod,
  type VoidReason
} from '../../rules/billing.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { UtilityShare } from './utilitySchemas.ts'

export type BillSummaryRow = {
  id: string
  leaseId: string
  kind: BillKind
  itemsJson: string
  totalPhp: number
  dueDate: CalendarDate
  state: BillState
  voidReason: VoidReason | null
  paidMethod: PaymentMethod | null
  closedAt: Date | null
  pendingUntil: Date | null
  tenantName: string
  propertyTitle: string
  unitLabel: string | null
}

export type BillRow = BillSummaryRow & {
  workspaceId: string
  workspaceName: string
  tenantId: string
  reminderDaysJson: string
  voidNote: string | null
  utilityShareJson: string | null
  /** Rent due after the lease's last day, or the move-in bill of a cancelled lease. */
  isOutsideLease: boolean
  createdAt: Date
}

export type BillTerms = { items: LineItem[]; dueDate: CalendarDate; reminderDays: number[] }

export type BillDraft = BillTerms & {
  lease: { id: string; workspaceId: string; tenantId: string }
  kind: BillKind
  scheduledDueDate?: CalendarDate
  idempotencyKey?: string
  utilityShare?: UtilityShare
}

export const SUMMARY_COLUMNS = `b.id, b.lease_id, b.kind, b.items_json, b.total_php, b.due_date,
  b.state, b.void_reason, b.paid_method, b.closed_at, open_payment.expires_at AS pending_until,
  tenant.name AS tenant_name, p.title AS property_title, l.unit_label`

export const SUMMARY_JOINS = `JOIN leases l ON l.id = b.lease_id
  JOIN properties p ON p.id = l.property_id
  JOIN users tenant ON tenant.id = b.tenant_id
  LEFT JOIN payments open_payment ON open_payment.bill_id = b.id AND open_payment.is_open = TRUE`

export function selectBill(db: Database, billId: string): Promise<BillRow | undefined> {
  return db.selectOne(
    `SELECT ${SUMMARY_COLUMNS}, b.workspace_id, w.name AS workspace_name, b.tenant_id,
       b.reminder_days_json, b.void_note, b.utility_share_json, b.created_at,
       ((b.kind = 'scheduled' AND b.scheduled_due_date > l.end_date)
         OR (b.kind = 'move_in' AND l.end_date < l.start_date)) AS is_outside_lease
     FROM bills b ${SUMMARY_JOINS} JOIN workspaces w ON w.id = b.workspace_id WHERE b.id = ?`,
    [billId]
  )
}

/** Every change to a bill or its payments takes this lock first. */
export async function lockBill(db: Database, billId: string): Promise<BillRow | undefined> {
  await db.selectOne('SELECT id FROM bills WHERE id = ? FOR UPDATE', [billId])
  return selectBill(db, billId)
}

export function selectBillByIdempotencyKey(
  db: Database,
  leaseId: string,
  idempotencyKey: string
): Promise<{ id: string } | undefined> {
  return db.selectOne('SELECT id FROM bills WHERE lease_id = ? AND idempotency_key = ?', [
    leaseId,
    idempotencyKey
  ])
}

export async function insertBills(
  db: Database,
  bills: (BillDraft & { id: string; nextReminderAt: Date | null })[],
  createdAt: Date
): Promise<void> {
  await db.execute(
    `INSERT INTO bills (id, workspace_id, lease_id, tenant_id, kind, items_json, total_php,
       due_date, reminder_days_json, next_reminder_at, scheduled_due_date, idempotency_key,
       utility_share_json, created_at) VALUES ?`,
    [
      bills.map((bill) => [
        bill.id,
        bill.lease.workspaceId,
        bill.lease.id,
        bill.lease.tenantId,
        bill.kind,
        JSON.stringify(bill.items),
        sumLineItems(bill.items),
        bill.dueDate,
        JSON.stringify(bill.reminderDays),
        bill.nextReminderAt,
        bill.scheduledDueDate ?? null,
        bill.idempotencyKey ?? null,
        bill.utilityShare ? JSON.stringify(bill.utilityShare) : null,
        createdAt
      ])
    ]
  )
}

export async function updateBillTerms(
  db: Database,
  billId: string,
  { items, dueDate, reminderDays }: BillTerms,
  nextReminderAt: Date | null
): Promise<void> {
  await db.execute(
    `UPDATE bills SET items_json = ?, total_php = ?, due_date = ?, reminder_days_json = ?,
       next_reminder_at = ? WHERE id = ?`,
    [
      JSON.stringify(items),
      sumLineItems(items),
      dueDate,
      JSON.stringify(reminderDays),
      nextReminderAt,
      billId
    ]
  )
}

export async function updateBillPaid(
  db: Database,
  billId: string,
  method: PaymentMethod,
  paidAt: Date
): Promise<void> {
  await db.execute(
    `UPDATE bills SET state = 'paid', paid_method = ?, closed_at = ?, next_reminder_at = NULL
     WHERE id = ?`,
    [method, paidAt, billId]
  )
}

/** A cancelled bill gives up its idempotency key, so that it can be issued again. */
export async function updateBillVoided(
  db: Database,
  billId: string,
  { reason, note }: { reason: VoidReason; note?: string },
  voidedAt: Date
): Promise<void> {
  const isSettled = reason === 'settled_outside'
  await db.execute(
    `UPDATE bills SET state = ?, void_reason = ?, void_note = ?, closed_at = ?,
       next_reminder_at = NULL, idempotency_key = IF(?, idempotency_key, NULL) WHERE id = ?`,
    [isSettled ? 'settled' : 'void', reason, note || null, voidedAt, isSettled, billId]
  )
}

export function selectOpenBillIds(db: Database, leaseId: string): Promise<{ id: string }[]> {
  return db.selectAll("SELECT id FROM bills WHERE lease_id = ? AND state = 'open'", [leaseId])
}

export async function selectLastScheduledDueDate(
  db: Database,
  leaseId: string
): Promise<CalendarDate | undefined> {
  const row = await db.selectOne<{ scheduledDueDate: CalendarDate }>(
    `SELECT scheduled_due_date FROM bills WHERE lease_id = ? AND scheduled_due_date IS NOT NULL
     ORDER BY scheduled_due_date DESC LIMIT 1`,
    [leaseId]
  )
  return row?.scheduledDueDate
}
