import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { PayScreen } from '@/app/billing/PayScreen'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { bill, checkout, succeededPayment } from './fixtures'

const PAYMENTS_URL = '/bills/bill-1/payments'

/** Pay sends this request on mount. The delay holds its response until the test awaits it. */
function mockPaymentResponse(status: number, body: object) {
  mockApi.onPost(PAYMENTS_URL).withDelayInMs(1).reply(status, body)
}

function renderPay(billChanges: Partial<Schema<'Bill'>> = {}) {
  mockApi.onGet('/bills/bill-1').reply(200, { ...bill, ...billChanges })
  return renderScreen(PayScreen, { params: { billId: bill.id } })
}

async function showQrCode() {
  mockPaymentResponse(200, checkout)
  const rendered = await renderPay()
  await screen.findByText(/Waiting for payment/)
  return rendered
}

async function changeBill(billChanges: Partial<Schema<'Bill'>>) {
  mockApi.onGet('/bills/bill-1').reply(200, { ...bill, ...billChanges })
  await act(() => invalidateQueries())
}

test('opening Pay starts one QR payment and counts down', async () => {
  await showQrCode()

  expect(screen.getByLabelText('QR Ph code for ₱5,000')).toBeOnTheScreen()
  expect(screen.getByText(/(30:00|29:\d\d) left/)).toBeOnTheScreen()
  expect(getRequestBodies('post', PAYMENTS_URL)).toEqual([{ method: 'qr' }])
})

test('the confirmation appears when the server reports the bill paid', async () => {
  await showQrCode()

  await changeBill({ status: 'paid', payments: [succeededPayment] })

  expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen()
})

test('a declined payment offers another try', async () => {
  await showQrCode()

  await changeBill({ payments: [{ ...checkout, status: 'failed', failureReason: 'declined' }] })

  expect(await screen.findByText("Payment didn't go through")).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen()
})

test('the QR code disappears when the countdown ends', async () => {
  mockPaymentResponse(200, { ...checkout, remainingMs: 1 })

  await renderPay()

  expect(await screen.findByText('This payment expired')).toBeOnTheScreen()
  expect(screen.queryByLabelText(/QR Ph code/)).toBeNull()
})

test('Open wallet hands off to the URL that the server returns', async () => {
  const { device } = await showQrCode()
  const walletUrl = 'https://wallet.example/pay'
  mockPaymentResponse(200, { ...checkout, method: 'wallet', walletUrl })

  fireEvent.press(screen.getByRole('radio', { name: 'Mobile wallet' }))
  fireEvent.press(screen.getByRole('button', { name: 'Open wallet' }))

  await waitFor(() => expect(device.openUrl).toHaveBeenCalledWith(walletUrl))
})

test('returning from the wallet does not replace its open payment', async () => {
  await renderPay({ status: 'pending', payments: [{ ...checkout, method: 'wallet' }] })

  expect(await screen.findByText(/Waiting for payment/)).toBeOnTheScreen()
  expect(getRequestBodies('post', PAYMENTS_URL)).toEqual([])
})

test('a gateway failure says that nothing was charged', async () => {
  mockPaymentResponse(503, { code: 'payment_gateway_unavailable' })

  await renderPay()

  expect(await screen.findByText(/You weren't charged/)).toBeOnTheScreen()
})

test('without online payment, Pay says that it is not set up', async () => {
  await renderPay({ isOnlinePaymentAvailable: false })

  expect(await screen.findByText(/Online payment isn't set up/)).toBeOnTheScreen()
})

test("a landlord who opens a tenant's Pay link sees the bill and starts no payment", async () => {
  await renderPay({ isTenant: false })

  expect(await screen.findByText('Details')).toBeOnTheScreen()
  expect(getRequestBodies('post', PAYMENTS_URL)).toEqual([])
})
