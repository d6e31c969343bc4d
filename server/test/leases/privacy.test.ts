import { expect, test } from 'vitest'

import { publishEvent } from '../../src/events.ts'
import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { exportLeaseData } from '../../src/modules/leases/privacy.ts'
import { createLease, createLeaseParties, sendInvitation, signLease } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

async function createTenancy(status = 'active') {
  const parties = await createLeaseParties(server)
  const { id } = await createLease(server, parties.property.id, parties.tenant, { status })
  return { ...parties, id }
}

async function listTitles(user) {
  return (await listNotifications(server, user.id)).map(({ title }) => title)
}

test("a tenant's account deletion notifies the landlord", async () => {
  const { landlord, tenant } = await createTenancy()

  await setUserStatus(server.context, tenant.id, 'deleting')

  expect(await listTitles(landlord)).toContain('Bea Santos is leaving Pugad')
})

test("a landlord's account deletion notifies the tenant", async () => {
  const { landlord, tenant } = await createTenancy()

  await setUserStatus(server.context, landlord.id, 'deleting')

  expect(await listTitles(tenant)).toContain('Your landlord is leaving Pugad')
})

test("a deleting tenant's lease stays active without their contact details", async () => {
  const { landlord, tenant, id } = await createTenancy()

  await setUserStatus(server.context, tenant.id, 'deleting')

  const { body } = await landlord.api.get(`/leases/${id}`)
  expect(body).toMatchObject({ status: 'active', contact: null })
})

test("a deleting tenant's unsigned lease is cancelled and its document dropped", async () => {
  const { landlord, tenant, id } = await createTenancy('invited')

  await setUserStatus(server.context, tenant.id, 'deleting')

  const { body } = await landlord.api.get(`/leases/${id}`)
  expect(body).toMatchObject({ endReason: 'cancelled', document: null })
})

test("a suspended landlord's unsigned lease cannot be signed", async () => {
  const { landlord, tenant, id } = await createTenancy('invited')

  await setUserStatus(server.context, landlord.id, 'suspended')

  expect((await signLease(tenant, id)).body.code).toBe('lease_not_signable')
})

test('erasure keeps the signed PDF for the other party', async () => {
  const { landlord, tenant, id } = await createTenancy('invited')
  await signLease(tenant, id)

  await publishEvent(server.context, 'userErased', { userId: tenant.id })

  expect((await landlord.api.get(`/leases/${id}/pdf`)).status).toBe(200)
})

test("erasure removes the user's address from invitations", async () => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  await sendInvitation(landlord, property.id, { identifier: tenant.email })

  await publishEvent(server.context, 'userErased', { userId: tenant.id })

  const rows = await server.context.db.selectAll('SELECT * FROM tenant_invitations')
  expect(JSON.stringify(rows)).not.toContain(tenant.email)
})

test.each(['tenant', 'landlord'])("the %s's export lists the lease", async (role) => {
  const tenancy = await createTenancy()

  const { leases } = await exportLeaseData(server.context, tenancy[role].id)

  expect(leases).toMatchObject([{ id: tenancy.id, role, rentPhp: 5000 }])
})
