import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runAfterCommit } from '../../database/transaction.ts'
import { defineOutboxTask, enqueueTasks } from '../../jobs/outbox.ts'
import { getUserRoom } from '../../realtime/rooms.ts'
import type { Language } from '../../rules/accounts.ts'
import type { NotificationCategory } from '../../rules/notifications.ts'
import { getDeliveryAddress, sendEmailTask } from '../system/email.ts'
import { insertNotifications, selectRecipients } from './deliveryQueries.ts'
import type { Notification } from './schemas.ts'

/** One kind of notification, worded in each language. */
export type NotificationTemplate<Params> = {
  category: NotificationCategory
  isEmailed?: boolean
} & Record<Language, (params: Params) => { title: string; body: string }>

export type NotificationRequest<Params> = {
  userId: string
  params: Params
  /** The app path that the notification opens. */
  path: string
  /** The user whom the text names or quotes. Erasing that user deletes the notification. */
  actorId?: string
  localKey?: string
}

export const sendPushTask = defineOutboxTask<{ userId: string; notification: Notification }>(
  'send-push',
  (context, { userId, notification }) =>
    context.pushSender.send(context, userId, {
      ...notification,
      createdAt: new Date(notification.createdAt)
    })
)

/** Tells the users' open apps to refetch what they are showing. */
export function signalDataChanged(context: Context, userIds: string[]): void {
  if (userIds.length === 0) return
  runAfterCommit(context, () => context.io.to(userIds.map(getUserRoom)).emit('data:changed'))
}

/**
 * Stores each notification in its recipient's language, and enqueues push and email as their
 * preferences allow. Runs the same number of queries for any number of requests.
 */
export async function sendNotifications<Params>(
  context: Context,
  template: NotificationTemplate<Params>,
  requests: NotificationRequest<Params>[]
): Promise<void> {
  if (requests.length === 0) return
  const userIds = requests.map(({ userId }) => userId)
  const recipients = await selectRecipients(context.db, userIds, template.category)
  const recipientsById = new Map(recipients.map((recipient) => [recipient.id, recipient]))

  const rows = requests.flatMap(({ userId, params, path, actorId = null, localKey = null }) => {
    const recipient = recipientsById.get(userId)
    if (!recipient) return []
    const notification: Notification = {
      id: createId(),
      category: template.category,
      ...template[recipient.language](params),
      path,
      localKey,
      isRead: false,
      createdAt: context.clock.now()
    }
    return [{ userId, actorId, notification, recipient }]
  })
  if (rows.length === 0) return

  const pushes = rows
    .filter(({ recipient }) => recipient.isPushEnabled)
    .map(({ userId, notification }) => ({ userId, notification }))
  const emails = rows.flatMap(({ recipient, notification }) => {
    const to =
      template.isEmailed && recipient.isEmailEnabled && getDeliveryAddress(context, recipient)
    return to ? [{ to, subject: notification.title, text: notification.body }] : []
  })
  await insertNotifications(context.db, rows)
  await enqueueTasks(context, sendPushTask, pushes)
  await enqueueTasks(context, sendEmailTask, emails)
  signalDataChanged(context, [...recipientsById.keys()])
}
