import type { LaunchedServer } from '../../server/test/support/launchServer.ts'

/** Runs what `npm run admin -- <commandName> <commandArguments>` runs. */
export async function runOperatorCommand(
  { context }: LaunchedServer,
  commandName: string,
  ...commandArguments: string[]
): Promise<void> {
  const commands = context.modules.flatMap((module) => module.commands ?? [])
  const command = commands.find(({ name }) => name === commandName)
  if (!command) throw new Error(`No operator command is named "${commandName}"`)
  await command.run(context, commandArguments)
}
