import { expect, test } from 'vitest'

import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

async function searchCities(query, parameters = {}) {
  const { body } = await server.api.get('/cities', { query, ...parameters }).expect(200)
  return body
}

test('the reference data has 1,642 cities, 33 of them highly urbanized', async () => {
  const totals = await server.context.db.selectOne(
    'SELECT COUNT(*) AS city_count, SUM(is_highly_urbanized) AS urbanized_count FROM cities'
  )

  expect(totals).toEqual({ cityCount: 1642, urbanizedCount: 33 })
})

test('every city lies in the Philippines', async () => {
  const outliers = await server.context.db.selectAll(
    'SELECT name FROM cities WHERE lat NOT BETWEEN 4 AND 21.5 OR lng NOT BETWEEN 116 AND 127'
  )

  expect(outliers).toEqual([])
})

test.each([
  ['Baliwag', 'Bulacan', 14.95, 120.9],
  ['Tagum', 'Davao del Norte', 7.45, 125.81],
  ['Talisay', 'Batangas', 14.1, 121.02],
  ['Madridejos', 'Cebu', 11.3, 123.73],
  ['Mapun', 'Tawi-Tawi', 6.98, 118.51]
])('%s, %s lies within 0.05° of %f, %f', async (name, province, lat, lng) => {
  const { items } = await searchCities(`${name} ${province}`)

  expect(items[0]).toMatchObject({ lat: expect.closeTo(lat, 1), lng: expect.closeTo(lng, 1) })
})

test.each([
  ['tboli', "T'boli", 'South Cotabato'],
  ['tagoloan ii', 'Tagoloan II', 'Lanao del Sur'],
  ['paranaque', 'Parañaque', 'Metro Manila'],
  ['PARAÑAQUE', 'Parañaque', 'Metro Manila'],
  ['QC', 'Quezon City', 'Metro Manila'],
  ['q.c.', 'Quezon City', 'Metro Manila'],
  ['quezon city', 'Quezon City', 'Metro Manila'],
  ['City of Manila', 'Manila', 'Metro Manila'],
  ['  makati   city ', 'Makati', 'Metro Manila'],
  ['munti', 'Muntinlupa', 'Metro Manila'],
  ['mandaluyung', 'Mandaluyong', 'Metro Manila'],
  ['laspinas', 'Las Piñas', 'Metro Manila'],
  ['bgc', 'Taguig', 'Metro Manila'],
  ['cebu', 'Cebu City', 'Cebu'],
  ['lapu lapu', 'Lapu-Lapu', 'Cebu'],
  ['cdo', 'Cagayan de Oro', 'Misamis Oriental'],
  ['gensan', 'General Santos', 'South Cotabato'],
  ['sta. rosa, laguna', 'Santa Rosa', 'Laguna'],
  ['San Fernando La Union', 'San Fernando', 'La Union']
])('"%s" finds %s, %s first', async (query, name, province) => {
  const { items } = await searchCities(query)

  expect(items[0]).toMatchObject({ name, province })
})

test('the seven places named San Fernando differ by province', async () => {
  const { items } = await searchCities('san fernando')

  const namesakes = items.filter(({ name }) => name === 'San Fernando')
  expect(new Set(namesakes.map(({ province }) => province)).size).toBe(7)
})

test('no text suggests the large cities', async () => {
  const { items } = await searchCities('')

  expect(items.slice(0, 2).map(({ name }) => name)).toEqual(['Manila', 'Quezon City'])
})

test.each(['%', 'zzzzzz', '🏠'])('"%s" finds nothing', async (query) => {
  expect((await searchCities(query)).items).toEqual([])
})

test('the second page continues the first', async () => {
  const { items } = await searchCities('san', { limit: 10 })
  const { nextCursor } = await searchCities('san', { limit: 5 })

  const secondPage = await searchCities('san', { limit: 5, cursor: nextCursor })

  expect(secondPage.items).toEqual(items.slice(5))
})
