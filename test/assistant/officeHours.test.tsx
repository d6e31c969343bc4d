import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { OfficeHoursScreen } from '@/app/assistant/OfficeHoursScreen'
import type { OfficeDay } from '@/server/src/rules/officeHours'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord } from '../support/users'

const HOURS_URL = '/workspaces/workspace-1/office-hours'
const MONDAY = { day: 1, open: '08:00', close: '17:00' }

async function renderEditor(officeHours: OfficeDay[]) {
  mockApi.onGet(HOURS_URL).reply(200, { officeHours })
  mockApi.onPut(HOURS_URL).reply(200, { officeHours })
  await renderScreen(OfficeHoursScreen, { user: landlord })
  await screen.findByText('Always open')
}

function pressControl(role: 'button' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }))
}

async function expectSavedHours(officeHours: OfficeDay[]) {
  pressControl('button', 'Save')
  await waitFor(() => expect(getRequestBodies('put', HOURS_URL)).toEqual([{ officeHours }]))
}

test('switching Always open off proposes Monday to Friday', async () => {
  await renderEditor([])

  pressControl('switch', 'Always open')

  await expectSavedHours([1, 2, 3, 4, 5].map((day) => ({ day, open: '09:00', close: '18:00' })))
})

test('switching Always open on clears the hours', async () => {
  await renderEditor([MONDAY])

  pressControl('switch', 'Always open')

  await expectSavedHours([])
})

test("the first day's hours can be copied to the other open days", async () => {
  await renderEditor([MONDAY, { day: 6, open: '10:00', close: '12:00' }])

  pressControl('button', /first day's hours/)

  await expectSavedHours([MONDAY, { ...MONDAY, day: 6 }])
})

test('a closing time before the opening time shows an error', async () => {
  await renderEditor([MONDAY])
  pressControl('button', /Monday closing time/)

  fireEvent(screen.getByTestId('date-picker'), 'change', '07:00')

  expect(await screen.findByText('Closing time must be after opening time')).toBeOnTheScreen()
})

test('closing every day shows an error', async () => {
  await renderEditor([MONDAY])

  pressControl('switch', 'Monday')

  expect(await screen.findByText(/Open at least one day/)).toBeOnTheScreen()
})
