import { createAdapter } from '@socket.io/redis-adapter'
import { Redis } from 'ioredis'
import { Server } from 'socket.io'

import type { Dependencies } from '../context.ts'

type SocketServerHandle = { io: Server; disconnectAdapter: () => Promise<void> }

/** With `REDIS_URL` set, rooms span every instance. */
export function createSocketServer({ config, logger }: Dependencies): SocketServerHandle {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 1024 * 1024 })
  if (!config.REDIS_URL) return { io, disconnectAdapter: async () => {} }

  // The adapter ignores the promises of its commands, so they must queue rather than reject.
  const publisher = new Redis(config.REDIS_URL, { maxRetriesPerRequest: null })
  const subscriber = publisher.duplicate()
  const clients = [publisher, subscriber]
  for (const client of clients) {
    client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'))
  }
  io.adapter(createAdapter(publisher, subscriber))
  // Messages and revocations may have been missed during an outage. A disconnected app
  // authenticates again and fetches what it lacks.
  subscriber.once('ready', () => subscriber.on('ready', () => io.local.disconnectSockets(true)))

  async function disconnectAdapter(): Promise<void> {
    await Promise.allSettled(
      clients.filter(({ status }) => status === 'ready').map((client) => client.quit())
    )
    for (const client of clients) client.disconnect()
  }

  return { io, disconnectAdapter }
}
