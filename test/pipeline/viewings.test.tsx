import { act, fireEvent, screen } from '@testing-library/react-native'

import { NewViewingSlotScreen } from '@/app/pipeline/NewViewingSlotScreen'
import { UpcomingViewingsScreen } from '@/app/pipeline/UpcomingViewingsScreen'
import { ViewingSlotsScreen } from '@/app/pipeline/ViewingSlotsScreen'
import { BookViewingSheet } from '@/components/pipeline/BookViewingSheet'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff } from '../support/users'
import { card, listing, slot } from './fixtures'

const SLOTS_URL = '/properties/property-1/viewing-slots'
const params = { propertyId: 'property-1' }
const attendees = [{ inquiryId: card.id, renter: card.renter }]

function renderPicker(slots: object[]) {
  mockApi.onGet(SLOTS_URL).reply(200, createPage(slots))
  return renderScreen(() => <BookViewingSheet propertyId="property-1" onClose={jest.fn()} />)
}

function mockStaffSlot(overrides: object) {
  mockApi.onGet('/properties/property-1').reply(200, listing)
  mockApi
    .onGet('/workspaces/workspace-1/viewing-slots')
    .reply(200, createPage([{ ...slot, propertyTitle: listing.title, attendees, ...overrides }]))
}

function pickValue(fieldName: RegExp, value: string) {
  fireEvent.press(screen.getByRole('button', { name: fieldName }))
  act(() => screen.getByTestId('date-picker').props.onChange(value))
}

test('a full slot cannot be chosen', async () => {
  await renderPicker([{ ...slot, booked: 2, bookingId: null }])

  expect(await screen.findByRole('radio', { name: /Slot full/ })).toBeDisabled()
})

test('the picker starts on the first date with a free spot', async () => {
  await renderPicker([
    { ...slot, booked: 2, bookingId: null },
    { ...slot, id: 'slot-2', startsAt: '2099-01-17T05:30:00.000Z', bookingId: null }
  ])

  expect(await screen.findByRole('radio', { name: 'Saturday, January 17' })).toBeChecked()
})

test('a listing with no slots offers to ask for a time', async () => {
  await renderPicker([])

  expect(await screen.findByRole('button', { name: 'Ask for a time' })).toBeOnTheScreen()
})

test('cancelling a slot says how many renters lose their booking', async () => {
  mockStaffSlot({})
  await renderScreen(ViewingSlotsScreen, { user: createStaff('admin'), params })

  fireEvent.press(await screen.findByRole('button', { name: /^Cancel the slot/ }))

  expect(await screen.findByText(/^1 renter loses their booking/)).toBeOnTheScreen()
})

test("an agent cannot cancel a slot with a teammate's renter", async () => {
  mockStaffSlot({ booked: 2 })

  await renderScreen(UpcomingViewingsScreen, { user: createStaff('agent') })

  expect(await screen.findByText('1 renter not assigned to you')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Cancel the slot/ })).toBeNull()
})

test('a viewer sees who is coming and no write control', async () => {
  mockStaffSlot({})

  await renderScreen(UpcomingViewingsScreen, { user: createStaff('viewer') })

  expect(await screen.findByText('Bea Santos')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Cancel|Add/ })).toBeNull()
})

test('a duplicate slot is explained under the time', async () => {
  const code = 'slot_exists'
  mockApi.onPost(SLOTS_URL).reply(409, { code, fieldCodes: { startsAt: code } })
  await renderScreen(NewViewingSlotScreen, { user: createStaff('agent'), params })
  pickValue(/^Date/, '2099-01-16')
  pickValue(/^Time/, '13:30')

  fireEvent.press(screen.getByRole('button', { name: 'Add 1 slot' }))

  expect(await screen.findByText('This listing already has a slot at that time')).toBeOnTheScreen()
})
