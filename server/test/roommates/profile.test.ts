import { expect, test } from 'vitest'

import { DEFAULT_ANSWERS } from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()

function saveAnswers(user, overrides = {}) {
  return user.api.put('/me/lifestyle-profile', { ...DEFAULT_ANSWERS, ...overrides })
}

test('a new user has no profile', async () => {
  const user = await createUser(server)

  const { body } = await user.api.get('/me/lifestyle-profile')

  expect(body.profile).toBeNull()
})

test('saving again replaces the answers', async () => {
  const user = await createUser(server)
  await saveAnswers(user)

  await saveAnswers(user, { smoking: true, bio: ' Nursing student ' })

  const { body } = await user.api.get('/me/lifestyle-profile')
  expect(body.profile).toMatchObject({ smoking: true, bio: 'Nursing student' })
})

test('badges are derived from the answers and a verified ID', async () => {
  const answers = { sleep: 'late', cleanliness: 2, pets: true, guests: 'often' }

  const { body } = await saveAnswers(await createUser(server), answers)

  expect(body.badges).toEqual([
    'id_verified',
    'night_owl',
    'relaxed',
    'non_smoker',
    'has_pets',
    'often_hosts'
  ])
})

test.each(['none', 'pending', 'rejected'] as const)(
  'ID status %s earns no ID badge, even when the request names it',
  async (idStatus) => {
    const user = await createUser(server, { idStatus })

    const { body } = await saveAnswers(user, { badges: ['id_verified'] })

    expect(body.badges).not.toContain('id_verified')
  }
)

test.each([
  [{ budgetMin: 6000, budgetMax: 5000 }, { budgetMin: "The minimum can't be above the maximum" }],
  [{ cleanliness: 6 }, { cleanliness: 'Choose a level from 1 to 5' }],
  [{ cleanliness: 0 }, { cleanliness: 'Choose a level from 1 to 5' }],
  [{ cityCode: '0000000000' }, { cityCode: 'Choose a city from the list' }],
  [{ isSameGenderOnly: true }, { gender: 'Choose your gender to match with the same gender only' }]
])('%j is a field error', async (overrides, expectedErrors) => {
  const { body } = await saveAnswers(await createUser(server), overrides).expect(400)

  expect(body.fieldErrors).toEqual(expectedErrors)
})
