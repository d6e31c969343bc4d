import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { requireFound } from '../../http/errors.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { ERASURE_DELAY_DAYS } from '../../rules/accounts.ts'
import { DAY_MS, HOUR_MS } from '../../rules/calendar.ts'
import { lockUser } from '../accounts/queries.ts'
import { setUserStatus } from '../accounts/service.ts'
import { workspaceErrors } from '../workspaces/errors.ts'
import { hasOwnedTeam } from '../workspaces/team.ts'
import * as queries from './queries.ts'

const EXPORT_LIMIT: RateLimit = { name: 'data-export', maxCount: 5, windowMs: HOUR_MS }

export async function exportUserData(context: Context, userId: string): Promise<object> {
  await consumeRateLimit(context, EXPORT_LIMIT, userId)
  const sections = { exportedAt: context.clock.now() }
  for (const module of context.modules) {
    Object.assign(sections, await module.exportUserData?.(context, userId))
  }
  return sections
}

export async function getDeletionImpact(
  context: Context,
  userId: string
): Promise<{ hasActiveLease: boolean; hasTeam: boolean }> {
  return {
    hasActiveLease: await queries.hasActiveLease(context.db, userId),
    hasTeam: await hasOwnedTeam(context, userId)
  }
}

/** Idempotent: a repeated request does not postpone the erasure. */
export function scheduleDeletion(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const user = requireFound(await lockUser(transaction.db, userId))
    if (user.status === 'deleting') return
    if (await hasOwnedTeam(transaction, userId)) throw workspaceErrors.owner_must_transfer()
    await queries.deleteNotificationsAbout(transaction.db, userId)
    await setUserStatus(transaction, userId, 'deleting')
  })
}

/** One user's failure is logged and retried by the next run; it does not hold up the others. */
export async function eraseDueUsers(context: Context): Promise<void> {
  const requestedBefore = new Date(context.clock.now().getTime() - ERASURE_DELAY_DAYS * DAY_MS)
  const dueUsers = await queries.selectUsersDueForErasure(context.db, requestedBefore)
  for (const { id: userId } of dueUsers) {
    await runInTransaction(context, async (transaction) => {
      if (!(await queries.markUserErased(transaction.db, userId, requestedBefore))) return
      await publishEvent(transaction, 'userErased', { userId })
      await queries.blankUser(transaction.db, userId)
    }).catch((error) => context.logger.error({ err: error, userId }, 'Erasure failed'))
  }
}
