import { createPaymentGateway } from '../../server/src/adapters/paymentGateway.ts'
import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import {
  createBill,
  createTenancy,
  listBills,
  payBill,
  saveSchedule,
  sendWebhook,
  startPayment
} from '../../server/test/support/billing.ts'
import { createMember } from '../../server/test/support/users.ts'
import { waitForPdf } from '../support/pdf.ts'
import { test } from '../support/test.ts'

const today = toManilaDate(new Date())

test("the renter's bills and history", async ({ app, page, t }) => {
  await app.open({ user: (await app.seed()).renter })
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('billing:otherBills'))
  await app.capture('billing/my-rentals')

  await app.press(t('billing:utility.names.electricity'))
  await app.expectText(t('billing:utility.calculation'))
  await app.capture('billing/utility-bill')
  await app.press(t('actions.back'))

  await page
    .getByRole('button', { name: t('actions.seeAll') })
    .last()
    .click()
  await app.expectText(t('billing:paymentStatus.succeeded'))
  await app.capture('billing/history')
  await app.press(t('billing:history.tabs.settled'))
  await app.expectText(t('billing:history.empty.settled'))
  await app.capture('billing/history-empty')

  await app.press(t('billing:history.tabs.bills'))
  await app.expectText(t('billing:status.paid'))
  await app.capture('billing/history-bills')
})

test('pay', async ({ app, page, server, t }) => {
  const tenancy = await createTenancy(server, { startDate: today, endDate: addDays(today, 364) })
  const items = [
    { label: 'Rent', amountPhp: 3800 },
    { label: 'Electricity', amountPhp: 462 },
    { label: 'Water', amountPhp: 150 }
  ]
  const bill = await createBill(tenancy, 0, { items, dueDate: addDays(today, -3) })
  const waitingText = t('billing:pay.waiting', { time: '|' }).split('|')[0] ?? ''
  await app.open({ user: tenancy.tenant, link: `/bills/${bill.id}`, deny: ['photos'] })
  await app.expectText(t('billing:payNow'))
  await app.capture('billing/bill-overdue')

  await page.route(
    '**/payments',
    (route) => route.fulfill({ status: 503, json: { code: 'payment_gateway_unavailable' } }),
    { times: 1 }
  )
  await app.press(t('billing:payNow'))
  await app.expectText(t('billing:pay.startFailed'))
  await app.capture('billing/pay-gateway-down')

  await app.press(t('billing:pay.tryAgain'))
  await app.expectText(waitingText)
  await app.capture('billing/pay-qr')
  await app.press(t('billing:pay.saveQr'))
  await app.expectText(t('billing:pay.photosDenied'))
  await app.capture('billing/pay-photos-denied')

  await sendWebhook(server, await startPayment(tenancy, bill.id), 'failed')
  await app.expectText(t('billing:pay.declined.message'))
  await app.capture('billing/pay-failed')

  await app.press(t('billing:pay.tryAgain'))
  await app.expectText(waitingText)
  const expiredPayment = await startPayment(tenancy, bill.id)
  await server.context.db.execute('UPDATE payments SET expires_at = created_at')
  await server.runJob('expire-pending-payments')
  await app.expectText(t('billing:pay.expired.title'))
  await app.capture('billing/pay-expired')

  await app.press(t('billing:methods.wallet'))
  await app.capture('billing/pay-wallet')

  await payBill(server, tenancy, bill.id)
  await app.expectText(t('billing:pay.reference'))
  await app.capture('billing/pay-confirmed')

  await sendWebhook(server, expiredPayment)
  await app.open({ user: tenancy.landlord, mode: 'managing', link: `/bills/${bill.id}` })
  await app.expectText(t('billing:refund.record'))
  await app.capture('billing/bill-refund-due')
})

