import type { Schema } from '@/lib/api/types'
import { createUserStore } from '@/lib/stores/persistence'
import type { Bounds, SearchSort } from '@/server/src/rules/search'

import type { Filters } from './filters'

export type Search = {
  city: Schema<'City'> | null
  /** Replaces `city` in the search. The city stays as the fallback when location is denied. */
  area: Bounds | null
  filters: Filters
  sort: SearchSort
}

export const useSearchStore = createUserStore<Search>('search', {
  city: null,
  area: null,
  filters: {},
  sort: 'newest'
})

/** Returns the query string fields that every search route takes. */
export function toFiltersQuery({
  city,
  area,
  filters
}: Omit<Search, 'sort'>): Filters & Partial<Bounds> & { cityCode?: string } {
  return { ...filters, ...(area ?? { cityCode: city?.code }) }
}

export function selectCity(city: Search['city']): void {
  useSearchStore.setState({ city, area: null })
}

export function selectArea(area: Bounds): void {
  useSearchStore.setState({ area })
}

export function selectSort(sort: SearchSort): void {
  useSearchStore.setState({ sort })
}

export function applyFilters(filters: Filters): void {
  useSearchStore.setState({ filters })
}

export function clearSearch(): void {
  useSearchStore.setState({ city: null, area: null, filters: {} })
}
