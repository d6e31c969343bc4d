import { z } from 'zod'

import type { Context } from '../../context.ts'
import { defineErrors } from '../../http/errors.ts'
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { createCityIndex, type CityIndex } from './cityIndex.ts'
import { selectCities, selectCity } from './queries.ts'

const CITY_CODE_PATTERN = /^\d{10}$/

const cityErrors = defineErrors({ unknown_city: [400, 'Choose a city from the list'] })

export const cityCodeInput = z.string().regex(CITY_CODE_PATTERN, 'unknown_city')

export const citySchema = z
  .object({
    code: z.string(),
    name: z.string(),
    province: z.string(),
    lat: z.number(),
    lng: z.number(),
    isHighlyUrbanized: z.boolean()
  })
  .meta({ id: 'City' })

export type City = z.output<typeof citySchema>

// Only a migration changes the cities, so the index cannot go stale while the process runs.
let cityIndex: CityIndex | undefined

/** Throws a 400 under `field` unless `code` is a city's PSGC code. */
export async function requireCity({ db }: Context, code: string, field: string): Promise<City> {
  const city = CITY_CODE_PATTERN.test(code) ? await selectCity(db, code) : undefined
  if (!city) throw cityErrors.unknown_city(field)
  return city
}

export async function searchCities(
  { db }: Context,
  { query, cursor, limit }: PageQuery & { query: string }
): Promise<Page<City>> {
  cityIndex ??= createCityIndex(await selectCities(db))
  const offset = decodeCursor(cursor, z.int().min(0)) ?? 0
  return createPage(cityIndex.search(query).slice(offset), limit, () => offset + limit)
}
