import { config as loadEnvironmentFile } from 'dotenv'

import { parseConfig } from './config.ts'
import { migrateDatabase } from './database/migrate.ts'
import { createDependencies } from './dependencies.ts'
import { runEntryPoint, stopOnSignal } from './process.ts'
import { startServer } from './server.ts'

await runEntryPoint(async () => {
  loadEnvironmentFile({ quiet: true })
  const config = parseConfig(process.env)
  await migrateDatabase(config.DATABASE_URL)
  const server = await startServer(createDependencies(config))
  server.startBackgroundWork()
  server.context.logger.info({ port: server.port }, 'Server listening')
  stopOnSignal(server.stop)
})
