import { expect, test } from 'vitest'

import { findClosedPeriod } from '../../src/rules/officeHours.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember } from '../support/users.ts'

const MONDAY = { day: 1, open: '09:00', close: '18:00' }
const FRIDAY = { ...MONDAY, day: 5 }

const server = await startTestServer()

function putOfficeHours(member, officeHours) {
  return member.api.put(`/workspaces/${member.workspaceId}/office-hours`, { officeHours })
}

function parseManilaTime(text) {
  return new Date(`${text}:00+08:00`)
}

test.each([
  ['2027-01-11T08:59', true],
  ['2027-01-11T09:00', false],
  ['2027-01-11T17:59', false],
  ['2027-01-11T18:00', true]
])('at %s in Manila, closed is %s', (time, isClosed) => {
  expect(findClosedPeriod([MONDAY], parseManilaTime(time)) !== undefined).toBe(isClosed)
})

test('a weekend is one closed period from Friday to Monday', () => {
  expect(findClosedPeriod([MONDAY, FRIDAY], parseManilaTime('2027-01-17T01:00'))).toEqual({
    closedAt: parseManilaTime('2027-01-15T18:00'),
    opensAt: parseManilaTime('2027-01-18T09:00')
  })
})

test('saving replaces the earlier hours', async () => {
  const landlord = await createLandlord(server)
  await putOfficeHours(landlord, [MONDAY])

  await putOfficeHours(landlord, [FRIDAY])

  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/office-hours`)
  expect(body).toEqual({ officeHours: [FRIDAY] })
})

test.each([
  [[{ ...MONDAY, close: '09:00' }], { 'officeHours.0.close': 'office_close_before_open' }],
  [[{ ...MONDAY, close: '25:00' }], { 'officeHours.0.close': 'invalid' }],
  [[{ ...MONDAY, day: 7 }], { 'officeHours.0.day': 'too_large' }],
  [[MONDAY, MONDAY], { officeHours: 'office_day_repeated' }]
])('%j is a field error', async (officeHours, fieldCodes) => {
  const { body } = await putOfficeHours(await createLandlord(server), officeHours)

  expect(body.fieldCodes).toEqual(fieldCodes)
})

test('an agent cannot change the hours', async () => {
  const { workspaceId } = await createLandlord(server)
  const agent = await createMember(server, workspaceId, 'agent')

  expect((await putOfficeHours(agent, [MONDAY])).status).toBe(403)
})
