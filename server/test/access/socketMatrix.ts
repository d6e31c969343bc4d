import { READ_CONVERSATION, SIGNED_IN, WRITE_CONVERSATION } from './policies.ts'

const conversationId = '$conversation'

/** Rows of [event, expected status by actor, payload], in the notation of `matrix.ts`. */
export const SOCKET_MATRIX = [
  ['conversation:join', READ_CONVERSATION, { conversationId }],
  ['conversation:leave', SIGNED_IN, { conversationId }],
  [
    'message:send',
    WRITE_CONVERSATION,
    { conversationId, clientMessageId: '$unique.name', body: 'Hello' }
  ],
  ['message:read', WRITE_CONVERSATION, { conversationId, sequence: 1, $requires: 'message' }]
]
