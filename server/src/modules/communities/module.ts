import type { Module } from '../../module.ts'
import { deleteUserPosts, selectUserPosts } from './postQueries.ts'
import { selectUserMemberships } from './queries.ts'
import { communityRoutes } from './routes.ts'
import { setMembership } from './service.ts'

export const communitiesModule: Module = {
  name: 'communities',
  routes: communityRoutes,
  listeners: {
    async userErased(context, { userId }) {
      await deleteUserPosts(context.db, userId)
      for (const { communityId } of await selectUserMemberships(context.db, userId)) {
        await setMembership(context, userId, communityId, false)
      }
    }
  },
  exportUserData: async ({ db }, userId) => ({
    communities: await selectUserMemberships(db, userId),
    posts: await selectUserPosts(db, userId)
  })
}
