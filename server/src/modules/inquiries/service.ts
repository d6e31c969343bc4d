import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { isOpenStage, isStageBefore, type Stage } from '../../rules/pipeline.ts'
import { hasPermission, type WorkspaceRole } from '../../rules/workspaces.ts'
import { lockPropertyRecord } from '../properties/access.ts'
import { requirePermission } from '../workspaces/service.ts'
import { notifyStaff, signalInquiryChanged } from './audience.ts'
import { inquiryOpenedNotification } from './notifications.ts'
import * as queries from './queries.ts'

export type { InquiryRecord } from './queries.ts'

export async function getInquiryRecord(
  { db }: Context,
  id: string
): Promise<queries.InquiryRecord> {
  return requireFound(await queries.selectInquiry(db, id))
}

/** Locks the inquiry's property, which serializes all writes to its inquiries, slots and leases. */
export async function lockInquiry(transaction: Context, id: string): Promise<void> {
  const { propertyId } = await getInquiryRecord(transaction, id)
  await lockPropertyRecord(transaction, propertyId)
}

/**
 * Returns the inquiry with the caller's role. Throws 404 for a non-member and for an agent who is
 * not the assignee, and 403 when a viewer asks for `write`.
 */
export async function requireStaffInquiry(
  context: Context,
  userId: string,
  id: string,
  access: 'read' | 'write'
): Promise<queries.InquiryRecord & { role: WorkspaceRole }> {
  const inquiry = await getInquiryRecord(context, id)
  const permission = access === 'write' ? 'handleInquiries' : 'read'
  const role = await requirePermission(context, userId, inquiry.workspaceId, permission)
  if (!hasPermission(role, 'readAll') && inquiry.assigneeId !== userId) {
    throw commonErrors.not_found()
  }
  return { ...inquiry, role }
}

/** Sets the stage and records the move, with no rule check. The caller holds the property lock. */
export async function recordStageMove(
  context: Context,
  inquiry: { id: string; renterId: string; propertyId: string; stage: Stage | null },
  toStage: Stage,
  authorId: string
): Promise<void> {
  const { db, clock } = context
  const { renterId, propertyId, stage } = inquiry
  const move = {
    id: createId(),
    inquiryId: inquiry.id,
    authorId,
    fromStage: stage,
    toStage,
    createdAt: clock.now()
  }
  await queries.updateStage(db, move, toStage === 'declined' && authorId === renterId)
  await queries.insertStageMove(db, move)
  if (stage === null || isOpenStage(stage) !== isOpenStage(toStage)) {
    await publishEvent(context, 'inquiryOpenedOrClosed', { renterId, propertyId })
  }
}

export async function recordAssignee(
  context: Context,
  { id, renterId, propertyId, assigneeId: previousAssigneeId }: queries.InquiryRecord,
  assigneeId: string | null
): Promise<void> {
  await queries.updateAssignee(context.db, id, assigneeId)
  await publishEvent(context, 'inquiryAssigned', { renterId, propertyId, previousAssigneeId })
}

/**
 * Creates the renter's open inquiry at `stage`, or advances it to `stage` if it is earlier.
 * Returns its id. The caller checks that the renter may contact this property.
 */
export function openInquiry(
  context: Context,
  propertyId: string,
  renterId: string,
  stage: Stage
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    const { workspaceId } = await lockPropertyRecord(transaction, propertyId)
    const existing = await queries.selectOpenInquiry(db, propertyId, renterId)
    if (existing) {
      if (isStageBefore(existing.stage, stage)) {
        await recordStageMove(transaction, existing, stage, renterId)
      }
      return existing.id
    }

    const id = createId()
    const createdAt = clock.now()
    await queries.insertInquiry(db, { id, workspaceId, propertyId, renterId, stage, createdAt })
    await recordStageMove(transaction, { id, renterId, propertyId, stage: null }, stage, renterId)
    // A booking and an application each send their own, more specific notification.
    if (stage === 'inquiry') {
      const inquiry = await getInquiryRecord(transaction, id)
      await notifyStaff(transaction, inquiry, inquiryOpenedNotification, inquiry)
    }
    return id
  })
}

/** Advances an open inquiry to `lease_signed`, with the tenant as the author of the move. */
export function markLeaseSigned(
  context: Context,
  inquiryId: string,
  tenantId: string
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockInquiry(transaction, inquiryId)
    const inquiry = await getInquiryRecord(transaction, inquiryId)
    if (!isStageBefore(inquiry.stage, 'lease_signed')) return
    await recordStageMove(transaction, inquiry, 'lease_signed', tenantId)
    await signalInquiryChanged(transaction, inquiry)
  })
}

/** Returns a `lease_signed` inquiry to `approved`. The caller holds the property lock. */
export async function markLeaseCancelled(
  transaction: Context,
  inquiryId: string,
  authorId: string
): Promise<void> {
  const inquiry = await getInquiryRecord(transaction, inquiryId)
  if (inquiry.stage !== 'lease_signed') return
  await recordStageMove(transaction, inquiry, 'approved', authorId)
  await signalInquiryChanged(transaction, inquiry)
}
