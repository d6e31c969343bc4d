import { beforeEach, expect, test } from 'vitest'

import { setIdStatus, setUserStatus } from '../../src/modules/accounts/service.ts'
import { createLease } from '../support/leases.ts'
import { createProperty } from '../support/properties.ts'
import { createListings, searchTitles, unpublishListings } from '../support/search.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()

beforeEach(() => unpublishListings(server))

async function createListing(overrides = {}, landlordOptions = {}) {
  const landlord = await createLandlord(server, landlordOptions)
  const { id } = await createProperty(server, landlord, { title: 'listing', ...overrides })
  return { id, landlord }
}

async function createLeasedListing(leaseTerms, overrides = {}) {
  const { id } = await createListing(overrides)
  await createLease(server, id, await createUser(server), leaseTerms)
}

async function getFirstCard() {
  return (await server.api.get('/properties')).body.items[0]
}

test('an edit shows in the next search', async () => {
  const { id, landlord } = await createListing()

  await landlord.api.patch(`/properties/${id}`, { pricePhp: 4200 }).expect(200)

  expect((await getFirstCard()).pricePhp).toBe(4200)
})

test('an edit does not move a listing to the top', async () => {
  const { id, landlord } = await createListing()
  await createListings(server, { newer: {} })

  await landlord.api.patch(`/properties/${id}`, { pricePhp: 4200 }).expect(200)

  expect(await searchTitles(server)).toEqual(['newer', 'listing'])
})

test('pausing removes a listing', async () => {
  const { id, landlord } = await createListing()

  await landlord.api.post(`/properties/${id}/pause`).expect(200)

  expect(await searchTitles(server)).toEqual([])
})

test("verifying the owner's ID after approval verifies the listing", async () => {
  const { landlord } = await createListing({}, { idStatus: 'pending' })

  await setIdStatus(server.context, landlord.id, 'verified')

  expect((await getFirstCard()).verified).toBe(true)
})

test("returning the owner's ID to pending removes the badge", async () => {
  const { landlord } = await createListing()

  await setIdStatus(server.context, landlord.id, 'pending')

  expect((await getFirstCard()).verified).toBe(false)
})

test.each(['suspended', 'deleting'])('a %s owner has no listings in search', async (status) => {
  const { landlord } = await createListing()

  await setUserStatus(server.context, landlord.id, status)

  expect(await searchTitles(server)).toEqual([])
})

test("a reinstated owner's listings return", async () => {
  const { landlord } = await createListing()
  await setUserStatus(server.context, landlord.id, 'suspended')

  await setUserStatus(server.context, landlord.id, 'active')

  expect(await searchTitles(server)).toEqual(['listing'])
})

test('a card counts the beds that leases and external occupants leave', async () => {
  await createLeasedListing({}, { capacity: 6, externalOccupantCount: 2 })

  expect(await getFirstCard()).toMatchObject({ capacity: 6, vacancyCount: 3 })
})

test.each(['active', 'invited'])(
  'an %s lease on the last bed hides the listing',
  async (status) => {
    await createLeasedListing({ status })

    expect(await searchTitles(server)).toEqual([])
  }
)

test('an ended lease holds no bed', async () => {
  await createLeasedListing({ status: 'ended' })

  expect(await searchTitles(server)).toEqual(['listing'])
})

test.each([
  ['2027-06-30', []],
  ['2027-07-01', ['listing']]
])('with a lease until 06-30, moving in on %s finds %j', async (moveInDate, expected) => {
  await createLeasedListing({ endDate: '2027-06-30' })

  expect(await searchTitles(server, { moveInDate })).toEqual(expected)
})

test('without a move-in date, search looks 90 days ahead', async () => {
  await createListings(server, {
    day90: { availableFrom: '2027-04-11' },
    day91: { availableFrom: '2027-04-12' }
  })

  expect(await searchTitles(server)).toEqual(['day90'])
})

test('a move-in date that has passed means today', async () => {
  await createListing()

  expect(await searchTitles(server, { moveInDate: '2026-12-01' })).toEqual(['listing'])
})

test('the daily job frees the bed of a lease past its end date', async () => {
  await createLeasedListing({ endDate: '2027-01-31' })
  server.clock.set('2027-02-01T00:01:00+08:00')

  await server.runJob('refresh-lapsed-vacancies')

  expect((await getFirstCard()).vacancyCount).toBe(1)
})
