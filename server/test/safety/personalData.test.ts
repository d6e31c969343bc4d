import { beforeEach, expect, test } from 'vitest'

import { runInTransaction } from '../../src/database/transaction.ts'
import { publishEvent } from '../../src/events.ts'
import {
  connectRoommates,
  createRoommate,
  createTestCommunity,
  createTestPost
} from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import type { TestUser } from '../support/users.ts'

const server = await startTestServer()
let user: TestUser
let other: TestUser
let communityId: string

beforeEach(async () => {
  user = await createRoommate(server, { bio: 'Nursing student' })
  other = await createRoommate(server)
  communityId = (await createTestCommunity(server)).id
  const postId = await createTestPost(server, communityId, user, { body: 'Looking for June' })
  await createTestPost(server, communityId, other)
  await connectRoommates(user, other)
  await user.api.post('/reports', { subjectType: 'user', subjectId: other.id, reason: 'spam' })
  await other.api.post('/reports', { subjectType: 'post', subjectId: postId, reason: 'scam' })
  await user.api.put(`/me/blocks/${other.id}`)
})

function eraseUser() {
  return runInTransaction(server.context, (transaction) =>
    publishEvent(transaction, 'userErased', { userId: user.id })
  )
}

test.each([
  'lifestyle_profiles',
  'roommate_requests',
  'community_members',
  'posts',
  'reports',
  'blocks'
])('erasure leaves no row of the user in %s', async (tableName) => {
  const dumpTable = async () =>
    JSON.stringify(await server.context.db.selectAll('SELECT * FROM ??', [tableName]))
  expect(await dumpTable()).toContain(user.id)

  await eraseUser()

  expect(await dumpTable()).not.toContain(user.id)
})

test('erasure keeps the member count exact', async () => {
  await eraseUser()

  const { body } = await other.api.get(`/communities/${communityId}`)

  expect(body.memberCount).toBe(1)
})

test("the export holds the user's own data and no report about them", async () => {
  const sections = await Promise.all(
    server.context.modules.map((module) => module.exportUserData?.(server.context, user.id))
  )

  expect(Object.assign({}, ...sections)).toMatchObject({
    lifestyleProfile: { bio: 'Nursing student' },
    roommateRequests: [{ toId: other.id, status: 'accepted' }],
    communities: [{ communityId }],
    posts: [{ body: 'Looking for June' }],
    blocks: [{ blockedId: other.id }],
    openReports: [{ subjectId: other.id, reason: 'spam' }]
  })
})
