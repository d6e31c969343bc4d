import { createUser } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

test('notifications with content', async ({ app, page, t }) => {
  const { renter } = await app.seed()
  await app.open({ user: renter, link: '/notifications' })
  await app.expectText(t('notifications:markAllRead'))
  await app.capture('notifications/unread')

  await app.press(t('notifications:markAllRead'))
  await expect(page.getByText(t('notifications:markAllRead'))).toBeHidden()
  await app.capture('notifications/read')
})

test('notifications without permission', async ({ app, server, t }) => {
  await app.open({
    user: await createUser(server),
    link: '/notifications',
    deny: ['notifications']
  })
  await app.expectText(t('notifications:empty.title'))
  await app.capture('notifications/empty-denied')

  await app.press(t('notifications:empty.action'))
  await app.expectText(t('notifications:preferences.intro'))
  await app.capture('notifications/preferences')
})
