import { z } from 'zod'

import { LANGUAGES } from '../../rules/accounts.ts'
import { identifierInput } from '../accounts/identifier.ts'
import { existingPasswordInput, nameInput, newPasswordInput } from '../accounts/schemas.ts'

export const profileBody = z.object({
  name: nameInput.optional(),
  language: z.enum(LANGUAGES).optional(),
  avatarUrl: z.string().max(500).nullable().optional()
})

export const identifierBody = z.object({
  identifier: identifierInput,
  currentPassword: existingPasswordInput
})
export const passwordBody = z.object({
  password: newPasswordInput,
  currentPassword: existingPasswordInput
})

export type ProfileBody = z.output<typeof profileBody>
export type IdentifierBody = z.output<typeof identifierBody>
export type PasswordBody = z.output<typeof passwordBody>
