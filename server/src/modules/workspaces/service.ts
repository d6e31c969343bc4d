import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors } from '../../http/errors.ts'
import {
  hasPermission,
  type WorkspacePermission,
  type WorkspaceRole
} from '../../rules/workspaces.ts'
import * as queries from './queries.ts'

/** Creates a solo workspace with `ownerId` as its admin, and returns its id. */
export function createWorkspace(context: Context, ownerId: string, name: string): Promise<string> {
  return runInTransaction(context, async ({ db, clock }) => {
    const id = createId()
    const createdAt = clock.now()
    await queries.insertWorkspace(db, { id, name, ownerId, createdAt })
    await queries.insertMember(db, { workspaceId: id, userId: ownerId, role: 'admin', createdAt })
    return id
  })
}

/** Copies the user's current name to their workspaces that are named after their owner. */
export function syncDefaultWorkspaceNames({ db }: Context, ownerId: string): Promise<void> {
  return queries.updateDefaultWorkspaceNames(db, ownerId)
}

export async function listMemberships(
  { db, subscriptions }: Context,
  userId: string
): Promise<queries.MembershipRow[]> {
  const memberships = await queries.selectMemberships(db, userId)
  return Promise.all(
    memberships.map(async (row) => ({ ...row, plan: await subscriptions.getPlan(row) }))
  )
}

export async function findMemberRole(
  { db, callerRoles }: Context,
  userId: string,
  workspaceId: string
): Promise<WorkspaceRole | undefined> {
  if (callerRoles?.userId === userId) return callerRoles.byWorkspaceId.get(workspaceId) ?? undefined
  return (await queries.selectMember(db, workspaceId, userId))?.role
}

/** Returns `role`. Throws 404 when it is absent and 403 when it lacks `permission`. */
export function requireRolePermission(
  role: WorkspaceRole | null | undefined,
  permission: WorkspacePermission
): WorkspaceRole {
  if (!role) throw commonErrors.not_found()
  if (!hasPermission(role, permission)) throw commonErrors.forbidden()
  return role
}

/** Returns the user's role. Throws 404 for a non-member and 403 for a role without `permission`. */
export async function requirePermission(
  context: Context,
  userId: string,
  workspaceId: string,
  permission: WorkspacePermission
): Promise<WorkspaceRole> {
  return requireRolePermission(await findMemberRole(context, userId, workspaceId), permission)
}

export async function listAdminIds({ db }: Context, workspaceId: string): Promise<string[]> {
  return (await queries.selectAdmins(db, workspaceId)).map(({ userId }) => userId)
}
