import { z } from 'zod'

import { ConfigError } from '../../config.ts'
import { idInput } from '../../http/fields.ts'
import type { Command, Module } from '../../module.ts'
import { WORKSPACE_PLANS } from '../../rules/workspaces.ts'
import { expireInvitations, revokeInvitationsToUser } from './invitationQueries.ts'
import { invitationRoutes } from './invitationRoutes.ts'
import { workspaceRoutes } from './routes.ts'
import { eraseMemberships, setPlan } from './team.ts'

const setPlanCommand: Command = {
  name: 'set-plan',
  argumentNames: ['workspaceId', 'plan'],
  run(context, commandArguments) {
    const { data } = z.tuple([idInput, z.enum(WORKSPACE_PLANS)]).safeParse(commandArguments)
    if (!data)
      throw new ConfigError('set-plan: workspaceId must be a UUID, and plan solo or enterprise')
    return setPlan(context, ...data)
  }
}

export const workspacesModule: Module = {
  name: 'workspaces',
  routes: [...workspaceRoutes, ...invitationRoutes],
  commands: [setPlanCommand],
  jobs: [
    {
      name: 'expire-member-invitations',
      cron: '23 * * * *',
      run: ({ db, clock }) => expireInvitations(db, clock.now())
    }
  ],
  listeners: {
    async userErased(context, { userId }) {
      await revokeInvitationsToUser(context.db, userId)
      await eraseMemberships(context, userId)
    }
  }
}
