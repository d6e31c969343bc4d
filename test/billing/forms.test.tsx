import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { BillingScheduleScreen } from '@/app/billing/BillingScheduleScreen'
import { ChooseBilledTenantScreen } from '@/app/billing/ChooseBilledTenantScreen'
import { EditBillScreen } from '@/app/billing/EditBillScreen'
import { NewStatementScreen } from '@/app/billing/NewStatementScreen'
import { PayoutSettingsScreen } from '@/app/billing/PayoutSettingsScreen'
import { UtilitySplitScreen } from '@/app/billing/UtilitySplitScreen'
import { utilityFormSchema } from '@/lib/billing/utilityForm'
import { useFormDraftStore } from '@/lib/stores/formDrafts'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord } from '../support/users'
import { leaseBilling, managedBill } from './fixtures'

const SCHEDULE_URL = '/leases/lease-1/billing-schedule'
const BILLS_URL = '/leases/lease-1/bills'
const leaseOptions = { params: { leaseId: 'lease-1' }, user: landlord }

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

describe('a new statement', () => {
  beforeEach(async () => {
    mockApi.onGet(SCHEDULE_URL).reply(200, leaseBilling)
    mockApi.onPost(BILLS_URL).reply(200, managedBill)
    await renderScreen(NewStatementScreen, leaseOptions)
    await typeText('Item 1', 'Rent')
    await typeText('Amount 1', 'PHP 5,000.00')
  })

  test('a discount is sent as a negative amount', async () => {
    await pressButton('Discount')
    await typeText('Discount 2', '250')

    await pressButton('Send bill')

    const items = [
      { label: 'Rent', amountPhp: 5000 },
      { label: 'Discount', amountPhp: -250 }
    ]
    await waitFor(() => expect(getRequestBodies('post', BILLS_URL)).toMatchObject([{ items }]))
  })

  test('a discount that cancels the total is refused', async () => {
    await pressButton('Discount')
    await typeText('Discount 2', '5000')

    await pressButton('Send bill')

    expect(await screen.findByText('The total must be more than ₱0')).toBeOnTheScreen()
  })

  test('centavos are refused', async () => {
    await typeText('Amount 1', '5,000.50')

    await pressButton('Send bill')

    expect(await screen.findByText('Enter whole pesos')).toBeOnTheScreen()
  })

  test('a retry after a lost response repeats the idempotency key', async () => {
    mockApi.onPost(BILLS_URL).timeout()
    await pressButton('Send bill')
    await screen.findByText('No connection')

    await pressButton('Send bill')

    await waitFor(() => expect(getRequestBodies('post', BILLS_URL)).toHaveLength(2))
    const [firstBody, secondBody] = getRequestBodies('post', BILLS_URL)
    expect(firstBody).toHaveProperty('idempotencyKey')
    expect(secondBody).toEqual(firstBody)
  })
})

test("editing starts from the bill's items", async () => {
  mockApi.onGet('/bills/bill-1').reply(200, managedBill)

  await renderScreen(EditBillScreen, { params: { billId: 'bill-1' }, user: landlord })

  expect(await screen.findByLabelText('Amount 1')).toHaveDisplayValue('₱4,850')
})

test("a new schedule has the lease's rent and the move-in bill filled in", async () => {
  mockApi.onGet(SCHEDULE_URL).reply(200, leaseBilling)
  mockApi.onPut(SCHEDULE_URL).reply(200, leaseBilling)
  await renderScreen(BillingScheduleScreen, leaseOptions)

  await pressButton('Start billing')

  await waitFor(() =>
    expect(getRequestBodies('put', SCHEDULE_URL)).toEqual([
      { items: [{ label: 'Rent', amountPhp: 5000 }], reminderDays: [3], includeMoveInBill: true }
    ])
  )
})

test('a tenant who has not signed cannot be chosen', async () => {
  const lease = {
    id: 'lease-1',
    status: 'invited',
    tenant: { name: 'Enzo' },
    property: { title: 'Dorm' }
  }
  mockApi.onGet('/workspaces/workspace-1/tenants').reply(200, createPage([lease]))

  await renderScreen(ChooseBilledTenantScreen, {
    params: { nextScreen: 'NewStatement' },
    user: landlord
  })

  expect(await screen.findByText('Unsigned · Dorm')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Enzo/ })).toBeNull()
})

describe('a utility split', () => {
  test('each missing meter value and the listing are required', async () => {
    await renderScreen(UtilitySplitScreen, { user: landlord })

    await pressButton('Review split')

    await waitFor(() => expect(screen.getAllByText('This is required')).toHaveLength(4))
  })

  test('typed readings are restored when the form opens again', async () => {
    await renderScreen(UtilitySplitScreen, { user: landlord })
    await typeText('Current reading', '441')
    await waitFor(() =>
      expect(useFormDraftStore.getState().valuesByKey).toHaveProperty('utility-split:workspace-1')
    )
    screen.unmount()

    await renderScreen(UtilitySplitScreen, { user: landlord })

    expect(await screen.findByLabelText('Current reading')).toHaveDisplayValue('441')
  })

  test.each([
    ['01234', 1234],
    ['1,234.5', 1234.5],
    ['₱11.85', 11.85],
    ['.5', 0.5],
    ['11,85', undefined]
  ])('the typed number %s is %s', (text, expected) => {
    const result = utilityFormSchema.options[0].shape.meter.shape.ratePhp.safeParse(text)

    expect(result.data).toBe(expected)
  })
})

test('a viewer reads the merchant reference and cannot change it', async () => {
  const account = { merchantReference: 'reyes-1', isOnlinePaymentAvailable: true }
  mockApi.onGet('/workspaces/workspace-1/payout-account').reply(200, account)

  await renderScreen(PayoutSettingsScreen, { user: createStaff('viewer') })

  expect(await screen.findByText('reyes-1')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})
