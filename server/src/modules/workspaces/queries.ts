import type { Database } from '../../database/database.ts'
import type { WorkspacePlan, WorkspaceRole } from '../../rules/workspaces.ts'

export type MembershipRow = {
  id: string
  name: string
  plan: WorkspacePlan
  role: WorkspaceRole
  isOwner: boolean
}

/** `named_after_id` is set when `name` is the owner's own. */
export async function insertWorkspace(
  db: Database,
  { id, name, ownerId, createdAt }: { id: string; name: string; ownerId: string; createdAt: Date }
): Promise<void> {
  await db.execute(
    `INSERT INTO workspaces (id, name, owner_id, created_at, named_after_id)
     VALUES (?, (SELECT id FROM users WHERE id = ? AND name = ?))`,
    [[id, name, ownerId, createdAt], ownerId, name]
  )
}

export async function updateDefaultWorkspaceNames(db: Database, ownerId: string): Promise<void> {
  await db.execute(
    `UPDATE workspaces SET name = (SELECT name FROM users WHERE id = ?), named_after_id = owner_id
     WHERE owner_id = ? AND named_after_id IS NOT NULL`,
    [ownerId, ownerId]
  )
}

export async function insertMember(
  db: Database,
  member: { workspaceId: string; userId: string; role: WorkspaceRole; createdAt: Date }
): Promise<void> {
  await db.execute('INSERT INTO members (workspace_id, user_id, role, created_at) VALUES (?)', [
    [member.workspaceId, member.userId, member.role, member.createdAt]
  ])
}

export function selectMemberships(db: Database, userId: string): Promise<MembershipRow[]> {
  return db.selectAll(
    `SELECT w.id, w.name, w.plan, m.role, w.owner_id = m.user_id AS is_owner
     FROM members m JOIN workspaces w ON w.id = m.workspace_id
     WHERE m.user_id = ? ORDER BY m.created_at, w.id`,
    [userId]
  )
}

export function selectMember(
  db: Database,
  workspaceId: string,
  userId: string
): Promise<{ role: WorkspaceRole } | undefined> {
  return db.selectOne('SELECT role FROM members WHERE workspace_id = ? AND user_id = ?', [
    workspaceId,
    userId
  ])
}

export function selectAdmins(db: Database, workspaceId: string): Promise<{ userId: string }[]> {
  return db.selectAll("SELECT user_id FROM members WHERE workspace_id = ? AND role = 'admin'", [
    workspaceId
  ])
}
