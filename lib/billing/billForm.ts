import type { Control } from 'react-hook-form'
import { z } from 'zod'

import { createRequiredText, positivePesos } from '@/lib/formRules'
import { MAX_LINE_ITEM_LABEL_LENGTH, sumLineItems, type LineItem } from '@/server/src/rules/billing'
import { formatPesos, MAX_AMOUNT_PHP, parsePesos } from '@/server/src/rules/money'

// A number pad has no minus key, so a discount is a flag on a positive amount.
const itemSchema = z.object({
  label: createRequiredText(MAX_LINE_ITEM_LABEL_LENGTH),
  amountPhp: positivePesos,
  isDiscount: z.boolean()
})

type ItemValues = z.input<typeof itemSchema>

function toLineItem({ label, amountPhp, isDiscount }: z.output<typeof itemSchema>): LineItem {
  return { label, amountPhp: isDiscount ? -amountPhp : amountPhp }
}

/** For a schedule, `dueDate` is the first due date. */
export const billFormSchema = z.object({
  items: z
    .array(itemSchema)
    .transform((items) => items.map(toLineItem))
    .refine((items) => sumLineItems(items) > 0, 'bill_total_not_positive')
    .refine((items) => sumLineItems(items) <= MAX_AMOUNT_PHP, 'bill_total_too_large'),
  dueDate: z.string().min(1, 'required'),
  reminderDays: z.array(z.number())
})

type BillFormValues = z.input<typeof billFormSchema>
export type BillTerms = z.output<typeof billFormSchema>
export type BillFormControl = Control<BillFormValues, unknown, BillTerms>

export function createItemValues(label = '', isDiscount = false): ItemValues {
  return { label, amountPhp: '', isDiscount }
}

export function toBillFormValues({ items, dueDate, reminderDays }: BillTerms): BillFormValues {
  const itemValues = items.map(({ label, amountPhp }) => ({
    label,
    amountPhp: formatPesos(Math.abs(amountPhp)),
    isDiscount: amountPhp < 0
  }))
  return { items: items.length > 0 ? itemValues : [createItemValues()], dueDate, reminderDays }
}

/** Counts an amount that is not valid yet as zero. */
export function sumTypedItems(items: ItemValues[]): number {
  return sumLineItems(
    items.map((item) => toLineItem({ ...item, amountPhp: parsePesos(item.amountPhp) ?? 0 }))
  )
}
