import type { Database, SqlValue } from '../../database/database.ts'
import type { ConversationSide, SenderType } from '../../rules/chat.ts'
import type { InboxCounts } from './schemas.ts'

/** `agentId` limits the scope to the conversations assigned to that agent. */
export type WorkspaceScope = { workspaceId: string; agentId: string | null }
type PageBounds = { beforeActivityId: string; rowCount: number }

export type InboxRow = {
  id: string
  activityId: string
  side: ConversationSide
  userName: string | null
  avatarId: string | null
  workspaceName: string | null
  propertyTitle: string | null
  coverPhotoId: string | null
  sequence: number
  senderType: SenderType | null
  senderId: string | null
  body: string | null
  isRemoved: boolean
  unreadCount: number
  isFlagged: boolean
  flaggedQuestion: string | null
  updatedAt: Date
}

const PREVIEW_LENGTH = 120

/** What each side sees of the conversation `c`: only a renter sees a workspace, and no flag. */
const SIDE_SQL = {
  first: {
    columns: 'w.name AS workspace_name, FALSE AS is_flagged, NULL AS flagged_question',
    joins: `LEFT JOIN users u ON u.id = c.second_user_id
      LEFT JOIN workspaces w ON w.id = c.workspace_id`
  },
  second: {
    columns: `NULL AS workspace_name, c.is_flagged,
      LEFT(f.body, ${PREVIEW_LENGTH}) AS flagged_question`,
    joins: `LEFT JOIN users u ON u.id = c.first_user_id
      LEFT JOIN messages f ON f.conversation_id = c.id AND f.sequence = c.flagged_sequence`
  }
}

/** Returns a query for one page of the conversations that match `condition`, seen from `side`. */
function buildPageQuery(side: ConversationSide, condition: string, indexHint = ''): string {
  const { columns, joins } = SIDE_SQL[side]
  return `
    SELECT c.id, c.activity_id, '${side}' AS side, c.${side}_unread_count AS unread_count,
      c.last_sequence AS sequence, u.name AS user_name, u.avatar_id, p.title AS property_title,
      p.cover_photo_id, m.sender_type, m.sender_id, m.is_removed, ${columns},
      LEFT(m.body, ${PREVIEW_LENGTH}) AS body, COALESCE(m.created_at, c.created_at) AS updated_at
    FROM conversations c ${indexHint} ${joins}
    LEFT JOIN properties p ON p.id = c.property_id
    LEFT JOIN messages m ON m.conversation_id = c.id AND m.sequence = c.last_sequence
    WHERE ${condition} AND c.activity_id < ? ORDER BY c.activity_id DESC LIMIT ?`
}

function buildScopeCondition({ workspaceId, agentId }: WorkspaceScope): [string, SqlValue[]] {
  if (!agentId) return ['c.workspace_id = ?', [workspaceId]]
  return ['c.workspace_id = ? AND c.assignee_id = ?', [workspaceId, agentId]]
}

export function selectPersonalInbox(
  db: Database,
  userId: string,
  { beforeActivityId, rowCount }: PageBounds
): Promise<InboxRow[]> {
  const sideValues = [userId, beforeActivityId, rowCount]
  return db.selectAll(
    `(${buildPageQuery('first', 'c.first_user_id = ?')}) UNION ALL
     (${buildPageQuery('second', 'c.second_user_id = ?')}) ORDER BY activity_id DESC LIMIT ?`,
    [...sideValues, ...sideValues, rowCount]
  )
}

export function selectWorkspaceInbox(
  db: Database,
  scope: WorkspaceScope,
  isFlaggedOnly: boolean,
  { beforeActivityId, rowCount }: PageBounds
): Promise<InboxRow[]> {
  const [scopeCondition, scopeValues] = buildScopeCondition(scope)
  const condition = `${scopeCondition} ${isFlaggedOnly ? 'AND c.is_flagged = TRUE' : ''}`
  const values = [...scopeValues, beforeActivityId, rowCount]
  // An unnamed index takes the name of its first column.
  const unfilteredIndexName = scope.agentId ? 'assignee_id' : 'workspace_id'
  const indexHint = `FORCE INDEX (${isFlaggedOnly ? 'flagged_inbox' : unfilteredIndexName})`
  return db.selectAll(buildPageQuery('second', condition, indexHint), values)
}

export function selectPersonalCounts(
  db: Database,
  userId: string
): Promise<InboxCounts | undefined> {
  return db.selectOne(
    `SELECT 0 AS flagged_count,
       (SELECT COALESCE(SUM(first_unread_count), 0) FROM conversations WHERE first_user_id = ?) +
       (SELECT COALESCE(SUM(second_unread_count), 0) FROM conversations WHERE second_user_id = ?)
       AS unread_count`,
    [userId, userId]
  )
}

export function selectWorkspaceCounts(
  db: Database,
  scope: WorkspaceScope
): Promise<InboxCounts | undefined> {
  const [condition, values] = buildScopeCondition(scope)
  return db.selectOne(
    `SELECT
       (SELECT COALESCE(SUM(c.second_unread_count), 0) FROM conversations c FORCE INDEX (unread_counts)
        WHERE ${condition} AND c.second_unread_count > 0) AS unread_count,
       (SELECT COUNT(*) FROM conversations c FORCE INDEX (flagged_inbox)
        WHERE ${condition} AND c.is_flagged = TRUE) AS flagged_count`,
    [...values, ...values]
  )
}
