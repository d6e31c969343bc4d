import { z } from 'zod'

import { idParams, instantOutput } from '../../http/fields.ts'
import { defineRoute, type Route } from '../../http/route.ts'
import { requirePermission } from '../workspaces/service.ts'
import { sendFeed } from './feed.ts'
import { JSON_FORMAT, TROVIT_FORMAT, type FeedFormat } from './feedFormats.ts'
import { sendListingPage } from './listingPage.ts'
import { selectLatestFetch } from './partnerQueries.ts'

/** The key is in the query string because aggregators' crawlers take only a URL. */
function defineFeedRoute(path: string, format: FeedFormat): Route {
  return defineRoute({
    method: 'get',
    path,
    summary: 'Every promoted listing with a vacancy, for the holder of a partner key',
    access: 'public',
    query: z.object({ key: z.string().max(100).optional() }),
    responseContentType: format.contentType,
    handle: ({ context, query, response }) => sendFeed(context, query.key, format, response)
  })
}

export const partnerRoutes = [
  defineFeedRoute('/partner-feed.xml', TROVIT_FORMAT),
  defineFeedRoute('/partner-feed.json', JSON_FORMAT),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/partner-activity',
    summary: 'When a partner last fetched the whole feed',
    access: 'user',
    params: idParams,
    response: z.object({ lastFetchedAt: instantOutput.nullable() }),
    handle: async ({ context, user, params }) => {
      await requirePermission(context, user.id, params.id, 'read')
      return { lastFetchedAt: await selectLatestFetch(context.db) }
    }
  }),
  defineRoute({
    method: 'get',
    path: '/listings/{id}',
    summary: 'The public web page of a listing',
    access: 'public',
    params: z.object({ id: z.string() }),
    responseContentType: 'text/html',
    handle: ({ context, params, response }) => sendListingPage(context, params.id, response)
  })
]
