import type { Database } from '../../database/database.ts'
import type { WorkspaceRole } from '../../rules/workspaces.ts'
import type { InvitationPreview, PendingInvitation } from './schemas.ts'

export type InvitationRow = InvitationPreview & {
  id: string
  workspaceId: string
  expiresAt: Date
  isOwnerActive: boolean
}

type NewInvitation = {
  id: string
  workspaceId: string
  tokenHash: string
  identifier: string
  role: WorkspaceRole
  expiresAt: Date
}

export async function insertInvitation(db: Database, invitation: NewInvitation): Promise<void> {
  const { id, workspaceId, tokenHash, identifier, role, expiresAt } = invitation
  await db.execute(
    `INSERT INTO member_invitations (id, workspace_id, token_hash, identifier, role, expires_at)
     VALUES (?)`,
    [[id, workspaceId, tokenHash, identifier, role, expiresAt]]
  )
}

export function selectInvitation(
  db: Database,
  tokenHash: string
): Promise<InvitationRow | undefined> {
  return db.selectOne(
    `SELECT i.id, i.workspace_id, i.role, i.status, i.expires_at, w.name AS workspace_name,
       u.status = 'active' AS is_owner_active
     FROM member_invitations i JOIN workspaces w ON w.id = i.workspace_id
     JOIN users u ON u.id = w.owner_id WHERE i.token_hash = ?`,
    [tokenHash]
  )
}

export function selectPendingInvitations(
  db: Database,
  { workspaceId, now, beforeId }: { workspaceId: string; now: Date; beforeId: string },
  rowCount: number
): Promise<PendingInvitation[]> {
  return db.selectAll(
    `SELECT id, identifier, role, expires_at FROM member_invitations
     WHERE workspace_id = ? AND status = 'pending' AND expires_at > ? AND id < ?
     ORDER BY id DESC LIMIT ?`,
    [workspaceId, now, beforeId, rowCount]
  )
}

/** Returns false when the workspace has no such pending invitation. */
export async function closeInvitation(
  db: Database,
  workspaceId: string,
  invitationId: string,
  status: 'used' | 'revoked'
): Promise<boolean> {
  const rowCount = await db.execute(
    `UPDATE member_invitations SET status = ?, identifier = NULL
     WHERE id = ? AND workspace_id = ? AND status = 'pending'`,
    [status, invitationId, workspaceId]
  )
  return rowCount > 0
}

export async function revokeInvitationsTo(
  db: Database,
  workspaceId: string,
  identifier: string
): Promise<void> {
  await db.execute(
    `UPDATE member_invitations SET status = 'revoked', identifier = NULL
     WHERE workspace_id = ? AND identifier = ?`,
    [workspaceId, identifier]
  )
}

export async function revokeInvitationsToUser(db: Database, userId: string): Promise<void> {
  await db.execute(
    `UPDATE member_invitations i JOIN users u ON u.id = ?
     SET i.status = 'revoked', i.identifier = NULL WHERE i.identifier IN (u.email, u.phone)`,
    [userId]
  )
}

export async function expireInvitations(db: Database, now: Date): Promise<void> {
  await db.execute(
    `UPDATE member_invitations SET status = 'expired', identifier = NULL
     WHERE status = 'pending' AND expires_at <= ?`,
    [now]
  )
}
