import type { Flow } from '@/lib/navigation/flow'

import { GalleryScreen } from './GalleryScreen'
import { ListingDetailScreen } from './ListingDetailScreen'
import { SavedListingsScreen } from './SavedListingsScreen'

export const exploreFlow: Flow = {
  screens: {
    ListingDetail: { component: ListingDetailScreen, path: 'listings/:propertyId' },
    // iOS's swipe to go back would compete with paging and panning.
    Gallery: { component: GalleryScreen, options: { animation: 'fade', gestureEnabled: false } },
    SavedListings: { component: SavedListingsScreen }
  }
}
