import { addEventListener, getInitialURL } from 'expo-linking'

import { subscribeToLinks } from '@/lib/device/native/links'

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }))

async function collectPaths(initialUrl, laterUrl) {
  const paths = []
  getInitialURL.mockResolvedValue(initialUrl)
  subscribeToLinks((path) => paths.push(path))
  await Promise.resolve()
  addEventListener.mock.lastCall[1]({ url: laterUrl })
  return paths
}

test('the launch link and later links become app paths', async () => {
  expect(await collectPaths('pugad://bills/1', 'pugad:///leases/2')).toEqual([
    '/bills/1',
    '/leases/2'
  ])
})

test('links of other schemes are ignored', async () => {
  expect(await collectPaths(null, 'exp+pugad://expo-development-client')).toEqual([])
})
