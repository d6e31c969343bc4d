import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { getLeasePdf } from './documents.ts'
import { getLease, getTenantCounts, listOwnLeases, listTenants } from './lists.ts'
import { PDF_LIMIT } from './rateLimits.ts'
import {
  earlyEndBody,
  leaseSchema,
  leaseSummarySchema,
  signatureBody,
  tenantCountsSchema,
  tenantListQuery,
  unitLabelBody
} from './schemas.ts'
import { cancelLease, endLeaseEarly, setUnitLabel } from './service.ts'
import { signLease } from './signing.ts'

export const leaseRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/leases',
    summary: "The caller's leases as a tenant, current ones first",
    access: 'user',
    query: pageQuery,
    response: createPageSchema(leaseSummarySchema),
    handle: ({ context, user, query }) => listOwnLeases(context, user.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/tenants',
    summary: "A workspace's leases, by listing and unit",
    access: 'user',
    params: idParams,
    query: tenantListQuery,
    response: createPageSchema(leaseSummarySchema),
    handle: ({ context, user, params, query }) => listTenants(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/tenant-counts',
    summary: 'The size of each tenant list',
    access: 'user',
    params: idParams,
    response: tenantCountsSchema,
    handle: ({ context, user, params }) => getTenantCounts(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/leases/{id}',
    summary: 'A lease, for its tenant or its workspace',
    access: 'user',
    params: idParams,
    response: leaseSchema,
    handle: ({ context, user, params }) => getLease(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/leases/{id}/pdf',
    summary: 'The lease document',
    access: 'user',
    params: idParams,
    responseContentType: 'application/pdf',
    handle: async ({ context, user, params, response }) => {
      await consumeRateLimit(context, PDF_LIMIT, user.id)
      const bytes = await getLeasePdf(context, user.id, params.id)
      response.attachment('lease.pdf').send(bytes)
    }
  }),
  defineRoute({
    method: 'patch',
    path: '/leases/{id}',
    summary: 'Changes the unit label',
    access: 'user',
    params: idParams,
    body: unitLabelBody,
    response: leaseSchema,
    handle: async ({ context, user, params, body }) => {
      await setUnitLabel(context, user.id, params.id, body.unitLabel)
      return getLease(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/leases/{id}/signature',
    summary: 'Signs the lease as its tenant',
    access: 'user',
    params: idParams,
    body: signatureBody,
    response: leaseSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, PDF_LIMIT, user.id)
      await signLease(context, user.id, params.id, body.fullName)
      return getLease(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/leases/{id}/cancellation',
    summary: 'Declines an unsigned lease, or cancels one that is unsigned or has not started',
    access: 'user',
    params: idParams,
    response: leaseSchema,
    handle: async ({ context, user, params }) => {
      await cancelLease(context, user.id, params.id)
      return getLease(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/leases/{id}/early-end',
    summary: 'Moves the last day earlier and cancels any renewal',
    access: 'user',
    params: idParams,
    body: earlyEndBody,
    response: leaseSchema,
    handle: async ({ context, user, params, body }) => {
      await endLeaseEarly(context, user.id, params.id, body.endDate)
      return getLease(context, user.id, params.id)
    }
  })
]
