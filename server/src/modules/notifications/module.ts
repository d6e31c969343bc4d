import type { Module } from '../../module.ts'
import { sendPushTask } from './delivery.ts'
import { deleteUserRows, selectAllNotifications } from './queries.ts'
import { notificationRoutes } from './routes.ts'
import { clearedEventSchema, notificationSchema } from './schemas.ts'
import { deleteExpiredNotifications, listPreferences } from './service.ts'

export const notificationsModule: Module = {
  name: 'notifications',
  routes: notificationRoutes,
  socketPayloads: [notificationSchema, clearedEventSchema],
  outboxTasks: [sendPushTask],
  jobs: [
    { name: 'delete-expired-notifications', cron: '40 3 * * *', run: deleteExpiredNotifications }
  ],
  listeners: { userErased: ({ db }, { userId }) => deleteUserRows(db, userId) },
  exportUserData: async (context, userId) => ({
    notifications: await selectAllNotifications(context.db, userId),
    notificationPreferences: await listPreferences(context, userId)
  })
}
