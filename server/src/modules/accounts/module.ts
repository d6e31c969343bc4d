import { parseInput, requireFound } from '../../http/errors.ts'
import type { Command, Module } from '../../module.ts'
import { identifierInput } from './identifier.ts'
import { selectUserByIdentifier } from './queries.ts'
import { deleteResetCode } from './resetQueries.ts'
import { accountRoutes } from './routes.ts'
import { getUser, grantRole } from './service.ts'
import { revokeExpiredSessions } from './sessions.ts'

const grantModeratorCommand: Command = {
  name: 'grant-moderator',
  argumentNames: ['identifier'],
  async run(context, [identifierText]) {
    const identifier = parseInput(identifierInput, identifierText)
    const user = requireFound(await selectUserByIdentifier(context.db, identifier))
    await grantRole(context, user.id, 'moderator')
    return getUser(context, user.id)
  }
}

export const accountsModule: Module = {
  name: 'accounts',
  routes: accountRoutes,
  commands: [grantModeratorCommand],
  jobs: [{ name: 'revoke-expired-sessions', cron: '17 * * * *', run: revokeExpiredSessions }],
  listeners: { userErased: ({ db }, { userId }) => deleteResetCode(db, userId) },
  exportUserData: async (context, userId) => ({ account: await getUser(context, userId) })
}
