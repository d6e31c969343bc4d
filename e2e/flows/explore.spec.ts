import type { Page } from '@playwright/test'

import { createListings, QUEZON_CITY_CODE } from '../../server/test/support/search.ts'
import { createUser } from '../../server/test/support/users.ts'
import { dragMap } from '../support/map.ts'
import { expect, test } from '../support/test.ts'

const MANILA_BED = { lat: 14.6, lng: 120.98, pricePhp: 3800 }
const QUEZON_UNIT = {
  cityCode: QUEZON_CITY_CODE,
  lat: 14.6,
  lng: 121.06,
  type: 'unit',
  pricePhp: 15_000
} as const

function findMarker(page: Page, price: string) {
  return page.getByRole('button', { name: `Rental for ${price}` })
}

test('acceptance 1: a new renter sees an empty Explore with no demo data', async ({ app, t }) => {
  await app.open()
  await app.press(t('auth:signUp.submit'))
  await app.fill(t('auth:signUp.name'), 'Bea Santos')
  await app.fill(t('identifier'), 'bea@example.com')
  await app.fill(t('auth:password'), 'correct horse battery')

  await app.press(t('auth:signUp.submit'))

  await app.expectText('No rentals yet')
  await app.expectText('0 rentals')
})

test('acceptance 4: "Search this area" shows only the listings in view', async ({
  app,
  page,
  server
}) => {
  await createListings(server, { 'Manila bed': MANILA_BED, 'Quezon unit': QUEZON_UNIT })
  await app.open({ user: await createUser(server) })
  await app.press('Map')
  await expect(findMarker(page, '₱3,800')).toBeVisible()
  await expect(page.getByText('Search this area')).toBeHidden()

  await dragMap(page, -160)
  await app.press('Search this area')

  await expect(findMarker(page, '₱15,000')).toBeVisible()
  await dragMap(page, 160)
  await expect(findMarker(page, '₱3,800')).toBeHidden()
  await app.press('List')
  await app.expectText('Quezon unit')
  await expect(page.getByText('Manila bed')).toBeHidden()
})

test('acceptance 11: offline, Explore offers Retry and loads after reconnecting', async ({
  app,
  page,
  server
}) => {
  await createListings(server, { 'Manila bed': MANILA_BED })
  // Going offline before the start would also stop the browser from loading the app itself.
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'))
  await app.open({ user: await createUser(server) })
  await app.expectText("You're offline")
  await page.unrouteAll()

  await app.press('Retry')

  await app.expectText('Manila bed')
  await expect(page.getByText("You're offline")).toBeHidden()
})

test('a restart without the server shows the last listings', async ({ app, page, server }) => {
  await createListings(server, { 'Manila bed': MANILA_BED })
  await app.open({ user: await createUser(server) })
  await page.waitForFunction(() => localStorage.getItem('pugad.queries')?.includes('Manila bed'))
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'))

  await app.restart()

  await app.expectText("You're offline")
  await app.expectText('Manila bed')
})

test('a city typed as "qc" and a price typed as "P20 000" narrow the list', async ({
  app,
  page,
  server
}) => {
  await createListings(server, {
    'Manila bed': MANILA_BED,
    'Quezon unit': QUEZON_UNIT,
    Penthouse: { ...QUEZON_UNIT, pricePhp: 90_000 }
  })
  await app.open({ user: await createUser(server) })

  await app.press('Where to?')
  await app.fill('Search a city or town', 'qc')
  await expect(page.getByText('Makati')).toBeHidden()
  await app.press('Quezon City')
  await app.press('Filters')
  await app.fill('Maximum', 'P20 000')
  await app.press('Show 1 rental')

  await app.expectText('Quezon unit')
  await expect(page.getByText(/Manila bed|Penthouse/)).toHaveCount(0)
})

test('scrolling loads the next page', async ({ app, page, server }) => {
  const entries = Array.from({ length: 22 }, (_, index) => [`Room ${index + 1}`, {}])
  await createListings(server, Object.fromEntries(entries))
  await app.open({ user: await createUser(server) })
  await page.getByText('Room 22').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByText('Room 1', { exact: true })).toBeInViewport({ timeout: 1000 })
  }).toPass()
})

test('the location button searches around the phone', async ({ app, context, page, server }) => {
  await createListings(server, { 'Manila bed': MANILA_BED, 'Quezon unit': QUEZON_UNIT })
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: 14.601, longitude: 121.059 })
  await app.open({ user: await createUser(server) })
  await app.press('Map')

  await app.press('Go to my location')

  await app.expectText('Map area')
  await expect(page.getByTestId('position-dot')).toBeInViewport()
  await expect(findMarker(page, '₱15,000')).toBeVisible()
  await expect(findMarker(page, '₱3,800')).toBeHidden()
})
