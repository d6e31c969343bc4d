import type { Context } from '../../context.ts'
import { isDuplicateKeyError } from '../../database/database.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { getBillStatus, sumLineItems, type VoidReason } from '../../rules/billing.ts'
import { hasPermission, type WorkspaceRole } from '../../rules/workspaces.ts'
import { getLeaseRecord, type LeaseRecord } from '../leases/access.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { listBillPayments } from '../payments/history.ts'
import type { Payment } from '../payments/schemas.ts'
import { requirePermission } from '../workspaces/service.ts'
import { lockManagedBill, requireOpenBill, requireReadableBill } from './access.ts'
import * as queries from './billQueries.ts'
import { billingErrors } from './errors.ts'
import { toBillSummary } from './lists.ts'
import { billChangedTemplate, billIssuedTemplate, billVoidedTemplate } from './notifications.ts'
import { canCollectOnline } from './payouts.ts'
import { getFirstReminderAt } from './reminders.ts'
import type { Bill, BillChanges, StatementBody, VoidBody } from './schemas.ts'

function isEditable({ state, kind }: queries.BillRow, paymentCount: number): boolean {
  // Editing a utility bill would contradict the calculation that it shows.
  return state === 'open' && kind !== 'utility' && paymentCount === 0
}

/** Returns the payment that paid the bill, and not a duplicate that arrived after it. */
function findSettlingPayment(bill: queries.BillRow, payments: Payment[]): Payment | undefined {
  return payments.findLast(({ paidAt, refundRequired }) =>
    bill.refundStatus ? paidAt?.getTime() === bill.closedAt?.getTime() : paidAt && !refundRequired
  )
}

/** `role` is undefined for the bill's tenant. */
function toBill(
  context: Context,
  bill: queries.BillRow,
  payments: Payment[],
  role: WorkspaceRole | undefined
): Bill {
  const canManage = role !== undefined && hasPermission(role, 'manage')
  return {
    ...bill,
    ...toBillSummary(bill, context.clock.now()),
    reminderDays: JSON.parse(bill.reminderDaysJson),
    utilityShare: bill.utilityShareJson ? JSON.parse(bill.utilityShareJson) : undefined,
    payments,
    paymentId: findSettlingPayment(bill, payments)?.id ?? null,
    isTenant: role === undefined,
    isOnlinePaymentAvailable: canCollectOnline(context, bill),
    canManage,
    canEdit: canManage && isEditable(bill, payments.length)
  }
}

export async function getBill(context: Context, userId: string, billId: string): Promise<Bill> {
  const { bill, role } = await requireReadableBill(context, userId, billId)
  return toBill(context, bill, await listBillPayments(context, billId), role)
}

/** Inserts the bills and notifies their tenants, in a constant number of queries. */
export async function issueBills(
  transaction: Context,
  drafts: queries.BillDraft[]
): Promise<string[]> {
  if (drafts.length === 0) return []
  const now = transaction.clock.now()
  const bills = drafts.map((draft) => ({
    ...draft,
    id: createId(),
    nextReminderAt: getFirstReminderAt(draft, now)
  }))
  await sendNotifications(
    transaction,
    billIssuedTemplate,
    bills.map(({ id, lease, items, dueDate }) => ({
      userId: lease.tenantId,
      params: { totalPhp: sumLineItems(items), dueDate },
      path: `/bills/${id}`
    }))
  )
  await queries.insertBills(transaction.db, bills, now)
  return bills.map(({ id }) => id)
}

/** Returns a signed lease that `userId` may bill. An ended lease can still get a final bill. */
export async function requireBillableLease(
  context: Context,
  userId: string,
  leaseId: string
): Promise<LeaseRecord> {
  const lease = await getLeaseRecord(context, leaseId)
  await requirePermission(context, userId, lease.workspaceId, 'manage')
  if (!lease.tenantSignedAt) throw billingErrors.billing_lease_unsigned()
  return lease
}

export async function createStatement(
  context: Context,
  userId: string,
  leaseId: string,
  body: StatementBody
): Promise<Bill> {
  const lease = await requireBillableLease(context, userId, leaseId)
  try {
    const draft = { ...body, lease, kind: 'statement' as const }
    const [billId] = await runInTransaction(context, (transaction) =>
      issueBills(transaction, [draft])
    )
    const bill = requireFound(await queries.selectBill(context.db, requireFound(billId)))
    return toBill(context, bill, [], 'admin')
  } catch (error) {
    if (!isDuplicateKeyError(error) || !body.idempotencyKey) throw error
    const firstBill = await queries.selectBillByIdempotencyKey(
      context.db,
      leaseId,
      body.idempotencyKey
    )
    return getBill(context, userId, requireFound(firstBill).id)
  }
}

export function editBill(
  context: Context,
  userId: string,
  billId: string,
  changes: BillChanges
): Promise<Bill> {
  return runInTransaction(context, async (transaction) => {
    const bill = await lockManagedBill(transaction, userId, billId)
    requireOpenBill(bill)
    const payments = await listBillPayments(transaction, billId)
    // `pendingUntil` also covers a payment that the gateway is still creating.
    if (bill.pendingUntil || !isEditable(bill, payments.length)) {
      throw billingErrors.bill_not_editable()
    }
    const terms: queries.BillTerms = {
      items: changes.items ?? JSON.parse(bill.itemsJson),
      dueDate: changes.dueDate ?? bill.dueDate,
      reminderDays: changes.reminderDays ?? JSON.parse(bill.reminderDaysJson)
    }
    const nextReminderAt = getFirstReminderAt(terms, transaction.clock.now())
    await queries.updateBillTerms(transaction.db, bill, terms, nextReminderAt)
    await sendNotifications(transaction, billChangedTemplate, [
      {
        userId: bill.tenantId,
        params: { totalPhp: sumLineItems(terms.items), dueDate: terms.dueDate },
        path: `/bills/${billId}`
      }
    ])
    return getBill(transaction, userId, billId)
  })
}

/** The caller holds the bill's lock and has checked that it is unpaid or overdue. */
export async function markBillVoided(
  transaction: Context,
  bill: queries.BillRow,
  cause: { reason: VoidReason; note?: string }
): Promise<void> {
  await queries.updateBillVoided(transaction.db, bill, cause, transaction.clock.now())
  await sendNotifications(transaction, billVoidedTemplate, [
    { userId: bill.tenantId, params: { ...bill, ...cause }, path: `/bills/${bill.id}` }
  ])
}

export function voidBill(
  context: Context,
  userId: string,
  billId: string,
  body: VoidBody
): Promise<Bill> {
  return runInTransaction(context, async (transaction) => {
    const bill = await lockManagedBill(transaction, userId, billId)
    requireOpenBill(bill)
    if (getBillStatus(bill, transaction.clock.now()) === 'pending') {
      throw billingErrors.bill_payment_pending()
    }
    await markBillVoided(transaction, bill, body)
    return getBill(transaction, userId, billId)
  })
}
