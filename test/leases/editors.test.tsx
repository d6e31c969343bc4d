import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { randomUUID } from 'expo-crypto'

import { InviteTenantScreen } from '@/app/leases/InviteTenantScreen'
import { IssueLeaseScreen } from '@/app/leases/IssueLeaseScreen'
import { RenewLeaseScreen } from '@/app/leases/RenewLeaseScreen'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord } from '../support/users'
import { createDraft } from './fixtures'

// A form saves its draft on a timer that can fire during the next test, so each test has its own id.
let id
beforeEach(() => {
  id = randomUUID()
})

async function renderEditor(component, params, draft = createDraft()) {
  mockApi.onGet(/-draft$/).reply(200, draft)
  const rendered = await renderScreen(component, { params, user: landlord })
  await screen.findByLabelText('Monthly rent')
  return rendered
}

const renderIssue = () => renderEditor(IssueLeaseScreen, { inquiryId: id })
const pressSend = () => fireEvent.press(screen.getByRole('button', { name: /^Sign and send/ }))

test('typed pesos are sent as an integer', async () => {
  await renderIssue()

  fireEvent.changeText(screen.getByLabelText('Monthly rent'), 'PHP 12,500.00')
  pressSend()

  await waitFor(() =>
    expect(getRequestBodies('post', `/inquiries/${id}/lease`)).toMatchObject([{ rentPhp: 12_500 }])
  )
})

test('a length chip sets the last day', async () => {
  await renderIssue()

  fireEvent.press(screen.getByRole('checkbox', { name: '6 months' }))

  expect(await screen.findByText('Jul 31, 2027')).toBeOnTheScreen()
})

test('moving the first day keeps the length', async () => {
  await renderIssue()

  fireEvent.press(screen.getByRole('button', { name: /^First day/ }))
  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-03-15')

  expect(await screen.findByText('Mar 14, 2028')).toBeOnTheScreen()
})

test.each([
  ['the default', '1', '15'],
  ['a chosen', '20', '20']
])('moving the first day turns %s due day %s into %s', async (_kind, dueDay, expected) => {
  await renderIssue()
  fireEvent.changeText(screen.getByLabelText('Due day'), dueDay)

  fireEvent.press(screen.getByRole('button', { name: /^First day/ }))
  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-03-15')

  await screen.findByText('Mar 14, 2028')
  expect(screen.getByLabelText('Due day')).toHaveDisplayValue(expected)
})

test('a due day after the 28th gets a field error', async () => {
  await renderIssue()

  fireEvent.changeText(screen.getByLabelText('Due day'), '31')
  pressSend()

  expect(await screen.findByText('Enter 1 to 28')).toBeOnTheScreen()
})

test('a deposit above two months shows the Rent Control Act warning', async () => {
  await renderIssue()

  fireEvent.changeText(screen.getByLabelText('Deposit'), '7601')

  expect(await screen.findByText(/RA 9653/)).toBeOnTheScreen()
})

test("a renewal above the year's cap warns of it", async () => {
  await renderEditor(RenewLeaseScreen, { leaseId: id }, createDraft('2026-12-01'))

  fireEvent.changeText(screen.getByLabelText('Monthly rent'), '3990')

  expect(await screen.findByText(/at 1% in 2026/)).toBeOnTheScreen()
})

test('a renewal in a year with no known cap shows only the percentage', async () => {
  await renderEditor(RenewLeaseScreen, { leaseId: id }, createDraft('2027-02-01'))

  fireEvent.changeText(screen.getByLabelText('Monthly rent'), '3990')

  expect(await screen.findByText('5% more than the current ₱3,800')).toBeOnTheScreen()
  expect(screen.queryByText(/Rent Control Act/)).toBeNull()
})

test('a sent invitation can be shared', async () => {
  const link = { url: 'https://pugad.test/invite/tenant/abc', isSent: true }
  mockApi.onPost('/properties/property-1/tenant-invitations').reply(200, link)
  const draft = { ...createDraft(), tenant: null }
  const { device } = await renderEditor(InviteTenantScreen, { propertyId: 'property-1' }, draft)
  fireEvent.changeText(screen.getByLabelText('Email or mobile number'), '0917 555 0142')
  pressSend()

  fireEvent.press(await screen.findByRole('button', { name: 'Share link' }))

  expect(device.share).toHaveBeenCalledWith(expect.stringContaining(link.url))
})
