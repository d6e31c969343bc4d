import { createListingChat, createMessage } from '../../server/test/support/chat.ts'
import { expect, test } from '../support/test.ts'

test('a new message is pushed and listed, and opening it marks it read', async ({
  app,
  page,
  server
}) => {
  const { landlord, renter, conversationId } = await createListingChat(server)
  await app.open({ user: renter, link: '/notifications' })
  await app.expectText('No notifications yet')
  await expect.poll(() => server.context.io.sockets.sockets.size).toBe(1)
  const push = page.waitForEvent('console', (message) => message.text().startsWith('Notification:'))

  await createMessage(server, landlord, conversationId, 'See you on Saturday!')

  expect((await push).text()).toContain('See you on Saturday!')
  await app.press(/^Unread, .*See you on Saturday!/)
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible()
  await app.press('Back')
  await expect(page.getByRole('button', { name: /See you on Saturday!/ })).not.toHaveAccessibleName(
    /^Unread/
  )
})
