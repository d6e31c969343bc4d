import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type {
  PersistedClient,
  PersistQueryClientOptions
} from '@tanstack/react-query-persist-client'

import { DAY_MS } from '@/server/src/rules/calendar'

import type { PathFor } from './types'

export const PERSISTED_QUERY_AGE_MS = 7 * DAY_MS

// Android's AsyncStorage refuses an entry over 2 MB, and a character takes up to three bytes.
const MAX_CACHE_LENGTH = 600_000

export const queryClient = new QueryClient({
  defaultOptions: {
    // An offline request must fail, so that the screen shows its banner with Retry.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 20_000 }
  }
})

/** Keeps the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true }
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query)
      if (length > remainingLength) return false
      remainingLength -= length
      return true
    })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'pugad.queries',
    serialize: serializeCache
  }),
  maxAge: PERSISTED_QUERY_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.isPersisted === true && state.data !== undefined
  }
}

/** Marks queries stale: those on the focused screen refetch now, the rest when next focused. */
export async function invalidateQueries(paths?: readonly PathFor<'get'>[]): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !paths || paths.some((path) => path === queryKey[0])
  })
}

/** Refetches the failed queries of the focused screen and the session, such as a tab's badge. */
export async function refetchFailedQueries(): Promise<void> {
  await queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false }
  )
}
