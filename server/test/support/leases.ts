import type { Test } from 'supertest'

import { createId } from '../../src/database/ids.ts'
import { runInTransaction } from '../../src/database/transaction.ts'
import { publishEvent } from '../../src/events.ts'
import { getLeaseRecord, type LeaseRecord } from '../../src/modules/leases/access.ts'
import { createLeaseDocument } from '../../src/modules/leases/documents.ts'
import * as queries from '../../src/modules/leases/queries.ts'
import { getPropertyRecord, type PropertyRecord } from '../../src/modules/properties/access.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { LEASE_HOLD_DAYS, type LeaseStatus, type LeaseTerms } from '../../src/rules/leases.ts'
import type { LaunchedServer } from './launchServer.ts'
import { createProperty, type PropertyOverrides } from './properties.ts'
import { createLandlord, createUser, type TestMember, type TestUser } from './users.ts'

export const DEFAULT_LEASE_TERMS: LeaseTerms = {
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  rentPhp: 5000,
  depositPhp: 10_000,
  dueDay: 5,
  unitLabel: null
}

type LeaseOverrides = Partial<LeaseTerms> & { status?: LeaseStatus; inquiryId?: string }

/** Inserts a lease, active and signed by default, without a capacity check or notifications. */
export function createLease(
  server: LaunchedServer,
  propertyId: string,
  tenant: { id: string },
  { status = 'active', inquiryId, ...terms }: LeaseOverrides = {}
): Promise<LeaseRecord> {
  return runInTransaction(server.context, async (context) => {
    const { db, clock } = context
    const property = await getPropertyRecord(context, propertyId)
    const { workspaceId } = property
    const id = createId()
    await queries.insertLease(db, {
      ...{ ...DEFAULT_LEASE_TERMS, ...terms, id, workspaceId, propertyId },
      tenantId: tenant.id,
      inquiryId: inquiryId ?? null,
      previousLeaseId: null,
      holdExpiresAt: new Date(clock.now().getTime() + LEASE_HOLD_DAYS * DAY_MS),
      createdAt: clock.now()
    })
    const source = { property, issuerName: property.workspaceName, fileId: null }
    await createLeaseDocument(context, await getLeaseRecord(context, id), source)
    if (status !== 'invited') await queries.updateLeaseSigned(db, id, clock.now())
    if (status === 'active') await publishEvent(context, 'leaseSigned', { leaseId: id })
    if (status === 'ended') await queries.updateLeaseEnded(db, id, 'completed')
    await publishEvent(context, 'propertyChanged', { propertyId })
    return getLeaseRecord(context, id)
  })
}

/** Creates a landlord with one listing, and a renter who has no lease yet. */
export async function createLeaseParties(
  server: LaunchedServer,
  overrides?: PropertyOverrides
): Promise<{ landlord: TestMember; property: PropertyRecord; tenant: TestUser }> {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord, overrides)
  return { landlord, property, tenant: await createUser(server) }
}

/** Sends an invitation with the default terms over HTTP. */
export function sendInvitation(landlord: TestUser, propertyId: string, body: object = {}): Test {
  return landlord.api.post(`/properties/${propertyId}/tenant-invitations`, {
    identifier: 'tenant@example.com',
    ...DEFAULT_LEASE_TERMS,
    ...body
  })
}

export function acceptInvitation(tenant: TestUser, token: string): Test {
  return tenant.api.post('/tenant-invitations/accept', { token })
}

export function signLease(tenant: TestUser, leaseId: string, fullName = tenant.name): Test {
  return tenant.api.post(`/leases/${leaseId}/signature`, { fullName })
}
