import type { Module } from '../../module.ts'
import { eraseDecisionReasons } from '../verification/decisions.ts'
import { deleteUserBlocks, selectUserBlocks } from './blockQueries.ts'
import { deleteUserReports, selectUserReports } from './reportQueries.ts'
import { safetyRoutes } from './routes.ts'
import { deleteSuspension } from './suspensionQueries.ts'
import { reapplySuspension } from './suspensions.ts'

export const safetyModule: Module = {
  name: 'safety',
  routes: safetyRoutes,
  listeners: {
    async userStatusChanged(context, { userId, status }) {
      if (status === 'active') await reapplySuspension(context, userId)
    },
    async userErased(context, { userId }) {
      await deleteUserBlocks(context.db, userId)
      await deleteUserReports(context.db, userId)
      await deleteSuspension(context.db, userId)
      await eraseDecisionReasons(context, [userId])
    }
  },
  exportUserData: async ({ db }, userId) => ({
    blocks: await selectUserBlocks(db, userId),
    openReports: await selectUserReports(db, userId)
  })
}
