import type { FlatNamespace, ParseKeys } from 'i18next'

import type { Schema } from '../../lib/api/types.ts'
import type { StackParams, TabParams } from '../../lib/navigation/routes.ts'

export type LocaleKey = ParseKeys<['common', ...FlatNamespace[]]>
export type TranslateKey = (key: LocaleKey, values?: object) => string

type ScreenParams = Omit<StackParams, 'Tabs'> & TabParams

export type ScreenName = keyof ScreenParams

/** `guest` is signed out, `newRenter` has no ID or profile, and `newTenant` has a lease to sign. */
export type Login =
  'guest' | 'renter' | 'newRenter' | 'newTenant' | 'landlord' | 'admin' | 'agent' | 'moderator'

type NamedRecord = { id: string; name: string }

/** Records of the sample content. The lease, bill and conversation are the renter's with the landlord. */
export type Sample = {
  apiUrl: string
  workspaceId: string
  listing: NamedRecord
  /** A listing of the admin's, where the renter has booked a viewing and has not applied. */
  viewedListing: NamedRecord
  listingInReview: NamedRecord
  photoUrls: string[]
  leaseId: string
  unsignedLeaseId: string
  billId: string
  conversationId: string
  applicationId: string
  approvedInquiry: NamedRecord
  community: NamedRecord
  match: NamedRecord
  idSubmission: Schema<'QueuedIdSubmission'>
  tenantInvitationToken: string
  memberInvitationToken: string
}

export type ScreenEntry<Name extends ScreenName = ScreenName> = {
  login: Login
  /** Text that appears once the screen's data has loaded. Omit it for a screen that loads none. */
  loadedText?: string | RegExp
} & (undefined extends ScreenParams[Name]
  ? { params?: ScreenParams[Name] }
  : { params: ScreenParams[Name] })

const PESOS = /₱\d/
const TIME_OF_DAY = /\d:\d\d/

