import type { LaunchedServer } from './launchServer.ts'

/** Runs what `npm run admin -- <commandName> <commandArguments>` runs. */
export function runOperatorCommand(
  { context }: LaunchedServer,
  commandName: string,
  ...commandArguments: string[]
): Promise<unknown> {
  const commands = context.modules.flatMap((module) => module.commands ?? [])
  const command = commands.find(({ name }) => name === commandName)
  if (!command) throw new Error(`No operator command is named "${commandName}"`)
  return command.run(context, commandArguments)
}
