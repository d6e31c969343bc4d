import { describe, expect, test } from 'vitest'

import { runInTransaction } from '../../src/database/transaction.ts'
import { publishEvent } from '../../src/events.ts'
import { exportOwnedProperties } from '../../src/modules/properties/privacy.ts'
import { createIdSubmission } from '../support/idSubmissions.ts'
import { getUrlPath } from '../support/media.ts'
import { createPhoto, createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createModerator } from '../support/users.ts'

const server = await startTestServer()
const moderator = await createModerator(server)

function eraseUser(userId: string): Promise<void> {
  return runInTransaction(server.context, (context) =>
    publishEvent(context, 'userErased', { userId })
  )
}

async function getImageStatus(url: string): Promise<number> {
  return (await moderator.api.get(getUrlPath(url))).status
}

describe('erasing an owner', async () => {
  const owner = await createLandlord(server, { idStatus: 'none' })
  const submission = await createIdSubmission(server, owner)
  const urls = {
    'property photo': await createPhoto(server, owner),
    'unattached upload': await createPhoto(server, owner),
    avatar: await createPhoto(server, owner, 'avatar'),
    'ID image': submission.frontUrl,
    selfie: submission.selfieUrl
  }
  const { id } = await createProperty(server, owner, { photos: [urls['property photo']] })
  await eraseUser(owner.id)

  test.each(Object.entries(urls))('deletes their %s', async (_, url) => {
    expect(await getImageStatus(url)).toBe(404)
  })

  test('blanks their properties', async () => {
    expect((await moderator.api.get(`/properties/${id}`)).body).toMatchObject({
      title: 'Deleted listing',
      description: '',
      address: '',
      rules: '',
      lat: null,
      status: 'draft'
    })
  })

  test('deletes their ID submission', async () => {
    expect((await moderator.api.get('/moderation/id-submissions')).body.items).toEqual([])
  })
})

test("erasing a member keeps the photos that they added to the workspace's properties", async () => {
  const owner = await createLandlord(server)
  const member = await createMember(server, owner.workspaceId, 'admin')
  const url = await createPhoto(server, member)
  await createProperty(server, owner, { photos: [url] })
  await eraseUser(member.id)
  expect(await getImageStatus(url)).toBe(200)
})

test("an export has the owner's properties", async () => {
  const owner = await createLandlord(server)
  const { title, photos } = await createProperty(server, owner, { status: 'draft' })
  expect(await exportOwnedProperties(server.context, owner.id)).toMatchObject({
    properties: [{ title, photos }]
  })
})
