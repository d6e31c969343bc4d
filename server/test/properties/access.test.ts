import { describe, expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { createLease } from '../support/leases.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createModerator, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)

describe('a published property', () => {
  test('is readable without a session', async () => {
    const { id, photos } = await createProperty(server, landlord, {
      pricePhp: 3800,
      depositPhp: 7600
    })
    const { body } = await server.api.get(`/properties/${id}`).expect(200)
    expect(body).toMatchObject({ city: 'Manila', photos, moveInTotalPhp: 11_400, isSaved: false })
  })

  test("shows the owner's badges and no contact detail", async () => {
    const { id } = await createProperty(server, landlord)
    expect((await server.api.get(`/properties/${id}`)).body.owner).toEqual({
      id: landlord.id,
      name: 'Cora Reyes',
      avatarUrl: null,
      isIdVerified: true,
      joinedYear: 2027
    })
  })

  test('is 404 while its owner is suspended', async () => {
    const owner = await createLandlord(server)
    const { id } = await createProperty(server, owner)
    await setUserStatus(server.context, owner.id, 'suspended')
    expect((await server.api.get(`/properties/${id}`)).status).toBe(404)
  })
})

describe.each(['draft', 'review', 'paused'] as const)('a property in %s', async (status) => {
  const { id } = await createProperty(server, landlord, { status })
  const path = `/properties/${id}`

  test('is 404 to another user', async () => {
    expect((await (await createUser(server)).api.get(path)).status).toBe(404)
  })

  test('is readable by a member', async () => {
    const viewer = await createMember(server, landlord.workspaceId, 'viewer')
    expect((await viewer.api.get(path)).status).toBe(200)
  })

  test('is readable by a tenant', async () => {
    const tenant = await createUser(server)
    await createLease(server, id, tenant)
    expect((await tenant.api.get(path)).status).toBe(200)
  })

  test('is readable by a moderator', async () => {
    expect((await (await createModerator(server)).api.get(path)).status).toBe(200)
  })
})

describe.each([
  ['an agent', 403, () => createMember(server, landlord.workspaceId, 'agent')],
  ['a viewer', 403, () => createMember(server, landlord.workspaceId, 'viewer')],
  ['another landlord', 404, () => createLandlord(server)]
])('%s gets %i', async (_, expectedStatus, createCaller) => {
  const { id } = await createProperty(server, landlord)
  const { api } = await createCaller()

  test.each([
    ['creating', () => api.post(`/workspaces/${landlord.workspaceId}/properties`, {})],
    ['editing', () => api.patch(`/properties/${id}`, { title: 'Mine' })],
    ['publishing', () => api.post(`/properties/${id}/publish`)],
    ['pausing', () => api.post(`/properties/${id}/pause`)],
    ['duplicating', () => api.post(`/properties/${id}/duplicate`)],
    ['deleting', () => api.delete(`/properties/${id}`)]
  ])('when %s', async (_, sendRequest) => {
    expect((await sendRequest()).status).toBe(expectedStatus)
  })
})
