import { z } from 'zod'

import { idInput, idOutput, idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import { memberParams, memberSchema, roleField, workspaceBody } from './schemas.ts'
import * as team from './team.ts'

export const workspaceRoutes = [
  defineRoute({
    method: 'post',
    path: '/workspaces',
    summary: 'Creates a solo workspace that the caller owns',
    access: 'user',
    body: workspaceBody,
    response: z.object({ id: idOutput }),
    handle: async ({ context, user, body }) => ({
      id: await team.createOwnWorkspace(context, user, body.name)
    })
  }),
  defineRoute({
    method: 'patch',
    path: '/workspaces/{id}',
    summary: 'Renames a workspace',
    access: 'user',
    params: idParams,
    body: workspaceBody,
    handle: ({ context, user, params, body }) =>
      team.renameWorkspace(context, user.id, params.id, body.name)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/members',
    summary: 'Members, each with their count of open inquiries',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(memberSchema),
    handle: ({ context, user, params, query }) =>
      team.listMembers(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'patch',
    path: '/workspaces/{id}/members/{userId}',
    summary: "Changes a member's role",
    access: 'user',
    params: memberParams,
    body: z.object({ role: roleField }),
    handle: ({ context, user, params: { id, userId }, body: { role } }) =>
      team.changeMember(context, user.id, { workspaceId: id, userId, role })
  }),
  defineRoute({
    method: 'delete',
    path: '/workspaces/{id}/members/{userId}',
    summary: 'Removes a member and unassigns their inquiries',
    access: 'user',
    params: memberParams,
    handle: ({ context, user, params: { id, userId } }) =>
      team.changeMember(context, user.id, { workspaceId: id, userId, role: null })
  }),
  defineRoute({
    method: 'delete',
    path: '/workspaces/{id}/membership',
    summary: 'Leaves a workspace',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => team.leaveWorkspace(context, user.id, params.id)
  }),
  defineRoute({
    method: 'put',
    path: '/workspaces/{id}/owner',
    summary: 'Transfers ownership to a member, who becomes an admin',
    access: 'user',
    params: idParams,
    body: z.object({ userId: idInput }),
    handle: ({ context, user, params, body }) =>
      team.transferOwnership(context, user.id, params.id, body.userId)
  })
]
