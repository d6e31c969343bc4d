import { config as loadEnvironmentFile } from 'dotenv'

import { parseConfig } from '../config.ts'
import { createDependencies } from '../dependencies.ts'
import { runEntryPoint } from '../process.ts'
import { runCommandLine } from './commandLine.ts'

await runEntryPoint(async () => {
  loadEnvironmentFile({ quiet: true })
  // Commands only write to the database; the running server sends any email that they enqueue.
  const config = parseConfig({
    DATABASE_URL: 'mysql://root@127.0.0.1:3306/pugad',
    PUBLIC_URL: 'http://localhost:4000',
    SMTP_URL: 'smtp://localhost',
    OPERATOR_EMAIL: 'operator@example.com',
    ...process.env
  })
  await runCommandLine(createDependencies(config), process.argv.slice(2))
})
