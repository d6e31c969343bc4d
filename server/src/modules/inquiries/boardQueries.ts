import type { Database, SqlValue } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import { isOpenStage, STAGES, type Stage } from '../../rules/pipeline.ts'
import type { InquiryRecord } from './queries.ts'
import type { BoardFilter } from './schemas.ts'

export type BoardScope = BoardFilter & { workspaceId: string }

export type ProgressRow = Pick<
  InquiryRecord,
  'id' | 'stage' | 'isWithdrawn' | 'moveInDate' | 'months' | 'occupants' | 'updatedAt'
> & { viewingAt: Date | null }

export type CardRow = ProgressRow & {
  propertyTitle: string
  declinedFromStage: Stage | null
  renterId: string
  renterName: string
  renterAvatarId: string | null
  idStatus: IdStatus
  assigneeId: string | null
  assigneeName: string | null
  assigneeAvatarId: string | null
}

export const PROGRESS_COLUMNS = `i.id, i.stage, i.is_withdrawn, i.move_in_date, i.months,
  i.occupants, i.updated_at,
  (SELECT MAX(s.starts_at) FROM viewing_bookings b JOIN viewing_slots s ON s.id = b.slot_id
   WHERE b.inquiry_id = i.id) AS viewing_at`

/** Expects `users u`. */
export const RENTER_COLUMNS = `u.id AS renter_id, u.id_status, u.name AS renter_name,
  u.avatar_id AS renter_avatar_id`

const CARD_COLUMNS = `${PROGRESS_COLUMNS}, ${RENTER_COLUMNS}, p.title AS property_title,
  i.assignee_id, a.name AS assignee_name, a.avatar_id AS assignee_avatar_id,
  IF(i.stage = 'declined',
    (SELECT from_stage FROM inquiry_moves m WHERE m.inquiry_id = i.id ORDER BY m.id DESC LIMIT 1),
    NULL) AS declined_from_stage`

const CARD_JOINS = `JOIN users u ON u.id = i.renter_id JOIN properties p ON p.id = i.property_id
  LEFT JOIN users a ON a.id = i.assignee_id`

/** Returns the table reference and the conditions that select the inquiries in `scope`. */
function buildScope({ workspaceId, propertyId, assigneeId }: BoardScope): {
  sql: string
  values: SqlValue[]
} {
  const conditions = ['workspace_id = ?']
  const values: SqlValue[] = [workspaceId]
  if (propertyId) {
    conditions.push('property_id = ?')
    values.push(propertyId)
  }
  if (assigneeId) {
    conditions.push('assignee_id <=> ?')
    values.push(assigneeId === 'none' ? null : assigneeId)
  }
  const indexName = propertyId ? 'board_by_property' : assigneeId ? 'board_by_assignee' : 'board'
  return { sql: `inquiries FORCE INDEX (${indexName}) WHERE ${conditions.join(' AND ')}`, values }
}

/** Selects one page of ids from an index first, so that only those rows are joined. */
export function selectColumn(
  db: Database,
  scope: BoardScope,
  stage: Stage,
  before: { updatedAt: Date; id: string } | undefined,
  rowCount: number
): Promise<CardRow[]> {
  const { sql, values } = buildScope(scope)
  const cursorSql = before ? 'AND (updated_at < ? OR (updated_at = ? AND id < ?))' : ''
  const cursorValues = before ? [before.updatedAt, before.updatedAt, before.id] : []
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${CARD_COLUMNS}
     FROM (SELECT id FROM ${sql} AND stage = ? ${cursorSql}
           ORDER BY updated_at DESC, id DESC LIMIT ?) page
     JOIN inquiries i ON i.id = page.id ${CARD_JOINS}
     ORDER BY i.updated_at DESC, i.id DESC`,
    [...values, stage, ...cursorValues, rowCount]
  )
}

export function selectCard(db: Database, inquiryId: string): Promise<CardRow | undefined> {
  return db.selectOne(`SELECT ${CARD_COLUMNS} FROM inquiries i ${CARD_JOINS} WHERE i.id = ?`, [
    inquiryId
  ])
}

export function selectStageCounts(
  db: Database,
  scope: BoardScope,
  stages: readonly Stage[]
): Promise<{ stage: Stage; inquiryCount: number }[]> {
  const { sql, values } = buildScope(scope)
  return db.selectAll(
    `SELECT stage, COUNT(*) AS inquiry_count FROM ${sql} AND stage IN (?) GROUP BY stage`,
    [...values, stages]
  )
}

export function selectOpenCounts(
  db: Database,
  workspaceId: string
): Promise<{ assigneeId: string | null; openCount: number }[]> {
  return db.selectAll(
    `SELECT assignee_id, COUNT(*) AS open_count FROM inquiries FORCE INDEX (board_by_assignee)
     WHERE workspace_id = ? AND stage IN (?) GROUP BY assignee_id`,
    [workspaceId, STAGES.filter(isOpenStage)]
  )
}

export function selectAssignableMembers(
  db: Database,
  workspaceId: string
): Promise<{ id: string; name: string; avatarId: string | null }[]> {
  return db.selectAll(
    `SELECT u.id, u.name, u.avatar_id FROM members m JOIN users u ON u.id = m.user_id
     WHERE m.workspace_id = ? AND m.role <> 'viewer' AND u.status = 'active' ORDER BY u.name, u.id`,
    [workspaceId]
  )
}
