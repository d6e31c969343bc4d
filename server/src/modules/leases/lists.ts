import { z } from 'zod'

import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { addDays, toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import { ENDING_SOON_DAYS } from '../../rules/leases.ts'
import { toUserSummary } from '../accounts/service.ts'
import { requirePermission } from '../workspaces/service.ts'
import { requireLeaseParty } from './access.ts'
import { selectLeaseDocument } from './documentQueries.ts'
import { toLeasedProperty } from './leasedProperty.ts'
import * as queries from './listQueries.ts'
import { selectRenewal } from './queries.ts'
import type { Lease, LeaseSummary, TenantCounts, TenantListQuery } from './schemas.ts'

const ownCursorSchema = z.tuple([z.boolean(), idInput])
const tenantCursorSchema = z.tuple([idInput, z.string(), idInput])

function getEndingByDate({ clock }: Context): CalendarDate {
  return addDays(toManilaDate(clock.now()), ENDING_SOON_DAYS)
}

function toLeaseSummary(context: Context, row: queries.LeaseSummaryRow): LeaseSummary {
  const { avatarId, idStatus } = row
  return {
    ...row,
    property: toLeasedProperty(context, row),
    tenant: toUserSummary(context, { id: row.tenantId, name: row.tenantName, avatarId, idStatus })
  }
}

export async function getLease(context: Context, userId: string, leaseId: string): Promise<Lease> {
  const { db, publicUrl } = context
  const { lease, party } = await requireLeaseParty(context, userId, leaseId, 'readAll')
  const otherParty = party === 'tenant' ? 'workspace' : 'tenant'
  const [summary, document, renewal, contact] = await Promise.all([
    queries.selectLeaseSummary(db, leaseId),
    selectLeaseDocument(db, leaseId),
    selectRenewal(db, leaseId),
    lease.tenantSignedAt && queries.selectPartyContact(db, leaseId, otherParty)
  ])
  return {
    ...lease,
    ...toLeaseSummary(context, requireFound(summary)),
    party,
    renewalLeaseId: renewal?.id ?? null,
    landlordSignedAt: lease.createdAt,
    contact: contact ?? null,
    pdfUrl: document ? `${publicUrl}/leases/${leaseId}/pdf` : null,
    document: document
      ? {
          isAttached: document.isUpload,
          sha256: document.sha256,
          tenantName: document.content.tenantName,
          landlordSignature: document.content.issuerName,
          tenantSignature: document.tenantSignature
        }
      : null
  }
}

export async function listOwnLeases(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<LeaseSummary>> {
  const after = decodeCursor(cursor, ownCursorSchema)
  const rows = await queries.selectTenantLeases(context.db, userId, after, limit + 1)
  const page = createPage(rows, limit, (row) => [row.isCurrent, row.id])
  return { ...page, items: page.items.map((row) => toLeaseSummary(context, row)) }
}

/** Ordered by listing and unit label. Each word of `query` must match the name, unit or title. */
export async function listTenants(
  context: Context,
  userId: string,
  workspaceId: string,
  { filter, query, propertyId, cursor, limit }: TenantListQuery
): Promise<Page<LeaseSummary>> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const rows = await queries.selectWorkspaceLeases(context.db, {
    ...{ workspaceId, filter, propertyId },
    endingByDate: getEndingByDate(context),
    words: query ? query.split(' ') : [],
    after: decodeCursor(cursor, tenantCursorSchema),
    limit: limit + 1
  })
  const page = createPage(rows, limit, (row) => [row.propertyId, row.unitSortKey, row.id])
  return { ...page, items: page.items.map((row) => toLeaseSummary(context, row)) }
}

export async function getTenantCounts(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<TenantCounts> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const endingByDate = getEndingByDate(context)
  return requireFound(await queries.selectTenantCounts(context.db, workspaceId, endingByDate))
}
