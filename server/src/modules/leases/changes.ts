import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { signalDataChanged } from '../notifications/delivery.ts'
import { lockPropertyRecord } from '../properties/access.ts'
import { listAdminIds } from '../workspaces/service.ts'
import { getLeaseRecord, type LeaseRecord } from './access.ts'
import { lockLease } from './queries.ts'

/** Runs `work` in a transaction that holds the property and lease locks, on a fresh row. */
export function runWithLockedLease<Result>(
  context: Context,
  leaseId: string,
  work: (transaction: Context, lease: LeaseRecord) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const { propertyId } = await getLeaseRecord(transaction, leaseId)
    await lockPropertyRecord(transaction, propertyId)
    await lockLease(transaction.db, leaseId)
    return work(transaction, await getLeaseRecord(transaction, leaseId))
  })
}

/** Updates the listing's vacancy and refreshes both parties' open apps. */
export async function publishLeaseChange(transaction: Context, lease: LeaseRecord): Promise<void> {
  await publishEvent(transaction, 'propertyChanged', { propertyId: lease.propertyId })
  const adminIds = await listAdminIds(transaction, lease.workspaceId)
  signalDataChanged(transaction, [lease.tenantId, ...adminIds])
}
