import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { getMediaUrl } from '../media/urls.ts'
import { toPropertySummary } from '../properties/summary.ts'
import type { CardRow } from './boardQueries.ts'
import { selectDetail, selectHistory, type DetailRow } from './detailQueries.ts'
import type { Inquiry, InquiryCard } from './schemas.ts'

export function toPerson(
  context: Context,
  id: string,
  name: string,
  avatarId: string | null
): InquiryCard['renter'] {
  return { id, name, avatarUrl: avatarId && getMediaUrl(context, avatarId, 'card') }
}

export function toInquiryCard(context: Context, row: CardRow): InquiryCard {
  const { assigneeId, assigneeName, assigneeAvatarId } = row
  return {
    ...row,
    renter: toPerson(context, row.renterId, row.renterName, row.renterAvatarId),
    assignee: assigneeId
      ? toPerson(context, assigneeId, assigneeName ?? '', assigneeAvatarId)
      : null
  }
}

export async function getDetailRow({ db }: Context, id: string): Promise<DetailRow> {
  return requireFound(await selectDetail(db, id))
}

/** Adds the history. Holds all that either party may see: each route's schema drops the rest. */
export async function loadInquiryDetail(
  context: Context,
  row: DetailRow
): Promise<Inquiry & { address: string }> {
  const { propertyId, propertyTitle, leaseId, hasSignedLease } = row
  return {
    ...row,
    ...toInquiryCard(context, row),
    property: toPropertySummary(context, { ...row, id: propertyId, title: propertyTitle }),
    address: [row.address, row.cityName].filter(Boolean).join(', '),
    lease: leaseId ? { id: leaseId, isSigned: hasSignedLease } : null,
    history: (await selectHistory(context.db, row.id)).reverse()
  }
}
