import { z } from 'zod'

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/server/src/rules/accounts'
import { MAX_AMOUNT_PHP, parsePesos } from '@/server/src/rules/money'

// The message of each check is an error code, which the field translates.

export function createOptionalText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'too_long')
}

export function createRequiredText(maxLength: number): z.ZodString {
  return createOptionalText(maxLength).min(1, 'required')
}

/** Turns typed pesos into an integer, and blank text into undefined. */
export const optionalPesos = z.string().transform((text, refinement) => {
  if (text.replace('₱', '').trim() === '') return undefined
  const amountPhp = parsePesos(text)
  if (amountPhp !== null && amountPhp <= MAX_AMOUNT_PHP) return amountPhp
  refinement.addIssue({ code: 'custom', message: amountPhp === null ? 'whole_pesos' : 'too_large' })
  return z.NEVER
})

export const requiredPesos = optionalPesos.pipe(z.number('required'))
export const positivePesos = optionalPesos.pipe(z.number('required').min(1, 'too_small'))

/** The server checks the format, since it holds the numbering plan. */
export const identifierText = createRequiredText(254)
export const existingPassword = z.string().min(1, 'required')
export const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_length')
  .max(MAX_PASSWORD_LENGTH, 'password_length')
