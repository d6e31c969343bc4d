import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import type { RequestHandler } from 'express'

import type { Context, Dependencies } from './context.ts'
import { createContext } from './createContext.ts'
import { createApp } from './http/app.ts'
import { createHttpServer } from './http/httpServer.ts'
import type { OutboxWorker } from './jobs/outboxWorker.ts'
import { createScheduler } from './jobs/scheduler.ts'
import { acceptConnections } from './realtime/connections.ts'

const DRAIN_TIMEOUT_MS = 25_000

export type RunningServer = {
  context: Context
  outboxWorker: OutboxWorker
  port: number
  /** Starts the outbox worker and the scheduled jobs. */
  startBackgroundWork: () => void
  /** Stops accepting connections, and resolves once requests and jobs in flight have ended. */
  stop: () => Promise<void>
}

/** `middleware` runs ahead of the API's routes. */
export async function startServer(
  dependencies: Dependencies,
  middleware: RequestHandler[] = []
): Promise<RunningServer> {
  const { context, outboxWorker, close } = createContext(dependencies)
  const scheduler = createScheduler(context)
  const httpServer = createHttpServer(createApp(context, middleware))
  let activeRequestCount = 0
  httpServer.on('request', (_request, response) => {
    activeRequestCount++
    response.on('close', () => activeRequestCount--)
  })
  context.io.attach(httpServer)
  acceptConnections(context)
  httpServer.listen(context.config.PORT, context.config.HOST)
  await once(httpServer, 'listening')

  return {
    context,
    outboxWorker,
    port: (httpServer.address() as AddressInfo).port,
    startBackgroundWork() {
      outboxWorker.start()
      scheduler.start()
    },
    async stop() {
      // Closing waits for every connection, even one that is kept alive or never sent a request.
      const idleTimer = setInterval(() => {
        if (activeRequestCount === 0) httpServer.closeAllConnections()
      }, 50)
      const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS)
      await Promise.all([context.io.close(), scheduler.stop()])
      clearInterval(idleTimer)
      clearTimeout(deadlineTimer)
      await close()
    }
  }
}
