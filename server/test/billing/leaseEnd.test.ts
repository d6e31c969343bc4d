import { extractText } from 'unpdf'
import { describe, expect, test } from 'vitest'

import { HOUR_MS, toInstant } from '../../src/rules/calendar.ts'
import {
  createBill,
  createTenancy,
  getBill,
  getDashboard,
  listBills,
  listTransactions,
  payBill,
  saveSchedule,
  sendWebhook,
  startPayment,
  type Tenancy
} from '../support/billing.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

const REFUND_TITLE = 'A payment needs a refund'

type BilledTenancy = Tenancy & { billId: string }

async function scheduleBills(tenancy: Tenancy, fields: object): Promise<BilledTenancy> {
  await saveSchedule(tenancy, fields).expect(200)
  return { ...tenancy, billId: String((await listBills(tenancy))[0]?.id) }
}

/** On 02-26, with one rent bill of 5000 due on 03-05. */
async function createMarchRent(): Promise<BilledTenancy> {
  server.clock.set(toInstant('2027-02-26'))
  return scheduleBills(await createTenancy(server), { firstDueDate: '2027-03-05' })
}

async function createMoveInBill(startDate: string): Promise<BilledTenancy> {
  return scheduleBills(await createTenancy(server, { startDate }), { includeMoveInBill: true })
}

async function endLease({ landlord, lease }: Tenancy, endDate: string): Promise<void> {
  await landlord.api.post(`/leases/${lease.id}/early-end`, { endDate }).expect(200)
}

async function cancelLease({ landlord, lease }: Tenancy): Promise<void> {
  await landlord.api.post(`/leases/${lease.id}/cancellation`).expect(200)
}

async function countRefundNotifications(userId: string): Promise<number> {
  const notifications = await listNotifications(server, userId)
  return notifications.filter(({ title }) => title === REFUND_TITLE).length
}

describe('ending a lease early', () => {
  test('an unpaid bill due after the new end date is voided and no more are created', async () => {
    const tenancy = await createMarchRent()

    await endLease(tenancy, '2027-02-28')
    server.clock.set(toInstant('2027-03-29'))
    await server.runJob('create-scheduled-bills')

    expect(await listBills(tenancy)).toMatchObject([{ status: 'void', voidReason: 'lease_ended' }])
  })

  test('the move-in bill of a tenant who moved in stays owed', async () => {
    const tenancy = await createMoveInBill('2027-01-10')

    await endLease(tenancy, '2027-01-31')

    expect(await listBills(tenancy)).toMatchObject([{ kind: 'move_in', status: 'unpaid' }])
  })

  test('rent paid for a due date on the new last day needs no refund', async () => {
    const tenancy = await createMarchRent()
    await payBill(server, tenancy, tenancy.billId)

    await endLease(tenancy, '2027-03-05')

    expect(await listBills(tenancy)).toMatchObject([{ status: 'paid', refundStatus: null }])
  })

  test('rent settled outside the app for a later due date is marked outside the lease', async () => {
    const tenancy = await createMarchRent()
    await tenancy.landlord.api.post(`/bills/${tenancy.billId}/void`, { reason: 'settled_outside' })

    await endLease(tenancy, '2027-02-28')

    expect(await getBill(tenancy, tenancy.billId)).toMatchObject({
      voidReason: 'settled_outside',
      isOutsideLease: true
    })
  })
})

