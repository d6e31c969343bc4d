import { expect, test } from 'vitest'

import { setIdStatus } from '../../src/modules/accounts/service.ts'
import { createInquiry } from '../support/inquiries.ts'
import { listNotifications } from '../support/notifications.ts'
import { createProperty } from '../support/properties.ts'
import { createTeam } from '../support/team.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const { admin, agent, propertyId } = await createTeam(server)
const ANSWERS = { moveInDate: '2027-02-01', months: 12, occupants: 1, message: 'Hi po! 🙂' }

function apply(renter, overrides = {}, id = propertyId) {
  return renter.api.post(`/properties/${id}/applications`, { ...ANSWERS, ...overrides })
}

async function listApplications(renter, query = {}) {
  return (await renter.api.get('/me/applications', query)).body.items
}

async function listTitles(staff, inquiryId) {
  const notifications = await listNotifications(server, staff.id)
  return notifications.filter(({ path }) => path.endsWith(inquiryId)).map(({ title }) => title)
}

test('applying creates an inquiry at applied', async () => {
  expect((await apply(await createUser(server))).body).toMatchObject({
    stage: 'applied',
    ...ANSWERS
  })
})

test.each(['none', 'rejected'])('ID status %s cannot apply', async (idStatus) => {
  const { status, body } = await apply(await createUser(server, { idStatus }))

  expect([status, body.code]).toEqual([403, 'id_verification_required'])
})

test('a pending ID can apply, and staff see that it is pending', async () => {
  const { body } = await apply(await createUser(server, { idStatus: 'pending' }))

  expect((await admin.api.get(`/inquiries/${body.id}`)).body.idStatus).toBe('pending')
})

test("staff are notified when a pending applicant's ID is verified", async () => {
  const renter = await createUser(server, { idStatus: 'pending' })
  const { body } = await apply(renter)

  await setIdStatus(server.context, renter.id, 'verified')

  expect(await listTitles(admin, body.id)).toEqual(['New application', 'Ready to screen'])
})

test('applying twice at once makes one inquiry and one notification', async () => {
  const renter = await createUser(server)

  const [{ body }] = await Promise.all([apply(renter), apply(renter)])

  expect(await listApplications(renter)).toHaveLength(1)
  expect(await listTitles(admin, body.id)).toEqual(['New application'])
})

test('Ask and then Apply make one inquiry', async () => {
  const renter = await createUser(server)
  await renter.api.post(`/properties/${propertyId}/conversations`).expect(200)

  await apply(renter)

  expect(await listApplications(renter)).toMatchObject([{ stage: 'applied' }])
})

test('only the assignee is notified of an assigned application', async () => {
  const renter = await createUser(server)
  await createInquiry(server, propertyId, renter, { stage: 'viewing', assigneeId: agent.id })

  const { body } = await apply(renter)

  expect(await listTitles(agent, body.id)).toEqual(['New application'])
  expect(await listTitles(admin, body.id)).toEqual([])
})

test('applying again replaces the answers', async () => {
  const renter = await createUser(server)
  await apply(renter)

  expect((await apply(renter, { months: 6 })).body.months).toBe(6)
})

test('screened answers cannot be replaced', async () => {
  const renter = await createUser(server)
  const { body } = await apply(renter)
  await admin.api.post(`/inquiries/${body.id}/stage`, { stage: 'screened' })

  expect((await apply(renter, { months: 6 })).body.code).toBe('application_locked')
})

test.each([
  [{ moveInDate: '2027-01-10' }, { moveInDate: 'date_in_past' }],
  [{ moveInDate: '2027-02-30' }, { moveInDate: 'invalid_date' }],
  [{ months: 0 }, { months: 'too_small' }],
  [{ occupants: 21 }, { occupants: 'too_large' }]
])('%j is a field error', async (overrides, expectedCodes) => {
  expect((await apply(await createUser(server), overrides)).body.fieldCodes).toEqual(expectedCodes)
})

test("the move-in date is compared with Manila's date", async () => {
  server.clock.set('2027-01-11T16:30:00Z')

  const { body } = await apply(await createUser(server), { moveInDate: '2027-01-11' })

  expect(body.code).toBe('date_in_past')
})

test('a draft listing takes no application', async () => {
  const draft = await createProperty(server, admin, { status: 'draft' })

  expect((await apply(await createUser(server), {}, draft.id)).status).toBe(404)
})

test('a renter whom the owner blocked cannot apply', async () => {
  const renter = await createUser(server)
  await admin.api.put(`/me/blocks/${renter.id}`).expect(200)

  expect((await apply(renter)).body.code).toBe('inquiry_blocked')
})

test('the renter sees neither notes nor staff names', async () => {
  const renter = await createUser(server)
  const { id } = await createInquiry(server, propertyId, renter, { assigneeId: agent.id })
  await agent.api.put(`/inquiries/${id}/notes`, { notes: 'Asked for a discount' }).expect(200)
  await agent.api.post(`/inquiries/${id}/stage`, { stage: 'viewing' }).expect(200)

  const { text } = await renter.api.get(`/applications/${id}`).expect(200)

  expect(text).not.toMatch(/discount|Ramon/)
  expect((await renter.api.get(`/inquiries/${id}`)).status).toBe(404)
})

test("another renter's application is not found", async () => {
  const { body } = await apply(await createUser(server))
  const { api } = await createUser(server)

  expect((await api.get(`/applications/${body.id}`)).status).toBe(404)
  expect((await api.post(`/applications/${body.id}/withdrawal`)).status).toBe(404)
})

test('withdrawing closes the inquiry and notifies staff', async () => {
  const renter = await createUser(server)
  const { id } = (await apply(renter)).body

  const { body } = await renter.api.post(`/applications/${id}/withdrawal`)

  expect(body).toMatchObject({ stage: 'declined', isWithdrawn: true })
  expect(await listTitles(admin, id)).toContain('Applicant withdrew')
})

test('applying after withdrawing opens a new inquiry', async () => {
  const renter = await createUser(server)
  const { id } = (await apply(renter)).body
  await renter.api.post(`/applications/${id}/withdrawal`)

  await apply(renter)

  expect(await listApplications(renter, { isOpen: true })).toMatchObject([{ stage: 'applied' }])
  expect(await listApplications(renter, { isOpen: false })).toMatchObject([{ id }])
})

test('an inquiry with a signed lease cannot be withdrawn', async () => {
  const renter = await createUser(server)
  const { id } = await createInquiry(server, propertyId, renter, { stage: 'lease_signed' })

  expect((await renter.api.post(`/applications/${id}/withdrawal`)).status).toBe(409)
})
