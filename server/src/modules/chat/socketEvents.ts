import { RateLimiterMemory } from 'rate-limiter-flexible'
import type { Socket } from 'socket.io'

import type { Context } from '../../context.ts'
import { commonErrors } from '../../http/errors.ts'
import { defineSocketEvent } from '../../realtime/socketEvent.ts'
import { requireReader } from './access.ts'
import { getConversationRoom } from './broadcast.ts'
import { markRead, sendMessage } from './messages.ts'
import {
  conversationReferenceSchema,
  readRequestSchema,
  sendRequestSchema,
  sendResultSchema
} from './schemas.ts'

const FLOOD_WINDOW_SECONDS = 10
const MAX_EVENT_COUNTS = { send: 30, presence: 100, read: 100 }

// Counted in memory, because refusing a flood must cost no database write.
const eventCounter = new RateLimiterMemory({ points: 0, duration: FLOOD_WINDOW_SECONDS })
const lastOperations = new WeakMap<Socket, Promise<unknown>>()

/**
 * Refuses a flood, then runs `operation` after the socket's earlier ones. Messages that a client
 * emits without awaiting acknowledgements are therefore stored in the order that it sent them.
 */
async function runInOrder<Result>(
  { context, user, socket }: { context: Context; user: { id: string }; socket: Socket },
  kind: keyof typeof MAX_EVENT_COUNTS,
  operation: () => Promise<Result>
): Promise<Result> {
  const { consumedPoints } = await eventCounter.penalty(`${kind}:${user.id}`)
  if (consumedPoints > MAX_EVENT_COUNTS[kind] * context.config.RATE_LIMIT_MULTIPLIER) {
    throw commonErrors.rate_limited()
  }
  const result = (lastOperations.get(socket) ?? Promise.resolve()).then(operation, operation)
  lastOperations.set(socket, result)
  return result
}

export const chatSocketEvents = [
  defineSocketEvent({
    name: 'conversation:join',
    payload: conversationReferenceSchema,
    handle: ({ payload: { conversationId }, ...caller }) =>
      runInOrder(caller, 'presence', async () => {
        await requireReader(caller.context, caller.user.id, conversationId)
        await caller.socket.join(getConversationRoom(conversationId))
      })
  }),
  defineSocketEvent({
    name: 'conversation:leave',
    payload: conversationReferenceSchema,
    handle: ({ payload: { conversationId }, ...caller }) =>
      runInOrder(caller, 'presence', async () => {
        await caller.socket.leave(getConversationRoom(conversationId))
      })
  }),
  defineSocketEvent({
    name: 'message:send',
    payload: sendRequestSchema,
    response: sendResultSchema,
    handle: ({ payload, ...caller }) =>
      runInOrder(caller, 'send', async () => ({
        message: await sendMessage(caller.context, caller.user.id, payload)
      }))
  }),
  defineSocketEvent({
    name: 'message:read',
    payload: readRequestSchema,
    handle: ({ payload, ...caller }) =>
      runInOrder(caller, 'read', () => markRead(caller.context, caller.user.id, payload))
  })
]
