import { createContext } from '../../src/createContext.ts'
import { runEntryPoint } from '../../src/process.ts'
import { createDevelopmentConfig, loadEnvironment } from '../config.ts'
import { prepareDatabase } from '../database.ts'
import { createDevelopmentDependencies } from '../dependencies.ts'
import { seedSampleContent } from './sampleContent.ts'

await runEntryPoint(async () => {
  loadEnvironment()
  const config = createDevelopmentConfig(process.env)
  await prepareDatabase(config.DATABASE_URL)
  const { context, close } = createContext(createDevelopmentDependencies(config))
  const isSeeded = await seedSampleContent(context).finally(close)
  console.log(isSeeded ? 'Sample content added.' : 'The database already has sample content.')
})
