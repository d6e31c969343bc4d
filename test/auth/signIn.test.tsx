import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SignInScreen } from '@/app/auth/SignInScreen'
import { useSessionStore } from '@/lib/stores/session'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { goOffline, renderScreen } from '../support/renderScreen'
import { renter } from '../support/users'

function submitCredentials() {
  fireEvent.changeText(screen.getByLabelText('Email or mobile number'), '0917 555 0142')
  fireEvent.changeText(screen.getByLabelText('Password'), 'my password')
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
}

beforeEach(() => renderScreen(SignInScreen, { user: null }))

test('valid credentials start a session', async () => {
  mockApi.onPost('/auth/sign-in').reply(200, { token: 'new-token', user: renter })

  submitCredentials()

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'))
})

test('a wrong password shows an inline error and keeps the input', async () => {
  const code = 'invalid_credentials'
  mockApi.onPost('/auth/sign-in').reply(401, { code, fieldCodes: { password: code } })

  submitCredentials()

  expect(await screen.findByText("That email, number or password isn't right.")).toBeOnTheScreen()
  expect(screen.getByLabelText('Email or mobile number')).toHaveDisplayValue('0917 555 0142')
})

test('offline, submitting shows the toast and sends nothing', async () => {
  goOffline()

  submitCredentials()

  expect(await screen.findByText('No connection')).toBeOnTheScreen()
  expect(mockApi.history.post).toEqual([])
})

test('an unreachable server shows the offline banner', async () => {
  mockApi.onAny().networkError()

  submitCredentials()

  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
})

test('a pending deletion can be cancelled', async () => {
  mockApi.onPost('/auth/sign-in').reply(409, { code: 'deletion_pending' })
  submitCredentials()

  fireEvent.press(await screen.findByRole('button', { name: 'Keep my account' }))

  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/sign-in')[1]).toMatchObject({ cancelDeletion: true })
  )
})

test('a suspended user is offered an appeal', async () => {
  mockApi.onGet('/operator').reply(200, { email: 'help@pugad.test' })
  mockApi.onPost('/auth/sign-in').reply(403, { code: 'account_suspended' })

  submitCredentials()

  expect(await screen.findByRole('button', { name: 'Appeal' })).toBeOnTheScreen()
})
