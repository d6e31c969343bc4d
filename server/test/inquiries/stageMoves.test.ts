import { describe, expect, test } from 'vitest'

import { STAGES } from '../../src/rules/pipeline.ts'
import { createInquiry } from '../support/inquiries.ts'
import { createLease } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { createProperty } from '../support/properties.ts'
import { createTeam } from '../support/team.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const team = await createTeam(server)
const { admin, agent, propertyId } = team

// For a verified applicant with no lease. The fixture declines from `applied`.
const AGENT_MOVES = {
  inquiry: ['viewing', 'declined'],
  viewing: ['applied', 'declined'],
  applied: ['screened', 'declined'],
  screened: ['approved', 'declined'],
  approved: ['declined'],
  lease_signed: ['moved_in', 'declined'],
  moved_in: ['declined'],
  declined: []
}
const BACKWARD_MOVES = {
  inquiry: [],
  viewing: ['inquiry'],
  applied: ['inquiry', 'viewing'],
  screened: ['inquiry', 'viewing', 'applied'],
  approved: ['inquiry', 'viewing', 'applied', 'screened'],
  lease_signed: ['inquiry', 'viewing', 'applied', 'screened', 'approved'],
  moved_in: ['inquiry', 'viewing', 'applied', 'screened', 'approved'],
  declined: ['inquiry', 'viewing', 'applied']
}

function getExpectedStatus(role, fromStage, toStage) {
  if (role === 'viewer') return 403
  const backwardMoves = role === 'admin' ? BACKWARD_MOVES[fromStage] : []
  return [...AGENT_MOVES[fromStage], ...backwardMoves].includes(toStage) ? 200 : 409
}

async function setUp(stage, userOptions = {}, id = propertyId) {
  const renter = await createUser(server, userOptions)
  const inquiry = await createInquiry(server, id, renter, { stage, assigneeId: agent.id })
  return { id: inquiry.id, renter }
}

function move(staff, id, stage, fromStage = undefined) {
  return staff.api.post(`/inquiries/${id}/stage`, { stage, fromStage })
}

describe.each(['admin', 'agent', 'viewer'])('as %s', (role) => {
  test.each(STAGES)('every move from %s has its expected status', async (fromStage) => {
    const statuses = {}
    for (const toStage of STAGES) {
      statuses[toStage] = (await move(team[role], (await setUp(fromStage)).id, toStage)).status
    }

    expect(statuses).toEqual(
      Object.fromEntries(STAGES.map((stage) => [stage, getExpectedStatus(role, fromStage, stage)]))
    )
  })
})

test('a pending ID cannot be screened', async () => {
  const { id } = await setUp('applied', { idStatus: 'pending' })

  expect((await move(admin, id, 'screened')).body.code).toBe('stage_id_unverified')
})

test('a signed lease allows the move to lease_signed', async () => {
  const property = await createProperty(server, admin)
  const { id, renter } = await setUp('approved', {}, property.id)
  await createLease(server, property.id, renter)

  expect((await move(agent, id, 'lease_signed')).status).toBe(200)
})

test('two staff who move one card at once advance it one stage', async () => {
  const { id } = await setUp('inquiry')

  const responses = await Promise.all([move(admin, id, 'viewing'), move(agent, id, 'viewing')])

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
  expect((await admin.api.get(`/inquiries/${id}`)).body.history).toHaveLength(2)
})

test("a forward move on an admin's stale board does not move the card back", async () => {
  const { id } = await setUp('applied')

  expect((await move(admin, id, 'viewing', 'inquiry')).body.code).toBe('stage_changed')
})

test('a move is recorded with its author and time', async () => {
  const { id } = await setUp('inquiry')
  server.clock.set('2027-01-12T03:00:00Z')

  const { body } = await move(agent, id, 'viewing')

  expect(body.history.at(-1)).toMatchObject({
    fromStage: 'inquiry',
    toStage: 'viewing',
    authorName: 'Ramon Mendoza',
    createdAt: '2027-01-12T03:00:00.000Z'
  })
})

test('the renter is notified of a move in their language', async () => {
  const { id, renter } = await setUp('screened', { language: 'fil' })

  await move(agent, id, 'approved')

  expect(await listNotifications(server, renter.id)).toMatchObject([
    { title: 'Approved ang application mo', path: `/applications/${id}` }
  ])
})

test('a withdrawn inquiry cannot be reopened', async () => {
  const { id, renter } = await setUp('applied')
  await renter.api.post(`/applications/${id}/withdrawal`)

  expect((await move(admin, id, 'applied')).body.code).toBe('stage_withdrawn')
})

test('a declined inquiry cannot be reopened beside a newer one', async () => {
  const { id, renter } = await setUp('declined')
  await createInquiry(server, propertyId, renter)

  expect((await move(admin, id, 'inquiry')).body.code).toBe('inquiry_superseded')
})

test('declining an applicant cancels their unsigned lease', async () => {
  const property = await createProperty(server, admin)
  const { id, renter } = await setUp('approved', {}, property.id)
  const lease = await createLease(server, property.id, renter, { status: 'invited', inquiryId: id })

  await move(agent, id, 'declined')

  expect((await admin.api.get(`/leases/${lease.id}`)).body.status).toBe('ended')
})

test('a signed lease that was cancelled is not a signature', async () => {
  const property = await createProperty(server, admin)
  const { id, renter } = await setUp('approved', {}, property.id)
  const terms = { startDate: '2027-02-01', inquiryId: id }
  const lease = await createLease(server, property.id, renter, terms)
  await admin.api.post(`/leases/${lease.id}/cancellation`).expect(200)

  expect((await move(agent, id, 'lease_signed')).body.code).toBe('stage_lease_unsigned')
})
