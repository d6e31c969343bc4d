import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { getOppositeSide, type ConversationSide } from '../../rules/chat.ts'
import { abbreviateName } from '../../rules/names.ts'
import { getMediaUrl } from '../media/urls.ts'
import { getPrincipal, type Thread } from './access.ts'
import { selectConversationDetails, type ConversationDetailsRow } from './conversationQueries.ts'
import type { Conversation } from './schemas.ts'

/** A renter sees the workspace's name, staff see the renter's, and roommates an abbreviation. */
export function getCounterpartName(
  side: ConversationSide,
  userName: string,
  listing: { workspaceName: string | null; propertyTitle: string | null }
): string {
  if (listing.propertyTitle === null) return abbreviateName(userName)
  return side === 'first' ? (listing.workspaceName ?? '') : userName
}

/** Returns the other side as `side` sees it, with the conversation's remaining details. */
export async function getCounterpart(
  context: Context,
  thread: Thread,
  side: ConversationSide
): Promise<{ counterpart: Conversation['counterpart']; details: ConversationDetailsRow }> {
  const { userId } = getPrincipal(thread, getOppositeSide(side))
  const details = requireFound(
    await selectConversationDetails(context.db, thread.conversation.id, userId)
  )
  const counterpart = {
    userId,
    name: getCounterpartName(side, details.name, details),
    avatarUrl: details.avatarId && getMediaUrl(context, details.avatarId, 'card'),
    isIdVerified: details.isIdVerified
  }
  return { counterpart, details }
}
