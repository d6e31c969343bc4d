import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import { getProperty } from './detail.ts'
import { createDraft, deleteDraft, duplicateProperty, updateProperty } from './editing.ts'
import { getPropertyStats, listReviewQueue, listWorkspaceProperties } from './lists.ts'
import { decideProperty } from './moderation.ts'
import { pauseProperty, publishProperty } from './publishing.ts'
import {
  propertyBody,
  propertyDecisionBody,
  propertySchema,
  propertyStatsSchema,
  queuedPropertySchema,
  workspacePropertiesQuery,
  workspacePropertySchema
} from './schemas.ts'

const CREATION_LIMIT: RateLimit = { name: 'create-property', maxCount: 200, windowMs: HOUR_MS }

export const propertyRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties/{id}',
    summary: 'One property',
    access: 'optional',
    params: idParams,
    response: propertySchema,
    handle: ({ context, user, params }) => getProperty(context, user, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/properties',
    summary: "A workspace's properties, newest first",
    access: 'user',
    params: idParams,
    query: workspacePropertiesQuery,
    response: createPageSchema(workspacePropertySchema),
    handle: ({ context, user, params, query }) =>
      listWorkspaceProperties(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/property-stats',
    summary: "The count of a workspace's properties by status, and their occupancy",
    access: 'user',
    params: idParams,
    response: propertyStatsSchema,
    handle: ({ context, user, params }) => getPropertyStats(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces/{id}/properties',
    summary: 'Creates a draft',
    access: 'user',
    params: idParams,
    body: propertyBody,
    response: propertySchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, CREATION_LIMIT, user.id)
      return getProperty(context, user, await createDraft(context, user.id, params.id, body))
    }
  }),
  defineRoute({
    method: 'patch',
    path: '/properties/{id}',
    summary: 'Edits a property; a new location or photo returns an approved one to review',
    access: 'user',
    params: idParams,
    body: propertyBody,
    response: propertySchema,
    handle: async ({ context, user, params, body }) => {
      await updateProperty(context, user.id, params.id, body)
      return getProperty(context, user, params.id)
    }
  }),
  defineRoute({
    method: 'delete',
    path: '/properties/{id}',
    summary: 'Deletes a draft that no other record refers to',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => deleteDraft(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/publish',
    summary: 'Sends a draft to review, or resumes a paused property',
    access: 'user',
    params: idParams,
    response: propertySchema,
    handle: async ({ context, user, params }) => {
      await publishProperty(context, user.id, params.id)
      return getProperty(context, user, params.id)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/pause',
    summary: 'Hides a published property',
    access: 'user',
    params: idParams,
    response: propertySchema,
    handle: async ({ context, user, params }) => {
      await pauseProperty(context, user.id, params.id)
      return getProperty(context, user, params.id)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/duplicate',
    summary: 'Copies a property into a new draft',
    access: 'user',
    params: idParams,
    response: propertySchema,
    handle: async ({ context, user, params }) => {
      await consumeRateLimit(context, CREATION_LIMIT, user.id)
      return getProperty(context, user, await duplicateProperty(context, user.id, params.id))
    }
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/properties',
    summary: 'Properties that await review, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: createPageSchema(queuedPropertySchema),
    handle: ({ context, user, query }) => listReviewQueue(context, user.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/properties/{id}/decision',
    summary: 'Approves or rejects a property in review',
    access: 'moderator',
    params: idParams,
    body: propertyDecisionBody,
    handle: ({ context, user, params, body }) => decideProperty(context, user.id, params.id, body)
  })
]
