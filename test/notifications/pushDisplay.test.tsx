import { act, waitFor } from '@testing-library/react-native'

import { usePushDisplay } from '@/hooks/notifications/usePushDisplay'
import { scheduleReminders } from '@/lib/reminderTriggers'
import { openLink } from '@/lib/stores/pendingLink'
import { HOUR_MS } from '@/server/src/rules/calendar'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { billNotification } from './fixtures'

const { id, title, body, path } = billNotification

function PushDisplay() {
  usePushDisplay()
  return null
}

async function renderPushDisplay() {
  const { device, socket } = await renderScreen(PushDisplay)
  const emitPush = (overrides = {}) =>
    act(async () => void socket.emit('notification:push', { ...billNotification, ...overrides }))
  return { notifications: jest.mocked(device.notifications), emitPush }
}

function createReminder() {
  return { id: 'reminder-1', title, body, path, triggerAt: new Date(Date.now() + HOUR_MS) }
}

test('a push is displayed with its link', async () => {
  const { notifications, emitPush } = await renderPushDisplay()

  await emitPush()

  expect(notifications.display).toHaveBeenCalledWith({ id, title, body, path })
})

test('without permission, a push is not displayed', async () => {
  const { notifications, emitPush } = await renderPushDisplay()
  notifications.getPermission.mockResolvedValue('denied')

  await emitPush()

  expect(notifications.display).not.toHaveBeenCalled()
})

test('messages of one conversation share a display id', async () => {
  const { notifications, emitPush } = await renderPushDisplay()

  await emitPush({ id: 'first', category: 'messages' })
  await emitPush({ id: 'second', category: 'messages' })

  expect(notifications.display.mock.calls.map(([push]) => push.id)).toEqual([path, path])
})

test('a reminder that has a local trigger is not displayed again', async () => {
  const { notifications, emitPush } = await renderPushDisplay()
  await scheduleReminders(notifications, [createReminder()])

  await emitPush({ localKey: 'reminder-1' })

  expect(notifications.display).not.toHaveBeenCalled()
})

test('a reminder whose trigger was removed before firing is displayed', async () => {
  const { notifications, emitPush } = await renderPushDisplay()
  await scheduleReminders(notifications, [createReminder()])
  await scheduleReminders(notifications, [])

  await emitPush({ localKey: 'reminder-1' })

  expect(notifications.display).toHaveBeenCalledTimes(1)
})

test("opening a link marks its subject's notifications read", async () => {
  mockApi.onPost('/me/notifications/read').reply(200)
  await renderPushDisplay()

  act(() => openLink(path))

  await waitFor(() =>
    expect(getRequestBodies('post', '/me/notifications/read')).toEqual([{ path }])
  )
})

test("opening a link dismisses its subject's notifications, also when the request fails", async () => {
  const { notifications } = await renderPushDisplay()

  await act(async () => openLink(path))

  expect(notifications.dismiss).toHaveBeenCalledWith(path)
})

test('a subject that was read on another phone is dismissed', async () => {
  const { device, socket } = await renderScreen(PushDisplay)

  await act(async () => void socket.emit('notification:cleared', { path }))

  expect(device.notifications.dismiss).toHaveBeenCalledWith(path)
})
