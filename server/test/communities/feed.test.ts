import { beforeEach, expect, test } from 'vitest'

import type { Community } from '../../src/modules/communities/schemas.ts'
import { setPropertyStatus } from '../../src/modules/properties/status.ts'
import { MINUTE_MS } from '../../src/rules/calendar.ts'
import { createProperty } from '../support/properties.ts'
import {
  createTestCommunity,
  createTestPost,
  listAllItems,
  takeUnusedCityCode
} from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()
const renter = await createUser(server, { name: 'Ana Lopez' })
const landlord = await createLandlord(server)
let community: Community

beforeEach(async () => {
  community = await createTestCommunity(server, { cityCode: await takeUnusedCityCode(server) })
})

function listFeed(query = {}) {
  return listAllItems<{ id: string }>(renter, `/communities/${community.id}/feed`, query)
}

async function listFeedIds(query = {}) {
  return (await listFeed(query)).map(({ id }) => id)
}

async function createLocalPropertyId() {
  return (await createProperty(server, landlord, { cityCode: community.cityCode })).id
}

async function postAsMember(body) {
  await renter.api.put(`/communities/${community.id}/membership`)
  return renter.api.post(`/communities/${community.id}/posts`, body)
}

test("a member's post appears with their abbreviated name", async () => {
  await postAsMember({ body: 'May baha ba sa España? 🌧️' })

  expect(await listFeed()).toMatchObject([
    { kind: 'post', body: 'May baha ba sa España? 🌧️', author: { name: 'Ana L.' } }
  ])
})

test('a non-member cannot post', async () => {
  await renter.api.post(`/communities/${community.id}/posts`, { body: 'Hello' }).expect(403)
})

test('a blank post is a field error', async () => {
  const { body } = await postAsMember({ body: ' \n ' })

  expect(body.fieldCodes).toEqual({ body: 'required' })
})

test('a post carries its attached listing', async () => {
  const { id, title } = await createProperty(server, landlord)

  await postAsMember({ body: 'Seen this?', propertyId: id })

  expect(await listFeed()).toMatchObject([{ property: { id, title, pricePhp: 5000 } }])
})

test('an unpublished listing cannot be attached', async () => {
  const { id } = await createProperty(server, landlord, { status: 'draft' })

  const { body } = await postAsMember({ body: 'Seen this?', propertyId: id })

  expect(body.code).toBe('post_property_unavailable')
})

test('pausing a listing removes it from the post and keeps the text', async () => {
  const { id } = await createProperty(server, landlord)
  await postAsMember({ body: 'Seen this?', propertyId: id })

  await setPropertyStatus(server.context, id, 'paused')

  expect(await listFeed()).toMatchObject([{ body: 'Seen this?', property: null }])
})

test("the feed pages through posts and the city's listings, newest first", async () => {
  await createProperty(server, landlord)
  const expectedIds: string[] = []
  for (const isPost of [true, false, false, false, true, true, true, false, true]) {
    server.clock.advance(MINUTE_MS)
    expectedIds.unshift(
      await (isPost ? createTestPost(server, community.id, renter) : createLocalPropertyId())
    )
  }

  expect(await listFeedIds({ limit: 2 })).toEqual(expectedIds)
})

test('the filter selects posts or listings', async () => {
  const postId = await createTestPost(server, community.id, renter)
  const propertyId = await createLocalPropertyId()

  expect(await listFeedIds({ filter: 'posts' })).toEqual([postId])
  expect(await listFeedIds({ filter: 'listings' })).toEqual([propertyId])
})

test('an author deletes their post', async () => {
  const postId = await createTestPost(server, community.id, renter)

  await renter.api.delete(`/posts/${postId}`).expect(200)

  expect(await listFeed()).toEqual([])
})

test("a user cannot delete another's post", async () => {
  const postId = await createTestPost(server, community.id, renter)

  await landlord.api.delete(`/posts/${postId}`).expect(404)
})

test('attachable listings are the published ones that the caller manages or saved', async () => {
  const owner = await createLandlord(server)
  const managed = await createProperty(server, owner)
  await createProperty(server, owner, { status: 'draft' })
  const saved = await createProperty(server, landlord)
  await owner.api.put(`/me/saved-properties/${saved.id}`).expect(200)

  const { body } = await owner.api.get('/me/attachable-properties')

  expect(body.items.map(({ id }) => id)).toEqual([saved.id, managed.id])
})
