import { beforeEach, expect, test } from 'vitest'

import { createId } from '../../src/database/ids.ts'
import { sendMessage } from '../../src/modules/chat/messages.ts'
import { setPropertyStatus } from '../../src/modules/properties/status.ts'
import type { Report } from '../../src/modules/safety/schemas.ts'
import { listNotifications } from '../support/notifications.ts'
import { createProperty } from '../support/properties.ts'
import {
  connectRoommates,
  createRoommate,
  createTestCommunity,
  createTestPost,
  listAllItems,
  takeUnusedCityCode
} from '../support/social.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember, createModerator, type TestUser } from '../support/users.ts'

const server = await startTestServer()
const moderator = await createModerator(server)
let reporter: TestUser
let author: TestUser
let feedPath: string
let postId: string

beforeEach(async () => {
  reporter = await createRoommate(server)
  author = await createRoommate(server, { bio: 'Text me for cheap loans' })
  const { id } = await createTestCommunity(server, { cityCode: await takeUnusedCityCode(server) })
  feedPath = `/communities/${id}/feed`
  postId = await createTestPost(server, id, author, { body: 'Send ₱500 to reserve' })
})

function sendReport(subjectType, subjectId, user = reporter, reason = 'scam') {
  return user.api.post('/reports', { subjectType, subjectId, reason })
}

async function listReports(subjectId, user = moderator) {
  const reports = await listAllItems<Report>(user, '/moderation/reports', { limit: 3 })
  return reports.filter((report) => report.subjectId === subjectId)
}

async function createReportId(subjectType, subjectId, user = reporter) {
  await sendReport(subjectType, subjectId, user).expect(200)
  return (await listReports(subjectId))[0]?.id
}

function decideReport(reportId, action, { user = moderator, reason = 'Advance fee scam' } = {}) {
  return user.api.post(`/moderation/reports/${reportId}/decision`, { action, reason })
}

async function sendMessages(bodies: string[]) {
  const conversationId = await connectRoommates(author, reporter)
  let messageId = ''
  for (const body of bodies) {
    const request = { conversationId, clientMessageId: createId(), body }
    messageId = (await sendMessage(server.context, author.id, request)).id
  }
  return { conversationId, messageId }
}

test('a report sent twice is queued once', async () => {
  await sendReport('post', postId)
  await sendReport('post', postId, reporter, 'spam')

  expect(await listReports(postId)).toMatchObject([{ reason: 'spam', reportCount: 1 }])
})

test('a report keeps the text of a post that its author then deletes', async () => {
  await sendReport('post', postId)

  await author.api.delete(`/posts/${postId}`)

  expect(await listReports(postId)).toMatchObject([{ content: 'Send ₱500 to reserve' }])
})

test('the reason "other" needs details', async () => {
  const { body } = await sendReport('post', postId, reporter, 'other')

  expect(body.fieldCodes).toEqual({ details: 'required' })
})

test('a user cannot report their own post', async () => {
  await sendReport('post', postId, author).expect(400)
})

test.each(['property', 'user', 'post', 'message'])('an unknown %s is 404', async (subjectType) => {
  await sendReport(subjectType, createId()).expect(404)
})

test('a moderator sees the reported message and not its thread', async () => {
  const { conversationId, messageId } = await sendMessages(['Private hello', 'Give me your OTP'])

  await sendReport('message', messageId)

  expect(await listReports(messageId)).toMatchObject([{ content: 'Give me your OTP' }])
  await moderator.api.get(`/conversations/${conversationId}/messages`).expect(404)
})

test('only a participant can report a message', async () => {
  const { messageId } = await sendMessages(['Private hello'])

  await sendReport('message', messageId, moderator).expect(404)
})

test('only moderators read the queue', async () => {
  await reporter.api.get('/moderation/reports').expect(403)
})

test('dismissing closes every report of the subject and keeps the post', async () => {
  await sendReport('post', postId, await createRoommate(server))

  await decideReport(await createReportId('post', postId), 'dismiss', { reason: '' }).expect(200)

  expect(await listReports(postId)).toEqual([])
  expect(await listAllItems(reporter, feedPath)).toHaveLength(1)
})

test('removing deletes the post', async () => {
  await decideReport(await createReportId('post', postId), 'remove')

  expect(await listAllItems(reporter, feedPath)).toEqual([])
})

test('removing tells the author why', async () => {
  await decideReport(await createReportId('post', postId), 'remove')

  expect(await listNotifications(server, author.id)).toMatchObject([
    { title: 'A moderator removed your post', body: 'Advance fee scam' }
  ])
})

test('removing clears the text of a message', async () => {
  const { conversationId, messageId } = await sendMessages(['Give me your OTP'])

  await decideReport(await createReportId('message', messageId), 'remove')

  const { text } = await reporter.api.get(`/conversations/${conversationId}/messages`).expect(200)
  expect(text).not.toContain('OTP')
})

test('removing unpublishes a listing', async () => {
  const { id } = await createProperty(server, await createLandlord(server))

  await decideReport(await createReportId('property', id), 'remove').expect(200)

  await reporter.api.get(`/properties/${id}`).expect(404)
})

test('a report can be decided after its listing was deleted', async () => {
  const landlord = await createLandlord(server)
  const { id } = await createProperty(server, landlord)
  const reportId = await createReportId('property', id)
  await setPropertyStatus(server.context, id, 'draft')
  await landlord.api.delete(`/properties/${id}`).expect(200)

  await decideReport(reportId, 'suspend').expect(200)
})

test('removing clears and hides a roommate profile', async () => {
  await decideReport(await createReportId('user', author.id), 'remove')

  const { body } = await author.api.get('/me/lifestyle-profile')
  expect(body.profile).toMatchObject({ bio: '', isVisible: false })
})

test('removing needs a reason', async () => {
  const reportId = await createReportId('post', postId)

  const { body } = await decideReport(reportId, 'remove', { reason: ' ' })

  expect(body.fieldCodes).toEqual({ reason: 'required' })
})

test('of two concurrent decisions, one is recorded', async () => {
  const reportId = await createReportId('post', postId)

  await Promise.all([decideReport(reportId, 'remove'), decideReport(reportId, 'remove')])

  const decisions = await server.context.db.selectAll(
    'SELECT moderator_id, decision FROM moderation_decisions WHERE subject_id = ?',
    [author.id]
  )
  expect(decisions).toEqual([{ moderatorId: moderator.id, decision: 'post_remove' }])
})

test('a moderator can neither see nor decide a report about themselves', async () => {
  const accused = await createModerator(server)
  const reportId = await createReportId('user', accused.id)

  expect(await listReports(accused.id, accused)).toEqual([])
  await decideReport(reportId, 'dismiss', { user: accused }).expect(403)
})

test('a moderator cannot decide their own report', async () => {
  const user = await createModerator(server)

  await decideReport(await createReportId('post', postId, user), 'remove', { user }).expect(403)
})

test("a moderator can neither see nor decide a report about their workspace's listing", async () => {
  const landlord = await createLandlord(server)
  const { id } = await createProperty(server, landlord)
  const user = await createMember(server, landlord.workspaceId, 'agent', { role: 'moderator' })
  const reportId = await createReportId('property', id)

  expect(await listReports(id, user)).toEqual([])
  await decideReport(reportId, 'dismiss', { user }).expect(403)
})
