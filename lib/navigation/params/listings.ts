import type { Schema } from '@/lib/api/types'

export type ListingsParams = {
  /** Without `propertyId`, starts or resumes a new listing. */
  ListingEditor: { propertyId?: string } | undefined
  ManageListing: { propertyId: string }
  IdVerification: { applyToPropertyId?: string } | undefined
  IdQueue: undefined
  IdReview: { submission: Schema<'QueuedIdSubmission'> }
  ListingQueue: undefined
  ListingReview: { propertyId: string }
}
