import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, type Page, type PageQuery } from '../../http/pagination.ts'
import { getViewingReminderTime } from '../../rules/viewings.ts'
import { notifyStaff } from '../inquiries/audience.ts'
import { lockContactableProperty } from '../inquiries/eligibility.ts'
import {
  getInquiryRecord,
  lockInquiry,
  openInquiry,
  type InquiryRecord
} from '../inquiries/service.ts'
import * as queries from './bookingQueries.ts'
import { viewingErrors } from './errors.ts'
import {
  bookingCancelledNotification,
  viewingBookedNotification,
  viewingRescheduledNotification
} from './notifications.ts'
import { decodeSlotCursor } from './paging.ts'
import type { Booking } from './schemas.ts'
import { selectSlot } from './slotQueries.ts'

function notifyStaffOfBooking(
  transaction: Context,
  inquiry: InquiryRecord,
  booking: Booking,
  template: typeof viewingBookedNotification
): Promise<void> {
  return notifyStaff(transaction, inquiry, template, { ...booking, renterName: inquiry.renterName })
}

/** A renter holds one upcoming booking per listing, so booking another slot reschedules it. */
export function bookSlot(context: Context, renterId: string, slotId: string): Promise<Booking> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    const { propertyId } = requireFound(await selectSlot(db, slotId))
    const property = await lockContactableProperty(transaction, renterId, propertyId)
    // Staff may have cancelled the slot while this transaction waited for the lock.
    const { startsAt, propertyTitle } = requireFound(await selectSlot(db, slotId))
    if (startsAt <= clock.now()) throw viewingErrors.slot_started()

    const inquiry = await openInquiry(transaction, property, renterId, 'viewing')
    const inquiryId = inquiry.id
    const previous = await queries.selectUpcomingBooking(db, inquiryId, clock.now())
    if (previous?.slotId === slotId) return previous

    const booking = { id: createId(), slotId, inquiryId, propertyId, propertyTitle, startsAt }
    const reminderTime = getViewingReminderTime(startsAt)
    const remindAt = reminderTime > clock.now() ? reminderTime : null
    if (!(await queries.insertBooking(db, booking, remindAt))) throw viewingErrors.slot_full()
    if (previous) await queries.deleteBooking(db, previous)
    const template = previous ? viewingRescheduledNotification : viewingBookedNotification
    await notifyStaffOfBooking(transaction, inquiry, booking, template)
    return booking
  })
}

export function cancelBooking(context: Context, renterId: string, id: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const [booking] = await queries.selectBookings(transaction.db, [id])
    if (booking?.renterId !== renterId) throw commonErrors.not_found()
    if (booking.startsAt <= transaction.clock.now()) throw viewingErrors.slot_started()
    await lockInquiry(transaction, booking.inquiryId)
    if (await queries.deleteBooking(transaction.db, booking)) {
      const inquiry = await getInquiryRecord(transaction, booking.inquiryId)
      await notifyStaffOfBooking(transaction, inquiry, booking, bookingCancelledNotification)
    }
  })
}

/** Frees the inquiry's upcoming booking with no notification. The caller holds the property lock. */
export async function releaseUpcomingBooking(
  { db, clock }: Context,
  inquiryId: string
): Promise<void> {
  const booking = await queries.selectUpcomingBooking(db, inquiryId, clock.now())
  if (booking) await queries.deleteBooking(db, booking)
}

export async function listUpcomingBookings(
  context: Context,
  renterId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Booking>> {
  const after = decodeSlotCursor(context, cursor)
  const bookings = await queries.selectRenterBookingPage(context.db, renterId, after, limit + 1)
  return createPage(bookings, limit, ({ startsAt, slotId }) => ({ startsAt, id: slotId }))
}
