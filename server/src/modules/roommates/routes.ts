import { z } from 'zod'

import { idParams } from '../../http/fields.ts'
import { createPageSchema } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { DAY_MS } from '../../rules/calendar.ts'
import { getMatch, listMatches } from './matches.ts'
import { findProfile, saveProfile } from './profiles.ts'
import { countReceivedRequests } from './requestQueries.ts'
import {
  acceptRequest,
  cancelRequest,
  declineRequest,
  listRequests,
  sendRequest
} from './requests.ts'
import {
  lifestyleProfileBody,
  lifestyleProfileSchema,
  matchesQuery,
  matchSchema,
  requestBody,
  requestsQuery
} from './schemas.ts'

const REQUEST_LIMIT: RateLimit = { name: 'roommate-request', maxCount: 30, windowMs: DAY_MS }

export const roommateRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/lifestyle-profile',
    summary: "The caller's lifestyle profile, if any, and their count of unanswered requests",
    access: 'user',
    response: z.object({
      profile: z.union([lifestyleProfileSchema, z.null()]),
      receivedRequestCount: z.number()
    }),
    handle: async ({ context, user }) => ({
      profile: (await findProfile(context, user.id)) ?? null,
      receivedRequestCount: await countReceivedRequests(context.db, user.id)
    })
  }),
  defineRoute({
    method: 'put',
    path: '/me/lifestyle-profile',
    summary: "Creates or replaces the caller's lifestyle profile",
    access: 'user',
    body: lifestyleProfileBody,
    response: lifestyleProfileSchema,
    handle: ({ context, user, body }) => saveProfile(context, user.id, body)
  }),
  defineRoute({
    method: 'get',
    path: '/roommates/matches',
    summary: "Visible profiles in the caller's city, best score first",
    access: 'user',
    query: matchesQuery,
    response: createPageSchema(matchSchema),
    handle: ({ context, user, query }) => listMatches(context, user.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/roommates/matches/{id}',
    summary: "One user's profile, scored against the caller's",
    access: 'user',
    params: idParams,
    response: matchSchema,
    handle: ({ context, user, params }) => getMatch(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/roommates/requests',
    summary: "The other party of each of the caller's requests, newest first",
    access: 'user',
    query: requestsQuery,
    response: createPageSchema(matchSchema),
    handle: ({ context, user, query }) => listRequests(context, user.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/roommates/requests',
    summary: 'Sends a connect request, or accepts a crossing one',
    access: 'user',
    body: requestBody,
    response: matchSchema,
    handle: async ({ context, user, body }) => {
      await consumeRateLimit(context, REQUEST_LIMIT, user.id)
      return sendRequest(context, user, body.userId)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/roommates/requests/{id}/accept',
    summary: 'Accepts a received request and opens a conversation',
    access: 'user',
    params: idParams,
    response: matchSchema,
    handle: ({ context, user, params }) => acceptRequest(context, user, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/roommates/requests/{id}/decline',
    summary: 'Declines a received request',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => declineRequest(context, user.id, params.id)
  }),
  defineRoute({
    method: 'delete',
    path: '/roommates/requests/{id}',
    summary: 'Cancels a sent request that is still pending',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => cancelRequest(context, user.id, params.id)
  })
]
