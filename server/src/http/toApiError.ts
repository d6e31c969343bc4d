import type { Logger } from 'pino'

import { getErrorCode } from '../database/database.ts'
import { ApiError, commonErrors } from './errors.ts'

const UNAVAILABLE_CODES = new Set<unknown>([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN'
])

/** Maps any thrown value to the error that the client receives, and logs server faults. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error
  // Express and its body parser set `status` on the errors that they throw.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500
  if (status === 413) return commonErrors.payload_too_large()
  if (status >= 400 && status < 500) return commonErrors.malformed_request()

  logger.error({ err: error }, 'Request failed')
  const isConnectionFatal = error instanceof Error && 'fatal' in error
  return isConnectionFatal || UNAVAILABLE_CODES.has(getErrorCode(error))
    ? commonErrors.unavailable()
    : commonErrors.internal_error()
}
