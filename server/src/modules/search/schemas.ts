import { z } from 'zod'

import { defineErrors } from '../../http/errors.ts'
import { booleanQuery, dateInput, idInput, idOutput, pesosInput } from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import { AMENITIES, GENDER_POLICIES, PROPERTY_TYPES } from '../../rules/properties.ts'
import { MAX_CARD_BATCH_SIZE, SEARCH_SORTS } from '../../rules/search.ts'
import { cityCodeInput } from '../cities/service.ts'

export const searchErrors = defineErrors({
  price_range_reversed: [400, 'The maximum price is below the minimum'],
  invalid_bounds: [400, 'Give north, south, east and west together, with north above south']
})

/** A query string list: comma-separated, or the parameter repeated. */
const listQuery = z
  .union([z.string(), z.array(z.string())])
  .transform((values) => [values].flat().flatMap((text) => text.match(/[^,\s]+/g) ?? []))

const priceQuery = z.coerce.number().pipe(pesosInput).optional()
const latitudeQuery = z.coerce.number().min(-90).max(90).optional()
const longitudeQuery = z.coerce.number().min(-180).max(180).optional()

export const filtersQuery = z.object({
  cityCode: cityCodeInput.optional(),
  minPricePhp: priceQuery,
  maxPricePhp: priceQuery,
  type: z.enum(PROPERTY_TYPES).optional(),
  genderPolicy: z.enum(GENDER_POLICIES).optional(),
  amenities: listQuery.pipe(z.array(z.enum(AMENITIES))).optional(),
  verifiedOnly: booleanQuery.optional(),
  moveInDate: dateInput.optional(),
  north: latitudeQuery,
  south: latitudeQuery,
  east: longitudeQuery,
  west: longitudeQuery
})

export const sortedQuery = filtersQuery.extend({ sort: z.enum(SEARCH_SORTS).default('newest') })
export const searchQuery = sortedQuery.extend(pageQuery.shape)
export const cardsQuery = z.object({
  ids: listQuery.pipe(z.array(idInput).max(MAX_CARD_BATCH_SIZE))
})

const markerSchema = z
  .object({ id: idOutput, lat: z.number(), lng: z.number(), pricePhp: z.number() })
  .meta({ id: 'ListingMarker' })

export const markersSchema = z.object({ items: z.array(markerSchema), isTruncated: z.boolean() })
export const countSchema = z.object({ count: z.number(), isCapped: z.boolean() })

export type FiltersQuery = z.output<typeof filtersQuery>
export type SortedQuery = z.output<typeof sortedQuery>
export type SearchQuery = z.output<typeof searchQuery>
export type Markers = z.output<typeof markersSchema>
export type ResultCount = z.output<typeof countSchema>
