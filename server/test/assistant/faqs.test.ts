import { expect, test } from 'vitest'

import { MAX_FAQ_COUNT } from '../../src/rules/assistant.ts'
import { createFaq, CURFEW_FAQ } from '../support/assistant.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember } from '../support/users.ts'

const server = await startTestServer()

function postFaq(member, overrides = {}) {
  return member.api.post(`/workspaces/${member.workspaceId}/faqs`, { ...CURFEW_FAQ, ...overrides })
}

async function listQuestions(member, query = {}) {
  const { body } = await member.api.get(`/workspaces/${member.workspaceId}/faqs`, query)
  return body.items.map(({ question }) => question)
}

async function createScopedFaqs() {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord, { aiEnabled: true })
  const otherProperty = await createProperty(server, landlord)
  await createFaq(server, landlord, { question: 'General' })
  await createFaq(server, landlord, { question: 'Own', propertyId: property.id })
  await createFaq(server, landlord, { question: 'Other', propertyId: otherProperty.id })
  return { landlord, propertyId: property.id }
}

test('an FAQ without a property is workspace-wide', async () => {
  const { body } = await postFaq(await createLandlord(server))

  expect(body).toMatchObject({ ...CURFEW_FAQ, propertyId: null })
})

test("a property's list has its own FAQs and the workspace-wide ones", async () => {
  const { landlord, propertyId } = await createScopedFaqs()

  expect(await listQuestions(landlord, { propertyId })).toEqual(['Own', 'General'])
})

test('the workspace-wide list has no property FAQs', async () => {
  const { landlord } = await createScopedFaqs()

  expect(await listQuestions(landlord, { workspaceWideOnly: true })).toEqual(['General'])
})

test('the unfiltered list has every FAQ', async () => {
  const { landlord } = await createScopedFaqs()

  expect(await listQuestions(landlord)).toEqual(['Other', 'Own', 'General'])
})

test('each property is listed with its switch and its own FAQ count', async () => {
  const { landlord } = await createScopedFaqs()

  const { body } = await landlord.api.get(
    `/workspaces/${landlord.workspaceId}/assistant-properties`
  )

  expect(body.items).toMatchObject([
    { aiEnabled: false, faqCount: 1 },
    { aiEnabled: true, faqCount: 1 }
  ])
})

test('an edit keeps the fields that it omits', async () => {
  const landlord = await createLandlord(server)
  const { id: propertyId } = await createProperty(server, landlord)
  const faq = await createFaq(server, landlord, { propertyId })

  await landlord.api.patch(`/faqs/${faq.id}`, { answer: '11 PM' })

  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/faqs`)
  expect(body.items).toEqual([{ ...faq, answer: '11 PM' }])
})

test('a deleted FAQ leaves the list', async () => {
  const landlord = await createLandlord(server)
  const faq = await createFaq(server, landlord)

  await landlord.api.delete(`/faqs/${faq.id}`)

  expect(await listQuestions(landlord)).toEqual([])
})

test('a blank question and an overlong answer are field errors', async () => {
  const { body } = await postFaq(await createLandlord(server), {
    question: '  ',
    answer: 'a'.repeat(1001)
  })

  expect(body.fieldCodes).toEqual({ question: 'required', answer: 'too_long' })
})

test("an FAQ cannot be attached to another workspace's property", async () => {
  const landlord = await createLandlord(server)
  const faq = await createFaq(server, landlord)
  const { id: propertyId } = await createProperty(server, await createLandlord(server))

  expect((await postFaq(landlord, { propertyId })).status).toBe(404)
  expect((await landlord.api.patch(`/faqs/${faq.id}`, { propertyId })).status).toBe(404)
})

test.each(['agent', 'viewer'])('the %s role reads FAQs and cannot change them', async (role) => {
  const landlord = await createLandlord(server)
  const faq = await createFaq(server, landlord)
  const member = await createMember(server, landlord.workspaceId, role)

  expect(await listQuestions(member)).toEqual([faq.question])
  expect((await postFaq(member)).status).toBe(403)
  expect((await member.api.patch(`/faqs/${faq.id}`, { answer: 'No' })).status).toBe(403)
  expect((await member.api.delete(`/faqs/${faq.id}`)).status).toBe(403)
})

test("another workspace's FAQs are 404", async () => {
  const faq = await createFaq(server, await createLandlord(server))
  const outsider = await createLandlord(server)

  expect((await outsider.api.get(`/workspaces/${faq.workspaceId}/faqs`)).status).toBe(404)
  expect((await outsider.api.delete(`/faqs/${faq.id}`)).status).toBe(404)
})

test('an FAQ past the limit is refused', async () => {
  const landlord = await createLandlord(server)
  for (let index = 0; index < MAX_FAQ_COUNT; index++) await createFaq(server, landlord)

  expect((await postFaq(landlord)).body.code).toBe('faq_limit_reached')
})
