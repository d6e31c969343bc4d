import type { Context } from '../../context.ts'
import { runAfterCommit } from '../../database/transaction.ts'
import { getUserRoom } from '../../realtime/rooms.ts'
import type { Participant } from './conversationQueries.ts'
import type { FlagEvent, Message, ReadEvent } from './schemas.ts'

type ChatEvents = { 'message:new': Message; 'thread:flagged': FlagEvent; read: ReadEvent }

/** Holds the sockets that have the thread on screen. Being in it grants no access. */
export function getConversationRoom(conversationId: string): string {
  return `conversation:${conversationId}`
}

/**
 * Events are addressed to the participants as read in the same transaction, never to a room that
 * a socket joined earlier. Losing access therefore ends delivery at once, on every instance.
 */
export function emitToParticipants<Name extends keyof ChatEvents>(
  context: Context,
  participants: Participant[],
  name: Name,
  payload: ChatEvents[Name]
): void {
  // Socket.IO treats an empty list of rooms as every socket.
  if (participants.length === 0) return
  const rooms = participants.map(({ userId }) => getUserRoom(userId))
  runAfterCommit(context, () => context.io.to(rooms).emit<string>(name, payload))
}
