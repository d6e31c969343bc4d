import { expect, test } from 'vitest'

import { seedListings } from '../../bench/listings.ts'
import { AMENITIES } from '../../src/rules/properties.ts'
import { createListings } from '../support/search.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()
await createListings(server, { rare: { amenities: AMENITIES } })
await seedListings(server, { listingCount: 2000, photoCount: 1 })

test('markers stop at 300 and say so', async () => {
  const { body } = await server.api.get('/properties/markers')

  expect([body.items.length, body.isTruncated]).toEqual([300, true])
})

test('the count stops at 1,000 and says so', async () => {
  const { body } = await server.api.get('/properties/count')

  expect(body).toEqual({ count: 1000, isCapped: true })
})

test('a page of results is at most 10 KB', async () => {
  const { headers } = await server.api.get('/properties')

  expect(Number(headers['content-length'])).toBeLessThanOrEqual(10_000)
})

test.each([
  ['sparse', { south: 14.6, north: 14.61, west: 120.98, east: 120.99 }],
  ['dense', { south: 14.3, north: 14.8, west: 120.8, east: 121.2 }]
])('%s bounds return what a plain query of the listings returns', async (_, bounds) => {
  const expected = await server.context.db.selectAll(
    `SELECT id FROM properties
     WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? AND vacant_from <= '2027-04-11'
     ORDER BY price_php, id LIMIT 20`,
    [bounds.south, bounds.north, bounds.west, bounds.east]
  )

  const { body } = await server.api.get('/properties', { ...bounds, sort: 'price_asc' })

  expect(expected).not.toEqual([])
  expect(body.items.map(({ id }) => ({ id }))).toEqual(expected)
})

test('an old listing with a rare set of amenities is found', async () => {
  const { body } = await server.api.get('/properties', { amenities: AMENITIES })

  expect(body.items.map(({ title }) => title)).toEqual(['rare'])
})

test('the count with amenities equals a plain count of the listings', async () => {
  const expected = await server.context.db.selectOne(
    `SELECT COUNT(*) AS count FROM properties
     WHERE amenity_mask & 18 = 18 AND type = 'room' AND vacant_from <= '2027-04-11'`
  )

  const query = { amenities: 'aircon,cctv', type: 'room' }
  const { body } = await server.api.get('/properties/count', query)

  expect(body.count).toBe(expected.count)
})
