import { expect, test } from 'vitest'

import { getPropertyRecord } from '../../src/modules/properties/access.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { createLease, createLeaseParties, signLease } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const RENEWAL = { endDate: '2028-06-30', rentPhp: 5200 }

async function createTenancy(overrides = {}) {
  const parties = await createLeaseParties(server)
  const terms = { endDate: '2027-06-30', ...overrides }
  const { id } = await createLease(server, parties.property.id, parties.tenant, terms)
  return { ...parties, id, path: `/leases/${id}` }
}

async function listLeaseTitles(user) {
  const notifications = await listNotifications(server, user.id)
  return notifications.filter(({ category }) => category === 'leases').map(({ title }) => title)
}

test('a renewal starts the day after the lease ends, and both stay in the history', async () => {
  const { landlord, tenant, path } = await createTenancy()
  const { body: renewal } = await landlord.api.post(`${path}/renewal`, RENEWAL)
  await signLease(tenant, renewal.id).expect(200)

  server.clock.set('2027-07-01T00:00:00+08:00')
  await server.runJob('end-lapsed-leases')

  expect((await tenant.api.get('/me/leases')).body.items).toMatchObject([
    { status: 'active', startDate: '2027-07-01', rentPhp: 5200 },
    { status: 'ended', endDate: '2027-06-30', rentPhp: 5000 }
  ])
})

test('a renewal carries over the unit, deposit and due day', async () => {
  const terms = { unitLabel: 'Bed 4B', depositPhp: 7600, dueDay: 15 }
  const { landlord, path } = await createTenancy(terms)

  expect((await landlord.api.post(`${path}/renewal`, RENEWAL)).body).toMatchObject(terms)
})

test('a renewal offer notifies the tenant', async () => {
  const { landlord, tenant, path } = await createTenancy()

  await landlord.api.post(`${path}/renewal`, RENEWAL)

  expect(await listLeaseTitles(tenant)).toEqual(['You have a renewal offer'])
})

test('a lease is renewed once', async () => {
  const { landlord, path } = await createTenancy()
  await landlord.api.post(`${path}/renewal`, RENEWAL)

  const response = await landlord.api.post(`${path}/renewal`, RENEWAL)

  expect(response.body.code).toBe('lease_already_renewed')
})

test('a renewal is refused when the next tenant holds the bed', async () => {
  const { landlord, property, path } = await createTenancy()
  await createLease(server, property.id, await createUser(server), { startDate: '2027-09-01' })

  expect((await landlord.api.post(`${path}/renewal`, RENEWAL)).body.code).toBe('lease_no_vacancy')
})

test('an unsigned lease cannot be renewed', async () => {
  const { landlord, path } = await createTenancy({ status: 'invited' })

  expect((await landlord.api.post(`${path}/renewal`, RENEWAL)).body.code).toBe('lease_not_active')
})

test('editing the unit label leaves the dates unchanged', async () => {
  const { landlord, path } = await createTenancy()

  expect((await landlord.api.patch(path, { unitLabel: ' Bed  4B ' })).body).toMatchObject({
    unitLabel: 'Bed 4B',
    startDate: '2027-01-01',
    endDate: '2027-06-30'
  })
})

test('a lease ended early stays active until its new last day', async () => {
  const { landlord, path } = await createTenancy()

  const response = await landlord.api.post(`${path}/early-end`, { endDate: '2027-01-11' })

  expect(response.body).toMatchObject({
    status: 'active',
    endDate: '2027-01-11',
    originalEndDate: '2027-06-30'
  })
})

test('a last day in the past ends the lease at once', async () => {
  const { landlord, path } = await createTenancy()

  const response = await landlord.api.post(`${path}/early-end`, { endDate: '2027-01-10' })

  expect(response.body).toMatchObject({ status: 'ended', endReason: 'ended_early' })
})

test('ending early makes the listing vacant from the next day', async () => {
  const { landlord, property, path } = await createTenancy()

  await landlord.api.post(`${path}/early-end`, { endDate: '2027-02-28' })

  expect((await getPropertyRecord(server.context, property.id)).vacantFrom).toBe('2027-03-01')
})

