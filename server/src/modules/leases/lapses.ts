import type { Context } from '../../context.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { getLeaseRecord, type LeaseRecord } from './access.ts'
import { publishLeaseChange, runWithLockedLease } from './changes.ts'
import {
  adminNotifications,
  notifyAdmins,
  notifyTenant,
  tenantNotifications
} from './notifications.ts'
import * as queries from './queries.ts'
import { voidLease } from './service.ts'

async function expireHold(transaction: Context, lease: LeaseRecord): Promise<void> {
  await voidLease(transaction, lease, 'expired')
  await notifyTenant(transaction, tenantNotifications.expired, lease)
  await notifyAdmins(transaction, adminNotifications.expired, lease)
}

async function completeLease(transaction: Context, lease: LeaseRecord): Promise<void> {
  const endReason = lease.originalEndDate ? 'ended_early' : 'completed'
  await queries.updateLeaseEnded(transaction.db, lease.id, endReason)
  await publishLeaseChange(transaction, lease)

  const renewal = await queries.selectRenewal(transaction.db, lease.id)
  const isStaying = renewal && (await getLeaseRecord(transaction, renewal.id)).tenantSignedAt
  if (isStaying) return
  await notifyTenant(transaction, tenantNotifications.ended, lease)
  await notifyAdmins(transaction, adminNotifications.ended, lease)
}

/** Expires unsigned leases past their hold, and ends signed ones past their last day. */
export async function endLapsedLeases(context: Context): Promise<void> {
  const now = context.clock.now()
  for (const { id } of await queries.selectLapsedLeases(context.db, now, toManilaDate(now))) {
    // The status is read again under the lock: another instance may have handled this lease.
    await runWithLockedLease(context, id, async (transaction, lease) => {
      if (lease.status === 'invited') await expireHold(transaction, lease)
      if (lease.status === 'active' && lease.endDate < toManilaDate(now)) {
        await completeLease(transaction, lease)
      }
    }).catch((error) => context.logger.error({ err: error, leaseId: id }, 'Ending a lease failed'))
  }
}
