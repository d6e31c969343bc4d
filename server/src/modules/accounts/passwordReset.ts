import { randomInt } from 'node:crypto'

import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimit.ts'
import { RESET_CODE_LENGTH, RESET_CODE_MINUTES } from '../../rules/accounts.ts'
import { MINUTE_MS } from '../../rules/calendar.ts'
import { enqueueEmail, getDeliveryAddress } from '../system/email.ts'
import { accountErrors } from './errors.ts'
import { formatIdentifier, type Identifier } from './identifier.ts'
import { hashPassword, verifyPassword } from './passwords.ts'
import { selectUserByIdentifier, updatePasswordHash } from './queries.ts'
import { RESET_LIMIT, SIGN_IN_LIMIT } from './rateLimits.ts'
import * as queries from './resetQueries.ts'
import type { ResetConfirmationBody } from './schemas.ts'
import { revokeUserSessions } from './sessions.ts'

const MAX_WRONG_ATTEMPT_COUNT = 5

const RESET_EMAILS = {
  en: (code: string) => ({
    subject: 'Your Pugad reset code',
    text: `${code} is your Pugad password reset code. It works for ${RESET_CODE_MINUTES} minutes. Never share it with anyone.`
  }),
  fil: (code: string) => ({
    subject: 'Ang iyong Pugad reset code',
    text: `${code} ang iyong Pugad password reset code. Valid ito nang ${RESET_CODE_MINUTES} minuto. Huwag itong ibigay kahit kanino.`
  })
}

/** Succeeds whether or not the account exists. */
export async function requestPasswordReset(
  context: Context,
  identifier: Identifier
): Promise<void> {
  await consumeRateLimit(context, RESET_LIMIT, formatIdentifier(identifier))
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0')
  const codeHash = await hashPassword(code)
  const user = await selectUserByIdentifier(context.db, identifier)
  if (!user) return

  const expiresAt = new Date(context.clock.now().getTime() + RESET_CODE_MINUTES * MINUTE_MS)
  const contact = getDeliveryAddress(context, identifier) ? identifier : user
  await runInTransaction(context, async (transaction) => {
    await queries.upsertResetCode(transaction.db, user.id, codeHash, expiresAt)
    await enqueueEmail(transaction, contact, RESET_EMAILS[user.language](code))
  })
}

/** Returns false rather than throwing, so that a wrong attempt's count commits. */
async function consumeResetCode(
  { db, clock }: Context,
  userId: string,
  code: string
): Promise<boolean> {
  const stored = await queries.lockResetCode(db, userId)
  if (!stored || stored.expiresAt <= clock.now()) return false
  if (stored.attemptCount >= MAX_WRONG_ATTEMPT_COUNT) return false
  if (!(await verifyPassword(stored.codeHash, code))) {
    await queries.incrementResetAttempts(db, userId)
    return false
  }
  await queries.deleteResetCode(db, userId)
  return true
}

export async function confirmPasswordReset(
  context: Context,
  { identifier, code, password }: ResetConfirmationBody
): Promise<void> {
  const isReset = await runInTransaction(context, async (transaction) => {
    const user = await selectUserByIdentifier(transaction.db, identifier)
    if (!user || !(await consumeResetCode(transaction, user.id, code))) return false
    await updatePasswordHash(transaction.db, user.id, await hashPassword(password))
    await revokeUserSessions(transaction, user.id)
    return true
  })
  if (!isReset) throw accountErrors.invalid_reset_code('code')
  await resetRateLimit(context, SIGN_IN_LIMIT, formatIdentifier(identifier))
}
