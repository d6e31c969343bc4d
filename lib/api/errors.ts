import type { Schema } from './types'

/** A failed request. `status` is 0 and `code` is `offline` when the server was not reached. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schema<'ErrorCode'> | 'offline',
    readonly fieldCodes: Record<string, string> = {}
  ) {
    super(`Request failed with status ${status} and code ${code}`)
  }
}

export function getErrorCode(error: unknown): ApiError['code'] {
  return error instanceof ApiError ? error.code : 'internal_error'
}
