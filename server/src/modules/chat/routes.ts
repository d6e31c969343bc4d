import { idParams } from '../../http/fields.ts'
import { createPageSchema } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import {
  getConversation,
  openInquiryConversation,
  openLeaseConversation,
  openPropertyConversation
} from './conversations.ts'
import { getInboxCounts, listInbox } from './inbox.ts'
import { listMessages } from './messages.ts'
import {
  conversationSchema,
  inboxCountsSchema,
  inboxItemSchema,
  inboxQuery,
  inboxScopeQuery,
  messageSchema,
  messagesQuery
} from './schemas.ts'

const ASK_LIMIT: RateLimit = { name: 'ask', maxCount: 60, windowMs: HOUR_MS }

export const chatRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    summary: "Lists the caller's conversations, or a workspace's, by latest activity",
    access: 'user',
    query: inboxQuery,
    response: createPageSchema(inboxItemSchema),
    handle: ({ context, user, query }) => listInbox(context, user.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/inbox/counts',
    summary: 'Counts unread messages and flagged conversations',
    access: 'user',
    query: inboxScopeQuery,
    response: inboxCountsSchema,
    handle: ({ context, user, query }) => getInboxCounts(context, user.id, query.workspaceId)
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{id}',
    summary: 'Returns a conversation as the caller sees it',
    access: 'user',
    params: idParams,
    response: conversationSchema,
    handle: ({ context, user, params }) => getConversation(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{id}/messages',
    summary: 'Lists messages newest first, or oldest first from `afterSequence`',
    access: 'user',
    params: idParams,
    query: messagesQuery,
    response: createPageSchema(messageSchema),
    handle: ({ context, user, params, query }) => listMessages(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/conversations',
    summary: "Opens the caller's conversation about a listing, and its inquiry",
    access: 'user',
    params: idParams,
    response: conversationSchema,
    handle: async ({ context, user, params }) => {
      await consumeRateLimit(context, ASK_LIMIT, user.id)
      return openPropertyConversation(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/inquiries/{id}/conversation',
    summary: "Opens the conversation between an inquiry's renter and workspace",
    access: 'user',
    params: idParams,
    response: conversationSchema,
    handle: ({ context, user, params }) => openInquiryConversation(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/leases/{id}/conversation',
    summary: "Opens the conversation between a lease's tenant and workspace",
    access: 'user',
    params: idParams,
    response: conversationSchema,
    handle: ({ context, user, params }) => openLeaseConversation(context, user.id, params.id)
  })
]
