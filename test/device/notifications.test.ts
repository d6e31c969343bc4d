import { Platform } from 'react-native'

import notifee, { EventType } from '@notifee/react-native'

import { nativeNotifications } from '@/lib/device/native/notifications'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))

const notification = { id: 'n1', title: 'Rent', body: '<b>5</b> & more', path: '/bills/1' }

const [[handleForegroundEvent]] = notifee.onForegroundEvent.mock.calls
const pressEvent = {
  type: EventType.PRESS,
  detail: { notification: { data: { path: '/bills/1' } } }
}

afterEach(jest.clearAllMocks)

test('text is escaped only where the system would read it as HTML', async () => {
  await nativeNotifications.display(notification)

  const body = { ios: '<b>5</b> & more', android: '&lt;b&gt;5&lt;/b&gt; &amp; more' }[Platform.OS]
  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body }))
})

test('only the 50 earliest future triggers are scheduled', async () => {
  const triggers = Array.from({ length: 60 }, (_, index) => ({
    ...notification,
    id: `day-${58 - index}`,
    triggerAt: new Date(Date.now() + (58 - index) * 86_400_000)
  }))

  await nativeNotifications.replaceScheduled(triggers)

  const ids = notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)
  expect(ids).toEqual(Array.from({ length: 50 }, (_, index) => `day-${index + 1}`))
})

test('a press reports the path of its notification', async () => {
  const listener = jest.fn()
  const unsubscribe = nativeNotifications.subscribeToPresses(listener)

  await handleForegroundEvent(pressEvent)
  unsubscribe()

  expect(listener).toHaveBeenCalledWith('/bills/1')
})

test('a press that launches the app is reported once the app subscribes', async () => {
  const listener = jest.fn()
  await handleForegroundEvent(pressEvent)

  const unsubscribe = nativeNotifications.subscribeToPresses(listener)
  unsubscribe()

  expect(listener).toHaveBeenCalledWith('/bills/1')
})

test.each([
  ['/bills/1', ['reminder', 'receipt']],
  [null, ['reminder', 'message', 'receipt']]
])('dismissing %s removes %j from the tray', async (path, expectedIds) => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    { id: 'reminder', notification: { data: { path: '/bills/1' } } },
    { id: 'message', notification: { data: { path: '/conversations/1' } } },
    { id: 'receipt', notification: { data: { path: '/bills/1' } } }
  ])

  await nativeNotifications.dismiss(path)

  expect(notifee.cancelDisplayedNotification.mock.calls.flat()).toEqual(expectedIds)
})
