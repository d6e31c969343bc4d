import { setPlan } from '../../server/src/modules/workspaces/team.ts'
import { createLandlord, createMember } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

test('check 12: inviting on a solo plan prompts for enterprise', async ({ app, server }) => {
  await app.open({ user: await createLandlord(server) })
  await app.press('Account')
  await app.press('Workspace')

  await app.press('Invite a member')

  await app.expectText('Teams need the enterprise plan')
})

test('an invitation link survives sign-up and joins the team', async ({ app, page, server }) => {
  const admin = await createLandlord(server)
  await setPlan(server.context, admin.workspaceId, 'enterprise')
  await app.open({ user: admin, link: '/workspace' })
  await app.press('Invite a member')
  await app.fill('Email or mobile number', 'ramon@example.com')
  await app.press('Send invitation')
  await expect.poll(() => server.emails.length).toBe(1)
  await page.goto(server.emails[0].text.match(/http\S+/)[0])
  const appUrl = await page.getByRole('link', { name: 'Open in Pugad' }).getAttribute('href')

  await app.open({ link: appUrl.replace('pugad:/', '') })
  await app.press('Create account')
  await app.fill('Full name', 'Ramon Mendoza')
  await app.fill('Email or mobile number', 'ramon@example.com')
  await app.fill('Password', 'long enough')
  await app.press('Create account')
  await app.press('Join the team')

  await expect(page.getByRole('tab')).toContainText(['Listings', 'Pipeline', 'Inbox'])
  await expect(page.getByRole('tab', { name: 'Billing' })).toHaveCount(0)
})

test('a removed member loses the workspace at once', async ({ app, server }) => {
  const admin = await createLandlord(server)
  const agent = await createMember(server, admin.workspaceId, 'agent')
  await app.open({ user: agent, mode: 'managing', link: '/workspace' })
  await app.expectText('Members')

  await admin.api.delete(`/workspaces/${admin.workspaceId}/members/${agent.id}`)

  await app.expectText('My Rentals')
})
