import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SignUpScreen } from '@/app/auth/SignUpScreen'
import { WelcomeScreen } from '@/app/auth/WelcomeScreen'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord } from '../support/users'

async function submitSignUp(password = 'long enough') {
  await renderScreen(SignUpScreen, { user: null })
  fireEvent.press(screen.getByRole('radio', { name: "I'm a landlord" }))
  fireEvent.changeText(screen.getByLabelText('Full name'), ' Cora Reyes ')
  fireEvent.changeText(screen.getByLabelText('Email or mobile number'), '0917 555 0142')
  fireEvent.changeText(screen.getByLabelText('Password'), password)
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }))
}

test('Welcome leads to sign-up', async () => {
  const { onNavigate } = await renderScreen(WelcomeScreen, { user: null })

  fireEvent.press(screen.getByRole('button', { name: 'Create account' }))

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignUp' }))
})

test('sign-up sends the chosen role', async () => {
  mockApi.onPost('/auth/sign-up').reply(200, { token: 'token', user: landlord })

  await submitSignUp()

  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/sign-up')).toMatchObject([
      { name: 'Cora Reyes', role: 'landlord' }
    ])
  )
})

test('a short password gets a field error', async () => {
  await submitSignUp('short')

  expect(await screen.findByText('Use 8 to 128 characters')).toBeOnTheScreen()
})

test('an email field appears when the server cannot text reset codes', async () => {
  const code = 'recovery_email_required'
  mockApi.onPost('/auth/sign-up').reply(400, { code, fieldCodes: { email: code } })

  await submitSignUp()

  expect(await screen.findByLabelText('Email for reset codes')).toBeOnTheScreen()
})
