import type { Context, SessionUser, WorkspaceRoles } from '../../context.ts'
import { createId, createToken, hashToken } from '../../database/ids.ts'
import { runAfterCommit } from '../../database/transaction.ts'
import { commonErrors } from '../../http/errors.ts'
import { getSessionRoom } from '../../realtime/rooms.ts'
import type { UserRole } from '../../rules/accounts.ts'
import { DAY_MS } from '../../rules/calendar.ts'
import type { RoleColumns } from './queries.ts'
import * as queries from './sessionQueries.ts'

const SESSION_DURATION_MS = 90 * DAY_MS

export function getRoles({ isRenter, isLandlord, isModerator }: RoleColumns): UserRole[] {
  const roles: UserRole[] = []
  if (isRenter) roles.push('renter')
  if (isLandlord) roles.push('landlord')
  if (isModerator) roles.push('moderator')
  return roles
}

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_DURATION_MS)
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = createToken()
  const expiresAt = getExpiry(clock.now())
  await queries.insertSession(db, {
    id: createId(),
    tokenHash: hashToken(token),
    userId,
    expiresAt
  })
  return token
}

/** Throws a 401 unless `token` is a live session. Use past half its lifetime extends it. */
export async function authenticateToken(
  { db, clock }: Context,
  token: string | undefined
): Promise<{ user: SessionUser; workspaceRoles: WorkspaceRoles }> {
  const now = clock.now()
  const rows = token ? await queries.selectSessionRows(db, hashToken(token), now) : []
  const [session] = rows
  if (!session) throw commonErrors.unauthenticated()
  const { id, sessionId, name, language, expiresAt } = session
  if (expiresAt.getTime() - now.getTime() < SESSION_DURATION_MS / 2) {
    await queries.updateSessionExpiry(db, sessionId, getExpiry(now))
  }
  const byWorkspaceId = new Map(rows.map((row) => [row.workspaceId, row.workspaceRole]))
  return {
    user: { id, sessionId, name, language, roles: getRoles(session) },
    workspaceRoles: { userId: id, byWorkspaceId }
  }
}

/** Deletes the sessions and disconnects their sockets. */
export async function revokeSessions(context: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return
  await queries.deleteSessions(context.db, sessionIds)
  runAfterCommit(context, () => {
    const rooms = sessionIds.map(getSessionRoom)
    // The local call does not wait for Redis, which may be unreachable.
    context.io.local.in(rooms).disconnectSockets(true)
    context.io.in(rooms).disconnectSockets(true)
  })
}

export async function revokeUserSessions(
  context: Context,
  userId: string,
  retainedSessionId?: string
): Promise<void> {
  const sessions = await queries.selectUserSessions(context.db, userId)
  const sessionIds = sessions.map(({ id }) => id).filter((id) => id !== retainedSessionId)
  await revokeSessions(context, sessionIds)
}

export async function revokeExpiredSessions(context: Context): Promise<void> {
  const sessions = await queries.selectExpiredSessions(context.db, context.clock.now())
  await revokeSessions(
    context,
    sessions.map(({ id }) => id)
  )
}
