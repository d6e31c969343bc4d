import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { recordModerationDecision } from '../verification/decisions.ts'
import { verificationErrors } from '../verification/errors.ts'
import type { DecisionBody } from '../verification/schemas.ts'
import { findMemberRole, listAdminIds } from '../workspaces/service.ts'
import { lockPropertyRecord, type PropertyRecord } from './access.ts'
import { propertyErrors } from './errors.ts'
import { approvedNotification, rejectedNotification, removedNotification } from './notifications.ts'
import { setPropertyStatus } from './status.ts'

const OUTCOMES = {
  approved: { status: 'published', template: approvedNotification },
  rejected: { status: 'draft', template: rejectedNotification },
  removed: { status: 'draft', template: removedNotification }
} as const

async function applyDecision(
  context: Context,
  moderatorId: string,
  { id, title, workspaceId, ownerId }: PropertyRecord,
  decision: keyof typeof OUTCOMES,
  reason: string | null
): Promise<void> {
  if (await findMemberRole(context, moderatorId, workspaceId)) {
    throw verificationErrors.own_submission()
  }
  const { status, template } = OUTCOMES[decision]
  await setPropertyStatus(context, id, status, reason)
  await recordModerationDecision(context, {
    moderatorId,
    subjectType: 'property',
    subjectId: id,
    decision,
    reason
  })
  const adminIds = await listAdminIds(context, workspaceId)
  const request = { params: { title, reason }, path: `/manage/listings/${id}`, actorId: ownerId }
  await sendNotifications(
    context,
    template,
    adminIds.map((userId) => ({ ...request, userId }))
  )
}

/** With `updatedAt`, refuses to decide on a property that was edited after the moderator read it. */
export function decideProperty(
  context: Context,
  moderatorId: string,
  propertyId: string,
  { approved, reason = null, updatedAt }: DecisionBody & { updatedAt?: Date }
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const property = await lockPropertyRecord(transaction, propertyId)
    if (property.status !== 'review') throw verificationErrors.already_reviewed()
    if (updatedAt && updatedAt.getTime() !== property.updatedAt.getTime()) {
      throw propertyErrors.property_edited()
    }
    if (approved) await applyDecision(transaction, moderatorId, property, 'approved', null)
    else await applyDecision(transaction, moderatorId, property, 'rejected', reason)
  })
}

/** Returns a property of any status to `draft`. Publishing it again needs a new review. */
export function removeProperty(
  context: Context,
  moderatorId: string,
  propertyId: string,
  reason: string
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const property = await lockPropertyRecord(transaction, propertyId)
    await applyDecision(transaction, moderatorId, property, 'removed', reason)
  })
}
