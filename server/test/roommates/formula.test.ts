import fc from 'fast-check'
import { expect, test } from 'vitest'

import { abbreviateName } from '../../src/rules/names.ts'
import { getMatchScore, hasBudgetOverlap, listDeductions } from '../../src/rules/roommates.ts'
import { DEFAULT_ANSWERS } from '../support/social.ts'

const profileArbitrary = fc
  .record({
    sleep: fc.constantFrom('early', 'late'),
    cleanliness: fc.integer({ min: 1, max: 5 }),
    smoking: fc.boolean(),
    pets: fc.boolean(),
    budgetMin: fc.nat(10_000),
    budgetSpan: fc.nat(5000)
  })
  .map((profile) => ({ ...profile, budgetMax: profile.budgetMin + profile.budgetSpan }))

function scorePair(first, second) {
  return getMatchScore(listDeductions(first, second, hasBudgetOverlap(first, second)))
}

test.each([
  [{}, 100],
  [{ guests: 'often' }, 100],
  [{ cleanliness: 4 }, 85],
  [{ smoking: true }, 80],
  [{ pets: true }, 90],
  [{ sleep: 'late' }, 90],
  [{ budgetMin: 5001, budgetMax: 8000 }, 70],
  [{ cleanliness: 1, smoking: true, pets: true, sleep: 'late', budgetMin: 0, budgetMax: 1 }, 0]
])('a profile that differs by %j scores %i', (difference, expectedScore) => {
  expect(scorePair(DEFAULT_ANSWERS, { ...DEFAULT_ANSWERS, ...difference })).toBe(expectedScore)
})

test('the score is symmetric', () => {
  fc.assert(
    fc.property(profileArbitrary, profileArbitrary, (first, second) => {
      expect(scorePair(first, second)).toBe(scorePair(second, first))
    }),
    { seed: 6, numRuns: 1000 }
  )
})

test('the score is within 0 to 100', () => {
  fc.assert(
    fc.property(profileArbitrary, profileArbitrary, (first, second) => {
      expect(scorePair(first, second)).toBeGreaterThanOrEqual(0)
      expect(scorePair(first, second)).toBeLessThanOrEqual(100)
    }),
    { seed: 6, numRuns: 1000 }
  )
})

test.each([
  ['Ana Lopez', 'Ana L.'],
  ['Niña dela peña', 'Niña D.'],
  ['Jose Miguel de los Santos III', 'Jose D.'],
  ['Rey P. Sta. Ana', 'Rey S.'],
  ['Ma. Theresa Reyes', 'Ma. Theresa R.'],
  ['Ma. Reyes', 'Ma. R.'],
  ['Juan Cruz, Jr.', 'Juan C.'],
  ['Bea Santos 🌸', 'Bea S.'],
  ['Madonna', 'Madonna']
])('%s is abbreviated to %s', (fullName, expectedName) => {
  expect(abbreviateName(fullName)).toBe(expectedName)
})
