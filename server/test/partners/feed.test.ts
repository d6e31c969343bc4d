import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { beforeEach, expect, test } from 'vitest'

import { seedListings } from '../../bench/listings.ts'
import { createLease } from '../support/leases.ts'
import { runOperatorCommand } from '../support/operator.ts'
import { createProperty } from '../support/properties.ts'
import { unpublishListings } from '../support/search.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)
const { key } = await runOperatorCommand(server, 'issue-partner-key', 'Trovit')

beforeEach(() => unpublishListings(server))

function createPromoted(overrides = {}) {
  return createProperty(server, landlord, { promoted: true, ...overrides })
}

async function fetchXml() {
  return (await fetch(`${server.url}/partner-feed.xml?key=${key}`)).text()
}

async function fetchFirstAd() {
  return new XMLParser().parse(await fetchXml()).trovit.ad
}

async function fetchIds() {
  const { body } = await server.api.get('/partner-feed.json', { key }).expect(200)
  return body.items.map(({ id }) => id)
}

test("an ad has Trovit's fields", async () => {
  const { id, photos } = await createPromoted({ description: '' })

  expect(await fetchFirstAd()).toEqual({
    id,
    url: `${server.url}/listings/${id}`,
    title: "Ladies' bedspace near UST",
    type: 'Roommate',
    content: 'Bedspace for rent in Manila, Metro Manila at ₱5,000 a month.',
    date: '11/01/2027',
    price: 5000,
    address: 'Dapitan St, Sampaloc',
    city: 'Manila',
    region: 'Metro Manila',
    latitude: 14.6112,
    longitude: 120.9891,
    pictures: { picture: { picture_url: photos[0] } }
  })
})

test('a unit is advertised as For Rent', async () => {
  await createPromoted({ type: 'unit' })

  expect((await fetchFirstAd()).type).toBe('For Rent')
})

test('markup and a control character in a title leave the feed well-formed', async () => {
  await createPromoted({ title: '<script>Niña & 🏠 ]]>\u0008\uFFFF' })

  expect(XMLValidator.validate(await fetchXml())).toBe(true)
  expect((await fetchFirstAd()).title).toBe('<script>Niña & 🏠 ]]>')
})

test('only promoted listings are in the feed', async () => {
  const { id } = await createPromoted()
  await createProperty(server, landlord)

  expect(await fetchIds()).toEqual([id])
})

test.each([
  ['pausing', (id) => landlord.api.post(`/properties/${id}/pause`)],
  ['un-promoting', (id) => landlord.api.patch(`/properties/${id}`, { promoted: false })],
  [
    'filling',
    async (id) => createLease(server, id, await createUser(server), { endDate: '2027-01-31' })
  ]
])('%s a listing removes it from the feed', async (_, changeListing) => {
  const { id } = await createPromoted()

  await changeListing(id)

  expect(await fetchIds()).toEqual([])
})

test('a feed of several batches has each listing once', async () => {
  const ids = await seedListings(server, { listingCount: 450, photoCount: 1, isFeed: true })

  expect(await fetchIds()).toEqual(ids)
})

test.each([[{}], [{ key: 'wrong' }]])('the query %j gets 401', async (query) => {
  expect((await server.api.get('/partner-feed.xml', query)).status).toBe(401)
})

test.each(['revoke-partner-key', 'issue-partner-key'])(
  '%s invalidates the previous key',
  async (commandName) => {
    const previous = await runOperatorCommand(server, 'issue-partner-key', 'Mitula')

    await runOperatorCommand(server, commandName, 'mitula')

    expect((await server.api.get('/partner-feed.json', { key: previous.key })).status).toBe(401)
  }
)

test('the owner sees when a partner last fetched the feed', async () => {
  server.clock.set('2027-01-12T01:00:00.000Z')
  await fetchIds()

  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/partner-activity`)

  expect(body).toEqual({ lastFetchedAt: '2027-01-12T01:00:00.000Z' })
})

test('partner activity is 404 outside the workspace', async () => {
  const renter = await createUser(server)

  const { status } = await renter.api.get(`/workspaces/${landlord.workspaceId}/partner-activity`)

  expect(status).toBe(404)
})
