import { z } from 'zod'

import { dateOutput, idOutput, instantOutput } from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import { BILL_KINDS, PAYMENT_METHODS } from '../../rules/billing.ts'
import { lineItemSchema } from '../billing/lineItemSchema.ts'

export const paymentBody = z.object({ method: z.enum(PAYMENT_METHODS) })

export const webhookBody = z.object({
  providerRef: z.string().min(1).max(128),
  status: z.enum(['succeeded', 'failed'])
})

export const paymentListQuery = pageQuery.extend({
  filter: z.enum(['all', 'succeeded', 'failed', 'refund_required']).default('all')
})

export const paymentSchema = z
  .object({
    id: idOutput,
    billId: idOutput,
    method: z.enum(PAYMENT_METHODS),
    amountPhp: z.number(),
    providerRef: z.string(),
    status: z.enum(['initiated', 'succeeded', 'failed']),
    failureReason: z.enum(['declined', 'expired']).nullable(),
    /** The bill was already paid or void when the money arrived, or is now outside its lease. */
    refundRequired: z.boolean(),
    refundedAt: instantOutput.nullable(),
    expiresAt: instantOutput,
    paidAt: instantOutput.nullable(),
    createdAt: instantOutput
  })
  .meta({ id: 'Payment' })

export const checkoutSchema = paymentSchema
  .extend({
    qrPayload: z.string().nullable(),
    walletUrl: z.string().nullable(),
    /** Lets the app count down without trusting the phone's clock. */
    remainingMs: z.number()
  })
  .meta({ id: 'Checkout' })

export const transactionSchema = paymentSchema
  .extend({
    billKind: z.enum(BILL_KINDS),
    billDueDate: dateOutput,
    billItems: z.array(lineItemSchema),
    tenantName: z.string()
  })
  .meta({ id: 'Transaction' })

export type WebhookBody = z.output<typeof webhookBody>
export type PaymentListQuery = z.output<typeof paymentListQuery>
export type Payment = z.output<typeof paymentSchema>
export type Checkout = z.output<typeof checkoutSchema>
export type Transaction = z.output<typeof transactionSchema>
