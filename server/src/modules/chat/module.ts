import type { Module } from '../../module.ts'
import { signalDataChanged } from '../notifications/delivery.ts'
import { clearAssignee, clearFlagsOfRenter, copyAssignee } from './conversationQueries.ts'
import * as messageQueries from './messageQueries.ts'
import { notifyUnreadMessageTask } from './notifications.ts'
import { chatRoutes } from './routes.ts'
import { flagEventSchema, readEventSchema } from './schemas.ts'
import { chatSocketEvents } from './socketEvents.ts'

export const chatModule: Module = {
  name: 'chat',
  routes: chatRoutes,
  socketEvents: chatSocketEvents,
  socketPayloads: [readEventSchema, flagEventSchema],
  outboxTasks: [notifyUnreadMessageTask],
  listeners: {
    async userErased({ db }, { userId }) {
      await clearFlagsOfRenter(db, userId)
      await messageQueries.clearMessagesOfSender(db, userId)
      await messageQueries.clearAssistantRepliesOfOwner(db, userId)
    },
    async inquiryAssigned(context, { previousAssigneeId, ...inquiry }) {
      await copyAssignee(context.db, inquiry)
      if (previousAssigneeId) signalDataChanged(context, [previousAssigneeId])
    },
    inquiryOpenedOrClosed: ({ db }, inquiry) => copyAssignee(db, inquiry),
    assigneeCleared: ({ db }, { userId, workspaceId }) => clearAssignee(db, userId, workspaceId)
  },
  exportUserData: async ({ db }, userId) => ({
    messages: await messageQueries.selectMessagesOfSender(db, userId)
  })
}
