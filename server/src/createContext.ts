import type { Context, Dependencies } from './context.ts'
import { createPool, createPoolDatabase } from './database/database.ts'
import { createOutboxWorker, type OutboxWorker } from './jobs/outboxWorker.ts'
import { modules } from './modules/index.ts'
import { createSocketServer } from './realtime/socketServer.ts'

export type OpenContext = {
  context: Context
  outboxWorker: OutboxWorker
  close: () => Promise<void>
}

/** Opens the connections that services use. Listens on no port and starts no background work. */
export function createContext(dependencies: Dependencies): OpenContext {
  const pool = createPool(dependencies.config.DATABASE_URL)
  const { io, disconnectAdapter } = createSocketServer(dependencies)
  const context: Context = {
    ...dependencies,
    modules,
    pool,
    db: createPoolDatabase(pool),
    io,
    publicUrl: dependencies.getPublicUrl(),
    wakeOutboxWorker: () => outboxWorker.wake()
  }
  const outboxWorker = createOutboxWorker(context)

  async function close(): Promise<void> {
    await outboxWorker.stop()
    await disconnectAdapter()
    await pool.end()
  }

  return { context, outboxWorker, close }
}
