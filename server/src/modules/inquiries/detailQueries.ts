import type { Database } from '../../database/database.ts'
import type { Stage } from '../../rules/pipeline.ts'
import {
  CARD_COLUMNS,
  CARD_JOINS,
  PROGRESS_COLUMNS,
  type CardRow,
  type ProgressRow
} from './boardQueries.ts'
import type { InquiryRecord, StageMove } from './queries.ts'
import type { ApplicationBody, NotesBody } from './schemas.ts'

const MAX_HISTORY_LENGTH = 100

export type HistoryRow = Pick<StageMove, 'id' | 'fromStage' | 'toStage' | 'createdAt'> & {
  authorName: string
}

export type DetailRow = InquiryRecord &
  CardRow & {
    pricePhp: number
    coverPhotoId: string | null
    address: string
    cityName: string | null
    leaseId: string | null
    hasSignedLease: boolean
  }

export type ApplicationRow = ProgressRow & {
  propertyId: string
  title: string
  pricePhp: number
  coverPhotoId: string | null
}

/** Returns the latest moves, newest first. */
export function selectHistory(db: Database, inquiryId: string): Promise<HistoryRow[]> {
  return db.selectAll(
    `SELECT m.id, m.from_stage, m.to_stage, m.created_at,
       u.name AS author_name
     FROM inquiry_moves m JOIN users u ON u.id = m.author_id
     WHERE m.inquiry_id = ? ORDER BY m.id DESC LIMIT ?`,
    [inquiryId, MAX_HISTORY_LENGTH]
  )
}

// Also matches a current lease that came from a tenant invitation. A signed lease comes first.
const INQUIRY_LEASE_ID = `(SELECT id FROM leases
  WHERE tenant_id = i.renter_id AND property_id = i.property_id
    AND (inquiry_id = i.id OR (i.is_open AND status <> 'ended'))
    AND (status = 'invited' OR tenant_signed_at IS NOT NULL)
    AND NOT (end_reason <=> 'cancelled')
  ORDER BY tenant_signed_at IS NULL, id DESC LIMIT 1)`

export function selectDetail(db: Database, inquiryId: string): Promise<DetailRow | undefined> {
  return db.selectOne(
    `SELECT ${CARD_COLUMNS}, i.workspace_id, i.property_id, i.is_open, i.message, i.notes,
       i.created_at, p.price_php, p.cover_photo_id, p.address, c.name AS city_name,
       l.id AS lease_id, l.tenant_signed_at IS NOT NULL AS has_signed_lease
     FROM inquiries i ${CARD_JOINS} LEFT JOIN cities c ON c.code = p.city_code
     LEFT JOIN leases l ON l.id = ${INQUIRY_LEASE_ID}
     WHERE i.id = ?`,
    [inquiryId]
  )
}

export function selectApplications(
  db: Database,
  { renterId, propertyId }: { renterId: string; propertyId?: string },
  stages: readonly Stage[],
  beforeId: string,
  rowCount: number
): Promise<ApplicationRow[]> {
  return db.selectAll(
    `SELECT ${PROGRESS_COLUMNS}, i.property_id, p.title, p.price_php, p.cover_photo_id
     FROM inquiries i JOIN properties p ON p.id = i.property_id
     WHERE i.renter_id = ? AND i.property_id = COALESCE(?, i.property_id) AND i.stage IN (?)
       AND i.id < ?
     ORDER BY i.id DESC LIMIT ?`,
    [renterId, propertyId ?? null, stages, beforeId, rowCount]
  )
}

export async function updateApplication(
  db: Database,
  inquiryId: string,
  { moveInDate, months, occupants, message }: ApplicationBody
): Promise<void> {
  await db.execute(
    'UPDATE inquiries SET move_in_date = ?, months = ?, occupants = ?, message = ? WHERE id = ?',
    [moveInDate, months, occupants, message, inquiryId]
  )
}

/** Returns false, and changes nothing, when the stored notes differ from a given `previousNotes`. */
export async function updateNotes(
  db: Database,
  inquiryId: string,
  { notes, previousNotes }: NotesBody
): Promise<boolean> {
  const matchedCount = await db.execute(
    'UPDATE inquiries SET notes = ? WHERE id = ? AND (? OR CAST(notes AS BINARY) = ?)',
    [notes, inquiryId, previousNotes === undefined, previousNotes ?? '']
  )
  return matchedCount > 0
}
