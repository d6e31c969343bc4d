import { expect, test } from 'vitest'

import { setPlan } from '../../src/modules/workspaces/team.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()

function inviteAgent(admin) {
  const body = { identifier: 'ramon@example.com', role: 'agent' }
  return admin.api.post(`/workspaces/${admin.workspaceId}/member-invitations`, body)
}

async function createInvitation() {
  const admin = await createLandlord(server)
  await setPlan(server.context, admin.workspaceId, 'enterprise')
  return { admin, ...(await inviteAgent(admin)).body }
}

async function acceptAsNewUser(token) {
  return (await createUser(server)).api.post('/member-invitations/accept', { token })
}

async function getStatus(token) {
  return (await server.api.get(`/member-invitations/${token}`)).body.status
}

test('a solo workspace cannot invite', async () => {
  const response = await inviteAgent(await createLandlord(server))

  expect([response.status, response.body.code]).toEqual([403, 'enterprise_plan_required'])
})

test('the recipient is emailed the link', async () => {
  const { url } = await createInvitation()

  await server.drainOutbox()

  expect(server.emails).toContainEqual(
    expect.objectContaining({ to: 'ramon@example.com', text: expect.stringContaining(url) })
  )
})

test('accepting grants the invited role', async () => {
  const { admin, token } = await createInvitation()
  const user = await createUser(server)

  await user.api.post('/member-invitations/accept', { token })

  expect((await user.api.get('/me')).body.workspaces).toMatchObject([
    { id: admin.workspaceId, role: 'agent' }
  ])
})

test('of two users accepting at once, one joins', async () => {
  const { token } = await createInvitation()

  const responses = await Promise.all([acceptAsNewUser(token), acceptAsNewUser(token)])

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('an invitation expires after 14 days', async () => {
  const { token } = await createInvitation()

  server.clock.advance(14 * DAY_MS)

  expect(await getStatus(token)).toBe('expired')
  expect((await acceptAsNewUser(token)).status).toBe(409)
})

test('a revoked invitation cannot be accepted', async () => {
  const { admin, id, token } = await createInvitation()

  await admin.api.delete(`/workspaces/${admin.workspaceId}/member-invitations/${id}`)

  expect((await acceptAsNewUser(token)).status).toBe(409)
})

test('inviting the same person again revokes the earlier link', async () => {
  const { admin, token } = await createInvitation()

  await inviteAgent(admin)

  expect(await getStatus(token)).toBe('revoked')
})

test('a workspace that dropped to solo gains no member', async () => {
  const { admin, token } = await createInvitation()

  await setPlan(server.context, admin.workspaceId, 'solo')

  expect((await acceptAsNewUser(token)).body.code).toBe('enterprise_plan_required')
})

test('the web page shows the workspace name as text', async () => {
  const { admin, token } = await createInvitation()
  await admin.api.patch(`/workspaces/${admin.workspaceId}`, { name: '<script>A & B' })

  const { text } = await server.api.get(`/invite/member/${token}`)

  expect(text).toContain('<h1>&lt;script&gt;A &amp; B</h1>')
})
