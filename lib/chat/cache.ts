import type { QueryKey } from '@tanstack/react-query'

import { invalidateQueries, queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'

import { getLastContiguousSequence, mergeMessages, RETAINED_MESSAGE_COUNT } from './history'

type Message = Schema<'Message'>

export const MESSAGES_PATH = '/conversations/{id}/messages'

export function getMessagesKey(conversationId: string): QueryKey {
  return [MESSAGES_PATH, { params: { id: conversationId } }]
}

function getConversationKey(conversationId: string): QueryKey {
  return ['/conversations/{id}', { params: { id: conversationId } }]
}

export function getCachedMessages(conversationId: string): Message[] {
  return queryClient.getQueryData(getMessagesKey(conversationId)) ?? []
}

/** Adds to a thread that is open or cached. A gap in the sequence makes it fetch what it missed. */
export function cacheMessages(conversationId: string, received: Message[]): void {
  const queryKey = getMessagesKey(conversationId)
  if (!queryClient.getQueryState(queryKey)) return
  const messages = mergeMessages(getCachedMessages(conversationId), received)
  queryClient.setQueryData(queryKey, messages)
  if (getLastContiguousSequence(messages) !== messages.at(-1)?.sequence) {
    void queryClient.invalidateQueries({ queryKey })
  }
}

export function trimCachedMessages(conversationId: string): void {
  const messages = getCachedMessages(conversationId)
  if (messages.length <= RETAINED_MESSAGE_COUNT) return
  queryClient.setQueryData(getMessagesKey(conversationId), messages.slice(-RETAINED_MESSAGE_COUNT))
}

export function cacheReadPosition({ conversationId, side, sequence }: Schema<'ReadEvent'>): void {
  queryClient.setQueryData<Schema<'Conversation'>>(
    getConversationKey(conversationId),
    (conversation) => {
      if (!conversation) return undefined
      const field = conversation.side === side ? 'readSequence' : 'counterpartReadSequence'
      return { ...conversation, [field]: Math.max(conversation[field], sequence) }
    }
  )
}

export function refreshConversation(conversationId: string): void {
  void queryClient.invalidateQueries({ queryKey: getConversationKey(conversationId) })
}

export function refreshInbox(): void {
  void invalidateQueries(['/conversations', '/inbox/counts'])
}

/** The server buffers no events, so a new connection fetches whatever was missed. */
export async function refreshChat(): Promise<void> {
  // A first load that is already in flight may predate the connection, and would be reused.
  await queryClient.cancelQueries({ queryKey: [MESSAGES_PATH] })
  refreshInbox()
  await invalidateQueries(['/conversations/{id}', MESSAGES_PATH])
}
