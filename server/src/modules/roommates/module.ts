import type { Module } from '../../module.ts'
import { deleteProfile } from './profileQueries.ts'
import { findProfile } from './profiles.ts'
import { deleteUserRequests, selectUserRequests } from './requestQueries.ts'
import { cancelRequestsBetween } from './requests.ts'
import { roommateRoutes } from './routes.ts'

export const roommatesModule: Module = {
  name: 'roommates',
  routes: roommateRoutes,
  listeners: {
    userBlocked: (context, { blockerId, blockedId }) =>
      cancelRequestsBetween(context, blockerId, blockedId),
    async userErased({ db }, { userId }) {
      await deleteProfile(db, userId)
      await deleteUserRequests(db, userId)
    }
  },
  exportUserData: async (context, userId) => ({
    lifestyleProfile: (await findProfile(context, userId)) ?? null,
    roommateRequests: await selectUserRequests(context.db, userId)
  })
}
