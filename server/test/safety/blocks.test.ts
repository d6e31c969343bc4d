import { beforeEach, expect, test } from 'vitest'

import { createId } from '../../src/database/ids.ts'
import { sendMessage } from '../../src/modules/chat/messages.ts'
import { createProperty } from '../support/properties.ts'
import {
  connectRoommates,
  createRoommate,
  createTestCommunity,
  createTestPost,
  listAllItems,
  takeUnusedCityCode
} from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, type TestUser } from '../support/users.ts'

const server = await startTestServer()
let cityCode: string
let blocker: TestUser
let blocked: TestUser

beforeEach(async () => {
  cityCode = await takeUnusedCityCode(server)
  blocker = await createRoommate(server, { cityCode })
  blocked = await createRoommate(server, { cityCode }, { name: 'Paolo Garcia' })
})

function blockUser(userId = blocked.id) {
  return blocker.api.put(`/me/blocks/${userId}`)
}

test("a block hides both users from each other's matches", async () => {
  await blockUser().expect(200)

  expect(await listAllItems(blocker, '/roommates/matches')).toEqual([])
  expect(await listAllItems(blocked, '/roommates/matches')).toEqual([])
})

test("a block hides both users' posts from each other", async () => {
  const { id } = await createTestCommunity(server, { cityCode })
  const blockerPostId = await createTestPost(server, id, blocker)
  const blockedPostId = await createTestPost(server, id, blocked)

  await blockUser()

  const path = `/communities/${id}/feed`
  expect(await listAllItems(blocker, path)).toMatchObject([{ id: blockerPostId }])
  expect(await listAllItems(blocked, path)).toMatchObject([{ id: blockedPostId }])
})

test("a block hides a landlord's listings from the feed and from others' posts", async () => {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord, { cityCode })
  const { id } = await createTestCommunity(server, { cityCode })
  await createTestPost(server, id, blocked, { propertyId: property.id })

  await blockUser(landlord.id)

  expect(await listAllItems(blocker, `/communities/${id}/feed`)).toMatchObject([
    { kind: 'post', property: null }
  ])
})

test('a block stops messages', async () => {
  const conversationId = await connectRoommates(blocker, blocked)

  await blockUser()

  const message = { conversationId, clientMessageId: createId(), body: 'Hello' }
  await expect(sendMessage(server.context, blocked.id, message)).rejects.toMatchObject({
    code: 'conversation_closed'
  })
})

test('a blocked user cannot send a request', async () => {
  await blockUser()

  await blocked.api.post('/roommates/requests', { userId: blocker.id }).expect(404)
})

test('unblocking restores the match without its earlier request', async () => {
  await blocked.api.post('/roommates/requests', { userId: blocker.id })
  await blockUser()

  await blocker.api.delete(`/me/blocks/${blocked.id}`).expect(200)

  expect(await listAllItems(blocker, '/roommates/matches')).toMatchObject([
    { userId: blocked.id, connection: { status: 'none' } }
  ])
})

test('the blocked user cannot lift the block', async () => {
  await blockUser()

  await blocked.api.delete(`/me/blocks/${blocker.id}`)

  expect(await listAllItems(blocked, '/roommates/matches')).toEqual([])
})

test('the blocked list names each user once, by last initial', async () => {
  await Promise.all([blockUser().expect(200), blockUser().expect(200)])

  expect(await listAllItems(blocker, '/me/blocks')).toMatchObject([{ name: 'Paolo G.' }])
})

test('a user cannot block themselves', async () => {
  await blockUser(blocker.id).expect(400)
})

test('an unknown user cannot be blocked', async () => {
  await blockUser(createId()).expect(404)
})
