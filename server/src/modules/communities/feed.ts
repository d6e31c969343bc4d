import { z } from 'zod'

import type { Context } from '../../context.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, decodeIdCursor, type Page } from '../../http/pagination.ts'
import { getPublicName } from '../../rules/names.ts'
import { toUserSummary } from '../accounts/service.ts'
import { toPropertySummary } from '../properties/summary.ts'
import {
  selectFeedListings,
  selectFeedPosts,
  type FeedListingRow,
  type FeedPostRow
} from './feedQueries.ts'
import type { FeedItem, FeedQuery } from './schemas.ts'
import { getCommunity } from './service.ts'

// Posts and listings are paged separately, so the cursor holds a position in each.
const feedCursor = z.object({ postId: idInput, publishSequence: z.int() })

type FeedPosition = z.output<typeof feedCursor>
type FeedRow = FeedPostRow | FeedListingRow

const FIRST_POSITION: FeedPosition = {
  postId: decodeIdCursor(undefined),
  publishSequence: Number.MAX_SAFE_INTEGER
}

function toFeedItem(context: Context, row: FeedRow): FeedItem {
  const { id, createdAt } = row
  if ('publishSequence' in row) {
    return { kind: 'listing', id, createdAt, property: toPropertySummary(context, row) }
  }
  const { authorId, avatarId, idStatus, propertyId } = row
  return {
    kind: 'post',
    id,
    createdAt,
    body: row.body,
    author: toUserSummary(context, { id: authorId, name: getPublicName(row), avatarId, idStatus }),
    isByLandlord: row.isLandlord,
    property: propertyId ? toPropertySummary(context, { ...row, id: propertyId }) : null
  }
}

/** Merges newest first and keeps the order within each list, on which the cursor depends. */
function mergeRows(posts: FeedPostRow[], listings: FeedListingRow[]): FeedRow[] {
  const remainingListings = [...listings]
  const rows: FeedRow[] = []
  for (const post of posts) {
    const olderIndex = remainingListings.findIndex(({ createdAt }) => createdAt <= post.createdAt)
    rows.push(...remainingListings.splice(0, olderIndex < 0 ? Infinity : olderIndex), post)
  }
  return [...rows, ...remainingListings]
}

function advancePosition(position: FeedPosition, row: FeedRow): FeedPosition {
  return 'publishSequence' in row
    ? { ...position, publishSequence: row.publishSequence }
    : { ...position, postId: row.id }
}

export async function listFeed(
  context: Context,
  viewerId: string,
  communityId: string,
  { filter, cursor, limit }: FeedQuery
): Promise<Page<FeedItem>> {
  const position = decodeCursor(cursor, feedCursor) ?? FIRST_POSITION
  const scope = { viewerId, communityId, limit: limit + 1 }
  const [posts, listings] = await Promise.all([
    filter === 'listings' ? [] : selectFeedPosts(context.db, scope, position.postId),
    filter === 'posts' ? [] : selectFeedListings(context.db, scope, position.publishSequence)
  ])
  const rows = mergeRows(posts, listings)
  // Throws a 404 for an unknown community. Any row already proves that it exists.
  if (rows.length === 0) await getCommunity(context, viewerId, communityId)

  const { items, nextCursor } = createPage(rows, limit, () =>
    rows.slice(0, limit).reduce(advancePosition, position)
  )
  return { items: items.map((row) => toFeedItem(context, row)), nextCursor }
}
