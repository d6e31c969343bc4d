import { expect, test } from 'vitest'

import {
  flagConversation,
  getAssistantThread,
  postAutomatedMessage
} from '../../src/modules/chat/service.ts'
import { connectSocket, createListingChat, createMessage } from '../support/chat.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const question = 'Can I bring my fridge?'
const reply = { senderType: 'assistant', body: 'A staff member will reply', idempotencyKey: 'a' }

async function createQuestion() {
  const chat = await createListingChat(server)
  const { renter, landlord, conversationId } = chat
  const { id: messageId } = await createMessage(server, renter, conversationId, question)
  return {
    ...chat,
    flag: () => flagConversation(server.context, conversationId, { reason: 'unsure', messageId }),
    getFlag: async () => (await landlord.api.get(`/conversations/${conversationId}`)).body.flag
  }
}

test('a flag carries the unanswered question', async () => {
  const { flag, getFlag } = await createQuestion()

  await flag()

  expect(await getFlag()).toEqual({ reason: 'unsure', question })
})

test('a flag emits thread:flagged', async () => {
  const { landlord, conversationId, flag } = await createQuestion()
  const { listEvents } = await connectSocket(server, landlord)

  await flag()

  expect(await listEvents('thread:flagged')).toEqual([{ conversationId, reason: 'unsure' }])
})

test('the flagged filter lists only flagged conversations', async () => {
  const { landlord, propertyId, conversationId, flag } = await createQuestion()
  await (await createUser(server)).api.post(`/properties/${propertyId}/conversations`).expect(200)
  await flag()

  const query = { workspaceId: landlord.workspaceId, flaggedOnly: true }
  const { body } = await landlord.api.get('/conversations', query)

  expect(body.items).toMatchObject([{ id: conversationId, isFlagged: true }])
})

test("the staff's inbox quotes the unanswered question", async () => {
  const { landlord, conversationId, flag } = await createQuestion()
  await postAutomatedMessage(server.context, conversationId, reply)
  await flag()

  const { body } = await landlord.api.get('/conversations', { workspaceId: landlord.workspaceId })

  expect(body.items).toMatchObject([{ flaggedQuestion: question }])
})

test('a staff reply clears the flag', async () => {
  const { landlord, conversationId, flag, getFlag } = await createQuestion()
  await flag()

  await createMessage(server, landlord, conversationId, 'Yes')

  expect(await getFlag()).toBeNull()
})

test('an assistant reply keeps the flag', async () => {
  const { conversationId, flag, getFlag } = await createQuestion()
  await flag()

  await postAutomatedMessage(server.context, conversationId, reply)

  expect(await getFlag()).not.toBeNull()
})

test('a question that staff have already answered is not flagged', async () => {
  const { landlord, conversationId, flag, getFlag } = await createQuestion()
  await createMessage(server, landlord, conversationId, 'Yes')

  await flag()

  expect(await getFlag()).toBeNull()
})

test('a retried automated message is posted once', async () => {
  const { conversationId } = await createQuestion()

  await postAutomatedMessage(server.context, conversationId, reply)
  await postAutomatedMessage(server.context, conversationId, reply)

  const { recentMessages } = await getAssistantThread(server.context, conversationId)
  expect(recentMessages.map(({ author }) => author)).toEqual(['renter', 'assistant'])
})
