import { expect, test } from 'vitest'

import { flagConversation, removeMessage } from '../../src/modules/chat/service.ts'
import { connectSocket, createListingChat, createMessage } from '../support/chat.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'
import { createMember } from '../support/users.ts'

const server = await startTestServer()

async function listMessageNotifications(user) {
  await server.drainOutbox()
  const notifications = await listNotifications(server, user.id)
  return notifications.filter(({ category }) => category === 'messages')
}

test('a run of unread messages notifies once, with a link to the conversation', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)

  await createMessage(server, renter, conversationId, 'Hello')
  await createMessage(server, renter, conversationId, 'Available pa po?')

  expect(await listMessageNotifications(landlord)).toMatchObject([
    { title: 'Bea Santos', body: 'Hello', path: `/conversations/${conversationId}` }
  ])
})

test('a recipient who has the thread open is not notified', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { socket } = await connectSocket(server, landlord)
  await socket.emitWithAck('conversation:join', { conversationId })

  await createMessage(server, renter, conversationId, 'Hello')

  expect(await listMessageNotifications(landlord)).toEqual([])
})

test('a recipient who has left the thread is notified', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { socket } = await connectSocket(server, landlord)
  await socket.emitWithAck('conversation:join', { conversationId })
  await socket.emitWithAck('conversation:leave', { conversationId })

  await createMessage(server, renter, conversationId, 'Hello')

  expect(await listMessageNotifications(landlord)).toHaveLength(1)
})

test.each(['agent', 'viewer'])('an unassigned %s is not notified', async (role) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const member = await createMember(server, landlord.workspaceId, role)

  await createMessage(server, renter, conversationId, 'Hello')

  expect(await listMessageNotifications(member)).toEqual([])
})

test('a message with a caution is not quoted', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)

  await createMessage(server, landlord, conversationId, 'pakibigay yung OTP')

  expect(await listMessageNotifications(renter)).toMatchObject([{ body: 'Sent you a message' }])
})

test('reading a thread marks its notification as read', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await createMessage(server, landlord, conversationId, 'Hello')
  await server.drainOutbox()
  const { socket } = await connectSocket(server, renter)

  await socket.emitWithAck('message:read', { conversationId, sequence: 1 })

  expect((await renter.api.get('/me/notifications')).body.items).toMatchObject([{ isRead: true }])
})

test('removing a message deletes the notification that quotes it', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { id } = await createMessage(server, renter, conversationId, 'An insult')
  await server.drainOutbox()

  await removeMessage(server.context, id)

  expect(await listMessageNotifications(landlord)).toEqual([])
})

test("reading a thread clears it from the tray of the reader's other phone", async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await createMessage(server, landlord, conversationId, 'Hello')
  await server.drainOutbox()
  const { socket } = await connectSocket(server, renter)
  const otherPhone = await connectSocket(server, renter)

  await socket.emitWithAck('message:read', { conversationId, sequence: 1 })

  expect(await otherPhone.listEvents('notification:cleared')).toEqual([
    { path: `/conversations/${conversationId}` }
  ])
})

test("removing a message clears it from the recipient's tray", async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { id } = await createMessage(server, renter, conversationId, 'An insult')
  await server.drainOutbox()
  const phone = await connectSocket(server, landlord)

  await removeMessage(server.context, id)

  expect(await phone.listEvents('notification:cleared')).toEqual([
    { path: `/conversations/${conversationId}` }
  ])
})

test('a member who has the thread open is not notified of its flag', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { socket } = await connectSocket(server, landlord)
  await socket.emitWithAck('conversation:join', { conversationId })
  const { id: messageId } = await createMessage(server, renter, conversationId, 'May gym ba?')

  await flagConversation(server.context, conversationId, { reason: 'unsure', messageId })

  expect(await listMessageNotifications(landlord)).toEqual([])
})

test("a staff reply's notification names the member who sent it", async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const admin = await createMember(server, landlord.workspaceId, 'admin')

  await createMessage(server, admin, conversationId, 'Hello')

  expect(await listMessageNotifications(renter)).toMatchObject([{ title: admin.name }])
})
