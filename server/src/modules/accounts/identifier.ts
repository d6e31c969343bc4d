import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile'
import { z } from 'zod'

/** A normalized email or E.164 mobile number. Exactly one of the two is set. */
export type Identifier = { email: string; phone: null } | { email: null; phone: string }

const emailSchema = z.email().max(254)

export function parseIdentifier(text: string): Identifier | undefined {
  // Pasted contacts often carry invisible direction marks.
  const value = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
  if (value.includes('@')) {
    return emailSchema.safeParse(value).success ? { email: value, phone: null } : undefined
  }
  const number = parsePhoneNumberFromString(value, { defaultCountry: 'PH', extract: false })
  return number?.country === 'PH' && number.isValid()
    ? { email: null, phone: number.number }
    : undefined
}

export function formatIdentifier(identifier: Identifier): string {
  return identifier.email ?? identifier.phone
}

export const identifierInput = z
  .string()
  .max(300)
  .transform((text, refinement) => {
    const identifier = parseIdentifier(text)
    if (!identifier) refinement.addIssue({ code: 'custom', message: 'invalid_identifier' })
    return identifier ?? z.NEVER
  })
