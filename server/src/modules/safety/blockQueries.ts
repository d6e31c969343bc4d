import type { Database } from '../../database/database.ts'
import type { UserRow } from '../accounts/queries.ts'

type BlockedUserRow = Pick<UserRow, 'id' | 'name' | 'avatarId' | 'idStatus' | 'isLandlord'>

/**
 * Returns SQL that is true when no block exists, in either direction, between the user in
 * `userIdColumn` and the viewer. It takes the viewer's id twice.
 */
export function createUnblockedCondition(userIdColumn: string): string {
  return `NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ? AND blocked_id = ${userIdColumn})
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = ? AND blocker_id = ${userIdColumn})`
}

export async function selectIsBlocked(
  db: Database,
  firstUserId: string,
  secondUserId: string
): Promise<boolean> {
  const block = await db.selectOne(
    `SELECT 1 FROM blocks
     WHERE (blocker_id = ? AND blocked_id = ?) OR (blocker_id = ? AND blocked_id = ?)`,
    [firstUserId, secondUserId, secondUserId, firstUserId]
  )
  return block !== undefined
}

export function selectBlockedUsers(
  db: Database,
  blockerId: string,
  beforeId: string,
  limit: number
): Promise<BlockedUserRow[]> {
  return db.selectAll(
    `SELECT u.id, u.name, u.avatar_id, u.id_status, u.is_landlord
     FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = ? AND b.blocked_id < ? ORDER BY b.blocked_id DESC LIMIT ?`,
    [blockerId, beforeId, limit]
  )
}

export function selectUserBlocks(
  db: Database,
  blockerId: string
): Promise<{ blockedId: string; createdAt: Date }[]> {
  return db.selectAll('SELECT blocked_id, created_at FROM blocks WHERE blocker_id = ?', [blockerId])
}

export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
  createdAt: Date
): Promise<void> {
  await db.execute('INSERT IGNORE INTO blocks (blocker_id, blocked_id, created_at) VALUES (?)', [
    [blockerId, blockedId, createdAt]
  ])
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string
): Promise<void> {
  await db.execute('DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?', [
    blockerId,
    blockedId
  ])
}

export async function deleteUserBlocks(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM blocks WHERE blocker_id = ?', [userId])
  await db.execute('DELETE FROM blocks WHERE blocked_id = ?', [userId])
}
