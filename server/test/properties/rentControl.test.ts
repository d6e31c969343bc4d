import { expect, test } from 'vitest'

import { getRentControlWarnings, getRentIncrease } from '../../src/rules/rentControl.ts'

const CITIES = {
  Pateros: { province: 'Metro Manila', isHighlyUrbanized: false },
  'Cebu City': { province: 'Cebu', isHighlyUrbanized: true },
  'Los Baños': { province: 'Laguna', isHighlyUrbanized: false }
}

test.each([
  ['Pateros', 10_000, 20_001, true],
  ['Pateros', 10_000, 20_000, false],
  ['Pateros', 10_001, 30_000, false],
  ['Cebu City', 10_000, 30_000, true],
  ['Los Baños', 5000, 15_000, true],
  ['Los Baños', 5001, 15_000, false]
] as const)('in %s, rent %i with deposit %i warns: %s', (name, rentPhp, depositPhp, hasWarning) => {
  expect(getRentControlWarnings({ rentPhp, depositPhp, city: CITIES[name] })).toEqual(
    hasWarning ? [{ code: 'deposit_above_cap', maxDepositPhp: rentPhp * 2 }] : []
  )
})

test.each([
  [2025, 5000, 5115, { percent: 2.3, capPercent: 2.3, exceedsCap: false }],
  [2026, 5000, 5050, { percent: 1, capPercent: 1, exceedsCap: false }],
  [2026, 5000, 5051, { percent: 1, capPercent: 1, exceedsCap: true }],
  [2026, 20_000, 22_000, { percent: 10, capPercent: null, exceedsCap: false }],
  [2027, 5000, 5500, { percent: 10, capPercent: null, exceedsCap: false }]
])('in %i, a renewal from %i to %i gives %o', (year, currentRentPhp, newRentPhp, expected) => {
  expect(getRentIncrease({ year, currentRentPhp, newRentPhp, city: CITIES.Pateros })).toEqual(
    expected
  )
})
