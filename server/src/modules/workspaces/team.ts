import type { Context, SessionUser } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import type { WorkspacePermission, WorkspacePlan, WorkspaceRole } from '../../rules/workspaces.ts'
import { lockUser, selectUser } from '../accounts/queries.ts'
import { toUserSummary } from '../accounts/service.ts'
import { sendNotifications, signalDataChanged } from '../notifications/delivery.ts'
import { workspaceErrors } from './errors.ts'
import { membershipChangedNotification } from './notifications.ts'
import type { Member } from './schemas.ts'
import {
  createWorkspace,
  findMemberRole,
  listAdminIds,
  listMemberships,
  requirePermission,
  syncDefaultWorkspaceNames
} from './service.ts'
import * as queries from './teamQueries.ts'

const MAX_OWNED_WORKSPACE_COUNT = 20

/** Serializes changes to one team, and checks the caller's role after taking the lock. */
export function changeTeam<Result>(
  context: Context,
  caller: { userId: string; workspaceId: string; permission: WorkspacePermission },
  change: (transaction: Context, workspace: queries.WorkspaceRow) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const workspace = requireFound(await queries.lockWorkspace(transaction.db, caller.workspaceId))
    await requirePermission(transaction, caller.userId, workspace.id, caller.permission)
    return change(transaction, workspace)
  })
}

export function createOwnWorkspace(
  context: Context,
  user: SessionUser,
  name: string
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    await lockUser(transaction.db, user.id)
    const memberships = await listMemberships(transaction, user.id)
    if (memberships.filter(({ isOwner }) => isOwner).length >= MAX_OWNED_WORKSPACE_COUNT) {
      throw workspaceErrors.too_many_workspaces()
    }
    return createWorkspace(transaction, user.id, name)
  })
}

export async function renameWorkspace(
  context: Context,
  userId: string,
  workspaceId: string,
  name: string
): Promise<void> {
  await requirePermission(context, userId, workspaceId, 'manage')
  await queries.updateWorkspaceName(context.db, workspaceId, name)
}

export async function listMembers(
  context: Context,
  userId: string,
  workspaceId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Member>> {
  await requirePermission(context, userId, workspaceId, 'read')
  const afterUserId = decodeCursor(cursor, idInput) ?? ''
  const rows = await queries.selectMembers(context.db, workspaceId, afterUserId, limit + 1)
  const members = rows.map((row) => ({ ...row, user: toUserSummary(context, row) }))
  return createPage(members, limit, ({ id }) => id)
}

/** A null `role` removes the member. The owner is always an admin, so one admin always remains. */
async function setMemberRole(
  context: Context,
  workspace: queries.WorkspaceRow,
  userId: string,
  role: WorkspaceRole | null
): Promise<void> {
  if (userId === workspace.ownerId && role !== 'admin') {
    const adminIds = await listAdminIds(context, workspace.id)
    throw adminIds.length > 1 ? workspaceErrors.owner_must_transfer() : workspaceErrors.last_admin()
  }
  if (role) await queries.updateMemberRole(context.db, workspace.id, userId, role)
  else await queries.deleteMember(context.db, workspace.id, userId)
  await publishEvent(context, 'memberChanged', { workspaceId: workspace.id, userId, role })
  signalDataChanged(context, [userId])
}

function notifyMember(
  context: Context,
  workspace: queries.WorkspaceRow,
  userId: string,
  change: WorkspaceRole | 'owner' | 'removed'
): Promise<void> {
  const params = { workspaceName: workspace.name, change }
  return sendNotifications(context, membershipChangedNotification, [
    { userId, params, path: '/account', actorId: workspace.ownerId }
  ])
}

/** A null `role` removes the member. */
export function changeMember(
  context: Context,
  adminId: string,
  { workspaceId, userId, role }: { workspaceId: string; userId: string; role: WorkspaceRole | null }
): Promise<void> {
  const caller = { userId: adminId, workspaceId, permission: 'manage' } as const
  return changeTeam(context, caller, async (transaction, workspace) => {
    if (requireFound(await findMemberRole(transaction, userId, workspaceId)) === role) return
    await setMemberRole(transaction, workspace, userId, role)
    if (userId !== adminId) await notifyMember(transaction, workspace, userId, role ?? 'removed')
  })
}

export function leaveWorkspace(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<void> {
  return changeTeam(
    context,
    { userId, workspaceId, permission: 'read' },
    (transaction, workspace) => setMemberRole(transaction, workspace, userId, null)
  )
}

export function transferOwnership(
  context: Context,
  userId: string,
  workspaceId: string,
  newOwnerId: string
): Promise<void> {
  const caller = { userId, workspaceId, permission: 'manage' } as const
  return changeTeam(context, caller, async (transaction, workspace) => {
    if (workspace.ownerId !== userId) throw commonErrors.forbidden()
    requireFound(await findMemberRole(transaction, newOwnerId, workspaceId))
    const newOwner = await selectUser(transaction.db, newOwnerId)
    if (newOwner?.status !== 'active') throw commonErrors.not_found()
    await setMemberRole(transaction, workspace, newOwnerId, 'admin')
    await queries.updateWorkspaceOwner(transaction.db, workspaceId, newOwnerId)
    await syncDefaultWorkspaceNames(transaction, newOwnerId)
    await publishEvent(transaction, 'workspaceOwnerChanged', { workspaceId })
    await notifyMember(transaction, workspace, newOwnerId, 'owner')
  })
}

export function setPlan(
  context: Context,
  workspaceId: string,
  plan: WorkspacePlan
): Promise<queries.WorkspaceRow> {
  return runInTransaction(context, async ({ db }) => {
    const workspace = requireFound(await queries.lockWorkspace(db, workspaceId))
    await queries.updateWorkspacePlan(db, workspaceId, plan)
    return { ...workspace, plan }
  })
}

/** Returns true when the user owns a workspace that has other members. */
export function hasOwnedTeam({ db }: Context, userId: string): Promise<boolean> {
  return queries.hasOwnedTeam(db, userId)
}

/** An owned workspace remains without a name, because its leases and bills do. */
export async function eraseMemberships(context: Context, userId: string): Promise<void> {
  for (const { id: workspaceId } of await listMemberships(context, userId)) {
    await queries.deleteMember(context.db, workspaceId, userId)
    await publishEvent(context, 'memberChanged', { workspaceId, userId, role: null })
  }
  await queries.clearOwnedWorkspaceNames(context.db, userId)
}
