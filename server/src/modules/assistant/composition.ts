import type { AiReply, PropertyFacts, ReplyRequest } from '../../adapters/aiReplier.ts'
import type { Context } from '../../context.ts'
import type { Language } from '../../rules/accounts.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { decodeAmenities } from '../../rules/properties.ts'
import type { PropertyRecord } from '../properties/access.ts'
import { selectApplicableFaqs } from './faqQueries.ts'
import { selectAskerAndMembers } from './queries.ts'
import { ASSISTANT_WORDING } from './wording.ts'

export type ComposedReply =
  | { outcome: 'answered' | 'unsure'; body: string; sourceLabel: string | null; language: Language }
  | { outcome: 'failed'; body: null; sourceLabel: null }

export const FAILED_REPLY: ComposedReply = { outcome: 'failed', body: null, sourceLabel: null }

type Question = Pick<ReplyRequest, 'question' | 'history'> & { askerId: string }

function toPropertyFacts(property: PropertyRecord): PropertyFacts {
  const { title, description, type, address, cityName, pricePhp, depositPhp } = property
  return {
    title,
    description,
    type,
    address,
    cityName,
    pricePhp,
    depositPhp,
    genderPolicy: property.genderPolicy,
    amenities: decodeAmenities(property.amenityMask),
    rules: property.rules,
    vacancyCount: property.isPublic ? property.vacancyCount : 0,
    vacantFrom: property.isPublic ? property.vacantFrom : null
  }
}

/** Rejects after AI_TIMEOUT_MS, also when the replier ignores its abort signal. */
async function requestReply(
  { aiReplier, config }: Context,
  request: ReplyRequest
): Promise<AiReply> {
  const signal = AbortSignal.timeout(config.AI_TIMEOUT_MS)
  const timeout = new Promise<never>((_, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason))
  })
  return Promise.race([aiReplier.createReply(request, signal), timeout])
}

/** Returns what the assistant would say. Posts nothing, and holds no transaction while it waits. */
export async function composeReply(
  context: Context,
  property: PropertyRecord,
  { question, history, askerId }: Question
): Promise<ComposedReply> {
  const [faqs, participants] = await Promise.all([
    selectApplicableFaqs(context.db, property.workspaceId, property.id),
    selectAskerAndMembers(context.db, property.workspaceId, askerId)
  ])
  const language = participants.find(({ id }) => id === askerId)?.language ?? 'en'
  const reply = await requestReply(context, {
    question,
    history,
    property: toPropertyFacts(property),
    faqs,
    language,
    today: toManilaDate(context.clock.now()),
    participantNames: participants.map(({ name }) => name)
  }).catch((error: unknown) => {
    context.logger.warn({ err: error, propertyId: property.id }, 'AiReplier failed')
  })

  if (!reply) return FAILED_REPLY
  if (reply.kind === 'unsure') {
    const body = ASSISTANT_WORDING[language].unsureReply
    return { outcome: 'unsure', body, sourceLabel: null, language }
  }
  const sourceQuestions = faqs
    .filter(({ id }) => reply.faqIds.includes(id))
    .map((faq) => faq.question)
  const sourceLabel = sourceQuestions.join(' · ') || null
  return { outcome: 'answered', body: reply.body, sourceLabel, language }
}
