import { format } from 'mysql2'

import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import { encodeAmenities, GENDER_POLICIES, PROPERTY_TYPES } from '../../rules/properties.ts'
import type { Bounds, SearchSort } from '../../rules/search.ts'
import { CARD_COLUMNS, type CardRow } from './cardQueries.ts'
import type { FiltersQuery, Markers } from './schemas.ts'

export type Criteria = Omit<FiltersQuery, keyof Bounds | 'moveInDate'> & {
  bounds: Bounds | undefined
  vacantBy: CalendarDate
}
export type SortKey = [pricePhp: number, publishSequence: number]

type Selection = { criteria: Criteria; sort: SearchSort; rowCount: number; after?: SortKey }

const MICRODEGREES_PER_DEGREE = 1_000_000
const MICRODEGREES_PER_BAND = 10_000
const MAX_LISTED_BAND_COUNT = 100
const SAMPLE_SIZE = 1000

const ORDERINGS: Record<SearchSort, string> = {
  newest: 'publish_sequence DESC',
  price_asc: 'price_php, publish_sequence',
  price_desc: 'price_php DESC, publish_sequence DESC'
}

// The conditions below are built with mysql2's `format`, which escapes every value.

function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE)
}

function getBoundsCondition({ south, north, west, east }: Bounds): string {
  const longitudeCondition =
    west <= east ? 'lng_e6 BETWEEN ? AND ?' : '(lng_e6 >= ? OR lng_e6 <= ?)'
  return format(
    `lat_e6 BETWEEN ? AND ? AND ${longitudeCondition}`,
    [south, north, west, east].map(toMicrodegrees)
  )
}

function getBand(latitude: number): number {
  return Math.floor(toMicrodegrees(latitude) / MICRODEGREES_PER_BAND)
}

/** Listing the bands lets `by_area` seek to the western edge of each one. */
function getBandCondition({ south, north }: Bounds): string {
  const firstBand = getBand(south)
  const bandCount = getBand(north) - firstBand + 1
  return bandCount > MAX_LISTED_BAND_COUNT
    ? format('lat_band BETWEEN ? AND ?', [firstBand, getBand(north)])
    : format('lat_band IN (?)', [
        Array.from({ length: bandCount }, (_, index) => firstBand + index)
      ])
}

function getFilterCondition(criteria: Criteria): string {
  const { cityCode, minPricePhp, maxPricePhp, type, genderPolicy, amenities, bounds } = criteria
  const amenityMask = encodeAmenities(amenities ?? [])
  return [
    amenityMask > 0 && format('amenity_mask & ? = ?', [amenityMask, amenityMask]),
    cityCode && format('city_code = ?', [cityCode]),
    minPricePhp !== undefined && format('price_php >= ?', [minPricePhp]),
    maxPricePhp !== undefined && format('price_php <= ?', [maxPricePhp]),
    type && format('type = ?', [type]),
    genderPolicy && format("gender_policy IN ('any', ?)", [genderPolicy]),
    criteria.verifiedOnly && 'is_verified = TRUE',
    bounds && getBoundsCondition(bounds),
    format('vacant_from <= ?', [criteria.vacantBy])
  ]
    .filter(Boolean)
    .join(' AND ')
}

/** The expanded form, because MySQL does not seek an index for a row comparison. */
function getCursorCondition(sort: SearchSort, [pricePhp, publishSequence]: SortKey): string {
  if (sort === 'newest') return format('publish_sequence < ?', [publishSequence])
  const operator = sort === 'price_asc' ? '>' : '<'
  return format(`(price_php ${operator} ? OR (price_php = ? AND publish_sequence ${operator} ?))`, [
    pricePhp,
    pricePhp,
    publishSequence
  ])
}

/** Returns FROM and WHERE clauses that read the matches in the order of `sort`. */
function getOrderedSource(criteria: Criteria, sort: SearchSort): string {
  const index = `by_${criteria.cityCode ? 'city_' : ''}${sort === 'newest' ? 'sequence' : 'price'}`
  return `FROM property_search FORCE INDEX (${index}) WHERE ${getFilterCondition(criteria)}`
}

