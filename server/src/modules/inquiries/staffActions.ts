import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors } from '../../http/errors.ts'
import { getStageMoveError } from '../../rules/pipeline.ts'
import { hasPermission } from '../../rules/workspaces.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { notifyRenter, signalInquiryChanged } from './audience.ts'
import { closeInquiry } from './closing.ts'
import { loadInquiryDetail } from './detail.ts'
import { updateNotes } from './detailQueries.ts'
import { inquiryErrors } from './errors.ts'
import { inquiryAssignedNotification, stageChangedNotification } from './notifications.ts'
import { lockMember, selectOpenInquiry } from './queries.ts'
import type { Inquiry, NotesBody, StageMoveBody } from './schemas.ts'
import {
  getInquiryRecord,
  lockInquiry,
  recordAssignee,
  recordStageMove,
  requireStaffInquiry
} from './service.ts'

type StaffInquiry = Awaited<ReturnType<typeof requireStaffInquiry>>

export async function getInquiry(context: Context, userId: string, id: string): Promise<Inquiry> {
  return loadInquiryDetail(context, await requireStaffInquiry(context, userId, id, 'read'))
}

/** Runs `write` on the locked inquiry if the user may change it, and returns the result. */
async function changeInquiry(
  context: Context,
  userId: string,
  id: string,
  write: (transaction: Context, inquiry: StaffInquiry) => Promise<void>
): Promise<Inquiry> {
  await runInTransaction(context, async (transaction) => {
    await lockInquiry(transaction, id)
    const inquiry = await requireStaffInquiry(transaction, userId, id, 'write')
    await write(transaction, inquiry)
    await signalInquiryChanged(transaction, inquiry)
  })
  return loadInquiryDetail(context, await getInquiryRecord(context, id))
}

export function moveInquiry(
  context: Context,
  userId: string,
  id: string,
  { stage, fromStage }: StageMoveBody
): Promise<Inquiry> {
  return changeInquiry(context, userId, id, async (transaction, inquiry) => {
    const { propertyId, renterId, propertyTitle } = inquiry
    if (fromStage && fromStage !== inquiry.stage) throw inquiryErrors.stage_changed()
    const state = await loadInquiryDetail(transaction, inquiry)
    const errorCode = getStageMoveError(state, stage, inquiry.role)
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

export function saveNotes(
  context: Context,
  userId: string,
  id: string,
  { notes, previousNotes }: NotesBody
): Promise<Inquiry> {
  return changeInquiry(context, userId, id, async ({ db }, inquiry) => {
    if (notes === inquiry.notes) return
    if (previousNotes !== undefined && previousNotes !== inquiry.notes) {
      throw inquiryErrors.inquiry_notes_changed()
    }
    await updateNotes(db, id, notes)
  })
}

export function assignInquiry(
  context: Context,
  userId: string,
  id: string,
  assigneeId: string | null
): Promise<Inquiry> {
  return changeInquiry(context, userId, id, async (transaction, inquiry) => {
    if (!hasPermission(inquiry.role, 'manage')) throw commonErrors.forbidden()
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
