import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { isOpenStage, isStageBefore, type Stage } from '../../rules/pipeline.ts'
import { hasPermission, type WorkspaceRole } from '../../rules/workspaces.ts'
import type { PropertyRecord } from '../properties/access.ts'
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
export function lockInquiry({ db }: Context, id: string): Promise<void> {
  return queries.lockInquiryProperty(db, id)
}

/**
 * Returns the caller's role. Throws 404 for a non-member and for an agent who is not the assignee,
 * and 403 when a viewer asks for `write`.
 */
export async function requireStaffAccess(
  context: Context,
  userId: string,
  { workspaceId, assigneeId }: queries.InquiryRecord,
  access: 'read' | 'write'
): Promise<WorkspaceRole> {
  const permission = access === 'write' ? 'handleInquiries' : 'read'
  const role = await requirePermission(context, userId, workspaceId, permission)
  if (!hasPermission(role, 'readAll') && assigneeId !== userId) throw commonErrors.not_found()
  return role
}

export async function requireStaffInquiry(
  context: Context,
  userId: string,
  id: string,
  access: 'read' | 'write'
): Promise<queries.InquiryRecord> {
  const inquiry = await getInquiryRecord(context, id)
  await requireStaffAccess(context, userId, inquiry, access)
  return inquiry
}

async function appendToHistory(
  context: Context,
  { renterId, propertyId }: { renterId: string; propertyId: string },
  move: Omit<queries.StageMove, 'id'>
): Promise<void> {
  const { fromStage, toStage } = move
  await queries.insertStageMove(context.db, { ...move, id: createId() })
  if (fromStage === null || isOpenStage(fromStage) !== isOpenStage(toStage)) {
    await publishEvent(context, 'inquiryOpenedOrClosed', { renterId, propertyId })
  }
}

/** Sets the stage and records the move, with no rule check. The caller holds the property lock. */
export async function recordStageMove(
  context: Context,
  inquiry: queries.InquiryRecord,
  toStage: Stage,
  authorId: string
): Promise<void> {
  const { id: inquiryId, stage: fromStage, renterId } = inquiry
  const move = { inquiryId, authorId, fromStage, toStage, createdAt: context.clock.now() }
  await queries.updateStage(context.db, move, toStage === 'declined' && authorId === renterId)
  await appendToHistory(context, inquiry, move)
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
 * Returns the renter's open inquiry, after creating it at `stage` or advancing it there. It never
 * moves one back. The caller holds the property lock.
 */
export async function openInquiry(
  transaction: Context,
  { id: propertyId, workspaceId }: Pick<PropertyRecord, 'id' | 'workspaceId'>,
  renterId: string,
  stage: Stage
): Promise<queries.InquiryRecord> {
  const { db, clock } = transaction
  const existing = await queries.selectOpenInquiry(db, propertyId, renterId)
  if (existing) {
    if (!isStageBefore(existing.stage, stage)) return existing
    await recordStageMove(transaction, existing, stage, renterId)
    return getInquiryRecord(transaction, existing.id)
  }

  const id = createId()
  const createdAt = clock.now()
  await queries.insertInquiry(db, { id, workspaceId, propertyId, renterId, stage, createdAt })
  const inquiry = await getInquiryRecord(transaction, id)
  const move = { inquiryId: id, authorId: renterId, fromStage: null, toStage: stage, createdAt }
  await appendToHistory(transaction, inquiry, move)
  // A booking and an application each send their own, more specific notification.
  if (stage === 'inquiry')
    await notifyStaff(transaction, inquiry, inquiryOpenedNotification, inquiry)
  return inquiry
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
