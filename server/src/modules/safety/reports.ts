import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { lockUser } from '../accounts/queries.ts'
import { toUserSummary } from '../accounts/service.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { recordModerationDecision } from '../verification/decisions.ts'
import { safetyErrors } from './errors.ts'
import { contentRemovedTemplate } from './notifications.ts'
import * as queries from './reportQueries.ts'
import type { Report, ReportBody, ReportDecisionBody } from './schemas.ts'
import { getSubject, removeSubject } from './subjects.ts'
import { suspendUser } from './suspensions.ts'

export async function createReport(
  context: Context,
  reporterId: string,
  body: ReportBody
): Promise<void> {
  const subject = await getSubject(context, reporterId, body)
  if (subject.reportedUserId === reporterId) throw safetyErrors.report_self()
  await queries.upsertReport(context.db, {
    ...body,
    ...subject,
    id: createId(),
    reporterId,
    createdAt: context.clock.now()
  })
}

export async function listReportQueue(
  context: Context,
  moderatorId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Report>> {
  const afterId = decodeCursor(cursor, idInput) ?? ''
  const rows = await queries.selectReportQueue(context.db, moderatorId, afterId, limit + 1)
  const reports = rows.map((row) => ({
    ...row,
    reportedUser: toUserSummary(context, { ...row, id: row.reportedUserId })
  }))
  return createPage(reports, limit, ({ id }) => id)
}

async function notifyOfRemoval(
  context: Context,
  { subjectType, reportedUserId }: queries.ReportRow,
  reason: string
): Promise<void> {
  // Removing a property already notifies its workspace.
  if (subjectType === 'property') return
  await sendNotifications(context, contentRemovedTemplate, [
    { userId: reportedUserId, params: { subjectType, reason }, path: '/account' }
  ])
}

/** Closes every open report of the subject. `suspend` also removes the reported content. */
export function decideReport(
  context: Context,
  moderatorId: string,
  reportId: string,
  { action, reason }: ReportDecisionBody
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const report = await queries.selectReport(transaction.db, moderatorId, reportId)
    if (!report) throw safetyErrors.report_already_decided()
    if (report.isModeratorInvolved) throw safetyErrors.report_involves_moderator()
    const { reportedUserId, subjectType } = report
    await lockUser(transaction.db, reportedUserId)
    const closedCount = await queries.deleteSubjectReports(transaction.db, report)
    if (closedCount === 0) throw safetyErrors.report_already_decided()

    if (action !== 'dismiss') await removeSubject(transaction, moderatorId, report, reason)
    if (action === 'remove') await notifyOfRemoval(transaction, report, reason)
    if (action === 'suspend') await suspendUser(transaction, reportedUserId, reason)
    // Recorded against the user, so that erasing the account finds and clears the reason.
    await recordModerationDecision(transaction, {
      moderatorId,
      subjectType: 'user',
      subjectId: reportedUserId,
      decision: `${subjectType}_${action}`,
      reason: reason || null
    })
  })
}
