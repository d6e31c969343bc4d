import type { RateLimit } from '../../http/rateLimit.ts'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/calendar.ts'

/** Keyed by user. */
export const ISSUE_LIMIT: RateLimit = { name: 'lease-issue', maxCount: 200, windowMs: HOUR_MS }
export const UPLOAD_LIMIT: RateLimit = { name: 'lease-upload', maxCount: 100, windowMs: HOUR_MS }
export const PDF_LIMIT: RateLimit = { name: 'lease-pdf', maxCount: 60, windowMs: MINUTE_MS }

/** Keyed by invitation. */
export const RESEND_LIMIT: RateLimit = { name: 'tenant-resend', maxCount: 5, windowMs: DAY_MS }
