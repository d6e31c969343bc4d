import { z } from 'zod'

import { booleanQuery, idInput, idOutput, instantInput, instantOutput } from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import { MAX_SLOT_CAPACITY, MAX_SLOT_WEEK_COUNT } from '../../rules/viewings.ts'
import { inquiryCardSchema } from '../inquiries/schemas.ts'

export const slotSchema = z
  .object({
    id: idOutput,
    propertyId: idOutput,
    startsAt: instantOutput,
    capacity: z.int(),
    booked: z.int()
  })
  .meta({ id: 'ViewingSlot' })

export const offeredSlotSchema = z
  .object({
    ...slotSchema.shape,
    /** Set when the caller has booked this slot. */
    bookingId: idOutput.nullable()
  })
  .meta({ id: 'OfferedViewingSlot' })

export const staffSlotSchema = z
  .object({
    ...slotSchema.shape,
    propertyTitle: z.string(),
    /** For an agent, only the renters assigned to them, so this can be shorter than `booked`. */
    attendees: z.array(z.object({ inquiryId: idOutput, renter: inquiryCardSchema.shape.renter }))
  })
  .meta({ id: 'StaffViewingSlot' })

export const bookingSchema = z
  .object({
    id: idOutput,
    slotId: idOutput,
    inquiryId: idOutput,
    propertyId: idOutput,
    propertyTitle: z.string(),
    startsAt: instantOutput
  })
  .meta({ id: 'ViewingBooking' })

export const slotBody = z.object({
  startsAt: instantInput,
  capacity: z.int().min(1).max(MAX_SLOT_CAPACITY),
  /** The number of consecutive weeks, the first included. */
  weekCount: z.int().min(1).max(MAX_SLOT_WEEK_COUNT).default(1)
})

export const staffSlotQuery = pageQuery.extend({
  propertyId: idInput.optional(),
  bookedOnly: booleanQuery.optional()
})

export type Slot = z.output<typeof slotSchema>
export type OfferedSlot = z.output<typeof offeredSlotSchema>
export type StaffSlot = z.output<typeof staffSlotSchema>
export type Booking = z.output<typeof bookingSchema>
export type SlotBody = z.output<typeof slotBody>
export type StaffSlotQuery = z.output<typeof staffSlotQuery>
