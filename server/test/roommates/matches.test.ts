import fc from 'fast-check'
import { beforeEach, expect, test } from 'vitest'

import type { Match } from '../../src/modules/roommates/schemas.ts'
import { getMatchScore, hasBudgetOverlap, listDeductions } from '../../src/rules/roommates.ts'
import {
  createRoommate,
  DEFAULT_ANSWERS,
  listAllItems,
  takeUnusedCityCode
} from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
let cityCode: string

beforeEach(async () => {
  cityCode = await takeUnusedCityCode(server)
})

function createNeighbor(answers = {}, userOptions = {}) {
  return createRoommate(server, { cityCode, ...answers }, userOptions)
}

function listMatches(user, query = {}) {
  return listAllItems<Match>(user, '/roommates/matches', query)
}

async function listMatchIds(user, query = {}) {
  return (await listMatches(user, query)).map(({ userId }) => userId)
}

test('cleanliness 5 and 3, where only smoking differs, scores 50', async () => {
  const viewer = await createNeighbor({ cleanliness: 5 })
  await createNeighbor({ cleanliness: 3, smoking: true })

  const [match] = await listMatches(viewer)

  expect(match).toMatchObject({
    score: 50,
    deductions: [
      { factor: 'cleanliness', points: 30, direction: 'lower' },
      { factor: 'smoking', points: 20, direction: 'higher' }
    ]
  })
})

test('cleanliness 5 and 1 scores 40 and is shown', async () => {
  const viewer = await createNeighbor({ cleanliness: 5 })
  await createNeighbor({ cleanliness: 1 })

  expect(await listMatches(viewer)).toMatchObject([{ score: 40 }])
})

test('cleanliness 5 and 1, where pets also differ, is not shown', async () => {
  const viewer = await createNeighbor({ cleanliness: 5 })
  await createNeighbor({ cleanliness: 1, pets: true })

  expect(await listMatches(viewer)).toEqual([])
})

test('budgets that touch at one value have no deduction from either side', async () => {
  const first = await createNeighbor({ budgetMin: 3000, budgetMax: 5000 })
  const second = await createNeighbor({ budgetMin: 5000, budgetMax: 8000 })

  expect(await listMatches(first, { budgetOverlap: true })).toMatchObject([{ score: 100 }])
  expect(await listMatches(second, { budgetOverlap: true })).toMatchObject([{ score: 100 }])
})

test('paging through equal scores has no repeats and no gaps', async () => {
  const viewer = await createNeighbor()
  const neighbors = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      createNeighbor(index % 2 ? { pets: true } : { sleep: 'late' })
    )
  )

  const matchIds = await listMatchIds(viewer, { limit: 4 })

  expect(matchIds.toSorted()).toEqual(neighbors.map(({ id }) => id).toSorted())
})

test('pages of random profiles equal the formula applied to each, best first', async () => {
  const profiles = fc
    .sample(
      fc.record({
        sleep: fc.constantFrom('early', 'late'),
        cleanliness: fc.constantFrom(1, 2, 3, 4, 5),
        smoking: fc.boolean(),
        pets: fc.boolean(),
        budgetMin: fc.constantFrom(1000, 2000, 5000, 6000)
      }),
      { seed: 6, numRuns: 60 }
    )
    .map((profile) => ({ ...profile, budgetMax: profile.budgetMin + 1000 }))
  const answers = { ...DEFAULT_ANSWERS, cityCode, cleanliness: 4 }
  const viewer = await createNeighbor(answers)
  await Promise.all(profiles.map((profile) => createNeighbor(profile)))
  const expectedScores = profiles
    .map((other) => getMatchScore(listDeductions(answers, other, hasBudgetOverlap(answers, other))))
    .filter((score) => score >= 40)
    .sort((first, second) => second - first)

  const matches = await listMatches(viewer, { limit: 7 })

  expect(matches.map(({ score }) => score)).toEqual(expectedScores)
})

test('verifiedOnly omits users without a verified ID', async () => {
  const viewer = await createNeighbor()
  const verified = await createNeighbor()
  await createNeighbor({}, { idStatus: 'pending' })

  expect(await listMatchIds(viewer, { verifiedOnly: true })).toEqual([verified.id])
})

test('budgetOverlap omits disjoint budgets', async () => {
  const viewer = await createNeighbor()
  const overlapping = await createNeighbor()
  await createNeighbor({ budgetMin: 9000, budgetMax: 12_000 })

  expect(await listMatchIds(viewer, { budgetOverlap: true })).toEqual([overlapping.id])
})

test('the same-gender preference filters in both directions', async () => {
  const selective = await createNeighbor({ gender: 'female', isSameGenderOnly: true })
  const woman = await createNeighbor({ gender: 'female' })
  const man = await createNeighbor({ gender: 'male' })
  const unstated = await createNeighbor()

  expect(await listMatchIds(selective)).toEqual([woman.id])
  expect(await listMatchIds(man)).toEqual([woman.id, unstated.id])
  expect(await listMatchIds(unstated)).toEqual([woman.id, man.id])
})

test.each([
  ['hidden', { isVisible: false }],
  ['in another city', { cityCode: DEFAULT_ANSWERS.cityCode }],
  ['below the minimum score', { cleanliness: 1, smoking: true }],
  ['limited to another gender', { gender: 'male', isSameGenderOnly: true }]
])('a profile that is %s cannot be listed, opened or asked', async (_, answers) => {
  const viewer = await createNeighbor()
  const { id } = await createNeighbor(answers)

  expect(await listMatches(viewer)).toEqual([])
  await viewer.api.get(`/roommates/matches/${id}`).expect(404)
  await viewer.api.post('/roommates/requests', { userId: id }).expect(404)
})

test('a profile shows the last initial and no contact details', async () => {
  const viewer = await createNeighbor()
  const { id } = await createNeighbor({}, { name: 'Ana Lopez' })

  const { body, text } = await viewer.api.get(`/roommates/matches/${id}`)

  expect(body.name).toBe('Ana L.')
  expect(text).not.toMatch(/Lopez|pugad\.test/)
})

test('matches need a profile', async () => {
  const user = await createUser(server)

  const { body } = await user.api.get('/roommates/matches').expect(409)

  expect(body.code).toBe('lifestyle_profile_required')
})
