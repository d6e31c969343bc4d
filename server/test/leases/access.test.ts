import { expect, test } from 'vitest'

import { createInquiry } from '../support/inquiries.ts'
import {
  createLease,
  createLeaseParties,
  DEFAULT_LEASE_TERMS,
  sendInvitation
} from '../support/leases.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createUser } from '../support/users.ts'

const server = await startTestServer()
const { landlord, property, tenant } = await createLeaseParties(server, { capacity: 5 })
const { workspaceId } = landlord
const lease = await createLease(server, property.id, tenant)
const { body: invitation } = await sendInvitation(landlord, property.id)
const callers = {
  viewer: await createMember(server, workspaceId, 'viewer'),
  agent: await createMember(server, workspaceId, 'agent'),
  outsider: await createLandlord(server)
}
const inquiry = await createInquiry(server, property.id, await createUser(server), {
  stage: 'approved',
  assigneeId: callers.agent.id
})
const body = { ...DEFAULT_LEASE_TERMS, identifier: 'ana@example.com' }

const READS = [
  ['a lease', `/leases/${lease.id}`],
  ['a lease PDF', `/leases/${lease.id}/pdf`],
  ['the tenants', `/workspaces/${workspaceId}/tenants`],
  ['the tenant counts', `/workspaces/${workspaceId}/tenant-counts`],
  ['the invitations', `/workspaces/${workspaceId}/tenant-invitations`]
]
const LEASE_WRITES = [
  ['labelling a lease', 'patch', `/leases/${lease.id}`],
  ['ending a lease', 'post', `/leases/${lease.id}/early-end`],
  ['renewing a lease', 'post', `/leases/${lease.id}/renewal`]
]
const WRITES = [
  ...LEASE_WRITES,
  ['cancelling a lease', 'post', `/leases/${lease.id}/cancellation`],
  ['issuing a lease', 'post', `/inquiries/${inquiry.id}/lease`],
  ['uploading a PDF', 'post', `/workspaces/${workspaceId}/lease-files`],
  ['inviting', 'post', `/properties/${property.id}/tenant-invitations`],
  ['resending', 'post', `/tenant-invitations/${invitation.id}/resend`],
  ['sharing', 'post', `/tenant-invitations/${invitation.id}/links`],
  ['revoking', 'delete', `/tenant-invitations/${invitation.id}`]
]

async function getStatusByCaller(method, path) {
  const statuses = {}
  for (const [name, caller] of Object.entries(callers)) {
    statuses[name] = (await caller.api[method](path, method === 'get' ? {} : body)).status
  }
  return statuses
}

test.each(READS)('a viewer reads %s, and an agent or outsider does not', async (_name, path) => {
  expect(await getStatusByCaller('get', path)).toEqual({ viewer: 200, agent: 403, outsider: 404 })
})

test.each(WRITES)('%s is for admins only', async (_name, method, path) => {
  expect(await getStatusByCaller(method, path)).toEqual({ viewer: 403, agent: 403, outsider: 404 })
})

test.each(LEASE_WRITES)('%s is refused to its tenant', async (_name, method, path) => {
  expect((await tenant.api[method](path, body)).status).toBe(403)
})

test('the PDF needs a session', async () => {
  expect((await server.api.get(`/leases/${lease.id}/pdf`)).status).toBe(401)
})

test("the parties of a signed lease see each other's contact details", async () => {
  expect((await tenant.api.get(`/leases/${lease.id}`)).body.contact.email).toBe(landlord.email)
  expect((await landlord.api.get(`/leases/${lease.id}`)).body.contact.email).toBe(tenant.email)
})

test('an unsigned lease shows no contact details', async () => {
  const applicant = await createUser(server)
  const { id } = await createLease(server, property.id, applicant, { status: 'invited' })

  expect((await applicant.api.get(`/leases/${id}`)).text).not.toContain(landlord.email)
  expect((await landlord.api.get(`/leases/${id}`)).text).not.toContain(applicant.email)
})
