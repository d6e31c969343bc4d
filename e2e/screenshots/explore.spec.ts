import { seedListings } from '../../server/bench/listings.ts'
import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createListings } from '../../server/test/support/search.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import { dragMap } from '../support/map.ts'
import { test } from '../support/test.ts'

const SHOW_RESULTS = /^(Show|Ipakita).*(rental|paupahan)/

test('list, city search and filters', async ({ app, t }) => {
  const { renter } = await app.seed()
  await app.open({ user: renter })
  await app.expectText(t('explore:toMoveIn', { amount: '' }))
  await app.capture('explore/list')

  await app.press(t('explore:sort.newest'))
  await app.capture('explore/sort')
  await app.press(t('explore:sort.price_asc'))

  await app.press(t('explore:city.title'))
  await app.expectText('Taguig')
  await app.capture('explore/city')
  await app.fill(t('explore:city.search'), 'san fernando')
  await app.expectText('La Union')
  await app.capture('explore/city-results')
  await app.press(t('actions.close'))

  await app.press(t('explore:filters.title'))
  await app.fill(t('explore:filters.minimum'), '2500')
  await app.fill(t('explore:filters.maximum'), '8000')
  await app.press(t('explore:types.bed'))
  await app.press(t('explore:amenities.wifi'))
  await app.capture('explore/filters')

  await app.fill(t('explore:filters.maximum'), '100')
  await app.press(SHOW_RESULTS)
  await app.expectText(t('explore:errors.price_range_reversed'))
  await app.capture('explore/filters-error')

  await app.fill(t('explore:filters.minimum'), '')
  await app.press(SHOW_RESULTS)
  await app.expectText(t('explore:results.noMatchTitle'))
  await app.capture('explore/no-match')

  await app.press(t('explore:views.map'))
  await app.capture('explore/map-no-match')

  await app.press(t('explore:results.clearFilters'))
  await app.capture('explore/map')
})

test('map selection and truncation', async ({ app, page, server, t }) => {
  await createListings(server, {
    "Ladies' bedspace near UST": { pricePhp: 3800, capacity: 12, externalOccupantCount: 9 },
    'Solo room in Quiapo': { lat: 14.598, lng: 120.984, pricePhp: 7500 },
    'Tower studio 12A': { lat: 14.62, lng: 121.005, pricePhp: 14_000, type: 'unit' },
    'Tower studio 14C': { lat: 14.62, lng: 121.005, pricePhp: 16_500, type: 'unit' }
  })
  await app.open({ user: await createUser(server) })
  await app.press(t('explore:views.map'))
  await app.press(t('explore:map.marker', { price: '₱3,800' }))
  await dragMap(page, -60)
  await app.expectText(t('explore:map.searchArea'))
  await app.capture('explore/map-selected')

  await app.press(t('explore:map.cluster', { total: 2 }))
  await app.expectText('Tower studio')
  await app.capture('explore/map-building')

  await seedListings(server, { listingCount: 600, photoCount: 1 })
  await app.restart()
  await app.press(t('explore:views.map'))
  await app.expectText(t('explore:map.truncated', { total: 300 }))
  await app.capture('explore/map-truncated')
})

test('no listings', async ({ app, server, t }) => {
  await app.open({ user: await createUser(server) })
  await app.expectText(t('explore:results.noneTitle'))
  await app.capture('explore/no-listings')

  await app.press(t('account'))
  await app.press(t('account:menu.saved'))
  await app.expectText(t('explore:saved.emptyTitle'))
  await app.capture('explore/saved-empty')
})

