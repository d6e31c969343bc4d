import type { Database } from '../../database/database.ts'
import { getOppositeSide, type ConversationSide, type FlagReason } from '../../rules/chat.ts'
import type { WorkspaceRole } from '../../rules/workspaces.ts'
import type { Conversation } from './schemas.ts'

export type ConversationParties = {
  firstUserId: string
  secondUserId: string | null
  workspaceId: string | null
  propertyId: string | null
}

export type ConversationRow = ConversationParties & {
  id: string
  lastSequence: number
  firstReadSequence: number
  secondReadSequence: number
  firstUnreadCount: number
  secondUnreadCount: number
  flagReason: FlagReason | null
  flaggedSequence: number | null
  lastStaffReplySequence: number
  isAssistantEnabled: boolean
}

export type Participant = {
  userId: string
  name: string
  side: ConversationSide
  /** Null for a participant who is not staff. */
  role: WorkspaceRole | null
  /** False for staff other than the workspace's owner. */
  isPrincipal: boolean
  isActive: boolean
  /** Who made the block between this participant and the first user, if there is one. */
  blockerId: string | null
}

export type ConversationDetailsRow = {
  name: string
  avatarId: string | null
  isIdVerified: boolean
  workspaceName: string | null
  propertyTitle: string | null
  pricePhp: number | null
  coverPhotoId: string | null
  inquiryId: string | null
  stage: NonNullable<Conversation['inquiry']>['stage'] | null
  isWithdrawn: boolean
  flaggedQuestion: string | null
}

// FOR UPDATE does not extend to a subquery, so the property's row stays unlocked.
const SELECT_CONVERSATION = `
  SELECT c.*, (SELECT is_ai_enabled FROM properties WHERE id = c.property_id) AS is_assistant_enabled
  FROM conversations c WHERE c.id = ?`

/** Returns a subquery for `column` of a renter's open inquiry, or else of their latest one. */
function buildCurrentInquiryQuery(column: string, renter: string, property: string): string {
  return `(SELECT ${column} FROM inquiries WHERE renter_id = ${renter} AND property_id = ${property}
    ORDER BY is_open DESC, id DESC LIMIT 1)`
}

export function selectConversation(db: Database, id: string): Promise<ConversationRow | undefined> {
  return db.selectOne(SELECT_CONVERSATION, [id])
}

export function lockConversation(db: Database, id: string): Promise<ConversationRow | undefined> {
  return db.selectOne(`${SELECT_CONVERSATION} FOR UPDATE`, [id])
}

export function selectConversationByParties(
  db: Database,
  { firstUserId, secondUserId, propertyId }: ConversationParties
): Promise<{ id: string } | undefined> {
  return db.selectOne(
    `SELECT id FROM conversations
     WHERE first_user_id = ? AND second_user_id <=> ? AND property_id <=> ?`,
    [firstUserId, secondUserId, propertyId]
  )
}

/** Does nothing when the parties already have a conversation. */
export async function insertConversation(
  db: Database,
  id: string,
  { firstUserId, secondUserId, workspaceId, propertyId }: ConversationParties,
  createdAt: Date
): Promise<void> {
  await db.execute(
    `INSERT INTO conversations
       (id, activity_id, first_user_id, second_user_id, workspace_id, property_id, created_at)
     VALUES (?) ON DUPLICATE KEY UPDATE id = id`,
    [[id, id, firstUserId, secondUserId, workspaceId, propertyId, createdAt]]
  )
}

/** Copies the assignee of the renter's current inquiry to their conversation, if there is one. */
export async function copyAssignee(
  db: Database,
  { renterId, propertyId }: { renterId: string; propertyId: string }
): Promise<void> {
  await db.execute(
    `UPDATE conversations SET assignee_id = ${buildCurrentInquiryQuery('assignee_id', '?', '?')}
     WHERE first_user_id = ? AND property_id = ?`,
    [renterId, propertyId, renterId, propertyId]
  )
}

export async function clearAssignee(
  db: Database,
  userId: string,
  workspaceId: string | null
): Promise<void> {
  await db.execute(
    `UPDATE conversations SET assignee_id = NULL
     WHERE assignee_id = ? AND workspace_id = COALESCE(?, workspace_id)`,
    [userId, workspaceId]
  )
}

