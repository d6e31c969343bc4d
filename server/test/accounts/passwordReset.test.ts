import { expect, test } from 'vitest'

import { MINUTE_MS } from '../../src/rules/calendar.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const server = await startTestServer()
const password = 'a new password'

async function requestCode(identifier) {
  await server.api.post('/auth/reset', { identifier }).expect(200)
  await server.drainOutbox()
  return server.emails.at(-1).text.match(/\d{6}/)[0]
}

function confirmReset(identifier, code) {
  return server.api.post('/auth/reset/confirm', { identifier, code, password })
}

test('the emailed code sets a new password', async () => {
  const { email } = await createUser(server)

  await confirmReset(email, await requestCode(email))

  const response = await server.api.post('/auth/sign-in', { identifier: email, password })
  expect(response.status).toBe(200)
})

test('a reset revokes every session', async () => {
  const user = await createUser(server)

  await confirmReset(user.email, await requestCode(user.email))

  expect((await user.api.get('/me')).status).toBe(401)
})

test('an unknown account gets 200 and no email', async () => {
  await server.api.post('/auth/reset', { identifier: 'nobody@example.com' }).expect(200)
  await server.drainOutbox()

  expect(server.emails.map(({ to }) => to)).not.toContain('nobody@example.com')
})

test('the code for a mobile number goes to the SMS gateway', async () => {
  const identifier = '0917 555 0142'
  await server.api.post('/auth/sign-up', { name: 'Bea', identifier, password, role: 'renter' })

  await requestCode(identifier)

  expect(server.emails.at(-1).to).toBe('639175550142@sms.pugad.test')
})

test('a code works once', async () => {
  const { email } = await createUser(server)
  const code = await requestCode(email)
  await confirmReset(email, code)

  expect((await confirmReset(email, code)).status).toBe(400)
})

test('a code expires after 10 minutes', async () => {
  const { email } = await createUser(server)
  const code = await requestCode(email)

  server.clock.advance(10 * MINUTE_MS)

  expect((await confirmReset(email, code)).status).toBe(400)
})

test('a code is invalid after five wrong attempts', async () => {
  const { email } = await createUser(server)
  const code = await requestCode(email)
  for (let attempt = 0; attempt < 5; attempt++) await confirmReset(email, 'wrong')

  expect((await confirmReset(email, code)).body.fieldCodes).toEqual({ code: 'invalid_reset_code' })
})
