import type { Context, SessionUser } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors } from '../../http/errors.ts'
import { addDays, toManilaDate } from '../../rules/calendar.ts'
import { LEASE_HOLD_DAYS, type LeaseTerms } from '../../rules/leases.ts'
import { getInquiryRecord } from '../inquiries/service.ts'
import { getPropertyRecord, lockPropertyRecord, type PropertyRecord } from '../properties/access.ts'
import { getLeaseRecord, requireManagedLease, type LeaseRecord } from './access.ts'
import { publishLeaseChange, runWithLockedLease } from './changes.ts'
import { createLeaseDocument, requireUploadedFile } from './documents.ts'
import { requireManagedInquiry, requireRenewable } from './drafts.ts'
import { leaseErrors } from './errors.ts'
import { notifyTenant, tenantNotifications } from './notifications.ts'
import * as queries from './queries.ts'
import type { LeaseBody, RenewalBody } from './schemas.ts'
import { getOfferExpiry, pickTerms, requireFreeBed, resolveTerms } from './terms.ts'

type LeaseOffer = {
  property: PropertyRecord
  terms: LeaseTerms
  tenantId: string
  /** The member who signs for the landlord by issuing the lease. */
  issuerName: string
  fileId: string | null
  inquiryId?: string
  previousLeaseId?: string
}

/** Creates an `invited` lease. The caller holds the lock on `offer.property`. */
export async function issueLease(transaction: Context, offer: LeaseOffer): Promise<LeaseRecord> {
  const { property, terms, tenantId, inquiryId = null, previousLeaseId = null } = offer
  if (!(await queries.selectActiveUser(transaction.db, tenantId))) {
    throw leaseErrors.lease_tenant_unavailable()
  }
  await requireUploadedFile(transaction, property.workspaceId, offer.fileId)
  await requireFreeBed(transaction, property, terms, tenantId)

  const id = createId()
  await queries.insertLease(transaction.db, {
    ...{ ...terms, id, tenantId, inquiryId, previousLeaseId },
    workspaceId: property.workspaceId,
    propertyId: property.id,
    holdExpiresAt: getOfferExpiry(transaction, terms, LEASE_HOLD_DAYS),
    createdAt: transaction.clock.now()
  })
  const lease = await getLeaseRecord(transaction, id)
  await createLeaseDocument(transaction, lease, offer)
  await publishLeaseChange(transaction, lease)
  return lease
}

/** Issues a lease to the renter of an approved inquiry, and returns its id. */
export async function issueInquiryLease(
  context: Context,
  user: SessionUser,
  inquiryId: string,
  body: LeaseBody
): Promise<string> {
  const { propertyId } = await requireManagedInquiry(context, user.id, inquiryId)
  if (body.startDate < toManilaDate(context.clock.now())) {
    throw commonErrors.date_in_past('startDate')
  }
  return runInTransaction(context, async (transaction) => {
    const property = await lockPropertyRecord(transaction, propertyId)
    const terms = resolveTerms(transaction, property, body)
    if (await queries.selectCurrentInquiryLease(transaction.db, inquiryId)) {
      throw leaseErrors.lease_already_issued()
    }
    const inquiry = await getInquiryRecord(transaction, inquiryId)
    if (inquiry.stage !== 'approved') throw leaseErrors.lease_inquiry_not_approved()

    const lease = await issueLease(transaction, {
      ...{ property, terms, inquiryId },
      tenantId: inquiry.renterId,
      issuerName: user.name,
      fileId: body.fileId ?? null
    })
    await notifyTenant(transaction, tenantNotifications.issued, lease)
    return lease.id
  })
}

/** Issues a lease that starts the day after `leaseId` ends, and returns its id. */
export async function renewLease(
  context: Context,
  user: SessionUser,
  leaseId: string,
  body: RenewalBody
): Promise<string> {
  await requireManagedLease(context, user.id, leaseId)
  return runWithLockedLease(context, leaseId, async (transaction, previous) => {
    await requireRenewable(transaction, previous)
    const property = await getPropertyRecord(transaction, previous.propertyId)
    const startDate = addDays(previous.endDate, 1)
    const renewal = await issueLease(transaction, {
      property,
      terms: resolveTerms(transaction, property, { ...pickTerms(previous), ...body, startDate }),
      tenantId: previous.tenantId,
      issuerName: user.name,
      fileId: body.fileId ?? null,
      previousLeaseId: previous.id
    })
    await notifyTenant(transaction, tenantNotifications.renewalOffered, renewal)
    return renewal.id
  })
}
