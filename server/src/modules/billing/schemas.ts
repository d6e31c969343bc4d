import { z } from 'zod'

import {
  createLineInput,
  dateInput,
  dateOutput,
  idInput,
  idOutput,
  instantOutput
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  BILL_KINDS,
  BILL_STATUSES,
  BILLING_LEAD_DAYS,
  DEFAULT_REMINDER_DAYS,
  MAX_LINE_ITEM_COUNT,
  MAX_LINE_ITEM_LABEL_LENGTH,
  MAX_REMINDER_DAY,
  MAX_VOID_NOTE_LENGTH,
  MERCHANT_REFERENCE_PATTERN,
  PAYMENT_METHODS,
  REFUND_STATUSES,
  sumLineItems,
  VOID_REASONS
} from '../../rules/billing.ts'
import { MAX_AMOUNT_PHP } from '../../rules/money.ts'
import { paymentSchema } from '../payments/schemas.ts'
import { lineItemSchema } from './lineItemSchema.ts'
import { utilityShareSchema } from './utilitySchemas.ts'

const lineItemsInput = z
  .array(
    z.object({
      label: createLineInput(MAX_LINE_ITEM_LABEL_LENGTH).min(1),
      amountPhp: z
        .int('whole_pesos')
        .min(-MAX_AMOUNT_PHP, 'too_small')
        .max(MAX_AMOUNT_PHP, 'too_large')
    })
  )
  .min(1)
  .max(MAX_LINE_ITEM_COUNT)
  .refine((items) => sumLineItems(items) > 0, 'bill_total_not_positive')
  .refine((items) => sumLineItems(items) <= MAX_AMOUNT_PHP, 'bill_total_too_large')

function createReminderDaysInput(maxDay: number) {
  return z
    .array(z.int().min(0).max(maxDay))
    .max(maxDay + 1)
    .overwrite((days) => [...new Set(days)].sort((first, second) => second - first))
}

const billFields = z.object({
  items: lineItemsInput,
  dueDate: dateInput,
  reminderDays: createReminderDaysInput(MAX_REMINDER_DAY)
})

export const statementBody = billFields.extend({
  reminderDays: billFields.shape.reminderDays.default(DEFAULT_REMINDER_DAYS),
  /** Repeating a request with the same key returns the bill that the first one created. */
  idempotencyKey: idInput.optional()
})
export const billChangesBody = billFields.partial()

export const voidBody = z.object({
  reason: z.enum(VOID_REASONS).exclude(['lease_ended']).default('cancelled'),
  note: createLineInput(MAX_VOID_NOTE_LENGTH).optional()
})

export const scheduleBody = z.object({
  items: lineItemsInput,
  // A scheduled bill does not exist earlier than this, so no reminder can precede it.
  reminderDays: createReminderDaysInput(BILLING_LEAD_DAYS).default(DEFAULT_REMINDER_DAYS),
  /** This field and the next apply only when the schedule is created. */
  firstDueDate: dateInput.optional(),
  includeMoveInBill: z.boolean().default(false)
})

export const payoutAccountBody = z.object({
  merchantReference: z
    .string()
    .trim()
    .regex(MERCHANT_REFERENCE_PATTERN, 'invalid_merchant_reference')
})

export const monthQuery = z.object({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
    .optional()
})

/** `cleared` is paid or settled outside the app; `open` is `upcoming` plus `past_due`. */
export const billListQuery = pageQuery.extend({
  filter: z
    .enum(['all', 'open', 'upcoming', 'past_due', 'cleared', 'paid', 'settled', 'void'])
    .default('all')
})
export const workspaceBillListQuery = billListQuery.extend(monthQuery.shape)

export const billSummarySchema = z
  .object({
    id: idOutput,
    leaseId: idOutput,
    kind: z.enum(BILL_KINDS),
    items: z.array(lineItemSchema),
    totalPhp: z.number(),
    dueDate: dateOutput,
    status: z.enum(BILL_STATUSES),
    voidReason: z.enum(VOID_REASONS).nullable(),
    paidMethod: z.enum(PAYMENT_METHODS).nullable(),
    /** Set on a paid bill that its lease no longer covers. */
    refundStatus: z.enum(REFUND_STATUSES).nullable(),
    /** When the bill was paid or voided. */
    closedAt: instantOutput.nullable(),
    tenantName: z.string(),
    propertyTitle: z.string(),
    unitLabel: z.string().nullable()
  })
  .meta({ id: 'BillSummary' })

