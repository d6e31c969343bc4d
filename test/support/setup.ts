/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories load lazily. */
import { notifyManager } from '@tanstack/react-query'
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure'

configure({ asyncUtilTimeout: 10_000 })

// Testing Library's own cleanup first yields to timers, which update the tree outside `act`.
// Importing from `pure` above lets this hook be registered before it.
afterEach(cleanupAsync)

// TanStack Query notifies components from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction((notify) => act(notify))

// FlashList sets its state from an animation frame after its first layout. The worklets mock
// replaces `requestAnimationFrame` when it loads, so it loads first.
require('react-native-worklets')
const requestFrame = global.requestAnimationFrame
global.requestAnimationFrame = (callback) => requestFrame((time) => act(() => void callback(time)))

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }))

// FlashList renders no rows until it has measured a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 })
}))
