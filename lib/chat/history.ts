import type { Schema } from '@/lib/api/types'

type Message = Schema<'Message'>
type FetchPage = (query: {
  afterSequence?: number
  limit: number
}) => Promise<{ items: Message[]; nextCursor: string | null }>

const PAGE_SIZE = 50

/** How many messages of a closed thread stay on the phone. Each sync reads them again. */
export const RETAINED_MESSAGE_COUNT = 30

/** A stored message changes only when it is removed, or its sender is renamed or deleted. */
function isNewerCopy(message: Message, existing: Message): boolean {
  if (message.isRemoved !== existing.isRemoved) return message.isRemoved
  return message.senderName !== existing.senderName
}

/** Returns both lists as one, oldest first. An unchanged message keeps its object identity. */
export function mergeMessages(known: Message[], received: Message[]): Message[] {
  const messagesBySequence = new Map(known.map((message) => [message.sequence, message]))
  for (const message of received) {
    const existing = messagesBySequence.get(message.sequence)
    if (!existing || isNewerCopy(message, existing))
      messagesBySequence.set(message.sequence, message)
  }
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence)
}

/** Returns the sequence of the last message before the first gap, or 0 for an empty list. */
export function getLastContiguousSequence(messages: Message[]): number {
  const last = messages.find(
    ({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1
  )
  return last?.sequence ?? 0
}

/** Fetches what `known` lacks, starting early enough to learn of recently removed messages. */
export async function fetchMissedMessages(
  known: Message[],
  fetchPage: FetchPage
): Promise<Message[]> {
  if (known.length === 0) return (await fetchPage({ limit: PAGE_SIZE })).items
  const startSequence = Math.max(0, getLastContiguousSequence(known) - RETAINED_MESSAGE_COUNT)
  const messages: Message[] = []
  for (;;) {
    const afterSequence = messages.at(-1)?.sequence ?? startSequence
    const { items, nextCursor } = await fetchPage({ afterSequence, limit: PAGE_SIZE })
    messages.push(...items)
    if (!nextCursor) return messages
  }
}

export async function fetchMessagesBefore(
  sequence: number,
  fetchPage: FetchPage
): Promise<Message[]> {
  const afterSequence = Math.max(0, sequence - 1 - PAGE_SIZE)
  return (await fetchPage({ afterSequence, limit: PAGE_SIZE })).items
}
