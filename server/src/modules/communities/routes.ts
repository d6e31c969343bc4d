import { z } from 'zod'

import { idOutput, idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import { propertySummarySchema } from '../properties/summary.ts'
import { listFeed } from './feed.ts'
import { createPost, deleteOwnPost, listAttachableProperties } from './posts.ts'
import {
  communitiesQuery,
  communityBody,
  communityDetailSchema,
  communitySchema,
  feedItemSchema,
  feedQuery,
  postBody
} from './schemas.ts'
import {
  createCommunity,
  editCommunity,
  getCommunityDetail,
  listCommunities,
  setMembership
} from './service.ts'

const POST_LIMIT: RateLimit = { name: 'post', maxCount: 10, windowMs: HOUR_MS }

export const communityRoutes = [
  defineRoute({
    method: 'get',
    path: '/communities',
    summary: 'Communities by name, optionally searched or filtered',
    access: 'user',
    query: communitiesQuery,
    response: createPageSchema(communitySchema),
    handle: ({ context, user, query }) => listCommunities(context, user.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/communities/{id}',
    summary: 'One community',
    access: 'user',
    params: idParams,
    response: communityDetailSchema,
    handle: ({ context, user, params }) => getCommunityDetail(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/communities',
    summary: 'Creates a community',
    access: 'moderator',
    body: communityBody,
    response: communitySchema,
    handle: ({ context, user, body }) => createCommunity(context, user.id, body)
  }),
  defineRoute({
    method: 'put',
    path: '/moderation/communities/{id}',
    summary: "Replaces a community's details",
    access: 'moderator',
    params: idParams,
    body: communityBody,
    response: communitySchema,
    handle: ({ context, user, params, body }) => editCommunity(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'put',
    path: '/communities/{id}/membership',
    summary: 'Joins a community',
    access: 'user',
    params: idParams,
    response: communitySchema,
    handle: ({ context, user, params }) => setMembership(context, user.id, params.id, true)
  }),
  defineRoute({
    method: 'delete',
    path: '/communities/{id}/membership',
    summary: 'Leaves a community',
    access: 'user',
    params: idParams,
    response: communitySchema,
    handle: ({ context, user, params }) => setMembership(context, user.id, params.id, false)
  }),
  defineRoute({
    method: 'get',
    path: '/communities/{id}/feed',
    summary: "Posts mixed with the listings in the community's city, newest first",
    access: 'user',
    params: idParams,
    query: feedQuery,
    response: createPageSchema(feedItemSchema),
    handle: ({ context, user, params, query }) => listFeed(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/communities/{id}/posts',
    summary: 'Posts text, optionally with a published listing',
    access: 'user',
    params: idParams,
    body: postBody,
    response: z.object({ id: idOutput }),
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, POST_LIMIT, user.id)
      return createPost(context, user.id, params.id, body)
    }
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/{id}',
    summary: "Deletes one of the caller's posts",
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => deleteOwnPost(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/me/attachable-properties',
    summary: 'Published listings that the caller has saved or manages, to attach to a post',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(propertySummarySchema),
    handle: ({ context, user, query }) => listAttachableProperties(context, user.id, query)
  })
]
