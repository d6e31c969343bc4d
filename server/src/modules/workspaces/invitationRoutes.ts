import { z } from 'zod'

import { requireFound } from '../../http/errors.ts'
import { idInput, idOutput, idParams } from '../../http/fields.ts'
import { sendPage } from '../../http/pages.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import * as invitations from './invitations.ts'
import {
  createdInvitationSchema,
  invitationBody,
  invitationPreviewSchema,
  invitationTokenFields,
  pendingInvitationSchema
} from './schemas.ts'

export const invitationRoutes = [
  defineRoute({
    method: 'post',
    path: '/workspaces/{id}/member-invitations',
    summary: 'Invites someone to an enterprise workspace',
    access: 'user',
    params: idParams,
    body: invitationBody,
    response: createdInvitationSchema,
    handle: ({ context, user, params, body }) =>
      invitations.inviteMember(context, user, params.id, body)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/member-invitations',
    summary: 'Pending member invitations',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(pendingInvitationSchema),
    handle: ({ context, user, params, query }) =>
      invitations.listPendingInvitations(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'delete',
    path: '/workspaces/{id}/member-invitations/{invitationId}',
    summary: 'Revokes a pending member invitation',
    access: 'user',
    params: idParams.extend({ invitationId: idInput }),
    handle: ({ context, user, params }) =>
      invitations.revokeInvitation(context, user.id, params.id, params.invitationId)
  }),
  defineRoute({
    method: 'get',
    path: '/member-invitations/{token}',
    summary: 'What a member invitation offers, and whether it is still open',
    access: 'public',
    params: invitationTokenFields,
    response: invitationPreviewSchema,
    handle: async ({ context, params }) =>
      requireFound(await invitations.findInvitation(context, params.token))
  }),
  defineRoute({
    method: 'post',
    path: '/member-invitations/accept',
    summary: "Joins the invitation's workspace",
    access: 'user',
    body: invitationTokenFields,
    response: z.object({ workspaceId: idOutput }),
    handle: async ({ context, user, body }) => ({
      workspaceId: await invitations.acceptInvitation(context, user, body.token)
    })
  }),
  defineRoute({
    method: 'get',
    path: '/invite/member/{token}',
    summary: 'The web page that a member invitation links to',
    access: 'public',
    params: invitationTokenFields,
    responseContentType: 'text/html',
    handle: async ({ context, params: { token }, response }) => {
      const invitation = await invitations.findInvitation(context, token)
      const appUrl = `pugad://member-invitations/${encodeURIComponent(token)}`
      sendPage(context, response.status(invitation ? 200 : 404), 'memberInvitation', {
        invitation,
        appUrl
      })
    }
  })
]
