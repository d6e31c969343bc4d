import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { ListingEditorScreen } from './ListingEditorScreen'
import { ListingQueueScreen } from './ListingQueueScreen'
import { ListingReviewScreen } from './ListingReviewScreen'
import { ManageListingScreen } from './ManageListingScreen'

export const listingsFlow: Flow = {
  screens: {
    ListingEditor: { component: ListingEditorScreen, options: TASK_SCREEN_OPTIONS },
    ManageListing: { component: ManageListingScreen, path: 'manage/listings/:propertyId' },
    ListingQueue: { component: ListingQueueScreen, path: 'moderation/listings' },
    ListingReview: { component: ListingReviewScreen }
  }
}
