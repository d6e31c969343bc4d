import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible'

import type { Context } from '../context.ts'
import { hashToken } from '../database/ids.ts'
import { getDatabaseName } from '../database/migrate.ts'
import { commonErrors } from './errors.ts'

/** At most `maxCount` uses of one key in a fixed window. */
export type RateLimit = { name: string; maxCount: number; windowMs: number }

function createLimiter({ config, pool }: Context, limit: RateLimit): RateLimiterMySQL {
  return new RateLimiterMySQL({
    storeClient: pool.pool,
    storeType: 'pool',
    dbName: getDatabaseName(config.DATABASE_URL),
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.maxCount * config.RATE_LIMIT_MULTIPLIER),
    duration: limit.windowMs / 1000
  })
}

/**
 * Counts one use of `key` and throws a 429 past the limit. It takes a pool connection of its
 * own, so call it before opening a transaction. Keys are stored hashed.
 */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  key: string
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashToken(key))
  } catch (error) {
    throw error instanceof RateLimiterRes ? commonErrors.rate_limited() : error
  }
}

export async function resetRateLimit(
  context: Context,
  limit: RateLimit,
  key: string
): Promise<void> {
  await createLimiter(context, limit).delete(hashToken(key))
}

export async function deleteExpiredRateLimits({ db }: Context): Promise<void> {
  await db.execute('DELETE FROM rate_limits WHERE expire <= ?', [Date.now()])
}
