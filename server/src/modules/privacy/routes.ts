import { z } from 'zod'

import { sendPage } from '../../http/pages.ts'
import { defineRoute, type Route } from '../../http/route.ts'
import { ERASURE_DELAY_DAYS } from '../../rules/accounts.ts'
import { requireCurrentPassword } from '../accounts/authentication.ts'
import { existingPasswordInput } from '../accounts/schemas.ts'
import { exportUserData, getDeletionImpact, scheduleDeletion } from './service.ts'

function definePolicyPage(path: string, viewName: string, summary: string): Route {
  return defineRoute({
    method: 'get',
    path,
    summary,
    access: 'public',
    responseContentType: 'text/html',
    handle: async ({ context, response }) =>
      sendPage(context, response, viewName, {
        erasureDelayDays: ERASURE_DELAY_DAYS,
        usesLanguageModel: Boolean(context.config.AI_BASE_URL)
      })
  })
}

export const privacyRoutes = [
  definePolicyPage('/terms', 'terms', 'The terms of use'),
  definePolicyPage('/privacy', 'privacy', 'The privacy notice'),
  definePolicyPage('/delete-account', 'deleteAccount', 'How to delete an account'),
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: "The user's data as a JSON file",
    access: 'user',
    responseContentType: 'application/octet-stream',
    handle: async ({ context, user, response }) => {
      const data = await exportUserData(context, user.id)
      response.attachment('pugad-data.json').send(JSON.stringify(data, null, 2))
    }
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-impact',
    summary: 'What the user should know before deleting their account',
    access: 'user',
    response: z.object({ hasActiveLease: z.boolean(), hasTeam: z.boolean() }),
    handle: ({ context, user }) => getDeletionImpact(context, user.id)
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    summary: 'Hides the account at once and schedules its erasure',
    access: 'user',
    body: z.object({ currentPassword: existingPasswordInput }),
    handle: async ({ context, user, body }) => {
      await requireCurrentPassword(context, user.id, body.currentPassword)
      await scheduleDeletion(context, user.id)
    }
  })
]
