import type { Schema } from '@/lib/api/types'

export const curfewFaq: Schema<'Faq'> = {
  id: 'faq-1',
  workspaceId: 'workspace-1',
  propertyId: null,
  question: 'Is there a curfew?',
  answer: 'The gate closes at 10 PM.'
}

export const assistantProperty: Schema<'AssistantProperty'> = {
  id: 'property-1',
  title: 'Sunny room',
  pricePhp: 7500,
  photoUrl: null,
  aiEnabled: false,
  faqCount: 2
}
