import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors } from '../../http/errors.ts'
import { getStageMoveError } from '../../rules/pipeline.ts'
import { hasPermission, type WorkspaceRole } from '../../rules/workspaces.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { notifyRenter, signalInquiryChanged, signalNotesChanged } from './audience.ts'
import { closeInquiry } from './closing.ts'
import { getDetailRow, loadInquiryDetail } from './detail.ts'
import { updateNotes, type DetailRow } from './detailQueries.ts'
import { inquiryErrors } from './errors.ts'
import { inquiryAssignedNotification, stageChangedNotification } from './notifications.ts'
import { lockMember, selectOpenInquiry } from './queries.ts'
import type { Inquiry, NotesBody, StageMoveBody } from './schemas.ts'
import { lockInquiry, recordAssignee, recordStageMove, requireStaffAccess } from './service.ts'

export async function getInquiry(context: Context, userId: string, id: string): Promise<Inquiry> {
  const inquiry = await getDetailRow(context, id)
  await requireStaffAccess(context, userId, inquiry, 'read')
  return loadInquiryDetail(context, inquiry)
}

/** Runs `write` on the locked inquiry if the user may change it, and returns the result. */
async function changeInquiry(
  context: Context,
  userId: string,
  id: string,
  write: (transaction: Context, inquiry: DetailRow, role: WorkspaceRole) => Promise<void>
): Promise<Inquiry> {
  await runInTransaction(context, async (transaction) => {
    await lockInquiry(transaction, id)
    const inquiry = await getDetailRow(transaction, id)
    const role = await requireStaffAccess(transaction, userId, inquiry, 'write')
    await write(transaction, inquiry, role)
    await signalInquiryChanged(transaction, inquiry)
  })
  return loadInquiryDetail(context, await getDetailRow(context, id))
}

export function moveInquiry(
  context: Context,
  userId: string,
  id: string,
  { stage, fromStage }: StageMoveBody
): Promise<Inquiry> {
  return changeInquiry(context, userId, id, async (transaction, inquiry, role) => {
    const { propertyId, renterId, propertyTitle } = inquiry
    if (fromStage && fromStage !== inquiry.stage) throw inquiryErrors.stage_changed()
    const errorCode = getStageMoveError(inquiry, stage, role)
    if (errorCode) throw inquiryErrors[errorCode]()

    if (stage === 'moved_in' || stage === 'declined') {
      await closeInquiry(transaction, inquiry, stage, userId)
    } else {
      if (!inquiry.isOpen && (await selectOpenInquiry(transaction.db, propertyId, renterId))) {
        throw inquiryErrors.inquiry_superseded()
      }
      await recordStageMove(transaction, inquiry, stage, userId)
    }
    await notifyRenter(transaction, inquiry, stageChangedNotification, { stage, propertyTitle })
  })
}

/** Notes are part of no other rule, so one conditional update replaces the property lock. */
export async function saveNotes(
  context: Context,
  userId: string,
  id: string,
  body: NotesBody
): Promise<Inquiry> {
  const inquiry = await getDetailRow(context, id)
  await requireStaffAccess(context, userId, inquiry, 'write')
  if (body.notes !== inquiry.notes) {
    if (!(await updateNotes(context.db, id, body))) throw inquiryErrors.inquiry_notes_changed()
    await signalNotesChanged(context, inquiry)
  }
  return loadInquiryDetail(context, { ...inquiry, notes: body.notes })
}

export function assignInquiry(
  context: Context,
  userId: string,
  id: string,
  assigneeId: string | null
): Promise<Inquiry> {
  return changeInquiry(context, userId, id, async (transaction, inquiry, role) => {
    if (!hasPermission(role, 'manage')) throw commonErrors.forbidden()
    if (assigneeId === inquiry.assigneeId) return
    if (assigneeId) {
      const member = await lockMember(transaction.db, inquiry.workspaceId, assigneeId)
      if (!member || !hasPermission(member.role, 'handleInquiries')) {
        throw inquiryErrors.invalid_assignee('assigneeId')
      }
    }
    await recordAssignee(transaction, inquiry, assigneeId)
    if (assigneeId && assigneeId !== userId) {
      await sendNotifications(transaction, inquiryAssignedNotification, [
        { userId: assigneeId, params: inquiry, path: `/inquiries/${id}`, actorId: inquiry.renterId }
      ])
    }
  })
}
