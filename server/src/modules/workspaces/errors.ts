import { defineErrors } from '../../http/errors.ts'

export const workspaceErrors = defineErrors({
  enterprise_plan_required: [403, 'Inviting members requires the enterprise plan'],
  last_admin: [409, 'A workspace needs at least one admin'],
  owner_must_transfer: [409, 'The owner must transfer the workspace first'],
  already_member: [409, 'You are already a member of this workspace'],
  member_invitation_closed: [409, 'This invitation can no longer be accepted'],
  too_many_workspaces: [409, 'A user may own at most 20 workspaces']
})
