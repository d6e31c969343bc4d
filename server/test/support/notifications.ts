import type { LaunchedServer } from './launchServer.ts'

type StoredNotification = { category: string; title: string; body: string; path: string }

/** Returns the user's stored notifications, oldest first. */
export function listNotifications(
  server: LaunchedServer,
  userId: string
): Promise<StoredNotification[]> {
  return server.context.db.selectAll(
    'SELECT category, title, body, path FROM notifications WHERE user_id = ? ORDER BY id',
    [userId]
  )
}
