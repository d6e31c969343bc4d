import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import type { ConversationSide, SendRestriction } from '../../rules/chat.ts'
import { hasPermission } from '../../rules/workspaces.ts'
import * as queries from './conversationQueries.ts'
import type { ConversationRow, Participant } from './conversationQueries.ts'

/** A conversation and everyone who may read it now. */
export type Thread = { conversation: ConversationRow; participants: Participant[] }

export async function getThread({ db }: Context, conversationId: string): Promise<Thread> {
  const conversation = requireFound(await queries.selectConversation(db, conversationId))
  return { conversation, participants: await queries.selectParticipants(db, conversation) }
}

/** Like `getThread`, and holds the conversation's row lock until the transaction ends. */
export async function lockThread({ db }: Context, conversationId: string): Promise<Thread> {
  const conversation = requireFound(await queries.lockConversation(db, conversationId))
  return { conversation, participants: await queries.selectParticipants(db, conversation) }
}

export function requireParticipant({ participants }: Thread, userId: string): Participant {
  return requireFound(participants.find((participant) => participant.userId === userId))
}

/** Throws 404 unless the user can read the conversation. Only staff need the participant query. */
export async function requireReader(
  { db }: Context,
  userId: string,
  conversationId: string
): Promise<{ conversation: ConversationRow; side: ConversationSide }> {
  const conversation = requireFound(await queries.selectConversation(db, conversationId))
  if (userId === conversation.firstUserId) return { conversation, side: 'first' }
  if (userId === conversation.secondUserId) return { conversation, side: 'second' }
  const participants = await queries.selectParticipants(db, conversation)
  return { conversation, side: requireParticipant({ conversation, participants }, userId).side }
}

/** Returns the user who stands for `side`: its only participant, or the workspace's owner. */
export function getPrincipal({ participants }: Thread, side: ConversationSide): Participant {
  return requireFound(participants.find((entry) => entry.side === side && entry.isPrincipal))
}

export function canReply({ role }: Participant): boolean {
  return role === null || hasPermission(role, 'handleInquiries')
}

/** True when a side's account is not active, or a block separates two people who can reply. */
export function isClosed(participants: Participant[]): boolean {
  return participants.some(
    (entry) => (entry.isPrincipal && !entry.isActive) || (canReply(entry) && entry.blockerId)
  )
}

export function getSendRestriction(
  { participants }: Thread,
  participant: Participant
): SendRestriction | null {
  if (!canReply(participant)) return 'read_only'
  if (!isClosed(participants)) return null
  const isBlocker = participants.some(({ blockerId }) => blockerId === participant.userId)
  return isBlocker ? 'blocked_by_you' : 'closed'
}
