import type { Context } from '../../context.ts'
import { publishEvent, type EventListeners } from '../../events.ts'
import { canWithdraw, STAGES } from '../../rules/pipeline.ts'
import { selectUser } from '../accounts/queries.ts'
import { notifyStaff } from './audience.ts'
import { closeInquiry } from './closing.ts'
import { applicantVerifiedNotification } from './notifications.ts'
import { getInquiryRecord, lockInquiry } from './service.ts'
import { clearAssignee, clearRenterDetails, selectRenterInquiryIds } from './userQueries.ts'

async function unassignInquiries(
  context: Context,
  userId: string,
  workspaceId: string | null
): Promise<void> {
  await clearAssignee(context.db, userId, workspaceId)
  await publishEvent(context, 'assigneeCleared', { userId, workspaceId })
}

export const inquiryListeners: EventListeners = {
  async memberChanged(context, { workspaceId, userId, role }) {
    if (role === null || role === 'viewer') await unassignInquiries(context, userId, workspaceId)
  },

  async idStatusChanged(context, { userId }) {
    if ((await selectUser(context.db, userId))?.idStatus !== 'verified') return
    for (const { id } of await selectRenterInquiryIds(context.db, userId, ['applied'])) {
      const inquiry = await getInquiryRecord(context, id)
      await notifyStaff(context, inquiry, applicantVerifiedNotification, inquiry)
    }
  },

  /** An assignee who cannot sign in would leave their renters unanswered. */
  async userStatusChanged(context, { userId, status }) {
    if (status !== 'active') await unassignInquiries(context, userId, null)
  },

  async userErased(context, { userId }) {
    const withdrawableStages = STAGES.filter(canWithdraw)
    for (const { id } of await selectRenterInquiryIds(context.db, userId, withdrawableStages)) {
      await lockInquiry(context, id)
      await closeInquiry(context, await getInquiryRecord(context, id), 'declined', userId)
    }
    await clearRenterDetails(context.db, userId)
  }
}
