import { act, waitFor } from '@testing-library/react-native'

import { useReminderSync } from '@/hooks/billing/useReminderSync'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { hasReminderTrigger } from '@/lib/reminderTriggers'
import { resetUserStores } from '@/lib/stores/persistence'

import { createFakeDevice } from '../support/fakeDevice'
import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'

const text = { title: 'Your bill is due today', body: '₱5,000 is due.', path: '/bills/bill-1' }
const reminder = { ...text, key: 'reminder-1', fireAt: '2099-02-05T01:00:00.000Z' }

function ReminderSync(): null {
  useReminderSync()
  return null
}

async function renderSync(device = createFakeDevice()) {
  mockApi.onGet('/me/bill-reminders').reply(200, createPage([reminder]))
  await renderScreen(ReminderSync, { device })
  await waitFor(() => expect(device.notifications.replaceScheduled).toHaveBeenCalled())
  return jest.mocked(device.notifications.replaceScheduled)
}

async function changeReminders(reminders: Schema<'UpcomingReminder'>[]) {
  mockApi.onGet('/me/bill-reminders').reply(200, createPage(reminders))
  await act(() => invalidateQueries())
}

test('each upcoming reminder becomes a trigger', async () => {
  const replaceScheduled = await renderSync()

  expect(replaceScheduled).toHaveBeenCalledWith([
    { ...text, id: reminder.key, triggerAt: new Date(reminder.fireAt) }
  ])
})

test("the server's push for a scheduled reminder is a duplicate", async () => {
  await renderSync()

  await waitFor(() => expect(hasReminderTrigger(reminder.key)).toBe(true))
})

test('payment cancels the triggers', async () => {
  const replaceScheduled = await renderSync()

  await changeReminders([])

  await waitFor(() => expect(replaceScheduled).toHaveBeenLastCalledWith([]))
})

test('with notifications denied, nothing is scheduled', async () => {
  const device = createFakeDevice()
  jest.mocked(device.notifications.getPermission).mockResolvedValue('denied')

  const replaceScheduled = await renderSync(device)

  expect(replaceScheduled).toHaveBeenLastCalledWith([])
})

test("sign-out forgets the user's reminders", async () => {
  await renderSync()
  await waitFor(() => expect(hasReminderTrigger(reminder.key)).toBe(true))

  act(resetUserStores)

  expect(hasReminderTrigger(reminder.key)).toBe(false)
})
