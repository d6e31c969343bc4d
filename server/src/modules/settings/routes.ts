import { z } from 'zod'

import { defineRoute } from '../../http/route.ts'
import { SIGN_UP_ROLES } from '../../rules/accounts.ts'
import { userSchema } from '../accounts/schemas.ts'
import { getUser, grantRole } from '../accounts/service.ts'
import { identifierBody, passwordBody, profileBody } from './schemas.ts'
import { changeIdentifier, changePassword, changeProfile } from './service.ts'

export const settingsRoutes = [
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Changes the name, photo or language',
    access: 'user',
    body: profileBody,
    response: userSchema,
    handle: async ({ context, user, body }) => {
      await changeProfile(context, user.id, body)
      return getUser(context, user.id)
    }
  }),
  defineRoute({
    method: 'put',
    path: '/me/identifier',
    summary: 'Adds or changes the email or mobile number',
    access: 'user',
    body: identifierBody,
    handle: ({ context, user, body }) => changeIdentifier(context, user.id, body)
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    summary: 'Changes the password and revokes the other sessions',
    access: 'user',
    body: passwordBody,
    handle: ({ context, user, body }) => changePassword(context, user, body)
  }),
  defineRoute({
    method: 'post',
    path: '/me/roles',
    summary: 'Adds the renter or landlord role',
    access: 'user',
    body: z.object({ role: z.enum(SIGN_UP_ROLES) }),
    response: userSchema,
    handle: async ({ context, user, body }) => {
      await grantRole(context, user.id, body.role)
      return getUser(context, user.id)
    }
  })
]
