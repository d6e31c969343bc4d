import {
  createRoommate,
  createTestCommunity,
  createTestPost
} from '../../server/test/support/social.ts'
import { createModerator, createUser } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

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
