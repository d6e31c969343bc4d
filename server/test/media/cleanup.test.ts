import { expect, test } from 'vitest'

import { parseMediaId } from '../../src/modules/media/urls.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { createIdSubmission } from '../support/idSubmissions.ts'
import { getUrlPath } from '../support/media.ts'
import { createPhoto, createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createModerator, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)
const moderator = await createModerator(server)

async function getStatusAfterCleanup(url: string, dayCount: number): Promise<number> {
  server.clock.advance(dayCount * DAY_MS)
  await server.runJob('delete-expired-uploads')
  return (await moderator.api.get(getUrlPath(url))).status
}

test('an unattached upload is kept for a week', async () => {
  expect(await getStatusAfterCleanup(await createPhoto(server, landlord), 6)).toBe(200)
})

test('an unattached upload is deleted after a week', async () => {
  expect(await getStatusAfterCleanup(await createPhoto(server, landlord), 8)).toBe(404)
})

test('its card version is deleted with it', async () => {
  const cardUrl = (await createPhoto(server, landlord)).replace('.jpg', '.card.webp')
  expect(await getStatusAfterCleanup(cardUrl, 8)).toBe(404)
})

test('an ID image that was never submitted is deleted', async () => {
  const url = await createPhoto(server, landlord, 'id_document')
  expect(await getStatusAfterCleanup(url, 8)).toBe(404)
})

test('a photo of a draft is kept', async () => {
  const url = await createPhoto(server, landlord)
  await createProperty(server, landlord, { status: 'draft', photos: [url] })
  expect(await getStatusAfterCleanup(url, 8)).toBe(200)
})

test.each(['frontUrl', 'selfieUrl'] as const)('the %s of a submission is kept', async (field) => {
  const submission = await createIdSubmission(
    server,
    await createUser(server, { idStatus: 'none' })
  )
  expect(await getStatusAfterCleanup(submission[field], 8)).toBe(200)
})

test('an avatar is kept', async () => {
  const url = await createPhoto(server, landlord, 'avatar')
  await server.context.db.execute('UPDATE users SET avatar_id = ? WHERE id = ?', [
    parseMediaId(url) ?? null,
    landlord.id
  ])
  expect(await getStatusAfterCleanup(url, 8)).toBe(200)
})
