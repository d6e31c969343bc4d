import fc from 'fast-check'
import { expect, test } from 'vitest'

import { faqSearchReplier } from '../../src/adapters/faqSearch/replier.ts'
import { createReplyRequest, CURFEW_FAQ, VISITORS_FAQ } from '../support/assistant.ts'

const UNSURE = { kind: 'unsure' }

function getReply(question, overrides = {}) {
  return faqSearchReplier.createReply(
    createReplyRequest(question, overrides),
    new AbortController().signal
  )
}

function createFaqs(...questions) {
  return questions.map((question) => ({ id: question, propertyId: null, question, answer: 'Yes.' }))
}

test.each([
  'may curfew po ba?',
  'What time does the gate close?',
  'CURFEW???',
  'is there a curfwe'
])('"%s" gets the curfew FAQ in its own words', async (question) => {
  expect(await getReply(question)).toEqual({
    kind: 'answer',
    body: CURFEW_FAQ.answer,
    faqIds: ['curfew']
  })
})

test.each([
  ['magkano po deposit?', 'The deposit is ₱7,600.'],
  ['How much?', 'The listed rent is ₱3,800 a month.'],
  [
    'total to move in, how much?',
    "The total to move in is ₱11,400: one month's rent plus the deposit."
  ],
  ['Hi, is this available?', "It's available now, with 3 vacancies."],
  ['meron bang wifi', 'This listing has Wi-Fi.'],
  ['What are the amenities?', 'This listing has Wi-Fi and a refrigerator.'],
  ['Ano po ang amenities?', 'This listing has Wi-Fi and a refrigerator.'],
  ['saan po ito?', "It's at 1420 Dapitan St, Manila."],
  ['Are men allowed?', "It's for women only."]
])('"%s" is answered from the listing', async (question, body) => {
  expect(await getReply(question)).toEqual({ kind: 'answer', body, faqIds: [] })
})

test.each([
  ['bringing something that the listing has', 'Can I bring my fridge?'],
  ['an amenity that is not listed', 'Is there aircon?'],
  ['a complaint about a listed amenity', 'The wifi is down'],
  ['a price that the listing does not state', 'How much is the wifi?'],
  ['a nightly price', 'How much per night?'],
  ['a word that an answer only mentions', 'Is there a school?'],
  ['a greeting', 'Hello po'],
  ['a message with one unanswerable question', 'May curfew ba? May elevator ba?']
])('%s is unsure', async (_, question) => {
  expect(await getReply(question)).toEqual(UNSURE)
})

test('two questions in one message get both answers', async () => {
  const reply = await getReply('Hi! May curfew ba? Pwede ba bisita?')

  expect(reply.body).toBe(`${CURFEW_FAQ.answer}\n\n${VISITORS_FAQ.answer}`)
})

test('a future vacancy is answered with its date', async () => {
  const reply = await getReply('available?', { property: { vacantFrom: '2027-02-15' } })

  expect(reply.body).toBe("It's available from February 15, 2027.")
})

test('an FAQ about parking does not answer whether the listing is available', async () => {
  const overrides = { faqs: createFaqs('Is parking available?'), property: { vacantFrom: null } }

  expect(await getReply('Is it available?', overrides)).toEqual(UNSURE)
})

test('a field is worded in Filipino for a Filipino-language renter', async () => {
  const reply = await getReply('magkano deposit', { language: 'fil' })

  expect(reply.body).toBe('₱7,600 po ang deposito.')
})

test('an FAQ on the same subject outranks the field', async () => {
  const reply = await getReply('magkano deposit', { faqs: createFaqs('How much is the deposit?') })

  expect(reply.faqIds).toEqual(['How much is the deposit?'])
})

test('the field outranks an FAQ on a narrower subject', async () => {
  const reply = await getReply('Is there a deposit?', {
    faqs: createFaqs('Is there a pet deposit?')
  })

  expect(reply.body).toBe('The deposit is ₱7,600.')
})

test("a property's FAQ overrides the workspace's on the same subject", async () => {
  const ownFaq = { id: 'own', propertyId: 'property', question: 'Curfew', answer: 'None here.' }
  const faqs = [{ id: 'general', propertyId: null, ...CURFEW_FAQ }, ownFaq]

  expect((await getReply('may curfew ba', { faqs })).faqIds).toEqual(['own'])
})

test('an FAQ about dogs does not answer a question about cats', async () => {
  expect(await getReply('Are cats allowed?', { faqs: createFaqs('Are dogs allowed?') })).toEqual(
    UNSURE
  )
})

test('two equally good FAQs are unsure', async () => {
  const faqs = createFaqs('Is there car parking?', 'Is there motorcycle parking?')

  expect(await getReply('may parking ba', { faqs })).toEqual(UNSURE)
})

test('an FAQ in words outside the vocabulary is found', async () => {
  const reply = await getReply('may elevator po ba?', { faqs: createFaqs('Are there elevators?') })

  expect(reply.faqIds).toEqual(['Are there elevators?'])
})

test('any text gets an answer or unsure', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
    const reply = await getReply(text, { faqs: createFaqs(text, 'constructor', '__proto__') })
    expect(['answer', 'unsure']).toContain(reply.kind)
  })

  await fc.assert(property, { seed: 1 })
})
