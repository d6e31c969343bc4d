import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { MyRentalsScreen } from '@/app/leases/MyRentalsScreen'
import { TenantsScreen } from '@/app/leases/TenantsScreen'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord } from '../support/users'
import { createLease, property, terms } from './fixtures'

const TENANTS_URL = '/workspaces/workspace-1/tenants'

async function openInvitationMenu() {
  const invitation = {
    ...terms,
    property,
    id: 'invitation-1',
    identifier: '+639175550142',
    status: 'pending',
    expiresAt: '2027-01-25T02:00:00.000Z'
  }
  mockApi.onGet('/workspaces/workspace-1/tenant-invitations').reply(200, createPage([invitation]))
  const rendered = await renderScreen(TenantsScreen, { user: landlord })
  fireEvent.press(screen.getByRole('checkbox', { name: 'Invited' }))
  fireEvent.press(await screen.findByRole('button', { name: 'More options' }))
  return rendered
}

test('a renter with no lease sees the empty state', async () => {
  mockApi.onGet('/me/leases').reply(200, createPage([]))

  await renderScreen(MyRentalsScreen)

  expect(await screen.findByText('No lease yet')).toBeOnTheScreen()
})

test("a renter's lease card opens the lease", async () => {
  mockApi.onGet('/me/leases').reply(200, createPage([createLease()]))
  const { onNavigate } = await renderScreen(MyRentalsScreen)

  fireEvent.press(await screen.findByRole('button', { name: 'View lease' }))

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Lease', params: { leaseId: 'lease-1' } })
  )
})

test('a tenant with no open bill is told so', async () => {
  mockApi.onGet('/me/leases').reply(200, createPage([createLease()]))
  mockApi.onGet('/me/bills').reply(200, createPage([]))

  await renderScreen(MyRentalsScreen)

  expect(await screen.findByText('You have no bills to pay.')).toBeOnTheScreen()
})

test('tenants of one listing share a heading', async () => {
  mockApi.onGet(TENANTS_URL).reply(200, createPage([createLease(), createLease({ id: 'lease-2' })]))

  await renderScreen(TenantsScreen, { user: landlord })

  expect(await screen.findAllByText('Bea Santos')).toHaveLength(2)
  expect(screen.getAllByText('Dapitan dorm')).toHaveLength(1)
})

test('a search with no result says so', async () => {
  mockApi
    .onGet(TENANTS_URL)
    .reply(({ params }) => [200, createPage(params.query ? [] : [createLease()])])
  await renderScreen(TenantsScreen, { user: landlord })
  await screen.findByText('Bea Santos')

  fireEvent.changeText(screen.getByLabelText('Search name, unit or listing'), 'Paolo')

  expect(await screen.findByText('No tenants match')).toBeOnTheScreen()
})

test('a viewer is not offered Invite', async () => {
  mockApi.onGet(TENANTS_URL).reply(200, createPage([]))

  await renderScreen(TenantsScreen, { user: createStaff('viewer') })

  await screen.findByText('No tenants yet')
  expect(screen.queryByRole('button', { name: 'Invite a tenant' })).toBeNull()
})

test('a resend that the server cannot deliver opens the share sheet', async () => {
  const link = { url: 'https://pugad.test/invite/tenant/abc', isSent: false }
  mockApi.onPost('/tenant-invitations/invitation-1/resend').reply(200, link)
  const { device } = await openInvitationMenu()

  fireEvent.press(await screen.findByText('Send again'))

  await waitFor(() => expect(device.share).toHaveBeenCalledWith(expect.stringContaining(link.url)))
})

test('revoking asks first', async () => {
  await openInvitationMenu()

  fireEvent.press(await screen.findByText('Revoke invitation'))

  expect(await screen.findByText('Revoke this invitation?')).toBeOnTheScreen()
  expect(mockApi.history.delete).toEqual([])
})