export const billSchema = billSummarySchema
  .extend({
    workspaceName: z.string(),
    reminderDays: z.array(z.number()),
    voidNote: z.string().nullable(),
    utilityShare: utilityShareSchema.optional(),
    /** The lease was cancelled, or now ends before this rent is due. */
    isOutsideLease: z.boolean(),
    createdAt: instantOutput,
    /** Every attempt, newest first. */
    payments: z.array(paymentSchema),
    /** The one of `payments` that paid the bill. */
    paymentId: idOutput.nullable(),
    isTenant: z.boolean(),
    isOnlinePaymentAvailable: z.boolean(),
    canManage: z.boolean(),
    canEdit: z.boolean()
  })
  .meta({ id: 'Bill' })

export const leaseBillingSchema = z
  .object({
    schedule: z
      .object({
        items: z.array(lineItemSchema),
        totalPhp: z.number(),
        reminderDays: z.array(z.number()),
        firstDueDate: dateOutput,
        nextDueDate: dateOutput.nullable(),
        /** True while the tenant's or the owner's account status stops billing. */
        isStopped: z.boolean()
      })
      .nullable(),
    /** What a new schedule would start from; null when no due date is left. */
    offer: z
      .object({
        /** Suggested, and the date that a move-in bill replaces. May be past on a new lease. */
        firstDueDate: dateOutput,
        /** Null on a renewal, and once rent has been billed on the lease. */
        moveIn: z.object({ dueDate: dateOutput, isSuggested: z.boolean() }).nullable()
      })
      .nullable(),
    tenantName: z.string(),
    propertyTitle: z.string(),
    rentPhp: z.number(),
    depositPhp: z.number(),
    dueDay: z.number(),
    endDate: dateOutput
  })
  .meta({ id: 'LeaseBilling' })

const monthTotalsSchema = z
  .object({
    month: z.string(),
    collectedPhp: z.number(),
    /** Includes `overduePhp`. */
    outstandingPhp: z.number(),
    overduePhp: z.number(),
    settledOutsidePhp: z.number(),
    paidCount: z.number()
  })
  .meta({ id: 'MonthTotals' })

export const dashboardSchema = monthTotalsSchema
  .extend({
    /** Six months, ending with `month`. */
    months: z.array(monthTotalsSchema),
    /** The remaining fields cover every month. */
    pastDueCount: z.number(),
    upcomingCount: z.number(),
    refundRequiredPhp: z.number(),
    isOnlinePaymentAvailable: z.boolean()
  })
  .meta({ id: 'BillingDashboard' })

export const payoutAccountSchema = z.object({
  merchantReference: z.string().nullable(),
  isOnlinePaymentAvailable: z.boolean()
})

export const upcomingReminderSchema = z
  .object({
    /** Equals the `localKey` of the notification that the server sends for this reminder. */
    key: z.string(),
    fireAt: instantOutput,
    title: z.string(),
    body: z.string(),
    path: z.string()
  })
  .meta({ id: 'UpcomingReminder' })

export type StatementBody = z.output<typeof statementBody>
export type BillChanges = z.output<typeof billChangesBody>
export type VoidBody = z.output<typeof voidBody>
export type ScheduleBody = z.output<typeof scheduleBody>
export type BillListQuery = z.output<typeof workspaceBillListQuery>
export type BillFilter = BillListQuery['filter']
export type BillSummary = z.output<typeof billSummarySchema>
export type Bill = z.output<typeof billSchema>
export type LeaseBilling = z.output<typeof leaseBillingSchema>
export type MonthTotals = z.output<typeof monthTotalsSchema>
export type Dashboard = z.output<typeof dashboardSchema>
export type PayoutAccount = z.output<typeof payoutAccountSchema>
export type UpcomingReminder = z.output<typeof upcomingReminderSchema>
