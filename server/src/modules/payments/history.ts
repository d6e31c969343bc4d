import type { Context } from '../../context.ts'
import { createPage, decodeIdCursor, type Page } from '../../http/pagination.ts'
import * as queries from './queries.ts'
import type { Payment, PaymentListQuery, Transaction } from './schemas.ts'

/** A payment past its expiry reads as expired even if the job has not reached it. */
export function toPayment<Row extends queries.PaymentRow>(
  { isRefundRequired, ...row }: Row,
  now: Date
): Omit<Row, 'isRefundRequired'> & Pick<Payment, 'refundRequired'> {
  const hasLapsed = row.status === 'initiated' && row.expiresAt <= now
  return {
    ...row,
    ...(hasLapsed && { status: 'failed', failureReason: 'expired' }),
    refundRequired: isRefundRequired
  }
}

export async function listBillPayments({ db, clock }: Context, billId: string): Promise<Payment[]> {
  const rows = await queries.selectBillPayments(db, billId)
  return rows.map((row) => toPayment(row, clock.now()))
}

/** The caller has checked access to `owner`. */
export async function listTransactions(
  { db, clock }: Context,
  owner: queries.PaymentOwner,
  { filter, cursor, limit }: PaymentListQuery
): Promise<Page<Transaction>> {
  const rows = await queries.selectTransactions(
    db,
    owner,
    filter,
    decodeIdCursor(cursor),
    limit + 1
  )
  const transactions = rows.map(({ billItemsJson, ...row }) => ({
    ...toPayment(row, clock.now()),
    billItems: JSON.parse(billItemsJson)
  }))
  return createPage(transactions, limit, ({ id }) => id)
}
