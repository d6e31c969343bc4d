import { beforeEach, expect, test } from 'vitest'

import { listNotifications } from '../support/notifications.ts'
import { connectRoommates, createRoommate } from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import type { TestUser } from '../support/users.ts'

const server = await startTestServer()
let sender: TestUser
let recipient: TestUser

beforeEach(async () => {
  sender = await createRoommate(server, {}, { name: 'Bea Santos' })
  recipient = await createRoommate(server, {}, { name: 'Ana Lopez' })
})

function sendRequest(from = sender, to = recipient) {
  return from.api.post('/roommates/requests', { userId: to.id })
}

async function createRequestPath() {
  const { body } = await sendRequest().expect(200)
  return `/roommates/requests/${body.connection.requestId}`
}

async function listRequestUserIds(user, filter) {
  const { body } = await user.api.get('/roommates/requests', { filter }).expect(200)
  return body.items.map(({ userId }) => userId)
}

test('a request is listed as sent for one user and received for the other', async () => {
  await sendRequest()

  expect(await listRequestUserIds(sender, 'sent')).toEqual([recipient.id])
  expect(await listRequestUserIds(recipient, 'received')).toEqual([sender.id])
})

test('the recipient is told their count of unanswered requests', async () => {
  await sendRequest()

  const { body } = await recipient.api.get('/me/lifestyle-profile')

  expect(body.receivedRequestCount).toBe(1)
})

test('a request sent twice notifies once', async () => {
  await Promise.all([sendRequest().expect(200), sendRequest().expect(200)])

  expect(await listNotifications(server, recipient.id)).toMatchObject([
    { title: 'Bea S. wants to connect', path: '/roommate-requests' }
  ])
})

test('no conversation exists before acceptance', async () => {
  const { body } = await sendRequest()

  expect(body.connection.conversationId).toBeNull()
  expect((await sender.api.get('/conversations')).body.items).toEqual([])
})

test('acceptance opens a conversation for both users', async () => {
  const { body } = await recipient.api.post(`${await createRequestPath()}/accept`)

  const path = `/conversations/${body.connection.conversationId}`
  await sender.api.get(path).expect(200)
  await recipient.api.get(path).expect(200)
})

test('two crossing requests become one accepted request', async () => {
  await Promise.all([sendRequest().expect(200), sendRequest(recipient, sender).expect(200)])

  expect(await listRequestUserIds(sender, 'connected')).toEqual([recipient.id])
  expect(await listRequestUserIds(sender, 'sent')).toEqual([])
  expect(await listRequestUserIds(sender, 'received')).toEqual([])
})

test('a declined request cannot be re-sent', async () => {
  await recipient.api.post(`${await createRequestPath()}/decline`).expect(200)

  const { body } = await sendRequest().expect(409)

  expect(body.code).toBe('roommate_request_declined')
})

test('a declined request cannot be cancelled to clear the refusal', async () => {
  const path = await createRequestPath()
  await recipient.api.post(`${path}/decline`)

  await sender.api.delete(path).expect(409)
})

test('the user who declined can still ask', async () => {
  await recipient.api.post(`${await createRequestPath()}/decline`)

  await sendRequest(recipient, sender).expect(200)

  expect(await listRequestUserIds(sender, 'received')).toEqual([recipient.id])
})

test('a cancelled request cannot be accepted', async () => {
  const path = await createRequestPath()

  await sender.api.delete(path).expect(200)

  await recipient.api.post(`${path}/accept`).expect(404)
})

test('an accepted request cannot be declined', async () => {
  const path = await createRequestPath()
  await recipient.api.post(`${path}/accept`)

  await recipient.api.post(`${path}/decline`).expect(409)
})

test('only the recipient can answer a request', async () => {
  const path = await createRequestPath()
  const stranger = await createRoommate(server)

  await sender.api.post(`${path}/accept`).expect(404)
  await stranger.api.post(`${path}/decline`).expect(404)
})

test('a user cannot ask themselves', async () => {
  await sendRequest(sender, sender).expect(404)
})

test('a hidden profile can be opened by the user it has asked', async () => {
  const hidden = await createRoommate(server, { isVisible: false })

  await sendRequest(hidden, recipient)

  await recipient.api.get(`/roommates/matches/${hidden.id}`).expect(200)
})

test('the sender is notified of acceptance with a link to the conversation', async () => {
  const conversationId = await connectRoommates(sender, recipient)

  expect(await listNotifications(server, sender.id)).toMatchObject([
    { title: 'Ana L. accepted your request', path: `/conversations/${conversationId}` }
  ])
})

test('cancelling a request deletes its notification', async () => {
  await sender.api.delete(await createRequestPath()).expect(200)

  expect(await listNotifications(server, recipient.id)).toEqual([])
})

test("blocking the sender deletes the request's notification", async () => {
  await sendRequest().expect(200)

  await recipient.api.put(`/me/blocks/${sender.id}`).expect(200)

  expect(await listNotifications(server, recipient.id)).toEqual([])
})
