import { expect, test } from 'vitest'

import { scheduleDeletion } from '../../src/modules/privacy/service.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { getUrlPath } from '../support/media.ts'
import { createPhoto, createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createUser, TEST_PASSWORD } from '../support/users.ts'

const server = await startTestServer()

function requestDeletion(user, currentPassword = TEST_PASSWORD) {
  return user.api.post('/me/deletion', { currentPassword })
}

function cancelDeletion({ email }) {
  return server.api.post('/auth/sign-in', {
    identifier: email,
    password: TEST_PASSWORD,
    cancelDeletion: true
  })
}

async function runErasureAfter(dayCount) {
  server.clock.advance(dayCount * DAY_MS)
  await server.runJob('erase-users')
}

test('deletion needs the password', async () => {
  expect((await requestDeletion(await createUser(server), 'wrong')).body.code).toBe(
    'wrong_password'
  )
})

test('deletion revokes the session at once', async () => {
  const user = await createUser(server)

  await requestDeletion(user)

  expect((await user.api.get('/me')).status).toBe(401)
})

test("deletion hides a landlord's listings at once", async () => {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord)

  await requestDeletion(landlord)

  expect((await server.api.get(`/properties/${property.id}`)).status).toBe(404)
})

test('the owner of a team must transfer it first', async () => {
  const landlord = await createLandlord(server)
  await createMember(server, landlord.workspaceId, 'agent')

  expect((await requestDeletion(landlord)).body.code).toBe('owner_must_transfer')
})

test('deletion can be cancelled on day 13', async () => {
  const user = await createUser(server)
  await requestDeletion(user)

  await runErasureAfter(13)

  expect((await cancelDeletion(user)).body.user.name).toBe(user.name)
})

test("cancelling restores the workspace's default name", async () => {
  const landlord = await createLandlord(server)
  await requestDeletion(landlord)

  const { body } = await cancelDeletion(landlord)

  expect(body.user.workspaces).toMatchObject([{ name: landlord.name }])
})

test('cancelling restores the photo after the cleanup of unattached uploads', async () => {
  const user = await createUser(server)
  await user.api.patch('/me', { avatarUrl: await createPhoto(server, user, 'avatar') })
  await requestDeletion(user)
  server.clock.advance(13 * DAY_MS)
  await server.runJob('delete-expired-uploads')

  const { body } = await cancelDeletion(user)

  expect((await server.api.get(getUrlPath(body.user.avatarUrl))).status).toBe(200)
})

test("the operator's repeat of a request does not postpone the erasure", async () => {
  const user = await createUser(server)
  await requestDeletion(user)
  server.clock.advance(13 * DAY_MS)

  await scheduleDeletion(server.context, user.id)
  await runErasureAfter(1)

  expect((await cancelDeletion(user)).body.code).toBe('invalid_credentials')
})

test('after erasure the identifier can sign up again', async () => {
  const user = await createUser(server)
  await requestDeletion(user)
  await runErasureAfter(14)

  const body = { name: 'Bea', identifier: user.email, password: TEST_PASSWORD, role: 'renter' }

  expect((await server.api.post('/auth/sign-up', body)).status).toBe(200)
})

test.each(['/terms', '/privacy', '/delete-account'])(
  "%s gives the operator's contact",
  async (path) => {
    const { text } = await server.api.get(path).expect('Content-Type', /html/)

    expect(text).toContain('mailto:support@pugad.test')
  }
)