/** Returns how to open each screen over the sample content. A screen without an entry fails `tsc`. */
export function getScreens(
  sample: Sample,
  t: TranslateKey
): { [Name in ScreenName]: ScreenEntry<Name> } {
  const { workspaceId, listing, viewedListing, leaseId, billId, community } = sample
  const propertyId = listing.id
  const communityId = community.id
  return {
    Welcome: { login: 'guest' },
    SignIn: { login: 'guest' },
    SignUp: { login: 'guest' },
    RequestReset: { login: 'guest' },
    ConfirmReset: { login: 'guest', params: { identifier: 'bea@example.com' } },

    Explore: { login: 'renter', loadedText: PESOS },
    ListingDetail: {
      login: 'renter',
      params: { propertyId: viewedListing.id },
      loadedText: viewedListing.name
    },
    Gallery: { login: 'renter', params: { urls: sample.photoUrls, initialIndex: 0 } },
    SavedListings: { login: 'renter', loadedText: listing.name },
    Apply: {
      login: 'renter',
      params: { propertyId: viewedListing.id },
      loadedText: viewedListing.name
    },
    Application: {
      login: 'renter',
      params: { inquiryId: sample.applicationId },
      loadedText: viewedListing.name
    },
    Applications: { login: 'renter', params: { isOpen: true }, loadedText: viewedListing.name },
    IdVerification: { login: 'newRenter' },
    Report: { login: 'renter', params: { subjectType: 'user', subjectId: sample.match.id } },

    Roommates: { login: 'renter', loadedText: PESOS },
    RoommateProfile: { login: 'renter', params: { userId: sample.match.id }, loadedText: PESOS },
    RoommateRequests: { login: 'renter', loadedText: PESOS },
    LifestyleEditor: { login: 'renter', loadedText: t('roommates:editor.routine.title') },
    Communities: { login: 'renter', loadedText: community.name },
    Community: { login: 'renter', params: { communityId }, loadedText: PESOS },
    ComposePost: { login: 'renter', params: { communityId } },

    MyRentals: { login: 'renter', loadedText: listing.name },
    Bill: { login: 'renter', params: { billId }, loadedText: PESOS },
    Pay: { login: 'renter', params: { billId }, loadedText: PESOS },
    Transactions: { login: 'renter', loadedText: PESOS },
    LeaseBills: { login: 'renter', params: { leaseId }, loadedText: PESOS },
    TenantInvitation: {
      login: 'newRenter',
      params: { token: sample.tenantInvitationToken },
      loadedText: PESOS
    },
    SignLease: {
      login: 'newTenant',
      params: { leaseId: sample.unsignedLeaseId },
      loadedText: t('leases:signing.continue')
    },
    PdfViewer: {
      login: 'renter',
      params: {
        title: listing.name,
        url: `${sample.apiUrl}/leases/${leaseId}/pdf`,
        fileName: 'lease.pdf'
      }
    },

    Account: { login: 'admin' },
    Notifications: { login: 'renter', loadedText: PESOS },
    NotificationPreferences: { login: 'renter', loadedText: t('notifications:preferences.intro') },
    Settings: { login: 'renter' },
    EditProfile: { login: 'renter' },
    ChangeIdentifier: { login: 'renter', params: { kind: 'email' } },
    ChangePassword: { login: 'renter' },
    DeleteAccount: { login: 'renter' },
    BlockedUsers: { login: 'renter', loadedText: 'Dante' },
    MemberInvitation: {
      login: 'newRenter',
      params: { token: sample.memberInvitationToken },
      loadedText: 'Katipunan Studios'
    },

    Listings: { login: 'landlord', loadedText: PESOS },
    ManageListing: { login: 'landlord', params: { propertyId }, loadedText: listing.name },
    ListingEditor: {
      login: 'landlord',
      params: { propertyId },
      loadedText: t('listings:editor.steps.basics.title')
    },
    Pipeline: { login: 'admin', loadedText: 'Enzo' },
    Inquiry: {
      login: 'admin',
      params: { inquiryId: sample.approvedInquiry.id },
      loadedText: sample.approvedInquiry.name
    },
    ViewingSlots: { login: 'landlord', params: { propertyId }, loadedText: TIME_OF_DAY },
    NewViewingSlot: { login: 'landlord', params: { propertyId } },
    UpcomingViewings: { login: 'landlord', loadedText: TIME_OF_DAY },
    Inbox: { login: 'landlord', loadedText: 'Bea' },
    Thread: {
      login: 'landlord',
      params: { conversationId: sample.conversationId },
      loadedText: 'technician'
    },
    CommunityDirectory: { login: 'landlord', loadedText: community.name },

    Tenants: { login: 'landlord', loadedText: 'Bea' },
    Lease: { login: 'landlord', params: { leaseId }, loadedText: listing.name },
    InviteTenant: { login: 'landlord', params: { propertyId }, loadedText: listing.name },
    IssueLease: {
      login: 'admin',
      params: { inquiryId: sample.approvedInquiry.id },
      loadedText: sample.approvedInquiry.name
    },
    RenewLease: { login: 'landlord', params: { leaseId }, loadedText: listing.name },
    Billing: { login: 'landlord', loadedText: PESOS },
    ChooseBilledTenant: {
      login: 'landlord',
      params: { nextScreen: 'NewStatement' },
      loadedText: 'Bea'
    },
    NewStatement: { login: 'landlord', params: { leaseId }, loadedText: 'Bea' },
    EditBill: { login: 'landlord', params: { billId }, loadedText: 'Bea' },
    BillingSchedule: { login: 'landlord', params: { leaseId }, loadedText: 'Bea' },
    UtilitySplit: { login: 'landlord' },
    PayoutSettings: { login: 'landlord', loadedText: t('billing:payout.heading') },

    Workspace: { login: 'admin', loadedText: 'Ramon' },
    InviteMember: { login: 'admin' },
    AssistantSettings: { login: 'landlord', loadedText: listing.name },
    Faqs: { login: 'landlord', params: { propertyId }, loadedText: 'curfew' },
    FaqEditor: { login: 'landlord', params: { workspaceId, propertyId } },
    Templates: { login: 'landlord', loadedText: 'Directions' },
    TemplateEditor: { login: 'landlord', params: { workspaceId } },
    OfficeHours: { login: 'landlord', loadedText: TIME_OF_DAY },

    Moderation: { login: 'moderator' },
    IdQueue: { login: 'moderator', loadedText: sample.idSubmission.userName },
    IdReview: { login: 'moderator', params: { submission: sample.idSubmission } },
    ListingQueue: { login: 'moderator', loadedText: sample.listingInReview.name },
    ListingReview: {
      login: 'moderator',
      params: { propertyId: sample.listingInReview.id },
      loadedText: sample.listingInReview.name
    },
    ReportQueue: { login: 'moderator', loadedText: 'GCash' },
    CreateCommunity: { login: 'moderator' },
    EditCommunity: { login: 'moderator', params: { communityId }, loadedText: 'Manila' }
  }
}
