import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { GenderPolicy, PropertyStatus, PropertyType } from '../../rules/properties.ts'
import type { DateRange } from '../../rules/vacancy.ts'
import type { WorkspaceRole } from '../../rules/workspaces.ts'

/** The columns that a workspace edits. */
export type PropertyContent = {
  title: string
  description: string
  type: PropertyType
  address: string
  cityCode: string | null
  lat: number | null
  lng: number | null
  pricePhp: number
  depositPhp: number
  genderPolicy: GenderPolicy
  amenityMask: number
  rules: string
  capacity: number
  externalOccupantCount: number
  availableFrom: CalendarDate
  isPromoted: boolean
  isAiEnabled: boolean
}

export type ReviewState = {
  status: PropertyStatus
  rejectReason: string | null
  submittedAt: Date | null
}

export type PropertyRow = PropertyContent &
  ReviewState & {
    id: string
    workspaceId: string
    coverPhotoId: string | null
    isVerified: boolean
    vacancyCount: number
    vacantFrom: CalendarDate | null
    createdAt: Date
    updatedAt: Date
  }

export type PropertyRecord = PropertyRow & {
  ownerId: string
  workspaceName: string
  cityName: string | null
  /** Published, with an active owner. */
  isPublic: boolean
}

export const RECORD_COLUMNS = `p.*, w.owner_id, w.name AS workspace_name, c.name AS city_name,
  p.status = 'published' AND u.status = 'active' AS is_public`

export const RECORD_TABLES = `properties p
  JOIN workspaces w ON w.id = p.workspace_id
  JOIN users u ON u.id = w.owner_id
  LEFT JOIN cities c ON c.code = p.city_code`

export function selectPropertyRecord(
  db: Database,
  id: string
): Promise<PropertyRecord | undefined> {
  return db.selectOne(`SELECT ${RECORD_COLUMNS} FROM ${RECORD_TABLES} WHERE p.id = ?`, [id])
}

export async function lockProperty(db: Database, id: string): Promise<void> {
  await db.selectOne('SELECT id FROM properties WHERE id = ? FOR UPDATE', [id])
}

/** The subquery is a plain read, so only the `properties` row is locked. */
export function lockPropertyWithRole(
  db: Database,
  id: string,
  userId: string
): Promise<(PropertyRow & { callerRole: WorkspaceRole | null }) | undefined> {
  return db.selectOne(
    `SELECT p.*,
       (SELECT role FROM members WHERE workspace_id = p.workspace_id AND user_id = ?) AS caller_role
     FROM properties p WHERE p.id = ? FOR UPDATE`,
    [userId, id]
  )
}

export async function insertEmptyProperty(
  db: Database,
  row: Pick<PropertyRow, 'id' | 'workspaceId' | 'availableFrom' | 'createdAt'>
): Promise<void> {
  await db.execute(
    'INSERT INTO properties (id, workspace_id, available_from, created_at, updated_at) VALUES (?)',
    [[row.id, row.workspaceId, row.availableFrom, row.createdAt, row.createdAt]]
  )
}

export async function updateContent(
  db: Database,
  id: string,
  content: PropertyContent,
  updatedAt: Date
): Promise<void> {
  await db.execute(
    `UPDATE properties SET
       title = ?, description = ?, type = ?, rules = ?,
       address = ?, city_code = ?, lat = ?, lng = ?,
       price_php = ?, deposit_php = ?, gender_policy = ?, amenity_mask = ?,
       capacity = ?, external_occupant_count = ?, available_from = ?,
       is_promoted = ?, is_ai_enabled = ?, updated_at = ?
     WHERE id = ?`,
    [
      ...[content.title, content.description, content.type, content.rules],
      ...[content.address, content.cityCode, content.lat, content.lng],
      ...[content.pricePhp, content.depositPhp, content.genderPolicy, content.amenityMask],
      ...[content.capacity, content.externalOccupantCount, content.availableFrom],
      ...[content.isPromoted, content.isAiEnabled, updatedAt],
      id
    ]
  )
}

export async function updateReviewState(
  db: Database,
  id: string,
  state: ReviewState,
  updatedAt: Date
): Promise<void> {
  await db.execute(
    `UPDATE properties SET status = ?, reject_reason = ?, submitted_at = ?, updated_at = ?
     WHERE id = ?`,
    [state.status, state.rejectReason, state.submittedAt, updatedAt, id]
  )
}

export async function selectPhotoIds(db: Database, propertyId: string): Promise<string[]> {
  const rows = await db.selectAll<{ mediaId: string }>(
    'SELECT media_id FROM property_photos WHERE property_id = ? ORDER BY position',
    [propertyId]
  )
  return rows.map(({ mediaId }) => mediaId)
}

export async function replacePhotos(db: Database, id: string, mediaIds: string[]): Promise<void> {
  await db.execute('DELETE FROM property_photos WHERE property_id = ?', [id])
  if (mediaIds.length > 0) {
    await db.execute('INSERT INTO property_photos (property_id, position, media_id) VALUES ?', [
      mediaIds.map((mediaId, position) => [id, position, mediaId])
    ])
  }
  await db.execute('UPDATE properties SET cover_photo_id = ? WHERE id = ?', [
    mediaIds[0] ?? null,
    id
  ])
}

export async function deleteProperty(db: Database, id: string): Promise<void> {
  await db.execute('DELETE FROM properties WHERE id = ?', [id])
}

/** The date ranges of the leases that hold a bed on or after `today`. */
export function selectHeldRanges(
  db: Database,
  propertyId: string,
  today: CalendarDate
): Promise<DateRange[]> {
  return db.selectAll(
    `SELECT start_date, end_date FROM leases
     WHERE property_id = ? AND status IN ('invited', 'active') AND end_date >= ?`,
    [propertyId, today]
  )
}

export async function selectOwnedPropertyIds(db: Database, ownerId: string): Promise<string[]> {
  const rows = await db.selectAll<{ id: string }>(
    `SELECT p.id FROM workspaces w JOIN properties p ON p.workspace_id = w.id
     WHERE w.owner_id = ? ORDER BY p.id`,
    [ownerId]
  )
  return rows.map(({ id }) => id)
}
