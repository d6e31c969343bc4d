import type { Test } from 'supertest'
import { describe, expect, test } from 'vitest'

import { createLease } from '../support/leases.ts'
import { createPhoto, createProperty, MANILA_CODE } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)

function postDraft(fields: object): Test {
  return landlord.api.post(`/workspaces/${landlord.workspaceId}/properties`, fields)
}

function patchProperty(id: string, changes: object): Test {
  return landlord.api.patch(`/properties/${id}`, changes)
}

describe('a new draft', () => {
  test('needs no field', async () => {
    const { body } = await postDraft({}).expect(200)
    expect(body).toMatchObject({ status: 'draft', capacity: 1, availableFrom: '2027-01-11' })
  })

  test('stores every field', async () => {
    const fields = {
      title: 'Kuwarto ni Niña 🏠',
      description: 'Bright.\nQuiet.',
      type: 'unit',
      address: 'Estrada St',
      cityCode: MANILA_CODE,
      lat: 14.5642,
      lng: 120.9961,
      pricePhp: 7500,
      depositPhp: 15_000,
      genderPolicy: 'female',
      amenities: ['wifi', 'no_curfew'],
      rules: 'No smoking',
      photos: [await createPhoto(server, landlord), await createPhoto(server, landlord)],
      capacity: 3,
      externalOccupantCount: 1,
      availableFrom: '2027-02-01',
      promoted: true,
      aiEnabled: true
    }
    expect((await postDraft(fields).expect(200)).body).toMatchObject(fields)
  })

  test('ignores `status` and `verified` in the body', async () => {
    const { body } = await postDraft({ status: 'published', verified: true }).expect(200)
    expect(body).toMatchObject({ status: 'draft', verified: false })
  })

  test.each([
    [{ pricePhp: 5000.5 }, { pricePhp: 'whole_pesos' }],
    [{ title: 'x'.repeat(101) }, { title: 'too_long' }],
    [{ lat: 48.85 }, { lat: 'pin_outside_philippines' }],
    [{ cityCode: '9999999999' }, { cityCode: 'unknown_city' }],
    [{ photos: Array(21).fill('photo') }, { photos: 'too_many_photos' }],
    [{ externalOccupantCount: 2 }, { externalOccupantCount: 'occupants_exceed_capacity' }]
  ])('reports invalid input %# under its field', async (fields, fieldCodes) => {
    expect((await postDraft(fields).expect(400)).body.fieldCodes).toEqual(fieldCodes)
  })
})

describe('attaching a photo', () => {
  test("accepts a teammate's upload", async () => {
    const teammate = await createMember(server, landlord.workspaceId, 'admin')
    const photos = [await createPhoto(server, teammate)]
    expect((await postDraft({ photos })).body.photos).toEqual(photos)
  })

  test("refuses a stranger's upload", async () => {
    const photos = [await createPhoto(server, await createLandlord(server))]
    expect((await postDraft({ photos })).body.fieldCodes).toEqual({ photos: 'unknown_media' })
  })

  test('refuses an ID image', async () => {
    const photos = [await createPhoto(server, landlord, 'id_document')]
    expect((await postDraft({ photos })).body.fieldCodes).toEqual({ photos: 'unknown_media' })
  })
})

describe.each(['published', 'paused'] as const)('editing a %s property', (status) => {
  test.each([{ address: 'Lacson Ave' }, { cityCode: '1381300000' }, { lat: 14.7 }, { lng: 121 }])(
    'returns it to review after %o',
    async (changes) => {
      const { id } = await createProperty(server, landlord, { status })
      const { body } = await patchProperty(id, changes).expect(200)
      expect(body).toMatchObject({ status: 'review', verified: false })
    }
  )

  test('returns it to review after adding a photo', async () => {
    const property = await createProperty(server, landlord, { status })
    const photos = [...property.photos, await createPhoto(server, landlord)]
    expect((await patchProperty(property.id, { photos })).body.status).toBe('review')
  })

  test('applies a new price at once', async () => {
    const { id, address, lat, photos } = await createProperty(server, landlord, { status })
    const { body } = await patchProperty(id, { address, lat, photos, pricePhp: 5500 })
    expect(body).toMatchObject({ status, pricePhp: 5500 })
  })

  test('applies a new photo order at once', async () => {
    const photos = [await createPhoto(server, landlord), await createPhoto(server, landlord)]
    const { id } = await createProperty(server, landlord, { status, photos })
    const { body } = await patchProperty(id, { photos: photos.toReversed() })
    expect(body).toMatchObject({ status, photos: photos.toReversed() })
  })

  test('cannot remove its last photo', async () => {
    const { id } = await createProperty(server, landlord, { status })
    expect((await patchProperty(id, { photos: [] })).body.code).toBe('photo_required')
  })
})

test('capacity cannot drop below the leases and other occupants', async () => {
  const { id } = await createProperty(server, landlord, { capacity: 3, externalOccupantCount: 1 })
  await createLease(server, id, await createUser(server))
  const { body } = await patchProperty(id, { capacity: 1 }).expect(409)
  expect(body.fieldCodes).toEqual({ capacity: 'capacity_below_leases' })
})

test('a duplicate is an unoccupied draft with the same content', async () => {
  const source = await createProperty(server, landlord, { capacity: 4, externalOccupantCount: 2 })
  const { body } = await landlord.api.post(`/properties/${source.id}/duplicate`).expect(200)
  const { title, photos } = source
  expect(body).toMatchObject({ title, photos, status: 'draft', verified: false, vacancyCount: 4 })
})

describe('deleting', () => {
  test('removes a draft', async () => {
    const { id } = await createProperty(server, landlord, { status: 'draft' })
    await landlord.api.delete(`/properties/${id}`).expect(200)
    expect((await landlord.api.get(`/properties/${id}`)).status).toBe(404)
  })

  test('refuses a published property', async () => {
    const { id } = await createProperty(server, landlord)
    expect((await landlord.api.delete(`/properties/${id}`)).status).toBe(409)
  })

  test('refuses a draft that has a tenant', async () => {
    const { id } = await createProperty(server, landlord, { status: 'draft' })
    await createLease(server, id, await createUser(server))
    expect((await landlord.api.delete(`/properties/${id}`)).body.code).toBe('property_in_use')
  })
})
