import type { Database } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import { createUnblockedCondition } from '../safety/blockQueries.ts'

type PropertyColumns = { title: string; pricePhp: number; coverPhotoId: string | null }

export type FeedPostRow = PropertyColumns & {
  id: string
  createdAt: Date
  body: string
  authorId: string
  name: string
  avatarId: string | null
  idStatus: IdStatus
  isLandlord: boolean
  /** Null, like the other property columns, unless the viewer may see the attached listing. */
  propertyId: string | null
}

export type FeedListingRow = PropertyColumns & {
  id: string
  createdAt: Date
  publishSequence: number
}

export type FeedScope = { viewerId: string; communityId: string; limit: number }

export function selectFeedPosts(
  db: Database,
  { viewerId, communityId, limit }: FeedScope,
  beforeId: string
): Promise<FeedPostRow[]> {
  return db.selectAll(
    `SELECT STRAIGHT_JOIN post.id, post.created_at, post.body, post.author_id,
       u.name, u.avatar_id, u.id_status, u.is_landlord,
       p.id AS property_id, p.title, p.price_php, p.cover_photo_id
     FROM posts post FORCE INDEX (PRIMARY)
     JOIN users u ON u.id = post.author_id
     LEFT JOIN (
       property_search s
       JOIN properties p ON p.id = s.property_id
       JOIN workspaces w ON w.id = p.workspace_id
     ) ON s.property_id = post.property_id AND ${createUnblockedCondition('w.owner_id')}
     WHERE post.community_id = ? AND post.id < ? AND u.status = 'active'
       AND ${createUnblockedCondition('post.author_id')}
     ORDER BY post.id DESC LIMIT ?`,
    [viewerId, viewerId, communityId, beforeId, viewerId, viewerId, limit]
  )
}

export function selectFeedListings(
  db: Database,
  { viewerId, communityId, limit }: FeedScope,
  beforeSequence: number
): Promise<FeedListingRow[]> {
  return db.selectAll(
    `SELECT STRAIGHT_JOIN p.id, s.published_at AS created_at, s.publish_sequence,
       p.title, p.price_php, p.cover_photo_id
     FROM communities c
     JOIN property_search s FORCE INDEX (by_city_sequence) ON s.city_code = c.city_code
     JOIN properties p ON p.id = s.property_id
     JOIN workspaces w ON w.id = p.workspace_id
     WHERE c.id = ? AND s.publish_sequence < ? AND s.vacant_from IS NOT NULL
       AND ${createUnblockedCondition('w.owner_id')}
     ORDER BY s.publish_sequence DESC LIMIT ?`,
    [communityId, beforeSequence, viewerId, viewerId, limit]
  )
}
