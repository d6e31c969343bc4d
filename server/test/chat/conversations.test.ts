import { expect, test } from 'vitest'

import { openDirectConversation } from '../../src/modules/chat/service.ts'
import { createListingChat, createMessage } from '../support/chat.ts'
import { createInquiry } from '../support/inquiries.ts'
import { createLease } from '../support/leases.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()

async function createListing(overrides) {
  const [landlord, renter] = await Promise.all([createLandlord(server), createUser(server)])
  const { id } = await createProperty(server, landlord, overrides)
  return { landlord, renter, propertyId: id, askPath: `/properties/${id}/conversations` }
}

test('Ask opens a conversation with the listing and a new inquiry', async () => {
  const { renter, propertyId, askPath } = await createListing()

  const { body } = await renter.api.post(askPath)

  expect(body).toMatchObject({ property: { id: propertyId }, inquiry: { stage: 'inquiry' } })
})

test('concurrent Ask requests open one conversation', async () => {
  const { renter, askPath } = await createListing()

  const responses = await Promise.all([1, 2, 3, 4].map(() => renter.api.post(askPath).expect(200)))

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1)
})

test('Ask on an unpublished listing is 404', async () => {
  const { renter, askPath } = await createListing({ status: 'paused' })

  expect((await renter.api.post(askPath)).status).toBe(404)
})

test('a tenant can message an unpublished listing and gets no inquiry', async () => {
  const { renter, propertyId, askPath } = await createListing({ status: 'paused' })
  await createLease(server, propertyId, renter)

  const { body } = await renter.api.post(askPath)

  expect(body).toMatchObject({ property: { id: propertyId }, inquiry: null })
})

test('a landlord cannot Ask on their own listing', async () => {
  const { landlord, askPath } = await createListing()

  expect((await landlord.api.post(askPath)).body.code).toBe('own_listing_conversation')
})

test('both parties of an inquiry open the same conversation', async () => {
  const { landlord, renter, propertyId } = await createListing()
  const path = `/inquiries/${(await createInquiry(server, propertyId, renter)).id}/conversation`

  const staffResponse = await landlord.api.post(path).expect(200)

  expect((await renter.api.post(path)).body.id).toBe(staffResponse.body.id)
})

test('both parties of a lease open the same conversation', async () => {
  const { landlord, renter, propertyId } = await createListing()
  const path = `/leases/${(await createLease(server, propertyId, renter)).id}/conversation`

  const staffResponse = await landlord.api.post(path).expect(200)

  expect((await renter.api.post(path)).body.id).toBe(staffResponse.body.id)
})

test('two users have one direct conversation, whoever opens it', async () => {
  const [first, second] = await Promise.all([createUser(server), createUser(server)])

  const conversationId = await openDirectConversation(server.context, first.id, second.id)

  expect(await openDirectConversation(server.context, second.id, first.id)).toBe(conversationId)
})

test("a direct conversation never reveals the other user's last name", async () => {
  const bea = await createUser(server)
  const ana = await createUser(server, { name: 'Ana Lopez' })
  const conversationId = await openDirectConversation(server.context, bea.id, ana.id)
  await createMessage(server, ana, conversationId, 'Hello')

  const paths = ['', `/${conversationId}`, `/${conversationId}/messages`]
  const responses = await Promise.all(paths.map((path) => bea.api.get(`/conversations${path}`)))

  expect(responses[0].body.items[0].title).toBe('Ana L.')
  expect(responses.map(({ text }) => text).join()).not.toContain('Lopez')
})

test("the inbox shows the last message and counts the other side's as unread", async () => {
  const { renter, landlord, conversationId } = await createListingChat(server)
  await createMessage(server, renter, conversationId, 'Hello')
  await createMessage(server, landlord, conversationId, 'Hi')
  await createMessage(server, landlord, conversationId, 'Still available')

  const { body } = await renter.api.get('/conversations')

  expect(body.items).toMatchObject([{ unreadCount: 2, lastMessage: { body: 'Still available' } }])
})

test('the inbox pages by latest activity with no repeats', async () => {
  const user = await createUser(server)
  const ids = []
  for (let index = 0; index < 3; index++) {
    ids.push(await openDirectConversation(server.context, user.id, (await createUser(server)).id))
  }
  await createMessage(server, user, ids[0], 'Hello')

  const first = (await user.api.get('/conversations', { limit: 2 })).body
  const second = (await user.api.get('/conversations', { cursor: first.nextCursor })).body

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([ids[0], ids[2], ids[1]])
})

test("the badge count sums a workspace's unread messages", async () => {
  const { renter, landlord, propertyId, conversationId } = await createListingChat(server)
  const otherRenter = await createUser(server)
  const other = await otherRenter.api.post(`/properties/${propertyId}/conversations`)
  await createMessage(server, renter, conversationId, 'Hello')
  await createMessage(server, otherRenter, other.body.id, 'Hello')

  const { body } = await landlord.api.get('/inbox/counts', { workspaceId: landlord.workspaceId })

  expect(body).toEqual({ unreadCount: 2, flaggedCount: 0 })
})

async function createHistory(messageCount) {
  const { renter, conversationId } = await createListingChat(server)
  for (let index = 1; index <= messageCount; index++) {
    await createMessage(server, renter, conversationId, `Message ${index}`)
  }
  return async function listSequencePages(query) {
    const path = `/conversations/${conversationId}/messages`
    const pages = [(await renter.api.get(path, query)).body]
    while (pages.at(-1).nextCursor) {
      const cursor = pages.at(-1).nextCursor
      pages.push((await renter.api.get(path, { limit: query.limit, cursor })).body)
    }
    return pages.map(({ items }) => items.map(({ sequence }) => sequence))
  }
}

test('history pages from the newest message backwards', async () => {
  const listSequencePages = await createHistory(5)

  expect(await listSequencePages({ limit: 2 })).toEqual([[5, 4], [3, 2], [1]])
})

test('afterSequence pages forwards through the missed messages', async () => {
  const listSequencePages = await createHistory(5)

  expect(await listSequencePages({ limit: 2, afterSequence: 2 })).toEqual([[3, 4], [5]])
})
