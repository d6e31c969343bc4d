import { format } from 'mysql2'

import type { Database } from '../../database/database.ts'
import type { SearchSort } from '../../rules/search.ts'
import { getCardColumns, type CardRow } from './cardQueries.ts'
import { createConditions, type Criteria } from './conditions.ts'
import type { IndexScan } from './indexScans.ts'
import type { Markers } from './schemas.ts'

export type SortKey = [pricePhp: number, publishSequence: number]

export type Selection = {
  criteria: Criteria
  scan: IndexScan
  sort: SearchSort
  rowCount: number
  after?: SortKey
}

const ORDERINGS: Record<SearchSort, string> = {
  newest: 'publish_sequence DESC',
  price_asc: 'price_php, publish_sequence',
  price_desc: 'price_php DESC, publish_sequence DESC'
}

/** The expanded form, because MySQL does not seek an index for a row comparison. */
function getCursorSql(sort: SearchSort, [pricePhp, publishSequence]: SortKey): string {
  if (sort === 'newest') return format('publish_sequence < ?', [publishSequence])
  const operator = sort === 'price_asc' ? '>' : '<'
  return format(`(price_php ${operator} ? OR (price_php = ? AND publish_sequence ${operator} ?))`, [
    pricePhp,
    pricePhp,
    publishSequence
  ])
}

/** Returns FROM and WHERE clauses. */
function getSourceSql({ criteria, scan, sort, after }: Selection): string {
  const conditions = createConditions(criteria).map(({ sql }) => sql)
  if (after) conditions.push(getCursorSql(sort, after))
  return `FROM property_search FORCE INDEX (${scan.index})
    WHERE ${conditions.join(' AND ')} AND ${scan.seekSql}`
}

/** Returns FROM and ORDER BY clauses: the keys come from a covering index, then join their rows. */
function getMatchesSql(selection: Selection): string {
  const ordering = ORDERINGS[selection.sort]
  return `FROM (
      SELECT publish_sequence AS match_sequence ${getSourceSql(selection)}
      ORDER BY ${ordering} ${format('LIMIT ?', [selection.rowCount])}
    ) matches STRAIGHT_JOIN property_search s ON s.publish_sequence = matches.match_sequence
    ORDER BY ${ordering}`
}

export function selectMatchingCards(
  db: Database,
  selection: Selection,
  viewerId: string | null
): Promise<CardRow[]> {
  return db.selectAll(`SELECT ${getCardColumns(viewerId)} ${getMatchesSql(selection)}`)
}

export function selectMatchingMarkers(
  db: Database,
  selection: Selection
): Promise<Markers['items']> {
  return db.selectAll(
    `SELECT property_id AS id, lat_e6 / 1e6 AS lat, lng_e6 / 1e6 AS lng, price_php
     ${getMatchesSql(selection)}`
  )
}

/** Stops counting at the selection's `rowCount`. */
export async function countMatches(db: Database, selection: Selection): Promise<number> {
  const row = await db.selectOne<{ matchCount: number }>(
    `SELECT COUNT(*) AS match_count FROM (SELECT 1 ${getSourceSql(selection)} LIMIT ?) matches`,
    [selection.rowCount]
  )
  return row?.matchCount ?? 0
}
