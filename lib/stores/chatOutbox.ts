import { randomUUID } from 'expo-crypto'

import type { OutboxState } from '@/lib/chat/outboxSender'

import { createUserStore } from './persistence'

export const useChatOutboxStore = createUserStore<OutboxState>('chatOutbox', { messages: [] })

export function enqueueMessage(conversationId: string, body: string): void {
  const createdAt = new Date().toISOString()
  const message = {
    conversationId,
    clientMessageId: randomUUID(),
    body,
    createdAt,
    errorCode: null
  }
  useChatOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }))
}
