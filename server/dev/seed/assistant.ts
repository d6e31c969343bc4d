import type { Context } from '../../src/context.ts'
import { requireFound } from '../../src/http/errors.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { createFaq } from '../../src/modules/assistant/faqs.ts'
import { setOfficeHours } from '../../src/modules/assistant/officeHours.ts'
import { listAssistantProperties } from '../../src/modules/assistant/service.ts'
import { createTemplate } from '../../src/modules/assistant/templates.ts'
import { updateProperty } from '../../src/modules/properties/editing.ts'
import type { SeedContext } from './seedContext.ts'

const SAMPLE_FAQS: { question: string; answer: string; listingTitle?: string }[] = [
  {
    question: 'What are the requirements?',
    answer: 'One valid ID, and your school registration form or company ID.'
  },
  {
    question: 'Does it flood?',
    answer: 'The street can get ankle-deep in a strong typhoon. The building stays dry.'
  },
  {
    question: 'When do I get my deposit back?',
    answer: 'Within 30 days after you move out, less any unpaid bills.'
  },
  {
    listingTitle: "Ladies' bedspace near UST",
    question: 'Are visitors allowed?',
    answer: 'Visitors may stay in the lobby until 8 PM. No overnight guests.'
  },
  {
    listingTitle: "Ladies' bedspace near UST",
    question: 'Is there a curfew?',
    answer: 'Yes, the gate closes at 10 PM. You can ask for a late pass for school or work.'
  },
  {
    listingTitle: 'Studio across Ateneo Gate 3',
    question: 'Are association dues included?',
    answer: 'Yes. You pay only for your own water, electricity and internet.'
  }
]

const SAMPLE_TEMPLATES = [
  {
    title: 'Viewing times',
    body: 'Viewings are free. Pick any open slot on the listing and I will meet you there.'
  },
  {
    title: 'Requirements',
    body: 'Please prepare one valid ID and your school registration form or company ID.'
  },
  {
    title: 'Directions',
    body: 'Follow the pin on the listing, and message me when you are at the gate.'
  }
]

const SAMPLE_OFFICE_HOURS = [
  ...[1, 2, 3, 4, 5].map((day) => ({ day, open: '09:00', close: '18:00' })),
  { day: 6, open: '09:00', close: '15:00' }
]

async function seedWorkspace(context: Context, owner: User): Promise<void> {
  const workspaceId = requireFound(owner.workspaces[0]).id
  const { items: properties } = await listAssistantProperties(context, owner.id, workspaceId, {
    limit: 50
  })
  for (const { listingTitle, ...faq } of SAMPLE_FAQS) {
    const propertyId = properties.find(({ title }) => title === listingTitle)?.id
    if (listingTitle && !propertyId) continue
    await createFaq(context, owner.id, workspaceId, { ...faq, propertyId })
    if (propertyId) await updateProperty(context, owner.id, propertyId, { aiEnabled: true })
  }
  for (const template of SAMPLE_TEMPLATES)
    await createTemplate(context, owner.id, workspaceId, template)
  await setOfficeHours(context, owner.id, workspaceId, SAMPLE_OFFICE_HOURS)
}

export async function seedAssistant({ context, logins }: SeedContext): Promise<void> {
  for (const owner of [logins.landlord, logins.admin]) await seedWorkspace(context, owner)
}
