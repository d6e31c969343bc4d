import { expect, test } from 'vitest'

import { publishEvent } from '../../src/events.ts'
import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { createTeam } from '../support/team.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'
import { createSlot } from '../support/viewings.ts'

const server = await startTestServer()

async function setUp() {
  const { admin, propertyId } = await createTeam(server)
  const renter = await createUser(server)
  const slot = await createSlot(server, admin, propertyId)
  await renter.api.post(`/viewing-slots/${slot.id}/bookings`)
  const { body } = await renter.api.post(`/properties/${propertyId}/applications`, {
    moveInDate: '2027-02-01',
    months: 6,
    occupants: 1,
    message: 'I study nursing at UST'
  })
  await admin.api.put(`/inquiries/${body.id}/notes`, { notes: 'Her guardian is Tita Luz' })
  return { admin, renter, path: `/inquiries/${body.id}` }
}

test("requesting deletion hides the renter's name at once", async () => {
  const { admin, renter, path } = await setUp()

  await setUserStatus(server.context, renter.id, 'deleting')

  expect((await admin.api.get(path).expect(200)).text).not.toContain(renter.name)
})

test('erasure withdraws the inquiry and removes its answers, notes and viewing', async () => {
  const { admin, renter, path } = await setUp()

  await publishEvent(server.context, 'userErased', { userId: renter.id })

  expect((await admin.api.get(path)).body).toMatchObject({
    isWithdrawn: true,
    message: '',
    notes: '',
    moveInDate: null,
    viewingAt: null
  })
})

test('the export has applications and viewings, and no staff notes', async () => {
  const { renter } = await setUp()

  const { body, text } = await renter.api.get('/me/export')

  expect(body.applications).toMatchObject([{ message: 'I study nursing at UST' }])
  expect(body.viewings).toMatchObject([{ startsAt: '2027-01-16T05:30:00.000Z' }])
  expect(text).not.toContain('Tita Luz')
})
