import { idParams } from '../../http/fields.ts'
import { createPageSchema } from '../../http/pagination.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { requirePermission } from '../workspaces/service.ts'
import { writeBillsCsv } from './csvExport.ts'
import { getDashboard } from './dashboard.ts'
import { listWorkspaceBills } from './lists.ts'
import { getPayee, savePayoutAccount } from './payouts.ts'
import { BILL_WRITE_LIMIT, DOCUMENT_LIMIT } from './rateLimits.ts'
import * as schemas from './schemas.ts'
import { billUtilitySplit, calculateUtilitySplit } from './utilities.ts'
import { utilitySplitBody, utilitySplitSchema } from './utilitySchemas.ts'

export const workspaceBillingRoutes = [
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/billing-dashboard',
    summary: 'Collected and outstanding totals for a month and the five before it',
    access: 'user',
    params: idParams,
    query: schemas.monthQuery,
    response: schemas.dashboardSchema,
    handle: ({ context, user, params, query }) =>
      getDashboard(context, user.id, params.id, query.month)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/bills',
    summary: "A workspace's bills, open ones first; `month` narrows only closed bills",
    access: 'user',
    params: idParams,
    query: schemas.workspaceBillListQuery,
    response: createPageSchema(schemas.billSummarySchema),
    handle: ({ context, user, params, query }) =>
      listWorkspaceBills(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/bills/export',
    summary: "A workspace's bills as CSV",
    access: 'user',
    params: idParams,
    query: schemas.monthQuery,
    responseContentType: 'text/csv',
    handle: async ({ context, user, params, query, response }) => {
      await requirePermission(context, user.id, params.id, 'readAll')
      await consumeRateLimit(context, DOCUMENT_LIMIT, user.id)
      response.attachment(`pugad-bills-${query.month ?? 'all'}.csv`)
      await writeBillsCsv(context, params.id, query.month, response)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/payout-account',
    summary: 'The merchant reference that the gateway pays out to',
    access: 'user',
    params: idParams,
    response: schemas.payoutAccountSchema,
    handle: async ({ context, user, params }) => {
      await requirePermission(context, user.id, params.id, 'readAll')
      return getPayee(context, params.id)
    }
  }),
  defineRoute({
    method: 'put',
    path: '/workspaces/{id}/payout-account',
    summary: 'Sets the merchant reference that the gateway pays out to',
    access: 'user',
    params: idParams,
    body: schemas.payoutAccountBody,
    response: schemas.payoutAccountSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, BILL_WRITE_LIMIT, user.id)
      return savePayoutAccount(context, user, params.id, body.merchantReference)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/utility-splits/preview',
    summary: "Calculates each occupant's share of a utility without billing it",
    access: 'user',
    params: idParams,
    body: utilitySplitBody,
    response: utilitySplitSchema,
    handle: ({ context, user, params, body }) =>
      calculateUtilitySplit(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/utility-splits',
    summary: 'Bills each tenant for their share of a utility',
    access: 'user',
    params: idParams,
    body: utilitySplitBody,
    response: utilitySplitSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, BILL_WRITE_LIMIT, user.id)
      return billUtilitySplit(context, user.id, params.id, body)
    }
  })
]
