import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import cors from 'cors'

import { createDevelopmentConfig } from '../../dev/config.ts'
import { dropDatabase, prepareDatabase } from '../../dev/database.ts'
import { createDevelopmentDependencies } from '../../dev/dependencies.ts'
import type { FakePaymentGateway } from '../../dev/fakePaymentGateway.ts'
import { startSmtpCatcher } from '../../dev/smtpCatcher.ts'
import type { Email } from '../../src/adapters/mailer.ts'
import type { Context, Dependencies } from '../../src/context.ts'
import { startServer, type RunningServer } from '../../src/server.ts'
import { createApiClient, type ApiClient } from './apiClient.ts'
import { createTestDatabaseUrl } from './testDatabase.ts'

export type LaunchOptions = {
  environment?: Record<string, string>
  dependencies?: Partial<Dependencies>
}

export type LaunchedServer = {
  url: string
  context: Context
  /** A client with no token. */
  api: ApiClient
  /** Every email that the SMTP catcher has received. */
  emails: Email[]
  fakePaymentGateway: FakePaymentGateway
  drainOutbox: () => Promise<void>
  runJob: (jobName: string) => Promise<void>
  startOutboxWorker: () => void
  /** Stops the server and starts it again on the same port and database. */
  restart: () => Promise<void>
  stop: () => Promise<void>
}

/** Starts the real server on a free loopback port with a new database. No job runs by itself. */
export async function launchServer(options: LaunchOptions = {}): Promise<LaunchedServer> {
  const emails: Email[] = []
  const smtpCatcher = await startSmtpCatcher((email) => emails.push(email))
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'pugad-media-'))
  const config = createDevelopmentConfig({
    DATABASE_URL: createTestDatabaseUrl(),
    SMTP_URL: smtpCatcher.url,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...options.environment
  })
  await prepareDatabase(config.DATABASE_URL)
  const defaults = createDevelopmentDependencies(config)
  const dependencies = { ...defaults, ...options.dependencies }
  const middleware = [cors(), defaults.paymentGateway.router]
  let server: RunningServer = await startServer(dependencies, middleware)
  const url = `http://127.0.0.1:${server.port}`
  server.context.publicUrl = url
  Object.assign(config, { PORT: server.port, PUBLIC_URL: url })

  return {
    url,
    get context() {
      return server.context
    },
    api: createApiClient(() => url),
    emails,
    fakePaymentGateway: defaults.paymentGateway,
    drainOutbox: () => server.outboxWorker.drain(),
    async runJob(jobName) {
      const jobs = server.context.modules.flatMap((module) => module.jobs ?? [])
      const job = jobs.find(({ name }) => name === jobName)
      if (!job) throw new Error(`No job is named "${jobName}"`)
      await job.run(server.context)
    },
    startOutboxWorker: () => server.outboxWorker.start(),
    async restart() {
      await server.stop()
      server = await startServer(dependencies, middleware)
    },
    async stop() {
      await server.stop()
      await smtpCatcher.stop()
      await dropDatabase(config.DATABASE_URL)
      await rm(mediaDirectory, { recursive: true })
    }
  }
}
