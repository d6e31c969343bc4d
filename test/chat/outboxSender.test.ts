import type { Socket } from 'socket.io-client'
import { createStore } from 'zustand'

import { startOutboxSender, type OutboxState } from '@/lib/chat/outboxSender'

import { CONVERSATION_ID, createMessage } from '../support/chat'
import { FakeSocket } from '../support/fakeSocket'

jest.useFakeTimers()

/** Starts with "First" and "Second" queued. The socket accepts all but the first attempt. */
function startSender(firstAcknowledgement: Promise<object>) {
  const messages = ['First', 'Second'].map((body) => ({
    conversationId: CONVERSATION_ID,
    clientMessageId: body,
    body,
    createdAt: '2025-03-03T01:00:00.000Z',
    errorCode: null
  }))
  const store = createStore<OutboxState>(() => ({ messages }))
  const socket = new FakeSocket()
  socket.emitWithAck
    .mockReturnValueOnce(firstAcknowledgement)
    .mockResolvedValue({ ok: true, message: createMessage(1) })
  const onSent = jest.fn()
  const stop = startOutboxSender({ socket: socket as unknown as Socket, store, onSent })
  return { store, socket, onSent, stop }
}

test.each([
  ['a timeout', () => Promise.reject(new Error('operation has timed out'))],
  ['a rate limit', () => Promise.resolve({ ok: false, code: 'rate_limited' })]
])('after %s, the same message is sent again before the next one', async (_name, acknowledge) => {
  const { socket } = startSender(acknowledge())

  await jest.runAllTimersAsync()

  const requests = socket.emitWithAck.mock.calls.map(([, request]) => request)
  expect(requests).toMatchObject([{ body: 'First' }, { body: 'First' }, { body: 'Second' }])
})

test('a refused message stays in the outbox and does not block the next one', async () => {
  const { store } = startSender(Promise.resolve({ ok: false, code: 'conversation_closed' }))

  await jest.runAllTimersAsync()

  expect(store.getState().messages).toMatchObject([
    { body: 'First', errorCode: 'conversation_closed' }
  ])
})

test('an acknowledgement that arrives after sign-out is not cached', async () => {
  const { onSent, stop } = startSender(Promise.resolve({ ok: true, message: createMessage(1) }))

  stop()
  await jest.runAllTimersAsync()

  expect(onSent).not.toHaveBeenCalled()
})
