import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { DAY_MS } from '../../rules/calendar.ts'
import {
  decisionBody,
  idSubmissionBody,
  idSubmissionSchema,
  queuedIdSubmissionSchema
} from './schemas.ts'
import { decideIdSubmission, listIdQueue, submitId } from './service.ts'

const SUBMISSION_LIMIT: RateLimit = { name: 'id-submission', maxCount: 10, windowMs: DAY_MS }

export const verificationRoutes = [
  defineRoute({
    method: 'post',
    path: '/id-submissions',
    summary: 'Submits an ID and a selfie for review',
    access: 'user',
    body: idSubmissionBody,
    response: idSubmissionSchema,
    handle: async ({ context, user, body }) => {
      await consumeRateLimit(context, SUBMISSION_LIMIT, user.id)
      return submitId(context, user.id, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/id-submissions',
    summary: 'ID submissions that await review, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: createPageSchema(queuedIdSubmissionSchema),
    handle: ({ context, user, query }) => listIdQueue(context, user.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/id-submissions/{id}/decision',
    summary: 'Approves or rejects an ID submission',
    access: 'moderator',
    params: idParams,
    body: decisionBody,
    handle: ({ context, user, params, body }) =>
      decideIdSubmission(context, user.id, params.id, body)
  })
]
