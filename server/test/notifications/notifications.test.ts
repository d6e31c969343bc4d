import { expect, test } from 'vitest'

import { sendNotifications } from '../../src/modules/notifications/delivery.ts'
import { notificationsModule } from '../../src/modules/notifications/module.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { connectSocket } from '../support/chat.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const TEMPLATE = {
  category: 'billing',
  isEmailed: true,
  en: (title) => ({ title, body: 'Due soon' }),
  fil: (title) => ({ title, body: 'Malapit na ang due' })
}

const server = await startTestServer()

async function sendNotification(user, title = 'February bill', overrides = {}) {
  await sendNotifications(server.context, TEMPLATE, [
    { userId: user.id, params: title, path: '/bills/1', ...overrides }
  ])
  await server.drainOutbox()
}

async function listNotifications(user, query = {}) {
  return (await user.api.get('/me/notifications', query)).body
}

async function getUnreadCount(user) {
  return (await user.api.get('/me/notifications/unread-count')).body.unreadCount
}

function patchPreference(user, category, change) {
  return user.api.patch(`/me/notification-preferences/${category}`, change)
}

function countEmails(user) {
  return server.emails.filter(({ to }) => to === user.email).length
}

test("a notification is stored unread, in the recipient's language, with its link", async () => {
  const user = await createUser(server, { language: 'fil' })

  await sendNotification(user)

  expect((await listNotifications(user)).items).toMatchObject([
    { body: 'Malapit na ang due', path: '/bills/1', isRead: false }
  ])
})

test('the list is paged newest first', async () => {
  const user = await createUser(server)
  for (const title of ['First', 'Second', 'Third']) await sendNotification(user, title)

  const firstPage = await listNotifications(user, { limit: 2 })
  const secondPage = await listNotifications(user, { cursor: firstPage.nextCursor })

  expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual([
    'Third',
    'Second',
    'First'
  ])
})

test('marking one subject read leaves the others unread', async () => {
  const user = await createUser(server)
  await sendNotification(user, 'Issued')
  await sendNotification(user, 'Reminder')
  await sendNotification(user, 'Other bill', { path: '/bills/2' })

  await user.api.post('/me/notifications/read', { path: '/bills/1' })

  expect(await getUnreadCount(user)).toBe(1)
})

test("marking all read changes only the caller's notifications", async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)]
  await sendNotification(user)
  await sendNotification(otherUser)

  await user.api.post('/me/notifications/read', {})

  expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 1])
})

test("a push reaches the recipient's socket and nobody else's", async () => {
  const user = await createUser(server)
  const socket = await connectSocket(server, user)
  const otherSocket = await connectSocket(server, await createUser(server))

  await sendNotification(user)

  expect(await socket.listEvents('notification:push')).toMatchObject([{ title: 'February bill' }])
  expect(await otherSocket.listEvents('notification:push')).toEqual([])
})

test('with push off, a notification is only stored and emailed', async () => {
  const user = await createUser(server)
  const socket = await connectSocket(server, user)
  await patchPreference(user, 'billing', { isPushEnabled: false })

  await sendNotification(user)

  expect(await socket.listEvents('notification:push')).toEqual([])
  expect([await getUnreadCount(user), countEmails(user)]).toEqual([1, 1])
})

test('with email off, no email is sent', async () => {
  const user = await createUser(server)
  await patchPreference(user, 'billing', { isEmailEnabled: false })

  await sendNotification(user)

  expect(countEmails(user)).toBe(0)
})

test('changing one channel keeps the other channel and the other categories', async () => {
  const user = await createUser(server)
  await patchPreference(user, 'billing', { isPushEnabled: false })
  await patchPreference(user, 'billing', { isEmailEnabled: false })

  const { body } = await user.api.get('/me/notification-preferences')

  expect(body.items).toContainEqual({
    category: 'billing',
    isPushEnabled: false,
    isEmailEnabled: false
  })
  expect(body.items).toContainEqual({
    category: 'leases',
    isPushEnabled: true,
    isEmailEnabled: true
  })
})

test('an unknown category is 404', async () => {
  const response = await patchPreference(await createUser(server), 'offers', {
    isPushEnabled: false
  })

  expect(response.status).toBe(404)
})

test('notifications older than 180 days are deleted', async () => {
  const user = await createUser(server)
  await sendNotification(user, 'Old')
  server.clock.advance(DAY_MS)
  await sendNotification(user, 'Recent')
  server.clock.advance(180 * DAY_MS)

  await server.runJob('delete-expired-notifications')

  expect((await listNotifications(user)).items).toMatchObject([{ title: 'Recent' }])
})

test("erasure deletes the user's notifications and those that name them", async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)]
  await sendNotification(user)
  await sendNotification(otherUser, 'Bea paid', { actorId: user.id })
  await sendNotification(otherUser, 'Unrelated')

  await notificationsModule.listeners.userErased(server.context, { userId: user.id })

  expect((await listNotifications(user)).items).toEqual([])
  expect((await listNotifications(otherUser)).items).toMatchObject([{ title: 'Unrelated' }])
})

test("the export has the user's notifications and preferences", async () => {
  const user = await createUser(server)
  await sendNotification(user)

  const data = await notificationsModule.exportUserData(server.context, user.id)

  expect(data.notifications).toMatchObject([{ title: 'February bill' }])
  expect(data.notificationPreferences).toHaveLength(6)
})

test("marking all read clears every subject from the user's tray", async () => {
  const user = await createUser(server)
  await sendNotification(user)
  const phone = await connectSocket(server, user)

  await user.api.post('/me/notifications/read', {})

  expect(await phone.listEvents('notification:cleared')).toEqual([{ path: null }])
})
