import type { Database } from '../../database/database.ts'
import type { UserRow } from '../accounts/queries.ts'

type SuspensionRow = { id: string; userId: string; reason: string; createdAt: Date }

export function selectSuspension(db: Database, userId: string): Promise<SuspensionRow | undefined> {
  return db.selectOne('SELECT * FROM suspensions WHERE user_id = ?', [userId])
}

export function selectSuspensions(
  db: Database,
  beforeId: string,
  limit: number
): Promise<(SuspensionRow & Pick<UserRow, 'name' | 'avatarId' | 'idStatus'>)[]> {
  return db.selectAll(
    `SELECT s.*, u.name, u.avatar_id, u.id_status FROM suspensions s JOIN users u ON u.id = s.user_id
     WHERE s.id < ? ORDER BY s.id DESC LIMIT ?`,
    [beforeId, limit]
  )
}

/** An existing suspension keeps its reason. */
export async function insertSuspension(
  db: Database,
  { id, userId, reason, createdAt }: SuspensionRow
): Promise<void> {
  await db.execute('INSERT IGNORE INTO suspensions (id, user_id, reason, created_at) VALUES (?)', [
    [id, userId, reason, createdAt]
  ])
}

export async function deleteSuspension(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM suspensions WHERE user_id = ?', [userId])
}
