import type { Flow } from '@/lib/navigation/flow'

import { GalleryScreen } from './GalleryScreen'
import { ListingDetailScreen } from './ListingDetailScreen'
import { SavedListingsScreen } from './SavedListingsScreen'

export const exploreFlow: Flow = {
  screens: {
    ListingDetail: { component: ListingDetailScreen, path: 'listings/:propertyId' },
    Gallery: { component: GalleryScreen, options: { animation: 'fade' } },
    SavedListings: { component: SavedListingsScreen }
  }
}
