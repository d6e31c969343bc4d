import { expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { acceptInvitation, createLeaseParties, sendInvitation } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()

async function createInvitation(body = {}, propertyOverrides = {}) {
  const parties = await createLeaseParties(server, propertyOverrides)
  const response = await sendInvitation(parties.landlord, parties.property.id, body).expect(200)
  return { ...parties, ...response.body }
}

const SPENT_INVITATIONS = {
  used: async ({ token }) => acceptInvitation(await createUser(server), token),
  expired: () => server.clock.advance(14 * DAY_MS),
  revoked: ({ landlord, id }) => landlord.api.delete(`/tenant-invitations/${id}`)
}

test('an invitation emails its link', async () => {
  const { url } = await createInvitation({ identifier: ' Ana@Example.com ' })
  await server.drainOutbox()

  expect(server.emails.find(({ to }) => to === 'ana@example.com').text).toContain(url)
})

test('an invitation to a mobile number goes to the SMS gateway', async () => {
  await createInvitation({ identifier: '0917-555-0142' })
  await server.drainOutbox()

  expect(server.emails.map(({ to }) => to)).toContain('639175550142@sms.pugad.test')
})

test('accepting creates an unsigned lease with the invited terms', async () => {
  const terms = { startDate: '2026-08-05', rentPhp: 3800, unitLabel: 'Bed 4B' }
  const { tenant, token } = await createInvitation(terms)

  const response = await acceptInvitation(tenant, token)

  expect(response.body).toMatchObject({ ...terms, status: 'invited', tenantId: tenant.id })
})

test("an omitted deposit is the listing's", async () => {
  const { tenant, token } = await createInvitation({ depositPhp: undefined }, { depositPhp: 777 })

  expect((await acceptInvitation(tenant, token)).body.depositPhp).toBe(777)
})

test('an invitation works on an unpublished listing', async () => {
  const { tenant, token } = await createInvitation({}, { status: 'draft' })

  expect((await acceptInvitation(tenant, token)).status).toBe(200)
})

test('the landlord is told which account accepted', async () => {
  const { landlord, tenant, token } = await createInvitation()

  const { body: lease } = await acceptInvitation(tenant, token)

  expect(await listNotifications(server, landlord.id)).toMatchObject([
    { title: 'Bea Santos accepted your invitation', path: `/leases/${lease.id}` }
  ])
})

test('accepting gives a landlord-only account the renter role', async () => {
  const { token } = await createInvitation()
  const otherLandlord = await createLandlord(server)

  await acceptInvitation(otherLandlord, token)

  expect((await otherLandlord.api.get('/me')).body.roles).toContain('renter')
})

test('a landlord cannot accept their own invitation', async () => {
  const { landlord, token } = await createInvitation()

  expect((await acceptInvitation(landlord, token)).body.code).toBe('tenant_invitation_own')
})

test('two invitations for the last bed accepted at once make one lease', async () => {
  const { landlord, property, tenant, token } = await createInvitation()
  const { body: second } = await sendInvitation(landlord, property.id)
  const rival = await createUser(server)

  const responses = await Promise.all([
    acceptInvitation(tenant, token),
    acceptInvitation(rival, second.token)
  ])

  const outcomes = responses.map(({ status, body }) => [status, body.code]).sort()
  expect(outcomes).toEqual([
    [200, undefined],
    [409, 'lease_no_vacancy']
  ])
})

test('one token accepted by five users at once makes one lease', async () => {
  const { token } = await createInvitation({}, { capacity: 10 })
  const users = await Promise.all(Array.from({ length: 5 }, () => createUser(server)))

  const responses = await Promise.all(users.map((user) => acceptInvitation(user, token)))

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409])
})

test('a tenant invited twice gets one lease', async () => {
  const { landlord, property, tenant, token } = await createInvitation({}, { capacity: 4 })
  const { body: second } = await sendInvitation(landlord, property.id)
  await acceptInvitation(tenant, token)

  expect((await acceptInvitation(tenant, second.token)).body.code).toBe('lease_duplicate')
})

test.each(Object.keys(SPENT_INVITATIONS))('accepting a %s invitation says so', async (status) => {
  const invitation = await createInvitation()
  await SPENT_INVITATIONS[status](invitation)

  const response = await acceptInvitation(invitation.tenant, invitation.token)

  expect([response.status, response.body.code]).toEqual([409, `tenant_invitation_${status}`])
})

