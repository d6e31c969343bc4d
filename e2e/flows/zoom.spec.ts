import type { Page } from '@playwright/test'

import { createIdSubmission } from '../../server/test/support/idSubmissions.ts'
import { createPhoto, createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'
import { moveFingers } from '../support/touch.ts'

const SCREEN_WIDTH = 390
const CENTER = { x: 195, y: 422 }

test.use({ hasTouch: true })

function findFirstPhoto(page: Page) {
  return page.getByRole('img', { name: 'Photo 1 of 2' }).locator('img')
}

async function getScale(page: Page): Promise<number> {
  return (await findFirstPhoto(page).boundingBox()).width / SCREEN_WIDTH
}

function drag(page: Page, x: number, y: number): Promise<void> {
  return moveFingers(page, [[CENTER, { x: CENTER.x + x, y: CENTER.y + y }]])
}

async function zoomByDoubleTap(page: Page, point = CENTER): Promise<void> {
  await page.mouse.dblclick(point.x, point.y)
  await expect.poll(() => getScale(page)).toBe(2.5)
}

test.describe('the gallery', () => {
  test.beforeEach(async ({ app, page, server }) => {
    const landlord = await createLandlord(server)
    const photos = [await createPhoto(server, landlord), await createPhoto(server, landlord)]
    const { id } = await createProperty(server, landlord, { photos })
    await app.open({ user: await createUser(server), link: `/listings/${id}` })
    await app.press('Photo 1 of 2')
    await expect(findFirstPhoto(page)).toHaveJSProperty('complete', true)
  })

  test('a pinch stays after the fingers lift, at no more than 4×', async ({ page }) => {
    await moveFingers(page, [
      [
        { ...CENTER, y: 412 },
        { ...CENTER, y: 122 }
      ],
      [
        { ...CENTER, y: 432 },
        { ...CENTER, y: 722 }
      ]
    ])

    await expect.poll(() => getScale(page)).toBe(4)
  })

  test('a double tap zooms around the tapped point', async ({ page }) => {
    await zoomByDoubleTap(page, { ...CENTER, x: 100 })

    expect((await findFirstPhoto(page).boundingBox()).x).toBeCloseTo(100 - 100 * 2.5)
  })

  test('a second double tap zooms out', async ({ page }) => {
    await zoomByDoubleTap(page)

    await page.mouse.dblclick(CENTER.x, CENTER.y)

    await expect.poll(() => getScale(page)).toBe(1)
  })

  test("a drag pans a zoomed photo up to the photo's edge, and keeps the page", async ({
    page
  }) => {
    await zoomByDoubleTap(page)

    for (let count = 0; count < 3; count++) await drag(page, -180, 0)

    const { x, width } = await findFirstPhoto(page).boundingBox()
    expect(x + width).toBeCloseTo(SCREEN_WIDTH)
  })

  test('a zoomed photo that is shorter than the screen stays centred', async ({ page }) => {
    await zoomByDoubleTap(page)

    await drag(page, 0, 200)

    const { y, height } = await findFirstPhoto(page).boundingBox()
    expect(y + height / 2).toBeCloseTo(CENTER.y)
  })

  test('a swipe turns the page of a photo that is not zoomed', async ({ app, page }) => {
    await moveFingers(page, [
      [
        { ...CENTER, x: 370 },
        { ...CENTER, x: 20 }
      ]
    ])

    await app.expectText('2 / 2')
  })

  test('turning the page zooms out', async ({ app, page }) => {
    await zoomByDoubleTap(page)

    await app.press('Next photo')

    await expect.poll(() => getScale(page)).toBe(1)
  })
})

test('an enlarged ID stays zoomed and pans', async ({ app, page, server }) => {
  await createIdSubmission(server, await createUser(server, { idStatus: 'none' }))
  await app.open({ user: await createModerator(server), link: '/moderation/ids' })
  await app.press('Bea Santos')
  await app.press('Enlarge: Front of ID')
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Front of ID' })
  await photo.dblclick()
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(2.5 * SCREEN_WIDTH)

  for (let count = 0; count < 3; count++) await drag(page, 180, 0)

  expect((await photo.boundingBox()).x).toBeCloseTo(0)
})
