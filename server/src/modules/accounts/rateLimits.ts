import type { RateLimit } from '../../http/rateLimit.ts'
import { HOUR_MS, MINUTE_MS } from '../../rules/calendar.ts'

export const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in', maxCount: 10, windowMs: 15 * MINUTE_MS }
export const RESET_LIMIT: RateLimit = { name: 'reset', maxCount: 5, windowMs: HOUR_MS }

// Loose, because mobile carriers put many users behind one address.
export const ADDRESS_LIMIT: RateLimit = { name: 'address', maxCount: 300, windowMs: MINUTE_MS }
