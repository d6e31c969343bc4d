import { extractText } from 'unpdf'
import { afterEach, describe, expect, test, vi } from 'vitest'

import { MINUTE_MS, toInstant } from '../../src/rules/calendar.ts'
import {
  createBill,
  createTenancy,
  getBill,
  getDashboard,
  listBills,
  listTransactions,
  payBill,
  sendWebhook,
  startPayment
} from '../support/billing.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

afterEach(() => {
  vi.restoreAllMocks()
})

async function createUnpaidBill(tenantName?: string) {
  const tenancy = await createTenancy(server, {}, tenantName)
  return { tenancy, billId: (await createBill(tenancy)).id }
}

async function expirePayments(): Promise<void> {
  server.clock.advance(30 * MINUTE_MS)
  await server.runJob('expire-pending-payments')
}

describe('starting a payment', () => {
  test('the bill is pending, not paid', async () => {
    const { tenancy, billId } = await createUnpaidBill()

    await startPayment(tenancy, billId)

    expect((await getBill(tenancy, billId)).status).toBe('pending')
  })

  test('20 concurrent requests make one payment and one gateway call', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    const createPayment = vi.spyOn(server.fakePaymentGateway, 'createPayment')

    const payments = await Promise.all(
      Array.from({ length: 20 }, () => startPayment(tenancy, billId))
    )

    expect(new Set(payments.map(({ providerRef }) => providerRef)).size).toBe(1)
    expect(createPayment).toHaveBeenCalledTimes(1)
  })

  test('choosing the other method expires the open payment', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    await startPayment(tenancy, billId, 'qr')

    await startPayment(tenancy, billId, 'wallet')

    expect((await getBill(tenancy, billId)).payments).toMatchObject([
      { method: 'wallet', status: 'initiated' },
      { method: 'qr', status: 'failed', failureReason: 'expired' }
    ])
  })

  test('paying a paid bill is a 409', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    await payBill(server, tenancy, billId)

    const response = await tenancy.tenant.api.post(`/bills/${billId}/payments`, { method: 'qr' })

    expect([response.status, response.body.code]).toEqual([409, 'bill_already_paid'])
  })

  test('a gateway timeout leaves the bill payable', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    vi.spyOn(server.fakePaymentGateway, 'createPayment').mockRejectedValueOnce(
      new DOMException('The operation timed out', 'TimeoutError')
    )

    await tenancy.tenant.api.post(`/bills/${billId}/payments`, { method: 'qr' }).expect(503)

    expect(await getBill(tenancy, billId)).toMatchObject({ status: 'unpaid', payments: [] })
    expect((await startPayment(tenancy, billId)).status).toBe('initiated')
  })
})

describe('expiry', () => {
  test('a pending bill reverts to unpaid at 30 minutes, before the job runs', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    await startPayment(tenancy, billId)

    server.clock.advance(30 * MINUTE_MS - 1)
    const statusBefore = (await getBill(tenancy, billId)).status
    server.clock.advance(1)
    const statusAfter = (await getBill(tenancy, billId)).status

    expect([statusBefore, statusAfter]).toEqual(['pending', 'unpaid'])
  })

  test('a pending bill that is past due reverts to overdue', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    server.clock.set(toInstant('2027-03-05', '23:45'))
    await startPayment(tenancy, billId)

    await expirePayments()

    expect((await getBill(tenancy, billId)).status).toBe('overdue')
  })

  test('a success after expiry pays the bill', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    const payment = await startPayment(tenancy, billId)
    await expirePayments()

    await sendWebhook(server, payment)

    expect((await getBill(tenancy, billId)).status).toBe('paid')
  })
})

