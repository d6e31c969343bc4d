import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { getPublicName } from '../../rules/names.ts'
import { selectUser } from '../accounts/queries.ts'
import type { UserSummary } from '../accounts/schemas.ts'
import { toUserSummary } from '../accounts/service.ts'
import { signalDataChanged } from '../notifications/delivery.ts'
import * as queries from './blockQueries.ts'
import { safetyErrors } from './errors.ts'

/** True when either user has blocked the other. */
export function isBlockedBetween(
  { db }: Context,
  firstUserId: string,
  secondUserId: string
): Promise<boolean> {
  return queries.selectIsBlocked(db, firstUserId, secondUserId)
}

/** Idempotent. The blocked user gets no notification. */
export function blockUser(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    if (blockerId === blockedId) throw safetyErrors.block_self()
    requireFound(await selectUser(transaction.db, blockedId))
    await queries.insertBlock(transaction.db, blockerId, blockedId, transaction.clock.now())
    await publishEvent(transaction, 'userBlocked', { blockerId, blockedId })
    signalDataChanged(transaction, [blockerId, blockedId])
  })
}

export async function unblockUser(
  context: Context,
  blockerId: string,
  blockedId: string
): Promise<void> {
  await queries.deleteBlock(context.db, blockerId, blockedId)
  signalDataChanged(context, [blockerId, blockedId])
}

export async function listBlockedUsers(
  context: Context,
  blockerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<UserSummary>> {
  const beforeId = decodeIdCursor(cursor)
  const rows = await queries.selectBlockedUsers(context.db, blockerId, beforeId, limit + 1)
  const users = rows.map((row) => toUserSummary(context, { ...row, name: getPublicName(row) }))
  return createPage(users, limit, ({ id }) => id)
}
