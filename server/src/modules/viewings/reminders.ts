import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { getViewingReminderKey } from '../../rules/viewings.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { claimDueReminders, selectBookings } from './bookingQueries.ts'
import { viewingReminderNotification } from './notifications.ts'

const BATCH_SIZE = 500

/** Returns the number of reminders claimed. One whose viewing has started is dropped. */
async function sendReminderBatch(transaction: Context): Promise<number> {
  const now = transaction.clock.now()
  const ids = await claimDueReminders(transaction.db, now, BATCH_SIZE)
  if (ids.length === 0) return 0
  const requests = (await selectBookings(transaction.db, ids))
    .filter(({ startsAt }) => startsAt > now)
    .map((booking) => ({
      userId: booking.renterId,
      params: booking,
      path: `/applications/${booking.inquiryId}`,
      localKey: getViewingReminderKey(booking.id)
    }))
  await sendNotifications(transaction, viewingReminderNotification, requests)
  return ids.length
}

export async function sendViewingReminders(context: Context): Promise<void> {
  let claimedCount: number
  do claimedCount = await runInTransaction(context, sendReminderBatch)
  while (claimedCount === BATCH_SIZE)
}
