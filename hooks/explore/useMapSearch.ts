import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import type { UseQueryResult } from '@tanstack/react-query'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { ApiResponse, Schema } from '@/lib/api/types'
import {
  createClusterIndex,
  getExpansionBounds,
  getMarkerGroups,
  getResultBounds,
  getZoom,
  type MarkerGroup
} from '@/lib/explore/clusters'
import { selectArea, toFiltersQuery, useSearchStore, type Search } from '@/lib/explore/searchStore'
import { MAX_CARD_BATCH_SIZE, type Bounds } from '@/server/src/rules/search'
import { isViewOfArea } from '@/utils/geo'

type MapSearch = {
  query: UseQueryResult<ApiResponse<'get', '/properties/markers'>>
  groups: MarkerGroup[]
  targetBounds: Bounds
  selectedIds: string[]
  /** Defined once the user has moved the map away from the searched area. */
  searchVisibleArea: (() => void) | undefined
  trackBounds: (bounds: Bounds) => void
  /** Zooms into a cluster, or selects the listings of a marker or a building. */
  openGroup: (group: MarkerGroup) => void
  clearSelection: () => void
}

/** Fits the view once for each search, so that a background refetch does not move the map. */
function useSearchedBounds(search: Search, markers: Schema<'ListingMarker'>[] | undefined): Bounds {
  const currentFit = {
    search,
    isLoaded: markers !== undefined,
    bounds: search.area ?? getResultBounds(search.city, markers ?? [])
  }
  const [fit, setFit] = useState(currentFit)
  // A search of the whole country has no bounds until its markers arrive.
  const hasBounds = currentFit.isLoaded || search.city !== null || search.area !== null
  const isOutdated = fit.search !== search || fit.isLoaded !== currentFit.isLoaded
  if (hasBounds && isOutdated) setFit(currentFit)
  return fit.bounds
}

export function useMapSearch(): MapSearch {
  const search = useSearchStore()
  const { sort } = search
  const { width } = useWindowDimensions()
  const query = useApiQuery('/properties/markers', { query: { ...toFiltersQuery(search), sort } })
  const markers = useMemo(() => query.data?.items ?? [], [query.data])
  const searchedBounds = useSearchedBounds(search, query.data?.items)

  // Both belong to one search, and lapse when `searchedBounds` changes.
  const [zoomRequest, setZoomRequest] = useState<{ searchedBounds: Bounds; bounds: Bounds }>()
  const [view, setView] = useState<{ searchedBounds: Bounds; bounds: Bounds }>()
  const [pressedIds, setPressedIds] = useState<string[]>([])
  const targetBounds =
    zoomRequest?.searchedBounds === searchedBounds ? zoomRequest.bounds : searchedBounds
  const hasMoved =
    view?.searchedBounds === searchedBounds && !isViewOfArea(view.bounds, searchedBounds)

  const index = useMemo(() => createClusterIndex(markers), [markers])
  const zoom = getZoom(view?.bounds ?? targetBounds, width)
  const groups = useMemo(() => getMarkerGroups(index, zoom), [index, zoom])

  function openGroup(group: MarkerGroup): void {
    const bounds = getExpansionBounds(group)
    if (bounds) setZoomRequest({ searchedBounds, bounds })
    else setPressedIds(group.markers.slice(0, MAX_CARD_BATCH_SIZE).map(({ id }) => id))
  }

  return {
    query,
    groups,
    targetBounds,
    selectedIds: pressedIds.filter((pressedId) => markers.some(({ id }) => id === pressedId)),
    searchVisibleArea: hasMoved ? () => selectArea(view.bounds) : undefined,
    trackBounds: (bounds) => setView({ searchedBounds, bounds }),
    openGroup,
    clearSelection: () => setPressedIds([])
  }
}
