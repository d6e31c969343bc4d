import type { Module } from '../../module.ts'
import { eraseDecisionReasons } from './decisions.ts'
import { selectUserSubmission } from './queries.ts'
import { verificationRoutes } from './routes.ts'

export const verificationModule: Module = {
  name: 'verification',
  routes: verificationRoutes,
  // The media module erases the ID images, and the submission's row cascades from them.
  listeners: { userErased: (context, { userId }) => eraseDecisionReasons(context, [userId]) },
  async exportUserData({ db }, userId) {
    const row = await selectUserSubmission(db, userId)
    return {
      idSubmission: row
        ? { status: row.status, createdAt: row.createdAt, reviewedAt: row.reviewedAt }
        : null
    }
  }
}
