import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { LeaseScreen } from '@/app/leases/LeaseScreen'
import { PdfViewerScreen } from '@/app/leases/PdfViewerScreen'
import { SignLeaseScreen } from '@/app/leases/SignLeaseScreen'
import { getToday } from '@/lib/dates'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord, renter } from '../support/users'
import { createLease, unsignedLease } from './fixtures'

const params = { leaseId: 'lease-1' }
const pdfParams = { title: 'Lease contract', url: '/leases/lease-1/pdf', fileName: 'lease.pdf' }

async function renderLease(lease, user = renter) {
  mockApi.onGet('/leases/lease-1').reply(200, lease)
  const rendered = await renderScreen(LeaseScreen, { params, user })
  await screen.findByText('Dapitan dorm')
  // The billing section starts its own requests once the lease has loaded.
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)))
  return rendered
}

async function chooseAction(label) {
  await renderLease(createLease({ party: 'workspace' }), landlord)
  fireEvent.press(screen.getByRole('button', { name: 'Manage lease' }))
  fireEvent.press(await screen.findByText(label))
}

async function renderSigning() {
  mockApi.onGet('/leases/lease-1').reply(200, unsignedLease)
  await renderScreen(SignLeaseScreen, { params })
  return screen.findByTestId('pdf-view')
}

test('Call dials the other party', async () => {
  const { device } = await renderLease(createLease())

  fireEvent.press(screen.getByRole('button', { name: 'Call' }))

  expect(device.openUrl).toHaveBeenCalledWith('tel:+639175550142')
})

test('an unsigned lease offers its tenant Read and sign', async () => {
  await renderLease(unsignedLease)

  expect(screen.getByRole('button', { name: 'Read and sign' })).toBeOnTheScreen()
})

test('a viewer is not offered any change', async () => {
  await renderLease({ ...unsignedLease, party: 'workspace' }, createStaff('viewer'))

  expect(screen.queryByRole('button', { name: /Manage lease|Read and sign|Message/ })).toBeNull()
})

test('changing the unit label sends nothing else', async () => {
  await chooseAction('Change bed or room')

  fireEvent.changeText(await screen.findByLabelText('Bed or room'), 'Bed 2A')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(() =>
    expect(getRequestBodies('patch', '/leases/lease-1')).toEqual([{ unitLabel: 'Bed 2A' }])
  )
})

test('ending early defaults to today', async () => {
  await chooseAction('End lease early')

  fireEvent.press(await screen.findByRole('button', { name: 'End lease' }))

  await waitFor(() =>
    expect(getRequestBodies('post', '/leases/lease-1/early-end')).toEqual([{ endDate: getToday() }])
  )
})

test('signing is disabled until the PDF has loaded', async () => {
  await renderSigning()

  expect(screen.getByRole('button', { name: 'Continue to sign' })).toBeDisabled()
})

test('a signature that does not match shows its error under the field', async () => {
  const code = 'lease_signature_mismatch'
  mockApi.onPost('/leases/lease-1/signature').reply(400, { code, fieldCodes: { fullName: code } })
  fireEvent(await renderSigning(), 'load')
  fireEvent.press(screen.getByRole('button', { name: 'Continue to sign' }))

  fireEvent.changeText(await screen.findByLabelText('Type your full name'), 'Bea')
  fireEvent.press(screen.getByRole('button', { name: 'Sign lease' }))

  expect(await screen.findByText('Type your name as it appears on the lease')).toBeOnTheScreen()
})

test('the viewer requests the PDF with the session token', async () => {
  await renderScreen(PdfViewerScreen, { params: pdfParams })

  expect(screen.getByTestId('pdf-view')).toHaveProp('headers', { Authorization: 'Bearer token' })
})

test('Retry loads a failed PDF again', async () => {
  await renderScreen(PdfViewerScreen, { params: pdfParams })
  fireEvent(screen.getByTestId('pdf-view'), 'error')

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen()
})
