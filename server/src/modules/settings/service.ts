import type { Context, SessionUser } from '../../context.ts'
import { isDuplicateKeyError } from '../../database/database.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { requireCurrentPassword } from '../accounts/authentication.ts'
import { accountErrors } from '../accounts/errors.ts'
import { hashPassword } from '../accounts/passwords.ts'
import { lockUser, updatePasswordHash } from '../accounts/queries.ts'
import { deleteResetCode } from '../accounts/resetQueries.ts'
import { revokeUserSessions } from '../accounts/sessions.ts'
import { requireOwnMediaId } from '../media/service.ts'
import { requestIdRecheck } from '../verification/service.ts'
import { syncDefaultWorkspaceNames } from '../workspaces/service.ts'
import * as queries from './queries.ts'
import type { IdentifierBody, PasswordBody, ProfileBody } from './schemas.ts'

/** A changed name returns a verified ID to review. */
export function changeProfile(context: Context, userId: string, body: ProfileBody): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const user = requireFound(await lockUser(transaction.db, userId))
    const { name = user.name, language = user.language, avatarUrl } = body
    let { avatarId } = user
    if (avatarUrl === null) avatarId = null
    else if (avatarUrl !== undefined) {
      avatarId = await requireOwnMediaId(transaction, userId, avatarUrl, 'avatar', 'avatarUrl')
    }
    await queries.updateProfile(transaction.db, { id: userId, name, language, avatarId })
    if (name !== user.name) {
      await syncDefaultWorkspaceNames(transaction, userId)
      await requestIdRecheck(transaction, userId)
    }
  })
}

export async function changeIdentifier(
  context: Context,
  userId: string,
  { identifier, currentPassword }: IdentifierBody
): Promise<void> {
  await requireCurrentPassword(context, userId, currentPassword)
  try {
    await runInTransaction(context, async ({ db }) => {
      await queries.updateIdentifier(db, userId, identifier)
      // A code that was sent to the previous address must stop working.
      await deleteResetCode(db, userId)
    })
  } catch (error) {
    throw isDuplicateKeyError(error) ? accountErrors.identifier_taken('identifier') : error
  }
}

/** Signs out every session except the caller's. */
export async function changePassword(
  context: Context,
  user: SessionUser,
  { password, currentPassword }: PasswordBody
): Promise<void> {
  await requireCurrentPassword(context, user.id, currentPassword)
  const passwordHash = await hashPassword(password)
  await runInTransaction(context, async (transaction) => {
    await updatePasswordHash(transaction.db, user.id, passwordHash)
    await deleteResetCode(transaction.db, user.id)
    await revokeUserSessions(transaction, user.id, user.sessionId)
  })
}
