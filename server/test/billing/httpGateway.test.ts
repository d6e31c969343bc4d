import { createHmac, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import express, { type Request, type Response } from 'express'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'

import { createDevelopmentConfig } from '../../dev/config.ts'
import { createHttpGateway, createPaymentGateway } from '../../src/adapters/paymentGateway.ts'
import { createBill, createTenancy, getBill, startPayment } from '../support/billing.ts'
import { startTestServer } from '../support/testServer.ts'

const SECRET_BYTES = randomBytes(24)

let lastRequest: Request | undefined
let respond: (response: Response) => void

const provider = express()
  .post('/payments', express.json(), (request, response) => {
    lastRequest = request
    respond(response)
  })
  .listen(0, '127.0.0.1')
await once(provider, 'listening')

const paymentGateway = createHttpGateway({
  url: `http://127.0.0.1:${(provider.address() as AddressInfo).port}`,
  apiKey: 'test-key',
  webhookSecret: `whsec_${SECRET_BYTES.toString('base64')}`,
  timeoutMs: 3000
})
const server = await startTestServer({ dependencies: { paymentGateway } })
const tenancy = await createTenancy(server)
const payoutPath = `/workspaces/${tenancy.landlord.workspaceId}/payout-account`
await tenancy.landlord.api.put(payoutPath, { merchantReference: 'merchant-1' }).expect(200)

beforeEach(() => {
  respond = (response) =>
    response.json({ providerRef: randomBytes(8).toString('hex'), qrPayload: '000201' })
})

afterAll(() => {
  provider.closeAllConnections()
  provider.close()
})

describe('creating a payment', () => {
  test('the provider receives the key, amount and merchant reference', async () => {
    const payment = await startPayment(tenancy, (await createBill(tenancy)).id)

    expect(lastRequest?.headers).toMatchObject({
      authorization: 'Bearer test-key',
      'idempotency-key': payment.id
    })
    expect(lastRequest?.body).toMatchObject({
      amountPhp: 5000,
      merchantReference: 'merchant-1',
      expiresAt: '2027-01-11T02:30:00.000Z'
    })
  })

  test.each<[string, typeof respond]>([
    ['a timeout', () => {}],
    ['an error status', (response) => response.sendStatus(500)],
    ['a body that is not JSON', (response) => response.send('OK')],
    ['a missing URL', (response) => response.json({ providerRef: 'a' })],
    ['a URL that is not HTTPS', (response) => response.json({ providerRef: 'a', walletUrl: 'a:b' })]
  ])('%s is a 503 and leaves the bill unpaid', async (_, respondBadly) => {
    const { id } = await createBill(tenancy)
    respond = respondBadly

    await tenancy.tenant.api.post(`/bills/${id}/payments`, { method: 'wallet' }).expect(503)

    expect((await getBill(tenancy, id)).status).toBe('unpaid')
  })

  test('a workspace with no merchant reference cannot be paid online', async () => {
    const other = await createTenancy(server)
    const { id } = await createBill(other)

    const response = await other.tenant.api.post(`/bills/${id}/payments`, { method: 'qr' })

    expect(response.body.code).toBe('online_payment_not_set_up')
  })
})

describe('webhook signatures', () => {
  function signBody(body: string, ageSeconds = 0, secret = SECRET_BYTES): Record<string, string> {
    const timestamp = String(Math.floor(Date.now() / 1000) - ageSeconds)
    const digest = createHmac('sha256', secret).update(`event-1.${timestamp}.${body}`).digest()
    return {
      'webhook-id': 'event-1',
      'webhook-timestamp': timestamp,
      'webhook-signature': `v1,${digest.toString('base64')}`
    }
  }

  test.each<[string, (body: string) => Record<string, string>, number, string]>([
    ['signed', (body) => signBody(body), 200, 'paid'],
    ['unsigned', () => ({}), 401, 'pending'],
    ['altered', (body) => signBody(body.replace('succeeded', 'failed')), 401, 'pending'],
    ['stale', (body) => signBody(body, 600), 401, 'pending'],
    ['signed with another secret', (body) => signBody(body, 0, randomBytes(24)), 401, 'pending']
  ])('a success that is %s', async (_, getHeaders, expectedStatus, expectedBillStatus) => {
    const { id } = await createBill(tenancy)
    const { providerRef } = await startPayment(tenancy, id)
    const body = JSON.stringify({ providerRef, status: 'succeeded' }, null, 2)

    const response = await server.api
      .post('/webhooks/payment')
      .type('json')
      .set(getHeaders(body))
      .send(body)

    expect(response.status).toBe(expectedStatus)
    expect((await getBill(tenancy, id)).status).toBe(expectedBillStatus)
  })
})

test('an unconfigured gateway collects nothing and trusts no webhook', () => {
  const gateway = createPaymentGateway(createDevelopmentConfig({}))

  expect(gateway.canCollect('merchant-1')).toBe(false)
  expect(gateway.isWebhookAuthentic(Buffer.from('{}'), {})).toBe(false)
})
