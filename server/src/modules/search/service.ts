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
import type { Criteria } from './conditions.ts'
import { chooseIndexScan } from './indexScans.ts'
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

function toCriteria({ clock }: Context, query: FiltersQuery): Criteria {
  const { minPricePhp = 0, maxPricePhp = Infinity } = query
  if (maxPricePhp < minPricePhp) throw searchErrors.price_range_reversed('maxPricePhp')
  const today = toManilaDate(clock.now())
  const moveInDate = query.moveInDate ?? addDays(today, VACANCY_HORIZON_DAYS)
  // A filter that was set on an earlier day may hold a date that has passed.
  const vacantBy = moveInDate < today ? today : moveInDate
  return { ...query, bounds: parseBounds(query), vacantBy }
}

async function createSelection(
  context: Context,
  query: SortedQuery,
  rowCount: number,
  after?: queries.SortKey
): Promise<queries.Selection> {
  const criteria = toCriteria(context, query)
  const scan = await chooseIndexScan(context, criteria, query.sort, rowCount)
  return { criteria, scan, sort: query.sort, rowCount, after }
}

export async function searchProperties(
  context: Context,
  query: SearchQuery,
  viewerId: string | null
): Promise<Page<ListingCard>> {
  const after = decodeCursor(query.cursor, sortKeySchema)
  const selection = await createSelection(context, query, query.limit + 1, after)
  const rows = await queries.selectMatchingCards(context.db, selection, viewerId)
  const page = createPage(rows, query.limit, (row) => [row.pricePhp, row.publishSequence])
  return { ...page, items: page.items.map((row) => toCard(context, row)) }
}

export async function searchMarkers(context: Context, query: SortedQuery): Promise<Markers> {
  const selection = await createSelection(context, query, MAX_MARKER_COUNT + 1)
  const markers = await queries.selectMatchingMarkers(context.db, selection)
  return {
    items: markers.slice(0, MAX_MARKER_COUNT),
    isTruncated: markers.length > MAX_MARKER_COUNT
  }
}

export async function countProperties(context: Context, query: FiltersQuery): Promise<ResultCount> {
  // Any order gives the same count, and the price indexes can seek on the most filters.
  const sortedQuery: SortedQuery = { ...query, sort: 'price_asc' }
  const selection = await createSelection(context, sortedQuery, MAX_RESULT_COUNT + 1)
  const count = await queries.countMatches(context.db, selection)
  return { count: Math.min(count, MAX_RESULT_COUNT), isCapped: count > MAX_RESULT_COUNT }
}
