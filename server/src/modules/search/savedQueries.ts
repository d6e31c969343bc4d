import type { Database } from '../../database/database.ts'
import { getCardColumns, type CardRow } from './cardQueries.ts'

type Save = { userId: string; propertyId: string }

/** Returns false when the listing is not public. Saving twice keeps the first row. */
export async function insertSave(db: Database, save: Save & { id: string }): Promise<boolean> {
  const matchedRowCount = await db.execute(
    `INSERT INTO saved_properties (user_id, property_id, id)
     SELECT ?, s.property_id, ? FROM property_search s WHERE s.property_id = ?
     ON DUPLICATE KEY UPDATE id = id`,
    [save.userId, save.id, save.propertyId]
  )
  return matchedRowCount > 0
}

export async function deleteSave(db: Database, { userId, propertyId }: Save): Promise<void> {
  await db.execute('DELETE FROM saved_properties WHERE user_id = ? AND property_id = ?', [
    userId,
    propertyId
  ])
}

export function selectSavedCards(
  db: Database,
  userId: string,
  beforeId: string,
  rowCount: number
): Promise<(CardRow & { saveId: string })[]> {
  return db.selectAll(
    `SELECT ${getCardColumns(userId)}, saved.id AS save_id
     FROM saved_properties saved STRAIGHT_JOIN property_search s ON s.property_id = saved.property_id
     WHERE saved.user_id = ? AND saved.id < ? ORDER BY saved.id DESC LIMIT ?`,
    [userId, beforeId, rowCount]
  )
}

export function selectUserSaves(db: Database, userId: string): Promise<{ propertyId: string }[]> {
  return db.selectAll('SELECT property_id FROM saved_properties WHERE user_id = ? ORDER BY id', [
    userId
  ])
}

export async function deleteUserSaves(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM saved_properties WHERE user_id = ?', [userId])
}
