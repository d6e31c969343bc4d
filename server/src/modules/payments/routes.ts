import { commonErrors, parseInput } from '../../http/errors.ts'
import { idParams } from '../../http/fields.ts'
import { createPageSchema } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import { DOCUMENT_LIMIT } from '../billing/rateLimits.ts'
import { requirePermission } from '../workspaces/service.ts'
import { renderAcknowledgement } from './acknowledgement.ts'
import { startPayment } from './checkout.ts'
import { paymentErrors } from './errors.ts'
import { listTransactions } from './history.ts'
import { recordRefund } from './refunds.ts'
import * as schemas from './schemas.ts'
import { applyPaymentEvent } from './settlement.ts'

const PAYMENT_LIMIT: RateLimit = { name: 'payment', maxCount: 60, windowMs: HOUR_MS }

function parseJson(rawBody: Buffer): unknown {
  try {
    return JSON.parse(rawBody.toString())
  } catch {
    throw commonErrors.malformed_request()
  }
}

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/bills/{id}/payments',
    summary: 'Starts a payment, or returns the open one for the same method',
    access: 'user',
    params: idParams,
    body: schemas.paymentBody,
    response: schemas.checkoutSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, PAYMENT_LIMIT, user.id)
      return startPayment(context, user.id, params.id, body.method)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/webhooks/payment',
    summary: "Receives a payment's outcome from the gateway",
    access: 'public',
    body: schemas.webhookBody,
    bodyFormat: 'raw',
    handle: async ({ context, request }) => {
      const rawBody: Buffer = request.body ?? Buffer.alloc(0)
      if (!context.paymentGateway.isWebhookAuthentic(rawBody, request.headers)) {
        throw paymentErrors.invalid_webhook_signature()
      }
      await applyPaymentEvent(context, parseInput(schemas.webhookBody, parseJson(rawBody)))
    }
  }),
  defineRoute({
    method: 'get',
    path: '/me/payments',
    summary: "The caller's payments, newest first",
    access: 'user',
    query: schemas.paymentListQuery,
    response: createPageSchema(schemas.transactionSchema),
    handle: ({ context, user, query }) =>
      listTransactions(context, { column: 'tenant_id', id: user.id }, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/payments',
    summary: 'The payments made to a workspace, newest first',
    access: 'user',
    params: idParams,
    query: schemas.paymentListQuery,
    response: createPageSchema(schemas.transactionSchema),
    handle: async ({ context, user, params, query }) => {
      await requirePermission(context, user.id, params.id, 'readAll')
      return listTransactions(context, { column: 'workspace_id', id: params.id }, query)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/payments/{id}/refund',
    summary: 'Records that the landlord returned a payment marked `refundRequired`',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => recordRefund(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/bills/{id}/acknowledgement',
    summary: "A paid bill's payment acknowledgement",
    access: 'user',
    params: idParams,
    responseContentType: 'application/pdf',
    handle: async ({ context, user, params, response }) => {
      await consumeRateLimit(context, DOCUMENT_LIMIT, user.id)
      response.type('pdf').send(await renderAcknowledgement(context, user.id, params.id))
    }
  })
]
