import { setUserStatus } from '../../server/src/modules/accounts/service.ts'
import { openDirectConversation, removeMessage } from '../../server/src/modules/chat/service.ts'
import { createFaq, CURFEW_FAQ } from '../../server/test/support/assistant.ts'
import { createListingChat, createMessage } from '../../server/test/support/chat.ts'
import { createLandlord, createMember, createUser } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

test('the sample inboxes and a flagged thread', async ({ app, t }) => {
  const { renter, landlord } = await app.seed()
  await app.open({ user: renter })
  await app.press(t('tabs.Inbox'))
  await app.expectText('Saturday at 1:30')
  await app.capture('chat/inbox-renter')

  await app.open({ user: landlord, mode: 'managing' })
  await app.press(t('tabs.Inbox'))
  await app.expectText('Second semester')
  await app.capture('chat/inbox-staff')
  await app.press(t('chat:inbox.flagged'))
  await app.capture('chat/inbox-flagged')
  await app.press('Ana Lopez')
  await app.expectText(t('chat:flag.unsure'))
  await app.capture('chat/thread-flagged')
  await app.press(t('actions.more'))
  await app.capture('chat/thread-menu')
})

test('empty inboxes', async ({ app, server, t }) => {
  await app.open({ user: await createUser(server) })
  await app.press(t('tabs.Inbox'))
  await app.expectText(t('chat:inbox.empty.renterMessage'))
  await app.capture('chat/inbox-empty')

  await app.open({ user: await createLandlord(server), mode: 'managing' })
  await app.press(t('tabs.Inbox'))
  await app.press(t('chat:inbox.flagged'))
  await app.expectText(t('chat:inbox.noFlags.title'))
  await app.capture('chat/inbox-no-flags')
})

test('a new thread, its cautions and blocking', async ({ app, server, t }) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await app.expectText(t('chat:introduction.renterTitle'))
  await app.capture('chat/thread-empty')

  await app.press(t('chat:suggestions.availability'))
  await app.press(t('chat:composer.send'))
  await app.expectText(`· ${t('chat:status.sent')}`)
  await createMessage(
    server,
    landlord,
    conversationId,
    'Send ₱500 sa GCash para ma-reserve bago viewing'
  )
  await createMessage(server, landlord, conversationId, 'pakibigay yung OTP')
  await app.expectText(t('chat:caution.otp.title'))
  await app.capture('chat/thread-cautions')

  await app.press(t('actions.more'))
  await app.press(t('chat:menu.block'))
  await app.press(t('chat:menu.block'))
  await app.expectText(t('chat:restriction.blocked_by_you'))
  await app.capture('chat/thread-blocked')
})

test('sending, offline and failed messages', async ({ app, page, server, t }) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await createMessage(
    server,
    renter,
    conversationId,
    'Ito po ba yun? https://example.com/maps/place/DapitanStreetSampalocManila?zoom=17'
  )
  const { id } = await createMessage(server, landlord, conversationId, 'Removed by a moderator')
  await removeMessage(server.context, id)
  let isSocketRefused = true
  await page.routeWebSocket(/socket\.io/, (route) =>
    isSocketRefused ? route.close() : void route.connectToServer()
  )
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await app.fill(t('chat:composer.label'), 'Can I view it on Saturday?')
  await app.press(t('chat:composer.send'))
  await app.expectText(t('chat:status.sending'))
  await app.capture('chat/thread-sending')

  await app.setOffline(true)
  await app.fill(t('chat:composer.label'), 'Around 1:30 po sana')
  await app.press(t('chat:composer.send'))
  await app.expectText(t('offline.toastTitle'))
  await app.capture('chat/thread-offline')

  await setUserStatus(server.context, landlord.id, 'suspended')
  isSocketRefused = false
  await app.setOffline(false)
  await app.expectText(t('chat:status.failed'))
  await app.expectText(t('chat:restriction.closed'))
  await expect(page.getByText(t('offline.toastTitle'))).not.toBeInViewport()
  await app.capture('chat/thread-failed')
})

test('read-only and unavailable threads', async ({ app, server, t }) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await createMessage(server, renter, conversationId, 'Good morning po! May lower bunk pa po ba?')
  await createMessage(server, landlord, conversationId, 'Meron pa, Bea. Dalawa pa ang bakante.')
  await createMessage(server, renter, conversationId, 'Salamat po! Magbu-book po ako ng viewing.')
  const link = `/conversations/${conversationId}`
  const viewer = await createMember(server, landlord.workspaceId, 'viewer')
  await app.open({ user: viewer, mode: 'managing', link })
  await app.expectText('Salamat po!')
  await app.capture('chat/thread-viewer')

  await app.open({ user: await createUser(server), link })
  await app.expectText(t('unavailable.title'))
  await app.capture('chat/thread-unavailable')
})

test('a renter talks to the assistant outside office hours', async ({
  app,
  page,
  server,
  t,
  language
}) => {
  const { renter, landlord, conversationId } = await createListingChat(server, { aiEnabled: true })
  await createFaq(server, landlord)
  const day = (new Date().getUTCDay() + 3) % 7
  await landlord.api.put(`/workspaces/${landlord.workspaceId}/office-hours`, {
    officeHours: [{ day, open: '09:00', close: '18:00' }]
  })
  await renter.api.patch('/me', { language })
  await createMessage(server, renter, conversationId, 'Hi po! May curfew po ba?')
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await app.expectText('9:00 AM.')
  await app.capture('chat/thread-assistant')

  await page.getByText(CURFEW_FAQ.answer).click({ delay: 800 })
  await app.expectText(t('chat:message.report'))
  await app.capture('chat/message-menu')
  await app.press(t('actions.close'))

  await app.fill(t('chat:composer.label'), 'Magandang gabi po. '.repeat(212))
  await app.capture('chat/thread-too-long')
})

test('a conversation between roommates', async ({ app, server }) => {
  const renter = await createUser(server)
  const roommate = await createUser(server, { name: 'Ma. Niña Concepcion Dela Peña-Villanueva' })
  const conversationId = await openDirectConversation(server.context, renter.id, roommate.id)
  await createMessage(server, roommate, conversationId, 'Hi Bea! Taga-UST ka rin? 😊')
  await createMessage(server, renter, conversationId, 'Oo, nursing!')
  await createMessage(server, renter, conversationId, 'Looking for a room near España by February.')
  await createMessage(server, roommate, conversationId, 'Same! Tara, sabay tayong mag-viewing.')
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await app.expectText('sabay tayong')
  await app.capture('chat/thread-direct')
})
