import { createProperty } from '../../server/test/support/properties.ts'
import {
  createRoommate,
  createTestCommunity,
  createTestPost
} from '../../server/test/support/social.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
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

test('a landlord joins a community, posts a listing and deletes the post', async ({
  app,
  page,
  server
}) => {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord)
  await createTestCommunity(server, { name: 'University Belt' })
  await app.open({ user: landlord, link: '/communities' })
  await app.press('University Belt')

  await app.press('Join and write a post')
  await app.fill('Your post', 'Three lower bunks are open.')
  await app.press('Attach a listing')
  await app.press(property.title)
  await app.press('Post')
  await app.expectText('Manila · 1 member')
  await expect(page.getByRole('button', { name: property.title })).toHaveCount(2)

  await app.press('Options for the post')
  await app.press('Delete post')
  await app.expectText('Delete this post?')
  await app.press('Delete post')
  await expect(page.getByText('Three lower bunks are open.')).toHaveCount(0)
})

test('blocking hides a match until it is lifted', async ({ app, server }) => {
  const user = await createRoommate(server)
  await createRoommate(server, {}, { name: 'Paolo Garcia' })
  await app.open({ user })
  for (const name of ['Roommates', 'Paolo G.', 'More options', 'Block Paolo G.']) {
    await app.press(name)
  }
  await app.expectText('Block Paolo G.?')
  await app.press('Block')
  await app.expectText('No matches yet')

  await app.open({ user, link: '/blocked-users' })
  await app.press('Unblock')
  await app.expectText('Unblock Paolo G.?')
  await app.press('Unblock')
  await app.expectText('No one is blocked')
  await app.press('Back')
  await app.press('Roommates')
  await app.expectText('You match on everything.')
})

test('a reported post leads to a suspension, which a moderator lifts', async ({ app, server }) => {
  const author = await createUser(server, { name: 'Marco Salazar' })
  const { id } = await createTestCommunity(server)
  await createTestPost(server, id, author, { body: 'Send ₱500 to reserve' })
  await app.open({ user: await createUser(server), link: `/communities/${id}` })
  for (const name of ['Options for the post', 'Report post', 'Scam or fraud', 'Send report']) {
    await app.press(name)
  }
  await app.expectText('Report sent')

  await app.open({ user: await createModerator(server), link: '/moderation/reports' })
  await app.expectText('Send ₱500 to reserve')
  await app.press('Suspend')
  await app.fill('Reason', 'Advance fee scam')
  await app.press('Suspend')
  await app.expectText('No open reports')
  await author.api.get('/me').expect(401)

  for (const name of ['Suspended', 'Lift', 'Lift suspension']) await app.press(name)
  await app.expectText('No suspended accounts')
})
