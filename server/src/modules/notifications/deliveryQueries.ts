import type { Database } from '../../database/database.ts'
import type { Language } from '../../rules/accounts.ts'
import type { NotificationCategory } from '../../rules/notifications.ts'
import type { Notification } from './schemas.ts'

export type RecipientRow = {
  id: string
  language: Language
  email: string | null
  phone: string | null
  isPushEnabled: boolean
  isEmailEnabled: boolean
}

export function selectRecipients(
  db: Database,
  userIds: string[],
  category: NotificationCategory
): Promise<RecipientRow[]> {
  return db.selectAll(
    `SELECT u.id, u.language, u.email, u.phone,
       COALESCE(p.is_push_enabled, TRUE) AS is_push_enabled,
       COALESCE(p.is_email_enabled, TRUE) AS is_email_enabled
     FROM users u LEFT JOIN notification_preferences p ON p.user_id = u.id AND p.category = ?
     WHERE u.id IN (?) AND u.status = 'active'`,
    [category, userIds]
  )
}

export async function insertNotifications(
  db: Database,
  rows: { userId: string; actorId: string | null; notification: Notification }[]
): Promise<void> {
  await db.execute(
    `INSERT INTO notifications
       (user_id, actor_id, id, category, title, body, path, local_key, created_at) VALUES ?`,
    [
      rows.map(({ userId, actorId, notification }) => {
        const { id, category, title, body, path, localKey, createdAt } = notification
        return [userId, actorId, id, category, title, body, path, localKey, createdAt]
      })
    ]
  )
}
