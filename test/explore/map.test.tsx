import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location'

import { ExploreScreen } from '@/app/explore/ExploreScreen'
import { invalidateQueries } from '@/lib/api/queryClient'
import { applyFilters, selectCity, useSearchStore } from '@/lib/explore/searchStore'
import { getBoundsAround, getCenter } from '@/utils/geo'

import { getLastQuery, listingCard, manila } from '../support/explore'
import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}))

const MARKER = { id: 'property-1', lat: 14.61, lng: 120.99, pricePhp: 3800 }
const NEIGHBOR = { ...MARKER, id: 'property-2', lat: 14.6106 }
const CEBU_BOUNDS = getBoundsAround({ lat: 10.3, lng: 123.9 }, 0.05)

function getMap() {
  return screen.getByTestId('map-view', { includeHiddenElements: true }).props
}

function moveMap(bounds) {
  act(() => getMap().onBoundsChange(bounds))
}

function expectMapCenter({ lat, lng }) {
  const center = getCenter(getMap().targetBounds)
  expect(center).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) })
}

async function renderMap(items = [MARKER], isTruncated = false) {
  mockApi.onGet('/properties/markers').reply(200, { items, isTruncated })
  mockApi.onGet('/properties/cards').reply(200, createPage([listingCard]))
  const rendered = await renderScreen(ExploreScreen)
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }))
  await waitFor(() => expect(getMap().markers).not.toEqual([]))
  return rendered
}

test('fitting the results to a tall screen does not offer "Search this area"', async () => {
  await renderMap()
  const { north, south, ...longitudes } = getMap().targetBounds

  moveMap({ ...longitudes, north: north + 0.02, south: south - 0.02 })

  expect(screen.queryByText('Search this area')).toBeNull()
})

test('"Search this area" replaces the city with the visible bounds', async () => {
  useSearchStore.setState({ city: manila })
  await renderMap()
  moveMap(CEBU_BOUNDS)

  fireEvent.press(screen.getByText('Search this area'))

  await waitFor(() =>
    expect(getLastQuery('/properties/markers')).toEqual({ ...CEBU_BOUNDS, sort: 'newest' })
  )
})

test('a background refetch does not move the map', async () => {
  await renderMap()
  const { targetBounds } = getMap()
  const items = [MARKER, { ...NEIGHBOR, lat: 10.3 }]
  mockApi.onGet('/properties/markers').reply(200, { items, isTruncated: false })

  await act(() => invalidateQueries())

  await waitFor(() => expect(getMap().markers).toHaveLength(2))
  expect(getMap().targetBounds).toBe(targetBounds)
})

test('the map stays in place while a search of the whole country loads', async () => {
  await renderMap()
  const { targetBounds } = getMap()
  mockApi.onGet('/properties/markers').reply(() => new Promise(() => {}))

  await act(async () => applyFilters({ type: 'bed' }))

  expect(getMap().targetBounds).toBe(targetBounds)
})

test("a marker's card can be saved", async () => {
  mockApi.onPut('/me/saved-properties/property-1').reply(200, {})
  await renderMap()
  act(() => getMap().markers[0].onPress())

  fireEvent.press(await screen.findByRole('button', { name: 'Save listing' }))

  expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen()
})

test('a position that arrives after the user chose a city is ignored', async () => {
  let resolvePosition
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)))
  await renderMap()
  fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }))
  act(() => selectCity(manila))

  await act(async () => resolvePosition({ coords: { latitude: 10.3, longitude: 123.9 } }))

  expect(useSearchStore.getState().area).toBeNull()
})

test('pressing a cluster zooms until its listings separate', async () => {
  await renderMap([MARKER, NEIGHBOR])
  expect(getMap().markers.map(({ label }) => label)).toEqual(['2 rentals here'])

  act(() => getMap().markers[0].onPress())
  moveMap(getMap().targetBounds)

  expect(getMap().markers).toHaveLength(2)
})

test('pressing a marker shows its card', async () => {
  await renderMap()

  act(() => getMap().markers[0].onPress())

  expect(await screen.findByText(listingCard.title)).toBeOnTheScreen()
})

test('pressing a cluster in one building loads all of its cards', async () => {
  await renderMap([MARKER, { ...MARKER, id: 'property-2' }])

  act(() => getMap().markers[0].onPress())

  await screen.findByText(listingCard.title)
  expect(getLastQuery('/properties/cards').ids.toSorted()).toEqual(['property-1', 'property-2'])
})

test('the map says when there are more matches than it shows', async () => {
  await renderMap([MARKER], true)

  expect(screen.getByText(/Zoom in and search again/)).toBeOnTheScreen()
})

test("the location button centres on the phone's position", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 10.3, longitude: 123.9 } })
  await renderMap()

  fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }))

  await waitFor(() => expectMapCenter({ lat: 10.3, lng: 123.9 }))
})

test.each([
  ['denied', false],
  ['abroad', true]
])('with the location %s, the map centres on the chosen city', async (_, granted) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted })
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 25.2, longitude: 55.3 } })
  useSearchStore.setState({ city: manila, area: CEBU_BOUNDS })
  await renderMap()

  fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }))

  await waitFor(() => expectMapCenter(manila))
})

test('with the location denied, the map offers the settings', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })
  const { device } = await renderMap()
  fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }))

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }))

  await waitFor(() => expect(device.openSettings).toHaveBeenCalled())
})
