import { z } from 'zod'

import {
  booleanQuery,
  createLineInput,
  createTextInput,
  idInput,
  idOutput,
  instantOutput
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  COMMUNITY_KINDS,
  FEED_FILTERS,
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH,
  MAX_POST_LENGTH
} from '../../rules/communities.ts'
import { userSummarySchema } from '../accounts/schemas.ts'
import { cityCodeInput, citySchema } from '../cities/service.ts'
import { propertySummarySchema } from '../properties/summary.ts'

export const communitySchema = z
  .object({
    id: idOutput,
    name: z.string(),
    kind: z.enum(COMMUNITY_KINDS),
    description: z.string(),
    cityCode: z.string(),
    cityName: z.string(),
    memberCount: z.number(),
    isJoined: z.boolean()
  })
  .meta({ id: 'Community' })

export const communityDetailSchema = communitySchema
  .extend({ city: citySchema })
  .meta({ id: 'CommunityDetail' })

export const communityBody = z.object({
  name: createLineInput(MAX_COMMUNITY_NAME_LENGTH).min(1),
  kind: z.enum(COMMUNITY_KINDS),
  cityCode: cityCodeInput,
  description: createLineInput(MAX_COMMUNITY_DESCRIPTION_LENGTH).default('')
})

export const communitiesQuery = pageQuery.extend({
  query: createLineInput(MAX_COMMUNITY_NAME_LENGTH).default(''),
  kind: z.enum(COMMUNITY_KINDS).optional(),
  joinedOnly: booleanQuery.default(false)
})

export const feedQuery = pageQuery.extend({ filter: z.enum(FEED_FILTERS).default('all') })

const feedPostSchema = z
  .object({
    kind: z.literal('post'),
    id: idOutput,
    createdAt: instantOutput,
    body: z.string(),
    author: userSummarySchema,
    isByLandlord: z.boolean(),
    property: z.union([propertySummarySchema, z.null()])
  })
  .meta({ id: 'FeedPost' })

const feedListingSchema = z
  .object({
    kind: z.literal('listing'),
    id: idOutput,
    createdAt: instantOutput,
    property: propertySummarySchema
  })
  .meta({ id: 'FeedListing' })

export const feedItemSchema = z
  .discriminatedUnion('kind', [feedPostSchema, feedListingSchema])
  .meta({ id: 'FeedItem' })

export const postBody = z.object({
  body: createTextInput(MAX_POST_LENGTH).min(1),
  propertyId: idInput.optional()
})

export type Community = z.output<typeof communitySchema>
export type CommunityDetail = z.output<typeof communityDetailSchema>
export type CommunityBody = z.output<typeof communityBody>
export type CommunitiesQuery = z.output<typeof communitiesQuery>
export type FeedItem = z.output<typeof feedItemSchema>
export type FeedQuery = z.output<typeof feedQuery>
export type PostBody = z.output<typeof postBody>
