import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { getMediaUrl } from '../media/urls.ts'
import { getPropertyRecord } from '../properties/access.ts'
import { toPropertySummary } from '../properties/summary.ts'
import { selectCard, type CardRow } from './boardQueries.ts'
import { selectHistory, selectInquiryLease } from './detailQueries.ts'
import type { InquiryRecord } from './queries.ts'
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

/** Loads all that either party may see. Each route's response schema drops the rest. */
export async function loadInquiryDetail(
  context: Context,
  record: InquiryRecord
): Promise<Inquiry & { address: string }> {
  const card = requireFound(await selectCard(context.db, record.id))
  const property = await getPropertyRecord(context, record.propertyId)
  const lease = await selectInquiryLease(context.db, record)
  const history = (await selectHistory(context.db, record.id)).reverse()
  return {
    ...record,
    ...toInquiryCard(context, card),
    property: toPropertySummary(context, property),
    address: [property.address, property.cityName].filter(Boolean).join(', '),
    lease: lease ?? null,
    hasSignedLease: lease?.isSigned ?? false,
    history
  }
}
