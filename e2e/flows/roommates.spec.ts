import { createRoommate } from '../../server/test/support/social.ts'
import { createUser } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

test('acceptance 8: cleanliness 5 and 3, where only smoking differs, scores 50', async ({
  app,
  page,
  server,
  t
}) => {
  await createRoommate(server, { cleanliness: 3, smoking: true }, { name: 'Paolo Garcia' })
  await app.open({ user: await createUser(server) })
  await app.press('Roommates')
  await app.press('Get started')

  for (const name of ['Early', 'Spotless', 'Continue', 'Non-smoker', 'No pets', 'Rarely']) {
    await app.press(name)
  }
  await app.press('Continue')
  await app.press(t('explore:city.choose'))
  await page.getByRole('dialog').getByRole('textbox').fill('Manila')
  await app.press(/^Manila/)
  await app.fill('Minimum', '₱3,000')
  await app.fill('Maximum', '5 000')
  await app.press('Continue')
  await app.press('See my matches')

  await app.expectText('Paolo G.')
  await expect(page.getByRole('img', { name: 'Match score 50' })).toBeVisible()
  await app.expectText('Less tidy than you. Smokes.')
})

test('an accepted request opens a chat', async ({ app, page, server }) => {
  const sender = await createRoommate(server, {}, { name: 'Bea Santos' })
  const recipient = await createRoommate(server, {}, { name: 'Ana Lopez' })
  await app.open({ user: sender })
  await app.press('Roommates')
  await app.press('Connect')
  await app.expectText('Requested')

  await app.open({ user: recipient, link: '/roommate-requests' })
  await app.press('Accept')

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible()
})
