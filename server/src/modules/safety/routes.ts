import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import { userSummarySchema } from '../accounts/schemas.ts'
import { blockUser, listBlockedUsers, unblockUser } from './blocks.ts'
import { createReport, decideReport, listReportQueue } from './reports.ts'
import { reportBody, reportDecisionBody, reportSchema, suspensionSchema } from './schemas.ts'
import { liftSuspension, listSuspensions } from './suspensions.ts'

const REPORT_LIMIT: RateLimit = { name: 'report', maxCount: 20, windowMs: HOUR_MS }
const BLOCK_LIMIT: RateLimit = { name: 'block', maxCount: 60, windowMs: HOUR_MS }

export const safetyRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    summary: 'The users whom the caller has blocked',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, user, query }) => listBlockedUsers(context, user.id, query)
  }),
  defineRoute({
    method: 'put',
    path: '/me/blocks/{id}',
    summary: 'Blocks a user',
    access: 'user',
    params: idParams,
    handle: async ({ context, user, params }) => {
      await consumeRateLimit(context, BLOCK_LIMIT, user.id)
      await blockUser(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'delete',
    path: '/me/blocks/{id}',
    summary: 'Unblocks a user',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => unblockUser(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Reports a listing, user, post or message',
    access: 'user',
    body: reportBody,
    handle: async ({ context, user, body }) => {
      await consumeRateLimit(context, REPORT_LIMIT, user.id)
      await createReport(context, user.id, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/reports',
    summary: 'Open reports, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: createPageSchema(reportSchema),
    handle: ({ context, user, query }) => listReportQueue(context, user.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/reports/{id}/decision',
    summary: 'Dismisses a report, removes its content, or also suspends its author',
    access: 'moderator',
    params: idParams,
    body: reportDecisionBody,
    handle: ({ context, user, params, body }) => decideReport(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/suspensions',
    summary: 'Suspended users, newest first',
    access: 'moderator',
    query: pageQuery,
    response: createPageSchema(suspensionSchema),
    handle: ({ context, query }) => listSuspensions(context, query)
  }),
  defineRoute({
    method: 'delete',
    path: '/moderation/users/{id}/suspension',
    summary: "Lifts a user's suspension",
    access: 'moderator',
    params: idParams,
    handle: ({ context, user, params }) => liftSuspension(context, user.id, params.id)
  })
]
