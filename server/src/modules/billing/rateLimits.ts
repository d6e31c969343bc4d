import type { RateLimit } from '../../http/rateLimit.ts'
import { HOUR_MS } from '../../rules/calendar.ts'

// Each of these writes notifies a tenant.
export const BILL_WRITE_LIMIT: RateLimit = { name: 'bill-write', maxCount: 600, windowMs: HOUR_MS }
export const DOCUMENT_LIMIT: RateLimit = { name: 'bill-document', maxCount: 120, windowMs: HOUR_MS }
