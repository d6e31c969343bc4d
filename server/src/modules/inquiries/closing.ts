import type { Context } from '../../context.ts'
import { cancelUnsignedInquiryLease } from '../leases/service.ts'
import { releaseUpcomingBooking } from '../viewings/bookings.ts'
import type { InquiryRecord } from './queries.ts'
import { recordStageMove } from './service.ts'

/** Closes the inquiry and frees the viewing spot and the bed that it held. */
export async function closeInquiry(
  transaction: Context,
  inquiry: InquiryRecord,
  toStage: 'moved_in' | 'declined',
  authorId: string
): Promise<void> {
  await recordStageMove(transaction, inquiry, toStage, authorId)
  await releaseUpcomingBooking(transaction, inquiry.id)
  await cancelUnsignedInquiryLease(transaction, inquiry.id)
}
