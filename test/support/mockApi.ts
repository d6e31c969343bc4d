import MockAdapter from 'axios-mock-adapter'

import { httpClient } from '@/lib/api/client'

/** A request without a handler gets a 404. */
export const mockApi = new MockAdapter(httpClient)

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null }
}

/** Returns the parsed JSON body of each request that the app sent to `url`. */
export function getRequestBodies(
  method: 'post' | 'put' | 'patch' | 'delete',
  url: string
): unknown[] {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'))
}
