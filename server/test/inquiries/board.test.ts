import { expect, test } from 'vitest'

import { publishEvent } from '../../src/events.ts'
import { createInquiry } from '../support/inquiries.ts'
import { listNotifications } from '../support/notifications.ts'
import { createProperty } from '../support/properties.ts'
import { createTeam } from '../support/team.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()

async function addInquiry(propertyId, options = {}) {
  return (await createInquiry(server, propertyId, await createUser(server), options)).id
}

async function setUp() {
  const team = await createTeam(server)
  const assignedId = await addInquiry(team.propertyId, { assigneeId: team.agent.id })
  return { ...team, assignedId, unassignedId: await addInquiry(team.propertyId) }
}

function getColumn(staff, query = {}) {
  return staff.api.get(`/workspaces/${staff.workspaceId}/inquiries`, { stage: 'inquiry', ...query })
}

async function listIds(staff, query = {}) {
  return (await getColumn(staff, query)).body.items.map(({ id }) => id)
}

async function getCounts(staff, query = {}) {
  return (await staff.api.get(`/workspaces/${staff.workspaceId}/inquiry-counts`, query)).body
}

function assign(staff, id, assigneeId) {
  return staff.api.put(`/inquiries/${id}/assignee`, { assigneeId })
}

test('counts cover all eight stages', async () => {
  const { viewer, propertyId } = await setUp()
  await addInquiry(propertyId, { stage: 'approved' })

  expect(await getCounts(viewer)).toEqual({
    ...{ inquiry: 2, viewing: 0, applied: 0, screened: 0 },
    ...{ approved: 1, lease_signed: 0, moved_in: 0, declined: 0 }
  })
})

test('pages of cards with equal times neither skip nor repeat', async () => {
  const { admin, propertyId, assignedId, unassignedId } = await setUp()
  const newestId = await addInquiry(propertyId)

  const { body } = await getColumn(admin, { limit: 2 })

  expect(body.items.map(({ id }) => id)).toEqual([newestId, unassignedId])
  expect(await listIds(admin, { cursor: body.nextCursor })).toEqual([assignedId])
})

test('a column filters by listing', async () => {
  const { admin } = await setUp()
  const { id: propertyId } = await createProperty(server, admin)
  const id = await addInquiry(propertyId)

  expect(await listIds(admin, { propertyId })).toEqual([id])
})

test("another workspace's listing matches nothing", async () => {
  const { propertyId } = await setUp()

  expect(await listIds(await createLandlord(server), { propertyId })).toEqual([])
})

test('a column filters by assignee or by unassigned', async () => {
  const { admin, agent, assignedId, unassignedId } = await setUp()

  expect(await listIds(admin, { assigneeId: agent.id })).toEqual([assignedId])
  expect(await listIds(admin, { assigneeId: 'none' })).toEqual([unassignedId])
})

test("an agent's board has only their inquiries, whatever the filter", async () => {
  const { agent, assignedId } = await setUp()

  expect(await listIds(agent, { assigneeId: 'none' })).toEqual([assignedId])
  expect((await getCounts(agent)).inquiry).toBe(1)
})

test('an inquiry that is not theirs is not found by an agent', async () => {
  const { agent, unassignedId } = await setUp()
  const path = `/inquiries/${unassignedId}`

  await agent.api.get(path).expect(404)
  await agent.api.post(`${path}/stage`, { stage: 'viewing' }).expect(404)
  await agent.api.put(`${path}/notes`, { notes: 'Mine' }).expect(404)
  expect((await assign(agent, unassignedId, agent.id)).status).toBe(404)
})

test("another workspace's board is not found", async () => {
  const { workspaceId } = await setUp()

  expect((await getColumn({ ...(await createLandlord(server)), workspaceId })).status).toBe(404)
})

test('a viewer reads an inquiry and changes nothing', async () => {
  const { viewer, assignedId } = await setUp()

  await viewer.api.get(`/inquiries/${assignedId}`).expect(200)
  await viewer.api.put(`/inquiries/${assignedId}/notes`, { notes: 'Hi' }).expect(403)
  expect((await assign(viewer, assignedId, null)).status).toBe(403)
})

test('an agent cannot reassign their inquiry', async () => {
  const { agent, admin, assignedId } = await setUp()

  expect((await assign(agent, assignedId, admin.id)).status).toBe(403)
})

test('a viewer cannot be the assignee', async () => {
  const { admin, viewer, assignedId } = await setUp()

  expect((await assign(admin, assignedId, viewer.id)).body.code).toBe('invalid_assignee')
})

test('a new assignee is notified', async () => {
  const { admin, agent, unassignedId } = await setUp()

  await assign(admin, unassignedId, agent.id)

  expect(await listNotifications(server, agent.id)).toMatchObject([
    { title: 'Assigned to you', path: `/inquiries/${unassignedId}` }
  ])
})

test("an unassigned agent's next request is refused", async () => {
  const { admin, agent, assignedId } = await setUp()

  await assign(admin, assignedId, null)

  expect((await agent.api.get(`/inquiries/${assignedId}`)).status).toBe(404)
})

test.each([null, 'viewer'])('a member whose role becomes %s is unassigned', async (role) => {
  const { admin, agent, workspaceId } = await setUp()

  await publishEvent(server.context, 'memberChanged', { workspaceId, userId: agent.id, role })

  expect(await listIds(admin, { assigneeId: 'none' })).toHaveLength(2)
})

test('the workload counts open inquiries only', async () => {
  const { admin, agent, propertyId, workspaceId } = await setUp()
  await addInquiry(propertyId, { stage: 'declined', assigneeId: agent.id })

  expect((await admin.api.get(`/workspaces/${workspaceId}/workload`)).body).toMatchObject({
    unassignedCount: 1,
    assignees: [
      { id: admin.id, openCount: 0 },
      { id: agent.id, openCount: 1 }
    ]
  })
})

test("stale notes do not overwrite a teammate's", async () => {
  const { admin, agent, assignedId } = await setUp()
  const path = `/inquiries/${assignedId}/notes`
  await agent.api.put(path, { notes: 'Called her guardian', previousNotes: '' })

  const { body } = await admin.api.put(path, { notes: 'Prefers a low bunk', previousNotes: '' })

  expect(body.code).toBe('inquiry_notes_changed')
})

test("notes that differ from a teammate's only in case are stale", async () => {
  const { admin, agent, assignedId } = await setUp()
  const path = `/inquiries/${assignedId}/notes`
  await agent.api.put(path, { notes: 'Called Mrs. Peña' })

  const { body } = await admin.api.put(path, { notes: 'No', previousNotes: 'called mrs. pena' })

  expect(body.code).toBe('inquiry_notes_changed')
})

test('notes with accents and emoji can be edited', async () => {
  const { admin, assignedId } = await setUp()
  const path = `/inquiries/${assignedId}/notes`
  await admin.api.put(path, { notes: 'Mrs. Peña 👍' })

  await admin.api.put(path, { notes: 'Signed', previousNotes: 'Mrs. Peña 👍' }).expect(200)

  expect((await admin.api.get(`/inquiries/${assignedId}`)).body.notes).toBe('Signed')
})
