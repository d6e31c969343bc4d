import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { LifestyleEditorScreen } from '@/app/roommates/LifestyleEditorScreen'
import type { Schema } from '@/lib/api/types'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { lifestyleProfile } from '../support/social'

async function renderEditor(profile: Schema<'LifestyleProfile'> | null) {
  mockApi.onGet('/me/lifestyle-profile').reply(200, { profile, receivedRequestCount: 0 })
  await renderScreen(LifestyleEditorScreen)
  await screen.findByText('Your routine')
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })))
}

async function submitMinimumBudget(text: string) {
  await renderEditor(lifestyleProfile)
  await pressButton('Continue')
  await pressButton('Continue')
  fireEvent.changeText(screen.getByLabelText('Minimum'), text)
  await pressButton('Continue')
}

test('a step needs every answer', async () => {
  await renderEditor(null)

  await pressButton('Continue')

  expect(screen.getAllByText('Choose one to continue')).toHaveLength(2)
})

test('the footer names a missing answer until it is given', async () => {
  await renderEditor(null)
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Late' })))
  await pressButton('Continue')
  expect(screen.getByText('Answer every question to continue')).toBeOnTheScreen()

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Spotless/ })))

  expect(screen.queryByText('Answer every question to continue')).toBeNull()
})

test('a minimum budget above the maximum is a field error', async () => {
  await submitMinimumBudget('9000')

  expect(screen.getByText("The minimum can't be above the maximum")).toBeOnTheScreen()
})

test('a budget is saved as an integer however it is typed', async () => {
  await submitMinimumBudget('PHP 4,500.00')

  await pressButton('See my matches')

  expect(getRequestBodies('put', '/me/lifestyle-profile')).toMatchObject([
    { budgetMin: 4500, budgetMax: 5000, smoking: false, cityCode: lifestyleProfile.cityCode }
  ])
})

test("Android's back button returns to the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await renderEditor(lifestyleProfile)
  await pressButton('Continue')
  const [, handleBack] = addListener.mock.lastCall

  act(() => void handleBack())

  expect(screen.getByText('Your routine')).toBeOnTheScreen()
})

test('closing an edited profile asks first', async () => {
  await renderEditor(lifestyleProfile)
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Late' })))

  await pressButton('Close')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
