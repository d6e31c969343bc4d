import { z } from 'zod'

import { dateInput, dateOutput, idOutput, pesosInput } from '../../http/fields.ts'
import { countDaysBetween } from '../../rules/calendar.ts'
import {
  MAX_METER_READING,
  MAX_RATE_PHP,
  MAX_UTILITY_PERIOD_DAYS,
  UTILITIES
} from '../../rules/utilitySplit.ts'

const readingInput = z.number().min(0).max(MAX_METER_READING)

const meterSchema = z.object({
  previousReading: readingInput,
  currentReading: readingInput,
  ratePhp: z.number().positive().max(MAX_RATE_PHP)
})

export const utilitySplitBody = z
  .object({
    utility: z.enum(UTILITIES),
    startDate: dateInput,
    endDate: dateInput,
    dueDate: dateInput,
    meter: meterSchema
      .refine((meter) => meter.currentReading > meter.previousReading, {
        path: ['currentReading'],
        error: 'meter_reading_not_higher'
      })
      .optional(),
    totalPhp: pesosInput.optional()
  })
  .refine(
    ({ startDate, endDate }) =>
      endDate >= startDate && countDaysBetween(startDate, endDate) < MAX_UTILITY_PERIOD_DAYS,
    { path: ['endDate'], error: 'invalid_utility_period' }
  )
  .refine(({ meter, totalPhp }) => (meter === undefined) !== (totalPhp === undefined), {
    path: ['totalPhp'],
    error: 'meter_or_total_required'
  })

const calculationSchema = z.object({
  utility: z.enum(UTILITIES),
  startDate: dateOutput,
  endDate: dateOutput,
  meter: meterSchema.nullable(),
  totalPhp: z.number(),
  occupantCount: z.number(),
  /** The sum of every occupant's days. */
  totalDayCount: z.number()
})

/** The calculation behind one tenant's bill. It names no other occupant. */
export const utilityShareSchema = calculationSchema
  .extend({ dayCount: z.number(), amountPhp: z.number() })
  .meta({ id: 'UtilityShare' })

export const utilitySplitSchema = calculationSchema
  .extend({
    shares: z.array(
      z.object({
        leaseId: idOutput,
        tenantName: z.string(),
        unitLabel: z.string().nullable(),
        dayCount: z.number(),
        amountPhp: z.number()
      })
    ),
    externalOccupantCount: z.number(),
    /** The external occupants' shares, which are not billed. */
    externalAmountPhp: z.number()
  })
  .meta({ id: 'UtilitySplit' })

export type UtilitySplitBody = z.output<typeof utilitySplitBody>
export type UtilityShare = z.output<typeof utilityShareSchema>
export type UtilitySplit = z.output<typeof utilitySplitSchema>
