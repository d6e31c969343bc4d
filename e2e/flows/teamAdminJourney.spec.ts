import { createInquiry } from '../../server/test/support/inquiries.ts'
import { runOperatorCommand } from '../../server/test/support/operator.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createUser, TEST_PASSWORD } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

const WORKSPACE_NAME = 'Katipunan Studios'

async function listMemberships(user) {
  return (await user.api.get('/me')).body.workspaces
}

test('a team admin builds a team, assigns work and hands over', async ({ app, page, server }) => {
  const ramon = await createUser(server, { name: 'Ramon Mendoza' })
  const vicky = await createUser(server, { name: 'Vicky Tan' })

  /** Presses a control, and returns the response body of the POST request that it sends. */
  async function pressAndReadResponse(controlName, path) {
    const response = page.waitForResponse(
      (candidate) => candidate.url().endsWith(path) && candidate.request().method() === 'POST'
    )
    await app.press(controlName)
    return (await response).json()
  }

  async function inviteAndAccept(user, roleName) {
    await app.press('Invite a member')
    await app.fill('Email or mobile number', user.email)
    await app.press(roleName)
    await app.press('Send invitation')
    await app.press('Done')
    await app.expectText(user.email)
    const findEmail = () => server.emails.find(({ to }) => to === user.email)
    await expect.poll(findEmail).toBeDefined()
    const [, token] = findEmail().text.match(/invite\/member\/(\S+)/)
    await user.api.post('/member-invitations/accept', { token }).expect(200)
    await app.expectText(user.name)
  }

  const admin = await test.step('sign up', async () => {
    await app.open()
    await app.press('Create account')
    await app.press("I'm a landlord")
    await app.fill('Full name', 'Andrea Lim')
    await app.fill('Email or mobile number', 'andrea@example.com')
    await app.fill('Password', TEST_PASSWORD)
    const { user } = await pressAndReadResponse('Create account', '/auth/sign-up')
    await app.expectText('No listings yet')
    return user
  })

  const workspaceId = await test.step('create the workspace', async () => {
    for (const name of ['Account', 'Workspace', 'Switch', 'New workspace']) await app.press(name)
    await app.fill('Workspace name', WORKSPACE_NAME)
    const { id } = await pressAndReadResponse('Save', '/workspaces')
    await app.expectText(WORKSPACE_NAME)
    return id
  })
  const workspacePath = `/workspaces/${workspaceId}`

  await test.step('meet the enterprise prompt, and get the plan from the operator', async () => {
    await app.press('Invite a member')
    await app.expectText('Teams need the enterprise plan')

    await runOperatorCommand(server, 'set-plan', workspaceId, 'enterprise')
    await app.restart()

    await app.press('Account')
    await app.press('Workspace')
    await app.expectText(/^Enterprise plan$/)
  })

  await test.step('invite staff', async () => {
    await inviteAndAccept(ramon, 'Viewer')
    await inviteAndAccept(vicky, 'Agent')

    expect(await listMemberships(ramon)).toMatchObject([{ name: WORKSPACE_NAME, role: 'viewer' }])
  })

  await test.step('change a role', async () => {
    await app.press(ramon.name)
    await app.press(/^Agent$/)

    await expect.poll(() => listMemberships(ramon)).toMatchObject([{ role: 'agent' }])
  })

  await test.step('add a quick reply', async () => {
    await app.press('Quick replies')
    await app.press('Add quick reply')
    await app.fill('Name', 'Directions')
    await app.fill('Message', 'Turn left at the chapel.')
    await app.press('Save')
    await app.expectText('These appear above the message box')
    await app.press('Back')

    expect((await ramon.api.get(`${workspacePath}/templates`)).body.items).toMatchObject([
      { title: 'Directions', body: 'Turn left at the chapel.' }
    ])
  })

  await test.step('set office hours', async () => {
    await app.press('Office hours')
    await app.press('Always open')
    await app.press('Monday closing time')
    await app.pickDate('12:30')
    await app.press('Save')
    await app.expectText('Your role: Owner')

    const { officeHours } = (await ramon.api.get(`${workspacePath}/office-hours`)).body
    expect(officeHours[0]).toEqual({ day: 1, open: '09:00', close: '12:30' })
  })

  const property = await createProperty(server, { id: admin.id, workspaceId })
  const inquiry = await createInquiry(server, property.id, await createUser(server))
  const inquiryPath = `/inquiries/${inquiry.id}`

  await test.step('assign an inquiry', async () => {
    for (const name of ['Back', 'Back', 'Pipeline', 'Assign Bea Santos', ramon.name]) {
      await app.press(name)
    }
    await app.expectText(`Assigned to ${ramon.name}`)

    expect((await ramon.api.get(inquiryPath)).status).toBe(200)
    expect((await vicky.api.get(inquiryPath)).status).toBe(404)
  })

  await test.step('remove a member', async () => {
    await app.press('Account')
    await app.press('Workspace')
    await app.expectText('Agent · 1 open inquiry')
    await app.press(ramon.name)
    await app.press('Remove from team')
    await app.expectText(`Remove ${ramon.name}?`)
    await app.press('Remove from team')

    await expect.poll(() => listMemberships(ramon)).toEqual([])
  })

  await test.step('transfer the workspace and leave', async () => {
    await app.press(vicky.name)
    await app.press('Transfer ownership')
    await app.expectText(`Make ${vicky.name} the owner?`)
    await app.press('Transfer ownership')
    await app.expectText('Your role: Admin')
    await app.press('Leave workspace')
    await app.expectText(`Leave ${WORKSPACE_NAME}?`)
    await app.press('Leave workspace')
    await app.press('Listings')
    await app.expectText('No listings yet')

    expect((await vicky.api.get(`${workspacePath}/members`)).body.items).toMatchObject([
      { user: { id: vicky.id }, role: 'admin', isOwner: true }
    ])
    expect((await vicky.api.get(inquiryPath)).body.assignee).toBeNull()
  })
})
