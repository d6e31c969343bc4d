import type { InfiniteData } from '@tanstack/react-query'

import { queryClient } from './queryClient'
import type { ListItem, ListPath } from './types'

/** Rewrites the items of every cached `useApiList` of `path`, so a write shows before its refetch. */
export function updateCachedItems<P extends ListPath>(
  path: P,
  updateItem: (item: ListItem<P>) => ListItem<P>
): void {
  queryClient.setQueriesData<InfiniteData<{ items: ListItem<P>[] }>>(
    { queryKey: [path], predicate: ({ queryKey }) => queryKey[2] === 'pages' },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) }))
      }
  )
}
