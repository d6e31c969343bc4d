import type { Database } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import type { PropertyStatus } from '../../rules/properties.ts'
import {
  RECORD_COLUMNS,
  RECORD_TABLES,
  type PropertyRecord,
  type PropertyRow,
  type ReviewState
} from './queries.ts'

export type DetailRow = PropertyRecord & {
  ownerName: string
  ownerAvatarId: string | null
  ownerIdStatus: IdStatus
  ownerCreatedAt: Date
  cityProvince: string
  cityLat: number
  cityLng: number
  isCityHighlyUrbanized: boolean
  /** Comma-separated, in display order. */
  photoIds: string | null
  isSaved: boolean
  isMember: boolean
  isTenant: boolean
}

type SummaryColumn = 'id' | 'title' | 'pricePhp' | 'coverPhotoId'

export type ListRow = ReviewState &
  Pick<
    PropertyRow,
    | SummaryColumn
    | 'type'
    | 'cityCode'
    | 'lat'
    | 'lng'
    | 'depositPhp'
    | 'capacity'
    | 'vacancyCount'
    | 'isPromoted'
    | 'isAiEnabled'
  >

export type QueueRow = Pick<PropertyRow, SummaryColumn> & {
  cityName: string | null
  ownerName: string
  submittedAt: Date
}

export type StatusTotals = {
  status: PropertyStatus
  propertyCount: number
  capacity: number
  vacancyCount: number
}

// Twenty ids take 739 bytes, within GROUP_CONCAT's default limit of 1,024.
const DETAIL_COLUMNS = `${RECORD_COLUMNS},
  u.name AS owner_name, u.avatar_id AS owner_avatar_id, u.id_status AS owner_id_status,
  u.created_at AS owner_created_at, c.province AS city_province, c.lat AS city_lat,
  c.lng AS city_lng, c.is_highly_urbanized AS is_city_highly_urbanized,
  (SELECT GROUP_CONCAT(media_id ORDER BY position) FROM property_photos
   WHERE property_id = p.id) AS photo_ids`

export function selectDetail(
  db: Database,
  id: string,
  viewerId: string | undefined
): Promise<DetailRow | undefined> {
  if (!viewerId) {
    return db.selectOne(
      `SELECT ${DETAIL_COLUMNS}, FALSE AS is_saved, FALSE AS is_member, FALSE AS is_tenant
       FROM ${RECORD_TABLES} WHERE p.id = ?`,
      [id]
    )
  }
  return db.selectOne(
    `SELECT ${DETAIL_COLUMNS},
       EXISTS (SELECT 1 FROM saved_properties WHERE user_id = ? AND property_id = p.id) AS is_saved,
       EXISTS (SELECT 1 FROM members WHERE user_id = ? AND workspace_id = w.id) AS is_member,
       EXISTS (SELECT 1 FROM leases WHERE tenant_id = ? AND property_id = p.id
         AND (status = 'invited' OR tenant_signed_at IS NOT NULL)) AS is_tenant
     FROM ${RECORD_TABLES} WHERE p.id = ?`,
    [viewerId, viewerId, viewerId, id]
  )
}

export function selectWorkspaceProperties(
  db: Database,
  workspaceId: string,
  status: PropertyStatus | undefined,
  beforeId: string,
  limit: number
): Promise<ListRow[]> {
  return db.selectAll(
    `SELECT id, title, type, status, city_code, lat, lng, price_php, deposit_php, capacity,
       vacancy_count, cover_photo_id, is_promoted, is_ai_enabled, reject_reason, submitted_at
     FROM properties FORCE INDEX (${status ? 'by_workspace_status' : 'by_workspace'})
     WHERE workspace_id = ? ${status ? 'AND status = ?' : ''} AND id < ?
     ORDER BY id DESC LIMIT ?`,
    [workspaceId, ...(status ? [status] : []), beforeId, limit]
  )
}

export function selectStatusTotals(db: Database, workspaceId: string): Promise<StatusTotals[]> {
  return db.selectAll(
    `SELECT status, COUNT(*) AS property_count, SUM(capacity) AS capacity,
       SUM(vacancy_count) AS vacancy_count
     FROM properties WHERE workspace_id = ? GROUP BY status`,
    [workspaceId]
  )
}

export function selectReviewQueue(
  db: Database,
  moderatorId: string,
  [afterTime, afterId]: [Date, string],
  limit: number
): Promise<QueueRow[]> {
  return db.selectAll(
    `SELECT STRAIGHT_JOIN p.id, p.title, p.price_php, p.cover_photo_id, p.submitted_at,
       (SELECT name FROM cities WHERE code = p.city_code) AS city_name, u.name AS owner_name
     FROM properties p
     JOIN workspaces w ON w.id = p.workspace_id
     JOIN users u ON u.id = w.owner_id
     LEFT JOIN members m ON m.workspace_id = p.workspace_id AND m.user_id = ?
     WHERE p.status = 'review' AND u.status = 'active' AND m.user_id IS NULL
       AND (p.submitted_at > ? OR (p.submitted_at = ? AND p.id > ?))
     ORDER BY p.submitted_at, p.id LIMIT ?`,
    [moderatorId, afterTime, afterTime, afterId, limit]
  )
}
