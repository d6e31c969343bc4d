import type { Config } from '../config.ts'
import type { Language } from '../rules/accounts.ts'
import type { CalendarDate } from '../rules/calendar.ts'
import type { Amenity, GenderPolicy, PropertyType } from '../rules/properties.ts'
import { createChatCompletionsReplier } from './chatCompletions/replier.ts'
import { faqSearchReplier } from './faqSearch/replier.ts'

/** The listing fields that a reply may draw on. */
export type PropertyFacts = {
  title: string
  description: string
  type: PropertyType
  address: string
  cityName: string | null
  pricePhp: number
  depositPhp: number
  genderPolicy: GenderPolicy
  amenities: Amenity[]
  rules: string
  vacancyCount: number
  /** Null when the listing cannot be rented, or has no known vacancy. */
  vacantFrom: CalendarDate | null
}

export type ReplyRequest = {
  question: string
  /** Earlier messages of the thread, oldest first. */
  history: { author: 'renter' | 'staff' | 'assistant'; body: string }[]
  property: PropertyFacts
  /** `propertyId` is null for a workspace-wide FAQ. */
  faqs: { id: string; propertyId: string | null; question: string; answer: string }[]
  language: Language
  today: CalendarDate
  /** An implementation removes these from any text that leaves the process. */
  participantNames: string[]
}

/** `faqIds` is empty for an answer that comes only from the listing's fields. */
export type AiReply = { kind: 'answer'; body: string; faqIds: string[] } | { kind: 'unsure' }

export type AiReplier = {
  /** Rejects on an error, a refusal or malformed output. `signal` aborts at the timeout. */
  createReply: (request: ReplyRequest, signal: AbortSignal) => Promise<AiReply>
}

export function createAiReplier({ AI_BASE_URL, AI_MODEL, AI_API_KEY }: Config): AiReplier {
  if (!AI_BASE_URL || !AI_MODEL) return faqSearchReplier
  return createChatCompletionsReplier({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY })
}
