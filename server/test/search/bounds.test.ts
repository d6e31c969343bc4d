import { beforeEach, expect, test } from 'vitest'

import { createListings, searchTitles, unpublishListings } from '../support/search.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

const BOUNDS = { south: 14.595, north: 14.625, west: 120.98, east: 121 }

beforeEach(() => unpublishListings(server))

test('bounds include their edges and nothing beyond them', async () => {
  await createListings(server, {
    southWest: { lat: 14.595, lng: 120.98 },
    northEast: { lat: 14.625, lng: 121 },
    north: { lat: 14.62501, lng: 120.99 },
    south: { lat: 14.59499, lng: 120.99 },
    east: { lat: 14.61, lng: 121.00001 },
    west: { lat: 14.61, lng: 120.97999 }
  })

  expect(await searchTitles(server, BOUNDS)).toEqual(['northEast', 'southWest'])
})

test('bounds that cross the antimeridian still cover the country', async () => {
  await createListings(server, { manila: {} })

  const titles = await searchTitles(server, { south: -60, north: 70, west: 60, east: -170 })

  expect(titles).toEqual(['manila'])
})

test('a marker has the exact position and the price', async () => {
  await createListings(server, {
    inside: { lat: 14.611234, lng: 120.989123 },
    outside: { lat: 10 }
  })

  const { body } = await server.api.get('/properties/markers', BOUNDS)

  expect(body).toEqual({
    items: [{ id: expect.any(String), lat: 14.611234, lng: 120.989123, pricePhp: 5000 }],
    isTruncated: false
  })
})

test('markers follow the filters', async () => {
  await createListings(server, { bed: {}, unit: { type: 'unit', pricePhp: 18_000 } })

  const { body } = await server.api.get('/properties/markers', { ...BOUNDS, type: 'unit' })

  expect(body.items.map(({ pricePhp }) => pricePhp)).toEqual([18_000])
})
