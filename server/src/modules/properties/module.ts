import type { Module } from '../../module.ts'
import { eraseOwnedProperties, exportOwnedProperties } from './privacy.ts'
import { propertyRoutes } from './routes.ts'

export const propertiesModule: Module = {
  name: 'properties',
  routes: propertyRoutes,
  listeners: { userErased: (context, { userId }) => eraseOwnedProperties(context, userId) },
  exportUserData: exportOwnedProperties
}
