import type { Module } from '../../module.ts'
import {
  refreshLapsedVacancies,
  refreshOwnedProperties,
  refreshProperties,
  refreshWorkspaceProperties
} from './refresh.ts'
import { searchRoutes } from './routes.ts'
import { deleteUserSaves, selectUserSaves } from './savedQueries.ts'

export const searchModule: Module = {
  name: 'search',
  routes: searchRoutes,
  jobs: [{ name: 'refresh-lapsed-vacancies', cron: '1 0 * * *', run: refreshLapsedVacancies }],
  listeners: {
    propertyChanged: (context, { propertyId }) => refreshProperties(context, [propertyId]),
    idStatusChanged: (context, { userId }) => refreshOwnedProperties(context, userId),
    userStatusChanged: (context, { userId }) => refreshOwnedProperties(context, userId),
    workspaceOwnerChanged: (context, { workspaceId }) =>
      refreshWorkspaceProperties(context, workspaceId),
    userErased: ({ db }, { userId }) => deleteUserSaves(db, userId)
  },
  exportUserData: async ({ db }, userId) => ({ savedListings: await selectUserSaves(db, userId) })
}
