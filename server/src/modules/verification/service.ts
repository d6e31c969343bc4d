import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { lockUser } from '../accounts/queries.ts'
import { setIdStatus } from '../accounts/service.ts'
import { requireOwnMediaId } from '../media/service.ts'
import { getIdDocumentUrl } from '../media/urls.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { recordModerationDecision } from './decisions.ts'
import { verificationErrors } from './errors.ts'
import { idDecidedNotification } from './notifications.ts'
import * as queries from './queries.ts'
import type { DecisionBody, IdSubmission, IdSubmissionBody, QueuedIdSubmission } from './schemas.ts'

function toIdSubmission(context: Context, row: queries.SubmissionRow): IdSubmission {
  return {
    ...row,
    frontUrl: getIdDocumentUrl(context, row.frontId),
    selfieUrl: getIdDocumentUrl(context, row.selfieId)
  }
}

/** Replaces the user's pending or rejected submission, if there is one. */
export function submitId(
  context: Context,
  userId: string,
  body: IdSubmissionBody
): Promise<IdSubmission> {
  return runInTransaction(context, async (transaction) => {
    const user = requireFound(await lockUser(transaction.db, userId))
    if (user.idStatus === 'verified') throw verificationErrors.id_already_verified()
    const requireImageId = (field: keyof IdSubmissionBody): Promise<string> =>
      requireOwnMediaId(transaction, userId, body[field], 'id_document', field)
    const row: queries.SubmissionRow = {
      id: createId(),
      userId,
      frontId: await requireImageId('frontUrl'),
      selfieId: await requireImageId('selfieUrl'),
      status: 'pending',
      createdAt: transaction.clock.now()
    }
    if (row.frontId === row.selfieId) throw verificationErrors.id_photos_identical('selfieUrl')
    await queries.replaceSubmission(transaction.db, row)
    await setIdStatus(transaction, userId, 'pending')
    return toIdSubmission(transaction, row)
  })
}

/**
 * Queues a verified or pending ID again, so that a moderator compares it with the user's new name.
 * The submission gets a new id, which voids a decision that was based on the previous name.
 */
export function requestIdRecheck(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const user = requireFound(await lockUser(transaction.db, userId))
    if (user.idStatus !== 'verified' && user.idStatus !== 'pending') return
    const { db, clock } = transaction
    const submission = await queries.selectUserSubmission(db, userId)
    if (submission) {
      const renewal = { id: createId(), status: 'pending', createdAt: clock.now() } as const
      await queries.replaceSubmission(db, { ...submission, ...renewal })
    }
    await setIdStatus(transaction, userId, 'pending')
  })
}

/** Oldest first, without the moderator's own submission. */
export async function listIdQueue(
  context: Context,
  moderatorId: string,
  { cursor, limit }: PageQuery
): Promise<Page<QueuedIdSubmission>> {
  const afterId = decodeCursor(cursor, idInput) ?? ''
  const rows = await queries.selectPendingSubmissions(context.db, moderatorId, afterId, limit + 1)
  const items = rows.map((row) => ({ ...toIdSubmission(context, row), userName: row.userName }))
  return createPage(items, limit, ({ id }) => id)
}

export function decideIdSubmission(
  context: Context,
  moderatorId: string,
  submissionId: string,
  { approved, reason }: DecisionBody
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    const { userId } = requireFound(await queries.selectSubmission(db, submissionId))
    if (userId === moderatorId) throw verificationErrors.own_submission()
    await lockUser(db, userId)

    const status = approved ? 'verified' : 'rejected'
    const rejectReason = approved ? null : (reason ?? null)
    const review = { status, reviewedBy: moderatorId, reviewedAt: clock.now() } as const
    const wasPending = await queries.updatePendingSubmission(db, submissionId, review)
    if (!wasPending) throw verificationErrors.already_reviewed()

    await setIdStatus(transaction, userId, status, rejectReason)
    await recordModerationDecision(transaction, {
      moderatorId,
      subjectType: 'user_id_document',
      subjectId: userId,
      decision: status,
      reason: rejectReason
    })
    await sendNotifications(transaction, idDecidedNotification, [
      { userId, params: { rejectReason }, path: '/id-verification' }
    ])
  })
}