test('the dashboard and its tools', async ({ app, t }) => {
  await app.open({ user: (await app.seed()).landlord, mode: 'managing' })
  await app.press(t('tabs.Billing'))
  await app.expectText(t('billing:dashboard.chartTitle'))
  await app.capture('billing/dashboard')

  await app.press(t('billing:dashboard.chooseMonth'))
  await app.capture('billing/month-menu')
  await app.press(t('actions.close'))

  await app.press(t('actions.more'))
  await app.press(t('billing:transactions'))
  await app.expectText(t('billing:methods.qr'))
  await app.capture('billing/workspace-history')
  await app.press(t('actions.back'))

  await app.press(t('actions.more'))
  await app.capture('billing/dashboard-menu')
  await app.press(t('billing:payout.title'))
  await app.expectText(t('billing:payout.active'))
  await app.capture('billing/payout')
  await app.press(t('actions.back'))

  await app.press('Paolo Garcia')
  await app.press(t('billing:close.settled_outside.action'))
  await app.capture('billing/settle-outside')
  await app.press(t('billing:close.settled_outside.confirm'))
  await app.expectText(t('billing:bill.nothingToPay'))
  await app.capture('billing/bill-settled')
  await app.press(t('actions.back'))

  await app.press(t('billing:dashboard.create'))
  await app.press(t('billing:utility.title'))
  await app.press(t('billing:utility.review'))
  await app.expectText(t('errors.required'))
  await app.capture('billing/utility-errors')
  await app.press(t('billing:utility.names.water'))
  await app.press(t('billing:bill.listing') + ':')
  await app.press("Ladies' bedspace")
  await app.fill(t('billing:utility.previousReading'), '0412.5')
  await app.fill(t('billing:utility.currentReading'), '441')
  await app.fill(t('billing:utility.rate', { unit: 'm³' }), '₱48.20')
  await app.capture('billing/utility-form')
  await app.press(t('billing:utility.review'))
  await app.expectText(t('billing:utility.usage'))
  await app.capture('billing/utility-review')
})

test('statements and schedules', async ({ app, server, t }) => {
  const terms = { startDate: addDays(today, 7), endDate: addDays(today, 371) }
  const tenancy = await createTenancy(server, terms, 'Ma. Niña Concepcion Dela Peña-Villanueva')
  await app.open({ user: tenancy.landlord, mode: 'managing' })
  await app.press(t('tabs.Billing'))
  await app.expectText(t('billing:dashboard.emptyTitle'))
  await app.capture('billing/dashboard-empty')

  await app.press(t('billing:dashboard.create'))
  await app.capture('billing/create-menu')
  await app.press(t('billing:schedule.setUp'))
  await app.expectText('Ma. Niña')
  await app.capture('billing/choose-tenant')
  await app.press('Ma. Niña')
  await app.expectText(t('billing:schedule.moveIn'))
  await app.capture('billing/schedule-new')
  await app.press(t('billing:schedule.start'))

  await app.press(t('billing:dashboard.create'))
  await app.press(t('billing:statement.new'))
  await app.press('Ma. Niña')
  await app.press(t('billing:statement.send'))
  await app.expectText(t('errors.required'))
  await app.capture('billing/statement-errors')
  await app.fill(t('billing:items.label', { number: 1 }), 'Annual rent')
  await app.fill(t('billing:items.amount', { number: 1 }), '1255000')
  await app.press(t('billing:items.presets.discount'))
  await app.fill(t('billing:items.discountAmount', { number: 2 }), '5000')
  await app.capture('billing/statement')
  await app.press(t('billing:statement.send'))
  await app.expectText(t('billing:bill.details'))
  await app.press(t('actions.more'))
  await app.capture('billing/bill-menu')

  await app.press(t('billing:bill.edit'))
  await app.expectText(t('billing:reminders.hint'))
  await app.capture('billing/bill-edit')

  await app.press(t('actions.close'))
  await app.press(t('actions.more'))
  await app.press(t('billing:bill.viewLease'))
  await app.press(t('billing:schedule.monthlyAmount', { amount: '₱5,000' }))
  await app.expectText(t('billing:schedule.futureOnly'))
  await app.capture('billing/schedule-edit')
  await app.press(t('actions.close'))
  await app.capture('billing/lease-section')

  await app.restart()
  await app.press(t('tabs.Billing'))
  await app.expectText('₱1,250,000')
  await app.capture('billing/dashboard-large-amount')
})

test('pending, paid and void bills', async ({ app, page, server, t }) => {
  const tenancy = await createTenancy(server, { startDate: today, endDate: addDays(today, 364) })
  const dueDate = addDays(today, 5)
  const bill = await createBill(tenancy, 5000, { dueDate })
  await startPayment(tenancy, bill.id)
  await app.open({ user: tenancy.tenant, link: `/bills/${bill.id}` })
  await app.expectText(t('billing:bill.pendingNotice'))
  await app.capture('billing/bill-pending')

  await payBill(server, tenancy, bill.id)
  await app.press(t('billing:bill.acknowledgement'))
  await waitForPdf(page)
  await app.capture('billing/acknowledgement')

  const mistakenBill = await createBill(tenancy, 5200, { dueDate })
  await app.open({ user: tenancy.landlord, mode: 'managing', link: `/bills/${mistakenBill.id}` })
  await app.expectText(t('billing:bill.details'))
  await app.press(t('actions.more'))
  await app.press(t('billing:close.cancelled.action'))
  await app.capture('billing/void')
  await page.getByRole('dialog').getByRole('button').last().click()
  await app.expectText(t('billing:bill.reissue'))
  await app.capture('billing/bill-void')
})

