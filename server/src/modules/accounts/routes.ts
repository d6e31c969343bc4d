import type { Request } from 'express'
import { z } from 'zod'

import type { Context } from '../../context.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { signIn, signUp } from './authentication.ts'
import { identifierInput } from './identifier.ts'
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.ts'
import { ADDRESS_LIMIT } from './rateLimits.ts'
import {
  resetConfirmationBody,
  sessionSchema,
  signInBody,
  signUpBody,
  userSchema
} from './schemas.ts'
import { getUser } from './service.ts'
import { revokeSessions } from './sessions.ts'

function limitByAddress(context: Context, request: Request): Promise<void> {
  return consumeRateLimit(context, ADDRESS_LIMIT, request.ip ?? '')
}

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Creates an account and signs it in',
    access: 'public',
    body: signUpBody,
    response: sessionSchema,
    handle: async ({ context, request, body }) => {
      await limitByAddress(context, request)
      return signUp(context, body)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Signs in with an email or mobile number',
    access: 'public',
    body: signInBody,
    response: sessionSchema,
    handle: async ({ context, request, body }) => {
      await limitByAddress(context, request)
      return signIn(context, body)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revokes the current session',
    access: 'user',
    handle: ({ context, user }) => revokeSessions(context, [user.sessionId])
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    summary: 'Sends a password reset code if the account exists',
    access: 'public',
    body: z.object({ identifier: identifierInput }),
    handle: async ({ context, request, body }) => {
      await limitByAddress(context, request)
      await requestPasswordReset(context, body.identifier)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Sets a new password and revokes every session',
    access: 'public',
    body: resetConfirmationBody,
    handle: async ({ context, request, body }) => {
      await limitByAddress(context, request)
      await confirmPasswordReset(context, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    response: userSchema,
    handle: ({ context, user }) => getUser(context, user.id)
  })
]
