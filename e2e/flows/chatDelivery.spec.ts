import { io } from 'socket.io-client'
import { createStore } from 'zustand/vanilla'

import type { Schema } from '../../lib/api/types.ts'
import type { OutboxState } from '../../lib/chat/outboxSender.ts'
import { createListingChat } from '../../server/test/support/chat.ts'
import type { TestUser } from '../../server/test/support/users.ts'
import { fetchMissedMessages, mergeMessages, startOutboxSender } from '../support/appModules.ts'
import { expect, test } from '../support/test.ts'

const MESSAGE_COUNT = 200

type Message = Schema<'Message'>

/** Runs the app's outbox sender and history sync over a real socket, without the screens. */
function startClient(url: string, user: TestUser, conversationId: string) {
  const socket = io(url, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200
  })
  const store = createStore<OutboxState>(() => ({ messages: [] }))
  let thread: Message[] = []
  const addMessages = (messages: Message[]) => void (thread = mergeMessages(thread, messages))
  const fetchPage = async (query: object) =>
    (await user.api.get(`/conversations/${conversationId}/messages`, query).expect(200)).body

  socket.on('message:new', (message) => addMessages([message]))
  // A fetch that the restart interrupts is repeated on the next connection.
  socket.on('connect', () => fetchMissedMessages(thread, fetchPage).then(addMessages, () => {}))
  const stopSender = startOutboxSender({ socket, store, onSent: (sent) => addMessages([sent]) })
  return {
    socket,
    store,
    getThread: () => thread,
    dropConnection: () => socket.io.engine.close(),
    stop() {
      stopSender()
      socket.disconnect()
    }
  }
}

test('200 messages survive dropped connections and a server restart', async ({ server }) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const sender = startClient(server.url, renter, conversationId)
  const receiver = startClient(server.url, landlord, conversationId)
  await expect.poll(() => sender.socket.connected && receiver.socket.connected).toBe(true)
  const bodies = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index + 1}`)

  let attemptCount = 0
  let restart: Promise<void> | undefined
  sender.socket.onAnyOutgoing(() => {
    attemptCount++
    // The packet is written before the connection closes, so only its acknowledgement is lost.
    if (attemptCount % 17 === 0) queueMicrotask(sender.dropConnection)
    if (attemptCount % 23 === 0) receiver.dropConnection()
    if (attemptCount === MESSAGE_COUNT / 2) restart = server.restart()
  })
  sender.store.setState({
    messages: bodies.map((body, index) => ({
      conversationId,
      clientMessageId: `client-${index}`,
      body,
      createdAt: new Date().toISOString(),
      errorCode: null
    }))
  })
  await expect.poll(() => sender.store.getState().messages, { timeout: 90_000 }).toEqual([])
  await restart

  const rows = await server.context.db.selectAll<{ body: string }>(
    'SELECT body FROM messages WHERE conversation_id = ? ORDER BY sequence',
    [conversationId]
  )
  expect(attemptCount).toBeGreaterThan(MESSAGE_COUNT + 10)
  expect(rows.map(({ body }) => body)).toEqual(bodies)
  expect(sender.getThread().map(({ body }) => body)).toEqual(bodies)
  await expect.poll(receiver.getThread).toEqual(sender.getThread())
  sender.stop()
  receiver.stop()
})
