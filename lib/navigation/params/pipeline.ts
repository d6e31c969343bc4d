export type PipelineParams = {
  Apply: { propertyId: string }
  /** The renter's view of an inquiry. */
  Application: { inquiryId: string }
  /** The staff's view of an inquiry. */
  Inquiry: { inquiryId: string }
  ViewingSlots: { propertyId: string }
  UpcomingViewings: undefined
}
