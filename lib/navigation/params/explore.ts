export type ExploreParams = {
  ListingDetail: { propertyId: string }
  SavedListings: undefined
}
