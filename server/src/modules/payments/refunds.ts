import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import type { BillRow } from '../billing/billQueries.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { listAdminIds, requirePermission } from '../workspaces/service.ts'
import { paymentErrors } from './errors.ts'
import { leaseRefundTemplate, notifyOfPayment, refundRecordedTemplate } from './notifications.ts'
import * as queries from './queries.ts'

/** For a paid bill that its lease no longer covers. The caller holds the bill's lock. */
export async function markBillForRefund(transaction: Context, bill: BillRow): Promise<void> {
  await queries.updatePaymentsRefundRequired(transaction.db, bill.id)
  const adminIds = await listAdminIds(transaction, bill.workspaceId)
  await notifyOfPayment(transaction, leaseRefundTemplate, [bill.tenantId, ...adminIds], bill)
}

/** Records that the landlord returned the money. It moves none. */
export function recordRefund(context: Context, userId: string, paymentId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    const payment = requireFound(await queries.selectPayment(db, paymentId))
    await requirePermission(transaction, userId, payment.workspaceId, 'manage')
    if (!payment.isRefundRequired) throw paymentErrors.refund_not_required()
    if (!(await queries.updatePaymentRefunded(db, paymentId, clock.now()))) return
    await sendNotifications(transaction, refundRecordedTemplate, [
      { userId: payment.tenantId, params: payment, path: `/bills/${payment.billId}` }
    ])
  })
}
