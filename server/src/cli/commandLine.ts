import { ConfigError } from '../config.ts'
import type { Dependencies } from '../context.ts'
import { createContext } from '../createContext.ts'
import { openConnection } from '../database/migrate.ts'
import { ApiError } from '../http/errors.ts'
import type { Command } from '../module.ts'
import { modules } from '../modules/index.ts'

function formatUsage({ name, argumentNames }: Command): string {
  return ['  npm run admin --', name, ...argumentNames.map((text) => `<${text}>`)].join(' ')
}

export async function runCommandLine(
  dependencies: Dependencies,
  [commandName, ...commandArguments]: string[]
): Promise<void> {
  const commands = modules.flatMap((module) => module.commands ?? [])
  const command = commands.find(({ name }) => name === commandName)
  if (command?.argumentNames.length !== commandArguments.length) {
    throw new ConfigError(['Usage:', ...commands.map(formatUsage)].join('\n'))
  }
  // Reports an unreachable database in one line.
  await (await openConnection(dependencies.config.DATABASE_URL)).end()

  const { context, close } = createContext(dependencies)
  try {
    console.log(JSON.stringify(await command.run(context, commandArguments), null, 2))
  } catch (error) {
    throw error instanceof ApiError ? new ConfigError(`${command.name}: ${error.message}`) : error
  } finally {
    await close()
  }
}
