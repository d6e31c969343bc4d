import type { Test } from 'supertest'
import { describe, expect, test } from 'vitest'

import { createIdSubmission } from '../support/idSubmissions.ts'
import { listNotifications } from '../support/notifications.ts'
import { createPhoto } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createModerator, createUser, type TestUser } from '../support/users.ts'

const server = await startTestServer()
const moderator = await createModerator(server)
const REJECTION = { approved: false, reason: 'The photo is blurry' }

async function createPendingUser(): Promise<TestUser & { submissionId: string }> {
  const user = await createUser(server, { idStatus: 'none' })
  return { ...user, submissionId: (await createIdSubmission(server, user)).id }
}

function postDecision(submissionId: string, body: object, reviewer = moderator): Test {
  return reviewer.api.post(`/moderation/id-submissions/${submissionId}/decision`, body)
}

async function getAccount(user: TestUser): Promise<object> {
  return (await user.api.get('/me')).body
}

async function listQueuedIds(): Promise<string[]> {
  const { body } = await moderator.api.get('/moderation/id-submissions', { limit: 50 }).expect(200)
  return body.items.map(({ id }: { id: string }) => id)
}

describe('submitting an ID', () => {
  test('makes the user pending', async () => {
    expect(await getAccount(await createPendingUser())).toMatchObject({ idStatus: 'pending' })
  })

  test('joins the end of the queue', async () => {
    const users = [await createPendingUser(), await createPendingUser()]
    expect((await listQueuedIds()).slice(-2)).toEqual(users.map((user) => user.submissionId))
  })

  test('replaces a pending submission', async () => {
    const user = await createPendingUser()
    await createIdSubmission(server, user)
    expect(await listQueuedIds()).not.toContain(user.submissionId)
  })

  test('after a rejection clears the reason', async () => {
    const user = await createPendingUser()
    await postDecision(user.submissionId, REJECTION)
    await createIdSubmission(server, user)
    expect(await getAccount(user)).toMatchObject({ idStatus: 'pending', idRejectReason: null })
  })

  test('is refused once verified', async () => {
    const user = await createUser(server)
    const { body } = await user.api.post('/id-submissions', { frontUrl: 'a', selfieUrl: 'b' })
    expect(body.code).toBe('id_already_verified')
  })

  test.each([
    ["another user's image", () => createPhoto(server, moderator, 'id_document')],
    ['a public photo', (user: TestUser) => createPhoto(server, user, 'property')],
    ['a URL that is no upload', async () => 'front.jpg']
  ])('is refused with %s', async (_, createFrontUrl) => {
    const user = await createUser(server, { idStatus: 'none' })
    const frontUrl = await createFrontUrl(user)
    const selfieUrl = await createPhoto(server, user, 'id_document')
    const { body } = await user.api.post('/id-submissions', { frontUrl, selfieUrl }).expect(400)
    expect(body.fieldCodes).toEqual({ frontUrl: 'unknown_media' })
  })

  test('is refused with one image for both', async () => {
    const user = await createUser(server, { idStatus: 'none' })
    const url = await createPhoto(server, user, 'id_document')
    const { body } = await user.api.post('/id-submissions', { frontUrl: url, selfieUrl: url })
    expect(body.code).toBe('id_photos_identical')
  })
})

describe('a decision', () => {
  test('to approve verifies the user', async () => {
    const user = await createPendingUser()
    await postDecision(user.submissionId, { approved: true }).expect(200)
    expect(await getAccount(user)).toMatchObject({ idStatus: 'verified' })
  })

  test('to reject shows the user the reason', async () => {
    const user = await createPendingUser()
    await postDecision(user.submissionId, REJECTION).expect(200)
    expect(await getAccount(user)).toMatchObject({
      idStatus: 'rejected',
      idRejectReason: REJECTION.reason
    })
  })

  test('to reject needs a reason', async () => {
    const { submissionId } = await createPendingUser()
    const { body } = await postDecision(submissionId, { approved: false, reason: ' ' }).expect(400)
    expect(body.fieldCodes).toEqual({ reason: 'reject_reason_required' })
  })

  test('notifies the user', async () => {
    const user = await createPendingUser()
    await postDecision(user.submissionId, { approved: true })
    expect(await listNotifications(server, user.id)).toMatchObject([
      { title: 'Your ID is verified', path: '/id-verification' }
    ])
  })

  test('is recorded', async () => {
    const user = await createPendingUser()
    await postDecision(user.submissionId, REJECTION)
    const decisions = await server.context.db.selectAll(
      'SELECT * FROM moderation_decisions WHERE subject_id = ?',
      [user.id]
    )
    expect(decisions).toMatchObject([{ moderatorId: moderator.id, decision: 'rejected' }])
  })

  test('is made once when two arrive together', async () => {
    const { submissionId } = await createPendingUser()
    const responses = await Promise.all([
      postDecision(submissionId, { approved: true }),
      postDecision(submissionId, REJECTION)
    ])
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
  })

  test("on the moderator's own ID is refused", async () => {
    const reviewer = await createUser(server, { role: 'moderator', idStatus: 'none' })
    const { id } = await createIdSubmission(server, reviewer)
    expect((await postDecision(id, { approved: true }, reviewer)).body.code).toBe('own_submission')
  })

  test('by a user who is no moderator is refused', async () => {
    const { submissionId } = await createPendingUser()
    const response = await postDecision(submissionId, { approved: true }, await createUser(server))
    expect(response.status).toBe(403)
  })
})

describe('a name change', () => {
  test('returns a verified ID to the end of the queue', async () => {
    const user = await createPendingUser()
    await postDecision(user.submissionId, { approved: true })
    await createPendingUser()
    await user.api.patch('/me', { name: 'Maria Cruz' }).expect(200)
    const { body } = await moderator.api.get('/moderation/id-submissions', { limit: 50 })
    expect(body.items.at(-1)).toMatchObject({ userId: user.id, userName: 'Maria Cruz' })
  })

  test('voids an approval that was based on the previous name', async () => {
    const user = await createPendingUser()
    await user.api.patch('/me', { name: 'Maria Cruz' }).expect(200)
    await postDecision(user.submissionId, { approved: true }).expect(404)
    expect(await getAccount(user)).toMatchObject({ idStatus: 'pending' })
  })
})
