import { z } from 'zod'

import {
  createLineInput,
  dateInput,
  dateOutput,
  idInput,
  idOutput,
  instantOutput,
  integerQuery,
  pesosInput
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  INVITATION_STATUSES,
  LEASE_END_REASONS,
  LEASE_STATUSES,
  MAX_DUE_DAY,
  MAX_UNIT_LABEL_LENGTH,
  TENANT_FILTERS
} from '../../rules/leases.ts'
import { identifierInput } from '../accounts/identifier.ts'
import { nameInput, userSummarySchema } from '../accounts/schemas.ts'
import { propertySummarySchema } from '../properties/summary.ts'

const unitLabelInput = createLineInput(MAX_UNIT_LABEL_LENGTH).nullable()

export const leaseBody = z.object({
  startDate: dateInput,
  endDate: dateInput,
  rentPhp: pesosInput.min(1, 'too_small'),
  dueDay: z.int().min(1, 'lease_due_day_range').max(MAX_DUE_DAY, 'lease_due_day_range'),
  depositPhp: pesosInput.optional().describe("Defaults to the listing's deposit"),
  unitLabel: unitLabelInput.optional(),
  fileId: idInput.optional().describe('An uploaded PDF to use instead of the generated one')
})

export const renewalBody = leaseBody.omit({ startDate: true }).partial({ dueDay: true })
export const invitationBody = leaseBody.extend({ identifier: identifierInput })
export const previewQuery = z.object({
  startDate: dateInput,
  endDate: dateInput,
  rentPhp: integerQuery.pipe(leaseBody.shape.rentPhp),
  depositPhp: integerQuery.pipe(pesosInput),
  dueDay: integerQuery.pipe(leaseBody.shape.dueDay),
  unitLabel: createLineInput(MAX_UNIT_LABEL_LENGTH).optional()
})
export const unitLabelBody = z.object({ unitLabel: unitLabelInput })
export const signatureBody = z.object({ fullName: nameInput })
export const earlyEndBody = z.object({ endDate: dateInput })
export const tokenInput = z.object({ token: z.string().trim().min(1).max(200) })

export const tenantListQuery = pageQuery.extend({
  filter: z.enum(TENANT_FILTERS).default('current'),
  query: createLineInput(100).optional(),
  propertyId: idInput.optional()
})

const termsSchema = z
  .object({
    startDate: dateOutput,
    endDate: dateOutput,
    rentPhp: z.number(),
    depositPhp: z.number(),
    dueDay: z.number(),
    unitLabel: z.string().nullable()
  })
  .meta({ id: 'LeaseTerms' })

export const leaseSummarySchema = z
  .object({
    ...termsSchema.shape,
    id: idOutput,
    status: z.enum(LEASE_STATUSES),
    endReason: z.enum(LEASE_END_REASONS).nullable(),
    originalEndDate: dateOutput.nullable(),
    holdExpiresAt: instantOutput.nullable(),
    isRenewed: z.boolean(),
    property: propertySummarySchema,
    tenant: userSummarySchema
  })
  .meta({ id: 'LeaseSummary' })

export const leaseSchema = z
  .object({
    ...leaseSummarySchema.shape,
    propertyId: idOutput,
    tenantId: idOutput,
    workspaceId: idOutput,
    workspaceName: z.string(),
    inquiryId: idOutput.nullable(),
    previousLeaseId: idOutput.nullable(),
    renewalLeaseId: idOutput.nullable(),
    party: z.enum(['tenant', 'workspace']),
    landlordSignedAt: instantOutput,
    tenantSignedAt: instantOutput.nullable(),
    pdfUrl: z.string().nullable(),
    document: z
      .object({
        isAttached: z.boolean(),
        sha256: z.string().nullable(),
        tenantName: z.string(),
        landlordSignature: z.string(),
        tenantSignature: z.string().nullable()
      })
      .nullable()
      .describe('Null once a lease has ended unsigned'),
    contact: z
      .object({ name: z.string(), email: z.string().nullable(), phone: z.string().nullable() })
      .nullable()
      .describe('The other party, once the lease is signed')
  })
  .meta({ id: 'Lease' })

export const leaseDraftSchema = z
  .object({
    workspaceId: idOutput,
    property: propertySummarySchema,
    city: z.object({ province: z.string(), isHighlyUrbanized: z.boolean() }).nullable(),
    tenant: userSummarySchema.nullable(),
    terms: termsSchema
  })
  .meta({ id: 'LeaseDraft' })

export const tenantCountsSchema = z
  .object({
    currentCount: z.number(),
    unsignedCount: z.number(),
    endingCount: z.number(),
    invitationCount: z.number()
  })
  .meta({ id: 'TenantCounts' })

export const leaseFileSchema = z.object({ id: idOutput, sha256: z.string() })

export const invitationLinkSchema = z
  .object({
    id: idOutput,
    token: z.string(),
    url: z.string(),
    isSent: z.boolean().describe('Whether an email or text message was queued')
  })
  .meta({ id: 'TenantInvitationLink' })

export const invitationSchema = z
  .object({
    ...termsSchema.shape,
    id: idOutput,
    identifier: z.string(),
    status: z.enum(INVITATION_STATUSES),
    sentAt: instantOutput,
    expiresAt: instantOutput,
    property: propertySummarySchema
  })
  .meta({ id: 'TenantInvitation' })

export const invitationPreviewSchema = z
  .object({
    status: z.enum(INVITATION_STATUSES),
    leaseId: idOutput.nullable().describe('Set when the caller is the one who accepted'),
    offer: z
      .object({
        ...termsSchema.shape,
        workspaceName: z.string(),
        expiresAt: instantOutput,
        property: propertySummarySchema
      })
      .nullable()
      .describe('Null unless the invitation is pending')
  })
  .meta({ id: 'TenantInvitationPreview' })

export type LeaseBody = z.output<typeof leaseBody>
export type RenewalBody = z.output<typeof renewalBody>
export type PreviewQuery = z.output<typeof previewQuery>
export type InvitationBody = z.output<typeof invitationBody>
export type TenantListQuery = z.output<typeof tenantListQuery>
export type LeaseSummary = z.output<typeof leaseSummarySchema>
export type Lease = z.output<typeof leaseSchema>
export type LeaseDraft = z.output<typeof leaseDraftSchema>
export type TenantCounts = z.output<typeof tenantCountsSchema>
export type LeaseFile = z.output<typeof leaseFileSchema>
export type InvitationLink = z.output<typeof invitationLinkSchema>
export type Invitation = z.output<typeof invitationSchema>
export type InvitationPreview = z.output<typeof invitationPreviewSchema>
