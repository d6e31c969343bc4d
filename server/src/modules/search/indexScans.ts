import { format } from 'mysql2'

import type { Context } from '../../context.ts'
import { encodeAmenities, GENDER_POLICIES, PROPERTY_TYPES } from '../../rules/properties.ts'
import type { Bounds, SearchSort } from '../../rules/search.ts'
import {
  createBoundsCondition,
  createConditions,
  createKindConditions,
  createPriceConditions,
  createTypeConditions,
  toMicrodegrees,
  type Condition,
  type Criteria,
  type FilterColumns
} from './conditions.ts'
import { getSample } from './sample.ts'

/** One way to read the matches. `seekSql` excludes no match, and lets the index skip rows. */
export type IndexScan = { index: string; seekSql: string }

/** Reads every row that meets `rangeConditions`, in no useful order. */
type RangeScan = IndexScan & { rangeConditions: Condition[] }

const MICRODEGREES_PER_BAND = 10_000
const MAX_LISTED_BAND_COUNT = 100

// Listing every value of a leading column lets an index seek on the columns after it.
const ANY_KIND_SQL = format('type IN (?) AND gender_policy IN (?) AND is_verified IN (0, 1)', [
  [...PROPERTY_TYPES],
  [...GENDER_POLICIES]
])

function getBand(latitude: number): number {
  return Math.floor(toMicrodegrees(latitude) / MICRODEGREES_PER_BAND)
}

/** Listing the bands lets an index seek to the western edge of each one. */
function getBandSql({ south, north }: Bounds): string {
  const firstBand = getBand(south)
  const bandCount = getBand(north) - firstBand + 1
  return bandCount > MAX_LISTED_BAND_COUNT
    ? format('lat_band BETWEEN ? AND ?', [firstBand, getBand(north)])
    : format('lat_band IN (?)', [
        Array.from({ length: bandCount }, (_, index) => firstBand + index)
      ])
}

/** Reads rows in the order of `sort`, and so can stop at the last row of the page. */
function createOrderedScan({ cityCode, type }: Criteria, sort: SearchSort): IndexScan {
  // Type predicts price: without its own index, the cheapest unit comes after every bed.
  const key = sort === 'newest' ? 'sequence' : type ? 'type_price' : 'price'
  return { index: `by_${cityCode ? 'city_' : ''}${key}`, seekSql: 'TRUE' }
}

function createAreaScan(criteria: Criteria, bounds: Bounds): RangeScan {
  const boundsCondition = createBoundsCondition(bounds)
  if (!criteria.type) {
    return { index: 'by_area', seekSql: getBandSql(bounds), rangeConditions: [boundsCondition] }
  }
  return {
    index: 'by_kind_area',
    seekSql: `${ANY_KIND_SQL} AND ${getBandSql(bounds)}`,
    rangeConditions: [boundsCondition, ...createKindConditions(criteria)]
  }
}

function createKindScan(criteria: Criteria): RangeScan {
  // A mask that has every bit of another is at least as large.
  const minMask = encodeAmenities(criteria.amenities ?? [])
  const maskCondition: Condition = {
    sql: format('amenity_mask >= ?', [minMask]),
    isMetBy: (row) => row.amenityMask >= minMask
  }
  return {
    index: 'by_kind',
    seekSql: `${ANY_KIND_SQL} AND ${maskCondition.sql}`,
    rangeConditions: [...createKindConditions(criteria), maskCondition]
  }
}

function createPriceScan(criteria: Criteria): RangeScan {
  return {
    ...createOrderedScan(criteria, 'price_asc'),
    rangeConditions: [...createTypeConditions(criteria), ...createPriceConditions(criteria)]
  }
}

function filterRows(rows: FilterColumns[], conditions: Condition[]): FilterColumns[] {
  return conditions.reduce((remainingRows, { isMetBy }) => remainingRows.filter(isMetBy), rows)
}

/**
 * Returns the scan that is expected to read the fewest rows for the first `rowCount` matches.
 * The optimizer cannot choose, because it has no statistics for combined filters.
 */
export async function chooseIndexScan(
  context: Context,
  criteria: Criteria,
  sort: SearchSort,
  rowCount: number
): Promise<IndexScan> {
  const orderedScan = createOrderedScan(criteria, sort)
  const conditions = createConditions(criteria)
  const hasOnlyVacancyCondition = conditions.length === 1
  if (criteria.cityCode || hasOnlyVacancyCondition) return orderedScan

  const { rows, tableRowCount } = await getSample(context)
  const rangeScans = criteria.bounds
    ? [createAreaScan(criteria, criteria.bounds)]
    : [createKindScan(criteria), createPriceScan(criteria)]
  const narrowest = rangeScans
    .map((scan) => ({ scan, rangeRows: filterRows(rows, scan.rangeConditions) }))
    .reduce((best, next) => (next.rangeRows.length < best.rangeRows.length ? next : best))
  const matchCount = filterRows(narrowest.rangeRows, conditions).length
  if (matchCount === 0) return narrowest.scan

  const rangeReadCount = tableRowCount * (narrowest.rangeRows.length / rows.length)
  const orderedReadCount = rowCount / (matchCount / rows.length)
  return orderedReadCount < rangeReadCount ? orderedScan : narrowest.scan
}
