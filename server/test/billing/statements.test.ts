import { randomUUID } from 'node:crypto'

import { afterEach, describe, expect, test, vi } from 'vitest'

import { MINUTE_MS } from '../../src/rules/calendar.ts'
import {
  createBill,
  createRentItems,
  createTenancy,
  getBill,
  listBills,
  payBill,
  startPayment
} from '../support/billing.ts'
import { createLease } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()
const tenancy = await createTenancy(server)
const { landlord, tenant, lease } = tenancy

afterEach(() => {
  vi.unstubAllEnvs()
})

describe('issuing', () => {
  test('the total is the sum of the line items, discounts included', async () => {
    const items = [...createRentItems(5000), { label: 'Discount', amountPhp: -250 }]

    const bill = await createBill(tenancy, 0, { items })

    expect(bill).toMatchObject({ items, totalPhp: 4750, status: 'unpaid' })
  })

  test('the tenant is notified of a new bill', async () => {
    const bill = await createBill(tenancy)

    expect((await listNotifications(server, tenant.id)).at(-1)).toMatchObject({
      body: '₱5,000 is due on Mar 5.',
      path: `/bills/${bill.id}`
    })
  })

  test.each([
    ['an amount of "0350"', [{ label: 'Rent', amountPhp: '0350' }], 'items.0.amountPhp'],
    ['an amount of 10.5', createRentItems(10.5), 'items.0.amountPhp'],
    ['no items', [], 'items'],
    ['a total of 0', createRentItems(0), 'items'],
    ['a negative total', [...createRentItems(100), ...createRentItems(-101)], 'items'],
    ['a total above the limit', [...createRentItems(10_000_000), ...createRentItems(1)], 'items'],
    ['a blank label', [{ label: ' ', amountPhp: 1 }], 'items.0.label']
  ])('%s is a 400 that names the field', async (_, items, field) => {
    const response = await landlord.api.post(`/leases/${lease.id}/bills`, {
      items,
      dueDate: '2027-03-05'
    })

    expect(response.status).toBe(400)
    expect(response.body.fieldErrors).toHaveProperty([field])
  })

  test('repeating a request with its idempotency key issues one bill', async () => {
    const ownTenancy = await createTenancy(server)
    const fields = { idempotencyKey: randomUUID() }

    await Promise.all([1, 2, 3].map(() => createBill(ownTenancy, 5000, fields)))

    expect(await listBills(ownTenancy)).toHaveLength(1)
  })

  test('an unsigned lease cannot be billed', async () => {
    const unsigned = await createLease(server, lease.propertyId, tenant, { status: 'invited' })
    const body = { items: createRentItems(5000), dueDate: '2027-03-05' }

    const response = await landlord.api.post(`/leases/${unsigned.id}/bills`, body)

    expect(response.body.code).toBe('billing_lease_unsigned')
  })
})

test.each(['UTC', 'Asia/Manila', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a bill becomes overdue at Manila midnight when TZ is %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone)
    const { id } = await createBill(tenancy)

    server.clock.set('2027-03-05T15:59:59Z')
    const statusBefore = (await getBill(tenancy, id)).status
    server.clock.set('2027-03-05T16:00:00Z')
    const statusAfter = (await getBill(tenancy, id)).status

    expect([statusBefore, statusAfter]).toEqual(['unpaid', 'overdue'])
  }
)

describe('editing', () => {
  test('an edit changes only the fields that it names', async () => {
    const { id } = await createBill(tenancy, 5200, { reminderDays: [5, 1] })

    await landlord.api.patch(`/bills/${id}`, { items: createRentItems(5000) }).expect(200)

    expect(await getBill(tenancy, id)).toMatchObject({
      totalPhp: 5000,
      dueDate: '2027-03-05',
      reminderDays: [5, 1]
    })
  })

  test('a bill whose payment expired cannot be edited', async () => {
    const { id } = await createBill(tenancy)
    await startPayment(tenancy, id)
    server.clock.advance(31 * MINUTE_MS)
    await server.runJob('expire-pending-payments')

    const response = await landlord.api.patch(`/bills/${id}`, { items: createRentItems(1) })

    expect([response.status, response.body.code]).toEqual([409, 'bill_not_editable'])
  })
})

describe('voiding', () => {
  test('settling outside the app voids the bill with that reason', async () => {
    const { id } = await createBill(tenancy)

    await landlord.api.post(`/bills/${id}/void`, { reason: 'settled_outside', note: 'Cash' })

    expect(await getBill(tenancy, id)).toMatchObject({
      status: 'void',
      voidReason: 'settled_outside',
      voidNote: 'Cash'
    })
  })

  test('a pending bill cannot be voided', async () => {
    const { id } = await createBill(tenancy)
    await startPayment(tenancy, id)

    const response = await landlord.api.post(`/bills/${id}/void`)

    expect([response.status, response.body.code]).toEqual([409, 'bill_payment_pending'])
  })

  test('a paid bill cannot be voided', async () => {
    const { id } = await createBill(tenancy)
    await payBill(server, tenancy, id)

    const response = await landlord.api.post(`/bills/${id}/void`)

    expect([response.status, response.body.code]).toEqual([409, 'bill_already_paid'])
  })
})
