import { expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { createInquiry } from '../support/inquiries.ts'
import { listNotifications } from '../support/notifications.ts'
import { createTeam } from '../support/team.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'
import { createSlot } from '../support/viewings.ts'

const server = await startTestServer()

async function setUp() {
  const team = await createTeam(server)
  const addSlot = (options) => createSlot(server, team.admin, team.propertyId, options)
  return { ...team, addSlot, slot: await addSlot(), renter: await createUser(server) }
}

function book(renter, slot) {
  return renter.api.post(`/viewing-slots/${slot.id}/bookings`)
}

async function listBookings(renter) {
  return (await renter.api.get('/me/viewing-bookings')).body.items
}

async function getLatestNotification(user) {
  return (await listNotifications(server, user.id)).at(-1)
}

test('a booking opens an inquiry at viewing', async () => {
  const { slot, renter } = await setUp()

  const { body } = await book(renter, slot)

  expect((await renter.api.get(`/applications/${body.inquiryId}`)).body).toMatchObject({
    stage: 'viewing',
    bookingId: body.id,
    viewingAt: '2027-01-16T05:30:00.000Z'
  })
})

test('a booking never moves an inquiry back', async () => {
  const { slot, renter, propertyId } = await setUp()
  const { id } = await createInquiry(server, propertyId, renter, { stage: 'applied' })

  await book(renter, slot)

  expect((await renter.api.get(`/applications/${id}`)).body.stage).toBe('applied')
})

test('of 20 simultaneous bookings for one spot, 19 get "Slot full"', async () => {
  const { slot } = await setUp()
  const renters = await Promise.all(Array.from({ length: 20 }, () => createUser(server)))

  const responses = await Promise.all(renters.map((renter) => book(renter, slot)))

  const refusals = responses.filter(({ status }) => status !== 200)
  expect(refusals.map(({ status, body }) => [status, body.message])).toEqual(
    Array(19).fill([409, 'Slot full'])
  )
})

test('a refused booking opens no inquiry', async () => {
  const { slot, renter } = await setUp()
  await book(await createUser(server), slot)

  await book(renter, slot)

  expect((await renter.api.get('/me/applications')).body.items).toEqual([])
})

test('booking the same slot twice returns the same booking', async () => {
  const { slot, renter } = await setUp()

  const [first, second] = await Promise.all([book(renter, slot), book(renter, slot)])

  expect([first.status, second.body]).toEqual([200, first.body])
})

test('rescheduling frees the old slot', async () => {
  const { slot, addSlot, renter } = await setUp()
  await book(renter, slot)

  await book(renter, await addSlot({ dayOffset: 6 }))

  expect((await book(await createUser(server), slot)).status).toBe(200)
})

test('rescheduling to a full slot keeps the old booking', async () => {
  const { slot, addSlot, renter } = await setUp()
  const fullSlot = await addSlot({ dayOffset: 6 })
  await book(await createUser(server), fullSlot)
  await book(renter, slot)

  await book(renter, fullSlot)

  expect(await listBookings(renter)).toMatchObject([{ slotId: slot.id }])
})

test('cancelling frees the slot', async () => {
  const { slot, renter } = await setUp()
  const { body } = await book(renter, slot)

  await renter.api.delete(`/viewing-bookings/${body.id}`)

  expect((await book(await createUser(server), slot)).status).toBe(200)
})

test("another renter's booking cannot be cancelled", async () => {
  const { slot, renter } = await setUp()
  const { body } = await book(await createUser(server), slot)

  expect((await renter.api.delete(`/viewing-bookings/${body.id}`)).status).toBe(404)
})

test('a slot that has started cannot be booked', async () => {
  const { slot, renter } = await setUp()
  server.clock.set(slot.startsAt)

  expect((await book(renter, slot)).body.code).toBe('slot_started')
})

test('staff cannot book their own listing', async () => {
  const { slot, agent } = await setUp()

  expect((await book(agent, slot)).body.code).toBe('inquiry_own_listing')
})

test('staff are notified of a booking, a reschedule and a cancellation', async () => {
  const { slot, addSlot, renter, admin } = await setUp()

  await book(renter, slot)
  const { body } = await book(renter, await addSlot({ dayOffset: 6 }))
  await renter.api.delete(`/viewing-bookings/${body.id}`)

  const titles = (await listNotifications(server, admin.id)).map(({ title }) => title)
  expect(titles.slice(-3)).toEqual(['Viewing booked', 'Viewing rescheduled', 'Viewing cancelled'])
})

test('declining an inquiry frees its slot', async () => {
  const { slot, renter, admin } = await setUp()
  const { body } = await book(renter, slot)

  await admin.api.post(`/inquiries/${body.inquiryId}/stage`, { stage: 'declined' })

  expect((await book(await createUser(server), slot)).status).toBe(200)
})

test('suspending a renter frees their slot', async () => {
  const { slot, renter } = await setUp()
  await book(renter, slot)

  await setUserStatus(server.context, renter.id, 'suspended')

  expect((await book(await createUser(server), slot)).status).toBe(200)
})

test("suspending an owner cancels their renters' viewings", async () => {
  const { slot, renter, admin } = await setUp()
  await book(renter, slot)

  await setUserStatus(server.context, admin.id, 'suspended')

  expect((await getLatestNotification(renter)).title).toBe('Your viewing was cancelled')
})

test('no reminder is sent before 9:00 in Manila on the previous day', async () => {
  const { slot, renter } = await setUp()
  await book(renter, slot)
  server.clock.set('2027-01-15T08:59:00+08:00')

  await server.runJob('send-viewing-reminders')

  expect(await listNotifications(server, renter.id)).toEqual([])
})

test('one reminder is sent however many jobs run', async () => {
  const { slot, renter } = await setUp()
  await book(renter, slot)
  server.clock.set('2027-01-15T09:00:00+08:00')

  await Promise.all([1, 2, 3].map(() => server.runJob('send-viewing-reminders')))
  await server.runJob('send-viewing-reminders')

  expect(await listNotifications(server, renter.id)).toMatchObject([
    { title: 'Viewing reminder', body: expect.stringMatching(/UST, Sat, Jan 16, 1:30\sPM$/) }
  ])
})

test('no reminder is sent for a viewing that passed during downtime', async () => {
  const { slot, renter } = await setUp()
  await book(renter, slot)
  server.clock.advance(6 * DAY_MS)

  await server.runJob('send-viewing-reminders')

  expect(await listNotifications(server, renter.id)).toEqual([])
})
