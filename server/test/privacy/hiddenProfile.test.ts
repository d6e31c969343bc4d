import { beforeAll, describe, expect, test } from 'vitest'

import { setIdStatus } from '../../src/modules/accounts/service.ts'
import { parseMediaId } from '../../src/modules/media/urls.ts'
import { scheduleDeletion } from '../../src/modules/privacy/service.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { HTTP_MATRIX } from '../access/matrix.ts'
import { ACTORS } from '../access/policies.ts'
import { resolveRequest, sendRequest } from '../access/requests.ts'
import { createWorld } from '../access/world.ts'
import { createMessage } from '../support/chat.ts'
import { createPhoto } from '../support/properties.ts'
import { DEFAULT_TEST_TIME } from '../support/testClock.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

const READ_ROWS = HTTP_MATRIX.filter(([request]) => request.startsWith('GET'))

async function assignInquiry(world, assigneeId) {
  const [owner, inquiry] = [await world('owner'), await world('inquiry')]
  await owner.api.put(`/inquiries/${inquiry.id}/assignee`, { assigneeId }).expect(200)
}

async function removeStaff(world) {
  const owner = await world('owner')
  for (const role of ['agent', 'viewer']) {
    const { id } = await world(role)
    await owner.api.delete(`/workspaces/${owner.workspaceId}/members/${id}`).expect(200)
  }
}

/** Gives one actor a distinctive name and photo, then creates every record that can show them. */
async function prepareScenario(actorName) {
  const world = createWorld(server)
  const user = await world(actorName)
  const firstName = `Zenaida${actorName}`
  const avatarUrl = await createPhoto(server, user, 'avatar')
  await user.api.patch('/me', { name: `${firstName} Quiambao`, avatarUrl }).expect(200)
  await setIdStatus(server.context, user.id, 'verified')

  for (const actor of ACTORS) await world(actor)
  const requests = []
  for (const [request, statuses, input] of READ_ROWS) {
    requests.push({ name: request, statuses, ...(await resolveRequest(world, request, input)) })
  }
  for (const record of ['booking', 'post', 'sentRequest', 'report']) await world(record)
  if (actorName === 'agent') await assignInquiry(world, user.id)
  await createMessage(server, user, (await world('conversation')).id, 'Hello')
  await server.drainOutbox()
  return { world, user, requests, pattern: new RegExp(`${firstName}|${parseMediaId(avatarUrl)}`) }
}

function listMatchingPaths(value, pattern, path) {
  if (typeof value === 'string') return pattern.test(value) ? [path] : []
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listMatchingPaths(child, pattern, Array.isArray(value) ? path : `${path}.${key}`)
  )
}

/** Sends every read operation as each other actor whom it admits, and lists the fields that match `pattern`. */
async function findDisclosures({ world, user, requests, pattern }) {
  const disclosures = new Set()
  for (const actorName of ACTORS) {
    const actor = await world(actorName)
    if (actor === user) continue
    for (const request of requests.filter(({ statuses }) => statuses[actorName] === 200)) {
      const { type, body, text } = await sendRequest(actor, request)
      const content = type === 'application/json' ? body : (text ?? String(body))
      for (const path of listMatchingPaths(content, pattern, request.name)) disclosures.add(path)
    }
  }
  return [...disclosures].sort()
}

const DEPARTURE_NOTICE = ['GET /me/export.notifications.title', 'GET /me/notifications.items.title']

describe.each([
  ['owner', ['GET /leases/$lease.document.landlordSignature'], []],
  ['renter', ['GET /leases/$lease.document.tenantName'], DEPARTURE_NOTICE],
  ['agent', [], []]
])('the name and photo of a departing %s', (actorName, leaseFields, noticeFields) => {
  const disclosures = {}

  beforeAll(async () => {
    const scenario = await prepareScenario(actorName)
    disclosures.active = await findDisclosures(scenario)
    if (actorName === 'owner') await removeStaff(scenario.world)
    await scheduleDeletion(server.context, scenario.user.id)
    disclosures.deleting = await findDisclosures(scenario)
    server.clock.advance(14 * DAY_MS)
    await server.runJob('erase-users')
    disclosures.erased = await findDisclosures(scenario)
    server.clock.set(DEFAULT_TEST_TIME)
  })

  test('are visible before the request', () => {
    expect(disclosures.active.length).toBeGreaterThan(disclosures.deleting.length)
  })

  test('remain only on a signed lease and its notice once deletion is requested', () => {
    expect(disclosures.deleting).toEqual([...leaseFields, ...noticeFields])
  })

  test('remain only on a signed lease after erasure', () => {
    expect(disclosures.erased).toEqual(leaseFields)
  })
})
