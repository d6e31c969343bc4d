import { describe, expect, test } from 'vitest'

import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()
const serverWithoutSms = await startTestServer({ environment: { SMS_GATEWAY_DOMAIN: '' } })

function createBody(identifier, overrides = {}) {
  return { name: 'Niña Peña 🌺', identifier, password: 'long enough', role: 'renter', ...overrides }
}

test('a renter gets a session and no workspace', async () => {
  const { body } = await server.api.post('/auth/sign-up', createBody(' Nina@Example.com '))

  const me = await server.api.get('/me').auth(body.token, { type: 'bearer' })

  expect(me.body).toMatchObject({
    name: 'Niña Peña 🌺',
    email: 'nina@example.com',
    roles: ['renter'],
    idStatus: 'none',
    workspaces: []
  })
})

test('a landlord gets a solo workspace as its admin', async () => {
  const { body } = await server.api.post(
    '/auth/sign-up',
    createBody('owner@example.com', { role: 'landlord' })
  )

  expect(body.user.workspaces).toMatchObject([{ role: 'admin', plan: 'solo', isOwner: true }])
})

test('a second account with the same number in another spelling is refused', async () => {
  await server.api.post('/auth/sign-up', createBody('0917 555 0142')).expect(200)

  const response = await server.api.post('/auth/sign-up', createBody('+63 917 555 0142'))

  expect(response.status).toBe(409)
  expect(response.body.fieldCodes).toEqual({ identifier: 'identifier_taken' })
})

test('privileged fields in the body change nothing', async () => {
  const privileges = { idStatus: 'verified', roles: ['moderator'], isModerator: true }

  const { body } = await server.api.post('/auth/sign-up', createBody('a@example.com', privileges))

  expect(body.user).toMatchObject({ idStatus: 'none', roles: ['renter'] })
})

test.each([
  [{ role: 'moderator' }, { role: 'This value is not valid' }],
  [{ name: '  ' }, { name: 'This is required' }],
  [{ password: 'short' }, { password: 'Use 8 to 128 characters' }],
  [{ identifier: '12345' }, { identifier: 'Enter a valid email or Philippine mobile number' }]
])('%o gets a field error', async (overrides, fieldErrors) => {
  const response = await server.api.post('/auth/sign-up', createBody('b@example.com', overrides))

  expect(response.status).toBe(400)
  expect(response.body.fieldErrors).toEqual(fieldErrors)
})

describe('without an SMS gateway', () => {
  test('a mobile number alone is refused', async () => {
    const { body } = await serverWithoutSms.api.post('/auth/sign-up', createBody('09175550143'))

    expect(body.fieldCodes).toEqual({ email: 'recovery_email_required' })
  })

  test('the reset code for a mobile number goes to the recovery email', async () => {
    const { api, emails, drainOutbox } = serverWithoutSms
    await api.post('/auth/sign-up', createBody('09175550144', { email: 'c@example.com' }))

    await api.post('/auth/reset', { identifier: '09175550144' })
    await drainOutbox()

    expect(emails).toMatchObject([{ to: 'c@example.com' }])
  })
})
