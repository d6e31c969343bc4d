import { z } from 'zod'

import type { ApiRequest } from '@/lib/api/types'
import { positivePesos } from '@/lib/formRules'
import {
  MAX_METER_READING,
  MAX_RATE_PHP,
  METER_DECIMAL_COUNT,
  UTILITIES
} from '@/server/src/rules/utilitySplit'

const DECIMAL_PATTERN = new RegExp(
  `^(\\d+(,\\d{3})*|(?=\\.\\d))(\\.\\d{0,${METER_DECIMAL_COUNT}})?$`
)

/** Accepts "01234", "1,234.5" and "₱11.85". */
function createDecimal(maximum: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/^\s*(₱|php|p)|\s/gi, ''))
    .min(1, 'required')
    .regex(DECIMAL_PATTERN, 'invalid_decimal')
    .transform((text) => Number(text.replace(/,/g, '')))
    .refine((value) => value <= maximum, 'too_large')
}

const requiredValue = z.string().min(1, 'required')

const sharedFields = z.object({
  propertyId: requiredValue,
  utility: z.enum(UTILITIES),
  startDate: requiredValue,
  endDate: requiredValue,
  dueDate: requiredValue
})

/** Only the amount fields of the selected `basis` are validated. */
export const utilityFormSchema = z.discriminatedUnion('basis', [
  sharedFields.extend({
    basis: z.literal('meter'),
    meter: z.object({
      previousReading: createDecimal(MAX_METER_READING),
      currentReading: createDecimal(MAX_METER_READING),
      ratePhp: createDecimal(MAX_RATE_PHP)
    }),
    totalPhp: z.string()
  }),
  sharedFields.extend({
    basis: z.literal('total'),
    meter: z.object({
      previousReading: z.string(),
      currentReading: z.string(),
      ratePhp: z.string()
    }),
    totalPhp: positivePesos
  })
])

export type UtilityFormValues = z.input<typeof utilityFormSchema>
export type UtilityFormOutput = z.output<typeof utilityFormSchema>
export type UtilitySplitRequest = ApiRequest<'post', '/properties/{id}/utility-splits'>

export function toUtilitySplitRequest(values: UtilityFormOutput): UtilitySplitRequest {
  const { propertyId, utility, startDate, endDate, dueDate } = values
  const amount = values.basis === 'meter' ? { meter: values.meter } : { totalPhp: values.totalPhp }
  return { params: { id: propertyId }, body: { utility, startDate, endDate, dueDate, ...amount } }
}
