import type { RateLimit } from '../../http/rateLimit.ts'
import { HOUR_MS } from '../../rules/calendar.ts'

/** Shared by applications and bookings, since each one notifies a landlord. */
export const RENTER_REQUEST_LIMIT: RateLimit = {
  name: 'renter-request',
  maxCount: 30,
  windowMs: HOUR_MS
}
