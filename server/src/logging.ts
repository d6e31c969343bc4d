import pino, { type Logger } from 'pino'

import { getErrorCode } from './database/database.ts'

/**
 * MySQL and SMTP errors carry the statement or the recipient, in fields and in quoted parts of
 * the message. Only the code and a redacted stack are logged.
 */
function serializeError(error: unknown): { code: unknown; stack: string } {
  const stack = error instanceof Error ? (error.stack ?? error.message) : String(error)
  return {
    code: getErrorCode(error),
    stack: stack
      .replace(/(entry|value:|near) '.*'/g, "$1 '[redacted]'")
      .replace(/[\w.+-]+@[\w.-]+/g, '[redacted]')
  }
}

/** Buffers its output, which saves a system call per request. pino flushes it on exit. */
export function createLogger(level: string): Logger {
  const destination = pino.destination({ sync: false, minLength: 4096, periodicFlush: 500 })
  return pino({ level, serializers: { err: serializeError } }, destination)
}
