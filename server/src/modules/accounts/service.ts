import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { parseInput, requireFound } from '../../http/errors.ts'
import type { IdStatus, UserRole } from '../../rules/accounts.ts'
import { getMediaUrl } from '../media/urls.ts'
import {
  createWorkspace,
  listMemberships,
  syncDefaultWorkspaceNames
} from '../workspaces/service.ts'
import { identifierInput } from './identifier.ts'
import * as queries from './queries.ts'
import type { User, UserSummary } from './schemas.ts'
import { getRoles, revokeUserSessions } from './sessions.ts'

/** Returns the user with contact details: for that user, or for sending them email. */
export async function getUser(context: Context, userId: string): Promise<User> {
  const user = requireFound(await queries.selectUser(context.db, userId))
  const { id, name, email, phone, language, idStatus, idRejectReason, createdAt } = user
  return {
    ...{ id, name, email, phone, language, idStatus, idRejectReason, createdAt },
    avatarUrl: user.avatarId && getMediaUrl(context, user.avatarId, 'card'),
    roles: getRoles(user),
    workspaces: await listMemberships(context, userId)
  }
}

/** For operator commands. Throws unless `identifierText` is an account's email or number. */
export async function requireUserId({ db }: Context, identifierText: unknown): Promise<string> {
  const identifier = parseInput(identifierInput, identifierText)
  return requireFound(await queries.selectUserByIdentifier(db, identifier)).id
}

export function toUserSummary(
  context: Context,
  { id, name, avatarId, idStatus }: Pick<queries.UserRow, 'id' | 'name' | 'avatarId' | 'idStatus'>
): UserSummary {
  const avatarUrl = avatarId && getMediaUrl(context, avatarId, 'card')
  return { id, name, avatarUrl, isIdVerified: idStatus === 'verified' }
}

/** Idempotent. A new landlord, or one who no longer has a workspace, gets a solo workspace. */
export function grantRole(context: Context, userId: string, role: UserRole): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const user = requireFound(await queries.lockUser(transaction.db, userId))
    await queries.updateUserRole(transaction.db, userId, role)
    if (role !== 'landlord') return
    if (!user.isLandlord || (await listMemberships(transaction, userId)).length === 0) {
      await createWorkspace(transaction, userId, user.name)
    }
  })
}

/**
 * Any status other than `active` signs the user out everywhere. `deleting` also hides the name and
 * photo, after the listeners have named the user in their notices to the other party of a lease.
 */
export function setUserStatus(
  context: Context,
  userId: string,
  status: 'active' | 'suspended' | 'deleting'
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    await queries.updateUserStatus(db, userId, status, clock.now())
    if (status === 'active') await queries.restoreProfile(db, userId)
    else await revokeUserSessions(transaction, userId)
    await publishEvent(transaction, 'userStatusChanged', { userId, status })
    if (status === 'deleting') await queries.hideProfile(db, userId)
    await syncDefaultWorkspaceNames(transaction, userId)
  })
}

export function setIdStatus(
  context: Context,
  userId: string,
  idStatus: IdStatus,
  rejectReason: string | null = null
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await queries.updateIdStatus(transaction.db, userId, idStatus, rejectReason)
    await publishEvent(transaction, 'idStatusChanged', { userId })
  })
}