test('refunds after a lease is cancelled', async ({ app, server, t }) => {
  const terms = { startDate: addDays(today, 7), endDate: addDays(today, 371), unitLabel: 'Bed 4B' }
  const tenancy = await createTenancy(server, terms)
  const { landlord, tenant, lease } = tenancy
  await saveSchedule(tenancy, { includeMoveInBill: true })
  const [moveInBill] = await listBills(tenancy)
  await payBill(server, tenancy, moveInBill.id)
  const items = [{ label: 'Key deposit', amountPhp: 500 }]
  const cashBill = await createBill(tenancy, 0, { items, dueDate: today })
  await landlord.api.post(`/bills/${cashBill.id}/void`, { reason: 'settled_outside' })

  await app.open({ user: landlord, mode: 'managing', link: `/leases/${lease.id}` })
  await app.press(t('leases:lease.manage'))
  await app.press(t('leases:cancel.action'))
  await app.expectText(t('leases:cancel.title'))
  await app.capture('billing/cancel-lease')
  await app.press(t('leases:cancel.action'))
  await app.expectText(t('leases:notices.cancelled'))
  await app.capture('billing/lease-cancelled')

  await app.open({ user: tenant })
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('billing:paymentStatus.refundDue'))
  await app.capture('billing/my-rentals-refund')
  await app.press('Key deposit')
  await app.expectText(t('billing:refund.settledOutsideLease'))
  await app.capture('billing/bill-settled-outside-lease')

  await app.open({ user: landlord, mode: 'managing' })
  await app.press(t('tabs.Billing'))
  await app.expectText(t('billing:dashboard.review'))
  await app.capture('billing/dashboard-refund')
  await app.press(t('billing:dashboard.review'))
  await app.expectText(t('billing:methods.qr'))
  await app.capture('billing/refunds')
  await app.press(tenant.name)
  await app.expectText(t('billing:refund.outsideLease'))
  await app.capture('billing/bill-outside-lease')
  await app.press(t('billing:refund.record'))
  await app.expectText(t('billing:refund.confirmMessage'))
  await app.capture('billing/refund-confirm')
  await app.press(t('billing:refund.record'))
  await app.expectText(t('billing:paymentStatus.refunded'))
  await app.capture('billing/bill-refunded')
})

test('a workspace with no online payment', async ({ app, server, t }) => {
  // With no gateway address configured, no workspace can collect.
  Object.assign(server.context.paymentGateway, createPaymentGateway(server.context.config))
  const tenancy = await createTenancy(server, { startDate: today, endDate: addDays(today, 364) })
  const bill = await createBill(tenancy, 5000, { dueDate: addDays(today, 5) })
  await app.open({ user: tenancy.tenant, link: `/bills/${bill.id}` })
  await app.expectText(t('billing:bill.offlineOnly'))
  await app.capture('billing/bill-no-online-payment')

  await app.open({ user: tenancy.landlord, mode: 'managing' })
  await app.press(t('tabs.Billing'))
  await app.expectText(t('billing:dashboard.payoutMissing'))
  await app.capture('billing/dashboard-no-payout')
  await app.press(t('billing:dashboard.setUp'))
  await app.fill(t('billing:payout.reference'), 'BDO 0012 3456')
  await app.press(t('actions.save'))
  await app.expectText(t('billing:errors.invalid_merchant_reference'))
  await app.capture('billing/payout-invalid')

  const viewer = await createMember(server, tenancy.landlord.workspaceId, 'viewer')
  await app.open({ user: viewer, mode: 'managing', link: `/leases/${tenancy.lease.id}` })
  await app.expectText(t('billing:status.unpaid'))
  await app.capture('billing/lease-viewer')
  await app.press(t('actions.back'))
  await app.press(t('tabs.Billing'))
  await app.press(t('actions.more'))
  await app.press(t('billing:payout.title'))
  await app.expectText(t('billing:payout.notSet'))
  await app.capture('billing/payout-viewer')
})
