import type { Module } from '../../module.ts'
import { selectRenterBookings } from './bookingQueries.ts'
import { viewingListeners } from './listeners.ts'
import { sendViewingReminders } from './reminders.ts'
import { viewingRoutes } from './routes.ts'

export const viewingsModule: Module = {
  name: 'viewings',
  routes: viewingRoutes,
  jobs: [{ name: 'send-viewing-reminders', cron: '*/5 * * * *', run: sendViewingReminders }],
  listeners: viewingListeners,
  exportUserData: async ({ db }, userId) => ({ viewings: await selectRenterBookings(db, userId) })
}
