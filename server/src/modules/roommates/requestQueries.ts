import type { Database } from '../../database/database.ts'
import type { RequestFilter } from '../../rules/roommates.ts'
import { createUnblockedCondition } from '../safety/blockQueries.ts'

export type RequestStatus = 'pending' | 'accepted' | 'declined'

export type RequestRow = {
  id: string
  fromId: string
  toId: string
  status: RequestStatus
  createdAt: Date
}

const REQUEST_COLUMNS = 'id, from_id, to_id, status, created_at'

const FILTER_CONDITIONS: Record<RequestFilter, string> = {
  received: "r.to_id = me.id AND r.status = 'pending'",
  sent: "r.from_id = me.id AND r.status = 'pending'",
  connected: "(r.from_id = me.id OR r.to_id = me.id) AND r.status = 'accepted'"
}

// Takes the user's id three times.
function createListSource(filter: RequestFilter): string {
  return `FROM users me
    JOIN roommate_requests r ON ${FILTER_CONDITIONS[filter]}
    JOIN users other ON other.id = IF(r.from_id = me.id, r.to_id, r.from_id)
    WHERE me.id = ? AND other.status = 'active' AND ${createUnblockedCondition('other.id')}`
}

export function selectRequestPage(
  db: Database,
  userId: string,
  page: { filter: RequestFilter; beforeId: string; limit: number }
): Promise<{ id: string; otherUserId: string }[]> {
  return db.selectAll(
    `SELECT r.id, other.id AS other_user_id ${createListSource(page.filter)} AND r.id < ?
     ORDER BY r.id DESC LIMIT ?`,
    [userId, userId, userId, page.beforeId, page.limit]
  )
}

export async function countReceivedRequests(db: Database, userId: string): Promise<number> {
  const row = await db.selectOne<{ requestCount: number }>(
    `SELECT COUNT(*) AS request_count ${createListSource('received')}`,
    [userId, userId, userId]
  )
  return row?.requestCount ?? 0
}

export function selectRequest(db: Database, requestId: string): Promise<RequestRow | undefined> {
  return db.selectOne(`SELECT ${REQUEST_COLUMNS} FROM roommate_requests WHERE id = ?`, [requestId])
}

export function selectUserRequests(db: Database, userId: string): Promise<RequestRow[]> {
  return db.selectAll(
    `SELECT ${REQUEST_COLUMNS} FROM roommate_requests WHERE from_id = ? OR to_id = ? ORDER BY id`,
    [userId, userId]
  )
}

export async function insertRequest(
  db: Database,
  { id, fromId, toId, createdAt }: Omit<RequestRow, 'status'>
): Promise<void> {
  await db.execute('INSERT INTO roommate_requests (id, from_id, to_id, created_at) VALUES (?)', [
    [id, fromId, toId, createdAt]
  ])
}

export async function updateRequestStatus(
  db: Database,
  requestId: string,
  status: RequestStatus,
  conversationId: string | null
): Promise<void> {
  await db.execute('UPDATE roommate_requests SET status = ?, conversation_id = ? WHERE id = ?', [
    status,
    conversationId,
    requestId
  ])
}

export async function deleteRequest(db: Database, requestId: string): Promise<void> {
  await db.execute('DELETE FROM roommate_requests WHERE id = ?', [requestId])
}

export async function deletePendingRequestsBetween(db: Database, userIds: string[]): Promise<void> {
  await db.execute(
    "DELETE FROM roommate_requests WHERE from_id IN (?) AND to_id IN (?) AND status = 'pending'",
    [userIds, userIds]
  )
}

export async function deleteUserRequests(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM roommate_requests WHERE from_id = ?', [userId])
  await db.execute('DELETE FROM roommate_requests WHERE to_id = ?', [userId])
}
