import { randomBytes } from 'node:crypto'
import { fileURLToPath } from 'node:url'

import { Eta } from 'eta'
import express, { Router } from 'express'

import type { GatewayRequest, PaymentGateway } from '../src/adapters/paymentGateway.ts'
import type { Config } from '../src/config.ts'
import { requireFound } from '../src/http/errors.ts'
import { formatPesos } from '../src/rules/money.ts'
import { createQrPhPayload } from './qrPh.ts'

export type FakePaymentGateway = PaymentGateway & {
  router: Router
  /** Every `createPayment` call since start-up, by the `providerRef` that it returned. */
  requests: Map<string, GatewayRequest>
}

const templates = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)) })

function renderWalletPage(request: GatewayRequest, outcome?: string): string {
  return templates.render('wallet', { ...request, amount: formatPesos(request.amountPhp), outcome })
}

/** Serves a wallet page whose Pay and Fail buttons call this server's own webhook. */
function createWalletRouter(config: Config, requests: Map<string, GatewayRequest>): Router {
  const router = Router()
  router
    .route('/fake-wallet/:providerRef')
    .get(({ params }, response) => {
      response.send(renderWalletPage(requireFound(requests.get(params.providerRef))))
    })
    .post(express.urlencoded(), async ({ params: { providerRef }, body }, response) => {
      const request = requireFound(requests.get(providerRef))
      const webhookResponse = await fetch(`http://127.0.0.1:${config.PORT}/webhooks/payment`, {
        method: 'POST',
        body: JSON.stringify({ providerRef, status: body?.status })
      })
      const isPaid = webhookResponse.ok && body.status === 'succeeded'
      response.send(renderWalletPage(request, isPaid ? 'Payment sent' : 'Payment failed'))
    })
  return router
}

/** Needs no payout setting, and accepts unsigned webhooks. */
export function createFakePaymentGateway(config: Config): FakePaymentGateway {
  const requests = new Map<string, GatewayRequest>()
  return {
    requests,
    router: createWalletRouter(config, requests),
    canCollect: () => true,
    isWebhookAuthentic: () => true,
    async createPayment(request) {
      const providerRef = `TEST${randomBytes(6).toString('hex').toUpperCase()}`
      requests.set(providerRef, request)
      return request.method === 'qr'
        ? { providerRef, qrPayload: createQrPhPayload({ ...request, reference: providerRef }) }
        : {
            providerRef,
            walletUrl: new URL(`/fake-wallet/${providerRef}`, request.webhookUrl).href
          }
    }
  }
}
