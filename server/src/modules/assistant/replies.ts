import type { Context } from '../../context.ts'
import { defineOutboxTask, enqueueTasks } from '../../jobs/outbox.ts'

type RenterMessage = { conversationId: string; propertyId: string; messageId: string }

const replyTask = defineOutboxTask<RenterMessage>('assistant-reply', async () => {})

/** Call inside the message's transaction. The reply is produced after the commit. */
export function handleRenterMessage(context: Context, message: RenterMessage): Promise<void> {
  return enqueueTasks(context, replyTask, [message])
}
