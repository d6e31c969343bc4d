import { beforeEach, expect, test } from 'vitest'

import { replyTask } from '../../src/modules/assistant/replies.ts'
import { DAY_MS, HOUR_MS } from '../../src/rules/calendar.ts'
import { createFaq, CURFEW_FAQ, VISITORS_FAQ } from '../support/assistant.ts'
import { createListingChat, createMessage } from '../support/chat.ts'
import { createFakeAiReplier } from '../support/fakeAiReplier.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord } from '../support/users.ts'

const MONDAY_EVENING = '2027-01-11T20:00:00+08:00'
const NOTICE = "It's outside our office hours. Our staff are back on Tuesday at 9:00 AM."

const aiReplier = createFakeAiReplier()
const server = await startTestServer({
  dependencies: { aiReplier },
  environment: { AI_TIMEOUT_MS: '2000' }
})
beforeEach(() => aiReplier.reset())

async function createAssistedChat(overrides = {}) {
  const chat = await createListingChat(server, { aiEnabled: true, ...overrides })
  await createFaq(server, chat.landlord)
  return chat
}

async function createChatWithOfficeHours() {
  const chat = await createAssistedChat()
  const officeHours = [1, 2, 3, 4, 5].map((day) => ({ day, open: '09:00', close: '18:00' }))
  await chat.landlord.api.put(`/workspaces/${chat.landlord.workspaceId}/office-hours`, {
    officeHours
  })
  return chat
}

async function askQuestion(chat, question = 'may curfew po ba?') {
  const message = await createMessage(server, chat.renter, chat.conversationId, question)
  await server.drainOutbox()
  return message
}

function sendStaffReply(chat) {
  return createMessage(server, chat.landlord, chat.conversationId, 'Hello, this is Cora')
}

async function listReplies({ renter, conversationId }) {
  const { body } = await renter.api.get(`/conversations/${conversationId}/messages`, {
    afterSequence: 0
  })
  return body.items.filter(({ senderType }) => senderType === 'assistant')
}

async function listReplyTexts(chat) {
  return (await listReplies(chat)).map(({ body }) => body)
}

async function getFlagReason({ landlord, conversationId }) {
  const { body } = await landlord.api.get(`/conversations/${conversationId}`).expect(200)
  return body.flag?.reason ?? null
}

test('a curfew question is answered from the FAQ, which the reply names', async () => {
  const chat = await createAssistedChat()

  await askQuestion(chat)

  expect(await listReplies(chat)).toMatchObject([
    { body: CURFEW_FAQ.answer, sourceLabel: CURFEW_FAQ.question }
  ])
  expect(await getFlagReason(chat)).toBeNull()
})

test("a deposit question is answered from the listing's fields", async () => {
  const chat = await createAssistedChat({ depositPhp: 7600 })

  await askQuestion(chat, 'magkano po deposit?')

  expect(await listReplies(chat)).toMatchObject([
    { body: 'The deposit is ₱7,600.', sourceLabel: null }
  ])
})

test('an unsure assistant says that staff will reply, and flags the thread', async () => {
  const chat = await createAssistedChat()

  await askQuestion(chat, 'Can I bring my fridge?')

  expect(await listReplyTexts(chat)).toEqual(['A staff member will reply'])
  expect(await getFlagReason(chat)).toBe('unsure')
})

test.each([
  ['timeout', () => aiReplier.simulateTimeout()],
  ['rejection', () => aiReplier.setImplementation(() => Promise.reject(new Error('Status 500')))]
])('a replier %s sends nothing and flags the thread', async (_, configureReplier) => {
  const chat = await createAssistedChat()
  configureReplier()

  await askQuestion(chat)

  expect(await listReplies(chat)).toEqual([])
  expect(await getFlagReason(chat)).toBe('assistant_failed')
})

test('a property with the assistant off gets no reply', async () => {
  const chat = await createAssistedChat({ aiEnabled: false })

  await askQuestion(chat)

  expect(await listReplies(chat)).toEqual([])
})

test("the replier gets this property's FAQs and the workspace-wide ones, and no others", async () => {
  const chat = await createAssistedChat()
  const otherProperty = await createProperty(server, chat.landlord)
  await createFaq(server, chat.landlord, { ...VISITORS_FAQ, propertyId: chat.propertyId })
  await createFaq(server, chat.landlord, {
    question: 'Other listing?',
    propertyId: otherProperty.id
  })
  await createFaq(server, await createLandlord(server), { question: 'Other workspace?' })

  await askQuestion(chat)

  const questions = aiReplier.requests[0].faqs.map(({ question }) => question)
  expect(questions).toEqual([CURFEW_FAQ.question, VISITORS_FAQ.question])
})

