import { expect, test } from 'vitest'

import { connectSocket } from '../support/chat.ts'
import { startTestServer } from '../support/testServer.ts'
import { HTTP_MATRIX } from './matrix.ts'
import { ACTORS } from './policies.ts'
import { findOperation, OPERATIONS, resolveInput, resolveRequest, sendRequest } from './requests.ts'
import { SOCKET_MATRIX } from './socketMatrix.ts'
import { createWorld } from './world.ts'

const STATUS_BY_CODE = { unauthenticated: 401, forbidden: 403, not_found: 404 }

const server = await startTestServer()

/** A successful write may use up its records, so the next actor gets new ones. */
async function collectStatuses(isWrite, getStatus) {
  const statuses = {}
  let world = createWorld(server)
  for (const actor of ACTORS) {
    statuses[actor] = await getStatus(world, await world(actor))
    if (isWrite && statuses[actor] === 200) world = createWorld(server)
  }
  return statuses
}

async function emitEvent(user, eventName, payload) {
  try {
    const { socket } = await connectSocket(server, user)
    const { ok, code } = await socket.emitWithAck(eventName, payload).finally(() => socket.close())
    return ok ? 200 : (STATUS_BY_CODE[code] ?? code)
  } catch (refusal) {
    return STATUS_BY_CODE[refusal.message]
  }
}

test('the matrix covers every operation in the OpenAPI file', () => {
  const covered = HTTP_MATRIX.map(([request]) => findOperation(request))

  expect(
    OPERATIONS.filter((operation) => !covered.includes(operation)).map(({ name }) => name)
  ).toEqual([])
})

test('the matrix covers every socket event', () => {
  const events = server.context.modules.flatMap((module) => module.socketEvents ?? [])

  expect(SOCKET_MATRIX.map(([name]) => name).sort()).toEqual(events.map(({ name }) => name).sort())
})

test.for(HTTP_MATRIX)('%s admits only its actors', async ([request, expected, input]) => {
  const statuses = await collectStatuses(!request.startsWith('GET'), async (world, actor) => {
    const response = await sendRequest(actor, await resolveRequest(world, request, input))
    return response.status
  })

  expect(statuses).toEqual(expected)
})

test.for(SOCKET_MATRIX)('%s admits only its actors', async ([eventName, expected, input]) => {
  const statuses = await collectStatuses(true, async (world, actor) =>
    emitEvent(actor, eventName, await resolveInput(world, input))
  )

  expect(statuses).toEqual(expected)
})
