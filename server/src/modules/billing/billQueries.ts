import type { Database } from '../../database/database.ts'
import {
  sumLineItems,
  type BillKind,
  type BillState,
  type LineItem,
  type PaymentMethod,
  type RefundStatus,
  type VoidReason
} from '../../rules/billing.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import { PAYEE_COLUMNS, PAYEE_JOINS, type PayeeRow } from './payoutQueries.ts'
import { updateBillTotals, type CountedBill } from './totalQueries.ts'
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
  refundStatus: RefundStatus | null
  closedAt: Date | null
  pendingUntil: Date | null
  tenantName: string
  propertyTitle: string
  unitLabel: string | null
}

export type BillRow = BillSummaryRow &
  PayeeRow & {
    workspaceId: string
    workspaceName: string
    tenantId: string
    reminderDaysJson: string
    voidNote: string | null
    utilityShareJson: string | null
    isOutsideLease: boolean
    createdAt: Date
  }

type StoredBill = CountedBill & { id: string }

export type BillTerms = { items: LineItem[]; dueDate: CalendarDate; reminderDays: number[] }

export type BillDraft = BillTerms & {
  lease: { id: string; workspaceId: string; tenantId: string }
  kind: BillKind
  scheduledDueDate?: CalendarDate
  idempotencyKey?: string
  utilityShare?: UtilityShare
}

const REFUND_STATUS = `IF(b.state = 'paid' AND b.is_outside_lease,
  IF(EXISTS (SELECT 1 FROM payments owed
    WHERE owed.bill_id = b.id AND owed.is_refund_required AND owed.refunded_at IS NULL),
  'due', 'refunded'), NULL)`

export const SUMMARY_COLUMNS = `b.id, b.lease_id, b.kind, b.items_json, b.total_php, b.due_date,
  b.state, b.void_reason, b.paid_method, b.closed_at, open_payment.expires_at AS pending_until,
  l.tenant_name, l.property_title, l.unit_label, ${REFUND_STATUS} AS refund_status`

export const SUMMARY_JOINS = `JOIN leases l ON l.id = b.lease_id
  LEFT JOIN payments open_payment ON open_payment.bill_id = b.id AND open_payment.is_open = TRUE`

export function selectBill(db: Database, billId: string): Promise<BillRow | undefined> {
  return db.selectOne(
    `SELECT STRAIGHT_JOIN ${SUMMARY_COLUMNS}, b.workspace_id, w.name AS workspace_name, b.tenant_id,
       b.reminder_days_json, b.void_note, b.utility_share_json, b.is_outside_lease, b.created_at,
       ${PAYEE_COLUMNS}
     FROM bills b ${SUMMARY_JOINS} JOIN workspaces w ON w.id = b.workspace_id ${PAYEE_JOINS}
     WHERE b.id = ?`,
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
  const countedBills = bills.map(({ lease, dueDate, items }): CountedBill => ({
    workspaceId: lease.workspaceId,
    state: 'open',
    dueDate,
    totalPhp: sumLineItems(items),
    isOutsideLease: false
  }))
  await updateBillTotals(db, [], countedBills)
}

export async function updateBillTerms(
  db: Database,
  bill: StoredBill,
  { items, dueDate, reminderDays }: BillTerms,
  nextReminderAt: Date | null
): Promise<void> {
  const totalPhp = sumLineItems(items)
  await db.execute(
    `UPDATE bills SET items_json = ?, total_php = ?, due_date = ?, reminder_days_json = ?,
       next_reminder_at = ? WHERE id = ?`,
    [
      JSON.stringify(items),
      totalPhp,
      dueDate,
      JSON.stringify(reminderDays),
      nextReminderAt,
      bill.id
    ]
  )
  await updateBillTotals(db, [bill], [{ ...bill, totalPhp, dueDate }])
}

export async function updateBillPaid(
  db: Database,
  bill: StoredBill,
  method: PaymentMethod,
  paidAt: Date
): Promise<void> {
  await db.execute(
    `UPDATE bills SET state = 'paid', paid_method = ?, closed_at = ?, next_reminder_at = NULL
     WHERE id = ?`,
    [method, paidAt, bill.id]
  )
  await updateBillTotals(db, [bill], [{ ...bill, state: 'paid' }])
}

/** A cancelled bill gives up its idempotency key, so that it can be issued again. */
export async function updateBillVoided(
  db: Database,
  bill: StoredBill,
  { reason, note }: { reason: VoidReason; note?: string },
  voidedAt: Date
): Promise<void> {
  const isSettled = reason === 'settled_outside'
  const state = isSettled ? 'settled' : 'void'
  await db.execute(
    `UPDATE bills SET state = ?, void_reason = ?, void_note = ?, closed_at = ?,
       next_reminder_at = NULL, idempotency_key = IF(?, idempotency_key, NULL) WHERE id = ?`,
    [state, reason, note || null, voidedAt, isSettled, bill.id]
  )
  await updateBillTotals(db, [bill], [{ ...bill, state }])
}

export async function updateBillOutsideLease(db: Database, bill: StoredBill): Promise<void> {
  await db.execute('UPDATE bills SET is_outside_lease = TRUE WHERE id = ?', [bill.id])
  await updateBillTotals(db, [bill], [{ ...bill, isOutsideLease: true }])
}

/**
 * Locks the unmarked bills that the lease no longer covers: rent due after its last day, or every
 * bill if it was cancelled before it started.
 */
export function lockUncoveredBills(db: Database, leaseId: string): Promise<StoredBill[]> {
  return db.selectAll(
    `SELECT b.id, b.workspace_id, b.state, b.due_date, b.total_php, b.is_outside_lease
     FROM leases l JOIN bills b ON b.lease_id = l.id
     WHERE l.id = ? AND NOT b.is_outside_lease AND (l.end_date < l.start_date
       OR (b.kind = 'scheduled' AND b.scheduled_due_date > l.end_date))
     FOR UPDATE`,
    [leaseId]
  )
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
