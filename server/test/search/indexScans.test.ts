import fc from 'fast-check'
import { expect, test } from 'vitest'

import { seedListings } from '../../bench/listings.ts'
import { createConditions } from '../../src/modules/search/conditions.ts'
import { chooseIndexScan } from '../../src/modules/search/indexScans.ts'
import { AMENITIES, decodeAmenities } from '../../src/rules/properties.ts'
import { SEARCH_SORTS } from '../../src/rules/search.ts'
import { createListings, QUEZON_CITY_CODE, searchTitles } from '../support/search.ts'
import { startTestServer } from '../support/testServer.ts'

const VACANT_BY = '2027-04-11'
const STREET_BOUNDS = { south: 14.6, north: 14.61, west: 120.98, east: 120.99 }
const METRO_BOUNDS = { south: 14.3, north: 14.8, west: 120.8, east: 121.2 }
const COUNTRY_BOUNDS = { south: 4, north: 21, west: 114, east: 127 }
const ANTIMERIDIAN_BOUNDS = { south: 4, north: 21, west: 122, east: -170 }

const server = await startTestServer()
await seedListings(server, { listingCount: 2000, photoCount: 1 })
const { db } = server.context
const listings = await db.selectAll('SELECT * FROM properties ORDER BY id')

const filters = fc.record(
  {
    cityCode: fc.constant(QUEZON_CITY_CODE),
    minPricePhp: fc.integer({ min: 0, max: 6000 }),
    maxPricePhp: fc.integer({ min: 6000, max: 40_000 }),
    type: fc.constantFrom('bed', 'room', 'unit'),
    genderPolicy: fc.constantFrom('any', 'male', 'female'),
    verifiedOnly: fc.boolean(),
    amenities: fc.subarray([...AMENITIES], { maxLength: 3 }),
    bounds: fc.constantFrom(STREET_BOUNDS, METRO_BOUNDS, COUNTRY_BOUNDS, ANTIMERIDIAN_BOUNDS)
  },
  { requiredKeys: [] }
)
// Half of the records would have a city, which makes the choice of index trivial.
const searches = fc
  .tuple(filters, fc.nat(4))
  .map(([search, number]) => (number === 0 ? search : { ...search, cityCode: undefined }))

function isInBounds({ lat, lng }, { south, north, west, east }) {
  const isInLongitude = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east
  return lat >= south && lat <= north && isInLongitude
}

function findMatches(search) {
  const { cityCode, minPricePhp = 0, maxPricePhp = Infinity, type, genderPolicy } = search
  return listings.filter(
    (listing) =>
      listing.vacantFrom <= VACANT_BY &&
      listing.pricePhp >= minPricePhp &&
      listing.pricePhp <= maxPricePhp &&
      (!cityCode || listing.cityCode === cityCode) &&
      (!type || listing.type === type) &&
      (!genderPolicy || ['any', genderPolicy].includes(listing.genderPolicy)) &&
      (!search.verifiedOnly || listing.isVerified) &&
      (search.amenities ?? []).every((name) =>
        decodeAmenities(listing.amenityMask).includes(name)
      ) &&
      (!search.bounds || isInBounds(listing, search.bounds))
  )
}

function sortListings(oldestFirst, sort) {
  if (sort === 'newest') return oldestFirst.toReversed()
  const cheapestFirst = oldestFirst.toSorted((first, second) => first.pricePhp - second.pricePhp)
  return sort === 'price_asc' ? cheapestFirst : cheapestFirst.toReversed()
}

function toQuery({ bounds, ...search }) {
  return { ...search, ...bounds }
}

test('two pages of any search equal a plain filter and sort of the listings', async () => {
  await fc.assert(
    fc.asyncProperty(searches, fc.constantFrom(...SEARCH_SORTS), async (search, sort) => {
      const query = { ...toQuery(search), sort, limit: 5 }
      const { body: first } = await server.api.get('/properties', query)
      const { body: second } = first.nextCursor
        ? await server.api.get('/properties', { ...query, cursor: first.nextCursor })
        : { body: { items: [] } }

      const expected = sortListings(findMatches(search), sort).slice(0, 10)
      expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
        expected.map(({ id }) => id)
      )
    }),
    { seed: 1, numRuns: 150 }
  )
})

test('the count of any search equals a plain count of the listings', async () => {
  await fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const { body } = await server.api.get('/properties/count', toQuery(search))

      expect(body.count).toBe(Math.min(findMatches(search).length, 1000))
    }),
    { seed: 2 }
  )
})

test('the estimate of each condition accepts the rows that its SQL does', async () => {
  const rows = await db.selectAll('SELECT * FROM property_search')

  fc.assert(
    fc.property(searches, (search) => {
      const conditions = createConditions({ ...search, vacantBy: VACANT_BY })
      const accepted = rows.filter((row) => conditions.every(({ isMetBy }) => isMetBy(row)))

      expect(accepted.length).toBe(findMatches(search).length)
    }),
    { seed: 3 }
  )
})

test.each([
  ['by_area', { bounds: STREET_BOUNDS }, 'newest'],
  ['by_sequence', { bounds: METRO_BOUNDS }, 'newest'],
  ['by_kind_area', { bounds: STREET_BOUNDS, type: 'room' }, 'newest'],
  ['by_kind', { amenities: AMENITIES }, 'newest'],
  ['by_type_price', { type: 'unit', maxPricePhp: 9000 }, 'newest'],
  ['by_city_type_price', { cityCode: QUEZON_CITY_CODE, type: 'unit' }, 'price_asc']
])('a search reads %s when that index has the fewest rows to read', async (index, search, sort) => {
  const scan = await chooseIndexScan(server.context, { ...search, vacantBy: VACANT_BY }, sort, 21)

  expect(scan.index).toBe(index)
})

test('a listing that is newer than the sample is found', async () => {
  const query = { type: 'unit', maxPricePhp: 900 }
  await searchTitles(server, query)

  await createListings(server, { newest: { type: 'unit', pricePhp: 900 } })

  expect(await searchTitles(server, query)).toEqual(['newest'])
})
