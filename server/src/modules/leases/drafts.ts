import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { addDays, toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import {
  DEFAULT_LEASE_MONTHS,
  getDefaultDueDay,
  getLeaseEndDate,
  type LeaseTerms
} from '../../rules/leases.ts'
import { selectUser } from '../accounts/queries.ts'
import { toUserSummary } from '../accounts/service.ts'
import { requireCity } from '../cities/service.ts'
import { requireStaffInquiry, type InquiryRecord } from '../inquiries/service.ts'
import {
  getPropertyRecord,
  requireWorkspaceProperty,
  type PropertyRecord
} from '../properties/access.ts'
import { toPropertySummary } from '../properties/summary.ts'
import { requirePermission } from '../workspaces/service.ts'
import { requireManagedLease, type LeaseRecord } from './access.ts'
import { leaseErrors } from './errors.ts'
import { selectRenewal } from './queries.ts'
import type { LeaseDraft } from './schemas.ts'
import { pickTerms } from './terms.ts'

export async function requireManagedInquiry(
  context: Context,
  userId: string,
  inquiryId: string
): Promise<InquiryRecord> {
  const inquiry = await requireStaffInquiry(context, userId, inquiryId, 'write')
  await requirePermission(context, userId, inquiry.workspaceId, 'manage')
  return inquiry
}

/** Only the latest lease of a tenancy that is in force, or ran its full term, can be renewed. */
export async function requireRenewable({ db }: Context, lease: LeaseRecord): Promise<void> {
  if (lease.status !== 'active' && lease.endReason !== 'completed') {
    throw leaseErrors.lease_not_active()
  }
  if (await selectRenewal(db, lease.id)) throw leaseErrors.lease_already_renewed()
}

function getListingTerms(
  property: PropertyRecord,
  startDate: CalendarDate,
  monthCount: number
): LeaseTerms {
  return {
    startDate,
    endDate: getLeaseEndDate(startDate, monthCount),
    rentPhp: property.pricePhp,
    depositPhp: property.depositPhp,
    dueDay: getDefaultDueDay(startDate),
    unitLabel: null
  }
}

async function createDraft(
  context: Context,
  property: PropertyRecord,
  terms: LeaseTerms,
  tenantId?: string
): Promise<LeaseDraft> {
  const tenant = tenantId ? requireFound(await selectUser(context.db, tenantId)) : null
  return {
    workspaceId: property.workspaceId,
    property: toPropertySummary(context, property),
    city: property.cityCode ? await requireCity(context, property.cityCode, 'cityCode') : null,
    tenant: tenant && toUserSummary(context, tenant),
    terms
  }
}

export async function getInvitationDraft(
  context: Context,
  userId: string,
  propertyId: string
): Promise<LeaseDraft> {
  const property = await requireWorkspaceProperty(context, userId, propertyId, 'manage')
  const today = toManilaDate(context.clock.now())
  return createDraft(context, property, getListingTerms(property, today, DEFAULT_LEASE_MONTHS))
}

export async function getInquiryDraft(
  context: Context,
  userId: string,
  inquiryId: string
): Promise<LeaseDraft> {
  const inquiry = await requireManagedInquiry(context, userId, inquiryId)
  const property = await getPropertyRecord(context, inquiry.propertyId)
  const today = toManilaDate(context.clock.now())
  const startDate = inquiry.moveInDate && inquiry.moveInDate > today ? inquiry.moveInDate : today
  const terms = getListingTerms(property, startDate, inquiry.months ?? DEFAULT_LEASE_MONTHS)
  return createDraft(context, property, terms, inquiry.renterId)
}

export async function getRenewalDraft(
  context: Context,
  userId: string,
  leaseId: string
): Promise<LeaseDraft> {
  const lease = await requireManagedLease(context, userId, leaseId)
  const property = await getPropertyRecord(context, lease.propertyId)
  const startDate = addDays(lease.endDate, 1)
  const endDate = getLeaseEndDate(startDate, DEFAULT_LEASE_MONTHS)
  return createDraft(context, property, { ...pickTerms(lease), startDate, endDate }, lease.tenantId)
}
