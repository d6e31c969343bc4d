import { z } from 'zod'

import { idParams } from '../../http/fields.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { readUploadedFile } from '../media/upload.ts'
import { requirePermission } from '../workspaces/service.ts'
import { renderLeasePreview, requirePdf, storeLeaseFile } from './documents.ts'
import { getInquiryDraft, getInvitationDraft, getRenewalDraft } from './drafts.ts'
import { leaseErrors } from './errors.ts'
import { issueInquiryLease, renewLease } from './issuing.ts'
import { getLease } from './lists.ts'
import { ISSUE_LIMIT, PDF_LIMIT, UPLOAD_LIMIT } from './rateLimits.ts'
import {
  leaseBody,
  leaseDraftSchema,
  leaseFileSchema,
  leaseSchema,
  previewQuery,
  renewalBody
} from './schemas.ts'

export const issuingRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties/{id}/lease-draft',
    summary: 'Suggested terms for a tenant invitation',
    access: 'user',
    params: idParams,
    response: leaseDraftSchema,
    handle: ({ context, user, params }) => getInvitationDraft(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/inquiries/{id}/lease-draft',
    summary: 'Suggested terms from an application and its listing',
    access: 'user',
    params: idParams,
    response: leaseDraftSchema,
    handle: ({ context, user, params }) => getInquiryDraft(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/leases/{id}/renewal-draft',
    summary: 'Suggested terms for a renewal, at the current rent',
    access: 'user',
    params: idParams,
    response: leaseDraftSchema,
    handle: ({ context, user, params }) => getRenewalDraft(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/properties/{id}/lease-preview',
    summary: 'The generated contract for the given terms, unsigned and with no tenant',
    access: 'user',
    params: idParams,
    query: previewQuery,
    responseContentType: 'application/pdf',
    handle: async ({ context, user, params, query, response }) => {
      await consumeRateLimit(context, PDF_LIMIT, user.id)
      const bytes = await renderLeasePreview(context, user, params.id, query)
      response.attachment('lease-preview.pdf').send(bytes)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/inquiries/{id}/lease',
    summary: 'Issues a lease to an approved applicant',
    access: 'user',
    params: idParams,
    body: leaseBody,
    response: leaseSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, ISSUE_LIMIT, user.id)
      return getLease(context, user.id, await issueInquiryLease(context, user, params.id, body))
    }
  }),
  defineRoute({
    method: 'post',
    path: '/leases/{id}/renewal',
    summary: 'Issues a lease that starts the day after this one ends; omitted terms carry over',
    access: 'user',
    params: idParams,
    body: renewalBody,
    response: leaseSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, ISSUE_LIMIT, user.id)
      return getLease(context, user.id, await renewLease(context, user, params.id, body))
    }
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces/{id}/lease-files',
    summary: "Uploads the landlord's own lease PDF",
    access: 'user',
    params: idParams,
    body: z.object({ file: z.string().meta({ format: 'binary' }) }),
    bodyFormat: 'multipart',
    response: leaseFileSchema,
    handle: async ({ context, user, params, request, response }) => {
      await requirePermission(context, user.id, params.id, 'manage')
      await consumeRateLimit(context, UPLOAD_LIMIT, user.id)
      const bytes = await readUploadedFile(request, response, leaseErrors.lease_file_too_large)
      requirePdf(bytes)
      return storeLeaseFile(context, params.id, bytes, 'upload')
    }
  })
]
