import type { Context } from '../../context.ts'
import { publishEvent } from '../../events.ts'
import { addDays, toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import type { LeaseEndReason } from '../../rules/leases.ts'
import { markLeaseCancelled } from '../inquiries/service.ts'
import { requireLeaseParty, requireManagedLease, type LeaseRecord } from './access.ts'
import { publishLeaseChange, runWithLockedLease } from './changes.ts'
import { deleteLeaseDocument } from './documentQueries.ts'
import { leaseErrors } from './errors.ts'
import {
  adminNotifications,
  notifyAdmins,
  notifyTenant,
  tenantNotifications
} from './notifications.ts'
import * as queries from './queries.ts'

/** Ends a lease that never came into force, and frees its bed. The caller holds its locks. */
export async function voidLease(
  transaction: Context,
  lease: LeaseRecord,
  endReason: Extract<LeaseEndReason, 'cancelled' | 'declined' | 'expired'>
): Promise<void> {
  await cancelRenewal(transaction, lease)
  await queries.updateLeaseEnded(transaction.db, lease.id, endReason)
  if (lease.tenantSignedAt) {
    await queries.updateEndDate(transaction.db, lease, addDays(lease.startDate, -1))
  } else {
    await deleteLeaseDocument(transaction.db, lease.id)
  }
  await publishEvent(transaction, 'leaseShortened', { leaseId: lease.id })
  await publishLeaseChange(transaction, lease)
}

async function cancelRenewal(transaction: Context, lease: LeaseRecord): Promise<void> {
  const renewal = await queries.selectRenewal(transaction.db, lease.id)
  if (renewal) await runWithLockedLease(transaction, renewal.id, cancelAsLandlord)
}

export async function cancelAsLandlord(transaction: Context, lease: LeaseRecord): Promise<void> {
  await voidLease(transaction, lease, 'cancelled')
  await notifyTenant(transaction, tenantNotifications.cancelled, lease)
}

/** The tenant declines an unsigned lease; an admin also cancels a signed one before it starts. */
export async function cancelLease(
  context: Context,
  userId: string,
  leaseId: string
): Promise<void> {
  const { party } = await requireLeaseParty(context, userId, leaseId, 'manage')
  await runWithLockedLease(context, leaseId, async (transaction, lease) => {
    if (lease.status === 'ended') throw leaseErrors.lease_not_active()
    if (party === 'tenant') {
      if (lease.status === 'active') throw leaseErrors.lease_already_signed()
      await voidLease(transaction, lease, 'declined')
      return notifyAdmins(transaction, adminNotifications.declined, lease)
    }
    if (lease.status === 'active' && lease.startDate <= toManilaDate(transaction.clock.now())) {
      throw leaseErrors.lease_already_started()
    }
    if (lease.inquiryId) await markLeaseCancelled(transaction, lease.inquiryId, userId)
    return cancelAsLandlord(transaction, lease)
  })
}

/** For an inquiry that is declined or withdrawn. Does nothing without an unsigned lease. */
export async function cancelUnsignedInquiryLease(
  context: Context,
  inquiryId: string
): Promise<void> {
  const current = await queries.selectCurrentInquiryLease(context.db, inquiryId)
  if (!current) return
  await runWithLockedLease(context, current.id, async (transaction, lease) => {
    if (lease.status === 'invited') await voidLease(transaction, lease, 'cancelled')
  })
}

/** Moves the last day earlier, possibly into the past, and cancels any renewal. */
export async function endLeaseEarly(
  context: Context,
  userId: string,
  leaseId: string,
  endDate: CalendarDate
): Promise<void> {
  await requireManagedLease(context, userId, leaseId)
  await runWithLockedLease(context, leaseId, async (transaction, lease) => {
    const today = toManilaDate(transaction.clock.now())
    if (lease.status !== 'active' || lease.endDate < today) throw leaseErrors.lease_not_active()
    if (endDate < lease.startDate) throw leaseErrors.lease_ends_before_start('endDate')
    if (endDate >= lease.endDate) throw leaseErrors.lease_end_not_earlier('endDate')

    await cancelRenewal(transaction, lease)
    await queries.updateEndDate(transaction.db, lease, endDate)
    if (endDate < today) await queries.updateLeaseEnded(transaction.db, leaseId, 'ended_early')
    await publishEvent(transaction, 'leaseShortened', { leaseId })
    await publishLeaseChange(transaction, lease)
    await notifyTenant(transaction, tenantNotifications.shortened, { ...lease, endDate })
  })
}

/** Changes the label in the app only. The document keeps the label that it was issued with. */
export async function setUnitLabel(
  context: Context,
  userId: string,
  leaseId: string,
  unitLabel: string | null
): Promise<void> {
  await requireManagedLease(context, userId, leaseId)
  await queries.updateUnitLabel(context.db, leaseId, unitLabel || null)
}
