import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { lockUser } from '../accounts/queries.ts'
import { setUserStatus, toUserSummary } from '../accounts/service.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { recordModerationDecision } from '../verification/decisions.ts'
import { suspendedTemplate, suspensionLiftedTemplate } from './notifications.ts'
import type { Suspension } from './schemas.ts'
import * as queries from './suspensionQueries.ts'

/** An account that is being deleted keeps that status, so that its erasure still runs. */
export function suspendUser(context: Context, userId: string, reason: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    const { status } = requireFound(await lockUser(db, userId))
    if (status === 'erased') return
    await queries.insertSuspension(db, { id: createId(), userId, reason, createdAt: clock.now() })
    if (status !== 'active') return
    // Only active users receive notifications, so this precedes the status change.
    await sendNotifications(transaction, suspendedTemplate, [
      { userId, params: { reason }, path: '/account' }
    ])
    await setUserStatus(transaction, userId, 'suspended')
  })
}

/** Applies a suspension that was imposed while the account was scheduled for deletion. */
export async function reapplySuspension(context: Context, userId: string): Promise<void> {
  const suspension = await queries.selectSuspension(context.db, userId)
  if (suspension) await suspendUser(context, userId, suspension.reason)
}

export function liftSuspension(
  context: Context,
  moderatorId: string,
  userId: string
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { status } = requireFound(await lockUser(transaction.db, userId))
    requireFound(await queries.selectSuspension(transaction.db, userId))
    await queries.deleteSuspension(transaction.db, userId)
    if (status === 'suspended') await setUserStatus(transaction, userId, 'active')
    await sendNotifications(transaction, suspensionLiftedTemplate, [
      { userId, params: undefined, path: '/account' }
    ])
    await recordModerationDecision(transaction, {
      moderatorId,
      subjectType: 'user',
      subjectId: userId,
      decision: 'suspension_lifted',
      reason: null
    })
  })
}

export async function listSuspensions(
  context: Context,
  { cursor, limit }: PageQuery
): Promise<Page<Suspension>> {
  const rows = await queries.selectSuspensions(context.db, decodeIdCursor(cursor), limit + 1)
  const suspensions = rows.map((row) => ({
    ...row,
    user: toUserSummary(context, { ...row, id: row.userId })
  }))
  return createPage(suspensions, limit, ({ id }) => id)
}
