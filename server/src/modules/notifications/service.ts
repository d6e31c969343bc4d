import type { Context } from '../../context.ts'
import { runAfterCommit } from '../../database/transaction.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { getUserRoom } from '../../realtime/rooms.ts'
import { DAY_MS } from '../../rules/calendar.ts'
import { NOTIFICATION_CATEGORIES } from '../../rules/notifications.ts'
import { signalDataChanged } from './delivery.ts'
import * as queries from './queries.ts'
import type { Notification } from './schemas.ts'

// The badge shows "99+" above 99, so counting further would be wasted.
const MAX_UNREAD_COUNT = 100
const RETENTION_MS = 180 * DAY_MS
const DELETE_BATCH_SIZE = 5000

export async function listNotifications(
  { db }: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Notification>> {
  const rows = await queries.selectNotifications(db, userId, decodeIdCursor(cursor), limit + 1)
  return createPage(rows, limit, ({ id }) => id)
}

export function getUnreadCount({ db }: Context, userId: string): Promise<number> {
  return queries.countUnread(db, userId, MAX_UNREAD_COUNT)
}

/** Tells each of the users' phones to remove the subject's notifications from its tray. */
function emitCleared(context: Context, userIds: string[], path: string | null): void {
  for (const userId of userIds) {
    runAfterCommit(context, () =>
      context.io.to(getUserRoom(userId)).emit('notification:cleared', { path })
    )
  }
}

/** Marks the user's notifications that open `path` as read, or all of them without a `path`. */
export async function markNotificationsRead(
  context: Context,
  userId: string,
  path: string | null = null
): Promise<void> {
  const changedCount = await queries.updateToRead(context.db, userId, path)
  if (changedCount > 0) emitCleared(context, [userId], path)
}

/** Deletes the notifications from `origin` that the users have received, and refreshes their apps. */
export async function retractNotifications(
  context: Context,
  userIds: string[],
  origin: queries.NotificationOrigin
): Promise<void> {
  await queries.deleteByOrigin(context.db, userIds, origin)
  emitCleared(context, userIds, origin.path)
  signalDataChanged(context, userIds)
}

export async function listPreferences(
  { db }: Context,
  userId: string
): Promise<queries.PreferenceRow[]> {
  const rows = await queries.selectPreferences(db, userId)
  return NOTIFICATION_CATEGORIES.map(
    (category) =>
      rows.find((row) => row.category === category) ?? {
        category,
        isPushEnabled: true,
        isEmailEnabled: true
      }
  )
}

export function updatePreference(
  { db }: Context,
  userId: string,
  change: Pick<queries.PreferenceRow, 'category'> & Partial<queries.PreferenceRow>
): Promise<void> {
  return queries.upsertPreference(db, userId, change.category, change)
}

export async function deleteExpiredNotifications({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - RETENTION_MS)
  let deletedCount = DELETE_BATCH_SIZE
  while (deletedCount === DELETE_BATCH_SIZE) {
    deletedCount = await queries.deleteNotificationsBefore(db, cutoff, DELETE_BATCH_SIZE)
  }
}
