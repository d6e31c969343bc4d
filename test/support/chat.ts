import type { Schema } from '@/lib/api/types'

export const CONVERSATION_ID = 'conversation-1'

/** Returns a message from the workspace's side, sent `sequence` times five minutes after 9 AM. */
export function createMessage(
  sequence: number,
  overrides: Partial<Schema<'Message'>> = {}
): Schema<'Message'> {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    side: 'second',
    senderType: 'user',
    senderId: 'staff-1',
    senderName: null,
    clientMessageId: null,
    body: `Message ${sequence}`,
    sourceLabel: null,
    caution: null,
    isRemoved: false,
    createdAt: new Date(Date.parse('2025-03-03T01:00:00Z') + sequence * 300_000).toISOString(),
    ...overrides
  }
}

/** Returns a listing conversation as its renter sees it. */
export function createConversation(
  overrides: Partial<Schema<'Conversation'>> = {}
): Schema<'Conversation'> {
  return {
    id: CONVERSATION_ID,
    side: 'first',
    workspaceId: 'workspace-1',
    counterpart: {
      userId: 'staff-1',
      name: 'Reyes Residences',
      avatarUrl: null,
      isIdVerified: true
    },
    property: { id: 'property-1', title: 'Bedspace near UST', pricePhp: 3800, photoUrl: null },
    inquiry: { id: 'inquiry-1', stage: 'inquiry', isWithdrawn: false },
    flag: null,
    lastSequence: 0,
    readSequence: 0,
    counterpartReadSequence: 0,
    sendRestriction: null,
    ...overrides
  }
}
