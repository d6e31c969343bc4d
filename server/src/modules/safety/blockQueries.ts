import type { Database } from '../../database/database.ts'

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
