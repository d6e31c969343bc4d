import { describe, expect, test } from 'vitest'

import { createTenancy } from '../support/billing.ts'
import { createLease, sendInvitation } from '../support/leases.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)
const dorm = await createProperty(server, landlord, { title: 'Dapitan dorm', capacity: 9 })
const studio = await createProperty(server, landlord, { title: 'Katipunan studio', capacity: 9 })

for (const [name, property, overrides] of [
  ['Paolo Garcia', studio, {}],
  ['Niña Dela Peña', dorm, { unitLabel: 'Bed 10' }],
  ['Ana Lopez', dorm, { unitLabel: 'Bed 2', endDate: '2027-02-10' }],
  ['Joy Domingo', dorm, { status: 'invited' }],
  ['Lia Cruz', dorm, { status: 'ended' }]
]) {
  await createLease(server, property.id, await createUser(server, { name }), overrides)
}
const CURRENT_NAMES = ['Joy Domingo', 'Ana Lopez', 'Niña Dela Peña', 'Paolo Garcia']

async function getPage(query = {}) {
  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/tenants`, query)
  return { names: body.items.map(({ tenant }) => tenant.name), cursor: body.nextCursor }
}

test('current tenants are ordered by listing and then by unit number', async () => {
  expect((await getPage()).names).toEqual(CURRENT_NAMES)
})

test('pages of one cover every tenant once', async () => {
  const names = []
  let cursor
  do {
    const page = await getPage({ limit: 1, cursor })
    names.push(...page.names)
    cursor = page.cursor
  } while (cursor)

  expect(names).toEqual(CURRENT_NAMES)
})

test.each([
  [{ filter: 'unsigned' }, ['Joy Domingo']],
  [{ filter: 'ending' }, ['Ana Lopez']],
  [{ filter: 'past' }, ['Lia Cruz']],
  [{ query: ' PENA  nina ' }, ['Niña Dela Peña']],
  [{ query: 'bed 2' }, ['Ana Lopez']],
  [{ query: 'katipunan' }, ['Paolo Garcia']],
  [{ query: '%' }, []]
])('%j returns %j', async (query, names) => {
  expect((await getPage(query)).names).toEqual(names)
})

describe('after a rename', async () => {
  const { landlord, tenant, lease } = await createTenancy(server, {}, 'bea santos')

  async function searchTenants(query) {
    const path = `/workspaces/${landlord.workspaceId}/tenants`
    return (await landlord.api.get(path, { query })).body.items
  }

  test.each(['Bea Santos', 'Bea Villanueva'])('the search finds a tenant as %s', async (name) => {
    await tenant.api.patch('/me', { name }).expect(200)

    expect(await searchTenants(name)).toMatchObject([{ tenant: { name } }])
  })

  test('the search finds a listing by its new title', async () => {
    const title = 'Morayta residences'
    await landlord.api.patch(`/properties/${lease.propertyId}`, { title }).expect(200)

    expect(await searchTenants('morayta')).toMatchObject([{ property: { title } }])
  })
})

test('the list narrows to one listing', async () => {
  expect((await getPage({ propertyId: studio.id })).names).toEqual(['Paolo Garcia'])
})

test('the counts match the lists', async () => {
  await sendInvitation(landlord, dorm.id)

  const response = await landlord.api.get(`/workspaces/${landlord.workspaceId}/tenant-counts`)

  expect(response.body).toEqual({
    currentCount: 4,
    unsignedCount: 1,
    endingCount: 1,
    invitationCount: 1
  })
})

test('a renter with no lease has an empty list', async () => {
  const renter = await createUser(server)

  expect((await renter.api.get('/me/leases')).body).toEqual({ items: [], nextCursor: null })
})
