import type { Context } from '../../context.ts'
import type { EventListeners } from '../../events.ts'
import { lockPropertyRecord } from '../properties/access.ts'
import { deleteBooking, selectRenterBookings } from './bookingQueries.ts'
import type { Booking } from './schemas.ts'
import { selectOwnersBookedSlots } from './slotQueries.ts'
import { removeSlot } from './slots.ts'

async function deleteBookings(context: Context, bookings: Booking[]): Promise<void> {
  for (const booking of bookings) {
    await lockPropertyRecord(context, booking.propertyId)
    await deleteBooking(context.db, booking)
  }
}

export const viewingListeners: EventListeners = {
  /** No one should travel to meet, or hold a spot for, a suspended or departing user. */
  async userStatusChanged(context, { userId, status }) {
    if (status === 'active') return
    const now = context.clock.now()
    const bookings = await selectRenterBookings(context.db, userId)
    await deleteBookings(
      context,
      bookings.filter(({ startsAt }) => startsAt > now)
    )
    for (const slot of await selectOwnersBookedSlots(context.db, userId, now)) {
      await lockPropertyRecord(context, slot.propertyId)
      await removeSlot(context, slot)
    }
  },

  async userErased(context, { userId }) {
    await deleteBookings(context, await selectRenterBookings(context.db, userId))
  }
}
