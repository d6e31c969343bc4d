import fc from 'fast-check'
import { expect, test } from 'vitest'

import openApiDocument from '../../openapi.json' with { type: 'json' }
import { connectSocket } from '../support/chat.ts'
import { startTestServer } from '../support/testServer.ts'
import { HTTP_MATRIX } from './matrix.ts'
import { ACTORS } from './policies.ts'
import { findOperation, resolveInput, resolveRequest, sendRequest } from './requests.ts'
import { SOCKET_MATRIX } from './socketMatrix.ts'
import { createWorld } from './world.ts'

const SEED = Number(process.env.FUZZ_SEED ?? 20270111)
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 8)

const server = await startTestServer()

const extremeValue = fc.constantFrom(
  ...[null, true, [], {}, [null], [[]], { toString: 1 }, { length: 1e9 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 10_000_000],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '🏠'.repeat(40),
    '\ud83c',
    "' OR 1=1 --",
    '%',
    '\\',
    '?',
    'ñ'.repeat(10),
    'x'.repeat(5000)
  ],
  ...[
    '0000-00-00',
    '9999-12-31',
    '2027-02-30',
    '2099-12-31',
    '2000-01-01',
    '2027-13',
    '9999-12-31T23:59:59Z'
  ],
  ...['00000000-0000-0000-0000-000000000000', '__proto__', 'constructor', '1e400', 'NaN'],
  JSON.parse('['.repeat(500) + ']'.repeat(500))
)
const hostileValue = fc.oneof(
  { weight: 4, arbitrary: extremeValue },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 })
)
const alteredCursor = fc
  .oneof(extremeValue, fc.array(extremeValue, { minLength: 2, maxLength: 3 }))
  .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'))

function listFieldNames({ parameters = [], requestBody }) {
  const schema = Object.values(requestBody?.content ?? {})[0]?.schema ?? {}
  const { properties = {} } =
    openApiDocument.components.schemas[schema.$ref?.split('/').at(-1)] ?? schema
  return [
    ...parameters.filter((entry) => entry.in === 'query').map(({ name }) => name),
    ...Object.keys(properties)
  ]
}

function toText(value) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()
}

/** Returns `request` with each field, each field of a list's first item, or each path parameter set to `value`. */
function createVariants(request, operation, value, cursor) {
  const { method, path, input } = request
  const fieldValue = method === 'get' || input.$upload ? toText(value) : value
  const inputs = listFieldNames(operation).flatMap((name) => [
    { [name]: name === 'cursor' ? cursor : fieldValue },
    ...Object.keys(Array.isArray(input[name]) ? input[name][0] : {}).map((key) => ({
      [name]: [{ ...input[name][0], [key]: value }]
    }))
  ])
  const paths = operation.name.split('/').flatMap((segment, index) =>
    segment.startsWith('{')
      ? path
          .split('/')
          .with(index, encodeURIComponent(toText(value).slice(0, 500)))
          .join('/')
      : []
  )
  return [
    ...inputs.map((change) => ({ ...request, input: { ...input, ...change } })),
    ...paths.map((changedPath) => ({ ...request, path: changedPath }))
  ]
}

function findPermittedActor(policy) {
  return ACTORS.findLast((actor) => policy[actor] === 200) ?? 'owner'
}

const rowsWithInput = HTTP_MATRIX.filter(([template]) => {
  const { parameters, requestBody } = findOperation(template)
  return parameters || requestBody
})

test.for(rowsWithInput)('%s never answers 500', async (row) => {
  const [template, policy, input] = row
  const operation = findOperation(template)
  const world = createWorld(server)
  const actor = await world(findPermittedActor(policy))
  const request = await resolveRequest(world, template, input)

  await fc.assert(
    fc.asyncProperty(hostileValue, alteredCursor, async (value, cursor) => {
      for (const variant of createVariants(request, operation, value, cursor)) {
        const { status } = await sendRequest(actor, variant)
        expect(status, JSON.stringify(variant).slice(0, 400)).toBeLessThan(500)
      }
    }),
    { seed: SEED + HTTP_MATRIX.indexOf(row), numRuns: RUNS_PER_FIELD, endOnFailure: true }
  )
})

test.for(SOCKET_MATRIX)('%s never fails internally', async ([eventName, policy, input]) => {
  const world = createWorld(server)
  const { socket } = await connectSocket(server, await world(findPermittedActor(policy)))
  const payload = await resolveInput(world, input)

  await fc.assert(
    fc.asyncProperty(hostileValue, async (value) => {
      for (const variant of [
        value,
        ...Object.keys(payload).map((name) => ({ ...payload, [name]: value }))
      ]) {
        expect((await socket.emitWithAck(eventName, variant)).code).not.toBe('internal_error')
      }
    }),
    { seed: SEED, numRuns: 5 * RUNS_PER_FIELD }
  )
})

test.each([
  ['malformed JSON', '{"identifier":', 400],
  ['a body over 100 KB', JSON.stringify({ identifier: 'x'.repeat(110_000) }), 413],
  ['deep nesting', '['.repeat(40_000) + ']'.repeat(40_000), 400]
])('%s is refused', async (_name, body, status) => {
  const response = await server.api.post('/auth/sign-in').type('json').send(body)

  expect(response.status).toBe(status)
})
