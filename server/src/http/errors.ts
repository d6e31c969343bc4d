import type { z } from 'zod'

type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503

const messagesByCode = new Map<string, string>()

export type ErrorBody = {
  code: string
  message: string
  fieldErrors?: Record<string, string>
  fieldCodes?: Record<string, string>
}

export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    /** The error code of each invalid field, by dotted path. */
    readonly fieldCodes?: Record<string, string>
  ) {
    super(message)
  }

  toBody(): ErrorBody {
    const { code, message, fieldCodes } = this
    if (!fieldCodes) return { code, message }
    const fieldErrors = Object.fromEntries(
      Object.entries(fieldCodes).map(([field, fieldCode]) => [
        field,
        messagesByCode.get(fieldCode) ?? message
      ])
    )
    return { code, message, fieldErrors, fieldCodes }
  }
}

/**
 * Registers error codes and returns a factory for each. Passing `field` to a factory reports the
 * error under that field. A registered code also works as the message of a zod check.
 */
export function defineErrors<Code extends string>(
  definitions: Record<Code, [status: ErrorStatus, message: string]>
): Record<Code, (field?: string) => ApiError> {
  const factories = {} as Record<Code, (field?: string) => ApiError>
  for (const code of Object.keys(definitions) as Code[]) {
    const [status, message] = definitions[code]
    if (messagesByCode.has(code)) throw new Error(`Error code "${code}" is defined twice`)
    messagesByCode.set(code, message)
    factories[code] = (field) =>
      new ApiError(status, code, message, field ? { [field]: code } : undefined)
  }
  return factories
}

export function listErrorCodes(): string[] {
  return [...messagesByCode.keys()].sort()
}

export const commonErrors = defineErrors({
  invalid_input: [400, 'Some fields are not valid'],
  malformed_request: [400, 'The request could not be parsed'],
  required: [400, 'This is required'],
  invalid: [400, 'This value is not valid'],
  too_short: [400, 'This is too short'],
  too_long: [400, 'This is too long'],
  too_small: [400, 'This number is too low'],
  too_large: [400, 'This number is too high'],
  whole_pesos: [400, 'Enter whole pesos'],
  invalid_date: [400, 'Enter a valid date'],
  date_in_past: [400, 'Choose today or a later date'],
  unauthenticated: [401, 'Sign in to continue'],
  forbidden: [403, 'Your role does not allow this'],
  not_found: [404, 'Not found'],
  payload_too_large: [413, 'The request body is larger than 100 KB'],
  rate_limited: [429, 'Too many attempts. Try again later'],
  internal_error: [500, 'Something went wrong'],
  unavailable: [503, 'The service is temporarily unavailable']
})

function getIssueCode(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined && issue.code !== 'custom') return 'required'
  if (messagesByCode.has(issue.message)) return issue.message
  if (issue.code === 'too_big') return issue.origin === 'number' ? 'too_large' : 'too_long'
  if (issue.code !== 'too_small') return 'invalid'
  if (issue.origin === 'number') return 'too_small'
  return issue.minimum === 1 ? 'required' : 'too_short'
}

/** Parses `input`, or throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true })
  if (result.success) return result.data
  const fieldCodes: Record<string, string> = {}
  for (const issue of result.error.issues) {
    fieldCodes[issue.path.join('.') || 'body'] ??= getIssueCode(issue)
  }
  const { status, code, message } = commonErrors.invalid_input()
  throw new ApiError(status, code, message, fieldCodes)
}

/** Returns `record`, or throws a 404 when it is undefined. */
export function requireFound<Found>(record: Found | undefined): Found {
  if (record === undefined) throw commonErrors.not_found()
  return record
}
