import { z } from 'zod'

import {
  booleanQuery,
  createTextInput,
  idInput,
  idOutput,
  instantOutput,
  integerQuery
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  CAUTION_KINDS,
  CONVERSATION_SIDES,
  FLAG_REASONS,
  MAX_MESSAGE_LENGTH,
  SEND_RESTRICTIONS,
  SENDER_TYPES
} from '../../rules/chat.ts'
import { STAGES } from '../../rules/pipeline.ts'
import { propertySummarySchema } from '../properties/summary.ts'

const sideSchema = z.enum(CONVERSATION_SIDES)

export const messageSchema = z
  .object({
    id: idOutput,
    conversationId: idOutput,
    sequence: z.number(),
    side: sideSchema,
    senderType: z.enum(SENDER_TYPES),
    senderId: idOutput.nullable(),
    /** Set on a staff member's message, since several can reply for one workspace. */
    senderName: z.string().nullable(),
    clientMessageId: z.string().nullable(),
    body: z.string(),
    /** The FAQ that an assistant reply came from. */
    sourceLabel: z.string().nullable(),
    /** Always null for the side that sent the message. */
    caution: z.enum(CAUTION_KINDS).nullable(),
    isRemoved: z.boolean(),
    createdAt: instantOutput
  })
  .meta({ id: 'Message' })

export const inboxItemSchema = z
  .object({
    id: idOutput,
    side: sideSchema,
    /** The other side's name. Empty for an erased user. */
    title: z.string(),
    avatarUrl: z.string().nullable(),
    propertyTitle: z.string().nullable(),
    propertyPhotoUrl: z.string().nullable(),
    lastMessage: messageSchema
      .pick({ sequence: true, senderType: true, senderId: true, body: true, isRemoved: true })
      .nullable(),
    unreadCount: z.number(),
    isFlagged: z.boolean(),
    /** The start of the message that the assistant could not answer. Always null for a renter. */
    flaggedQuestion: z.string().nullable(),
    updatedAt: instantOutput
  })
  .meta({ id: 'InboxItem' })

export const conversationSchema = z
  .object({
    id: idOutput,
    side: sideSchema,
    workspaceId: idOutput.nullable(),
    /** The other side. For a workspace: its name, with its owner's id and ID status. */
    counterpart: z.object({
      userId: idOutput,
      name: z.string(),
      avatarUrl: z.string().nullable(),
      isIdVerified: z.boolean()
    }),
    property: z.union([propertySummarySchema, z.null()]),
    inquiry: z.object({ id: idOutput, stage: z.enum(STAGES), isWithdrawn: z.boolean() }).nullable(),
    flag: z.object({ reason: z.enum(FLAG_REASONS), question: z.string() }).nullable(),
    lastSequence: z.number(),
    readSequence: z.number(),
    counterpartReadSequence: z.number(),
    sendRestriction: z.enum(SEND_RESTRICTIONS).nullable()
  })
  .meta({ id: 'Conversation' })

export const inboxCountsSchema = z
  .object({ unreadCount: z.number(), flaggedCount: z.number() })
  .meta({ id: 'InboxCounts' })

export const inboxScopeQuery = z.object({ workspaceId: idInput.optional() })
export const inboxQuery = pageQuery.extend({
  ...inboxScopeQuery.shape,
  flaggedOnly: booleanQuery.optional()
})
export const messagesQuery = pageQuery.extend({ afterSequence: integerQuery.min(0).optional() })

export const conversationReferenceSchema = z
  .object({ conversationId: idInput })
  .meta({ id: 'ConversationReference' })

export const sendRequestSchema = z
  .object({
    conversationId: idInput,
    clientMessageId: z.string().regex(/^[!-~]{1,64}$/),
    body: createTextInput(MAX_MESSAGE_LENGTH).min(1)
  })
  .meta({ id: 'MessageSendRequest' })

export const sendResultSchema = z
  .object({ message: messageSchema })
  .meta({ id: 'MessageSendResult' })

export const readRequestSchema = z
  .object({ conversationId: idInput, sequence: z.int().min(0) })
  .meta({ id: 'MessageReadRequest' })

export const readEventSchema = z
  .object({
    conversationId: idOutput,
    side: sideSchema,
    sequence: z.number(),
    unreadCount: z.number()
  })
  .meta({ id: 'ReadEvent' })

export const flagEventSchema = z
  .object({ conversationId: idOutput, reason: z.enum(FLAG_REASONS) })
  .meta({ id: 'ThreadFlaggedEvent' })

export type Message = z.output<typeof messageSchema>
export type InboxItem = z.output<typeof inboxItemSchema>
export type InboxCounts = z.output<typeof inboxCountsSchema>
export type InboxQuery = z.output<typeof inboxQuery>
export type MessagesQuery = z.output<typeof messagesQuery>
export type Conversation = z.output<typeof conversationSchema>
export type SendRequest = z.output<typeof sendRequestSchema>
export type ReadRequest = z.output<typeof readRequestSchema>
export type ReadEvent = z.output<typeof readEventSchema>
export type FlagEvent = z.output<typeof flagEventSchema>
