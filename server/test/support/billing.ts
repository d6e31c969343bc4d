import type { Test } from 'supertest'

import type { Bill, BillSummary, Dashboard } from '../../src/modules/billing/schemas.ts'
import type { LeaseRecord } from '../../src/modules/leases/access.ts'
import type { Checkout, Transaction } from '../../src/modules/payments/schemas.ts'
import type { PaymentMethod } from '../../src/rules/billing.ts'
import type { LeaseTerms } from '../../src/rules/leases.ts'
import type { LaunchedServer } from './launchServer.ts'
import { createLease } from './leases.ts'
import { createProperty } from './properties.ts'
import { createLandlord, createUser, type TestMember, type TestUser } from './users.ts'

export type Tenancy = { landlord: TestMember; tenant: TestUser; lease: LeaseRecord }

/** Creates a landlord, a listing and a tenant whose ₱5,000 lease covers 2027, due day 5. */
export async function createTenancy(
  server: LaunchedServer,
  terms: Partial<LeaseTerms> = {},
  tenantName?: string
): Promise<Tenancy> {
  const landlord = await createLandlord(server)
  const tenant = await createUser(server, { name: tenantName })
  const property = await createProperty(server, landlord, { capacity: 12 })
  return { landlord, tenant, lease: await createLease(server, property.id, tenant, terms) }
}

export function createRentItems(amountPhp: number): Bill['items'] {
  return [{ label: 'Rent', amountPhp }]
}

/** Issues a statement with one line item, due 2027-03-05 unless `fields` says otherwise. */
export async function createBill(
  { landlord, lease }: Tenancy,
  amountPhp = 5000,
  fields: object = {}
): Promise<Bill> {
  const body = { items: createRentItems(amountPhp), dueDate: '2027-03-05', reminderDays: [3] }
  return (await landlord.api.post(`/leases/${lease.id}/bills`, { ...body, ...fields }).expect(200))
    .body
}

export function saveSchedule({ landlord, lease }: Tenancy, fields: object = {}): Test {
  const body = { items: createRentItems(5000), reminderDays: [3], ...fields }
  return landlord.api.put(`/leases/${lease.id}/billing-schedule`, body)
}

export async function startPayment(
  { tenant }: Tenancy,
  billId: string,
  method: PaymentMethod = 'qr'
): Promise<Checkout> {
  return (await tenant.api.post(`/bills/${billId}/payments`, { method }).expect(200)).body
}

export async function sendWebhook(
  server: LaunchedServer,
  { providerRef }: { providerRef: string },
  status: 'succeeded' | 'failed' = 'succeeded'
): Promise<void> {
  await server.api.post('/webhooks/payment', { providerRef, status }).expect(200)
}

export async function payBill(
  server: LaunchedServer,
  tenancy: Tenancy,
  billId: string
): Promise<void> {
  await sendWebhook(server, await startPayment(tenancy, billId))
}

export async function getBill({ tenant }: Tenancy, billId: string): Promise<Bill> {
  return (await tenant.api.get(`/bills/${billId}`).expect(200)).body
}

/** Returns the lease's bills, earliest due date first. */
export async function listBills({ landlord, lease }: Tenancy): Promise<BillSummary[]> {
  const { body } = await landlord.api.get(`/leases/${lease.id}/bills`, { limit: 50 }).expect(200)
  return body.items.toReversed()
}

export async function listTransactions({ tenant }: Tenancy): Promise<Transaction[]> {
  return (await tenant.api.get('/me/payments', { limit: 50 }).expect(200)).body.items
}

export async function getDashboard({ landlord }: Tenancy, month: string): Promise<Dashboard> {
  const path = `/workspaces/${landlord.workspaceId}/billing-dashboard`
  return (await landlord.api.get(path, { month }).expect(200)).body
}
