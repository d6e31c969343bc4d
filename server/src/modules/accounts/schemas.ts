import { z } from 'zod'

import { createLineInput, idOutput, instantOutput } from '../../http/fields.ts'
import {
  ID_STATUSES,
  LANGUAGES,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SIGN_UP_ROLES,
  USER_ROLES
} from '../../rules/accounts.ts'
import { WORKSPACE_PLANS, WORKSPACE_ROLES } from '../../rules/workspaces.ts'
import { identifierInput } from './identifier.ts'

export const nameInput = createLineInput(MAX_NAME_LENGTH).min(1)
export const existingPasswordInput = z.string().min(1).max(MAX_PASSWORD_LENGTH)
export const newPasswordInput = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_length')
  .max(MAX_PASSWORD_LENGTH, 'password_length')

export const idStatusOutput = z.enum(ID_STATUSES).meta({ id: 'IdStatus' })

/** What other users may see of someone. */
export const userSummarySchema = z
  .object({
    id: idOutput,
    name: z.string(),
    avatarUrl: z.string().nullable(),
    isIdVerified: z.boolean()
  })
  .meta({ id: 'UserSummary' })

export const userSchema = z
  .object({
    id: idOutput,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    roles: z.array(z.enum(USER_ROLES)),
    language: z.enum(LANGUAGES),
    idStatus: idStatusOutput,
    idRejectReason: z.string().nullable(),
    createdAt: instantOutput,
    workspaces: z.array(
      z
        .object({
          id: idOutput,
          name: z.string(),
          role: z.enum(WORKSPACE_ROLES),
          plan: z.enum(WORKSPACE_PLANS),
          isOwner: z.boolean()
        })
        .meta({ id: 'Membership' })
    )
  })
  .meta({ id: 'User' })

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' })

export const signUpBody = z.object({
  name: nameInput,
  identifier: identifierInput,
  password: newPasswordInput,
  role: z.enum(SIGN_UP_ROLES),
  language: z.enum(LANGUAGES).optional(),
  /** Required with a mobile number when no SMS gateway is configured. */
  email: z.string().max(300).optional()
})

export const signInBody = z.object({
  identifier: identifierInput,
  password: existingPasswordInput,
  cancelDeletion: z.boolean().optional()
})

export const resetConfirmationBody = z.object({
  identifier: identifierInput,
  code: z
    .string()
    .max(20)
    .overwrite((code) => code.replace(/[\s-]/g, '')),
  password: newPasswordInput
})

export type User = z.output<typeof userSchema>
export type UserSummary = z.output<typeof userSummarySchema>
export type Session = z.output<typeof sessionSchema>
export type SignUpBody = z.output<typeof signUpBody>
export type SignInBody = z.output<typeof signInBody>
export type ResetConfirmationBody = z.output<typeof resetConfirmationBody>
