import { fireEvent, screen } from '@testing-library/react-native'

import { TenantInvitationScreen } from '@/app/leases/TenantInvitationScreen'

import { mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { property, terms } from './fixtures'

const params = { token: 'abc' }

test.each([
  ['used', null, 'This invitation was already used'],
  ['used', 'lease-1', 'You accepted this invitation'],
  ['expired', null, 'This invitation has expired'],
  ['revoked', null, 'This invitation was cancelled']
])('a %s invitation with leaseId %s says "%s"', async (status, leaseId, title) => {
  mockApi.onGet('/tenant-invitations/abc').reply(200, { status, leaseId, offer: null })

  await renderScreen(TenantInvitationScreen, { params })

  expect(await screen.findByText(title)).toBeOnTheScreen()
})

test('an unknown token says that the link does not work', async () => {
  mockApi.onGet('/tenant-invitations/abc').reply(404, { code: 'not_found' })

  await renderScreen(TenantInvitationScreen, { params })

  expect(await screen.findByText("This link doesn't work")).toBeOnTheScreen()
})

test('losing the last bed explains the conflict', async () => {
  const offer = { ...terms, property, workspaceName: 'Reyes Residences' }
  mockApi.onGet('/tenant-invitations/abc').reply(200, { status: 'pending', leaseId: null, offer })
  mockApi.onPost('/tenant-invitations/accept').reply(409, { code: 'lease_no_vacancy' })
  await renderScreen(TenantInvitationScreen, { params })

  fireEvent.press(await screen.findByRole('button', { name: 'Accept invitation' }))

  expect(await screen.findByText(/last place for these dates/)).toBeOnTheScreen()
})
