import { once } from 'node:events'

import { expect, test } from 'vitest'

import { connectSocket, createListingChat, createMessage } from '../support/chat.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } })

async function connectChat() {
  const chat = await createListingChat(server)
  const renterSocket = await connectSocket(server, chat.renter)
  const landlordSocket = await connectSocket(server, chat.landlord)
  async function listBodies() {
    const path = `/conversations/${chat.conversationId}/messages`
    const { body } = await chat.renter.api.get(path, { afterSequence: 0, limit: 50 })
    return body.items.map((message) => message.body)
  }
  return { ...chat, renterSocket, landlordSocket, listBodies }
}

test('a sent message is acknowledged and reaches the other side', async () => {
  const { renterSocket, landlordSocket, conversationId } = await connectChat()

  const acknowledgement = await renterSocket.send(conversationId, 'May curfew po ba?')

  expect(acknowledgement).toMatchObject({ ok: true, message: { sequence: 1, senderType: 'user' } })
  expect(await landlordSocket.listEvents('message:new')).toEqual([acknowledgement.message])
})

test('a repeated clientMessageId is stored and delivered once', async () => {
  const { renterSocket, landlordSocket, conversationId } = await connectChat()
  const first = await renterSocket.send(conversationId, 'Hello', 'client-1')

  const second = await renterSocket.send(conversationId, 'Hello', 'client-1')

  expect(second).toEqual(first)
  expect(await landlordSocket.listEvents('message:new')).toHaveLength(1)
})

test('a stored message that is retried after a block is acknowledged', async () => {
  const { renter, landlord, renterSocket, conversationId } = await connectChat()
  const first = await renterSocket.send(conversationId, 'Hello', 'client-1')
  await landlord.api.put(`/me/blocks/${renter.id}`).expect(200)

  expect(await renterSocket.send(conversationId, 'Hello', 'client-1')).toEqual(first)
})

test('two senders can use the same clientMessageId', async () => {
  const { renterSocket, landlordSocket, conversationId, listBodies } = await connectChat()

  await renterSocket.send(conversationId, 'Hello', 'client-1')
  await landlordSocket.send(conversationId, 'Hi', 'client-1')

  expect(await listBodies()).toEqual(['Hello', 'Hi'])
})

test('messages emitted without awaiting acknowledgements keep their order', async () => {
  const { renterSocket, conversationId, listBodies } = await connectChat()
  const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`)

  await Promise.all(bodies.map((body) => renterSocket.send(conversationId, body)))

  expect(await listBodies()).toEqual(bodies)
})

test.each([
  ['markup and SQL', `<script>alert(1)</script> '); DROP TABLE messages; -- ??`],
  ['emoji, ñ and line breaks', 'Parañaque 🏠\n안녕'],
  ['4,000 characters', 'ñ'.repeat(4000)]
])('a message with %s is stored unchanged', async (_name, body) => {
  const { renterSocket, conversationId, listBodies } = await connectChat()

  await renterSocket.send(conversationId, body)

  expect(await listBodies()).toEqual([body])
})

test.each([
  ['an empty body', '', 'required'],
  ['only whitespace', ' \n\t\0', 'required'],
  ['4,001 characters', 'a'.repeat(4001), 'too_long'],
  ['a body that is not text', { text: 'Hello' }, 'invalid']
])('%s is refused and the socket stays up', async (_name, body, code) => {
  const { renterSocket, conversationId } = await connectChat()

  const acknowledgement = await renterSocket.send(conversationId, body)

  expect(acknowledgement).toMatchObject({ ok: false, fieldCodes: { body: code } })
  expect((await renterSocket.send(conversationId, 'Hello')).ok).toBe(true)
})

test('a flood is refused after 30 messages and the socket stays up', async () => {
  const { renterSocket, conversationId } = await connectChat()

  const acknowledgements = await Promise.all(
    Array.from({ length: 100 }, () => renterSocket.send(conversationId, 'Hello'))
  )

  expect(acknowledgements.filter(({ code }) => code === 'rate_limited')).toHaveLength(70)
  expect(renterSocket.socket.connected).toBe(true)
})

test('reading emits `read` to the sender with the remaining unread count', async () => {
  const { renter, renterSocket, landlordSocket, conversationId } = await connectChat()
  await createMessage(server, renter, conversationId, 'First')
  await createMessage(server, renter, conversationId, 'Second')

  await landlordSocket.socket.emitWithAck('message:read', { conversationId, sequence: 1 })

  expect(await renterSocket.listEvents('read')).toEqual([
    { conversationId, side: 'second', sequence: 1, unreadCount: 1 }
  ])
})

test.each([
  ['never moves back', [1, 0]],
  ['never passes the last message', [999]]
])('the read position %s', async (_name, sequences) => {
  const { renter, landlordSocket, conversationId } = await connectChat()
  await createMessage(server, renter, conversationId, 'Hello')

  for (const sequence of sequences) {
    await landlordSocket.socket.emitWithAck('message:read', { conversationId, sequence })
  }

  const { body } = await renter.api.get(`/conversations/${conversationId}`)
  expect(body.counterpartReadSequence).toBe(1)
})

test('a socket with an unknown token is refused', async () => {
  await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow('unauthenticated')
})

test("signing out disconnects that session's sockets", async () => {
  const { renter, renterSocket } = await connectChat()
  const disconnection = once(renterSocket.socket, 'disconnect')

  await renter.api.post('/auth/sign-out')

  expect((await disconnection)[0]).toBe('io server disconnect')
})

test("a password reset disconnects the user's sockets", async () => {
  const { renter, renterSocket } = await connectChat()
  const disconnection = once(renterSocket.socket, 'disconnect')
  const identifier = renter.email
  await server.api.post('/auth/reset', { identifier })
  await server.drainOutbox()
  const [code] = server.emails.findLast(({ to }) => to === identifier).text.match(/\d{6}/)

  await server.api.post('/auth/reset/confirm', { identifier, code, password: 'a new password' })

  expect((await disconnection)[0]).toBe('io server disconnect')
})
