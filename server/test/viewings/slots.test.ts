import { expect, test } from 'vitest'

import { createInquiry } from '../support/inquiries.ts'
import { listNotifications } from '../support/notifications.ts'
import { createProperty } from '../support/properties.ts'
import { createTeam } from '../support/team.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'
import { createSlot } from '../support/viewings.ts'

const server = await startTestServer()
const SATURDAY = '2027-01-16T05:30:00.000Z'

function postSlot(staff, propertyId, overrides = {}) {
  const body = { startsAt: SATURDAY, capacity: 2, ...overrides }
  return staff.api.post(`/properties/${propertyId}/viewing-slots`, body)
}

async function listStartTimes(propertyId, query = {}) {
  const { body } = await server.api.get(`/properties/${propertyId}/viewing-slots`, query)
  return body.items.map(({ startsAt }) => startsAt)
}

/** Bea is assigned to the agent, and Ana to no one. */
async function setUpSharedSlot() {
  const team = await createTeam(server)
  const slot = await createSlot(server, team.admin, team.propertyId, { capacity: 3 })
  const renters = [await createUser(server), await createUser(server, { name: 'Ana Lopez' })]
  await createInquiry(server, team.propertyId, renters[0], { assigneeId: team.agent.id })
  for (const renter of renters) await renter.api.post(`/viewing-slots/${slot.id}/bookings`)
  return { ...team, slot, renters }
}

async function listAttendeeNames(staff) {
  const { body } = await staff.api.get(`/workspaces/${staff.workspaceId}/viewing-slots`)
  return body.items[0].attendees.map(({ renter }) => renter.name)
}

test('an agent creates a weekly slot', async () => {
  const { agent, propertyId } = await createTeam(server)

  await postSlot(agent, propertyId, { weekCount: 3 })

  expect(await listStartTimes(propertyId)).toEqual([
    SATURDAY,
    '2027-01-23T05:30:00.000Z',
    '2027-01-30T05:30:00.000Z'
  ])
})

test('a weekly slot skips the weeks that already have it', async () => {
  const { admin, propertyId } = await createTeam(server)
  await postSlot(admin, propertyId)

  expect((await postSlot(admin, propertyId, { weekCount: 3 })).body.createdCount).toBe(2)
})

test('a duplicate slot is a conflict', async () => {
  const { admin, propertyId } = await createTeam(server)
  await postSlot(admin, propertyId)

  expect((await postSlot(admin, propertyId)).body.code).toBe('slot_exists')
})

test.each([
  [{ startsAt: '2027-01-11T02:00:00Z' }, { startsAt: 'slot_in_past' }],
  [{ startsAt: '2028-01-11T02:00:00Z' }, { startsAt: 'slot_too_far_ahead' }],
  [{ capacity: 0 }, { capacity: 'too_small' }],
  [{ weekCount: 13 }, { weekCount: 'too_large' }]
])('%j is a field error', async (overrides, expectedCodes) => {
  const { admin, propertyId } = await createTeam(server)

  expect((await postSlot(admin, propertyId, overrides)).body.fieldCodes).toEqual(expectedCodes)
})

test('a viewer can neither create nor cancel a slot', async () => {
  const { viewer, propertyId, slot } = await setUpSharedSlot()

  expect((await postSlot(viewer, propertyId)).status).toBe(403)
  expect((await viewer.api.delete(`/viewing-slots/${slot.id}`)).status).toBe(403)
})

test('past slots are hidden from renters', async () => {
  const { admin, propertyId } = await createTeam(server)
  await postSlot(admin, propertyId, { weekCount: 2 })

  server.clock.set(SATURDAY)

  expect(await listStartTimes(propertyId)).toEqual(['2027-01-23T05:30:00.000Z'])
})

test('the slot list continues from its cursor', async () => {
  const { admin, propertyId } = await createTeam(server)
  await postSlot(admin, propertyId, { weekCount: 2 })
  const { body } = await server.api.get(`/properties/${propertyId}/viewing-slots`, { limit: 1 })

  expect(await listStartTimes(propertyId, { cursor: body.nextCursor })).toEqual([
    '2027-01-23T05:30:00.000Z'
  ])
})

test("a paused listing's slots are not found", async () => {
  const { admin } = await createTeam(server)
  const { id } = await createProperty(server, admin, { status: 'paused' })
  const slot = await createSlot(server, admin, id)
  const { api } = await createUser(server)

  expect((await api.get(`/properties/${id}/viewing-slots`)).status).toBe(404)
  expect((await api.post(`/viewing-slots/${slot.id}/bookings`)).status).toBe(404)
})

test('an admin sees everyone who is coming', async () => {
  const { admin } = await setUpSharedSlot()

  expect(await listAttendeeNames(admin)).toEqual(['Bea Santos', 'Ana Lopez'])
})

test('an agent sees only the attendees assigned to them', async () => {
  const { agent } = await setUpSharedSlot()

  expect(await listAttendeeNames(agent)).toEqual(['Bea Santos'])
})

test("an agent cannot cancel a slot that a teammate's renter booked", async () => {
  const { agent, slot } = await setUpSharedSlot()

  expect((await agent.api.delete(`/viewing-slots/${slot.id}`)).body.code).toBe('slot_shared')
})

test('cancelling a slot notifies everyone who booked it', async () => {
  const { admin, slot, renters } = await setUpSharedSlot()

  await admin.api.delete(`/viewing-slots/${slot.id}`)

  for (const renter of renters) {
    expect(await listNotifications(server, renter.id)).toMatchObject([
      { title: 'Your viewing was cancelled' }
    ])
  }
})

test("activity counts an agent's own upcoming viewings", async () => {
  const { admin, agent, workspaceId } = await setUpSharedSlot()
  const path = `/workspaces/${workspaceId}/activity`

  expect((await admin.api.get(path)).body.upcomingViewingCount).toBe(2)
  expect((await agent.api.get(path)).body.upcomingViewingCount).toBe(1)
})

test('staff can list booked slots only', async () => {
  const { admin, propertyId, workspaceId, slot } = await setUpSharedSlot()
  await createSlot(server, admin, propertyId, { dayOffset: 1 })

  const { body } = await admin.api.get(`/workspaces/${workspaceId}/viewing-slots`, {
    bookedOnly: true
  })

  expect(body.items).toMatchObject([{ id: slot.id }])
})
