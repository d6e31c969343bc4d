import { formatLongDate } from '../../documents/pdf.ts'
import { requireFound } from '../../http/errors.ts'
import { idParams } from '../../http/fields.ts'
import { sendPage } from '../../http/pages.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { formatPesos } from '../../rules/money.ts'
import { acceptInvitation, findInvitationPreview } from './acceptance.ts'
import {
  createShareLink,
  inviteTenant,
  listInvitations,
  resendInvitation,
  revokeInvitation
} from './invitations.ts'
import { getLease } from './lists.ts'
import { ISSUE_LIMIT } from './rateLimits.ts'
import {
  invitationBody,
  invitationLinkSchema,
  invitationPreviewSchema,
  invitationSchema,
  leaseSchema,
  tokenInput
} from './schemas.ts'

export const invitationRoutes = [
  defineRoute({
    method: 'post',
    path: '/properties/{id}/tenant-invitations',
    summary: 'Invites a tenant by email or mobile number',
    access: 'user',
    params: idParams,
    body: invitationBody,
    response: invitationLinkSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, ISSUE_LIMIT, user.id)
      return inviteTenant(context, user, params.id, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/tenant-invitations',
    summary: 'Invitations that can still be accepted or resent',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(invitationSchema),
    handle: ({ context, user, params, query }) =>
      listInvitations(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/tenant-invitations/{id}/resend',
    summary: 'Sends the invitation again and restarts its 14 days',
    access: 'user',
    params: idParams,
    response: invitationLinkSchema,
    handle: ({ context, user, params }) => resendInvitation(context, user, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/tenant-invitations/{id}/links',
    summary: 'Creates a link to share by other means',
    access: 'user',
    params: idParams,
    response: invitationLinkSchema,
    handle: async ({ context, user, params }) => {
      await consumeRateLimit(context, ISSUE_LIMIT, user.id)
      return createShareLink(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'delete',
    path: '/tenant-invitations/{id}',
    summary: 'Revokes an invitation and all of its links',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => revokeInvitation(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/tenant-invitations/{token}',
    summary: "An invitation's status, and its terms while it is pending",
    access: 'optional',
    params: tokenInput,
    response: invitationPreviewSchema,
    handle: async ({ context, user, params }) =>
      requireFound(await findInvitationPreview(context, params.token, user?.id))
  }),
  defineRoute({
    method: 'post',
    path: '/tenant-invitations/accept',
    summary: 'Accepts an invitation, which creates an unsigned lease',
    access: 'user',
    body: tokenInput,
    response: leaseSchema,
    handle: async ({ context, user, body }) =>
      getLease(context, user.id, await acceptInvitation(context, user.id, body.token))
  }),
  defineRoute({
    method: 'get',
    path: '/invite/tenant/{token}',
    summary: 'The web page that an invitation link opens',
    access: 'public',
    params: tokenInput,
    responseContentType: 'text/html',
    handle: async ({ context, params, response }) => {
      const preview = await findInvitationPreview(context, params.token)
      response.status(preview ? 200 : 404).setHeader('X-Robots-Tag', 'noindex')
      sendPage(context, response, 'tenantInvitation', {
        status: preview?.status ?? 'unknown',
        offer: preview?.offer,
        appUrl: `pugad://tenant-invitations/${encodeURIComponent(params.token)}`,
        formatPesos,
        formatLongDate
      })
    }
  })
]
