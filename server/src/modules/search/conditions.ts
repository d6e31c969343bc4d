import { format } from 'mysql2'

import type { CalendarDate } from '../../rules/calendar.ts'
import { encodeAmenities, type GenderPolicy, type PropertyType } from '../../rules/properties.ts'
import type { Bounds } from '../../rules/search.ts'
import type { FiltersQuery } from './schemas.ts'

export type Criteria = Omit<FiltersQuery, keyof Bounds | 'moveInDate'> & {
  bounds: Bounds | undefined
  vacantBy: CalendarDate
}

/** The columns of `property_search` that a condition reads. */
export type FilterColumns = {
  cityCode: string
  type: PropertyType
  genderPolicy: GenderPolicy
  isVerified: boolean
  pricePhp: number
  amenityMask: number
  vacantFrom: CalendarDate | null
  latE6: number
  lngE6: number
}

/** `sql` decides the results. `isMetBy` only estimates their number, on a sample of rows. */
export type Condition = { sql: string; isMetBy: (row: FilterColumns) => boolean }

const MICRODEGREES_PER_DEGREE = 1_000_000

export function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE)
}

/** Builds `sql` with mysql2's `format`, which escapes every value. */
function createCondition(
  sql: string,
  values: (string | number)[],
  isMetBy: Condition['isMetBy']
): Condition {
  return { sql: format(sql, values), isMetBy }
}

export function createBoundsCondition(bounds: Bounds): Condition {
  const south = toMicrodegrees(bounds.south)
  const north = toMicrodegrees(bounds.north)
  const west = toMicrodegrees(bounds.west)
  const east = toMicrodegrees(bounds.east)
  const crossesAntimeridian = west > east
  return createCondition(
    `lat_e6 BETWEEN ? AND ? AND (lng_e6 >= ? ${crossesAntimeridian ? 'OR' : 'AND'} lng_e6 <= ?)`,
    [south, north, west, east],
    ({ latE6, lngE6 }) =>
      latE6 >= south &&
      latE6 <= north &&
      (crossesAntimeridian ? lngE6 >= west || lngE6 <= east : lngE6 >= west && lngE6 <= east)
  )
}

export function createPriceConditions({ minPricePhp, maxPricePhp }: Criteria): Condition[] {
  return [
    minPricePhp !== undefined &&
      createCondition('price_php >= ?', [minPricePhp], (row) => row.pricePhp >= minPricePhp),
    maxPricePhp !== undefined &&
      createCondition('price_php <= ?', [maxPricePhp], (row) => row.pricePhp <= maxPricePhp)
  ].filter((condition) => condition !== false)
}

export function createTypeConditions({ type }: Criteria): Condition[] {
  return type ? [createCondition('type = ?', [type], (row) => row.type === type)] : []
}

/** The conditions on a listing's kind: its type, gender policy and verification. */
export function createKindConditions(criteria: Criteria): Condition[] {
  const { genderPolicy, verifiedOnly } = criteria
  return [
    ...createTypeConditions(criteria),
    genderPolicy !== undefined &&
      createCondition(
        "gender_policy IN ('any', ?)",
        [genderPolicy],
        (row) => row.genderPolicy === 'any' || row.genderPolicy === genderPolicy
      ),
    verifiedOnly === true && createCondition('is_verified = TRUE', [], (row) => row.isVerified)
  ].filter((condition) => condition !== false)
}

export function createConditions(criteria: Criteria): Condition[] {
  const { cityCode, amenities = [], bounds, vacantBy } = criteria
  const mask = encodeAmenities(amenities)
  return [
    mask > 0 &&
      createCondition(
        'amenity_mask & ? = ?',
        [mask, mask],
        (row) => (row.amenityMask & mask) === mask
      ),
    cityCode !== undefined &&
      createCondition('city_code = ?', [cityCode], (row) => row.cityCode === cityCode),
    ...createPriceConditions(criteria),
    ...createKindConditions(criteria),
    bounds !== undefined && createBoundsCondition(bounds),
    createCondition(
      'vacant_from <= ?',
      [vacantBy],
      (row) => row.vacantFrom !== null && row.vacantFrom <= vacantBy
    )
  ].filter((condition) => condition !== false)
}
