import { setTimeout as sleep } from 'node:timers/promises'

import { GATEWAY_TIMEOUT_MS, type GatewayRequest } from '../../adapters/paymentGateway.ts'
import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { PAYMENT_WINDOW_MINUTES, type PaymentMethod } from '../../rules/billing.ts'
import { MINUTE_MS } from '../../rules/calendar.ts'
import { requireOpenBill, requireReadableBill } from '../billing/access.ts'
import { lockBill } from '../billing/billQueries.ts'
import { canCollectOnline } from '../billing/payouts.ts'
import { signalDataChanged } from '../notifications/delivery.ts'
import { listAdminIds } from '../workspaces/service.ts'
import { paymentErrors } from './errors.ts'
import { toPayment } from './history.ts'
import * as queries from './queries.ts'
import type { Checkout } from './schemas.ts'

// Outlasts the gateway call, and frees the bill if the process dies during that call.
const RESERVATION_MS = GATEWAY_TIMEOUT_MS + 5000
const POLL_INTERVAL_MS = 100

/** `request` is set only for the one caller that must call the gateway. */
type Reservation = { paymentId: string; request?: GatewayRequest }

async function reservePayment(
  transaction: Context,
  billId: string,
  method: PaymentMethod
): Promise<Reservation> {
  const { db, clock, publicUrl } = transaction
  const bill = requireFound(await lockBill(db, billId))
  requireOpenBill(bill)
  if (!bill.isOwnerActive) throw paymentErrors.payee_unavailable()
  if (!canCollectOnline(transaction, bill)) throw paymentErrors.online_payment_not_set_up()

  const now = clock.now()
  const openPayment = bill.pendingUntil && (await queries.selectOpenPayment(db, billId))
  if (openPayment?.method === method && openPayment.expiresAt > now) {
    return { paymentId: openPayment.id }
  }
  if (openPayment) await queries.failOpenPayment(db, billId, 'expired')

  const paymentId = createId()
  const expiresAt = new Date(now.getTime() + RESERVATION_MS)
  await queries.insertReservation(db, bill, { id: paymentId, method, expiresAt, createdAt: now })
  const request = {
    paymentId,
    method,
    amountPhp: bill.totalPhp,
    merchantReference: bill.merchantReference,
    merchantName: bill.workspaceName,
    expiresAt: new Date(now.getTime() + PAYMENT_WINDOW_MINUTES * MINUTE_MS),
    returnUrl: `pugad://bills/${billId}/pay`,
    webhookUrl: `${publicUrl}/webhooks/payment`
  }
  return { paymentId, request }
}

/** Runs outside any transaction, so that a slow gateway holds no lock or connection. */
async function callGateway(context: Context, request: GatewayRequest): Promise<void> {
  try {
    const payment = await context.paymentGateway.createPayment(request)
    await queries.updateReservation(context.db, request.paymentId, payment, request.expiresAt)
  } catch (error) {
    context.logger.warn({ err: error, paymentId: request.paymentId }, 'Payment creation failed')
    // The payer never received a QR code or link, so no money can arrive for this row.
    await queries.deleteReservation(context.db, request.paymentId)
  }
}

/** Waits for the request that holds the reservation, which may run on another instance. */
async function waitForCheckout({ db, clock }: Context, paymentId: string): Promise<Checkout> {
  const deadline = performance.now() + RESERVATION_MS
  while (performance.now() < deadline) {
    const row = await queries.selectPayment(db, paymentId)
    if (!row) break
    if (row.providerRef) {
      const now = clock.now()
      const remainingMs = Math.max(0, row.expiresAt.getTime() - now.getTime())
      return { ...toPayment({ ...row, providerRef: row.providerRef }, now), remainingMs }
    }
    await sleep(POLL_INTERVAL_MS)
  }
  throw paymentErrors.payment_gateway_unavailable()
}

/** Returns the bill's open payment for `method`, creating it if needed. Only the tenant can pay. */
export async function startPayment(
  context: Context,
  userId: string,
  billId: string,
  method: PaymentMethod
): Promise<Checkout> {
  const { bill } = await requireReadableBill(context, userId, billId)
  if (bill.tenantId !== userId) throw commonErrors.forbidden()
  const { paymentId, request } = await runInTransaction(context, (transaction) =>
    reservePayment(transaction, billId, method)
  )
  if (request) {
    await callGateway(context, request)
    signalDataChanged(context, await listAdminIds(context, bill.workspaceId))
  }
  return waitForCheckout(context, paymentId)
}
