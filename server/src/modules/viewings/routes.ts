import { z } from 'zod'

import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import { RENTER_REQUEST_LIMIT } from '../inquiries/rateLimits.ts'
import { bookSlot, cancelBooking, listUpcomingBookings } from './bookings.ts'
import {
  bookingSchema,
  offeredSlotSchema,
  slotBody,
  slotSchema,
  staffSlotQuery,
  staffSlotSchema
} from './schemas.ts'
import { cancelSlot, createSlots, listOfferedSlots, listStaffSlots } from './slots.ts'

const SLOT_CREATION_LIMIT: RateLimit = { name: 'slot-creation', maxCount: 200, windowMs: HOUR_MS }

export const viewingRoutes = [
  defineRoute({
    method: 'post',
    path: '/properties/{id}/viewing-slots',
    summary: 'Creates a viewing slot, or one in each of several weeks, and returns the first',
    access: 'user',
    params: idParams,
    body: slotBody,
    response: z.object({ ...slotSchema.shape, createdCount: z.int() }),
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, SLOT_CREATION_LIMIT, user.id)
      return createSlots(context, user.id, params.id, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/properties/{id}/viewing-slots',
    summary: 'The upcoming slots of a published listing, soonest first',
    access: 'optional',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(offeredSlotSchema),
    handle: ({ context, user, params, query }) =>
      listOfferedSlots(context, user?.id ?? null, params.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/viewing-slots',
    summary: "A workspace's upcoming slots with who is coming, soonest first",
    access: 'user',
    params: idParams,
    query: staffSlotQuery,
    response: createPageSchema(staffSlotSchema),
    handle: ({ context, user, params, query }) => listStaffSlots(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'delete',
    path: '/viewing-slots/{id}',
    summary: 'Cancels a slot and notifies the renters who booked it',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => cancelSlot(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/viewing-slots/{id}/bookings',
    summary: "Books a slot, replacing the caller's upcoming booking for the same listing",
    access: 'user',
    params: idParams,
    response: bookingSchema,
    handle: async ({ context, user, params }) => {
      await consumeRateLimit(context, RENTER_REQUEST_LIMIT, user.id)
      return bookSlot(context, user.id, params.id)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/me/viewing-bookings',
    summary: "The caller's upcoming viewings, soonest first",
    access: 'user',
    query: pageQuery,
    response: createPageSchema(bookingSchema),
    handle: ({ context, user, query }) => listUpcomingBookings(context, user.id, query)
  }),
  defineRoute({
    method: 'delete',
    path: '/viewing-bookings/{id}',
    summary: "Cancels the caller's booking",
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => cancelBooking(context, user.id, params.id)
  })
]