test('detail, gallery and public page', async ({ app, page, server, t }) => {
  const { renter } = await app.seed()
  const { body } = await server.api.get('/properties')
  const { id, photoCount } = body.items.find(({ title }) => title.includes('near UST'))
  await app.open({ user: renter, link: `/listings/${id}` })
  await app.expectText(t('explore:detail.total'))
  await app.capture('explore/detail')

  await app.press(t('explore:photoOf', { number: 1, total: photoCount }))
  await app.press(t('explore:gallery.next'))
  await app.expectText(`2 / ${photoCount}`)
  await app.capture('explore/gallery')

  await page.mouse.dblclick(160, 320)
  await app.capture('explore/gallery-zoomed')
  await app.press(t('actions.close'))

  await app.press(t('explore:detail.moreAmenities', { hiddenCount: 4 }))
  await page.getByText(t('explore:detail.rules')).scrollIntoViewIfNeeded()
  await app.capture('explore/detail-middle')

  await page.getByText(t('safety:block.action', { name: '' })).scrollIntoViewIfNeeded()
  await app.capture('explore/detail-end')

  await page.goto(`${server.url}/listings/${id}`)
  await app.capture('explore/public-page')
})

test('a fully occupied listing', async ({ app, server, t }) => {
  const landlord = await createLandlord(server)
  const { id } = await createProperty(server, landlord, { externalOccupantCount: 1, capacity: 1 })
  await app.open({ user: await createUser(server), link: `/listings/${id}` })
  await app.expectText(t('explore:vacancy.full'))
  await app.capture('explore/detail-full')
})

test("the map around the phone's position", async ({ app, context, page, server, t }) => {
  await createListings(server, {
    'Solo room in Quiapo': { lat: 14.598, lng: 120.984, pricePhp: 7500 },
    "Ladies' bedspace near UST": { pricePhp: 3800 }
  })
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: 14.604, longitude: 120.993 })
  await app.open({ user: await createUser(server) })
  await app.press(t('explore:filters.title'))
  await app.fill(t('explore:filters.minimum'), '2500')
  await app.fill(t('explore:filters.maximum'), '12500')
  await app.press(t('explore:filters.moveInDate'))
  await app.pickDate(addDays(toManilaDate(new Date()), 17))
  await app.capture('explore/filters-end')

  await app.press(SHOW_RESULTS)
  await app.press(t('explore:views.map'))
  await app.press(t('explore:map.locate'))
  await page.getByTestId('position-dot').waitFor()
  await app.capture('explore/map-position')
})

test('the map without a location or a connection', async ({ app, context, server, t }) => {
  await createListings(server, { 'Solo room in Quiapo': {} })
  await context.grantPermissions([])
  await app.open({ user: await createUser(server) })
  await app.press(t('explore:views.map'))
  await app.press(t('explore:map.locate'))
  await app.expectText(t('explore:map.locationDenied'))
  await app.capture('explore/map-location-denied')
  await app.press(t('actions.close'))

  await app.setOffline(true)
  await app.expectText(t('offline.title'))
  await app.capture('explore/map-offline')
})

test('long content, saved and removed listings', async ({ app, page, server, t }) => {
  const landlord = await createLandlord(server)
  const renter = await createUser(server)
  const { id } = await createProperty(server, landlord, {
    title:
      'Fully furnished three-bedroom penthouse with a wraparound balcony and two parking slots',
    type: 'unit',
    pricePhp: 1_250_000,
    depositPhp: 2_500_000,
    promoted: true,
    availableFrom: '2099-07-01'
  })
  await renter.api.put(`/me/saved-properties/${id}`)
  await app.open({ user: renter, link: '/account' })
  await app.press(t('account:menu.saved'))
  await app.expectText('Fully furnished')
  await app.capture('explore/saved')

  await landlord.api.post(`/properties/${id}/pause`)
  await app.press('Fully furnished')
  await app.expectText(t('explore:detail.goneTitle'))
  await app.capture('explore/detail-gone')

  await app.open({ user: landlord, link: `/listings/${id}` })
  await app.expectText(t('explore:detail.notPublic'))
  await app.capture('explore/detail-owner')

  await page.goto(`${server.url}/listings/${id}`)
  await app.capture('explore/public-page-gone')
})
