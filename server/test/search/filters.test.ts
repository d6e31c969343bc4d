import { beforeEach, expect, test } from 'vitest'

import { createProperty } from '../support/properties.ts'
import {
  createListings,
  QUEZON_CITY_CODE,
  searchTitles,
  unpublishListings
} from '../support/search.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord } from '../support/users.ts'

const server = await startTestServer()

beforeEach(() => unpublishListings(server))

test('only published listings are found', async () => {
  await createListings(server, {
    draft: { status: 'draft' },
    review: { status: 'review' },
    paused: { status: 'paused' },
    published: {}
  })

  expect(await searchTitles(server)).toEqual(['published'])
})

test('a card has the locality and the total to move in', async () => {
  await createListings(server, { bed: { pricePhp: 3800, depositPhp: 7600 } })

  const { body } = await server.api.get('/properties')

  expect(body.items[0]).toMatchObject({ locality: 'Sampaloc, Manila', moveInTotalPhp: 11_400 })
})

test('the city filter goes by code and not by the pin', async () => {
  await createListings(server, { manila: {}, quezon: { cityCode: QUEZON_CITY_CODE } })

  expect(await searchTitles(server, { cityCode: QUEZON_CITY_CODE })).toEqual(['quezon'])
})

test('the price range includes both ends', async () => {
  await createListings(server, {
    below: { pricePhp: 2999 },
    minimum: { pricePhp: 3000 },
    maximum: { pricePhp: 4000 },
    above: { pricePhp: 4001 }
  })

  const titles = await searchTitles(server, { minPricePhp: 3000, maxPricePhp: 4000 })

  expect(titles).toEqual(['maximum', 'minimum'])
})

test('the type filter returns that type alone', async () => {
  await createListings(server, { bed: { type: 'bed' }, unit: { type: 'unit' } })

  expect(await searchTitles(server, { type: 'unit' })).toEqual(['unit'])
})

test('open to female returns female and any listings', async () => {
  await createListings(server, {
    any: { genderPolicy: 'any' },
    male: { genderPolicy: 'male' },
    female: { genderPolicy: 'female' }
  })

  expect(await searchTitles(server, { genderPolicy: 'female' })).toEqual(['female', 'any'])
})

test.each([['wifi,aircon'], [['wifi', 'aircon']]])(
  'every amenity of %j must be present',
  async (amenities) => {
    await createListings(server, {
      some: { amenities: ['wifi', 'cctv'] },
      all: { amenities: ['wifi', 'aircon', 'cctv'] }
    })

    expect(await searchTitles(server, { amenities })).toEqual(['all'])
  }
)

test('verified-only leaves out a listing whose owner has no verified ID', async () => {
  await createListings(server, { verified: {} })
  await createProperty(server, await createLandlord(server, { idStatus: 'pending' }))

  expect(await searchTitles(server, { verifiedOnly: true })).toEqual(['verified'])
})

test('promotion does not reorder the results', async () => {
  await createListings(server, { promoted: { promoted: true }, newer: {} })

  expect(await searchTitles(server)).toEqual(['newer', 'promoted'])
})

test.each([
  ['newest', ['e', 'd', 'c', 'b', 'a']],
  ['price_asc', ['b', 'a', 'c', 'e', 'd']],
  ['price_desc', ['d', 'e', 'c', 'a', 'b']]
])('paging by %s returns each listing once, across equal prices', async (sort, expected) => {
  await createListings(server, { a: {}, b: { pricePhp: 1 }, c: {}, d: { pricePhp: 9000 }, e: {} })

  const titles = []
  let cursor
  do {
    const { body } = await server.api.get('/properties', { sort, limit: 2, cursor })
    titles.push(...body.items.map(({ title }) => title))
    cursor = body.nextCursor
  } while (cursor)

  expect(titles).toEqual(expected)
})

test('the count follows the filters', async () => {
  await createListings(server, { first: {}, second: {}, unit: { type: 'unit' } })

  const { body } = await server.api.get('/properties/count', { type: 'bed' })

  expect(body).toEqual({ count: 2, isCapped: false })
})

test.each([
  [{ minPricePhp: 5000, maxPricePhp: 4000 }, 'maxPricePhp'],
  [{ minPricePhp: 'cheap' }, 'minPricePhp'],
  [{ maxPricePhp: 5000.5 }, 'maxPricePhp'],
  [{ cityCode: 'Mañila' }, 'cityCode'],
  [{ amenities: 'pool' }, 'amenities.0'],
  [{ moveInDate: '2027-02-30' }, 'moveInDate'],
  [{ north: 15 }, 'north'],
  [{ north: 15, south: 14 }, 'east'],
  [{ north: 14, south: 15, east: 121, west: 120 }, 'north'],
  [{ cursor: 'altered' }, 'cursor']
])('%j is refused under %s', async (query, field) => {
  const { body } = await server.api.get('/properties', query).expect(400)

  expect(Object.keys(body.fieldErrors)).toEqual([field])
})
