import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ExploreScreen } from '@/app/explore/ExploreScreen'
import { SavedListingsScreen } from '@/app/explore/SavedListingsScreen'
import { applyFilters, useSearchStore } from '@/lib/explore/searchStore'

import { getLastQuery, listingCard, listingDetail, manila } from '../support/explore'
import { createPage, mockApi } from '../support/mockApi'
import { goOffline, renderScreen } from '../support/renderScreen'

async function renderList(cards = [listingCard]) {
  mockApi.onGet('/properties').reply(200, createPage(cards))
  mockApi.onGet('/properties/count').reply(200, { count: cards.length, isCapped: false })
  const rendered = await renderScreen(ExploreScreen)
  await screen.findByText(cards[0]?.title ?? /^No rentals/)
  return rendered
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
}

async function expectSearch(expected) {
  await waitFor(() => expect(getLastQuery('/properties')).toEqual({ sort: 'newest', ...expected }))
}

test('a card shows its vacancy and the total to move in', async () => {
  await renderList()

  expect(screen.getByText('3 of 12 beds left')).toBeOnTheScreen()
  expect(screen.getByText('₱11,400 to move in')).toBeOnTheScreen()
})

test('a listing that is vacant later shows the date instead of a count', async () => {
  await renderList([{ ...listingCard, vacantFrom: '2099-07-01' }])

  expect(screen.getByText('Available Jul 1, 2099')).toBeOnTheScreen()
})

test('pressing a card opens the listing', async () => {
  const { onNavigate } = await renderList()

  fireEvent.press(screen.getByText(listingCard.title))

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'ListingDetail', params: { propertyId: 'property-1' } })
  )
})

test("a card's other photos are requested only on the first swipe", async () => {
  mockApi.onGet('/properties/property-1').reply(200, listingDetail)
  await renderList()
  const countRequests = () => mockApi.history.get.filter(({ url }) => url.endsWith('-1')).length
  expect(countRequests()).toBe(0)

  fireEvent.scroll(screen.getByTestId('photo-pager', { includeHiddenElements: true }), {
    nativeEvent: { contentOffset: { x: 10 } }
  })

  await waitFor(() => expect(countRequests()).toBe(1))
})

test('a quick filter searches at once', async () => {
  await renderList()

  fireEvent.press(screen.getByRole('checkbox', { name: 'Verified' }))

  await expectSearch({ verifiedOnly: true })
})

test('the sort menu changes the order', async () => {
  await renderList()

  pressButton(/Newest first/)
  pressButton('Lowest price')

  await expectSearch({ sort: 'price_asc' })
})

test('choosing a city searches it', async () => {
  mockApi.onGet('/cities').reply(200, createPage([manila]))
  await renderList()

  pressButton(/Where to/)
  fireEvent.press(await screen.findByText('Metro Manila'))

  await expectSearch({ cityCode: manila.code })
})

test('the filter sheet sends every filter', async () => {
  await renderList()
  pressButton('Filters')

  fireEvent.changeText(screen.getByLabelText('Minimum'), 'P2,500')
  fireEvent.changeText(screen.getByLabelText('Maximum'), '8 000')
  fireEvent.press(screen.getByRole('radio', { name: 'Room' }))
  fireEvent.press(screen.getByRole('radio', { name: 'Female' }))
  fireEvent.press(screen.getByRole('checkbox', { name: 'Aircon' }))
  fireEvent.press(screen.getByRole('switch', { name: 'Verified only' }))
  pressButton(/Move-in date/)
  fireEvent(screen.getByTestId('date-picker'), 'change', '2099-02-01')
  pressButton(/^Show.*rental/)

  await expectSearch({
    minPricePhp: 2500,
    maxPricePhp: 8000,
    type: 'room',
    genderPolicy: 'female',
    amenities: ['aircon'],
    verifiedOnly: true,
    moveInDate: '2099-02-01'
  })
})

test('a maximum below the minimum gets a field error', async () => {
  await renderList()
  pressButton('Filters')

  fireEvent.changeText(screen.getByLabelText('Minimum'), '5000')
  fireEvent.changeText(screen.getByLabelText('Maximum'), '4000')
  pressButton(/^Show.*rental/)

  expect(await screen.findByText('This is below the minimum')).toBeOnTheScreen()
})

test('"Clear all" empties the sheet', async () => {
  applyFilters({ maxPricePhp: 8000, type: 'bed', amenities: ['wifi'] })
  await renderList()
  pressButton(/^Filters/)

  pressButton('Clear all')
  pressButton(/^Show.*rental/)

  await expectSearch({})
})

test('"No rentals match" clears the filters and the city', async () => {
  useSearchStore.setState({ city: manila, filters: { type: 'unit' } })
  await renderList([])

  pressButton('Clear filters')

  await expectSearch({})
})

test('the heart fills before the server answers', async () => {
  mockApi.onPut('/me/saved-properties/property-1').reply(() => new Promise(() => {}))
  await renderList()

  pressButton('Save listing')

  expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen()
})

test('a failed save empties the heart again', async () => {
  mockApi.onPut('/me/saved-properties/property-1').reply(503)
  await renderList()

  pressButton('Save listing')

  await screen.findByText(/Pugad is having trouble/)
  expect(await screen.findByRole('button', { name: 'Save listing' })).toBeOnTheScreen()
})

test('offline, the list stays under the Retry banner', async () => {
  await renderList()

  goOffline()

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  expect(screen.getByText(listingCard.title)).toBeOnTheScreen()
})

test('removing the last saved listing shows the empty state', async () => {
  const savedPage = createPage([{ ...listingCard, isSaved: true }])
  mockApi.onGet('/me/saved-properties').replyOnce(200, savedPage)
  mockApi.onGet('/me/saved-properties').reply(200, createPage([]))
  mockApi.onDelete('/me/saved-properties/property-1').reply(200, {})
  await renderScreen(SavedListingsScreen)

  fireEvent.press(await screen.findByRole('button', { name: 'Remove from saved' }))

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen()
})
