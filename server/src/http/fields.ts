import { z } from 'zod'

import { MAX_AMOUNT_PHP } from '../rules/money.ts'

// Control characters other than tab and newline, and unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[^\P{Cc}\t\n]|\p{Cs}/gu

function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim()
}

/** Request field: trimmed text that may span lines. Chain `.min(1)` to require content. */
export function createTextInput(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).max(maxLength)
}

/** Request field: like `createTextInput`, with each run of whitespace collapsed to one space. */
export function createLineInput(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => cleanText(text.replace(/\s+/g, ' ')))
    .max(maxLength)
}

export const idInput = z.guid().toLowerCase()
export const idParams = z.object({ id: idInput })
export const pesosInput = z.int('whole_pesos').min(0, 'too_small').max(MAX_AMOUNT_PHP, 'too_large')

function isSupportedYear(isoText: string): boolean {
  return isoText >= '2000' && isoText < '2100'
}

export const dateInput = z.iso.date('invalid_date').refine(isSupportedYear, 'invalid_date')
export const instantInput = z.iso
  .datetime({ offset: true, error: 'invalid_date' })
  .refine(isSupportedYear, 'invalid_date')
  .transform((text) => new Date(text))

/** Query string fields. */
export const booleanQuery = z.stringbool().meta({ type: 'boolean' })
export const integerQuery = z.coerce.number().int()

/** Response fields. These skip format checks, since their values come from typed columns. */
export const idOutput = z.string().meta({ format: 'uuid' })
export const dateOutput = z.string().meta({ format: 'date' })
export const instantOutput = z.date()
