import {
  createRoommate,
  createTestCommunity,
  createTestPost
} from '../../server/test/support/social.ts'
import { createModerator, createUser } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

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

test('a post that a renter reports reaches the moderators', async ({ app, server }) => {
  const author = await createUser(server, { name: 'Marco Salazar' })
  const { id } = await createTestCommunity(server)
  await createTestPost(server, id, author, { body: 'Send ₱500 to reserve' })
  await app.open({ user: await createUser(server), link: `/communities/${id}` })
  for (const name of ['Options for the post', 'Report post', 'Scam or fraud', 'Send report']) {
    await app.press(name)
  }
  await app.expectText('Report sent')

  const { body } = await (await createModerator(server)).api.get('/moderation/reports')
  expect(body.items).toMatchObject([{ content: 'Send ₱500 to reserve', reason: 'scam' }])
})
