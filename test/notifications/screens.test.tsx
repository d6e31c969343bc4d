import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { NotificationPreferencesScreen } from '@/app/notifications/NotificationPreferencesScreen'
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen'
import { NotificationsButton } from '@/components/notifications/NotificationsButton'
import { useNotificationPermissionStore } from '@/lib/stores/notificationPermission'
import { usePendingLinkStore } from '@/lib/stores/pendingLink'

import { createFakeDevice } from '../support/fakeDevice'
import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { billNotification } from './fixtures'

beforeEach(() => {
  useNotificationPermissionStore.setState({ hasPrompted: false })
  mockApi.onGet('/me/notifications').reply(200, createPage([billNotification]))
  mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount: 1 })
})

test('the bell announces the unread count', async () => {
  await renderScreen(NotificationsButton)

  expect(await screen.findByRole('button', { name: 'Notifications, 1' })).toBeOnTheScreen()
})

test('pressing a notification opens its subject', async () => {
  await renderScreen(NotificationsScreen)

  fireEvent.press(await screen.findByRole('button', { name: /^Unread, February bill/ }))

  expect(usePendingLinkStore.getState().path).toBe('/bills/bill-1')
})

test('Mark all as read sends no path', async () => {
  mockApi.onPost('/me/notifications/read').reply(200)
  await renderScreen(NotificationsScreen)

  fireEvent.press(await screen.findByText('Mark all as read'))

  await waitFor(() => expect(getRequestBodies('post', '/me/notifications/read')).toEqual([{}]))
})

test('Mark all as read empties the tray', async () => {
  mockApi.onPost('/me/notifications/read').reply(200)
  const { device } = await renderScreen(NotificationsScreen)

  fireEvent.press(await screen.findByText('Mark all as read'))

  await waitFor(() => expect(device.notifications.dismiss).toHaveBeenCalledWith(null))
})

test('Turn on prompts the first time and opens the settings afterwards', async () => {
  const device = createFakeDevice()
  jest.mocked(device.notifications.getPermission).mockResolvedValue('denied')
  await renderScreen(NotificationsScreen, { device })

  fireEvent.press(await screen.findByText('Turn on'))
  fireEvent.press(await screen.findByText('Turn on'))

  await waitFor(() => expect(device.notifications.getPermission).toHaveBeenCalledTimes(2))
  expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1)
  expect(device.openSettings).toHaveBeenCalledTimes(1)
})

test('a preference switch changes only its own channel', async () => {
  const url = '/me/notification-preferences/billing'
  const preference = { category: 'billing', isPushEnabled: true, isEmailEnabled: true }
  mockApi.onGet('/me/notification-preferences').reply(200, createPage([preference]))
  mockApi.onPatch(url).reply(200)
  await renderScreen(NotificationPreferencesScreen)

  fireEvent.press(await screen.findByRole('switch', { name: 'Bills and payments: Email or text' }))

  await waitFor(() => expect(getRequestBodies('patch', url)).toEqual([{ isEmailEnabled: false }]))
})
