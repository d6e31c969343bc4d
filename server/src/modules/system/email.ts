import type { Email } from '../../adapters/mailer.ts'
import type { Context } from '../../context.ts'
import { defineOutboxTask, enqueueTasks } from '../../jobs/outbox.ts'

export const sendEmailTask = defineOutboxTask<Email>('send-email', ({ mailer }, email) =>
  mailer.send(email)
)

export type Contact = { email: string | null; phone: string | null }

/** Returns the SMTP address that reaches `contact`: its email, or else the SMS gateway's. */
export function getDeliveryAddress({ config }: Context, contact: Contact): string | undefined {
  if (contact.email) return contact.email
  if (!contact.phone || !config.SMS_GATEWAY_DOMAIN) return undefined
  return `${contact.phone.replace('+', '')}@${config.SMS_GATEWAY_DOMAIN}`
}

/** Sends a plain-text email after the transaction commits. Skips a contact with no address. */
export async function enqueueEmail(
  context: Context,
  contact: Contact,
  content: Omit<Email, 'to'>
): Promise<void> {
  const to = getDeliveryAddress(context, contact)
  if (to) await enqueueTasks(context, sendEmailTask, [{ to, ...content }])
}
