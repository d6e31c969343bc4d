import { describe, expect, test } from 'vitest'

import { MINUTE_MS } from '../../src/rules/calendar.ts'
import type { ApiClient } from '../support/apiClient.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createModerator } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)
const workspacePath = `/workspaces/${landlord.workspaceId}`

server.clock.advance(MINUTE_MS)
const laterReview = await createProperty(server, landlord, { status: 'review' })
server.clock.advance(-MINUTE_MS)
const earlierReview = await createProperty(server, landlord, { status: 'review' })
const draft = await createProperty(server, landlord, { status: 'draft', lat: null })
const published = await createProperty(server, landlord, { capacity: 4, externalOccupantCount: 3 })

async function listIdsOneByOne(api: ApiClient, path: string): Promise<string[]> {
  const ids: string[] = []
  let cursor: string | undefined
  do {
    const { body } = await api.get(path, { limit: 1, cursor }).expect(200)
    ids.push(body.items[0].id)
    cursor = body.nextCursor
  } while (cursor)
  return ids
}

describe("a workspace's list", () => {
  test('pages newest first', async () => {
    expect(await listIdsOneByOne(landlord.api, `${workspacePath}/properties`)).toEqual(
      [published, draft, earlierReview, laterReview].map(({ id }) => id)
    )
  })

  test('filters by status and says what a draft lacks', async () => {
    const { body } = await landlord.api.get(`${workspacePath}/properties`, { status: 'draft' })
    expect(body.items).toMatchObject([{ id: draft.id, unmetRequirements: ['pin_required'] }])
  })

  test('is 404 to another landlord', async () => {
    const { api } = await createLandlord(server)
    expect((await api.get(`${workspacePath}/properties`)).status).toBe(404)
  })
})

test('occupancy counts only approved properties', async () => {
  expect((await landlord.api.get(`${workspacePath}/property-stats`)).body).toEqual({
    countByStatus: { draft: 1, review: 2, published: 1, paused: 0 },
    occupancyPercent: 75
  })
})

test('the review queue pages by time of submission', async () => {
  const { api } = await createModerator(server)
  expect(await listIdsOneByOne(api, '/moderation/properties')).toEqual([
    earlierReview.id,
    laterReview.id
  ])
})
