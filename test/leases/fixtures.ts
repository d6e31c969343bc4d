import type { Schema } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { addDays } from '@/server/src/rules/calendar'

export const property = { id: 'property-1', title: 'Dapitan dorm', pricePhp: 3800, photoUrl: null }
const tenant = { id: 'renter-1', name: 'Bea Santos', avatarUrl: null, isIdVerified: true }

export const terms: Schema<'LeaseTerms'> = {
  startDate: addDays(getToday(), -100),
  endDate: addDays(getToday(), 200),
  rentPhp: 3800,
  depositPhp: 7600,
  dueDay: 5,
  unitLabel: 'Bed 4B'
}

/** Returns an active, signed lease as its tenant sees it. */
export function createLease(overrides: Partial<Schema<'Lease'>> = {}): Schema<'Lease'> {
  return {
    ...terms,
    id: 'lease-1',
    status: 'active',
    endReason: null,
    originalEndDate: null,
    holdExpiresAt: null,
    isRenewed: false,
    property,
    tenant,
    propertyId: property.id,
    tenantId: tenant.id,
    workspaceId: 'workspace-1',
    workspaceName: 'Reyes Residences',
    inquiryId: null,
    previousLeaseId: null,
    renewalLeaseId: null,
    party: 'tenant',
    landlordSignedAt: '2026-07-28T02:00:00.000Z',
    tenantSignedAt: '2026-07-29T02:00:00.000Z',
    pdfUrl: '/leases/lease-1/pdf',
    document: {
      isAttached: false,
      sha256: 'a'.repeat(64),
      tenantName: tenant.name,
      landlordSignature: 'Cora Reyes',
      tenantSignature: tenant.name
    },
    contact: { name: 'Cora Reyes', email: 'cora@example.com', phone: '+639175550142' },
    ...overrides
  }
}

export const unsignedLease = createLease({
  status: 'invited',
  tenantSignedAt: null,
  holdExpiresAt: '2027-01-25T02:00:00.000Z',
  contact: null
})

export function createDraft(startDate = '2027-02-01'): Schema<'LeaseDraft'> {
  return {
    workspaceId: 'workspace-1',
    property,
    tenant,
    city: { province: 'Metro Manila', isHighlyUrbanized: true },
    terms: { ...terms, startDate, endDate: '2028-01-31' }
  }
}
