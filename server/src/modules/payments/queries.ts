import type { GatewayPayment } from '../../adapters/paymentGateway.ts'
import type { Database } from '../../database/database.ts'
import type { PaymentMethod } from '../../rules/billing.ts'
import type { Payment, PaymentListQuery, Transaction } from './schemas.ts'

export type PaymentRow = Omit<Payment, 'refundRequired'> & { isRefundRequired: boolean }
export type CheckoutRow = Omit<PaymentRow, 'providerRef'> & {
  workspaceId: string
  tenantId: string
  providerRef: string | null
  qrPayload: string | null
  walletUrl: string | null
}
export type PaymentOwner = { column: 'tenant_id' | 'workspace_id'; id: string }

type TransactionRow = PaymentRow &
  Pick<Transaction, 'billKind' | 'billDueDate' | 'tenantName'> & { billItemsJson: string }

const COLUMNS = `p.id, p.bill_id, p.method, p.amount_php, p.provider_ref, p.status,
  p.failure_reason, p.is_refund_required, p.refunded_at, p.expires_at, p.paid_at, p.created_at`

const SELECT_CHECKOUT = `SELECT ${COLUMNS}, p.workspace_id, p.tenant_id, p.qr_payload, p.wallet_url
  FROM payments p`

const FILTER_CONDITIONS: Record<PaymentListQuery['filter'], string> = {
  all: 'TRUE',
  succeeded: "p.status = 'succeeded'",
  failed: "p.status = 'failed'",
  refund_required: 'p.is_refund_required = TRUE'
}

export function selectPayment(db: Database, paymentId: string): Promise<CheckoutRow | undefined> {
  return db.selectOne(`${SELECT_CHECKOUT} WHERE p.id = ?`, [paymentId])
}

export function selectPaymentByProviderRef(
  db: Database,
  providerRef: string
): Promise<CheckoutRow | undefined> {
  return db.selectOne(`${SELECT_CHECKOUT} WHERE p.provider_ref = ?`, [providerRef])
}

export function selectOpenPayment(db: Database, billId: string): Promise<CheckoutRow | undefined> {
  return db.selectOne(`${SELECT_CHECKOUT} WHERE p.bill_id = ? AND p.is_open = TRUE`, [billId])
}

export function selectBillPayments(db: Database, billId: string): Promise<PaymentRow[]> {
  return db.selectAll(
    `SELECT ${COLUMNS} FROM payments p WHERE p.bill_id = ? AND p.provider_ref IS NOT NULL
     ORDER BY p.id DESC`,
    [billId]
  )
}

export function selectTransactions(
  db: Database,
  owner: PaymentOwner,
  filter: PaymentListQuery['filter'],
  beforeId: string,
  rowLimit: number
): Promise<TransactionRow[]> {
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${COLUMNS}, b.kind AS bill_kind, b.due_date AS bill_due_date,
       b.items_json AS bill_items_json, tenant.name AS tenant_name
     FROM payments p JOIN bills b ON b.id = p.bill_id JOIN users tenant ON tenant.id = p.tenant_id
     WHERE p.${owner.column} = ? AND p.id < ? AND p.provider_ref IS NOT NULL
       AND ${FILTER_CONDITIONS[filter]}
     ORDER BY p.id DESC LIMIT ?`,
    [owner.id, beforeId, rowLimit]
  )
}

export async function sumOwedRefunds(db: Database, workspaceId: string): Promise<number> {
  const row = await db.selectOne<{ totalPhp: number | null }>(
    `SELECT SUM(amount_php) AS total_php FROM payments
     WHERE workspace_id = ? AND is_refund_required = TRUE AND refunded_at IS NULL`,
    [workspaceId]
  )
  return row?.totalPhp ?? 0
}

export function selectBillsWithLapsedPayment(
  db: Database,
  now: Date,
  rowLimit: number
): Promise<{ billId: string }[]> {
  return db.selectAll(
    'SELECT bill_id FROM payments WHERE is_open = TRUE AND expires_at <= ? LIMIT ?',
    [now, rowLimit]
  )
}

export async function insertReservation(
  db: Database,
  bill: { id: string; workspaceId: string; tenantId: string; totalPhp: number },
  payment: { id: string; method: PaymentMethod; expiresAt: Date; createdAt: Date }
): Promise<void> {
  const { id, method, expiresAt, createdAt } = payment
  await db.execute(
    `INSERT INTO payments
       (id, bill_id, workspace_id, tenant_id, amount_php, method, expires_at, created_at)
     VALUES (?)`,
    [[id, bill.id, bill.workspaceId, bill.tenantId, bill.totalPhp, method, expiresAt, createdAt]]
  )
}

export async function updateReservation(
  db: Database,
  paymentId: string,
  { providerRef, qrPayload, walletUrl }: GatewayPayment,
  expiresAt: Date
): Promise<void> {
  await db.execute(
    'UPDATE payments SET provider_ref = ?, qr_payload = ?, wallet_url = ?, expires_at = ? WHERE id = ?',
    [providerRef, qrPayload ?? null, walletUrl ?? null, expiresAt, paymentId]
  )
}

export async function deleteReservation(db: Database, paymentId: string): Promise<void> {
  await db.execute('DELETE FROM payments WHERE id = ? AND provider_ref IS NULL', [paymentId])
}

/** Fails the bill's open payment, if it has one. */
export async function failOpenPayment(
  db: Database,
  billId: string,
  reason: 'declined' | 'expired'
): Promise<void> {
  await db.execute(
    `UPDATE payments SET status = 'failed', failure_reason = ?, is_open = NULL, qr_payload = NULL,
       wallet_url = NULL WHERE bill_id = ? AND is_open = TRUE`,
    [reason, billId]
  )
}

export async function updatePaymentSucceeded(
  db: Database,
  paymentId: string,
  isRefundRequired: boolean,
  paidAt: Date
): Promise<void> {
  await db.execute(
    `UPDATE payments SET status = 'succeeded', failure_reason = NULL, is_open = NULL,
       qr_payload = NULL, wallet_url = NULL, is_refund_required = ?, paid_at = ? WHERE id = ?`,
    [isRefundRequired, paidAt, paymentId]
  )
}

export async function updatePaymentsRefundRequired(db: Database, billId: string): Promise<void> {
  await db.execute(
    "UPDATE payments SET is_refund_required = TRUE WHERE bill_id = ? AND status = 'succeeded'",
    [billId]
  )
}

/** Returns false when the refund was already recorded. */
export async function updatePaymentRefunded(
  db: Database,
  paymentId: string,
  refundedAt: Date
): Promise<boolean> {
  const rowCount = await db.execute(
    'UPDATE payments SET refunded_at = ? WHERE id = ? AND refunded_at IS NULL',
    [refundedAt, paymentId]
  )
  return rowCount > 0
}
