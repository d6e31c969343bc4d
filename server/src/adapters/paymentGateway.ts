import type { IncomingHttpHeaders } from 'node:http'

import { Webhook, WebhookVerificationError } from 'standardwebhooks'
import { z } from 'zod'

import { ConfigError, type Config } from '../config.ts'
import type { PaymentMethod } from '../rules/billing.ts'

export const GATEWAY_TIMEOUT_MS = 10_000

export type GatewayRequest = {
  paymentId: string
  method: PaymentMethod
  amountPhp: number
  merchantReference: string | null
  merchantName: string
  expiresAt: Date
  /** Where the wallet sends the payer afterwards. */
  returnUrl: string
  webhookUrl: string
}

/** `qrPayload` is set for the `qr` method, and `walletUrl` for `wallet`. */
export type GatewayPayment = { providerRef: string; qrPayload?: string; walletUrl?: string }

export type PaymentGateway = {
  /** Whether a workspace with this payout setting can be paid online. */
  canCollect: (merchantReference: string | null) => boolean
  /** Rejects on a refusal, a malformed answer or a timeout. */
  createPayment: (request: GatewayRequest) => Promise<GatewayPayment>
  isWebhookAuthentic: (rawBody: Buffer, headers: IncomingHttpHeaders) => boolean
}

type HttpGatewayOptions = { url: string; apiKey: string; webhookSecret: string; timeoutMs: number }

const providerRef = z.string().min(1).max(128)
const RESPONSE_SCHEMAS = {
  qr: z.object({ providerRef, qrPayload: z.string().min(1).max(512) }),
  wallet: z.object({ providerRef, walletUrl: z.url({ protocol: /^https$/ }).max(2048) })
}

const unconfiguredGateway: PaymentGateway = {
  canCollect: () => false,
  createPayment: () => Promise.reject(new Error('PAYMENT_GATEWAY_URL is not set')),
  isWebhookAuthentic: () => false
}

function createWebhookVerifier(webhookSecret: string): Webhook {
  try {
    return new Webhook(webhookSecret)
  } catch {
    throw new ConfigError('PAYMENT_WEBHOOK_SECRET must be base64, optionally prefixed by whsec_')
  }
}

/** Implements the contract in `docs/integrations/payments.md`. */
export function createHttpGateway(options: HttpGatewayOptions): PaymentGateway {
  const verifier = createWebhookVerifier(options.webhookSecret)
  return {
    canCollect: (merchantReference) => merchantReference !== null,

    async createPayment(request) {
      const response = await fetch(`${options.url}/payments`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${options.apiKey}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': request.paymentId
        },
        body: JSON.stringify(request),
        redirect: 'error',
        signal: AbortSignal.timeout(options.timeoutMs)
      })
      const bodyText = await response.text()
      if (!response.ok) throw new Error(`Payment gateway returned HTTP ${response.status}`)
      return RESPONSE_SCHEMAS[request.method].parse(JSON.parse(bodyText))
    },

    isWebhookAuthentic(rawBody, headers) {
      try {
        verifier.verify(rawBody, headers as Record<string, string>, { jsonParse: false })
        return true
      } catch (error) {
        if (error instanceof WebhookVerificationError) return false
        throw error
      }
    }
  }
}

export function createPaymentGateway(config: Config): PaymentGateway {
  const {
    PAYMENT_GATEWAY_URL: url,
    PAYMENT_GATEWAY_API_KEY: apiKey,
    PAYMENT_WEBHOOK_SECRET: webhookSecret
  } = config
  if (!url || !apiKey || !webhookSecret) return unconfiguredGateway
  return createHttpGateway({ url, apiKey, webhookSecret, timeoutMs: GATEWAY_TIMEOUT_MS })
}
