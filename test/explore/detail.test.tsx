import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { GalleryScreen } from '@/app/explore/GalleryScreen'
import { ListingDetailScreen } from '@/app/explore/ListingDetailScreen'

import { listingDetail } from '../support/explore'
import { mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord, renter } from '../support/users'

const params = { propertyId: 'property-1' }

async function renderDetail(overrides = {}, user = renter) {
  mockApi.onGet('/properties/property-1').reply(200, { ...listingDetail, ...overrides })
  const rendered = await renderScreen(ListingDetailScreen, { params, user })
  await screen.findByText(listingDetail.title)
  return rendered
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
}

test("the detail shows the costs, the rules and the owner's badges", async () => {
  await renderDetail()

  for (const text of [
    ...['Verified', 'Deposit, 2 months', '₱7,600', '₱11,400', 'Gate closes at 10 PM.'],
    ...['ID verified', 'Owner since 2025']
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('the last tile reveals the other amenities', async () => {
  await renderDetail()

  pressButton('2 more')

  expect(screen.getByText('Laundry')).toBeOnTheScreen()
})

test("Share sends the public page's address", async () => {
  const { device } = await renderDetail()

  pressButton('Share')

  expect(device.share).toHaveBeenCalledWith(expect.stringContaining(listingDetail.shareUrl))
})

test("Directions opens the platform's maps app", async () => {
  const { device } = await renderDetail()

  pressButton('Directions')

  const host = Platform.select({ ios: 'maps.apple.com', android: 'www.google.com' })
  expect(device.openUrl).toHaveBeenCalledWith(expect.stringMatching(`${host}.*14.6112,120.9891`))
})

test.each([
  ['Photo 2 of 2', 'Gallery', { urls: listingDetail.photos, initialIndex: 1 }],
  ['Ask', 'Thread', { conversationId: 'conversation-1' }],
  ['Apply', 'Apply', params],
  [/Report this listing/, 'Report', { subjectType: 'property', subjectId: 'property-1' }]
])('"%s" opens %s', async (label, name, expectedParams) => {
  mockApi.onPost('/properties/property-1/conversations').reply(200, { id: 'conversation-1' })
  const { onNavigate } = await renderDetail()

  pressButton(label)

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name, params: expectedParams })
    )
  )
})

test('the owner can be blocked', async () => {
  mockApi.onPut('/me/blocks/staff-1').reply(200, {})
  await renderDetail()

  pressButton(/Block Cora Reyes/)
  fireEvent.press(await screen.findByRole('button', { name: 'Block' }))

  expect(await screen.findByText('Blocked')).toBeOnTheScreen()
})

test("a member of the listing's workspace gets Manage instead of Apply", async () => {
  await renderDetail({}, landlord)

  expect(screen.getByRole('button', { name: 'Manage listing' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
})

test('a fully occupied listing cannot be applied for', async () => {
  await renderDetail({ vacancyCount: 0, vacantFrom: null })

  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
})

test('a removed listing says so', async () => {
  mockApi.onGet('/properties/property-1').reply(404, { code: 'not_found' })

  await renderScreen(ListingDetailScreen, { params })

  expect(await screen.findByText("This listing isn't available")).toBeOnTheScreen()
})

test('the gallery steps back from the pressed photo', async () => {
  await renderScreen(GalleryScreen, { params: { urls: listingDetail.photos, initialIndex: 1 } })

  pressButton('Previous photo')

  expect(screen.getByText('1 / 2')).toBeOnTheScreen()
})
