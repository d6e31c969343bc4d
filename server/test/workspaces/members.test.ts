import { expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { createInquiry } from '../support/inquiries.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createUser } from '../support/users.ts'

const server = await startTestServer()

async function createTeam(memberRole) {
  const owner = await createLandlord(server)
  const member = await createMember(server, owner.workspaceId, memberRole)
  return { owner, member, path: `/workspaces/${owner.workspaceId}` }
}

async function getMemberships(user) {
  return (await user.api.get('/me')).body.workspaces
}

test('a created workspace is solo and owned by its creator', async () => {
  const user = await createUser(server)

  await user.api.post('/workspaces', { name: 'Taft Rooms' })

  expect(await getMemberships(user)).toMatchObject([
    { name: 'Taft Rooms', plan: 'solo', isOwner: true }
  ])
})

test('a plan in the body changes nothing', async () => {
  const { owner, path } = await createTeam('agent')

  await owner.api.patch(path, { name: 'Reyes Residences', plan: 'enterprise' })

  expect(await getMemberships(owner)).toMatchObject([{ name: 'Reyes Residences', plan: 'solo' }])
})

test("the member list has each agent's open count and no contact details", async () => {
  const { owner, member, path } = await createTeam('agent')
  const property = await createProperty(server, owner)
  await createInquiry(server, property.id, await createUser(server), { assigneeId: member.id })

  const { body, text } = await owner.api.get(`${path}/members`)

  expect(body.items.map(({ openInquiryCount }) => openInquiryCount)).toEqual([0, 1])
  expect(text).not.toContain(member.email)
})

test('the last admin cannot leave', async () => {
  const { owner, path } = await createTeam('agent')

  const response = await owner.api.delete(`${path}/membership`)

  expect([response.status, response.body.code]).toEqual([409, 'last_admin'])
})

test('the last admin cannot be demoted', async () => {
  const { owner, path } = await createTeam('agent')

  const response = await owner.api.patch(`${path}/members/${owner.id}`, { role: 'viewer' })

  expect([response.status, response.body.code]).toEqual([409, 'last_admin'])
})

test('another admin cannot remove the owner', async () => {
  const { owner, member, path } = await createTeam('admin')

  const response = await member.api.delete(`${path}/members/${owner.id}`)

  expect(response.body.code).toBe('owner_must_transfer')
})

test('a viewer can leave', async () => {
  const { member, path } = await createTeam('viewer')

  await member.api.delete(`${path}/membership`)

  expect(await getMemberships(member)).toEqual([])
})

test("a removed member's next request is refused", async () => {
  const { owner, member, path } = await createTeam('agent')

  await owner.api.delete(`${path}/members/${member.id}`)

  expect((await member.api.get(`${path}/members`)).status).toBe(404)
})

test('a transfer makes the member an owner and admin', async () => {
  const { owner, member, path } = await createTeam('viewer')

  await owner.api.put(`${path}/owner`, { userId: member.id })

  expect(await getMemberships(member)).toMatchObject([{ role: 'admin', isOwner: true }])
})

test("a transferred workspace that was never renamed takes the new owner's name", async () => {
  const { owner, member, path } = await createTeam('agent')

  await owner.api.put(`${path}/owner`, { userId: member.id })

  expect(await getMemberships(member)).toMatchObject([{ name: member.name }])
})

test('a transferred workspace keeps a name that was chosen for it', async () => {
  const { owner, member, path } = await createTeam('agent')
  await owner.api.patch(path, { name: 'Reyes Residences' })

  await owner.api.put(`${path}/owner`, { userId: member.id })

  expect(await getMemberships(member)).toMatchObject([{ name: 'Reyes Residences' }])
})

test('a landlord who gave away their only workspace can start another', async () => {
  const { owner, member, path } = await createTeam('agent')
  await owner.api.put(`${path}/owner`, { userId: member.id })
  await owner.api.delete(`${path}/membership`)

  const { body } = await owner.api.post('/me/roles', { role: 'landlord' })

  expect(body.workspaces).toMatchObject([{ name: owner.name, isOwner: true }])
})

test('only the owner can transfer', async () => {
  const { member, path } = await createTeam('admin')

  expect((await member.api.put(`${path}/owner`, { userId: member.id })).status).toBe(403)
})

test.each(['suspended', 'deleting'])('a %s member is listed as inactive', async (status) => {
  const { owner, member, path } = await createTeam('agent')
  await setUserStatus(server.context, member.id, status)

  const { body } = await owner.api.get(`${path}/members`)

  expect(body.items).toMatchObject([
    { user: { id: owner.id }, isInactive: false },
    { user: { id: member.id }, isInactive: true }
  ])
})

test('a member who is removed while suspended does not regain access', async () => {
  const { owner, member, path } = await createTeam('agent')
  await setUserStatus(server.context, member.id, 'suspended')

  await owner.api.delete(`${path}/members/${member.id}`).expect(200)
  await setUserStatus(server.context, member.id, 'active')

  const { body } = await owner.api.get(`${path}/members`)
  expect(body.items).toMatchObject([{ user: { id: owner.id } }])
})
