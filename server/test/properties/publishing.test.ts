import type { Test } from 'supertest'
import { describe, expect, test } from 'vitest'

import { setIdStatus } from '../../src/modules/accounts/service.ts'
import { removeProperty } from '../../src/modules/properties/moderation.ts'
import { MINUTE_MS } from '../../src/rules/calendar.ts'
import { listNotifications } from '../support/notifications.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createModerator } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)
const moderator = await createModerator(server)

function postDecision(id: string, body: object, reviewer = moderator): Test {
  return reviewer.api.post(`/moderation/properties/${id}/decision`, body)
}

async function getProperty(id: string): Promise<object> {
  return (await moderator.api.get(`/properties/${id}`)).body
}

describe('publishing', () => {
  test('sends a draft to review', async () => {
    const { id } = await createProperty(server, landlord, { status: 'draft' })
    expect((await landlord.api.post(`/properties/${id}/publish`)).body.status).toBe('review')
  })

  test.each([
    ['Add at least one photo', { photos: [] }],
    ['Set a monthly rent above ₱0', { pricePhp: 0 }],
    ['Drop a pin on the map', { lat: null, lng: null }],
    ['Add a title', { title: '' }],
    ['Choose a city', { cityCode: null }]
  ])('is blocked with "%s"', async (message, fields) => {
    const { id } = await createProperty(server, landlord, { status: 'draft', ...fields })
    const { body } = await landlord.api.post(`/properties/${id}/publish`).expect(400)
    expect(body.message).toBe(message)
  })

  test('resumes a paused property without review', async () => {
    const { id } = await createProperty(server, landlord, { status: 'paused' })
    expect((await landlord.api.post(`/properties/${id}/publish`)).body.status).toBe('published')
  })
})

describe('pausing', () => {
  test('hides a published property', async () => {
    const { id } = await createProperty(server, landlord)
    await landlord.api.post(`/properties/${id}/pause`).expect(200)
    expect((await server.api.get(`/properties/${id}`)).status).toBe(404)
  })

  test.each(['draft', 'review'] as const)(
    'is refused in %s, which would skip review',
    async (status) => {
      const { id } = await createProperty(server, landlord, { status })
      expect((await landlord.api.post(`/properties/${id}/pause`)).status).toBe(409)
    }
  )
})

describe('approval', () => {
  test("publishes a verified owner's property with the badge", async () => {
    const { id } = await createProperty(server, landlord, { status: 'review' })
    await postDecision(id, { approved: true }).expect(200)
    expect(await getProperty(id)).toMatchObject({ status: 'published', verified: true })
  })

  test("publishes an unverified owner's property without the badge", async () => {
    const owner = await createLandlord(server, { idStatus: 'pending' })
    const { id } = await createProperty(server, owner, { status: 'review' })
    await postDecision(id, { approved: true })
    expect(await getProperty(id)).toMatchObject({ status: 'published', verified: false })
  })

  test("gains the badge when the owner's ID is verified afterwards", async () => {
    const owner = await createLandlord(server, { idStatus: 'pending' })
    const { id } = await createProperty(server, owner, { status: 'review' })
    await postDecision(id, { approved: true })
    await setIdStatus(server.context, owner.id, 'verified')
    expect(await getProperty(id)).toMatchObject({ verified: true })
  })

  test('notifies the owner', async () => {
    const owner = await createLandlord(server)
    const { id } = await createProperty(server, owner, { status: 'review' })
    await postDecision(id, { approved: true })
    expect(await listNotifications(server, owner.id)).toMatchObject([
      { title: 'Your listing is live', path: `/manage/listings/${id}` }
    ])
  })

  test('is refused for a draft', async () => {
    const { id } = await createProperty(server, landlord, { status: 'draft' })
    expect((await postDecision(id, { approved: true })).status).toBe(409)
  })

  test('is refused when the owner edited after the moderator read it', async () => {
    const { id, updatedAt } = await createProperty(server, landlord, { status: 'review' })
    server.clock.advance(MINUTE_MS)
    await landlord.api.patch(`/properties/${id}`, { address: 'Elsewhere' })
    const { body } = await postDecision(id, { approved: true, updatedAt })
    expect(body.code).toBe('property_edited')
  })

  test('is refused to a moderator who is in the workspace', async () => {
    const member = await createMember(server, landlord.workspaceId, 'viewer', { role: 'moderator' })
    const { id } = await createProperty(server, landlord, { status: 'review' })
    expect((await postDecision(id, { approved: true }, member)).body.code).toBe('own_submission')
  })
})

describe('rejection', () => {
  test('returns the property to draft with the reason', async () => {
    const { id } = await createProperty(server, landlord, { status: 'review' })
    await postDecision(id, { approved: false, reason: 'Wrong pin' }).expect(200)
    expect(await getProperty(id)).toMatchObject({ status: 'draft', rejectReason: 'Wrong pin' })
  })

  test('needs a reason', async () => {
    const { id } = await createProperty(server, landlord, { status: 'review' })
    const { body } = await postDecision(id, { approved: false }).expect(400)
    expect(body.fieldErrors).toHaveProperty('reason')
  })
})

test('a removed property needs a new review', async () => {
  const { id } = await createProperty(server, landlord)
  await removeProperty(server.context, moderator.id, id, 'Reported as a scam')
  expect((await landlord.api.post(`/properties/${id}/publish`)).body.status).toBe('review')
})