/** Returns everyone who may read the conversation. An agent needs the renter's current inquiry. */
export function selectParticipants(
  db: Database,
  { firstUserId, secondUserId, workspaceId, propertyId }: ConversationParties
): Promise<Participant[]> {
  const blockerColumn = 'COALESCE(outgoing.blocker_id, incoming.blocker_id)'
  const blockJoins = `
    LEFT JOIN blocks outgoing ON outgoing.blocker_id = u.id AND outgoing.blocked_id = ?
    LEFT JOIN blocks incoming ON incoming.blocker_id = ? AND incoming.blocked_id = u.id`
  return db.selectAll(
    `SELECT u.id AS user_id, u.name, IF(u.id = ?, 'first', 'second') AS side, NULL AS role,
       TRUE AS is_principal, u.status = 'active' AS is_active, ${blockerColumn} AS blocker_id
     FROM users u ${blockJoins} WHERE u.id IN (?)
     UNION ALL
     SELECT u.id, u.name, 'second', m.role, u.id = w.owner_id, u.status = 'active', ${blockerColumn}
     FROM workspaces w JOIN members m ON m.workspace_id = w.id JOIN users u ON u.id = m.user_id
     ${blockJoins}
     WHERE w.id = ? AND u.id <> ? AND
       (m.role <> 'agent' OR u.id = ${buildCurrentInquiryQuery('assignee_id', '?', '?')})`,
    [
      ...[
        firstUserId,
        firstUserId,
        firstUserId,
        secondUserId ? [firstUserId, secondUserId] : [firstUserId]
      ],
      ...[firstUserId, firstUserId, workspaceId, firstUserId, firstUserId, propertyId]
    ]
  )
}

export function selectConversationDetails(
  db: Database,
  conversationId: string,
  counterpartId: string
): Promise<ConversationDetailsRow | undefined> {
  return db.selectOne(
    `SELECT u.name, u.avatar_id,
       u.id_status = 'verified' AS is_id_verified,
       w.name AS workspace_name, p.title AS property_title, p.price_php, p.cover_photo_id,
       i.id AS inquiry_id, i.stage, i.is_withdrawn, m.body AS flagged_question
     FROM conversations c JOIN users u ON u.id = ?
     LEFT JOIN workspaces w ON w.id = c.workspace_id
     LEFT JOIN properties p ON p.id = c.property_id
     LEFT JOIN messages m ON m.conversation_id = c.id AND m.sequence = c.flagged_sequence
     LEFT JOIN inquiries i ON i.id =
       ${buildCurrentInquiryQuery('id', 'c.first_user_id', 'c.property_id')}
     WHERE c.id = ?`,
    [counterpartId, conversationId]
  )
}

export async function updateLastMessage(
  db: Database,
  message: { id: string; conversationId: string; sequence: number; side: ConversationSide },
  isStaffReply: boolean
): Promise<void> {
  const unreadColumn = `${getOppositeSide(message.side)}_unread_count`
  const staffReplyAssignments =
    ', last_staff_reply_sequence = last_sequence, flag_reason = NULL, flagged_sequence = NULL'
  await db.execute(
    `UPDATE conversations SET activity_id = ?, last_sequence = ?, ?? = ?? + 1
       ${isStaffReply ? staffReplyAssignments : ''}
     WHERE id = ?`,
    [message.id, message.sequence, unreadColumn, unreadColumn, message.conversationId]
  )
}

export async function updateReadState(
  db: Database,
  state: { conversationId: string; side: ConversationSide; sequence: number; unreadCount: number }
): Promise<void> {
  await db.execute('UPDATE conversations SET ?? = ?, ?? = ? WHERE id = ?', [
    ...[`${state.side}_read_sequence`, state.sequence],
    ...[`${state.side}_unread_count`, state.unreadCount, state.conversationId]
  ])
}

export async function updateFlag(
  db: Database,
  conversationId: string,
  reason: FlagReason,
  sequence: number
): Promise<void> {
  await db.execute('UPDATE conversations SET flag_reason = ?, flagged_sequence = ? WHERE id = ?', [
    reason,
    sequence,
    conversationId
  ])
}

export async function clearFlagsOfRenter(db: Database, renterId: string): Promise<void> {
  await db.execute(
    'UPDATE conversations SET flag_reason = NULL, flagged_sequence = NULL WHERE first_user_id = ?',
    [renterId]
  )
}

/** Returns whether the user holds, or has been issued, a lease on the property. */
export async function isTenantOfProperty(
  db: Database,
  userId: string,
  propertyId: string
): Promise<boolean> {
  const lease = await db.selectOne(
    "SELECT id FROM leases WHERE tenant_id = ? AND property_id = ? AND status <> 'ended' LIMIT 1",
    [userId, propertyId]
  )
  return lease !== undefined
}

/** Returns whether the tenant has a signed, running lease with a workspace of `memberId`. */
export async function hasActiveLeaseWithMember(
  db: Database,
  tenantId: string,
  memberId: string
): Promise<boolean> {
  const lease = await db.selectOne(
    `SELECT l.id FROM leases l JOIN members m ON m.workspace_id = l.workspace_id
     WHERE l.tenant_id = ? AND l.status = 'active' AND m.user_id = ? LIMIT 1`,
    [tenantId, memberId]
  )
  return lease !== undefined
}
