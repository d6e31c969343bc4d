import type { Context } from '../context.ts'
import type { Notification } from '../modules/notifications/schemas.ts'
import { getUserRoom } from '../realtime/rooms.ts'

export type PushSender = {
  send: (context: Context, userId: string, notification: Notification) => Promise<void>
}

/** Delivers to the user's connected devices, where the app displays the notification. */
export const socketPushSender: PushSender = {
  async send({ io }, userId, notification) {
    io.to(getUserRoom(userId)).emit('notification:push', notification)
  }
}
