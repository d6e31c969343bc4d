import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { ApiError } from '../../http/errors.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineOutboxTask, enqueueTasks } from '../../jobs/outbox.ts'
import type { Language } from '../../rules/accounts.ts'
import { HOUR_MS, MINUTE_MS } from '../../rules/calendar.ts'
import { findClosedPeriod } from '../../rules/officeHours.ts'
import { foldText } from '../../rules/textNormalization.ts'
import {
  flagConversation,
  getAssistantThread,
  postAutomatedMessage,
  type AssistantThread
} from '../chat/service.ts'
import { getPropertyRecord } from '../properties/access.ts'
import { composeReply, FAILED_REPLY, type ComposedReply } from './composition.ts'
import { selectOfficeHours } from './officeHoursQueries.ts'
import { isAssistantEnabled } from './queries.ts'
import { ASSISTANT_WORDING } from './wording.ts'

type RenterMessage = { conversationId: string; propertyId: string; messageId: string }

const SILENCE_AFTER_STAFF_REPLY_MS = HOUR_MS
const HISTORY_MESSAGE_COUNT = 8
// Replies share one queue, so a flood from one renter would delay every other renter's answer.
const REPLY_LIMIT: RateLimit = { name: 'assistant-reply', maxCount: 30, windowMs: 10 * MINUTE_MS }
const ACKNOWLEDGEMENT =
  /^(?:(?:ok|okay|sige|noted|thanks|thank you|ty|salamat|maraming|so much|got it|po|ah)\b[\s,.!]*|[👍🙏😊❤🙂]\p{EMod}?\s*)+$/u

/** Returns the thread, or undefined while the assistant must stay silent in it. */
async function findAnswerableThread(
  context: Context,
  { conversationId, propertyId }: RenterMessage
): Promise<AssistantThread | undefined> {
  if (!(await isAssistantEnabled(context.db, propertyId))) return undefined
  const thread = await getAssistantThread(context, conversationId)
  const silentUntil = (thread.lastStaffReplyAt?.getTime() ?? 0) + SILENCE_AFTER_STAFF_REPLY_MS
  return context.clock.now().getTime() < silentUntil ? undefined : thread
}

async function postOfficeHoursNotice(
  context: Context,
  conversationId: string,
  workspaceId: string,
  language: Language
): Promise<void> {
  const officeHours = await selectOfficeHours(context.db, workspaceId)
  const closedPeriod = findClosedPeriod(officeHours, context.clock.now())
  if (!closedPeriod) return
  await postAutomatedMessage(context, conversationId, {
    senderType: 'assistant',
    body: ASSISTANT_WORDING[language].createOfficeHoursNotice(closedPeriod.opensAt),
    idempotencyKey: `office-hours:${closedPeriod.closedAt.toISOString()}`
  })
}

async function deliverReply(
  context: Context,
  message: RenterMessage,
  reply: ComposedReply
): Promise<void> {
  const { conversationId, messageId } = message
  // Staff may have replied, or switched the assistant off, while the replier was working.
  const thread = await findAnswerableThread(context, message)
  if (!thread) return
  if (reply.outcome === 'failed') {
    return flagConversation(context, conversationId, { reason: 'assistant_failed', messageId })
  }
  await postAutomatedMessage(context, conversationId, {
    senderType: 'assistant',
    body: reply.body,
    sourceLabel: reply.sourceLabel,
    idempotencyKey: `reply:${messageId}`
  })
  await postOfficeHoursNotice(context, conversationId, thread.workspaceId, reply.language)
  if (reply.outcome === 'unsure') {
    await flagConversation(context, conversationId, { reason: 'unsure', messageId })
  }
}

/** Counts one question of the renter, and returns false past REPLY_LIMIT. */
async function tryConsumeReplyLimit(context: Context, renterId: string): Promise<boolean> {
  try {
    await consumeRateLimit(context, REPLY_LIMIT, renterId)
    return true
  } catch (error) {
    if (error instanceof ApiError && error.code === 'rate_limited') return false
    throw error
  }
}

async function replyToMessage(context: Context, message: RenterMessage): Promise<void> {
  const thread = await findAnswerableThread(context, message)
  if (!thread) return
  const { recentMessages, renterId } = thread
  const index = recentMessages.findIndex(({ id }) => id === message.messageId)
  const question = recentMessages[index]?.body
  if (!question || ACKNOWLEDGEMENT.test(foldText(question))) return

  const history = recentMessages.slice(0, index).slice(-HISTORY_MESSAGE_COUNT)
  const property = await getPropertyRecord(context, message.propertyId)
  const reply = (await tryConsumeReplyLimit(context, renterId))
    ? await composeReply(context, property, { question, history, askerId: renterId })
    : FAILED_REPLY
  await runInTransaction(context, (transaction) => deliverReply(transaction, message, reply))
}

export const replyTask = defineOutboxTask('assistant-reply', replyToMessage)

/** Call inside the message's transaction. The reply is produced after the commit. */
export async function enqueueAssistantReply(
  context: Context,
  message: RenterMessage
): Promise<void> {
  await enqueueTasks(context, replyTask, [message])
}
