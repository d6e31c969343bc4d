export const MAX_MESSAGE_LENGTH = 4000

/** In a listing conversation `first` is the renter and `second` is the workspace. */
export const CONVERSATION_SIDES = ['first', 'second'] as const
export const SENDER_TYPES = ['user', 'assistant', 'system'] as const
export const FLAG_REASONS = ['unsure', 'assistant_failed'] as const
export const CAUTION_KINDS = ['payment', 'otp'] as const
/** Someone who was blocked sees `closed`, the same as for a suspended or deleted account. */
export const SEND_RESTRICTIONS = ['read_only', 'blocked_by_you', 'closed'] as const

export type ConversationSide = (typeof CONVERSATION_SIDES)[number]
export type SenderType = (typeof SENDER_TYPES)[number]
export type FlagReason = (typeof FLAG_REASONS)[number]
export type CautionKind = (typeof CAUTION_KINDS)[number]
export type SendRestriction = (typeof SEND_RESTRICTIONS)[number]

export function getOppositeSide(side: ConversationSide): ConversationSide {
  return side === 'first' ? 'second' : 'first'
}
