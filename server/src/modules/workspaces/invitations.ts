import type { Context, SessionUser } from '../../context.ts'
import { createId, createToken, hashToken } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { DAY_MS, HOUR_MS } from '../../rules/calendar.ts'
import { MEMBER_INVITATION_DAYS } from '../../rules/workspaces.ts'
import { formatIdentifier } from '../accounts/identifier.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { enqueueEmail } from '../system/email.ts'
import { workspaceErrors } from './errors.ts'
import * as queries from './invitationQueries.ts'
import { INVITATION_EMAILS, memberJoinedNotification } from './notifications.ts'
import { insertMember } from './queries.ts'
import type { CreatedInvitation, InvitationBody, PendingInvitation } from './schemas.ts'
import { findMemberRole, listAdminIds, requirePermission } from './service.ts'
import { changeTeam } from './team.ts'
import { lockWorkspace, type WorkspaceRow } from './teamQueries.ts'

const INVITATION_LIMIT: RateLimit = { name: 'member-invitation', maxCount: 50, windowMs: HOUR_MS }

async function requireEnterprisePlan(context: Context, workspace: WorkspaceRow): Promise<void> {
  if ((await context.subscriptions.getPlan(workspace)) !== 'enterprise') {
    throw workspaceErrors.enterprise_plan_required()
  }
}

/** Replaces any pending invitation to the same identifier. */
export async function inviteMember(
  context: Context,
  user: SessionUser,
  workspaceId: string,
  { identifier: contact, role }: InvitationBody
): Promise<CreatedInvitation> {
  await consumeRateLimit(context, INVITATION_LIMIT, user.id)
  const caller = { userId: user.id, workspaceId, permission: 'manage' } as const
  return changeTeam(context, caller, async (transaction, workspace) => {
    await requireEnterprisePlan(transaction, workspace)
    const { db, clock, publicUrl } = transaction
    const id = createId()
    const token = createToken()
    const url = `${publicUrl}/invite/member/${token}`
    const identifier = formatIdentifier(contact)
    const expiresAt = new Date(clock.now().getTime() + MEMBER_INVITATION_DAYS * DAY_MS)
    await queries.revokeInvitationsTo(db, workspaceId, identifier)
    await queries.insertInvitation(db, {
      id,
      workspaceId,
      tokenHash: hashToken(token),
      identifier,
      role,
      expiresAt
    })
    const email = INVITATION_EMAILS[user.language]({ workspaceName: workspace.name, role, url })
    await enqueueEmail(transaction, contact, email)
    return { id, token, url }
  })
}

export async function listPendingInvitations(
  context: Context,
  userId: string,
  workspaceId: string,
  { cursor, limit }: PageQuery
): Promise<Page<PendingInvitation>> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const filter = { workspaceId, now: context.clock.now(), beforeId: decodeIdCursor(cursor) }
  const rows = await queries.selectPendingInvitations(context.db, filter, limit + 1)
  return createPage(rows, limit, ({ id }) => id)
}

export async function revokeInvitation(
  context: Context,
  userId: string,
  workspaceId: string,
  invitationId: string
): Promise<void> {
  await requirePermission(context, userId, workspaceId, 'manage')
  if (!(await queries.closeInvitation(context.db, workspaceId, invitationId, 'revoked'))) {
    throw commonErrors.not_found()
  }
}

export async function findInvitation(
  { db, clock }: Context,
  token: string
): Promise<queries.InvitationRow | undefined> {
  const invitation = await queries.selectInvitation(db, hashToken(token))
  if (invitation?.status !== 'pending') return invitation
  if (!invitation.isOwnerActive) return { ...invitation, status: 'revoked' }
  return invitation.expiresAt <= clock.now() ? { ...invitation, status: 'expired' } : invitation
}

/** Returns the id of the workspace that the user joined. */
export function acceptInvitation(
  context: Context,
  user: SessionUser,
  token: string
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    const { id, workspaceId, role } = requireFound(await findInvitation(transaction, token))
    const workspace = requireFound(await lockWorkspace(db, workspaceId))
    if (await findMemberRole(transaction, user.id, workspaceId))
      throw workspaceErrors.already_member()
    const isPending = (await findInvitation(transaction, token))?.status === 'pending'
    if (!isPending || !(await queries.closeInvitation(db, workspaceId, id, 'used'))) {
      throw workspaceErrors.member_invitation_closed()
    }
    await requireEnterprisePlan(transaction, workspace)

    const adminIds = await listAdminIds(transaction, workspaceId)
    await insertMember(db, { workspaceId, userId: user.id, role, createdAt: clock.now() })
    const notification = { params: { name: user.name, role }, path: '/workspace', actorId: user.id }
    await sendNotifications(
      transaction,
      memberJoinedNotification,
      adminIds.map((userId) => ({ userId, ...notification }))
    )
    return workspaceId
  })
}
