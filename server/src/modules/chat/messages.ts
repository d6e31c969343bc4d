import { z } from 'zod'

import type { Context } from '../../context.ts'
import { isDuplicateKeyError } from '../../database/database.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts'
import {
  CONVERSATION_SIDES,
  getOppositeSide,
  type CautionKind,
  type ConversationSide
} from '../../rules/chat.ts'
import { detectScam } from '../../rules/scamDetection.ts'
import { enqueueAssistantReply } from '../assistant/replies.ts'
import { markNotificationsRead } from '../notifications/service.ts'
import {
  canReply,
  getPrincipal,
  isClosed,
  lockThread,
  requireParticipant,
  requireReader,
  type Thread
} from './access.ts'
import { emitToParticipants } from './broadcast.ts'
import * as conversationQueries from './conversationQueries.ts'
import type { ConversationRow } from './conversationQueries.ts'
import { chatErrors } from './errors.ts'
import * as queries from './messageQueries.ts'
import { enqueueMessageNotification, getConversationPath } from './notifications.ts'
import type { Message, MessagesQuery, ReadRequest, SendRequest } from './schemas.ts'

type MessageContent = Pick<
  Message,
  'side' | 'senderType' | 'senderId' | 'senderName' | 'clientMessageId' | 'body' | 'sourceLabel'
>

function isFromWorkspace(conversation: ConversationRow, { side }: MessageContent): boolean {
  return side === 'second' && conversation.workspaceId !== null
}

/** Returns `message` with only the fields that `viewerSide` may see. */
function redactMessage(
  conversation: ConversationRow,
  message: Message,
  viewerSide: ConversationSide
): Message {
  return {
    ...message,
    senderName: isFromWorkspace(conversation, message) ? message.senderName : null,
    // A sender who saw the caution could reword the message until it disappeared.
    caution: message.side === viewerSide ? null : message.caution
  }
}

async function findCaution(
  { db }: Context,
  thread: Thread,
  content: MessageContent
): Promise<CautionKind | null> {
  const isToRenter = thread.conversation.workspaceId === null || content.side === 'second'
  const caution = isToRenter ? detectScam(content.body) : null
  if (!caution) return null
  const recipientId = getPrincipal(thread, getOppositeSide(content.side)).userId
  const senderId = content.senderId ?? getPrincipal(thread, content.side).userId
  const hasLease = await conversationQueries.hasActiveLeaseWithMember(db, recipientId, senderId)
  return hasLease ? null : caution
}

/** Appends to a locked thread. A repeated `idempotencyKey` returns the first message instead. */
export async function appendMessage(
  context: Context,
  thread: Thread,
  content: MessageContent,
  idempotencyKey: string
): Promise<{ message: Message; isNew: boolean }> {
  const { db, clock } = context
  const { conversation, participants } = thread
  const message: Message = {
    ...content,
    id: createId(),
    conversationId: conversation.id,
    sequence: conversation.lastSequence + 1,
    caution: await findCaution(context, thread, content),
    isRemoved: false,
    createdAt: clock.now()
  }
  try {
    await queries.insertMessage(db, message, idempotencyKey)
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error
    const stored = await queries.selectMessageByKey(db, conversation.id, idempotencyKey)
    return { message: requireFound(stored), isNew: false }
  }
  const isStaffReply = content.senderType === 'user' && isFromWorkspace(conversation, content)
  await conversationQueries.updateLastMessage(db, message, isStaffReply)

  // One notification covers a run of unread messages, but the assistant's never covers a person's.
  const isFirstUnread = isStaffReply
    ? conversation.lastStaffReplySequence <= conversation.firstReadSequence
    : conversation[`${getOppositeSide(content.side)}UnreadCount`] === 0
  if (isFirstUnread) await enqueueMessageNotification(context, thread, message)
  for (const side of CONVERSATION_SIDES) {
    const recipients = participants.filter((participant) => participant.side === side)
    emitToParticipants(
      context,
      recipients,
      'message:new',
      redactMessage(conversation, message, side)
    )
  }
  return { message, isNew: true }
}

export function sendMessage(
  context: Context,
  userId: string,
  { conversationId, clientMessageId, body }: SendRequest
): Promise<Message> {
  return runInTransaction(context, async (transaction) => {
    const thread = await lockThread(transaction, conversationId)
    const sender = requireParticipant(thread, userId)
    if (!canReply(sender)) throw commonErrors.forbidden()
    const { side, name: senderName } = sender
    const idempotencyKey = `${userId}:${clientMessageId}`
    if (isClosed(thread.participants)) {
      // A retry of a message that was stored before the conversation closed still succeeds.
      const stored = await queries.selectMessageByKey(
        transaction.db,
        conversationId,
        idempotencyKey
      )
      if (!stored) throw chatErrors.conversation_closed()
      return redactMessage(thread.conversation, stored, side)
    }

    const { message, isNew } = await appendMessage(
      transaction,
      thread,
      {
        side,
        senderType: 'user',
        senderId: userId,
        senderName,
        clientMessageId,
        body,
        sourceLabel: null
      },
      idempotencyKey
    )
    const { propertyId, isAssistantEnabled } = thread.conversation
    if (isNew && propertyId && isAssistantEnabled && side === 'first') {
      await enqueueAssistantReply(transaction, {
        conversationId,
        propertyId,
        messageId: message.id
      })
    }
    return redactMessage(thread.conversation, message, side)
  })
}

/** Staff share one read position, so a viewer cannot move it. It never moves back. */
export function markRead(
  context: Context,
  userId: string,
  { conversationId, sequence: requestedSequence }: ReadRequest
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction
    const thread = await lockThread(transaction, conversationId)
    const reader = requireParticipant(thread, userId)
    if (!canReply(reader)) throw commonErrors.forbidden()
    const { side } = reader
    const sequence = Math.min(requestedSequence, thread.conversation.lastSequence)
    if (sequence <= thread.conversation[`${side}ReadSequence`]) return

    const unreadCount = await queries.countUnreadMessages(db, conversationId, side, sequence)
    const readState = { conversationId, side, sequence, unreadCount }
    await conversationQueries.updateReadState(db, readState)
    await markNotificationsRead(transaction, userId, getConversationPath(conversationId))
    emitToParticipants(transaction, thread.participants, 'read', readState)
  })
}

const messageCursor = z.object({ sequence: z.int().min(0), isAscending: z.boolean() })

/** Pages from the newest message backwards, or with `afterSequence` from there forwards. */
export async function listMessages(
  context: Context,
  userId: string,
  conversationId: string,
  { afterSequence, cursor, limit }: MessagesQuery
): Promise<Page<Message>> {
  const { conversation, side } = await requireReader(context, userId, conversationId)
  const { sequence, isAscending } = decodeCursor(cursor, messageCursor) ?? {
    sequence: afterSequence ?? conversation.lastSequence + 1,
    isAscending: afterSequence !== undefined
  }
  const first = isAscending ? sequence + 1 : sequence - limit - 1
  const rows = await queries.selectMessageRange(context.db, conversationId, first, first + limit)
  const messages = rows.map((row) => redactMessage(conversation, row, side))
  return createPage(isAscending ? messages : messages.reverse(), limit, (last) => ({
    sequence: last.sequence,
    isAscending
  }))
}
