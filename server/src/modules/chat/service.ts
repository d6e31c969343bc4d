import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import type { FlagReason } from '../../rules/chat.ts'
import { retractNotifications } from '../notifications/service.ts'
import {
  getPrincipal,
  getThread,
  isClosed,
  lockThread,
  requireParticipant,
  type Thread
} from './access.ts'
import { emitToParticipants } from './broadcast.ts'
import * as conversationQueries from './conversationQueries.ts'
import * as messageQueries from './messageQueries.ts'
import { appendMessage } from './messages.ts'
import { getConversationPath, notifyStaffOfFlag } from './notifications.ts'
import type { Message } from './schemas.ts'

const ASSISTANT_CONTEXT_MESSAGE_COUNT = 30

type AutomatedMessage = {
  senderType: 'assistant' | 'system'
  body: string
  sourceLabel?: string | null
  /** At most 140 characters. A second call with the same key posts nothing. */
  idempotencyKey: string
}

type Author = 'renter' | 'staff' | 'assistant'

export type AssistantThread = {
  propertyId: string
  workspaceId: string
  renterId: string
  lastStaffReplyAt: Date | null
  /** Oldest first. */
  recentMessages: { id: string; author: Author; body: string }[]
}

/** Returns the id of the parties' conversation, and creates it if needed. */
export async function ensureConversation(
  { db, clock }: Context,
  parties: conversationQueries.ConversationParties
): Promise<string> {
  await conversationQueries.insertConversation(db, createId(), parties, clock.now())
  const { firstUserId: renterId, propertyId } = parties
  if (propertyId) await conversationQueries.copyAssignee(db, { renterId, propertyId })
  return requireFound(await conversationQueries.selectConversationByParties(db, parties)).id
}

export function openDirectConversation(
  context: Context,
  firstUserId: string,
  secondUserId: string
): Promise<string> {
  const userIds =
    firstUserId < secondUserId
      ? { firstUserId, secondUserId }
      : { firstUserId: secondUserId, secondUserId: firstUserId }
  return ensureConversation(context, { ...userIds, workspaceId: null, propertyId: null })
}

/** Posts on the workspace's side. Does nothing in a closed conversation. */
export function postAutomatedMessage(
  context: Context,
  conversationId: string,
  { senderType, body, sourceLabel = null, idempotencyKey }: AutomatedMessage
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const thread = await lockThread(transaction, conversationId)
    if (isClosed(thread.participants)) return
    const sender = { senderType, senderId: null, senderName: null, clientMessageId: null }
    const content = { ...sender, side: 'second' as const, body, sourceLabel }
    await appendMessage(transaction, thread, content, `automated:${idempotencyKey}`)
  })
}

/** Does nothing when staff have already replied after `messageId`. */
export function flagConversation(
  context: Context,
  conversationId: string,
  { reason, messageId }: { reason: FlagReason; messageId: string }
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const thread = await lockThread(transaction, conversationId)
    const { sequence } = requireFound(await messageQueries.selectMessage(transaction.db, messageId))
    if (thread.conversation.lastStaffReplySequence > sequence) return
    await conversationQueries.updateFlag(transaction.db, conversationId, reason, sequence)
    if (!thread.conversation.flagReason) await notifyStaffOfFlag(transaction, thread)
    emitToParticipants(transaction, thread.participants, 'thread:flagged', {
      conversationId,
      reason
    })
  })
}

function getAuthor({ side, senderType }: Message): Author {
  if (senderType === 'assistant') return 'assistant'
  return side === 'first' ? 'renter' : 'staff'
}

export async function getAssistantThread(
  { db }: Context,
  conversationId: string
): Promise<AssistantThread> {
  const { propertyId, workspaceId, firstUserId, lastSequence, lastStaffReplySequence } =
    requireFound(await conversationQueries.selectConversation(db, conversationId))
  if (!propertyId || !workspaceId) throw commonErrors.not_found()
  const firstSequence = lastSequence - ASSISTANT_CONTEXT_MESSAGE_COUNT + 1
  const [messages, lastStaffReply] = await Promise.all([
    messageQueries.selectMessageRange(db, conversationId, firstSequence, lastSequence),
    messageQueries.selectMessageBySequence(db, conversationId, lastStaffReplySequence)
  ])
  return {
    propertyId,
    workspaceId,
    renterId: firstUserId,
    lastStaffReplyAt: lastStaffReply?.createdAt ?? null,
    recentMessages: messages
      .filter(({ senderType, isRemoved }) => senderType !== 'system' && !isRemoved)
      .map((message) => ({ id: message.id, author: getAuthor(message), body: message.body }))
  }
}

/** The workspace's owner is responsible for an automated message. */
function getResponsibleUserId(thread: Thread, { senderId, side }: Message): string {
  return senderId ?? getPrincipal(thread, side).userId
}

/** Throws a 404 unless the user can read the message. */
export async function getReportableMessage(
  context: Context,
  userId: string,
  messageId: string
): Promise<{ senderId: string; body: string }> {
  const message = requireFound(await messageQueries.selectMessage(context.db, messageId))
  const thread = await getThread(context, message.conversationId)
  requireParticipant(thread, userId)
  if (message.isRemoved) throw commonErrors.not_found()
  return { senderId: getResponsibleUserId(thread, message), body: message.body }
}

/** Clears the message's text. Its row stays, so that sequences have no gaps. */
export async function removeMessage(context: Context, messageId: string): Promise<void> {
  const message = requireFound(await messageQueries.selectMessage(context.db, messageId))
  await messageQueries.clearMessage(context.db, messageId)
  const thread = await getThread(context, message.conversationId)
  const participantIds = thread.participants.map(({ userId }) => userId)
  // A notification can quote the message.
  await retractNotifications(context, participantIds, {
    actorId: getResponsibleUserId(thread, message),
    path: getConversationPath(message.conversationId)
  })
}
