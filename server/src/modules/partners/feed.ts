import { pipeline } from 'node:stream/promises'

import type { Response } from 'express'

import type { Context } from '../../context.ts'
import { getErrorCode } from '../../database/database.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { addDays, HOUR_MS, toManilaDate } from '../../rules/calendar.ts'
import { VACANCY_HORIZON_DAYS } from '../../rules/search.ts'
import type { FeedFormat } from './feedFormats.ts'
import { authenticatePartner } from './keys.ts'
import { selectPromotedListings } from './listingQueries.ts'
import { updateLastFetch } from './partnerQueries.ts'
import { toPublicListing } from './publicListing.ts'

const BATCH_SIZE = 200
const FEED_LIMIT: RateLimit = { name: 'partner-feed', maxCount: 30, windowMs: HOUR_MS }

/** Each batch is a query of its own, so a slow reader holds no database connection. */
async function* generateFeed(context: Context, format: FeedFormat): AsyncGenerator<string> {
  const vacantBy = addDays(toManilaDate(context.clock.now()), VACANCY_HORIZON_DAYS)
  let afterSequence = 0
  yield format.header
  for (;;) {
    const batch = { afterSequence, vacantBy, rowCount: BATCH_SIZE }
    const rows = await selectPromotedListings(context.db, batch)
    const lastRow = rows.at(-1)
    if (!lastRow) break
    if (afterSequence > 0) yield format.separator
    yield rows
      .map((row) => format.formatListing(toPublicListing(context, row)))
      .join(format.separator)
    afterSequence = lastRow.publishSequence
  }
  yield format.footer
}

/** A failure part-way aborts the connection, so a partner never takes a partial feed as whole. */
export async function sendFeed(
  context: Context,
  key: string | undefined,
  format: FeedFormat,
  response: Response
): Promise<void> {
  const partnerName = await authenticatePartner(context, key)
  await consumeRateLimit(context, FEED_LIMIT, partnerName)
  response.type(format.contentType)
  try {
    await pipeline(generateFeed(context, format), response, { end: false })
  } catch (error) {
    response.destroy()
    if (getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE') return
    throw error
  }
  await updateLastFetch(context.db, partnerName, context.clock.now())
  response.end()
}
