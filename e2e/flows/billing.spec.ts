import { readFile } from 'node:fs/promises'

import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import {
  createBill,
  createTenancy,
  getBill,
  sendWebhook,
  type Tenancy
} from '../../server/test/support/billing.ts'
import type { LaunchedServer } from '../../server/test/support/launchServer.ts'
import { expect, test } from '../support/test.ts'

const today = toManilaDate(new Date())
const dueDate = addDays(today, 5)

function createCurrentTenancy(server: LaunchedServer): Promise<Tenancy> {
  return createTenancy(server, { startDate: today, endDate: addDays(today, 364) })
}

function getLastProviderRef(server: LaunchedServer): { providerRef: string } {
  return { providerRef: String([...server.fakePaymentGateway.requests.keys()].at(-1)) }
}

test('check 9: a ₱5,000 bill paid by QR is paid and listed once the webhook arrives', async ({
  app,
  server
}) => {
  const tenancy = await createCurrentTenancy(server)
  const bill = await createBill(tenancy, 5000, { dueDate })
  await app.open({ user: tenancy.tenant })
  await app.press('My Rentals')
  await app.press('Pay now')
  await app.expectText(/Waiting for payment/)
  expect((await getBill(tenancy, bill.id)).status).toBe('pending')

  await sendWebhook(server, getLastProviderRef(server))

  await app.expectText('Payment confirmed')
  expect((await getBill(tenancy, bill.id)).status).toBe('paid')
  await app.press('Done')
  await app.press('See all')
  await app.expectText('Paid online')
  await app.expectText(/· QR Ph/)
  await app.expectText('₱5,000')
})

test('Save QR code saves a PNG', async ({ app, page, server }) => {
  const tenancy = await createCurrentTenancy(server)
  const bill = await createBill(tenancy, 5000, { dueDate })
  await app.open({ user: tenancy.tenant, link: `/bills/${bill.id}/pay` })
  await app.expectText(/Waiting for payment/)

  const download = page.waitForEvent('download')
  await app.press('Save QR code')

  const bytes = await readFile(await (await download).path())
  expect(bytes.subarray(1, 4).toString()).toBe('PNG')
})

test('a failed wallet payment can be retried and paid', async ({ app, page, server }) => {
  const tenancy = await createCurrentTenancy(server)
  const bill = await createBill(tenancy, 5000, { dueDate })
  await app.open({ user: tenancy.tenant, link: `/bills/${bill.id}/pay` })
  await app.expectText(/Waiting for payment/)
  await app.press('Mobile wallet')

  async function visitWallet(appButton: string, walletButton: string): Promise<void> {
    const popup = page.waitForEvent('popup')
    await app.press(appButton)
    const wallet = await popup
    await wallet.getByRole('button', { name: walletButton }).click()
    await expect(wallet.getByRole('link', { name: 'Return to Pugad' })).toBeVisible()
    await wallet.close()
  }

  await visitWallet('Open wallet', 'Fail')
  await app.expectText("Payment didn't go through")
  await visitWallet('Try again', 'Pay')

  await app.expectText('Payment confirmed')
})

test('the dashboard exports its bills as CSV', async ({ app, page, server }) => {
  const tenancy = await createCurrentTenancy(server)
  await createBill(tenancy, 5000, { dueDate })
  await app.open({ user: tenancy.landlord, mode: 'managing' })
  await app.press('Billing')
  await app.press('More options')

  const download = page.waitForEvent('download')
  await app.press('Export all bills as CSV')

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Rent ₱5,000')
})
