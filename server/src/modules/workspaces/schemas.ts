import { z } from 'zod'

import { createLineInput, idInput, idOutput, instantOutput } from '../../http/fields.ts'
import { MAX_WORKSPACE_NAME_LENGTH, WORKSPACE_ROLES } from '../../rules/workspaces.ts'
import { identifierInput } from '../accounts/identifier.ts'
import { userSummarySchema } from '../accounts/schemas.ts'

export const roleField = z.enum(WORKSPACE_ROLES)
export const workspaceBody = z.object({ name: createLineInput(MAX_WORKSPACE_NAME_LENGTH).min(1) })
export const memberParams = z.object({ id: idInput, userId: idInput })
export const invitationTokenFields = z.object({ token: z.string().max(100) })
export const invitationBody = z.object({ identifier: identifierInput, role: roleField })

export const memberSchema = z
  .object({
    user: userSummarySchema,
    role: roleField,
    isOwner: z.boolean(),
    /** Suspended or awaiting deletion. The member regains access if that is reversed. */
    isInactive: z.boolean(),
    openInquiryCount: z.number()
  })
  .meta({ id: 'Member' })

export const pendingInvitationSchema = z
  .object({ id: idOutput, identifier: z.string(), role: roleField, expiresAt: instantOutput })
  .meta({ id: 'PendingMemberInvitation' })

export const createdInvitationSchema = z.object({
  id: idOutput,
  token: z.string(),
  url: z.string()
})

export const invitationPreviewSchema = z
  .object({
    status: z.enum(['pending', 'used', 'revoked', 'expired']),
    workspaceName: z.string(),
    role: roleField
  })
  .meta({ id: 'MemberInvitationPreview' })

export type Member = z.output<typeof memberSchema>
export type InvitationBody = z.output<typeof invitationBody>
export type PendingInvitation = z.output<typeof pendingInvitationSchema>
export type CreatedInvitation = z.output<typeof createdInvitationSchema>
export type InvitationPreview = z.output<typeof invitationPreviewSchema>