test.each(Object.keys(SPENT_INVITATIONS))('a %s link reveals only its status', async (status) => {
  const invitation = await createInvitation()
  await SPENT_INVITATIONS[status](invitation)

  const response = await server.api.get(`/tenant-invitations/${invitation.token}`)

  expect(response.body).toEqual({ status, leaseId: null, offer: null })
})

test('a used link leads the tenant who accepted it to their lease', async () => {
  const { tenant, token } = await createInvitation()
  const { body: lease } = await acceptInvitation(tenant, token)

  expect((await tenant.api.get(`/tenant-invitations/${token}`)).body.leaseId).toBe(lease.id)
})

test("a suspended landlord's invitation counts as revoked", async () => {
  const { landlord, tenant, token } = await createInvitation()

  await setUserStatus(server.context, landlord.id, 'suspended')

  expect((await acceptInvitation(tenant, token)).body.code).toBe('tenant_invitation_revoked')
})

test('resending revives an expired invitation and its first link', async () => {
  const { landlord, tenant, id, token } = await createInvitation()
  server.clock.advance(20 * DAY_MS)

  await landlord.api.post(`/tenant-invitations/${id}/resend`).expect(200)

  expect((await acceptInvitation(tenant, token)).status).toBe(200)
})

test('a revoked invitation cannot be resent', async () => {
  const { landlord, id } = await createInvitation()
  await landlord.api.delete(`/tenant-invitations/${id}`)

  const response = await landlord.api.post(`/tenant-invitations/${id}/resend`)

  expect(response.body.code).toBe('tenant_invitation_revoked')
})

test('a shared link and the emailed link are one single-use invitation', async () => {
  const { landlord, tenant, id, token } = await createInvitation({}, { capacity: 2 })
  const { body: shared } = await landlord.api.post(`/tenant-invitations/${id}/links`)
  await acceptInvitation(tenant, shared.token).expect(200)

  const response = await acceptInvitation(await createUser(server), token)

  expect(response.body.code).toBe('tenant_invitation_used')
})

test('the list shows an expired invitation until 30 days have passed', async () => {
  const { landlord } = await createInvitation()
  const path = `/workspaces/${landlord.workspaceId}/tenant-invitations`

  server.clock.advance(43 * DAY_MS)
  await server.runJob('close-stale-tenant-invitations')
  expect((await landlord.api.get(path)).body.items).toMatchObject([{ status: 'expired' }])

  server.clock.advance(2 * DAY_MS)
  await server.runJob('close-stale-tenant-invitations')
  expect((await landlord.api.get(path)).body.items).toEqual([])
})

test.each([
  [{ startDate: '2027-06-01', endDate: '2027-05-31' }, { endDate: 'lease_ends_before_start' }],
  [{ startDate: '2026-01-01', endDate: '2026-12-31' }, { endDate: 'date_in_past' }],
  [{ startDate: '2027-02-30' }, { startDate: 'invalid_date' }],
  [{ dueDay: 29 }, { dueDay: 'lease_due_day_range' }],
  [{ rentPhp: 5000.5 }, { rentPhp: 'whole_pesos' }],
  [{ rentPhp: 0 }, { rentPhp: 'too_small' }],
  [{ identifier: 'not a contact' }, { identifier: 'invalid_identifier' }]
])('%j gets the field error %j', async (body, fieldCodes) => {
  const { landlord, property } = await createLeaseParties(server)

  expect((await sendInvitation(landlord, property.id, body)).body.fieldCodes).toEqual(fieldCodes)
})

test('the web page links into the app', async () => {
  const { token } = await createInvitation()

  const { text } = await server.api.get(`/invite/tenant/${token}`)

  expect(text).toContain(`href="pugad://tenant-invitations/${token}"`)
})

test('the web page shows markup in a title as text', async () => {
  const { token } = await createInvitation({}, { title: '<script>Room</script>' })

  const { text } = await server.api.get(`/invite/tenant/${token}`)

  expect(text).toContain('&lt;script&gt;Room')
})

test.each([
  ['used', 'already used'],
  ['expired', 'has expired'],
  ['revoked', 'was cancelled']
])('the web page of a %s invitation says "%s"', async (status, wording) => {
  const invitation = await createInvitation()
  await SPENT_INVITATIONS[status](invitation)

  expect((await server.api.get(`/invite/tenant/${invitation.token}`)).text).toContain(wording)
})

test('an unknown link gets a 404 page', async () => {
  const response = await server.api.get('/invite/tenant/unknown')

  expect([response.status, response.type]).toEqual([404, 'text/html'])
})
