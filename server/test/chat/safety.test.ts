import { expect, test } from 'vitest'

import { publishEvent } from '../../src/events.ts'
import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { chatModule } from '../../src/modules/chat/module.ts'
import {
  getReportableMessage,
  postAutomatedMessage,
  removeMessage
} from '../../src/modules/chat/service.ts'
import { connectSocket, createListingChat, createMessage } from '../support/chat.ts'
import { createLease } from '../support/leases.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const paymentRequest = 'Send ₱500 sa GCash para ma-reserve bago viewing'

async function listMessages(user, conversationId) {
  return (await user.api.get(`/conversations/${conversationId}/messages`)).body.items
}

test.each([
  [paymentRequest, 'payment'],
  ['pakibigay yung OTP', 'otp'],
  ['Rent is ₱5,000, payable monthly', null],
  ['Viewing is free', null]
])('"%s" is delivered to the renter with caution %s', async (body, caution) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { listEvents } = await connectSocket(server, renter)

  await createMessage(server, landlord, conversationId, body)

  expect(await listEvents('message:new')).toMatchObject([{ body, caution }])
})

test('the sender does not see the caution', async () => {
  const { landlord, conversationId } = await createListingChat(server)

  await createMessage(server, landlord, conversationId, paymentRequest)

  expect(await listMessages(landlord, conversationId)).toMatchObject([{ caution: null }])
})

test.each([
  ['active', null],
  ['invited', 'payment']
])('with an %s lease, the caution is %s', async (status, caution) => {
  const { renter, landlord, propertyId, conversationId } = await createListingChat(server)
  await createLease(server, propertyId, renter, { status })

  await createMessage(server, landlord, conversationId, paymentRequest)

  expect(await listMessages(renter, conversationId)).toMatchObject([{ caution }])
})

test('an assistant reply that asks for money carries the caution', async () => {
  const { renter, conversationId } = await createListingChat(server)

  const reply = { senderType: 'assistant', body: paymentRequest, idempotencyKey: 'a' }
  await postAutomatedMessage(server.context, conversationId, reply)

  expect(await listMessages(renter, conversationId)).toMatchObject([{ caution: 'payment' }])
})

test('a non-participant cannot report a message', async () => {
  const { landlord, conversationId } = await createListingChat(server)
  const { id } = await createMessage(server, landlord, conversationId, 'Hello')
  const outsider = await createUser(server)

  const report = getReportableMessage(server.context, outsider.id, id)

  await expect(report).rejects.toMatchObject({ status: 404 })
})

test('a removed message keeps its sequence and loses its text', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  const { id } = await createMessage(server, landlord, conversationId, paymentRequest)

  await removeMessage(server.context, id)

  expect(await listMessages(renter, conversationId)).toMatchObject([
    { sequence: 1, body: '', caution: null, isRemoved: true }
  ])
})

async function createExchange() {
  const chat = await createListingChat(server)
  await createMessage(server, chat.renter, chat.conversationId, 'I am Bea')
  await createMessage(server, chat.landlord, chat.conversationId, 'Welcome')
  return chat
}

test("requesting deletion hides the renter's name from the inbox and the thread", async () => {
  const { renter, landlord, conversationId } = await createExchange()

  await setUserStatus(server.context, renter.id, 'deleting')

  const inbox = await landlord.api.get('/conversations', { workspaceId: landlord.workspaceId })
  const thread = await landlord.api.get(`/conversations/${conversationId}`)
  expect([inbox.body.items[0].title, thread.body.counterpart.name]).toEqual(['', ''])
})

test("erasure clears the user's message text and keeps the other side's", async () => {
  const { renter, landlord, conversationId } = await createExchange()

  await publishEvent(server.context, 'userErased', { userId: renter.id })

  const messages = await listMessages(landlord, conversationId)
  expect(messages.map(({ body }) => body)).toEqual(['Welcome', ''])
})

test('the data export holds only the messages that the user sent', async () => {
  const { renter } = await createExchange()

  const { messages } = await chatModule.exportUserData(server.context, renter.id)

  expect(messages.map(({ body }) => body)).toEqual(['I am Bea'])
})
