import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { BillingScreen } from '@/app/billing/BillingScreen'
import { BillScreen } from '@/app/billing/BillScreen'
import { LeaseBillsScreen } from '@/app/billing/LeaseBillsScreen'
import { TransactionsScreen } from '@/app/billing/TransactionsScreen'
import { DueBillsSection } from '@/components/billing/DueBillsSection'
import { RecentTransactionsSection } from '@/components/billing/RecentTransactionsSection'
import { formatItemLabel } from '@/lib/billing/format'
import { i18n } from '@/lib/i18n'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord } from '../support/users'
import { bill, dashboard, managedBill, succeededPayment } from './fixtures'

describe('the dashboard', () => {
  beforeEach(() => {
    mockApi.onGet('/workspaces/workspace-1/billing-dashboard').reply(200, dashboard)
    mockApi.onGet('/workspaces/workspace-1/bills').reply(200, createPage([bill]))
  })

  test('it shows collected against outstanding', async () => {
    await renderScreen(BillingScreen, { user: landlord })

    expect(await screen.findByText('₱3,000')).toBeOnTheScreen()
    expect(screen.getByText('₱6,000 outstanding')).toBeOnTheScreen()
  })

  test('a viewer is not offered a way to create bills', async () => {
    await renderScreen(BillingScreen, { user: createStaff('viewer') })

    await screen.findByText('Bea Santos')
    expect(screen.queryByRole('button', { name: 'Create a bill' })).toBeNull()
  })
})

describe('a bill', () => {
  const params = { billId: bill.id }

  test('the landlord settles it outside the app with a note', async () => {
    mockApi.onGet('/bills/bill-1').reply(200, managedBill)
    mockApi.onPost('/bills/bill-1/void').reply(200, managedBill)
    await renderScreen(BillScreen, { params, user: landlord })

    fireEvent.press(await screen.findByRole('button', { name: 'Settled outside the app' }))
    fireEvent.changeText(await screen.findByLabelText('Note for your tenant (optional)'), 'Cash')
    fireEvent.press(screen.getByRole('button', { name: 'Mark as settled' }))

    await waitFor(() =>
      expect(getRequestBodies('post', '/bills/bill-1/void')).toEqual([
        { reason: 'settled_outside', note: 'Cash' }
      ])
    )
  })

  test('without online payment, the tenant can message the landlord', async () => {
    mockApi.onGet('/bills/bill-1').reply(200, { ...bill, isOnlinePaymentAvailable: false })
    mockApi.onPost('/leases/lease-1/conversation').reply(200, { id: 'conversation-1' })
    const { onNavigate } = await renderScreen(BillScreen, { params })

    fireEvent.press(await screen.findByRole('button', { name: 'Message' }))

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith(
        expect.objectContaining({ params: { conversationId: 'conversation-1' } })
      )
    )
  })

  test('once paid, it offers the acknowledgement and no way to pay again', async () => {
    mockApi.onGet('/bills/bill-1').reply(200, { ...bill, status: 'paid' })

    await renderScreen(BillScreen, { params })

    expect(await screen.findByRole('button', { name: 'Payment acknowledgement' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull()
  })
})

describe('a paid bill that its lease no longer covers', () => {
  const refundFields = {
    status: 'paid',
    paidMethod: 'qr',
    refundStatus: 'due',
    isOutsideLease: true,
    payments: [{ ...succeededPayment, refundRequired: true }]
  }
  const params = { billId: bill.id }

  test("the tenant's recent transactions show the refund", async () => {
    mockApi.onGet('/me/bills').reply(200, createPage([{ ...bill, ...refundFields }]))

    await renderScreen(RecentTransactionsSection)

    expect(await screen.findByText('Refund due')).toBeOnTheScreen()
  })

  test('the bill says why the money is owed back', async () => {
    mockApi.onGet('/bills/bill-1').reply(200, { ...bill, ...refundFields })

    await renderScreen(BillScreen, { params })

    expect(await screen.findByText(/The lease no longer covers this bill/)).toBeOnTheScreen()
  })

  test('the landlord can mark it as refunded', async () => {
    mockApi.onGet('/bills/bill-1').reply(200, { ...managedBill, ...refundFields })

    await renderScreen(BillScreen, { params, user: landlord })

    expect(await screen.findByRole('button', { name: 'Mark as refunded' })).toBeOnTheScreen()
  })
})

test('Pay now on My Rentals pays the bill that is due first', async () => {
  const laterBill = { ...bill, id: 'bill-2', dueDate: '2099-03-05' }
  mockApi.onGet('/me/bills').reply(200, createPage([laterBill, bill]))
  const { onNavigate } = await renderScreen(DueBillsSection)

  fireEvent.press(await screen.findByRole('button', { name: 'Pay now' }))

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Pay', params: { billId: 'bill-1' } })
  )
})

test('the history marks a payment that needs a refund', async () => {
  const billFields = { billKind: bill.kind, billDueDate: bill.dueDate, billItems: bill.items }
  const transaction = { ...succeededPayment, ...billFields, refundRequired: true }
  mockApi.onGet('/me/payments').reply(200, createPage([transaction]))

  await renderScreen(TransactionsScreen)

  expect(await screen.findByText('Refund due')).toBeOnTheScreen()
})

test("a lease's bills are named by month", async () => {
  mockApi.onGet('/leases/lease-1/bills').reply(200, createPage([bill]))

  await renderScreen(LeaseBillsScreen, { params: { leaseId: 'lease-1' } })

  expect(await screen.findByText('February bill')).toBeOnTheScreen()
})

describe('in Filipino', () => {
  beforeAll(() => i18n.changeLanguage('fil'))
  afterAll(() => i18n.changeLanguage('en'))

  test.each([
    ['utility', 'Kuryente'],
    ['statement', 'Electricity']
  ] as const)('the item Electricity on a %s bill reads %s', (kind, expected) => {
    expect(formatItemLabel(kind, 'Electricity')).toBe(expected)
  })
})
