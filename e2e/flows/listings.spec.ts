import type { Page } from '@playwright/test'

import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
import type { AppDriver } from '../support/appDriver.ts'
import { pickPhotos } from '../support/photos.ts'
import { expect, test } from '../support/test.ts'

const TITLE = 'Sunny room off Taft'

/** Fills in a new listing and stops on the last step. */
async function fillInListing(app: AppDriver, page: Page, photoNames: string[]): Promise<void> {
  await app.press('New listing')
  await app.fill('Title', TITLE)
  await app.press('Next: location')
  await app.press('City or municipality')
  await page.getByPlaceholder('Search a city or town').fill('manila')
  await app.press(/^Manila/)
  await app.fill('Street and barangay', 'Estrada St, Malate')
  await app.press('Set the pin')
  await app.press('Use this spot')
  await app.press('Next: photos')
  if (photoNames.length > 0) {
    await pickPhotos({ app, page }, 'Gallery', photoNames)
    await expect(page.getByRole('button', { name: /^Options for photo/ })).toHaveCount(
      photoNames.length
    )
    await expect(page.getByText(/^(\d+%|Waiting)$/)).toHaveCount(0)
  }
  await app.press('Next: price')
  await app.fill('Monthly rent', 'P7,500')
  await app.press('Next: details')
}

test('acceptance check 2: publishing without photos is blocked', async ({ app, page, server }) => {
  await app.open({ user: await createLandlord(server), mode: 'managing' })
  await fillInListing(app, page, [])

  await app.press('Publish')

  await app.expectText('Add at least one photo')
  const moderator = await createModerator(server)
  expect((await moderator.api.get('/moderation/properties')).body.items).toEqual([])
})

test('acceptance check 3: an approved listing appears in search as verified', async ({
  app,
  page,
  server
}) => {
  await createProperty(server, await createLandlord(server), { title: TITLE, status: 'review' })
  await app.open({ user: await createModerator(server), link: '/moderation/listings' })

  await app.press(TITLE)
  await app.press('Approve')
  await app.expectText('All caught up')

  await app.open({ user: await createUser(server) })
  await app.press('Verified')
  await app.press(TITLE)
  await app.expectText('Total to move in')
  await expect(page.getByText('Verified', { exact: true }).filter({ visible: true })).toBeVisible()
})

test('a draft with a photo that failed to upload survives a restart', async ({
  app,
  page,
  server
}) => {
  const landlord = await createLandlord(server)
  await app.open({ user: landlord, mode: 'managing' })
  await page.route('**/media', (route) => route.abort())
  await fillInListing(app, page, ['room-1'])
  await app.press('Close')
  await page.waitForFunction(() => localStorage['pugad.formDrafts'].includes('7,500'))
  await page.unroute('**/media')

  await app.restart()
  const upload = page.waitForResponse('**/media')
  await app.press('Continue')
  await upload
  for (const step of ['location', 'photos', 'price', 'details']) await app.press(`Next: ${step}`)
  await app.press('Publish')

  await app.expectText('A moderator is checking this listing')
  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/properties`)
  expect(body.items).toMatchObject([{ title: TITLE, pricePhp: 7500, photoUrl: expect.any(String) }])
})
