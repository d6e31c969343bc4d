import type { Socket } from 'socket.io-client'
import type { StoreApi } from 'zustand'

import type { Schema } from '@/lib/api/types'

export type OutgoingMessage = Schema<'MessageSendRequest'> & {
  createdAt: string
  /** Set once the server has refused the message. It then waits for the user to retry. */
  errorCode: Schema<'ErrorCode'> | null
}

export type OutboxState = { messages: OutgoingMessage[] }

type Acknowledgement =
  ({ ok: true } & Schema<'MessageSendResult'>) | { ok: false; code: Schema<'ErrorCode'> }

type OutboxSenderOptions = {
  socket: Socket
  store: StoreApi<OutboxState>
  onSent: (message: Schema<'Message'>) => void
  onRefused?: () => void
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000
const RETRY_DELAY_MS = 2000
const TRANSIENT_ERROR_CODES: Schema<'ErrorCode'>[] = ['rate_limited', 'unavailable']

export function removeFromOutbox(store: StoreApi<OutboxState>, clientMessageId: string): void {
  store.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientMessageId !== clientMessageId)
  }))
}

export function setOutboxError(
  store: StoreApi<OutboxState>,
  clientMessageId: string,
  errorCode: OutgoingMessage['errorCode']
): void {
  store.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientMessageId === clientMessageId ? { ...message, errorCode } : message
    )
  }))
}

function emitMessage(socket: Socket, message: OutgoingMessage): Promise<Acknowledgement> {
  const { conversationId, clientMessageId, body } = message
  return socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', { conversationId, clientMessageId, body })
    .catch(() => ({ ok: false, code: 'unavailable' }))
}

/**
 * Sends the store's messages one at a time, so that they are stored in order. A message leaves
 * the store only when acknowledged; the server ignores a repeat. Returns a function that stops it.
 */
export function startOutboxSender(options: OutboxSenderOptions): () => void {
  const { socket, store, onSent, onRefused } = options
  let isSending = false
  let isStopped = false
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function sendNextMessage(): Promise<void> {
    const message = store.getState().messages.find(({ errorCode }) => errorCode === null)
    if (!message || isSending || !socket.connected) return
    clearTimeout(retryTimer)
    isSending = true
    const acknowledgement = await emitMessage(socket, message)
    isSending = false
    if (isStopped) return

    // Each change to the store calls this function again.
    if (acknowledgement.ok) {
      onSent(acknowledgement.message)
      removeFromOutbox(store, message.clientMessageId)
    } else if (TRANSIENT_ERROR_CODES.includes(acknowledgement.code)) {
      retryTimer = setTimeout(sendNextMessage, RETRY_DELAY_MS)
    } else {
      onRefused?.()
      setOutboxError(store, message.clientMessageId, acknowledgement.code)
    }
  }

  const unsubscribe = store.subscribe(sendNextMessage)
  socket.on('connect', sendNextMessage)
  void sendNextMessage()

  return () => {
    isStopped = true
    clearTimeout(retryTimer)
    unsubscribe()
    socket.off('connect', sendNextMessage)
  }
}
