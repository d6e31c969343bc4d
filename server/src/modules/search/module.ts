import type { Module } from '../../module.ts'
import {
  refreshLapsedVacancies,
  refreshOwnedProperties,
  refreshProperties,
  refreshWorkspaceProperties
} from './refresh.ts'

export const searchModule: Module = {
  name: 'search',
  jobs: [{ name: 'refresh-lapsed-vacancies', cron: '1 0 * * *', run: refreshLapsedVacancies }],
  listeners: {
    propertyChanged: (context, { propertyId }) => refreshProperties(context, [propertyId]),
    idStatusChanged: (context, { userId }) => refreshOwnedProperties(context, userId),
    userStatusChanged: (context, { userId }) => refreshOwnedProperties(context, userId),
    workspaceOwnerChanged: (context, { workspaceId }) =>
      refreshWorkspaceProperties(context, workspaceId)
  }
}
