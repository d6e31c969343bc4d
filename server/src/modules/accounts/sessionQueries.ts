import type { Database } from '../../database/database.ts'
import type { Language } from '../../rules/accounts.ts'
import type { WorkspaceRole } from '../../rules/workspaces.ts'
import type { RoleColumns } from './queries.ts'

type SessionRow = RoleColumns & {
  id: string
  sessionId: string
  name: string
  language: Language
  expiresAt: Date
  workspaceId: string | null
  workspaceRole: WorkspaceRole | null
}

/** Returns one row for each of the user's workspaces, or a single row without one. */
export function selectSessionRows(
  db: Database,
  tokenHash: string,
  now: Date
): Promise<SessionRow[]> {
  return db.selectAll(
    `SELECT u.id, s.id AS session_id, s.expires_at, u.name, u.language,
       u.is_renter, u.is_landlord, u.is_moderator, m.workspace_id, m.role AS workspace_role
     FROM sessions s JOIN users u ON u.id = s.user_id LEFT JOIN members m ON m.user_id = u.id
     WHERE s.token_hash = ? AND s.expires_at > ? AND u.status = 'active'`,
    [tokenHash, now]
  )
}

export async function insertSession(
  db: Database,
  session: { id: string; tokenHash: string; userId: string; expiresAt: Date }
): Promise<void> {
  await db.execute('INSERT INTO sessions (id, token_hash, user_id, expires_at) VALUES (?)', [
    [session.id, session.tokenHash, session.userId, session.expiresAt]
  ])
}

export async function updateSessionExpiry(
  db: Database,
  sessionId: string,
  expiresAt: Date
): Promise<void> {
  await db.execute('UPDATE sessions SET expires_at = ? WHERE id = ?', [expiresAt, sessionId])
}

export function selectUserSessions(db: Database, userId: string): Promise<{ id: string }[]> {
  return db.selectAll('SELECT id FROM sessions WHERE user_id = ?', [userId])
}

export function selectExpiredSessions(db: Database, now: Date): Promise<{ id: string }[]> {
  return db.selectAll('SELECT id FROM sessions WHERE expires_at <= ? LIMIT 10000', [now])
}

export async function deleteSessions(db: Database, sessionIds: string[]): Promise<void> {
  await db.execute('DELETE FROM sessions WHERE id IN (?)', [sessionIds])
}
