import type { Database } from '../../database/database.ts'
import type { ConversationSide } from '../../rules/chat.ts'
import type { Message } from './schemas.ts'

const SELECT_MESSAGES = `
  SELECT m.id, m.conversation_id, m.sequence, m.side, m.sender_type, m.sender_id,
    u.name AS sender_name, m.client_message_id, m.body, m.source_label, m.caution,
    m.is_removed, m.created_at
  FROM messages m LEFT JOIN users u ON u.id = m.sender_id`

const CLEAR_CONTENT = "body = '', source_label = NULL, caution = NULL, is_removed = TRUE"

export async function insertMessage(
  db: Database,
  message: Message,
  idempotencyKey: string
): Promise<void> {
  const { conversationId, sequence, id, side, senderType, senderId, clientMessageId } = message
  await db.execute(
    `INSERT INTO messages (conversation_id, sequence, id, side, sender_type, sender_id,
       client_message_id, idempotency_key, body, source_label, caution, created_at) VALUES (?)`,
    [
      [
        ...[conversationId, sequence, id, side, senderType, senderId, clientMessageId],
        ...[idempotencyKey, message.body, message.sourceLabel, message.caution, message.createdAt]
      ]
    ]
  )
}

export function selectMessage(db: Database, messageId: string): Promise<Message | undefined> {
  return db.selectOne(`${SELECT_MESSAGES} WHERE m.id = ?`, [messageId])
}

export function selectMessageBySequence(
  db: Database,
  conversationId: string,
  sequence: number
): Promise<Message | undefined> {
  return db.selectOne(`${SELECT_MESSAGES} WHERE m.conversation_id = ? AND m.sequence = ?`, [
    conversationId,
    sequence
  ])
}

export function selectMessageByKey(
  db: Database,
  conversationId: string,
  idempotencyKey: string
): Promise<Message | undefined> {
  return db.selectOne(`${SELECT_MESSAGES} WHERE m.conversation_id = ? AND m.idempotency_key = ?`, [
    conversationId,
    idempotencyKey
  ])
}

/** Returns the messages from `firstSequence` to `lastSequence` inclusive, oldest first. */
export function selectMessageRange(
  db: Database,
  conversationId: string,
  firstSequence: number,
  lastSequence: number
): Promise<Message[]> {
  return db.selectAll(
    `${SELECT_MESSAGES} WHERE m.conversation_id = ? AND m.sequence BETWEEN ? AND ?
     ORDER BY m.sequence`,
    [conversationId, firstSequence, lastSequence]
  )
}

export async function countUnreadMessages(
  db: Database,
  conversationId: string,
  readerSide: ConversationSide,
  readSequence: number
): Promise<number> {
  const row = await db.selectOne<{ messageCount: number }>(
    `SELECT COUNT(*) AS message_count FROM messages
     WHERE conversation_id = ? AND sequence > ? AND side <> ?`,
    [conversationId, readSequence, readerSide]
  )
  return row?.messageCount ?? 0
}

export async function clearMessage(db: Database, messageId: string): Promise<void> {
  await db.execute(`UPDATE messages SET ${CLEAR_CONTENT} WHERE id = ?`, [messageId])
}

export async function clearMessagesOfSender(db: Database, senderId: string): Promise<void> {
  await db.execute(`UPDATE messages SET ${CLEAR_CONTENT} WHERE sender_id = ?`, [senderId])
}

/** Assistant replies repeat text that the owners of these workspaces wrote. */
export async function clearAssistantRepliesOfOwner(db: Database, ownerId: string): Promise<void> {
  await db.execute(
    `UPDATE workspaces w JOIN conversations c ON c.workspace_id = w.id
     JOIN messages m ON m.conversation_id = c.id AND m.sender_type = 'assistant'
     SET ${CLEAR_CONTENT} WHERE w.owner_id = ?`,
    [ownerId]
  )
}

export function selectMessagesOfSender(
  db: Database,
  senderId: string
): Promise<Pick<Message, 'conversationId' | 'body' | 'createdAt'>[]> {
  return db.selectAll(
    `SELECT conversation_id, body, created_at FROM messages
     WHERE sender_id = ? AND NOT is_removed ORDER BY conversation_id, sequence`,
    [senderId]
  )
}
