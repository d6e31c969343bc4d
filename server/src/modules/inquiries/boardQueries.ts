import type { Database, SqlValue } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import type { Stage } from '../../rules/pipeline.ts'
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

export const CARD_COLUMNS = `${PROGRESS_COLUMNS}, ${RENTER_COLUMNS}, p.title AS property_title,
  i.assignee_id, a.name AS assignee_name, a.avatar_id AS assignee_avatar_id,
  IF(i.stage = 'declined',
    (SELECT from_stage FROM inquiry_moves m WHERE m.inquiry_id = i.id ORDER BY m.id DESC LIMIT 1),
    NULL) AS declined_from_stage`

export const CARD_JOINS = `JOIN users u ON u.id = i.renter_id
  JOIN properties p ON p.id = i.property_id LEFT JOIN users a ON a.id = i.assignee_id`

/** Returns the table reference and the condition that select the inquiries in `scope`. */
function buildScope({ workspaceId, propertyId, assigneeId }: BoardScope): {
  table: string
  condition: string
  values: SqlValue[]
} {
  const conditions = ['i.workspace_id = ?']
  const values: SqlValue[] = [workspaceId]
  if (propertyId) {
    conditions.push('i.property_id = ?')
    values.push(propertyId)
  }
  if (assigneeId) {
    conditions.push('i.assignee_id <=> ?')
    values.push(assigneeId === 'none' ? null : assigneeId)
  }
  const indexName = propertyId ? 'board_by_property' : assigneeId ? 'board_by_assignee' : 'board'
  return {
    table: `inquiries i FORCE INDEX (${indexName})`,
    condition: conditions.join(' AND '),
    values
  }
}

/** The scope's index supplies the order, so only the rows of one page are read and joined. */
export function selectColumn(
  db: Database,
  scope: BoardScope,
  stage: Stage,
  before: { updatedAt: Date; id: string } | undefined,
  rowCount: number
): Promise<CardRow[]> {
  const { table, condition, values } = buildScope(scope)
  const cursorSql = before ? 'AND (i.updated_at < ? OR (i.updated_at = ? AND i.id < ?))' : ''
  const cursorValues = before ? [before.updatedAt, before.updatedAt, before.id] : []
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${CARD_COLUMNS} FROM ${table} ${CARD_JOINS}
     WHERE ${condition} AND i.stage = ? ${cursorSql}
     ORDER BY i.updated_at DESC, i.id DESC LIMIT ?`,
    [...values, stage, ...cursorValues, rowCount]
  )
}

export function selectStageCounts(
  db: Database,
  scope: BoardScope
): Promise<{ stage: Stage; inquiryCount: number }[]> {
  const { table, condition, values } = buildScope(scope)
  return db.selectAll(
    `SELECT i.stage, COUNT(*) AS inquiry_count FROM ${table} WHERE ${condition} GROUP BY i.stage`,
    values
  )
}

export async function countInStage(db: Database, scope: BoardScope, stage: Stage): Promise<number> {
  const { table, condition, values } = buildScope(scope)
  const row = await db.selectOne<{ inquiryCount: number }>(
    `SELECT COUNT(*) AS inquiry_count FROM ${table} WHERE ${condition} AND i.stage = ?`,
    [...values, stage]
  )
  return row?.inquiryCount ?? 0
}

export function selectOpenCounts(
  db: Database,
  workspaceId: string
): Promise<{ assigneeId: string | null; openCount: number }[]> {
  return db.selectAll(
    `SELECT assignee_id, COUNT(*) AS open_count FROM inquiries FORCE INDEX (open_by_assignee)
     WHERE workspace_id = ? AND is_open = TRUE GROUP BY assignee_id`,
    [workspaceId]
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
