import type { InfiniteData } from '@tanstack/react-query'

import { useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { playSelectionHaptic } from '@/lib/haptics'

export type SavedState = Pick<Schema<'ListingCard'>, 'id' | 'isSaved'>

type CardPage = { items: SavedState[] }

/** Updates the cached results in place, which spares a refetch of every loaded page. */
function cacheSavedState({ id, isSaved }: SavedState): void {
  function updateListing(listing: SavedState): SavedState {
    return listing.id === id ? { ...listing, isSaved } : listing
  }
  function updatePage(page: CardPage): CardPage {
    return { ...page, items: page.items.map(updateListing) }
  }
  queryClient.setQueriesData<SavedState>(
    { queryKey: ['/properties/{id}', { params: { id } }] },
    (property) => property && updateListing(property)
  )
  queryClient.setQueriesData<CardPage>(
    { queryKey: ['/properties/cards'] },
    (page) => page && updatePage(page)
  )
  for (const path of ['/properties', '/me/saved-properties']) {
    queryClient.setQueriesData<InfiniteData<CardPage>>(
      { queryKey: [path] },
      (list) => list && { ...list, pages: list.pages.map(updatePage) }
    )
  }
}

/** Returns a function that saves a listing, or removes it if it is saved. */
export function useSaveListing(): (listing: SavedState) => void {
  const { run, isPending } = useWrite(
    ({ id, isSaved }: SavedState) =>
      callApi(isSaved ? 'put' : 'delete', '/me/saved-properties/{id}', { params: { id } }),
    {
      invalidates: ['/me/saved-properties'],
      onStart: cacheSavedState,
      onError: (_error, { id, isSaved }) => cacheSavedState({ id, isSaved: !isSaved })
    }
  )
  return ({ id, isSaved }) => {
    // Two requests in flight could reach the server in either order.
    if (isPending) return
    playSelectionHaptic()
    void run({ id, isSaved: !isSaved })
  }
}
