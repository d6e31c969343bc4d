import type { Schema } from '@/lib/api/types'
import { MINUTE_MS, toManilaDate } from '@/server/src/rules/calendar'

import type { OutgoingMessage } from './outboxSender'

type Message = Schema<'Message'>
type Conversation = Schema<'Conversation'>

export type MessageItem = {
  type: 'message'
  key: string
  message: Message
  isOwnSide: boolean
  /** Set when a staff member other than the user wrote it. */
  authorName: string | null
  /** False when the next message continues this one, and carries the caption for both. */
  hasCaption: boolean
  /** Set on the last message that a person on the user's side sent. */
  receipt: 'sent' | 'read' | null
}

export type ThreadItem =
  | MessageItem
  | { type: 'day'; key: string; date: string }
  | { type: 'outgoing'; key: string; message: OutgoingMessage }
  | { type: 'flag'; key: string }

const GROUP_INTERVAL_MS = 3 * MINUTE_MS

function getDate({ createdAt }: { createdAt: string }): string {
  return toManilaDate(new Date(createdAt))
}

function isContinuedBy(message: Message, next: Message | undefined): boolean {
  return (
    next !== undefined &&
    message.senderId !== null &&
    next.senderId === message.senderId &&
    getDate(next) === getDate(message) &&
    Date.parse(next.createdAt) - Date.parse(message.createdAt) < GROUP_INTERVAL_MS
  )
}

/** Returns a thread's rows, oldest first: stored messages, then those still in the outbox. */
export function buildThreadItems(
  conversation: Conversation,
  messages: Message[],
  outgoingMessages: OutgoingMessage[],
  userId: string
): ThreadItem[] {
  const items: ThreadItem[] = []
  let currentDate: string | undefined
  function addItem(item: Extract<ThreadItem, { message: unknown }>): void {
    const date = getDate(item.message)
    if (!currentDate || date > currentDate) {
      currentDate = date
      items.push({ type: 'day', key: date, date })
    }
    items.push(item)
  }

  const lastOwnMessage = messages.findLast(
    ({ side, senderType }) => side === conversation.side && senderType === 'user'
  )
  for (const [index, message] of messages.entries()) {
    const isByUser = message.senderId === userId
    const receipt = message.sequence <= conversation.counterpartReadSequence ? 'read' : 'sent'
    addItem({
      type: 'message',
      key: (isByUser && message.clientMessageId) || message.id,
      message,
      isOwnSide: message.side === conversation.side,
      authorName: isByUser ? null : message.senderName,
      hasCaption: !isContinuedBy(message, messages[index + 1]),
      receipt: message === lastOwnMessage ? receipt : null
    })
  }
  if (conversation.flag) items.push({ type: 'flag', key: 'flag' })

  // A message can arrive before its acknowledgement does.
  const storedKeys = new Set(items.map(({ key }) => key))
  for (const message of outgoingMessages) {
    const key = message.clientMessageId
    if (!storedKeys.has(key)) addItem({ type: 'outgoing', key, message })
  }
  return items
}
