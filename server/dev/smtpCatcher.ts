import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

import type { Email } from '../src/adapters/mailer.ts'

export type SmtpCatcher = { url: string; port: number; stop: () => Promise<void> }

/** Accepts any email on a loopback port and passes it to `onEmail` instead of delivering it. */
export async function startSmtpCatcher(
  onEmail: (email: Email) => void,
  requestedPort = 0
): Promise<SmtpCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onEmail({ to: address, subject, text })
        callback()
      }, callback)
    }
  })
  smtpServer.on('error', (error) => console.error(`SMTP catcher: ${error.message}`))
  const listener = smtpServer.listen(requestedPort, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address() as AddressInfo
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    stop: () => new Promise((resolve) => smtpServer.close(resolve))
  }
}
