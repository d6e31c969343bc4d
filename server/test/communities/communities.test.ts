import { expect, test } from 'vitest'

import { createId } from '../../src/database/ids.ts'
import type { Community } from '../../src/modules/communities/schemas.ts'
import { MANILA_CODE } from '../support/properties.ts'
import { createTestCommunity, listAllItems, takeUnusedCityCode } from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import { createModerator, createUser } from '../support/users.ts'

const server = await startTestServer()
const moderator = await createModerator(server)
const renter = await createUser(server)

function postCommunity(user, name) {
  return user.api.post('/moderation/communities', { name, kind: 'area', cityCode: MANILA_CODE })
}

async function listCommunityIds(user, query) {
  return (await listAllItems<Community>(user, '/communities', query)).map(({ id }) => id)
}

async function getMemberCount(communityId) {
  return (await renter.api.get(`/communities/${communityId}`)).body.memberCount
}

test('a moderator creates a community', async () => {
  const { body } = await postCommunity(moderator, ' Sampaloc ')

  expect(body).toMatchObject({ name: 'Sampaloc', cityName: 'Manila', memberCount: 0 })
})

test('a renter cannot create a community', async () => {
  await postCommunity(renter, 'Malate').expect(403)
})

test('a name is unique within its city, whatever its case', async () => {
  await postCommunity(moderator, 'Ermita')

  const { body } = await postCommunity(moderator, 'ERMITA').expect(409)

  expect(body.fieldCodes).toEqual({ name: 'community_name_taken' })
})

test('a moderator corrects a community', async () => {
  const community = await createTestCommunity(server)

  const { body } = await moderator.api.put(`/moderation/communities/${community.id}`, {
    ...community,
    name: 'Intramuros'
  })

  expect(body).toMatchObject({ id: community.id, name: 'Intramuros' })
})

test('search ignores case, accents and word order, and reads the city', async () => {
  const { id } = await createTestCommunity(server, { name: 'España Boulevard' })

  expect(await listCommunityIds(renter, { query: 'manila ESPANA' })).toEqual([id])
})

test("search understands a city's nickname", async () => {
  const { id } = await createTestCommunity(server, { name: 'Diliman', cityCode: '1381300000' })

  expect(await listCommunityIds(renter, { query: 'QC' })).toContain(id)
})

test('search treats a percent sign as text', async () => {
  await createTestCommunity(server)

  expect(await listCommunityIds(renter, { query: '%' })).toEqual([])
})

test('the kind filter separates areas from schools', async () => {
  const area = await createTestCommunity(server, { name: 'Taft Avenue', kind: 'area' })
  await createTestCommunity(server, { name: 'Taft campuses', kind: 'school' })

  expect(await listCommunityIds(renter, { query: 'Taft', kind: 'area' })).toEqual([area.id])
})

test('joinedOnly lists the communities of the caller', async () => {
  const user = await createUser(server)
  const { id } = await createTestCommunity(server)
  await user.api.put(`/communities/${id}/membership`)

  expect(await listCommunityIds(user, { joinedOnly: true })).toEqual([id])
})

test('paging through equal names has no repeats and no gaps', async () => {
  const expectedIds: string[] = []
  for (let index = 0; index < 5; index++) {
    const cityCode = await takeUnusedCityCode(server)
    expectedIds.push((await createTestCommunity(server, { name: 'Poblacion', cityCode })).id)
  }

  expect(await listCommunityIds(renter, { query: 'Poblacion', limit: 2 })).toEqual(expectedIds)
})

test('joining twice counts one member', async () => {
  const { id } = await createTestCommunity(server)
  const path = `/communities/${id}/membership`

  await Promise.all([renter.api.put(path).expect(200), renter.api.put(path).expect(200)])

  expect(await getMemberCount(id)).toBe(1)
})

test('50 users joining at once count 50 members', async () => {
  const { id } = await createTestCommunity(server)
  const users = await Promise.all(Array.from({ length: 50 }, () => createUser(server)))

  await Promise.all(users.map(({ api }) => api.put(`/communities/${id}/membership`).expect(200)))

  expect(await getMemberCount(id)).toBe(50)
})

test('leaving twice subtracts one member', async () => {
  const { id } = await createTestCommunity(server)
  const path = `/communities/${id}/membership`
  await Promise.all([renter.api.put(path), moderator.api.put(path)])

  await Promise.all([renter.api.delete(path), renter.api.delete(path)])

  expect(await getMemberCount(id)).toBe(1)
})

test('an unknown community cannot be joined or read', async () => {
  await renter.api.put(`/communities/${createId()}/membership`).expect(404)
  await renter.api.get(`/communities/${createId()}/feed`).expect(404)
})
