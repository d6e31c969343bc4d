import { booleanQuery, idInput, idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import {
  getApplication,
  listApplications,
  submitApplication,
  withdrawApplication
} from './applications.ts'
import { RENTER_REQUEST_LIMIT } from './rateLimits.ts'
import { applicationBody, applicationCardSchema, applicationSchema } from './schemas.ts'

export const renterRoutes = [
  defineRoute({
    method: 'post',
    path: '/properties/{id}/applications',
    summary: "Applies for a listing, advancing the caller's open inquiry if there is one",
    access: 'user',
    params: idParams,
    body: applicationBody,
    response: applicationSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, RENTER_REQUEST_LIMIT, user.id)
      return submitApplication(context, user.id, params.id, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/me/applications',
    summary: "The caller's inquiries as a renter, newest first",
    access: 'user',
    query: pageQuery.extend({ isOpen: booleanQuery.optional(), propertyId: idInput.optional() }),
    response: createPageSchema(applicationCardSchema),
    handle: ({ context, user, query }) => listApplications(context, user.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/applications/{id}',
    summary: "The renter's view of an inquiry",
    access: 'user',
    params: idParams,
    response: applicationSchema,
    handle: ({ context, user, params }) => getApplication(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/applications/{id}/withdrawal',
    summary: 'Withdraws an inquiry, with its upcoming viewing and unsigned lease',
    access: 'user',
    params: idParams,
    response: applicationSchema,
    handle: ({ context, user, params }) => withdrawApplication(context, user.id, params.id)
  })
]
