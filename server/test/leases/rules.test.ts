import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addDays } from '../../src/rules/calendar.ts'
import {
  findMonthCount,
  getDefaultDueDay,
  getLeaseEndDate,
  isSignatureMatch
} from '../../src/rules/leases.ts'

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-01-28', 1, '2027-02-27'],
  ['2027-01-01', 6, '2027-06-30'],
  ['2026-08-05', 12, '2027-08-04'],
  ['2028-02-29', 12, '2029-02-28']
])('a stay from %s for %i months ends on %s', (startDate, monthCount, endDate) => {
  expect(getLeaseEndDate(startDate, monthCount)).toBe(endDate)
})

test('findMonthCount inverts getLeaseEndDate', () => {
  const stay = fc.tuple(fc.integer({ min: 0, max: 1500 }), fc.integer({ min: 1, max: 60 }))
  const property = fc.property(stay, ([dayOffset, monthCount]) => {
    const startDate = addDays('2027-01-01', dayOffset)
    expect(findMonthCount(startDate, getLeaseEndDate(startDate, monthCount))).toBe(monthCount)
  })

  fc.assert(property, { seed: 1 })
})

test('a period that is not whole months has no month count', () => {
  expect(findMonthCount('2027-01-01', '2027-02-14')).toBeUndefined()
})

test('the default due day exists in every month', () => {
  expect(getDefaultDueDay('2027-01-31')).toBe(28)
})

test.each(['ma. niña dela peña', 'MA NINA DELA PENA', ' Ma.  Niña de la Peña '])(
  'the signature "%s" matches Ma. Niña Dela Peña',
  (signature) => {
    expect(isSignatureMatch(signature, 'Ma. Niña Dela Peña')).toBe(true)
  }
)

test('a first name alone is not a matching signature', () => {
  expect(isSignatureMatch('Bea', 'Bea Santos')).toBe(false)
})
