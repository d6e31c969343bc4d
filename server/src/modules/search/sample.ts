import type { Pool } from 'mysql2/promise'

import type { Context } from '../../context.ts'
import type { Database } from '../../database/database.ts'
import { MINUTE_MS } from '../../rules/calendar.ts'
import type { FilterColumns } from './conditions.ts'

/** The newest rows of `property_search`. A stale sample can slow a search, but not change it. */
export type Sample = { rows: FilterColumns[]; tableRowCount: number }

const SAMPLE_SIZE = 1000
const SAMPLE_LIFETIME_MS = MINUTE_MS

const samplesByPool = new WeakMap<Pool, { sample: Promise<Sample>; expiresAt: number }>()

async function selectSample(db: Database): Promise<Sample> {
  const rows = await db.selectAll<FilterColumns>(
    `SELECT city_code, type, gender_policy, is_verified, price_php, amenity_mask, vacant_from,
       lat_e6, lng_e6
     FROM property_search ORDER BY publish_sequence DESC LIMIT ?`,
    [SAMPLE_SIZE]
  )
  const table = await db.selectOne<{ rowCount: number }>(
    'SELECT COUNT(*) AS row_count FROM property_search FORCE INDEX (promoted)'
  )
  return { rows, tableRowCount: table?.rowCount ?? 0 }
}

/** Returns a sample that is at most a minute old. Concurrent callers share one read. */
export function getSample({ pool, db, clock }: Context): Promise<Sample> {
  const now = clock.now().getTime()
  const cached = samplesByPool.get(pool)
  if (cached && cached.expiresAt > now) return cached.sample
  const sample = selectSample(db)
  samplesByPool.set(pool, { sample, expiresAt: now + SAMPLE_LIFETIME_MS })
  sample.catch(() => samplesByPool.delete(pool))
  return sample
}
