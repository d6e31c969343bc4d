import { z } from 'zod'

import type { Context } from '../../context.ts'
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts'
import { addDays, toManilaDate } from '../../rules/calendar.ts'
import {
  MAX_MARKER_COUNT,
  MAX_RESULT_COUNT,
  VACANCY_HORIZON_DAYS,
  type Bounds
} from '../../rules/search.ts'
import { toCard, type ListingCard } from './cards.ts'
import {
  searchErrors,
  type FiltersQuery,
  type Markers,
  type ResultCount,
  type SearchQuery,
  type SortedQuery
} from './schemas.ts'
import * as queries from './searchQueries.ts'

const sortKeySchema = z.tuple([z.int(), z.int()])

function parseBounds({ north, south, east, west }: FiltersQuery): Bounds | undefined {
  if ((north ?? south ?? east ?? west) === undefined) return undefined
  if (north === undefined || south === undefined || north < south) {
    throw searchErrors.invalid_bounds('north')
  }
  if (east === undefined || west === undefined) throw searchErrors.invalid_bounds('east')
  return { north, south, east, west }
}

function toCriteria({ clock }: Context, query: FiltersQuery): queries.Criteria {
  const { minPricePhp = 0, maxPricePhp = Infinity } = query
  if (maxPricePhp < minPricePhp) throw searchErrors.price_range_reversed('maxPricePhp')
  const today = toManilaDate(clock.now())
  const moveInDate = query.moveInDate ?? addDays(today, VACANCY_HORIZON_DAYS)
  // A filter that was set on an earlier day may hold a date that has passed.
  const vacantBy = moveInDate < today ? today : moveInDate
  return { ...query, bounds: parseBounds(query), vacantBy }
}

export async function searchProperties(
  context: Context,
  query: SearchQuery,
  viewerId: string | null
): Promise<Page<ListingCard>> {
  const { sort, limit, cursor } = query
  const criteria = toCriteria(context, query)
  const after = decodeCursor(cursor, sortKeySchema)
  const selection = { criteria, sort, rowCount: limit + 1, after }
  const rows = await queries.selectMatchingCards(context.db, selection, viewerId)
  const page = createPage(rows, limit, (row) => [row.pricePhp, row.publishSequence])
  return { ...page, items: page.items.map((row) => toCard(context, row)) }
}

export async function searchMarkers(context: Context, query: SortedQuery): Promise<Markers> {
  const markers = await queries.selectMatchingMarkers(context.db, {
    criteria: toCriteria(context, query),
    sort: query.sort,
    rowCount: MAX_MARKER_COUNT + 1
  })
  return {
    items: markers.slice(0, MAX_MARKER_COUNT),
    isTruncated: markers.length > MAX_MARKER_COUNT
  }
}

export async function countProperties(context: Context, query: FiltersQuery): Promise<ResultCount> {
  const criteria = toCriteria(context, query)
  const count = await queries.countMatches(context.db, criteria, MAX_RESULT_COUNT + 1)
  return { count: Math.min(count, MAX_RESULT_COUNT), isCapped: count > MAX_RESULT_COUNT }
}