/** Returns FROM and WHERE clauses that read only the rows within `bounds`, in no useful order. */
function getAreaSource(criteria: Criteria, bounds: Bounds): string {
  return `FROM property_search FORCE INDEX (by_area)
    WHERE ${getBandCondition(bounds)} AND ${getFilterCondition(criteria)}`
}

/** A mask that has every bit of another is at least as large, which lets `by_kind` seek. */
function getKindSource(criteria: Criteria): string {
  const seekCondition = format(
    'type IN (?) AND gender_policy IN (?) AND is_verified IN (0, 1) AND amenity_mask >= ?',
    [[...PROPERTY_TYPES], [...GENDER_POLICIES], encodeAmenities(criteria.amenities ?? [])]
  )
  return `FROM property_search FORCE INDEX (by_kind)
    WHERE ${seekCondition} AND ${getFilterCondition(criteria)}`
}

/** Returns the unordered source that reads the fewest rows, if one beats a city or a full scan. */
function findNarrowSource(criteria: Criteria): string | undefined {
  if (criteria.cityCode) return undefined
  if (criteria.bounds) return getAreaSource(criteria, criteria.bounds)
  return criteria.amenities?.length ? getKindSource(criteria) : undefined
}

/**
 * An ordered index reads about `rowCount / matchShare` rows, and a narrow source at most
 * `tableSize * areaShare`. The optimizer knows neither share, so both come from a sample. With a
 * table size of SAMPLE_SIZE squared, the comparison reduces to the product of the sample counts.
 */
async function chooseSource(db: Database, selection: Selection): Promise<string> {
  const { criteria, sort, rowCount } = selection
  const narrowSource = findNarrowSource(criteria)
  if (!narrowSource) return getOrderedSource(criteria, sort)
  const areaCondition = criteria.bounds ? getBoundsCondition(criteria.bounds) : 'TRUE'
  const sample = await db.selectOne<{ product: number | null }>(
    `SELECT SUM(is_in_area) * SUM(is_match) AS product FROM (
       SELECT ${areaCondition} AS is_in_area, ${getFilterCondition(criteria)} AS is_match
       FROM property_search FORCE INDEX (by_sequence)
       ORDER BY publish_sequence DESC LIMIT ${SAMPLE_SIZE}
     ) sample`
  )
  const areMatchesDense = (sample?.product ?? 0) > rowCount
  return areMatchesDense ? getOrderedSource(criteria, sort) : narrowSource
}

/** Returns FROM and ORDER BY clauses: the keys come from a covering index, then join their rows. */
async function getMatchClauses(db: Database, selection: Selection): Promise<string> {
  const { sort, rowCount, after } = selection
  const cursorCondition = after ? `AND ${getCursorCondition(sort, after)}` : ''
  return `FROM (
      SELECT publish_sequence AS match_sequence ${await chooseSource(db, selection)} ${cursorCondition}
      ORDER BY ${ORDERINGS[sort]} ${format('LIMIT ?', [rowCount])}
    ) matches STRAIGHT_JOIN property_search s ON s.publish_sequence = matches.match_sequence
    ORDER BY ${ORDERINGS[sort]}`
}

export async function selectMatchingCards(
  db: Database,
  selection: Selection,
  viewerId: string | null
): Promise<CardRow[]> {
  return db.selectAll(`SELECT ${CARD_COLUMNS} ${await getMatchClauses(db, selection)}`, [viewerId])
}

export async function selectMatchingMarkers(
  db: Database,
  selection: Selection
): Promise<Markers['items']> {
  return db.selectAll(
    `SELECT property_id AS id, lat_e6 / 1e6 AS lat, lng_e6 / 1e6 AS lng, price_php
     ${await getMatchClauses(db, selection)}`
  )
}

/** Stops counting at `maxCount`. */
export async function countMatches(
  db: Database,
  criteria: Criteria,
  maxCount: number
): Promise<number> {
  const source = findNarrowSource(criteria) ?? getOrderedSource(criteria, 'price_asc')
  const row = await db.selectOne<{ matchCount: number }>(
    `SELECT COUNT(*) AS match_count FROM (SELECT 1 ${source} LIMIT ?) matches`,
    [maxCount]
  )
  return row?.matchCount ?? 0
}
