import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'

import { afterAll, expect, test } from 'vitest'

import { createAiReplier } from '../../src/adapters/aiReplier.ts'
import { createReplyRequest } from '../support/assistant.ts'

let lastRequest
let writeResponse

const modelServer = createServer(async (request, response) => {
  lastRequest = { url: request.url, headers: request.headers, body: await json(request) }
  writeResponse(response)
}).listen(0, '127.0.0.1')
await once(modelServer, 'listening')
afterAll(() => modelServer.close().closeAllConnections())

const replier = createAiReplier({
  AI_BASE_URL: `http://127.0.0.1:${modelServer.address().port}/v1`,
  AI_MODEL: 'test-model',
  AI_API_KEY: 'test-key'
})

function createCompletion(output = {}, choice = {}) {
  const content = JSON.stringify({
    isAnswered: true,
    answer: '10 PM po.',
    faqNumbers: [1],
    ...output
  })
  const message = { role: 'assistant', content, refusal: null }
  return JSON.stringify({ choices: [{ finish_reason: 'stop', message, ...choice }] })
}

function requestReply(responseBody, request = createReplyRequest('Curfew?'), status = 200) {
  writeResponse = (response) => response.writeHead(status).end(responseBody)
  return replier.createReply(request, AbortSignal.timeout(10_000))
}

function getSentDocument() {
  return JSON.parse(lastRequest.body.messages[1].content)
}

test('an answer carries the ids of the FAQs that it cites', async () => {
  expect(await requestReply(createCompletion())).toEqual({
    kind: 'answer',
    body: '10 PM po.',
    faqIds: ['curfew']
  })
})

test('a model that cannot answer is unsure', async () => {
  expect(await requestReply(createCompletion({ isAnswered: false, answer: '' }))).toEqual({
    kind: 'unsure'
  })
})

test('the request names the model, the key and a strict JSON schema', async () => {
  await requestReply(createCompletion())

  expect(lastRequest).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
    body: {
      model: 'test-model',
      response_format: { type: 'json_schema', json_schema: { strict: true } }
    }
  })
})

test.each([
  ['Si NINA dela Peña po ito', 'Si [removed] [removed] [removed] po ito'],
  ['Text 0917 555 0142 or +63 (917) 555-0142', 'Text [removed] or [removed]'],
  ['Landline 8123-4567', 'Landline [removed]'],
  ['Mail bea.s+rent@example.com or @beas', 'Mail [removed] or [removed]'],
  ['See facebook.com/bea.s', 'See [removed]'],
  ['Budget 3000-5000, from 2027-02-01', 'Budget 3000-5000, from 2027-02-01']
])('"%s" reaches the model as "%s"', async (question, expected) => {
  const request = createReplyRequest(question, { participantNames: ['Niña Dela Peña'] })

  await requestReply(createCompletion(), request)

  expect(getSentDocument().question).toBe(expected)
})

test('the history, FAQs and listing text are redacted too', async () => {
  const text = 'Call Cora on 09175550142'
  const request = createReplyRequest('Curfew?', {
    participantNames: ['Cora Reyes'],
    history: [{ author: 'staff', body: text }],
    faqs: [{ id: 'contact', propertyId: null, question: text, answer: text }],
    property: { title: text, description: text, address: text, rules: text }
  })

  await requestReply(createCompletion(), request)

  expect(JSON.stringify(lastRequest.body)).not.toMatch(/Cora|Reyes|0917/)
})

test("an answer that repeats a redaction is replaced by the FAQ's own text", async () => {
  const faqs = [
    { id: 'contact', propertyId: null, question: 'Contact?', answer: 'Call 09175550142' }
  ]

  const reply = await requestReply(
    createCompletion({ answer: 'Call [removed]' }),
    createReplyRequest('Contact?', { faqs })
  )

  expect(reply.body).toBe('Call 09175550142')
})

test.each([
  ['a refusal', createCompletion({}, { message: { content: null, refusal: 'I cannot help' } })],
  ['null content', createCompletion({}, { message: { content: null } })],
  ['unconstrained text', createCompletion({}, { message: { content: 'The curfew is 10 PM' } })],
  ['truncated output', createCompletion({}, { finish_reason: 'length' })],
  ['a blank answer', createCompletion({ answer: ' ' })],
  ['an answer over 1,000 characters', createCompletion({ answer: 'a'.repeat(1001) })],
  ['a citation of an unknown FAQ', createCompletion({ faqNumbers: [9] })],
  ['no choices', '{"choices":[]}'],
  ['an HTML page', '<html></html>']
])('%s is a failure', async (_, responseBody) => {
  await expect(requestReply(responseBody)).rejects.toThrow('malformed output')
})

test('an error status is a failure', async () => {
  await expect(requestReply(createCompletion(), undefined, 503)).rejects.toThrow('status 503')
})

test('a server that never responds is abandoned when the signal aborts', async () => {
  writeResponse = () => {}

  const reply = replier.createReply(createReplyRequest('Curfew?'), AbortSignal.timeout(50))

  await expect(reply).rejects.toMatchObject({ name: 'TimeoutError' })
})
