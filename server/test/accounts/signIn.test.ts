import { expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { createApiClient } from '../support/apiClient.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser, TEST_PASSWORD } from '../support/users.ts'

const server = await startTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } })

function signIn(user, overrides = {}) {
  const body = { identifier: user.email, password: TEST_PASSWORD, ...overrides }
  return server.api.post('/auth/sign-in', body)
}

async function createSessionClient() {
  const { body } = await signIn(await createUser(server))
  return createApiClient(() => server.url, body.token)
}

test('an email signs in whatever its case', async () => {
  const user = await createUser(server)

  const { body } = await signIn(user, { identifier: user.email.toUpperCase() })

  expect(body.user.id).toBe(user.id)
})

test('a wrong password and an unknown account get the same 401', async () => {
  const wrongPassword = await signIn(await createUser(server), { password: 'wrong' })
  const unknownAccount = await signIn({ email: 'nobody@example.com' })

  expect(wrongPassword.status).toBe(401)
  expect(unknownAccount.body).toEqual(wrongPassword.body)
})

test('the eleventh attempt after ten failures is refused', async () => {
  const user = await createUser(server)
  for (let attempt = 0; attempt < 10; attempt++) await signIn(user, { password: 'wrong' })

  expect((await signIn(user)).status).toBe(429)
})

test('a suspended user cannot sign in', async () => {
  const user = await createUser(server)
  await setUserStatus(server.context, user.id, 'suspended')

  expect((await signIn(user)).body.code).toBe('account_suspended')
})

test('signing in does not by itself cancel a pending deletion', async () => {
  const user = await createUser(server)
  await setUserStatus(server.context, user.id, 'deleting')

  expect((await signIn(user)).body.code).toBe('deletion_pending')
})

test('signing out revokes the token', async () => {
  const user = await createUser(server)

  await user.api.post('/auth/sign-out')

  expect((await user.api.get('/me')).status).toBe(401)
})

test('a session expires after 90 unused days', async () => {
  const api = await createSessionClient()

  server.clock.advance(90 * DAY_MS)

  expect((await api.get('/me')).status).toBe(401)
})

test('using a session extends it', async () => {
  const api = await createSessionClient()
  server.clock.advance(60 * DAY_MS)
  await api.get('/me')

  server.clock.advance(60 * DAY_MS)

  expect((await api.get('/me')).status).toBe(200)
})
