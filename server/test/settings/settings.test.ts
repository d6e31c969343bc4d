import { expect, test } from 'vitest'

import { createSession } from '../../src/modules/accounts/sessions.ts'
import { createApiClient } from '../support/apiClient.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser, TEST_PASSWORD as currentPassword } from '../support/users.ts'

const server = await startTestServer()

test('a changed name returns a verified ID to pending', async () => {
  const user = await createUser(server)

  const { body } = await user.api.patch('/me', { name: 'Bea Cruz' })

  expect(body).toMatchObject({ name: 'Bea Cruz', idStatus: 'pending' })
})

test('an unchanged name keeps the ID verified', async () => {
  const user = await createUser(server)

  const { body } = await user.api.patch('/me', { name: ` ${user.name} `, language: 'fil' })

  expect(body).toMatchObject({ language: 'fil', idStatus: 'verified' })
})

test('a workspace that was never renamed follows its landlord’s name', async () => {
  const landlord = await createLandlord(server)

  const { body } = await landlord.api.patch('/me', { name: 'Cora Lim' })

  expect(body.workspaces).toMatchObject([{ name: 'Cora Lim' }])
})

test("a workspace that was given its owner's name by hand follows it too", async () => {
  const landlord = await createLandlord(server)
  await landlord.api.patch(`/workspaces/${landlord.workspaceId}`, { name: landlord.name })
  await landlord.api.post('/workspaces', { name: landlord.name })

  const { body } = await landlord.api.patch('/me', { name: 'Cora Lim' })

  expect(body.workspaces).toMatchObject([{ name: 'Cora Lim' }, { name: 'Cora Lim' }])
})

test('an added mobile number keeps the email', async () => {
  const user = await createUser(server)

  await user.api.put('/me/identifier', { identifier: '0917 555 0199', currentPassword })

  expect((await user.api.get('/me')).body).toMatchObject({
    email: user.email,
    phone: '+639175550199'
  })
})

test("another account's email is refused", async () => {
  const [user, other] = [await createUser(server), await createUser(server)]

  const { body } = await user.api.put('/me/identifier', {
    identifier: other.email,
    currentPassword
  })

  expect(body.fieldCodes).toEqual({ identifier: 'identifier_taken' })
})

test.each([
  ['/me/identifier', { identifier: 'new@example.com' }],
  ['/me/password', { password: 'a new password' }]
])('%s needs the current password', async (path, body) => {
  const user = await createUser(server)

  const response = await user.api.put(path, { ...body, currentPassword: 'wrong' })

  expect(response.body.fieldCodes).toEqual({ currentPassword: 'wrong_password' })
})

test('a password change signs out only the other sessions', async () => {
  const user = await createUser(server)
  const otherPhone = createApiClient(() => server.url, await createSession(server.context, user.id))

  await user.api.put('/me/password', { password: 'a new password', currentPassword })

  expect((await user.api.get('/me')).status).toBe(200)
  expect((await otherPhone.get('/me')).status).toBe(401)
})

test('adding the landlord role twice creates one workspace', async () => {
  const user = await createUser(server)

  await Promise.all([1, 2].map(() => user.api.post('/me/roles', { role: 'landlord' })))

  const { body } = await user.api.get('/me')
  expect(body.roles).toEqual(['renter', 'landlord'])
  expect(body.workspaces).toHaveLength(1)
})
