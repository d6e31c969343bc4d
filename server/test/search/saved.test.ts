import { expect, test } from 'vitest'

import { publishEvent } from '../../src/events.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)

async function createSavedListing(renter) {
  const { id } = await createProperty(server, landlord)
  await renter.api.put(`/me/saved-properties/${id}`).expect(200)
  return id
}

async function listSavedIds(renter, query = {}) {
  const { body } = await renter.api.get('/me/saved-properties', query)
  return body.items.map(({ id }) => id)
}

test('saved listings page from the most recently saved', async () => {
  const renter = await createUser(server)
  const firstId = await createSavedListing(renter)
  await createSavedListing(renter)

  const { body } = await renter.api.get('/me/saved-properties', { limit: 1 })

  expect(await listSavedIds(renter, { cursor: body.nextCursor })).toEqual([firstId])
})

test('saving twice keeps one', async () => {
  const renter = await createUser(server)
  const id = await createSavedListing(renter)

  await renter.api.put(`/me/saved-properties/${id}`).expect(200)

  expect(await listSavedIds(renter)).toEqual([id])
})

test('a removed listing leaves the list', async () => {
  const renter = await createUser(server)
  const id = await createSavedListing(renter)

  await renter.api.delete(`/me/saved-properties/${id}`).expect(200)

  expect(await listSavedIds(renter)).toEqual([])
})

test('a search card is saved only for the user who saved it', async () => {
  const renter = await createUser(server)
  await createSavedListing(renter)

  const ownPage = await renter.api.get('/properties')
  const otherPage = await landlord.api.get('/properties')

  expect([ownPage.body.items[0].isSaved, otherPage.body.items[0].isSaved]).toEqual([true, false])
})

test('a draft cannot be saved', async () => {
  const renter = await createUser(server)
  const { id } = await createProperty(server, landlord, { status: 'draft' })

  const { status } = await renter.api.put(`/me/saved-properties/${id}`)

  expect(status).toBe(404)
})

test('a paused listing is left out of the list', async () => {
  const renter = await createUser(server)
  const id = await createSavedListing(renter)

  await landlord.api.post(`/properties/${id}/pause`)

  expect(await listSavedIds(renter)).toEqual([])
})

test('cards by id leave out a listing that is not public', async () => {
  const published = await createProperty(server, landlord)
  const draft = await createProperty(server, landlord, { status: 'draft' })

  const { body } = await server.api.get('/properties/cards', { ids: [draft.id, published.id] })

  expect(body.items.map(({ id }) => id)).toEqual([published.id])
})

test("erasing a user deletes the user's saves", async () => {
  const renter = await createUser(server)
  await createSavedListing(renter)

  await publishEvent(server.context, 'userErased', { userId: renter.id })

  const rows = await server.context.db.selectAll(
    'SELECT 1 FROM saved_properties WHERE user_id = ?',
    [renter.id]
  )
  expect(rows).toEqual([])
})
