import { useMemo } from 'react'

import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult
} from '@tanstack/react-query'

import { callApi } from '@/lib/api/client'
import { PERSISTED_QUERY_AGE_MS } from '@/lib/api/queryClient'
import type { ApiRequest, ApiResponse, ListItem, ListPath, PathFor } from '@/lib/api/types'
import { MINUTE_MS } from '@/server/src/rules/calendar'

import { useIsScreenFocused } from './useIsScreenFocused'

type QueryOptions = {
  isEnabled?: boolean
  /** False keeps the result off the disk. Moderation data is never persisted. */
  isPersisted?: boolean
  /** Shows the previous result while a changed request loads. */
  keepsPreviousData?: boolean
  pollIntervalMs?: number
}

export type ListQuery<Item, Page = unknown> = UseInfiniteQueryResult<InfiniteData<Page>> & {
  /** Every loaded page's items. */
  items: Item[]
}

function useSharedOptions(path: string, options: QueryOptions) {
  const isPersisted = (options.isPersisted ?? true) && !path.startsWith('/moderation')
  return {
    enabled: options.isEnabled,
    subscribed: useIsScreenFocused(),
    refetchInterval: options.pollIntervalMs,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    gcTime: isPersisted ? PERSISTED_QUERY_AGE_MS : 5 * MINUTE_MS,
    meta: { isPersisted }
  }
}

/** Reads a GET route. The query key is `[path, request]`. */
export function useApiQuery<P extends PathFor<'get'>>(
  path: P,
  request: ApiRequest<'get', P>,
  options: QueryOptions = {}
): UseQueryResult<ApiResponse<'get', P>> {
  return useQuery<ApiResponse<'get', P>>({
    ...(useSharedOptions(path, options) as object),
    queryKey: [path, request],
    queryFn: () => callApi('get', path, request)
  })
}

/** Reads a paged GET route. The query key is `[path, request, 'pages']`. */
export function useApiList<P extends ListPath>(
  path: P,
  request: ApiRequest<'get', P>,
  options: QueryOptions = {}
): ListQuery<ListItem<P>, ApiResponse<'get', P>> {
  type Page = { items: ListItem<P>[]; nextCursor: string | null }
  const result = useInfiniteQuery({
    ...(useSharedOptions(path, options) as object),
    queryKey: [path, request, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) => {
      const query = { ...(request as { query?: object }).query, cursor }
      return callApi('get', path, { ...request, query }) as Promise<unknown> as Promise<Page>
    },
    getNextPageParam: ({ nextCursor }) => nextCursor
  })
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data])
  return { ...result, items } as unknown as ListQuery<ListItem<P>, ApiResponse<'get', P>>
}
