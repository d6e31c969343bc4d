import { socketPushSender, type PushSender } from '../src/adapters/pushSender.ts'

/** Prints each push, and still delivers it so that a connected phone displays it. */
export const loggingPushSender: PushSender = {
  async send(context, userId, notification) {
    console.log(`Push to ${userId}: ${notification.title}`)
    await socketPushSender.send(context, userId, notification)
  }
}
