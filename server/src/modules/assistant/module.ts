import type { Module } from '../../module.ts'
import { CONTENT_TABLES, deleteOwnedContent, selectOwnedContent } from './queries.ts'
import { replyTask } from './replies.ts'
import { assistantRoutes } from './routes.ts'

export const assistantModule: Module = {
  name: 'assistant',
  routes: assistantRoutes,
  outboxTasks: [replyTask],
  listeners: {
    // A workspace's content is its owner's data. It stays when any other member is erased.
    async userErased({ db }, { userId }) {
      for (const table of CONTENT_TABLES) await deleteOwnedContent(db, table, userId)
    }
  },
  exportUserData: async ({ db }, userId) => ({
    faqs: await selectOwnedContent(db, 'faqs', userId),
    templates: await selectOwnedContent(db, 'templates', userId),
    officeHours: await selectOwnedContent(db, 'office_hours', userId)
  })
}
