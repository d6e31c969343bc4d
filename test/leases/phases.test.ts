import { getElapsedFraction, getLeasePhase } from '@/utils/leases'

import { createLease } from './fixtures'

const lease = createLease({ startDate: '2027-01-01', endDate: '2027-06-30' })

test.each([
  ['2026-12-31', 'upcoming'],
  ['2027-01-01', 'active'],
  ['2027-05-30', 'active'],
  ['2027-05-31', 'ending']
])('on %s a signed January to June lease is %s', (today, phase) => {
  expect(getLeasePhase(lease, today)).toBe(phase)
})

test('a renewed lease is not ending', () => {
  expect(getLeasePhase({ ...lease, isRenewed: true }, '2027-06-30')).toBe('active')
})

test('a one-day lease is fully elapsed on its day', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-01-01' }

  expect(getElapsedFraction(period, '2027-01-01')).toBe(1)
})
