import { expect, test } from 'vitest'

import { addDays, toManilaDate } from '../../src/rules/calendar.ts'
import { createTenancy, listBills, saveSchedule } from '../support/billing.ts'
import { connectSocket, createListingChat } from '../support/chat.ts'
import { createInquiry } from '../support/inquiries.ts'
import { listNotifications } from '../support/notifications.ts'
import { SAMPLE_PHOTO_PATH } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createMember, createUser } from '../support/users.ts'
import { waitUntilSucceeds } from './processes.ts'
import { startInstance, startRedis, startSeaweedFs } from './services.ts'

const [redis, storage] = await Promise.all([startRedis(), startSeaweedFs()])
// This server only creates the records; it runs no job and shares no socket with the instances.
const fixtures = await startTestServer({ dependencies: { clock: { now: () => new Date() } } })
const { DATABASE_URL, SMTP_URL } = fixtures.context.config
const settings = { DATABASE_URL, SMTP_URL, ...redis.environment, ...storage.environment }
const [first, second] = await Promise.all([startInstance(settings), startInstance(settings)])

async function joinConversation(instance, user, conversationId) {
  const client = await connectSocket(instance, user)
  await client.socket.emitWithAck('conversation:join', { conversationId })
  return client
}

async function listBodies(client) {
  return (await client.listEvents('message:new')).map(({ body }) => body)
}

function uploadPhoto(instance, user) {
  return instance
    .createClient(user)
    .post('/media')
    .field({ purpose: 'avatar' })
    .attach('file', SAMPLE_PHOTO_PATH)
}

test('a message crosses instances', async () => {
  const { renter, landlord, conversationId } = await createListingChat(fixtures)
  const receiver = await joinConversation(second, landlord, conversationId)

  await (await connectSocket(first, renter)).send(conversationId, 'Available pa po?')

  await expect.poll(() => listBodies(receiver)).toEqual(['Available pa po?'])
})

test('signing out on one instance disconnects the socket on the other', async () => {
  const user = await createUser(fixtures)
  const { socket } = await connectSocket(second, user)

  await first.createClient(user).post('/auth/sign-out')

  await expect.poll(() => socket.connected).toBe(false)
})

test('an agent removed on one instance gets no message on the other', async () => {
  const { renter, landlord, propertyId, conversationId } = await createListingChat(fixtures)
  const agent = await createMember(fixtures, landlord.workspaceId, 'agent')
  await createInquiry(fixtures, propertyId, renter, { assigneeId: agent.id })
  const agentClient = await joinConversation(second, agent, conversationId)
  const landlordClient = await joinConversation(second, landlord, conversationId)

  await first
    .createClient(landlord)
    .delete(`/workspaces/${landlord.workspaceId}/members/${agent.id}`)
  await (await connectSocket(first, renter)).send(conversationId, 'Hello')

  await expect.poll(() => listBodies(landlordClient)).toEqual(['Hello'])
  expect(await listBodies(agentClient)).toEqual([])
})

test('an upload is readable from both instances', async () => {
  const user = await createUser(fixtures)
  // SeaweedFS allocates volumes on its first writes, which can outlast the storage timeout.
  const { body } = await waitUntilSucceeds(() => uploadPhoto(first, user).expect(200))

  const responses = await Promise.all(
    [first, second].map(({ api }) => api.get(new URL(body.url).pathname))
  )

  expect(responses.map(({ status }) => status)).toEqual([200, 200])
  expect(responses[1].body).toEqual(responses[0].body)
})

test('both instances run the billing job, and it bills and notifies once', async () => {
  const today = toManilaDate(new Date())
  const tenancy = await createTenancy(fixtures, {
    startDate: today,
    endDate: addDays(today, 365),
    dueDay: 5
  })
  await saveSchedule(tenancy, {
    firstDueDate: `${addDays(today, 70).slice(0, 7)}-05`,
    reminderDays: []
  }).expect(200)
  await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')])
  await fixtures.context.db.execute(
    'UPDATE billing_schedules SET next_due_date = ? WHERE lease_id = ?',
    [addDays(today, 2), tenancy.lease.id]
  )

  await Promise.all([first.start(), second.start()])
  await expect.poll(() => listBills(tenancy)).toHaveLength(1)
  // Stopping waits for each instance's run to end.
  await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')])
  await Promise.all([first.start(), second.start()])

  const [bill, ...extraBills] = await listBills(tenancy)
  const notifications = await listNotifications(fixtures, tenancy.tenant.id)
  expect(extraBills).toEqual([])
  expect(notifications.filter(({ path }) => path === `/bills/${bill.id}`)).toHaveLength(1)
})

test('without Redis a message is stored, and sockets must reconnect when it returns', async () => {
  const { renter, landlord, conversationId } = await createListingChat(fixtures)
  const clients = [await connectSocket(first, renter), await connectSocket(second, landlord)]

  await redis.stop()
  const acknowledgement = await clients[0].send(conversationId, 'During the outage')
  await redis.start()

  const { body } = await second
    .createClient(landlord)
    .get(`/conversations/${conversationId}/messages`)
  expect(acknowledgement.ok).toBe(true)
  expect(body.items).toMatchObject([{ body: 'During the outage' }])
  await expect.poll(() => clients.map(({ socket }) => socket.connected)).toEqual([false, false])
})

test('after a Redis restart a message crosses instances again', async () => {
  const { renter, landlord, conversationId } = await createListingChat(fixtures)
  const probes = [await connectSocket(first, renter), await connectSocket(second, landlord)]
  await redis.stop()
  await redis.start()
  await expect.poll(() => probes.some(({ socket }) => socket.connected)).toBe(false)
  const receiver = await joinConversation(second, landlord, conversationId)

  await (await connectSocket(first, renter)).send(conversationId, 'Afterwards')

  await expect.poll(() => listBodies(receiver)).toEqual(['Afterwards'])
})

test('without storage an upload gets 503, and succeeds when it returns', async () => {
  const user = await createUser(fixtures)

  await storage.stop()
  const { status } = await uploadPhoto(first, user)
  await storage.start()

  expect(status).toBe(503)
  await expect
    .poll(async () => (await uploadPhoto(first, user)).status, { interval: 1000 })
    .toBe(200)
})