test('ending early notifies the tenant', async () => {
  const { landlord, tenant, path } = await createTenancy()

  await landlord.api.post(`${path}/early-end`, { endDate: '2027-02-28' })

  expect(await listLeaseTitles(tenant)).toEqual(['Your lease has an earlier end date'])
})

test('ending early cancels a signed renewal', async () => {
  const { landlord, tenant, path } = await createTenancy()
  const { body: renewal } = await landlord.api.post(`${path}/renewal`, RENEWAL)
  await signLease(tenant, renewal.id)

  await landlord.api.post(`${path}/early-end`, { endDate: '2027-02-28' })

  expect((await tenant.api.get(`/leases/${renewal.id}`)).body.endReason).toBe('cancelled')
})

test.each([
  ['2026-12-31', 'lease_ends_before_start'],
  ['2027-06-30', 'lease_end_not_earlier']
])('ending early on %s gets the field error %s', async (endDate, code) => {
  const { landlord, path } = await createTenancy()

  const response = await landlord.api.post(`${path}/early-end`, { endDate })

  expect(response.body.fieldCodes).toEqual({ endDate: code })
})

test('cancelling an unsigned lease frees the bed', async () => {
  const { landlord, property, path } = await createTenancy({ status: 'invited' })

  await landlord.api.post(`${path}/cancellation`)

  expect((await getPropertyRecord(server.context, property.id)).vacancyCount).toBe(1)
})

test('cancelling notifies the tenant', async () => {
  const { landlord, tenant, path } = await createTenancy({ status: 'invited' })

  await landlord.api.post(`${path}/cancellation`)

  expect(await listLeaseTitles(tenant)).toEqual(['Your lease was cancelled'])
})

test('declining notifies the landlord', async () => {
  const { landlord, tenant, path } = await createTenancy({ status: 'invited' })

  await tenant.api.post(`${path}/cancellation`)

  expect(await listLeaseTitles(landlord)).toEqual(['Bea Santos declined the lease'])
})

test('a tenant cannot cancel a signed lease', async () => {
  const { tenant, path } = await createTenancy({ startDate: '2027-02-01' })

  expect((await tenant.api.post(`${path}/cancellation`)).body.code).toBe('lease_already_signed')
})

test('a lease that has started cannot be cancelled', async () => {
  const { landlord, path } = await createTenancy()

  expect((await landlord.api.post(`${path}/cancellation`)).body.code).toBe('lease_already_started')
})

test('a signed lease cancelled before it starts keeps its document', async () => {
  const { landlord, tenant, path } = await createTenancy({ startDate: '2027-02-01' })

  await landlord.api.post(`${path}/cancellation`).expect(200)

  expect((await tenant.api.get(`${path}/pdf`)).status).toBe(200)
})

test('a signature and a cancellation at once leave one consistent outcome', async () => {
  const { landlord, tenant, id, path } = await createTenancy({ status: 'invited' })

  const responses = await Promise.all([
    signLease(tenant, id),
    landlord.api.post(`${path}/cancellation`)
  ])

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('the job expires an unsigned lease after 14 days', async () => {
  const { tenant, path } = await createTenancy({ status: 'invited' })

  server.clock.advance(14 * DAY_MS)
  await server.runJob('end-lapsed-leases')

  expect((await tenant.api.get(path)).body).toMatchObject({ status: 'ended', endReason: 'expired' })
})

test.each([
  ['2027-06-30T23:59:59+08:00', 'active'],
  ['2027-07-01T00:00:00+08:00', 'ended']
])('at %s a lease that ends on June 30 is %s', async (instant, status) => {
  const { tenant, path } = await createTenancy()

  server.clock.set(instant)
  await server.runJob('end-lapsed-leases')

  expect((await tenant.api.get(path)).body.status).toBe(status)
})

test('concurrent runs of the job notify each party once', async () => {
  const { landlord, tenant } = await createTenancy()

  server.clock.set('2027-07-05T00:00:00Z')
  await Promise.all([server.runJob('end-lapsed-leases'), server.runJob('end-lapsed-leases')])

  expect(await listLeaseTitles(tenant)).toEqual(['Your lease has ended'])
  expect(await listLeaseTitles(landlord)).toEqual(['A lease has ended'])
})
