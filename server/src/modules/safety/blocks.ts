import type { Context } from '../../context.ts'
import { selectIsBlocked } from './blockQueries.ts'

/** True when either user has blocked the other. */
export function isBlockedBetween(
  { db }: Context,
  firstUserId: string,
  secondUserId: string
): Promise<boolean> {
  return selectIsBlocked(db, firstUserId, secondUserId)
}
