import type { Page } from '@playwright/test'

import { connectSocket, createListingChat, createMessage } from '../../server/test/support/chat.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import type { AppDriver } from '../support/appDriver.ts'
import { startEchoServer } from '../support/appModules.ts'
import { expect, test } from '../support/test.ts'

async function sendText(app: AppDriver, text: string): Promise<void> {
  await app.fill('Message', text)
  await app.press('Send')
}

/** Refuses the app's socket until `restore` is called. HTTP requests still work. */
async function refuseSockets(page: Page): Promise<{ restore: () => void }> {
  let isRefusing = true
  await page.routeWebSocket(/socket\.io/, (route) =>
    isRefusing ? route.close() : void route.connectToServer()
  )
  return { restore: () => void (isRefusing = false) }
}

test('Ask opens a thread in which the renter and the landlord talk', async ({ app, server }) => {
  const [landlord, renter] = await Promise.all([createLandlord(server), createUser(server)])
  const property = await createProperty(server, landlord)
  const staff = await connectSocket(server, landlord)
  await app.open({ user: renter, link: `/listings/${property.id}` })

  await app.press('Ask')
  await sendText(app, '<b>Available pa po?</b>')
  await app.expectText(/· Sent/)
  const [{ conversationId }] = await staff.listEvents('message:new')
  await staff.socket.emitWithAck('message:read', { conversationId, sequence: 1 })
  await staff.send(conversationId, 'Yes po!')

  await app.expectText('<b>Available pa po?</b>')
  await app.expectText(/· Read/)
  await app.expectText('Yes po!')
})

test('the tab badge counts a new message and clears once it is read', async ({
  app,
  page,
  server
}) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await app.open({ user: renter })
  const inboxTab = page.getByRole('tab', { name: /Inbox/ })
  await inboxTab.click()

  await createMessage(server, landlord, conversationId, 'See you on Saturday!')
  await expect(inboxTab).toContainText('1')
  await app.press(/See you on Saturday!/)
  await app.press('Back')

  await expect(inboxTab).not.toContainText('1')
})

test('a queued message survives an app restart and is stored once', async ({
  app,
  page,
  server
}) => {
  const { renter, conversationId } = await createListingChat(server)
  const sockets = await refuseSockets(page)
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await sendText(app, 'Hello')
  await app.expectText('Sending…')

  await app.restart()
  sockets.restore()
  await app.press('Inbox')

  await app.expectText('You: Hello')
  const { body } = await renter.api.get(`/conversations/${conversationId}/messages`)
  expect(body.items).toHaveLength(1)
})

test('a draft survives an app restart', async ({ app, server }) => {
  const { renter, conversationId } = await createListingChat(server)
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await app.fill('Message', 'Is water included')

  await app.restart()
  await app.press('Inbox')

  await app.expectText('Draft: Is water included')
})

test('a long thread opens at its end and pages back to its start', async ({
  app,
  page,
  server
}) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  for (let index = 1; index <= 130; index++) {
    await createMessage(server, index % 3 ? landlord : renter, conversationId, `Line ${index}.`)
  }
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await expect(page.getByText('Line 130.')).toBeInViewport()
  await page.mouse.move(200, 400)

  await expect(async () => {
    await page.mouse.wheel(0, -1500)
    await expect(page.getByText('Line 1.')).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [0], timeout: 30_000 })
})

test('the last message stays in view when the thread loses height, as to a keyboard', async ({
  app,
  page,
  server
}) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  for (let index = 1; index <= 30; index++) {
    await createMessage(server, landlord, conversationId, `Line ${index}.`)
  }
  await app.open({ user: renter, link: `/conversations/${conversationId}` })
  await expect(page.getByText('Line 30.')).toBeInViewport()

  await page.setViewportSize({ width: 390, height: 500 })

  await expect(page.getByText('Line 30.')).toBeInViewport({ ratio: 1 })
})

test('blocking from a thread stops the other side from sending', async ({ app, server }) => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await app.open({ user: renter, link: `/conversations/${conversationId}` })

  await app.press('More options')
  await app.press('Block')
  await app.press('Block')

  await app.expectText('You blocked this person')
  const { send } = await connectSocket(server, landlord)
  expect(await send(conversationId, 'Hello')).toMatchObject({ code: 'conversation_closed' })
})

test('the echo stand-in returns a message from the other side', async () => {
  const echoServer = await startEchoServer()
  const { socket, send } = await connectSocket(echoServer, { token: '' })
  const received: unknown[] = []
  socket.on('message:new', (message) => received.push(message))

  await send('conversation-1', 'Hello')

  await expect
    .poll(() => received)
    .toMatchObject([
      { sequence: 1, side: 'first', body: 'Hello' },
      { sequence: 2, side: 'second', body: 'Hello' }
    ])
  await echoServer.stop()
})
