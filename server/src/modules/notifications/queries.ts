import type { Database } from '../../database/database.ts'
import type { NotificationCategory } from '../../rules/notifications.ts'
import type { Notification } from './schemas.ts'

export type PreferenceRow = {
  category: NotificationCategory
  isPushEnabled: boolean
  isEmailEnabled: boolean
}

const NOTIFICATION_COLUMNS = 'id, category, title, body, path, local_key, is_read, created_at'

/** Without the hint, MySQL can scan every user's rows backwards by primary key. */
export function selectNotifications(
  db: Database,
  userId: string,
  beforeId: string,
  limit: number
): Promise<Notification[]> {
  return db.selectAll(
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications FORCE INDEX (newest_first)
     WHERE user_id = ? AND id < ? ORDER BY id DESC LIMIT ?`,
    [userId, beforeId, limit]
  )
}

export function selectAllNotifications(db: Database, userId: string): Promise<Notification[]> {
  return db.selectAll(
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications WHERE user_id = ? ORDER BY id`,
    [userId]
  )
}

export async function countUnread(db: Database, userId: string, maxCount: number): Promise<number> {
  const row = await db.selectOne<{ unreadCount: number }>(
    `SELECT COUNT(*) AS unread_count
     FROM (SELECT 1 FROM notifications WHERE user_id = ? AND is_read = FALSE LIMIT ?) unread`,
    [userId, maxCount]
  )
  return row?.unreadCount ?? 0
}

/** Returns the number of rows changed. A null `path` matches every notification. */
export function updateToRead(db: Database, userId: string, path: string | null): Promise<number> {
  return db.execute(
    `UPDATE notifications SET is_read = TRUE
     WHERE user_id = ? AND is_read = FALSE AND (? IS NULL OR path = ?)`,
    [userId, path, path]
  )
}

export function selectPreferences(db: Database, userId: string): Promise<PreferenceRow[]> {
  return db.selectAll(
    `SELECT category, is_push_enabled, is_email_enabled FROM notification_preferences
     WHERE user_id = ?`,
    [userId]
  )
}

/** An omitted channel keeps its stored value. */
export async function upsertPreference(
  db: Database,
  userId: string,
  category: NotificationCategory,
  { isPushEnabled, isEmailEnabled }: Partial<PreferenceRow>
): Promise<void> {
  await db.execute(
    `INSERT INTO notification_preferences (user_id, category, is_push_enabled, is_email_enabled)
     VALUES (?)
     ON DUPLICATE KEY UPDATE
       is_push_enabled = COALESCE(?, is_push_enabled),
       is_email_enabled = COALESCE(?, is_email_enabled)`,
    [
      [userId, category, isPushEnabled ?? true, isEmailEnabled ?? true],
      isPushEnabled ?? null,
      isEmailEnabled ?? null
    ]
  )
}

/** Returns the number of rows deleted, at most `limit`. */
export function deleteNotificationsBefore(
  db: Database,
  cutoff: Date,
  limit: number
): Promise<number> {
  return db.execute('DELETE FROM notifications WHERE created_at < ? LIMIT ?', [cutoff, limit])
}

export type NotificationOrigin = { actorId: string; path: string }

export async function deleteByOrigin(
  db: Database,
  userIds: string[],
  { actorId, path }: NotificationOrigin
): Promise<void> {
  await db.execute('DELETE FROM notifications WHERE user_id IN (?) AND actor_id = ? AND path = ?', [
    userIds,
    actorId,
    path
  ])
}

/** Deletes the user's own rows, and other users' notifications that name or quote them. */
export async function deleteUserRows(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM notifications WHERE user_id = ?', [userId])
  await db.execute('DELETE FROM notifications WHERE actor_id = ?', [userId])
  await db.execute('DELETE FROM notification_preferences WHERE user_id = ?', [userId])
}
