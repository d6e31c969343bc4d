import type { Context } from '../../context.ts'
import {
  sendNotifications,
  signalDataChanged,
  type NotificationTemplate
} from '../notifications/delivery.ts'
import { selectReaders, type InquiryRecord } from './queries.ts'

/** Makes the open apps of the renter, and of every member who can read `inquiry`, refetch. */
export async function signalInquiryChanged(
  context: Context,
  inquiry: InquiryRecord
): Promise<void> {
  const readers = await selectReaders(context.db, inquiry)
  signalDataChanged(context, [inquiry.renterId, ...readers.map(({ userId }) => userId)])
}

/** Leaves out the renter, who is not to learn when staff write about them. */
export async function signalNotesChanged(context: Context, inquiry: InquiryRecord): Promise<void> {
  const readers = await selectReaders(context.db, inquiry)
  signalDataChanged(
    context,
    readers.map(({ userId }) => userId)
  )
}

/** Notifies the assignee of something that the renter did, or every admin while there is none. */
export async function notifyStaff<Params>(
  context: Context,
  inquiry: InquiryRecord,
  template: NotificationTemplate<Params>,
  params: Params
): Promise<void> {
  const { id, assigneeId, renterId } = inquiry
  const readers = await selectReaders(context.db, inquiry)
  const requests = readers
    .filter(({ userId, role }) => (assigneeId ? userId === assigneeId : role === 'admin'))
    .map(({ userId }) => ({ userId, params, path: `/inquiries/${id}`, actorId: renterId }))
  await sendNotifications(context, template, requests)
  signalDataChanged(context, [renterId, ...readers.map(({ userId }) => userId)])
}

export function notifyRenter<Params>(
  context: Context,
  { id, renterId }: Pick<InquiryRecord, 'id' | 'renterId'>,
  template: NotificationTemplate<Params>,
  params: Params
): Promise<void> {
  return sendNotifications(context, template, [
    { userId: renterId, params, path: `/applications/${id}` }
  ])
}
