import type { PropertyFacts, ReplyRequest } from '../../src/adapters/aiReplier.ts'
import { createFaq as createWorkspaceFaq } from '../../src/modules/assistant/faqs.ts'
import type { Faq, FaqInput } from '../../src/modules/assistant/schemas.ts'
import type { LaunchedServer } from './launchServer.ts'
import type { TestMember } from './users.ts'

export const CURFEW_FAQ = {
  question: 'Is there a curfew?',
  answer: 'Yes, the gate closes at 10 PM. You can ask for a late pass for school or work.'
}

export const VISITORS_FAQ = {
  question: 'Are visitors allowed?',
  answer: 'Visitors may stay in the lobby until 8 PM.'
}

/** Creates the workspace-wide curfew FAQ, unless `overrides` says otherwise. */
export function createFaq(
  server: LaunchedServer,
  admin: TestMember,
  overrides: Partial<FaqInput> = {}
): Promise<Faq> {
  return createWorkspaceFaq(server.context, admin.id, admin.workspaceId, {
    ...CURFEW_FAQ,
    ...overrides
  })
}

/** A request about a ₱3,800 bed that has the curfew and visitors FAQs. */
export function createReplyRequest(
  question: string,
  overrides: Partial<Omit<ReplyRequest, 'property'>> & { property?: Partial<PropertyFacts> } = {}
): ReplyRequest {
  return {
    question,
    history: [],
    faqs: [
      { id: 'curfew', propertyId: null, ...CURFEW_FAQ },
      { id: 'visitors', propertyId: null, ...VISITORS_FAQ }
    ],
    language: 'en',
    today: '2027-01-11',
    participantNames: [],
    ...overrides,
    property: {
      title: 'Bedspace near UST',
      description: '',
      type: 'bed',
      address: '1420 Dapitan St',
      cityName: 'Manila',
      pricePhp: 3800,
      depositPhp: 7600,
      genderPolicy: 'female',
      amenities: ['wifi', 'refrigerator'],
      rules: '',
      vacancyCount: 3,
      vacantFrom: '2027-01-11',
      ...overrides.property
    }
  }
}
