import { useEffect } from 'react'

import { z } from 'zod'

import { useAppForm, type AppForm } from '@/hooks/common/useAppForm'
import type { Schema } from '@/lib/api/types'
import { createOptionalText, identifierText, optionalPesos, positivePesos } from '@/lib/formRules'
import {
  findMonthCount,
  getDefaultDueDay,
  getLeaseEndDate,
  MAX_DUE_DAY,
  MAX_UNIT_LABEL_LENGTH
} from '@/server/src/rules/leases'
import { formatPesos } from '@/server/src/rules/money'

export type LeaseSource = 'invitation' | 'application' | 'renewal'

export const leaseTermsSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
  rentPhp: positivePesos,
  depositPhp: optionalPesos.transform((amountPhp) => amountPhp ?? 0),
  dueDay: z
    .string()
    .transform(Number)
    .refine(
      (day) => Number.isInteger(day) && day >= 1 && day <= MAX_DUE_DAY,
      'lease_due_day_range'
    ),
  unitLabel: createOptionalText(MAX_UNIT_LABEL_LENGTH)
})

function createFormSchema(source: LeaseSource) {
  return leaseTermsSchema
    .extend({
      identifier: source === 'invitation' ? identifierText : z.string(),
      fileId: z.string().transform((fileId) => fileId || undefined),
      fileName: z.string()
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      message: 'lease_ends_before_start'
    })
}

type FormSchema = ReturnType<typeof createFormSchema>
export type LeaseFormOutput = z.output<FormSchema>
export type LeaseForm = AppForm<z.input<FormSchema>, LeaseFormOutput>

export function useLeaseForm(
  source: LeaseSource,
  terms: Schema<'LeaseTerms'>,
  draftKey: string
): LeaseForm {
  const initialValues = {
    startDate: terms.startDate,
    endDate: terms.endDate,
    rentPhp: terms.rentPhp > 0 ? formatPesos(terms.rentPhp) : '',
    depositPhp: formatPesos(terms.depositPhp),
    dueDay: String(terms.dueDay),
    unitLabel: terms.unitLabel ?? '',
    identifier: '',
    fileId: '',
    fileName: ''
  }
  const form = useAppForm(createFormSchema(source), initialValues, draftKey)
  const { subscribe, getValues, setValue } = form

  // When the first day moves, a stay of whole months keeps its length, and a default due day follows.
  useEffect(() => {
    let previousStartDate = getValues('startDate')
    return subscribe({
      formState: { values: true },
      callback: ({ values: { startDate, endDate, dueDay } }) => {
        if (startDate === previousStartDate) return
        const monthCount = findMonthCount(previousStartDate, endDate)
        const isDefaultDueDay = dueDay === String(getDefaultDueDay(previousStartDate))
        previousStartDate = startDate
        if (isDefaultDueDay) setValue('dueDay', String(getDefaultDueDay(startDate)))
        if (monthCount) setValue('endDate', getLeaseEndDate(startDate, monthCount))
      }
    })
  }, [subscribe, getValues, setValue])

  return form
}
