import cors from 'cors'

import { runEntryPoint, stopOnSignal } from '../src/process.ts'
import { startServer } from '../src/server.ts'
import { createDevelopmentConfig, loadEnvironment } from './config.ts'
import { prepareDatabase } from './database.ts'
import { createDevelopmentDependencies } from './dependencies.ts'
import { loggingPushSender } from './loggingPushSender.ts'
import { startSmtpCatcher } from './smtpCatcher.ts'
import { ensureTestLogins } from './testLogins.ts'

await runEntryPoint(async () => {
  loadEnvironment()
  const smtpCatcher = await startSmtpCatcher(({ to, subject, text }) =>
    console.log(`Email to ${to}: ${subject}\n${text}`)
  )
  const config = createDevelopmentConfig({ SMTP_URL: smtpCatcher.url, ...process.env })
  await prepareDatabase(config.DATABASE_URL)

  const dependencies = { ...createDevelopmentDependencies(config), pushSender: loggingPushSender }
  // The browser preview is served from another port.
  const server = await startServer(dependencies, [cors(), dependencies.paymentGateway.router])
  await ensureTestLogins(server.context)
  server.startBackgroundWork()
  console.log(`API listening on http://localhost:${server.port}. Emails are printed here.`)
  stopOnSignal(server.stop)
})
