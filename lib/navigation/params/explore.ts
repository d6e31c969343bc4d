export type ExploreParams = {
  ListingDetail: { propertyId: string }
  Gallery: { urls: string[]; initialIndex: number }
  SavedListings: undefined
}
