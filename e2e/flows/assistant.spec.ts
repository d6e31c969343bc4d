import { createFaq, CURFEW_FAQ } from '../../server/test/support/assistant.ts'
import { createListingChat, createMessage } from '../../server/test/support/chat.ts'
import { createFakeAiReplier } from '../../server/test/support/fakeAiReplier.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import type { AppDriver } from '../support/appDriver.ts'
import { expect, test } from '../support/test.ts'

const aiReplier = createFakeAiReplier()

test.use({ serverOptions: { dependencies: { aiReplier }, environment: { AI_TIMEOUT_MS: '2000' } } })
test.beforeEach(() => aiReplier.reset())

async function sendQuestion(app: AppDriver, question: string): Promise<void> {
  await app.fill('Message', question)
  await app.press('Send')
}

test('acceptance check 10: the assistant answers a curfew question from the FAQ', async ({
  app,
  server
}) => {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord)
  await app.open({ user: landlord, link: '/assistant' })
  await app.press(`Assistant for ${property.title}`)
  await app.press(new RegExp(`^${property.title}`))
  await app.press('Add FAQ')
  await app.press('Curfew')
  await app.fill('Answer', CURFEW_FAQ.answer)
  await app.press('Save')
  await app.expectText('FAQ saved')

  await app.open({ user: await createUser(server), link: `/listings/${property.id}` })
  await app.press('Ask')
  await sendQuestion(app, 'may curfew po ba?')

  await app.expectText(CURFEW_FAQ.answer)
  await app.expectText('AI assistant · from FAQ “Is there a curfew?”')
})

test('acceptance check 10: a timeout flags the thread and sends no reply', async ({
  app,
  server
}) => {
  const { landlord, renter, conversationId } = await createListingChat(server, { aiEnabled: true })
  await createFaq(server, landlord)
  aiReplier.simulateTimeout()
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await sendQuestion(app, 'may curfew po ba?')
  await app.expectText(/· Sent/)

  await app.open({ user: landlord, link: `/conversations/${conversationId}` })

  await app.expectText('The assistant was unavailable and sent no reply.')
  const { body } = await renter.api.get(`/conversations/${conversationId}/messages`)
  expect(body.items).toMatchObject([{ senderType: 'user', body: 'may curfew po ba?' }])
})

test('an FAQ added from a flagged thread answers the question next time', async ({
  app,
  server
}) => {
  const question = 'Can I bring my fridge?'
  const { landlord, renter, conversationId } = await createListingChat(server, { aiEnabled: true })
  await createMessage(server, renter, conversationId, question)
  await app.open({ user: landlord, link: `/conversations/${conversationId}` })
  await app.press('Add FAQ')
  await app.fill('Answer', 'Yes, for ₱300 a month.')
  await app.press('Save')
  await app.expectText('FAQ saved')

  await createMessage(server, renter, conversationId, 'pwede po ba magdala ng ref?')

  await app.expectText(`AI assistant · from FAQ “${question}”`)
})

test('a new quick reply is listed', async ({ app, server }) => {
  await app.open({ user: await createLandlord(server), link: '/assistant' })
  await app.press('Quick replies')
  await app.press('Add quick reply')
  await app.fill('Name', 'Directions')
  await app.fill('Message', 'Turn left at the chapel.')

  await app.press('Save')

  await app.expectText('These appear above the message box')
  await app.expectText('Turn left at the chapel.')
})

test('edited office hours are stored', async ({ app, server }) => {
  const landlord = await createLandlord(server)
  await app.open({ user: landlord, link: '/assistant' })
  await app.press('Office hours')
  await app.press('Always open')
  await app.press('Monday closing time')
  await app.pickDate('12:30')

  await app.press('Save')

  await app.expectText('Answers renters, day and night')
  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/office-hours`)
  expect(body.officeHours[0]).toEqual({ day: 1, open: '09:00', close: '12:30' })
})
