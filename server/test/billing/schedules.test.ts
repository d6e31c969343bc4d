import { describe, expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { toInstant } from '../../src/rules/calendar.ts'
import {
  createRentItems,
  createTenancy,
  listBills,
  saveSchedule,
  type Tenancy
} from '../support/billing.ts'
import { signLease } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

async function runJobOn(date: string): Promise<void> {
  server.clock.set(toInstant(date))
  await server.runJob('create-scheduled-bills')
}

async function createScheduledTenancy(): Promise<Tenancy> {
  const tenancy = await createTenancy(server)
  await saveSchedule(tenancy, { firstDueDate: '2027-03-05' }).expect(200)
  return tenancy
}

async function listDueDates(tenancy: Tenancy): Promise<string[]> {
  return (await listBills(tenancy)).map(({ dueDate }) => dueDate)
}

describe('the billing job', () => {
  test('no bill is created earlier than 7 days before its due date', async () => {
    const tenancy = await createScheduledTenancy()

    await runJobOn('2027-02-25')

    expect(await listDueDates(tenancy)).toEqual([])
  })

  test('six concurrent runs on 02-26 create one bill, due 03-05', async () => {
    const tenancy = await createScheduledTenancy()

    await Promise.all(Array.from({ length: 6 }, () => runJobOn('2027-02-26')))

    expect(await listDueDates(tenancy)).toEqual(['2027-03-05'])
  })

  test('after a run two days late, the next bill is still created on 03-29', async () => {
    const tenancy = await createScheduledTenancy()
    await runJobOn('2027-02-28')

    await runJobOn('2027-03-28')
    const dueDatesBefore = await listDueDates(tenancy)
    await runJobOn('2027-03-29')

    expect(dueDatesBefore).toEqual(['2027-03-05'])
    expect(await listDueDates(tenancy)).toEqual(['2027-03-05', '2027-04-05'])
  })

  test('a run after a long outage creates every missed bill, up to the end of the lease', async () => {
    const tenancy = await createTenancy(server, { endDate: '2027-04-30' })
    await saveSchedule(tenancy).expect(200)

    await runJobOn('2027-09-01')

    expect(await listDueDates(tenancy)).toEqual(['2027-02-05', '2027-03-05', '2027-04-05'])
  })
})

describe('creating a schedule', () => {
  test('signing a lease offers the landlord a schedule at its rent', async () => {
    const { landlord } = await createTenancy(server)

    expect(await listNotifications(server, landlord.id)).toContainEqual(
      expect.objectContaining({ body: 'Bill Bea Santos ₱5,000 automatically every month.' })
    )
  })

  test('a schedule added on 01-11 to a lease from last June first bills 02-05', async () => {
    const tenancy = await createTenancy(server, { startDate: '2026-06-01' })
    await saveSchedule(tenancy).expect(200)

    await runJobOn('2027-01-29')

    expect(await listDueDates(tenancy)).toEqual(['2027-02-05'])
  })

  test('the move-in bill replaces the first scheduled bill', async () => {
    const tenancy = await createTenancy(server, { startDate: '2027-02-01' })
    await saveSchedule(tenancy, { includeMoveInBill: true }).expect(200)

    await runJobOn('2027-02-26')

    expect(await listBills(tenancy)).toMatchObject([
      { kind: 'move_in', dueDate: '2027-02-01', totalPhp: 15_000 },
      { kind: 'scheduled', dueDate: '2027-03-05', totalPhp: 5000 }
    ])
  })

  test('a move-in bill issued just after the first due date skips no month', async () => {
    const tenancy = await createTenancy(server, { startDate: '2027-01-01' })
    await saveSchedule(tenancy, { includeMoveInBill: true }).expect(200)

    await runJobOn('2027-01-29')

    expect(await listDueDates(tenancy)).toEqual(['2027-01-11', '2027-02-05'])
  })

  test('a one-month lease is offered its only due date just after that date', async () => {
    const terms = { startDate: '2027-01-05', endDate: '2027-02-04' }
    const { landlord, lease } = await createTenancy(server, terms)

    const { body } = await landlord.api.get(`/leases/${lease.id}/billing-schedule`)

    expect(body.offer.firstDueDate).toBe('2027-01-05')
  })

  test('a renewal signed just after its first due date is offered that date', async () => {
    const terms = { startDate: '2026-01-01', endDate: '2026-12-31' }
    const { landlord, tenant, lease } = await createTenancy(server, terms)
    const { body: renewal } = await landlord.api
      .post(`/leases/${lease.id}/renewal`, { endDate: '2027-12-31', rentPhp: 5000 })
      .expect(200)
    await signLease(tenant, renewal.id).expect(200)

    const { body } = await landlord.api.get(`/leases/${renewal.id}/billing-schedule`)

    expect(body.offer).toEqual({ firstDueDate: '2027-01-05', moveIn: null })
  })

  test('concurrent saves issue one move-in bill', async () => {
    const tenancy = await createTenancy(server, { startDate: '2027-02-01' })

    await Promise.all(
      [1, 2, 3].map(() => saveSchedule(tenancy, { includeMoveInBill: true }).expect(200))
    )

    expect(await listBills(tenancy)).toHaveLength(1)
  })

  test.each(['2027-03-06', '2026-12-05', '2028-01-05'])(
    'a first due date of %s is rejected',
    async (firstDueDate) => {
      const response = await saveSchedule(await createTenancy(server), { firstDueDate })

      expect(response.body.fieldCodes).toEqual({ firstDueDate: 'invalid_first_due_date' })
    }
  )

  test('a schedule that is stopped and created again does not bill a month twice', async () => {
    const tenancy = await createScheduledTenancy()
    await runJobOn('2027-02-26')
    await tenancy.landlord.api.delete(`/leases/${tenancy.lease.id}/billing-schedule`).expect(200)
    await saveSchedule(tenancy).expect(200)

    await runJobOn('2027-03-29')

    expect(await listDueDates(tenancy)).toEqual(['2027-03-05', '2027-04-05'])
  })
})

describe('changing a schedule', () => {
  test("raising it after March's bill leaves March at 5000 and bills April 5500", async () => {
    const tenancy = await createScheduledTenancy()
    await runJobOn('2027-02-26')
    await saveSchedule(tenancy, { items: createRentItems(5500) }).expect(200)

    await runJobOn('2027-03-29')

    expect((await listBills(tenancy)).map(({ totalPhp }) => totalPhp)).toEqual([5000, 5500])
  })

  test('a stopped schedule creates no bill', async () => {
    const tenancy = await createScheduledTenancy()
    await tenancy.landlord.api.delete(`/leases/${tenancy.lease.id}/billing-schedule`).expect(200)

    await runJobOn('2027-02-26')

    expect(await listDueDates(tenancy)).toEqual([])
  })
})

describe('account status', () => {
  test.each([
    ['tenant', 'deleting'],
    ['landlord', 'deleting'],
    ['landlord', 'suspended']
  ] as const)('a %s who is %s stops the schedule', async (party, status) => {
    const tenancy = await createScheduledTenancy()
    await setUserStatus(server.context, tenancy[party].id, status)

    await runJobOn('2027-02-26')

    const reader = party === 'tenant' ? tenancy.landlord : tenancy.tenant
    const { body } = await reader.api.get(`/leases/${tenancy.lease.id}/bills`).expect(200)
    expect(body.items).toEqual([])
  })

  test('cancelling the deletion resumes the schedule', async () => {
    const tenancy = await createScheduledTenancy()
    await setUserStatus(server.context, tenancy.tenant.id, 'deleting')
    await runJobOn('2027-02-26')

    await setUserStatus(server.context, tenancy.tenant.id, 'active')
    await runJobOn('2027-02-27')

    expect(await listDueDates(tenancy)).toEqual(['2027-03-05'])
  })
})
