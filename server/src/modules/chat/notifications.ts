import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { defineOutboxTask, enqueueTasks } from '../../jobs/outbox.ts'
import { getOppositeSide, type ConversationSide } from '../../rules/chat.ts'
import { sendNotifications, type NotificationTemplate } from '../notifications/delivery.ts'
import { canReply, getPrincipal, getThread, type Thread } from './access.ts'
import { getConversationRoom } from './broadcast.ts'
import { getCounterpart } from './counterpart.ts'
import { selectMessage } from './messageQueries.ts'
import type { Message } from './schemas.ts'

const PREVIEW_LENGTH = 140

const newMessageTemplate: NotificationTemplate<{ name: string; preview: string | null }> = {
  category: 'messages',
  en: ({ name, preview }) => ({ title: name, body: preview ?? 'Sent you a message' }),
  fil: ({ name, preview }) => ({ title: name, body: preview ?? 'Nag-message sa iyo' })
}

const flagTemplate: NotificationTemplate<{ name: string }> = {
  category: 'messages',
  en: ({ name }) => ({
    title: `${name} needs your reply`,
    body: 'The assistant could not answer their question.'
  }),
  fil: ({ name }) => ({
    title: `Kailangan ni ${name} ang reply mo`,
    body: 'Hindi nasagot ng assistant ang tanong niya.'
  })
}

export function getConversationPath(conversationId: string): string {
  return `/conversations/${conversationId}`
}

/** Returns those on `side` who can reply and do not have the thread open on one of `sockets`. */
async function listAbsentReplierIds(
  sockets: Context['io'] | Context['io']['local'],
  thread: Thread,
  side: ConversationSide
): Promise<string[]> {
  const presentSockets = await sockets
    .in(getConversationRoom(thread.conversation.id))
    .fetchSockets()
  const presentUserIds = new Set<string>(presentSockets.map(({ data }) => data.user.id))
  return thread.participants
    .filter((participant) => participant.side === side && canReply(participant))
    .map(({ userId }) => userId)
    .filter((userId) => !presentUserIds.has(userId))
}

/** A notification has no space for a caution, so a message that carries one is not quoted. */
function getPreview({ body, caution }: Message): string | null {
  if (caution) return null
  const characters = [...body]
  if (characters.length <= PREVIEW_LENGTH) return body
  return `${characters.slice(0, PREVIEW_LENGTH).join('')}…`
}

async function notifyUnreadMessage(context: Context, messageId: string): Promise<void> {
  const message = await selectMessage(context.db, messageId)
  if (!message || message.isRemoved) return
  const thread = await getThread(context, message.conversationId)
  const side = getOppositeSide(message.side)
  if (thread.conversation[`${side}ReadSequence`] >= message.sequence) return

  const recipientIds = await listAbsentReplierIds(context.io, thread, side)
  if (recipientIds.length === 0) return

  const { counterpart } = await getCounterpart(context, thread, side)
  // The title names the actor, so that deleting that account also deletes the name.
  const isToRenter = thread.conversation.workspaceId !== null && side === 'first'
  const name = (isToRenter && message.senderName) || counterpart.name
  const requests = recipientIds.map((userId) => ({
    userId,
    params: { name, preview: getPreview(message) },
    path: getConversationPath(message.conversationId),
    actorId: message.senderId ?? counterpart.userId
  }))
  await runInTransaction(context, (transaction) =>
    sendNotifications(transaction, newMessageTemplate, requests)
  )
}

/** Notifies the other side, except those who have read the message or have the thread open. */
export const notifyUnreadMessageTask = defineOutboxTask<{ messageId: string }>(
  'notify-unread-message',
  (context, { messageId }) => notifyUnreadMessage(context, messageId)
)

/** Checks only this instance's sockets, so that sending never waits for Redis. */
export async function enqueueMessageNotification(
  context: Context,
  thread: Thread,
  message: Message
): Promise<void> {
  const recipientIds = await listAbsentReplierIds(
    context.io.local,
    thread,
    getOppositeSide(message.side)
  )
  if (recipientIds.length === 0) return
  await enqueueTasks(context, notifyUnreadMessageTask, [{ messageId: message.id }])
}

/** Runs under the conversation's lock, so it too checks only this instance's sockets. */
export async function notifyStaffOfFlag(context: Context, thread: Thread): Promise<void> {
  const renter = getPrincipal(thread, 'first')
  const staffIds = await listAbsentReplierIds(context.io.local, thread, 'second')
  const requests = staffIds.map((userId) => ({
    userId,
    params: { name: renter.name },
    path: getConversationPath(thread.conversation.id),
    actorId: renter.userId
  }))
  await sendNotifications(context, flagTemplate, requests)
}
