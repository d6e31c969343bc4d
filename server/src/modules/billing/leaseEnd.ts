import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { getBillStatus, isVoidable } from '../../rules/billing.ts'
import { lockBill, selectOpenBillIds } from './billQueries.ts'
import { markBillVoided } from './bills.ts'
import { advanceSchedules } from './scheduledBills.ts'
import { lockLeaseSchedule } from './scheduleQueries.ts'

/** A pending bill cannot be voided, so this runs again when its payment fails or expires. */
export async function voidBillIfOutsideLease(transaction: Context, billId: string): Promise<void> {
  const bill = requireFound(await lockBill(transaction.db, billId))
  if (bill.isOutsideLease && isVoidable(getBillStatus(bill, transaction.clock.now()))) {
    await markBillVoided(transaction, bill, { reason: 'lease_ended' })
  }
}

/** Fits the schedule and the open bills to a lease that was ended early or cancelled. */
export async function trimBilling(transaction: Context, leaseId: string): Promise<void> {
  await lockLeaseSchedule(transaction.db, leaseId)
  await advanceSchedules(transaction, [leaseId])
  for (const { id } of await selectOpenBillIds(transaction.db, leaseId)) {
    await voidBillIfOutsideLease(transaction, id)
  }
}
