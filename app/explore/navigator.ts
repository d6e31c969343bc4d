import type { Flow } from '@/lib/navigation/flow'

import { ExploreScreen } from './ExploreScreen'
import { GalleryScreen } from './GalleryScreen'
import { ListingDetailScreen } from './ListingDetailScreen'
import { SavedListingsScreen } from './SavedListingsScreen'

export const exploreFlow: Flow = {
  tabs: { Explore: ExploreScreen },
  screens: {
    ListingDetail: { component: ListingDetailScreen, path: 'listings/:propertyId' },
    Gallery: { component: GalleryScreen, options: { animation: 'fade' } },
    SavedListings: { component: SavedListingsScreen }
  }
}
