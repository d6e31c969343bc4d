import { createLandlord } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

test('acceptance check 12: inviting on a solo plan prompts for enterprise', async ({
  app,
  server
}) => {
  await app.open({ user: await createLandlord(server) })
  await app.press('Account')
  await app.press('Workspace')

  await app.press('Invite a member')

  await app.expectText('Teams need the enterprise plan')
})
