import { expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { openDirectConversation } from '../../src/modules/chat/service.ts'
import { connectSocket, createListingChat, createMessage } from '../support/chat.ts'
import { createInquiry } from '../support/inquiries.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createUser } from '../support/users.ts'

const server = await startTestServer()

async function createTeamChat(role, { isAssigned = false } = {}) {
  const chat = await createListingChat(server)
  const member = await createMember(server, chat.landlord.workspaceId, role)
  if (isAssigned) {
    await createInquiry(server, chat.propertyId, chat.renter, { assigneeId: member.id })
  }
  return { ...chat, member, memberSocket: await connectSocket(server, member) }
}

async function listInboxIds({ api, workspaceId }) {
  const { body } = await api.get('/conversations', { workspaceId }).expect(200)
  return body.items.map(({ id }) => id)
}

const outsiders = [
  ['another renter', () => createUser(server)],
  ["another workspace's admin", () => createLandlord(server)],
  ['an unassigned agent', ({ landlord }) => createMember(server, landlord.workspaceId, 'agent')]
]

test.each(outsiders)('%s cannot join, read or send', async (_name, createOutsider) => {
  const { conversationId, ...chat } = await createListingChat(server)
  const outsider = await createOutsider(chat)
  const { socket, send } = await connectSocket(server, outsider)

  const results = [
    await socket.emitWithAck('conversation:join', { conversationId }),
    await socket.emitWithAck('message:read', { conversationId, sequence: 1 }),
    await send(conversationId, 'Hello'),
    (await outsider.api.get(`/conversations/${conversationId}`)).body,
    (await outsider.api.get(`/conversations/${conversationId}/messages`)).body,
    (await outsider.api.post(`/inquiries/${chat.inquiryId}/conversation`)).body
  ]

  expect(results.map(({ code }) => code)).toEqual(results.map(() => 'not_found'))
})

test.each(outsiders)('%s receives no message:new', async (_name, createOutsider) => {
  const chat = await createListingChat(server)
  const outsiderSocket = await connectSocket(server, await createOutsider(chat))

  await createMessage(server, chat.renter, chat.conversationId, 'Hello')

  expect(await outsiderSocket.listEvents('message:new')).toEqual([])
})

test("a non-member cannot list a workspace's inbox", async () => {
  const { renter, landlord } = await createListingChat(server)

  const response = await renter.api.get('/conversations', { workspaceId: landlord.workspaceId })

  expect(response.status).toBe(404)
})

test('an agent lists only the conversations assigned to them', async () => {
  const { member, propertyId, conversationId } = await createTeamChat('agent', { isAssigned: true })
  await (await createUser(server)).api.post(`/properties/${propertyId}/conversations`).expect(200)

  expect(await listInboxIds(member)).toEqual([conversationId])
})

test("an agent's unread count leaves out unassigned conversations", async () => {
  const { member, renter, conversationId } = await createTeamChat('agent')
  await createMessage(server, renter, conversationId, 'Hello')

  const { body } = await member.api.get('/inbox/counts', { workspaceId: member.workspaceId })

  expect(body.unreadCount).toBe(0)
})

test("an agent loses the conversation when the renter's next inquiry is not theirs", async () => {
  const { member, renter, propertyId } = await createTeamChat('agent', { isAssigned: true })
  await createInquiry(server, propertyId, renter, { stage: 'declined' })

  await createInquiry(server, propertyId, renter)

  expect(await listInboxIds(member)).toEqual([])
})

test('an agent lists a conversation that was opened after the assignment', async () => {
  const { member, propertyId } = await createTeamChat('agent')
  const renter = await createUser(server)
  await createInquiry(server, propertyId, renter, { assigneeId: member.id })

  const { body } = await renter.api.post(`/properties/${propertyId}/conversations`).expect(200)

  expect(await listInboxIds(member)).toEqual([body.id])
})

test('an agent who was a viewer in between does not regain the conversation', async () => {
  const { member, landlord } = await createTeamChat('agent', { isAssigned: true })
  const path = `/workspaces/${landlord.workspaceId}/members/${member.id}`
  await landlord.api.patch(path, { role: 'viewer' }).expect(200)

  await landlord.api.patch(path, { role: 'agent' }).expect(200)

  expect(await listInboxIds(member)).toEqual([])
})

test('the assigned agent replies under their own name', async () => {
  const { memberSocket, conversationId } = await createTeamChat('agent', { isAssigned: true })

  const { message } = await memberSocket.send(conversationId, 'Hello')

  expect(message).toMatchObject({ side: 'second', senderName: 'Ramon Mendoza' })
})

test('a viewer lists every conversation', async () => {
  const { member, conversationId } = await createTeamChat('viewer')

  expect(await listInboxIds(member)).toEqual([conversationId])
})

test('a viewer cannot send', async () => {
  const { memberSocket, conversationId } = await createTeamChat('viewer')

  expect((await memberSocket.send(conversationId, 'Hello')).code).toBe('forbidden')
})

test("a viewer cannot clear the team's unread count", async () => {
  const { memberSocket, conversationId } = await createTeamChat('viewer')

  const { socket } = memberSocket
  const { code } = await socket.emitWithAck('message:read', { conversationId, sequence: 1 })

  expect(code).toBe('forbidden')
})

test.each([
  [
    'unassigned',
    ({ landlord, inquiryId }) =>
      landlord.api.put(`/inquiries/${inquiryId}/assignee`, { assigneeId: null })
  ],
  [
    'removed',
    ({ landlord, member }) =>
      landlord.api.delete(`/workspaces/${landlord.workspaceId}/members/${member.id}`)
  ]
])('a connected agent who is %s gets no further message:new', async (_name, revokeAccess) => {
  const chat = await createTeamChat('agent', { isAssigned: true })
  const { renter, memberSocket, conversationId } = chat
  await memberSocket.socket.emitWithAck('conversation:join', { conversationId })
  await createMessage(server, renter, conversationId, 'Before')

  await revokeAccess(chat).expect(200)
  await createMessage(server, renter, conversationId, 'After')

  expect(await memberSocket.listEvents('message:new')).toMatchObject([{ body: 'Before' }])
  expect((await memberSocket.send(conversationId, 'Hello')).code).toBe('not_found')
})

function blockUser(blocker, blocked) {
  return blocker.api.put(`/me/blocks/${blocked.id}`).expect(200)
}

test('a block stops direct messages in both directions', async () => {
  const users = await Promise.all([createUser(server), createUser(server)])
  const conversationId = await openDirectConversation(server.context, users[0].id, users[1].id)
  await blockUser(users[0], users[1])

  for (const user of users) {
    const { send } = await connectSocket(server, user)
    expect((await send(conversationId, 'Hello')).code).toBe('conversation_closed')
  }
})

test("a renter who blocks the owner gets no message from the owner's staff", async () => {
  const { renter, landlord, memberSocket, conversationId } = await createTeamChat('admin')

  await blockUser(renter, landlord)

  expect((await memberSocket.send(conversationId, 'Hello')).code).toBe('conversation_closed')
})

test('only the blocker is told that a block closed the conversation', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await blockUser(landlord, renter)

  const path = `/conversations/${conversationId}`

  expect((await landlord.api.get(path)).body.sendRestriction).toBe('blocked_by_you')
  expect((await renter.api.get(path)).body.sendRestriction).toBe('closed')
})

test('a blocked renter cannot Ask', async () => {
  const { landlord, propertyId } = await createListingChat(server)
  const renter = await createUser(server)
  await blockUser(landlord, renter)

  const { body } = await renter.api.post(`/properties/${propertyId}/conversations`)

  expect(body.code).toBe('conversation_closed')
})

test('a suspended user cannot be messaged', async () => {
  const { renter, memberSocket, conversationId } = await createTeamChat('admin')

  await setUserStatus(server.context, renter.id, 'suspended')

  expect((await memberSocket.send(conversationId, 'Hello')).code).toBe('conversation_closed')
})
