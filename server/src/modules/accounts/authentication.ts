import type { Context } from '../../context.ts'
import { isDuplicateKeyError } from '../../database/database.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimit.ts'
import { getDeliveryAddress, type Contact } from '../system/email.ts'
import { accountErrors } from './errors.ts'
import { formatIdentifier, parseIdentifier } from './identifier.ts'
import { hashPassword, verifyPassword } from './passwords.ts'
import * as queries from './queries.ts'
import { SIGN_IN_LIMIT } from './rateLimits.ts'
import type { Session, SignInBody, SignUpBody } from './schemas.ts'
import { getUser, grantRole, setUserStatus } from './service.ts'
import { createSession } from './sessions.ts'

async function startSession(context: Context, userId: string): Promise<Session> {
  return { token: await createSession(context, userId), user: await getUser(context, userId) }
}

/** Every account must have an address that reset codes can reach. */
function getSignUpContact(context: Context, { identifier, email }: SignUpBody): Contact {
  if (identifier.phone && email?.trim()) {
    const recoveryEmail = parseIdentifier(email)?.email
    if (!recoveryEmail) throw accountErrors.invalid_email('email')
    return { email: recoveryEmail, phone: identifier.phone }
  }
  if (!getDeliveryAddress(context, identifier)) throw accountErrors.recovery_email_required('email')
  return identifier
}

export async function signUp(context: Context, body: SignUpBody): Promise<Session> {
  const user = {
    id: createId(),
    name: body.name,
    ...getSignUpContact(context, body),
    passwordHash: await hashPassword(body.password),
    language: body.language ?? 'en',
    createdAt: context.clock.now()
  }
  try {
    return await runInTransaction(context, async (transaction) => {
      await queries.insertUser(transaction.db, user)
      await grantRole(transaction, user.id, body.role)
      return startSession(transaction, user.id)
    })
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error
    const identifierOwner = await queries.selectUserByIdentifier(context.db, body.identifier)
    throw accountErrors.identifier_taken(identifierOwner ? 'identifier' : 'email')
  }
}

/** Commits on its own: a suspension may take effect now, and refuse the sign-in that follows. */
function cancelDeletion(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const user = await queries.lockUser(transaction.db, userId)
    if (user?.status === 'deleting') await setUserStatus(transaction, userId, 'active')
  })
}

export async function signIn(context: Context, body: SignInBody): Promise<Session> {
  const limitKey = formatIdentifier(body.identifier)
  await consumeRateLimit(context, SIGN_IN_LIMIT, limitKey)
  const user = await queries.selectUserByIdentifier(context.db, body.identifier)
  // Hashing makes an unknown identifier take as long as a wrong password.
  if (!user) await hashPassword(body.password)
  if (!user || !(await verifyPassword(user.passwordHash, body.password))) {
    throw accountErrors.invalid_credentials('password')
  }
  await resetRateLimit(context, SIGN_IN_LIMIT, limitKey)
  if (body.cancelDeletion) await cancelDeletion(context, user.id)

  return runInTransaction(context, async (transaction) => {
    // A reset, suspension or erasure may have committed while the password was being verified.
    const current = await queries.lockUser(transaction.db, user.id)
    if (current?.passwordHash !== user.passwordHash) {
      throw accountErrors.invalid_credentials('password')
    }
    if (current.status === 'suspended') throw accountErrors.account_suspended()
    if (current.status === 'deleting') throw accountErrors.deletion_pending()
    return startSession(transaction, user.id)
  })
}

/** Guards a sensitive change. Attempts are limited like sign-in attempts. */
export async function requireCurrentPassword(
  context: Context,
  userId: string,
  password: string
): Promise<void> {
  await consumeRateLimit(context, SIGN_IN_LIMIT, userId)
  const user = await queries.selectUser(context.db, userId)
  if (!user || !(await verifyPassword(user.passwordHash, password))) {
    throw accountErrors.wrong_password('currentPassword')
  }
  await resetRateLimit(context, SIGN_IN_LIMIT, userId)
}