describe('rent paid for a due date after the new end date', () => {
  async function endLeaseAfterPayment(): Promise<BilledTenancy> {
    const tenancy = await createMarchRent()
    await payBill(server, tenancy, tenancy.billId)
    await endLease(tenancy, '2027-02-28')
    return tenancy
  }

  test('the bill stays paid, with a refund due', async () => {
    const tenancy = await endLeaseAfterPayment()

    expect(await listBills(tenancy)).toMatchObject([{ status: 'paid', refundStatus: 'due' }])
  })

  test("the payment stays in the tenant's history, marked for refund", async () => {
    const tenancy = await endLeaseAfterPayment()

    expect(await listTransactions(tenancy)).toMatchObject([
      { status: 'succeeded', amountPhp: 5000, refundRequired: true }
    ])
  })

  test('the dashboard moves the amount from collected to refunds', async () => {
    const tenancy = await endLeaseAfterPayment()

    expect(await getDashboard(tenancy, '2027-03')).toMatchObject({
      collectedPhp: 0,
      refundRequiredPhp: 5000
    })
  })

  test.each(['tenant', 'landlord'] as const)(
    'the %s is notified once, even if the lease is shortened again',
    async (party) => {
      const tenancy = await endLeaseAfterPayment()

      await endLease(tenancy, '2027-02-27')

      expect(await countRefundNotifications(tenancy[party].id)).toBe(1)
    }
  )

  test('recording the refund marks the bill refunded', async () => {
    const tenancy = await endLeaseAfterPayment()
    const [payment] = await listTransactions(tenancy)

    await tenancy.landlord.api.post(`/payments/${payment?.id}/refund`).expect(200)

    expect(await listBills(tenancy)).toMatchObject([{ refundStatus: 'refunded' }])
  })

  test('the acknowledgement states that the money is owed back', async () => {
    const { tenant, billId } = await endLeaseAfterPayment()

    const { body } = await tenant.api.get(`/bills/${billId}/acknowledgement`).expect(200)

    const { text } = await extractText(new Uint8Array(body), { mergePages: true })
    expect(text).toContain('Owed to the tenant')
  })

  test('the bill names the payment that paid it, and not an older attempt that arrived later', async () => {
    const tenancy = await createMarchRent()
    const latePayment = await startPayment(tenancy, tenancy.billId, 'wallet')
    const payment = await startPayment(tenancy, tenancy.billId, 'qr')
    await sendWebhook(server, payment)
    server.clock.advance(HOUR_MS)
    await sendWebhook(server, latePayment)

    await endLease(tenancy, '2027-02-28')

    expect((await getBill(tenancy, tenancy.billId)).paymentId).toBe(payment.id)
  })

  test('the CSV states that a refund is due', async () => {
    const { landlord } = await endLeaseAfterPayment()

    const { text } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/bills/export`)

    expect(text).toContain(',5000,Refund due,')
  })
})

describe('rent pending for a due date after the new end date', () => {
  async function endLeaseDuringPayment() {
    const tenancy = await createMarchRent()
    const payment = await startPayment(tenancy, tenancy.billId)
    await endLease(tenancy, '2027-02-28')
    return { tenancy, payment }
  }

  test.each([
    ['succeeded', { status: 'paid', refundStatus: 'due' }],
    ['failed', { status: 'void' }]
  ] as const)('a payment that %s leaves it %j', async (paymentStatus, expected) => {
    const { tenancy, payment } = await endLeaseDuringPayment()

    await sendWebhook(server, payment, paymentStatus)

    expect(await listBills(tenancy)).toMatchObject([expected])
  })

  test('a payment that expires leaves it void', async () => {
    const { tenancy } = await endLeaseDuringPayment()

    server.clock.advance(HOUR_MS)
    await server.runJob('expire-pending-payments')

    expect(await listBills(tenancy)).toMatchObject([{ status: 'void' }])
  })

  test('a success that races the new end date is owed back and not collected', async () => {
    const tenancy = await createMarchRent()
    const payment = await startPayment(tenancy, tenancy.billId)

    await Promise.all([endLease(tenancy, '2027-02-28'), sendWebhook(server, payment)])

    expect(await getDashboard(tenancy, '2027-03')).toMatchObject({
      collectedPhp: 0,
      outstandingPhp: 0,
      refundRequiredPhp: 5000
    })
  })
})

describe('cancelling a lease before it starts', () => {
  test('its unpaid move-in bill is voided', async () => {
    const tenancy = await createMoveInBill('2027-02-01')

    await cancelLease(tenancy)

    expect(await listBills(tenancy)).toMatchObject([{ kind: 'move_in', status: 'void' }])
  })

  test('its paid move-in bill and paid statement are both owed back', async () => {
    const tenancy = await createMoveInBill('2027-02-01')
    await payBill(server, tenancy, tenancy.billId)
    await payBill(server, tenancy, (await createBill(tenancy, 500)).id)

    await cancelLease(tenancy)

    expect((await getDashboard(tenancy, '2027-03')).refundRequiredPhp).toBe(15_500)
  })

  test('a statement issued afterwards is collected', async () => {
    const tenancy = await createMoveInBill('2027-02-01')
    await cancelLease(tenancy)

    await payBill(server, tenancy, (await createBill(tenancy, 500)).id)

    expect((await getDashboard(tenancy, '2027-03')).collectedPhp).toBe(500)
  })
})
