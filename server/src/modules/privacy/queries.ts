import type { Database } from '../../database/database.ts'

export function selectUsersDueForErasure(
  db: Database,
  requestedBefore: Date
): Promise<{ id: string }[]> {
  return db.selectAll("SELECT id FROM users WHERE status = 'deleting' AND status_changed_at <= ?", [
    requestedBefore
  ])
}

/** Returns false when the deletion was cancelled or another instance has erased the user. */
export async function markUserErased(
  db: Database,
  userId: string,
  requestedBefore: Date
): Promise<boolean> {
  const rowCount = await db.execute(
    "UPDATE users SET status = 'erased' WHERE id = ? AND status = 'deleting' AND status_changed_at <= ?",
    [userId, requestedBefore]
  )
  return rowCount > 0
}

/** The row remains, because leases, bills and payments refer to it. */
export async function blankUser(db: Database, userId: string): Promise<void> {
  await db.execute(
    `UPDATE users SET name = '', avatar_id = NULL, hidden_name = NULL, hidden_avatar_id = NULL,
       email = NULL, phone = NULL, password_hash = '', is_moderator = FALSE, id_status = 'none',
       id_reject_reason = NULL, status_changed_at = NULL
     WHERE id = ?`,
    [userId]
  )
}

/** Deletes other users' notifications that name or quote the user. */
export async function deleteNotificationsAbout(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM notifications WHERE actor_id = ? AND user_id <> actor_id', [userId])
}

/** Counts a lease as the tenant's and as the workspace owner's. */
export async function hasActiveLease(db: Database, userId: string): Promise<boolean> {
  const lease = await db.selectOne(
    `SELECT 1 FROM leases WHERE tenant_id = ? AND status = 'active'
     UNION ALL
     SELECT 1 FROM leases l JOIN workspaces w ON w.id = l.workspace_id
     WHERE w.owner_id = ? AND l.status = 'active' LIMIT 1`,
    [userId, userId]
  )
  return lease !== undefined
}