test("the replier gets the participants' names to redact", async () => {
  const chat = await createAssistedChat()

  await askQuestion(chat)

  expect(aiReplier.requests[0].participantNames.toSorted()).toEqual(['Bea Santos', 'Cora Reyes'])
})

test('the assistant is silent for an hour after a staff reply', async () => {
  const chat = await createAssistedChat()
  await sendStaffReply(chat)
  server.clock.advance(HOUR_MS - 1)

  await askQuestion(chat)

  expect(await listReplies(chat)).toEqual([])
})

test('the assistant resumes an hour after a staff reply', async () => {
  const chat = await createAssistedChat()
  await sendStaffReply(chat)
  server.clock.advance(HOUR_MS)

  await askQuestion(chat)

  expect(await listReplyTexts(chat)).toEqual([CURFEW_FAQ.answer])
})

test('a reply is dropped when staff answer while the replier is working', async () => {
  const chat = await createAssistedChat()
  aiReplier.setImplementation(async () => {
    await sendStaffReply(chat)
    return { kind: 'answer', body: 'Too late', faqIds: [] }
  })

  await askQuestion(chat)

  expect(await listReplies(chat)).toEqual([])
})

test("a slow replier does not delay the renter's next message", async () => {
  const chat = await createAssistedChat()
  aiReplier.setImplementation(async () => {
    await createMessage(server, chat.renter, chat.conversationId, 'Thanks')
    return { kind: 'answer', body: 'Slow answer', faqIds: [] }
  })

  await askQuestion(chat)

  expect(await listReplies(chat)).toMatchObject([{ body: 'Slow answer', sequence: 3 }])
})

test.each(['Salamat po!', 'ok, thanks', '👍🏽'])('"%s" gets no reply', async (text) => {
  const chat = await createAssistedChat()

  await askQuestion(chat, text)

  expect(await listReplies(chat)).toEqual([])
})

test('a task that runs twice posts one reply', async () => {
  const chat = await createAssistedChat()
  const message = await askQuestion(chat)

  await replyTask.run(server.context, { ...chat, messageId: message.id })

  expect(await listReplyTexts(chat)).toEqual([CURFEW_FAQ.answer])
})

test('no notice is sent within office hours', async () => {
  const chat = await createChatWithOfficeHours()

  await askQuestion(chat)

  expect(await listReplyTexts(chat)).toEqual([CURFEW_FAQ.answer])
})

test('one closed period sends one notice, and every question is still answered', async () => {
  const chat = await createChatWithOfficeHours()
  server.clock.set(MONDAY_EVENING)
  await askQuestion(chat)
  server.clock.advance(10 * HOUR_MS)

  await askQuestion(chat)

  expect(await listReplyTexts(chat)).toEqual([CURFEW_FAQ.answer, NOTICE, CURFEW_FAQ.answer])
})

test('the next closed period sends a new notice', async () => {
  const chat = await createChatWithOfficeHours()
  server.clock.set(MONDAY_EVENING)
  await askQuestion(chat)
  server.clock.advance(DAY_MS)

  await askQuestion(chat)

  expect((await listReplyTexts(chat)).at(-1)).toBe(NOTICE.replace('Tuesday', 'Wednesday'))
})

test('a workspace without office hours sends no notice at night', async () => {
  const chat = await createAssistedChat()
  server.clock.set(MONDAY_EVENING)

  await askQuestion(chat)

  expect(await listReplyTexts(chat)).toEqual([CURFEW_FAQ.answer])
})

test('a preview answers while the assistant is off', async () => {
  const { landlord, propertyId } = await createAssistedChat({ aiEnabled: false })

  const { body } = await landlord.api.post(`/properties/${propertyId}/assistant-previews`, {
    question: 'curfew?'
  })

  expect(body).toEqual({
    outcome: 'answered',
    body: CURFEW_FAQ.answer,
    sourceLabel: CURFEW_FAQ.question
  })
})

test("a preview of another workspace's property is 404", async () => {
  const { renter, propertyId } = await createAssistedChat()

  const response = await renter.api.post(`/properties/${propertyId}/assistant-previews`, {
    question: 'curfew?'
  })

  expect(response.status).toBe(404)
})
