import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { lockBill, updateBillPaid, type BillRow } from '../billing/billQueries.ts'
import { releaseBill } from '../billing/leaseEnd.ts'
import { signalDataChanged } from '../notifications/delivery.ts'
import { listAdminIds } from '../workspaces/service.ts'
import {
  notifyOfPayment,
  paymentConfirmedTemplate,
  paymentFailedTemplate,
  paymentReceivedTemplate,
  refundRequiredTemplate
} from './notifications.ts'
import * as queries from './queries.ts'
import type { WebhookBody } from './schemas.ts'

const EXPIRY_BATCH_SIZE = 200

async function recordSuccess(
  transaction: Context,
  bill: BillRow,
  payment: queries.CheckoutRow
): Promise<void> {
  const { db, clock } = transaction
  const paidAt = clock.now()
  const isRefundRequired = bill.state !== 'open'
  await queries.updatePaymentSucceeded(db, payment.id, isRefundRequired, paidAt)
  const adminIds = await listAdminIds(transaction, bill.workspaceId)
  if (isRefundRequired) {
    const userIds = [bill.tenantId, ...adminIds]
    return notifyOfPayment(transaction, refundRequiredTemplate, userIds, bill)
  }
  // A late success can pay the bill while a newer attempt is open.
  if (payment.status !== 'initiated') await queries.failOpenPayment(db, bill.id, 'expired')
  await notifyOfPayment(transaction, paymentConfirmedTemplate, [bill.tenantId], bill)
  await notifyOfPayment(transaction, paymentReceivedTemplate, adminIds, bill)
  await updateBillPaid(db, bill, payment.method, paidAt)
  if (bill.isOutsideLease) await releaseBill(transaction, bill.id)
}

async function recordFailure(transaction: Context, bill: BillRow): Promise<void> {
  await queries.failOpenPayment(transaction.db, bill.id, 'declined')
  await notifyOfPayment(transaction, paymentFailedTemplate, [bill.tenantId], bill)
  if (bill.isOutsideLease) await releaseBill(transaction, bill.id)
  signalDataChanged(transaction, await listAdminIds(transaction, bill.workspaceId))
}

/**
 * The only path that marks a bill paid. Events may be duplicated, reordered or late: a success
 * is recorded once whatever came before it, and nothing undoes it.
 */
export function applyPaymentEvent(
  context: Context,
  { providerRef, status }: WebhookBody
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction
    const { id, billId } = requireFound(await queries.selectPaymentByProviderRef(db, providerRef))
    const bill = requireFound(await lockBill(db, billId))
    // The payment may have changed while this transaction waited for the lock.
    const payment = requireFound(await queries.selectPayment(db, id))
    if (payment.status === 'succeeded') return
    if (status === 'succeeded') await recordSuccess(transaction, bill, payment)
    else if (payment.status === 'initiated') await recordFailure(transaction, bill)
  })
}

async function expireLapsedPayment(transaction: Context, billId: string): Promise<void> {
  const bill = requireFound(await lockBill(transaction.db, billId))
  if (!bill.pendingUntil || bill.pendingUntil > transaction.clock.now()) return
  await queries.failOpenPayment(transaction.db, billId, 'expired')
  if (bill.isOutsideLease) await releaseBill(transaction, billId)
  const adminIds = await listAdminIds(transaction, bill.workspaceId)
  signalDataChanged(transaction, [bill.tenantId, ...adminIds])
}

export async function expirePendingPayments(context: Context): Promise<void> {
  const now = context.clock.now()
  for (;;) {
    const rows = await queries.selectBillsWithLapsedPayment(context.db, now, EXPIRY_BATCH_SIZE)
    for (const { billId } of rows) {
      await runInTransaction(context, (transaction) => expireLapsedPayment(transaction, billId))
    }
    if (rows.length < EXPIRY_BATCH_SIZE) return
  }
}
