import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location'
import { Text } from 'react-native'

import { NativeMapView } from '@/lib/device/native/NativeMapView'
import { getPosition } from '@/lib/position'

const mockMap = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    northEast: { latitude: 16, longitude: 121.5 },
    southWest: { latitude: 13, longitude: 120.5 }
  })
}

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react')
  const { View } = jest.requireActual('react-native')
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap)
    return <View testID="map" {...props} />
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View testID="marker" {...props} />
  }
})

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: async () => ({ coords: { latitude: 14.6, longitude: 121 } }),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}))

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false })
})

const BOUNDS = { north: 15, south: 14, east: 121.5, west: 120.5 }

async function renderReadyMap(props = {}) {
  mockMap.animateToRegion.mockClear()
  render(<NativeMapView targetBounds={BOUNDS} {...props} />)
  await act(async () => screen.getByTestId('map').props.onMapReady())
}

test('the map reports its visible bounds once it is ready', async () => {
  const onBoundsChange = jest.fn()

  await renderReadyMap({ onBoundsChange })

  expect(onBoundsChange).toHaveBeenCalledWith({ north: 16, south: 13, east: 121.5, west: 120.5 })
})

test('a new target moves the map', async () => {
  await renderReadyMap()

  screen.rerender(<NativeMapView targetBounds={{ north: 11, south: 10, east: 124, west: 123 }} />)

  expect(mockMap.animateToRegion).toHaveBeenLastCalledWith(
    { latitude: 10.5, longitude: 123.5, latitudeDelta: 1, longitudeDelta: 1 },
    expect.any(Number)
  )
})

test('targeting the reported bounds leaves the map still', async () => {
  const onBoundsChange = jest.fn()
  await renderReadyMap({ onBoundsChange })
  mockMap.animateToRegion.mockClear()

  screen.rerender(<NativeMapView targetBounds={onBoundsChange.mock.lastCall[0]} />)

  expect(mockMap.animateToRegion).not.toHaveBeenCalled()
})

test.each([
  ['press', [[{ lat: 14.6, lng: 121 }]]],
  ['marker-press', []]
])('a "%s" event calls onPress with %j', async (action, expectedCalls) => {
  const onPress = jest.fn()
  await renderReadyMap({ onPress })

  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { action, coordinate: { latitude: 14.6, longitude: 121 } }
  })

  expect(onPress.mock.calls).toEqual(expectedCalls)
})

test('a marker is drawn once, at its coordinate', async () => {
  const marker = { key: '1', lat: 14.6, lng: 121, label: 'Rental', element: <Text>₱3.8k</Text> }

  await renderReadyMap({ markers: [marker] })

  expect(screen.getByTestId('marker').props).toMatchObject({
    coordinate: { latitude: 14.6, longitude: 121 },
    tracksViewChanges: false
  })
})

test('a static map leaves drags to the scroll view around it', async () => {
  await renderReadyMap({ isInteractive: false })

  expect(screen.getByTestId('map').props.scrollEnabled).toBe(false)
})

test.each([
  { granted: true, isInteractive: true, expected: true },
  { granted: false, isInteractive: true, expected: false },
  { granted: true, isInteractive: false, expected: false }
])(
  'showsUserLocation is $expected with granted=$granted and isInteractive=$isInteractive',
  async ({ granted, isInteractive, expected }) => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted })

    await renderReadyMap({ isInteractive })

    expect(screen.getByTestId('map').props.showsUserLocation).toBe(expected)
  }
)

test("an open map shows the phone's position once location is granted", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  await renderReadyMap()

  await act(() => getPosition())

  expect(screen.getByTestId('map').props.showsUserLocation).toBe(true)
})
