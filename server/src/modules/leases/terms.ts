import type { Context } from '../../context.ts'
import { commonErrors } from '../../http/errors.ts'
import { addDays, DAY_MS, toInstant, toManilaDate } from '../../rules/calendar.ts'
import type { LeaseTerms } from '../../rules/leases.ts'
import { getPeakOccupancy } from '../../rules/vacancy.ts'
import type { PropertyRecord } from '../properties/access.ts'
import { leaseErrors } from './errors.ts'
import { selectOverlappingLeases } from './queries.ts'
import type { LeaseBody } from './schemas.ts'

/** Applies the defaults, and rejects a period that is reversed or already over. */
export function resolveTerms(
  { clock }: Context,
  property: PropertyRecord,
  { startDate, endDate, rentPhp, dueDay, depositPhp = property.depositPhp, unitLabel }: LeaseBody
): LeaseTerms {
  if (endDate < startDate) throw leaseErrors.lease_ends_before_start('endDate')
  if (endDate < toManilaDate(clock.now())) throw commonErrors.date_in_past('endDate')
  return { startDate, endDate, rentPhp, dueDay, depositPhp, unitLabel: unitLabel || null }
}

export function pickTerms(source: LeaseTerms): LeaseTerms {
  const { startDate, endDate, rentPhp, depositPhp, dueDay, unitLabel } = source
  return { startDate, endDate, rentPhp, depositPhp, dueDay, unitLabel }
}

/** Returns the instant `dayCount` days from now, or the end of the lease period if earlier. */
export function getOfferExpiry({ clock }: Context, terms: LeaseTerms, dayCount: number): Date {
  const periodEnd = toInstant(addDays(terms.endDate, 1))
  return new Date(Math.min(clock.now().getTime() + dayCount * DAY_MS, periodEnd.getTime()))
}

/**
 * Throws unless a bed is free on every date of `terms`, and `tenantId` does not already hold the
 * same unit on one of them. The result is final only while the property is locked.
 */
export async function requireFreeBed(
  { db }: Context,
  property: PropertyRecord,
  terms: LeaseTerms,
  tenantId?: string
): Promise<void> {
  const leases = await selectOverlappingLeases(db, property.id, terms)
  if (leases.some((lease) => lease.tenantId === tenantId && lease.unitLabel === terms.unitLabel)) {
    throw leaseErrors.lease_duplicate()
  }
  const peakOccupancy = getPeakOccupancy(leases, terms.startDate, terms.endDate)
  if (peakOccupancy + property.externalOccupantCount >= property.capacity) {
    throw leaseErrors.lease_no_vacancy()
  }
}
