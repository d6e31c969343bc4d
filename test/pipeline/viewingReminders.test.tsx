import { act, waitFor } from '@testing-library/react-native'

import { useReminderSync } from '@/hooks/billing/useReminderSync'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { hasReminderTrigger } from '@/lib/reminderTriggers'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { card, slot } from './fixtures'

const booking: Schema<'ViewingBooking'> = {
  id: 'booking-1',
  slotId: slot.id,
  inquiryId: card.id,
  propertyId: slot.propertyId,
  propertyTitle: card.propertyTitle,
  startsAt: slot.startsAt
}

function ReminderSync(): null {
  useReminderSync()
  return null
}

async function scheduleBooking() {
  mockApi.onGet('/me/bill-reminders').reply(200, createPage([]))
  mockApi.onGet('/me/viewing-bookings').reply(200, createPage([booking]))
  const { device } = await renderScreen(ReminderSync)
  await waitFor(() => expect(hasReminderTrigger('viewing:booking-1')).toBe(true))
  return device.notifications.replaceScheduled
}

async function changeResponse(url: string, items: object[]) {
  mockApi.onGet(url).reply(200, createPage(items))
  await act(() => invalidateQueries())
}

test('a booking gets a trigger at 9:00 in Manila on the previous day', async () => {
  const replaceScheduled = await scheduleBooking()

  expect(replaceScheduled).toHaveBeenLastCalledWith([
    {
      id: 'viewing:booking-1',
      title: 'Viewing reminder',
      body: expect.stringMatching(/^Ladies' bedspace near UST, Fri, Jan 16.* 1:30 PM$/),
      path: '/applications/inquiry-1',
      triggerAt: new Date('2099-01-15T09:00:00+08:00')
    }
  ])
})

test('cancelling the booking cancels its trigger', async () => {
  const replaceScheduled = await scheduleBooking()

  await changeResponse('/me/viewing-bookings', [])

  await waitFor(() => expect(replaceScheduled).toHaveBeenLastCalledWith([]))
})

test('a booking whose reminder time has passed gets no trigger', async () => {
  const replaceScheduled = await scheduleBooking()

  await changeResponse('/me/viewing-bookings', [{ ...booking, startsAt: new Date().toISOString() }])

  await waitFor(() => expect(replaceScheduled).toHaveBeenLastCalledWith([]))
})

test('turning off push for inquiries cancels the trigger', async () => {
  const replaceScheduled = await scheduleBooking()

  await changeResponse('/me/notification-preferences', [
    { category: 'inquiries', isPushEnabled: false }
  ])

  await waitFor(() => expect(replaceScheduled).toHaveBeenLastCalledWith([]))
})
