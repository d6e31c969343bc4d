import type { ApiRequest } from '@/lib/api/types'

export type ApplicationAnswers = Required<
  ApiRequest<'post', '/properties/{id}/applications'>['body']
>

export type PipelineParams = {
  /** With `answers`, edits an application that was already sent. */
  Apply: { propertyId: string; answers?: ApplicationAnswers }
  /** The renter's view of an inquiry. */
  Application: { inquiryId: string }
  Applications: { isOpen: boolean }
  /** The staff's view of an inquiry. */
  Inquiry: { inquiryId: string }
  ViewingSlots: { propertyId: string }
  NewViewingSlot: { propertyId?: string }
  UpcomingViewings: undefined
}
