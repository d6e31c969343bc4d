import { expect, test } from 'vitest'

import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { requirePublicProperty } from '../../src/modules/properties/access.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord } from '../support/users.ts'

const server = await startTestServer()

test('a published property is public', async () => {
  const { id } = await createProperty(server, await createLandlord(server))
  expect(await requirePublicProperty(server.context, id)).toMatchObject({ cityName: 'Manila' })
})

test('a property of a suspended owner is not public', async () => {
  const landlord = await createLandlord(server)
  const { id } = await createProperty(server, landlord)
  await setUserStatus(server.context, landlord.id, 'suspended')
  await expect(requirePublicProperty(server.context, id)).rejects.toMatchObject({ status: 404 })
})
