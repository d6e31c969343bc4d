import { beforeEach, expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { saveProfile } from '../../src/modules/roommates/profiles.ts'
import type { Suspension } from '../../src/modules/safety/schemas.ts'
import { createProperty } from '../support/properties.ts'
import {
  createRoommate,
  createTestCommunity,
  createTestPost,
  DEFAULT_ANSWERS,
  listAllItems,
  takeUnusedCityCode
} from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import {
  createLandlord,
  createModerator,
  TEST_PASSWORD,
  type TestMember,
  type TestUser
} from '../support/users.ts'

const server = await startTestServer()
const moderator = await createModerator(server)
let cityCode: string
let renter: TestUser
let offender: TestMember
let feedPath: string

beforeEach(async () => {
  cityCode = await takeUnusedCityCode(server)
  renter = await createRoommate(server, { cityCode })
  offender = await createLandlord(server)
  await saveProfile(server.context, offender.id, { ...DEFAULT_ANSWERS, cityCode })
  await createProperty(server, offender, { cityCode })
  const { id } = await createTestCommunity(server, { cityCode })
  feedPath = `/communities/${id}/feed`
  await createTestPost(server, id, offender)
  const subjectId = await createTestPost(server, id, offender, { body: 'Send ₱500 to reserve' })
  await renter.api.post('/reports', { subjectType: 'post', subjectId, reason: 'scam' })
})

async function suspendOffender() {
  const { body } = await moderator.api.get('/moderation/reports')
  await moderator.api
    .post(`/moderation/reports/${body.items.at(-1).id}/decision`, {
      action: 'suspend',
      reason: 'Advance fee scam'
    })
    .expect(200)
}

function liftSuspension(user = moderator) {
  return user.api.delete(`/moderation/users/${offender.id}/suspension`)
}

function signInOffender(overrides = {}) {
  const credentials = { identifier: offender.email, password: TEST_PASSWORD }
  return server.api.post('/auth/sign-in', { ...credentials, ...overrides })
}

test('a suspended user is signed out at once and cannot sign in', async () => {
  await suspendOffender()

  await offender.api.get('/me').expect(401)
  await signInOffender().expect(403)
})

test("a suspended user's listings, posts and profile are hidden", async () => {
  await suspendOffender()

  expect(await listAllItems(renter, '/properties', { cityCode })).toEqual([])
  expect(await listAllItems(renter, feedPath)).toEqual([])
  expect(await listAllItems(renter, '/roommates/matches')).toEqual([])
  await renter.api.get(`/roommates/matches/${offender.id}`).expect(404)
})

test('a suspended user is emailed the reason', async () => {
  await suspendOffender()

  await server.drainOutbox()

  const email = server.emails.find(({ to }) => to === offender.email)
  expect(email?.text).toContain('Advance fee scam')
})

test('a suspension is listed with its reason', async () => {
  await suspendOffender()

  const [newest] = await listAllItems<Suspension>(moderator, '/moderation/suspensions')

  expect(newest).toMatchObject({ user: { id: offender.id }, reason: 'Advance fee scam' })
})

test('lifting a suspension allows sign-in', async () => {
  await suspendOffender()

  await liftSuspension().expect(200)

  await signInOffender().expect(200)
})

test('lifting a suspension restores everything except the reported content', async () => {
  await suspendOffender()

  await liftSuspension()

  expect(await listAllItems(renter, feedPath)).toMatchObject([
    { kind: 'post', body: 'Which streets stay dry?' },
    { kind: 'listing' }
  ])
  expect(await listAllItems(renter, '/roommates/matches')).toHaveLength(1)
})

test('only a moderator lifts a suspension', async () => {
  await suspendOffender()

  await liftSuspension(renter).expect(403)
})

test('a suspended user can still cancel the deletion of their account', async () => {
  await setUserStatus(server.context, offender.id, 'deleting')
  await suspendOffender()

  await signInOffender({ cancelDeletion: true })

  expect((await signInOffender()).body.code).toBe('account_suspended')
})

test('cancelling a deletion does not evade a suspension', async () => {
  await setUserStatus(server.context, offender.id, 'deleting')
  await suspendOffender()

  const { body } = await signInOffender({ cancelDeletion: true })

  expect(body.code).toBe('account_suspended')
})
