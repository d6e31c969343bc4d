import type { Module } from '../../module.ts'
import { inquiryListeners } from './listeners.ts'
import { renterRoutes } from './renterRoutes.ts'
import { staffRoutes } from './staffRoutes.ts'
import { selectExportedInquiries } from './userQueries.ts'

export const inquiriesModule: Module = {
  name: 'inquiries',
  routes: [...renterRoutes, ...staffRoutes],
  listeners: inquiryListeners,
  exportUserData: async ({ db }, userId) => ({
    applications: await selectExportedInquiries(db, userId)
  })
}
