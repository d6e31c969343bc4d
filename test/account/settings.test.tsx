import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ChangeIdentifierScreen } from '@/app/account/ChangeIdentifierScreen'
import { ChangePasswordScreen } from '@/app/account/ChangePasswordScreen'
import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen'
import { EditProfileScreen } from '@/app/account/EditProfileScreen'
import { SettingsScreen } from '@/app/account/SettingsScreen'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord } from '../support/users'

test('the data export is downloaded with the session token', async () => {
  const { device } = await renderScreen(SettingsScreen)

  fireEvent.press(screen.getByText('Export my data'))

  await waitFor(() =>
    expect(device.files.saveRemoteFile).toHaveBeenCalledWith({
      url: '/me/export',
      name: 'pugad-data.json',
      headers: { Authorization: 'Bearer token' }
    })
  )
})

test('changing a verified name warns about the ID check', async () => {
  await renderScreen(EditProfileScreen)

  fireEvent.changeText(screen.getByLabelText('Full name'), 'Bea Cruz')

  expect(await screen.findByText(/check your ID again/)).toBeOnTheScreen()
})

test('leaving with an unsaved name asks first', async () => {
  await renderScreen(EditProfileScreen)
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Bea Cruz')
  await screen.findByText(/check your ID again/)

  fireEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

test('a new number is sent with the current password', async () => {
  mockApi.onPut('/me/identifier').reply(200, {})
  await renderScreen(ChangeIdentifierScreen, { params: { kind: 'phone' } })

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0917 555 0142')
  fireEvent.changeText(screen.getByLabelText('Current password'), 'secret')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(() =>
    expect(getRequestBodies('put', '/me/identifier')).toEqual([
      { identifier: '0917 555 0142', currentPassword: 'secret' }
    ])
  )
})

test.each([
  ['email', 'Email', '0917 555 0142', 'Enter a valid email'],
  ['phone', 'Mobile number', 'bea@example.com', 'Enter a Philippine mobile number']
])('the %s form refuses the other kind of identifier', async (kind, label, text, message) => {
  await renderScreen(ChangeIdentifierScreen, { params: { kind } })

  fireEvent.changeText(screen.getByLabelText(label), text)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('a wrong current password shows under its field', async () => {
  const code = 'wrong_password'
  mockApi.onPut('/me/password').reply(400, { code, fieldCodes: { currentPassword: code } })
  await renderScreen(ChangePasswordScreen)

  fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong')
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText("That password isn't right")).toBeOnTheScreen()
})

test('deletion warns a user with an active lease', async () => {
  mockApi.onGet('/me/deletion-impact').reply(200, { hasActiveLease: true, hasTeam: false })

  await renderScreen(DeleteAccountScreen)

  expect(await screen.findByText(/You have an active lease/)).toBeOnTheScreen()
})

test("deletion leads a team's owner to the workspace", async () => {
  mockApi.onGet('/me/deletion-impact').reply(200, { hasActiveLease: false, hasTeam: true })
  const { onNavigate } = await renderScreen(DeleteAccountScreen, { user: landlord })

  fireEvent.press(await screen.findByRole('button', { name: 'Open Workspace' }))

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Workspace' }))
})
