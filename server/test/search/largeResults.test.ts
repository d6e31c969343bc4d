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

test('an old listing with a rare set of amenities is found', async () => {
  const { body } = await server.api.get('/properties', { amenities: AMENITIES })

  expect(body.items.map(({ title }) => title)).toEqual(['rare'])
})
