import type { Command, Module } from '../../module.ts'
import { getUser, requireUserId } from '../accounts/service.ts'
import { privacyRoutes } from './routes.ts'
import { eraseDueUsers, scheduleDeletion } from './service.ts'

const deleteAccountCommand: Command = {
  name: 'delete-account',
  argumentNames: ['identifier'],
  async run(context, [identifierText]) {
    const userId = await requireUserId(context, identifierText)
    await scheduleDeletion(context, userId)
    return getUser(context, userId)
  }
}

export const privacyModule: Module = {
  name: 'privacy',
  routes: privacyRoutes,
  commands: [deleteAccountCommand],
  jobs: [{ name: 'erase-users', cron: '41 * * * *', run: eraseDueUsers }]
}
