import type { Database } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import type { WorkspacePlan, WorkspaceRole } from '../../rules/workspaces.ts'

export type WorkspaceRow = { id: string; name: string; ownerId: string; plan: WorkspacePlan }

type MemberRow = {
  id: string
  name: string
  avatarId: string | null
  idStatus: IdStatus
  role: WorkspaceRole
  isOwner: boolean
  isInactive: boolean
  openInquiryCount: number
}

export function lockWorkspace(
  db: Database,
  workspaceId: string
): Promise<WorkspaceRow | undefined> {
  return db.selectOne('SELECT id, name, owner_id, plan FROM workspaces WHERE id = ? FOR UPDATE', [
    workspaceId
  ])
}

export function selectMembers(
  db: Database,
  workspaceId: string,
  afterUserId: string,
  rowCount: number
): Promise<MemberRow[]> {
  return db.selectAll(
    `SELECT u.id, u.name, u.avatar_id, u.id_status, m.role, w.owner_id = u.id AS is_owner,
       u.status <> 'active' AS is_inactive,
       (SELECT COUNT(*) FROM inquiries i
        WHERE i.assignee_id = u.id AND i.workspace_id = w.id AND i.is_open) AS open_inquiry_count
     FROM members m JOIN users u ON u.id = m.user_id JOIN workspaces w ON w.id = m.workspace_id
     WHERE m.workspace_id = ? AND m.user_id > ?
     ORDER BY m.user_id LIMIT ?`,
    [workspaceId, afterUserId, rowCount]
  )
}

/** Locks the user's workspaces, so that no invitation is accepted while the caller decides. */
export async function hasOwnedTeam(db: Database, userId: string): Promise<boolean> {
  await db.selectAll('SELECT id FROM workspaces WHERE owner_id = ? FOR UPDATE', [userId])
  const member = await db.selectOne(
    `SELECT 1 FROM workspaces w JOIN members m ON m.workspace_id = w.id
     JOIN users u ON u.id = m.user_id
     WHERE w.owner_id = ? AND u.id <> w.owner_id AND u.status = 'active' LIMIT 1`,
    [userId]
  )
  return member !== undefined
}

export async function updateWorkspaceName(db: Database, id: string, name: string): Promise<void> {
  await db.execute(
    `UPDATE workspaces w
     SET w.name = ?, w.named_after_id = (SELECT id FROM users WHERE id = w.owner_id AND name = ?)
     WHERE w.id = ?`,
    [name, name, id]
  )
}

export async function clearOwnedWorkspaceNames(db: Database, ownerId: string): Promise<void> {
  await db.execute("UPDATE workspaces SET name = '' WHERE owner_id = ?", [ownerId])
}

export async function updateWorkspaceOwner(
  db: Database,
  id: string,
  ownerId: string
): Promise<void> {
  await db.execute('UPDATE workspaces SET owner_id = ? WHERE id = ?', [ownerId, id])
}

export async function updateWorkspacePlan(
  db: Database,
  id: string,
  plan: WorkspacePlan
): Promise<void> {
  await db.execute('UPDATE workspaces SET plan = ? WHERE id = ?', [plan, id])
}

export async function updateMemberRole(
  db: Database,
  workspaceId: string,
  userId: string,
  role: WorkspaceRole
): Promise<void> {
  await db.execute('UPDATE members SET role = ? WHERE workspace_id = ? AND user_id = ?', [
    role,
    workspaceId,
    userId
  ])
}

export async function deleteMember(
  db: Database,
  workspaceId: string,
  userId: string
): Promise<void> {
  await db.execute('DELETE FROM members WHERE workspace_id = ? AND user_id = ?', [
    workspaceId,
    userId
  ])
}
