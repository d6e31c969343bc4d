import { getErrorCode } from './database/database.ts'

/**
 * MySQL and SMTP errors carry the statement or the recipient, in fields and in quoted parts of
 * the message. Only the code and a redacted stack are logged.
 */
export function serializeError(error: unknown): { code: unknown; stack: string } {
  const stack = error instanceof Error ? (error.stack ?? error.message) : String(error)
  return {
    code: getErrorCode(error),
    stack: stack
      .replace(/(entry|value:|near) '.*'/g, "$1 '[redacted]'")
      .replace(/[\w.+-]+@[\w.-]+/g, '[redacted]')
  }
}
