import nodemailer from 'nodemailer'

import type { Config } from '../config.ts'

export type Email = { to: string; subject: string; text: string }

export type Mailer = { send: (email: Email) => Promise<void> }

const SMTP_TIMEOUT_MS = 15_000

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  })
  const from = config.MAIL_FROM ?? { name: 'Pugad', address: config.OPERATOR_EMAIL }
  return {
    async send(email) {
      await transport.sendMail({ ...email, from })
    }
  }
}
