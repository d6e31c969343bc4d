import type { Command, Module } from '../../module.ts'
import { deleteResetCode } from './resetQueries.ts'
import { accountRoutes } from './routes.ts'
import { getUser, grantRole, requireUserId } from './service.ts'
import { revokeExpiredSessions } from './sessions.ts'

const grantModeratorCommand: Command = {
  name: 'grant-moderator',
  argumentNames: ['identifier'],
  async run(context, [identifierText]) {
    const userId = await requireUserId(context, identifierText)
    await grantRole(context, userId, 'moderator')
    return getUser(context, userId)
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