describe('webhooks', () => {
  test.each([
    ['succeeded', 'succeeded', 'failed'],
    ['succeeded', 'failed', 'succeeded'],
    ['failed', 'succeeded', 'succeeded']
  ] as const)('%s, %s, %s pays once with one transaction', async (...statuses) => {
    const { tenancy, billId } = await createUnpaidBill()
    const payment = await startPayment(tenancy, billId)

    for (const status of statuses) await sendWebhook(server, payment, status)

    expect((await getBill(tenancy, billId)).status).toBe('paid')
    expect(await listTransactions(tenancy)).toMatchObject([
      { status: 'succeeded', amountPhp: 5000, refundRequired: false }
    ])
  })

  test('concurrent duplicates notify the landlord once', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    const payment = await startPayment(tenancy, billId)

    await Promise.all(Array.from({ length: 10 }, () => sendWebhook(server, payment)))

    const notifications = await listNotifications(server, tenancy.landlord.id)
    expect(notifications.filter(({ path }) => path === `/bills/${billId}`)).toMatchObject([
      { body: 'Bea Santos paid ₱5,000.' }
    ])
  })

  test('a failure returns the bill to unpaid', async () => {
    const { tenancy, billId } = await createUnpaidBill()

    await sendWebhook(server, await startPayment(tenancy, billId), 'failed')

    expect(await getBill(tenancy, billId)).toMatchObject({
      status: 'unpaid',
      payments: [{ status: 'failed', failureReason: 'declined' }]
    })
  })

  test("an old payment's failure leaves the newer payment open", async () => {
    const { tenancy, billId } = await createUnpaidBill()
    const oldPayment = await startPayment(tenancy, billId, 'qr')
    await startPayment(tenancy, billId, 'wallet')

    await sendWebhook(server, oldPayment, 'failed')

    expect((await getBill(tenancy, billId)).status).toBe('pending')
  })

  test("paying January's bill in March pays only that bill", async () => {
    const { tenancy } = await createUnpaidBill()
    const januaryBill = await createBill(tenancy, 5000, { dueDate: '2027-01-05' })
    server.clock.set(toInstant('2027-03-01'))

    await payBill(server, tenancy, januaryBill.id)

    expect((await listBills(tenancy)).map(({ status }) => status)).toEqual(['paid', 'unpaid'])
  })

  test.each([
    [{ providerRef: 'unknown', status: 'succeeded' }, 404],
    [{ providerRef: 'unknown', status: 'paid' }, 400],
    [undefined, 400]
  ])('a webhook of %j is a %i', async (body, expectedStatus) => {
    expect((await server.api.post('/webhooks/payment', body)).status).toBe(expectedStatus)
  })
})

describe('money that arrives for a closed bill', () => {
  async function payTwice() {
    const { tenancy, billId } = await createUnpaidBill()
    const paymentA = await startPayment(tenancy, billId)
    await expirePayments()
    const paymentB = await startPayment(tenancy, billId)
    await sendWebhook(server, paymentB)
    await sendWebhook(server, paymentA)
    return { tenancy, paymentA, paymentB }
  }

  test('A expires, B pays, then A succeeds: both are recorded and A needs a refund', async () => {
    const { tenancy, paymentA, paymentB } = await payTwice()

    expect(await listTransactions(tenancy)).toMatchObject([
      { id: paymentB.id, status: 'succeeded', refundRequired: false },
      { id: paymentA.id, status: 'succeeded', refundRequired: true }
    ])
  })

  test('the collected total excludes it', async () => {
    const { tenancy } = await payTwice()

    expect(await getDashboard(tenancy, '2027-03')).toMatchObject({
      collectedPhp: 5000,
      refundRequiredPhp: 5000
    })
  })

  test('recording the refund clears it from the dashboard', async () => {
    const { tenancy, paymentA } = await payTwice()

    await tenancy.landlord.api.post(`/payments/${paymentA.id}/refund`).expect(200)

    expect((await getDashboard(tenancy, '2027-03')).refundRequiredPhp).toBe(0)
  })

  test('a void bill stays void', async () => {
    const { tenancy, billId } = await createUnpaidBill()
    const payment = await startPayment(tenancy, billId)
    await expirePayments()
    await tenancy.landlord.api.post(`/bills/${billId}/void`).expect(200)

    await sendWebhook(server, payment)

    expect(await getBill(tenancy, billId)).toMatchObject({
      status: 'void',
      payments: [{ status: 'succeeded', refundRequired: true }]
    })
  })
})

describe('the acknowledgement', () => {
  test('it names the payer, amount and reference', async () => {
    const { tenancy, billId } = await createUnpaidBill('Niña Dela Peña 🌸')
    const payment = await startPayment(tenancy, billId)
    await sendWebhook(server, payment)

    const response = await tenancy.tenant.api.get(`/bills/${billId}/acknowledgement`).expect(200)

    const { text } = await extractText(new Uint8Array(response.body), { mergePages: true })
    for (const expected of ['Payment acknowledgement', 'Niña Dela Peña', '₱5,000']) {
      expect(text).toContain(expected)
    }
    expect(text).toContain(payment.providerRef)
  })

  test('an unpaid bill has none', async () => {
    const { tenancy, billId } = await createUnpaidBill()

    const response = await tenancy.tenant.api.get(`/bills/${billId}/acknowledgement`)

    expect(response.body.code).toBe('bill_not_paid')
  })
})
