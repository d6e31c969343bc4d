import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { getBillStatus, isVoidable } from '../../rules/billing.ts'
import { markBillForRefund } from '../payments/refunds.ts'
import { lockBill, lockUncoveredBills, updateBillOutsideLease } from './billQueries.ts'
import { markBillVoided } from './bills.ts'
import { advanceSchedules } from './scheduledBills.ts'
import { lockLeaseSchedule } from './scheduleQueries.ts'

/**
 * Voids a bill that its lease no longer covers or, if it is paid, marks its payment for refund.
 * A pending bill is left as it is, so this runs again when its payment ends.
 */
export async function releaseBill(transaction: Context, billId: string): Promise<void> {
  const bill = requireFound(await lockBill(transaction.db, billId))
  const status = getBillStatus(bill, transaction.clock.now())
  if (status === 'paid') await markBillForRefund(transaction, bill)
  if (isVoidable(status)) await markBillVoided(transaction, bill, { reason: 'lease_ended' })
}

/** Fits the schedule and the bills to a lease that was ended early or cancelled. */
export async function trimBilling(transaction: Context, leaseId: string): Promise<void> {
  await lockLeaseSchedule(transaction.db, leaseId)
  await advanceSchedules(transaction, [leaseId])
  for (const bill of await lockUncoveredBills(transaction.db, leaseId)) {
    await updateBillOutsideLease(transaction.db, bill)
    await releaseBill(transaction, bill.id)
  }
}
