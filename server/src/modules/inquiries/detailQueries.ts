import type { Database } from '../../database/database.ts'
import type { Stage } from '../../rules/pipeline.ts'
import { PROGRESS_COLUMNS, type ProgressRow } from './boardQueries.ts'
import type { InquiryRecord, StageMove } from './queries.ts'
import type { ApplicationBody } from './schemas.ts'

const MAX_HISTORY_LENGTH = 100

export type HistoryRow = Pick<StageMove, 'id' | 'fromStage' | 'toStage' | 'createdAt'> & {
  authorName: string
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

/** Also matches a current lease that came from a tenant invitation. A signed lease comes first. */
export function selectInquiryLease(
  db: Database,
  { id, propertyId, renterId, isOpen }: InquiryRecord
): Promise<{ id: string; isSigned: boolean } | undefined> {
  return db.selectOne(
    `SELECT id, tenant_signed_at IS NOT NULL AS is_signed FROM leases
     WHERE tenant_id = ? AND property_id = ?
       AND (inquiry_id = ? OR (? AND status <> 'ended'))
       AND (status = 'invited' OR tenant_signed_at IS NOT NULL)
       AND NOT (end_reason <=> 'cancelled')
     ORDER BY is_signed DESC, id DESC LIMIT 1`,
    [renterId, propertyId, id, isOpen]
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

export async function updateNotes(db: Database, inquiryId: string, notes: string): Promise<void> {
  await db.execute('UPDATE inquiries SET notes = ? WHERE id = ?', [notes, inquiryId])
}
