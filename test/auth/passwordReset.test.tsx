import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ConfirmResetScreen } from '@/app/auth/ConfirmResetScreen'
import { RequestResetScreen } from '@/app/auth/RequestResetScreen'

import { mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'

const params = { identifier: 'bea@example.com' }

test('requesting a code opens the code screen', async () => {
  mockApi.onPost('/auth/reset').reply(200, {})
  const { onNavigate } = await renderScreen(RequestResetScreen, { user: null, params })

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }))

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'ConfirmReset', params })
    )
  )
})

test('a bad code shows an inline error', async () => {
  const code = 'invalid_reset_code'
  mockApi.onPost('/auth/reset/confirm').reply(400, { code, fieldCodes: { code } })
  await renderScreen(ConfirmResetScreen, { user: null, params })

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000')
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough')
  fireEvent.press(screen.getByRole('button', { name: 'Set new password' }))

  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen()
})
