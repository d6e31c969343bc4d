import { expect, test } from 'vitest'

import { getInquiryRecord } from '../../src/modules/inquiries/service.ts'
import { createInquiry } from '../support/inquiries.ts'
import { createLease, createLeaseParties, sendInvitation, signLease } from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const TERMS = { startDate: '2027-02-01', endDate: '2028-01-31', rentPhp: 5000, dueDay: 5 }

async function createApplicant(stage = 'approved', propertyOverrides = {}) {
  const parties = await createLeaseParties(server, propertyOverrides)
  const inquiry = await createInquiry(server, parties.property.id, parties.tenant, { stage })
  const issueLease = (body = {}) =>
    parties.landlord.api.post(`/inquiries/${inquiry.id}/lease`, { ...TERMS, ...body })
  return { ...parties, inquiry, issueLease }
}

test('a move-in on 2027-01-31 for one month drafts a lease that ends on 2027-02-28', async () => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const application = { moveInDate: '2027-01-31', months: 1, occupants: 1 }
  const { body } = await tenant.api.post(`/properties/${property.id}/applications`, application)

  const draft = await landlord.api.get(`/inquiries/${body.id}/lease-draft`)

  expect(draft.body.terms).toMatchObject({ startDate: '2027-01-31', endDate: '2027-02-28' })
})

test('an issued lease holds the bed for 14 days', async () => {
  const { issueLease } = await createApplicant()

  expect((await issueLease()).body).toMatchObject({
    status: 'invited',
    holdExpiresAt: '2027-01-25T02:00:00.000Z'
  })
})

test('issuing notifies the applicant', async () => {
  const { tenant, issueLease } = await createApplicant()

  const { body: lease } = await issueLease()

  expect((await listNotifications(server, tenant.id)).at(-1)).toMatchObject({
    title: 'Your lease is ready to sign',
    path: `/leases/${lease.id}`
  })
})

test('an inquiry that is not approved gets no lease', async () => {
  const { issueLease } = await createApplicant('screened')

  expect((await issueLease()).body.code).toBe('lease_inquiry_not_approved')
})

test('issuing twice at once makes one lease', async () => {
  const { issueLease } = await createApplicant('approved', { capacity: 5 })

  const responses = await Promise.all([issueLease(), issueLease({ unitLabel: 'Bed 2' })])

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('a cancelled lease can be issued again', async () => {
  const { landlord, issueLease } = await createApplicant()
  await landlord.api.post(`/leases/${(await issueLease()).body.id}/cancellation`)

  expect((await issueLease({ rentPhp: 4500 })).status).toBe(200)
})

test('a past move-in date gets a field error', async () => {
  const { issueLease } = await createApplicant()

  const response = await issueLease({ startDate: '2027-01-10' })

  expect(response.body.fieldCodes).toEqual({ startDate: 'date_in_past' })
})

test('signing moves the inquiry to lease_signed', async () => {
  const { tenant, inquiry, issueLease } = await createApplicant()

  await signLease(tenant, (await issueLease()).body.id)

  expect((await getInquiryRecord(server.context, inquiry.id)).stage).toBe('lease_signed')
})

test('cancelling a signed lease returns its inquiry to approved', async () => {
  const { landlord, tenant, inquiry, issueLease } = await createApplicant()
  const { body: lease } = await issueLease()
  await signLease(tenant, lease.id).expect(200)

  await landlord.api.post(`/leases/${lease.id}/cancellation`).expect(200)

  expect((await getInquiryRecord(server.context, inquiry.id)).stage).toBe('approved')
})

test('a declined applicant cannot sign', async () => {
  const { landlord, tenant, inquiry, issueLease } = await createApplicant()
  const { body: lease } = await issueLease()

  await landlord.api.post(`/inquiries/${inquiry.id}/stage`, { stage: 'declined' }).expect(200)

  expect((await signLease(tenant, lease.id)).body.code).toBe('lease_not_signable')
})

test.each([
  ['shares its last day', { startDate: '2027-06-30', endDate: '2027-12-31' }, 409],
  ['shares its first day', { startDate: '2027-02-01', endDate: '2027-03-01' }, 409],
  ['surrounds it', { startDate: '2027-02-01', endDate: '2027-12-31' }, 409],
  ['starts the day after it', { startDate: '2027-07-01', endDate: '2027-12-31' }, 200],
  ['ends the day before it', { startDate: '2027-02-01', endDate: '2027-02-28' }, 200]
])('with one bed and a March to June lease, a period that %s', async (_name, dates, status) => {
  const { property, issueLease } = await createApplicant()
  const occupiedDates = { startDate: '2027-03-01', endDate: '2027-06-30' }
  await createLease(server, property.id, await createUser(server), occupiedDates)

  expect((await issueLease(dates)).status).toBe(status)
})

test('two consecutive leases take only one of two beds', async () => {
  const { property, issueLease } = await createApplicant('approved', { capacity: 2 })
  const other = await createUser(server)
  await createLease(server, property.id, other, { endDate: '2027-06-30' })
  await createLease(server, property.id, other, { startDate: '2027-07-01' })

  expect((await issueLease()).status).toBe(200)
})

test('occupants outside the app take beds', async () => {
  const { issueLease } = await createApplicant('approved', {
    capacity: 2,
    externalOccupantCount: 2
  })

  expect((await issueLease()).body.code).toBe('lease_no_vacancy')
})

test('a backdated invitation cannot overlap a former tenant', async () => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const pastDates = { startDate: '2026-01-01', endDate: '2026-12-31' }
  await createLease(server, property.id, tenant, { ...pastDates, status: 'ended' })

  const response = await sendInvitation(landlord, property.id, { startDate: '2026-12-31' })

  expect(response.body.code).toBe('lease_no_vacancy')
})
