import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import { getCardsByIds, propertyCardSchema } from './cards.ts'
import { listSavedProperties, saveProperty } from './saved.ts'
import { deleteSave } from './savedQueries.ts'
import {
  cardsQuery,
  countSchema,
  filtersQuery,
  markersSchema,
  searchQuery,
  sortedQuery
} from './schemas.ts'
import { countProperties, searchMarkers, searchProperties } from './service.ts'

const cardPageSchema = createPageSchema(propertyCardSchema)

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties',
    summary: 'Public listings that match the filters',
    access: 'optional',
    query: searchQuery,
    response: cardPageSchema,
    handle: ({ context, user, query }) => searchProperties(context, query, user?.id ?? null)
  }),
  defineRoute({
    method: 'get',
    path: '/properties/markers',
    summary: 'Map markers of the first 300 listings that match the filters',
    access: 'public',
    query: sortedQuery,
    response: markersSchema,
    handle: ({ context, query }) => searchMarkers(context, query)
  }),
  defineRoute({
    method: 'get',
    path: '/properties/count',
    summary: 'How many listings match the filters, up to 1,000',
    access: 'public',
    query: filtersQuery,
    response: countSchema,
    handle: ({ context, query }) => countProperties(context, query)
  }),
  defineRoute({
    method: 'get',
    path: '/properties/cards',
    summary: 'The cards of the public listings among the given ids',
    access: 'optional',
    query: cardsQuery,
    response: cardPageSchema,
    handle: async ({ context, user, query }) => ({
      items: await getCardsByIds(context, query.ids, user?.id),
      nextCursor: null
    })
  }),
  defineRoute({
    method: 'get',
    path: '/me/saved-properties',
    summary: 'Saved listings that are public, most recently saved first',
    access: 'user',
    query: pageQuery,
    response: cardPageSchema,
    handle: ({ context, user, query }) => listSavedProperties(context, user.id, query)
  }),
  defineRoute({
    method: 'put',
    path: '/me/saved-properties/{id}',
    summary: 'Saves a listing',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => saveProperty(context, user.id, params.id)
  }),
  defineRoute({
    method: 'delete',
    path: '/me/saved-properties/{id}',
    summary: 'Removes a listing from the saved ones',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) =>
      deleteSave(context.db, { userId: user.id, propertyId: params.id })
  })
]
