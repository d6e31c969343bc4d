import { DEFAULT_LEASE_TERMS } from '../support/leases.ts'
import { MANILA_CODE } from '../support/properties.ts'
import { DEFAULT_ANSWERS } from '../support/social.ts'
import { TEST_PASSWORD } from '../support/users.ts'
import {
  ADMIN,
  ADMIN_AND_AGENT,
  ADMIN_AND_VIEWER,
  MEMBERS,
  MODERATOR,
  OUTSIDERS,
  PUBLIC,
  READ_CONVERSATION,
  READ_INQUIRY,
  READ_LEASE,
  RENTER,
  SIGNED_IN,
  TENANT,
  WRITE_CONVERSATION,
  WRITE_INQUIRY,
  WRITE_LEASE
} from './policies.ts'
import { BILL_BODY, SLOT_BODY } from './world.ts'

const currentPassword = TEST_PASSWORD
const leaseTerms = { ...DEFAULT_LEASE_TERMS, startDate: '2027-02-01', unitLabel: 'Bed 1' }
const utilitySplit = {
  utility: 'water',
  startDate: '2027-01-01',
  endDate: '2027-01-10',
  dueDate: '2027-01-20',
  totalPhp: 1000
}
const community = { name: '$unique.name', kind: 'school', cityCode: MANILA_CODE }

function expectStatus(policy, status) {
  return Object.fromEntries(
    Object.entries(policy).map(([actor, expected]) => [actor, expected === 200 ? status : expected])
  )
}

// Only the renter has a lifestyle profile.
const NEEDS_PROFILE = { ...expectStatus(SIGNED_IN, 409), renter: 200 }

/**
 * Rows of [request, expected status by actor, input]. `$record.field` refers to a record in
 * `world.ts`, and `$record` to its id. The input is the query of a GET and otherwise the body;
 * its `$requires` entry names a record that must exist.
 */
export const HTTP_MATRIX = [
  ['GET /health', PUBLIC],
  ['GET /operator', PUBLIC],
  ['GET /assets/site.css', PUBLIC],
  ['GET /terms', PUBLIC],
  ['GET /privacy', PUBLIC],
  ['GET /delete-account', PUBLIC],
  ['GET /cities', PUBLIC, { query: 'manila' }],

  [
    'POST /auth/sign-up',
    PUBLIC,
    { name: 'Bea', identifier: '$unique.email', password: currentPassword, role: 'renter' }
  ],
  ['POST /auth/sign-in', PUBLIC, { identifier: '$stranger.email', password: currentPassword }],
  ['POST /auth/sign-out', SIGNED_IN],
  ['POST /auth/reset', PUBLIC, { identifier: '$stranger.email' }],
  [
    'POST /auth/reset/confirm',
    expectStatus(PUBLIC, 400),
    { identifier: '$stranger.email', code: '000000', password: currentPassword }
  ],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { name: 'Bea Cruz' }],
  ['PUT /me/identifier', SIGNED_IN, { identifier: '$unique.email', currentPassword }],
  ['PUT /me/password', SIGNED_IN, { password: 'a new password', currentPassword }],
  ['POST /me/roles', SIGNED_IN, { role: 'landlord' }],
  ['GET /me/export', SIGNED_IN],
  ['GET /me/deletion-impact', SIGNED_IN],
  ['POST /me/deletion', SIGNED_IN, { currentPassword }],
  ['GET /me/notifications', SIGNED_IN],
  ['GET /me/notifications/unread-count', SIGNED_IN],
  ['POST /me/notifications/read', SIGNED_IN],
  ['GET /me/notification-preferences', SIGNED_IN],
  ['PATCH /me/notification-preferences/billing', SIGNED_IN, { isPushEnabled: false }],

  ['POST /workspaces', SIGNED_IN, { name: 'Taft Rooms' }],
  ['PATCH /workspaces/$workspace', ADMIN, { name: 'Taft Rooms' }],
  ['GET /workspaces/$workspace/members', MEMBERS],
  ['PATCH /workspaces/$workspace/members/$colleague', ADMIN, { role: 'admin' }],
  ['DELETE /workspaces/$workspace/members/$colleague', ADMIN],
  ['DELETE /workspaces/$workspace/membership', { ...MEMBERS, owner: 409 }],
  ['PUT /workspaces/$workspace/owner', ADMIN, { userId: '$colleague' }],
  [
    'POST /workspaces/$workspace/member-invitations',
    ADMIN,
    { identifier: 'c@example.com', role: 'admin' }
  ],
  ['GET /workspaces/$workspace/member-invitations', ADMIN_AND_VIEWER],
  ['DELETE /workspaces/$workspace/member-invitations/$memberInvitation', ADMIN],
  ['GET /member-invitations/$memberInvitation.token', PUBLIC],
  ['GET /invite/member/$memberInvitation.token', PUBLIC],
  ['POST /member-invitations/accept', OUTSIDERS, { token: '$memberInvitation.token' }],

  ['POST /media', SIGNED_IN, { $upload: 'photo', purpose: 'avatar' }],
  ['GET /media/$photo.fileName', PUBLIC],
  [
    'POST /id-submissions',
    expectStatus(SIGNED_IN, 409),
    { frontUrl: '$idImages.frontUrl', selfieUrl: '$idImages.selfieUrl' }
  ],
  ['GET /moderation/id-documents/$idImages', MODERATOR, { $requires: 'idSubmission' }],
  ['GET /moderation/id-submissions', MODERATOR],
  ['POST /moderation/id-submissions/$idSubmission/decision', MODERATOR, { approved: true }],
  ['GET /moderation/properties', MODERATOR],
  ['POST /moderation/properties/$propertyInReview/decision', MODERATOR, { approved: true }],

  ['GET /properties/$property', PUBLIC],
  ['GET /properties/$draft', { ...MEMBERS, anonymous: 404, moderator: 200 }],
  ['GET /listings/$property', PUBLIC],
  ['GET /listings/$draft', expectStatus(PUBLIC, 404)],
  ['PATCH /properties/$property', ADMIN, { title: 'A new title' }],
  ['DELETE /properties/$draft', ADMIN],
  ['GET /workspaces/$workspace/properties', MEMBERS],
  ['POST /workspaces/$workspace/properties', ADMIN, { title: 'A new room' }],
  ['GET /workspaces/$workspace/property-stats', MEMBERS],
  ['POST /properties/$draft/publish', ADMIN],
  ['POST /properties/$property/pause', ADMIN],
  ['POST /properties/$property/duplicate', ADMIN],
  ['GET /properties', PUBLIC],
  ['GET /properties/markers', PUBLIC],
  ['GET /properties/count', PUBLIC],
  ['GET /properties/cards', PUBLIC, { ids: '$property' }],
  ['GET /me/saved-properties', SIGNED_IN],
  ['PUT /me/saved-properties/$property', SIGNED_IN],
  ['DELETE /me/saved-properties/$property', SIGNED_IN],
  ['GET /partner-feed.xml', expectStatus(PUBLIC, 401)],
  ['GET /partner-feed.json', expectStatus(PUBLIC, 401)],
  ['GET /workspaces/$workspace/partner-activity', MEMBERS],

  [
    'POST /properties/$property/applications',
    OUTSIDERS,
    { moveInDate: '2027-02-01', months: 6, occupants: 1 }
  ],
  ['GET /me/applications', SIGNED_IN],
  ['GET /applications/$inquiry', RENTER],
  ['POST /applications/$inquiry/withdrawal', RENTER],
  ['GET /workspaces/$workspace/inquiries', MEMBERS, { stage: 'inquiry' }],
  ['GET /workspaces/$workspace/inquiry-counts', MEMBERS],
  ['GET /workspaces/$workspace/workload', ADMIN_AND_VIEWER],
  ['GET /workspaces/$workspace/activity', MEMBERS],
  ['GET /inquiries/$inquiry', READ_INQUIRY],
  ['POST /inquiries/$inquiry/stage', WRITE_INQUIRY, { stage: 'viewing' }],
  ['PUT /inquiries/$inquiry/notes', WRITE_INQUIRY, { notes: 'Called' }],
  ['PUT /inquiries/$inquiry/assignee', WRITE_INQUIRY, { assigneeId: '$colleague' }],
  ['POST /properties/$property/viewing-slots', ADMIN_AND_AGENT, SLOT_BODY],
  ['GET /properties/$property/viewing-slots', PUBLIC],
  ['GET /workspaces/$workspace/viewing-slots', MEMBERS],
  ['DELETE /viewing-slots/$slot', ADMIN_AND_AGENT],
  ['POST /viewing-slots/$slot/bookings', OUTSIDERS],
  ['GET /me/viewing-bookings', SIGNED_IN],
  ['DELETE /viewing-bookings/$booking', RENTER],

  ['GET /me/leases', SIGNED_IN],
  ['GET /workspaces/$workspace/tenants', ADMIN_AND_VIEWER],
  ['GET /workspaces/$workspace/tenant-counts', ADMIN_AND_VIEWER],
  ['GET /leases/$lease', READ_LEASE],
  ['GET /leases/$lease/pdf', READ_LEASE],
  ['PATCH /leases/$lease', WRITE_LEASE, { unitLabel: 'Bed 2' }],
  ['POST /leases/$unsignedLease/signature', TENANT, { fullName: '$renter.name' }],
  ['POST /leases/$unsignedLease/cancellation', { ...WRITE_LEASE, renter: 200 }],
  ['POST /leases/$lease/early-end', WRITE_LEASE, { endDate: '2027-06-30' }],
  ['GET /properties/$property/lease-draft', ADMIN],
  ['GET /inquiries/$approvedInquiry/lease-draft', WRITE_INQUIRY],
  ['GET /leases/$lease/renewal-draft', WRITE_LEASE],
  ['GET /properties/$property/lease-preview', ADMIN, leaseTerms],
  ['POST /inquiries/$approvedInquiry/lease', WRITE_INQUIRY, leaseTerms],
  ['POST /leases/$lease/renewal', WRITE_LEASE, { endDate: '2028-12-31', rentPhp: 5100 }],
  ['POST /workspaces/$workspace/lease-files', ADMIN, { $upload: 'pdf' }],
  [
    'POST /properties/$property/tenant-invitations',
    ADMIN,
    { ...leaseTerms, identifier: 'd@example.com' }
  ],
  ['GET /workspaces/$workspace/tenant-invitations', ADMIN_AND_VIEWER],
  ['POST /tenant-invitations/$tenantInvitation/resend', ADMIN],
  ['POST /tenant-invitations/$tenantInvitation/links', ADMIN],
  ['DELETE /tenant-invitations/$tenantInvitation', ADMIN],
  ['GET /tenant-invitations/$tenantInvitation.token', PUBLIC],
  ['GET /invite/tenant/$tenantInvitation.token', PUBLIC],
  [
    'POST /tenant-invitations/accept',
    { ...SIGNED_IN, owner: 409 },
    { token: '$tenantInvitation.token' }
  ],

  ['GET /conversations', SIGNED_IN],
  ['GET /conversations', MEMBERS, { workspaceId: '$workspace' }],
  ['GET /inbox/counts', MEMBERS, { workspaceId: '$workspace' }],
  ['GET /conversations/$conversation', READ_CONVERSATION],
  ['GET /conversations/$conversation/messages', READ_CONVERSATION],
  ['POST /properties/$property/conversations', OUTSIDERS],
  ['POST /inquiries/$inquiry/conversation', WRITE_CONVERSATION],
  ['POST /leases/$lease/conversation', { ...ADMIN, renter: 200 }],

  ['GET /workspaces/$workspace/assistant-properties', MEMBERS],
  ['POST /properties/$property/assistant-previews', MEMBERS, { question: 'May curfew po ba?' }],
  ['GET /workspaces/$workspace/faqs', MEMBERS],
  ['POST /workspaces/$workspace/faqs', ADMIN, { question: 'Pets?', answer: 'No' }],
  ['PATCH /faqs/$faq', ADMIN, { answer: '11 PM' }],
  ['DELETE /faqs/$faq', ADMIN],
  ['GET /workspaces/$workspace/templates', MEMBERS],
  ['POST /workspaces/$workspace/templates', ADMIN, { title: 'Thanks', body: 'Salamat' }],
  ['PATCH /templates/$template', ADMIN, { body: 'Salamat' }],
  ['DELETE /templates/$template', ADMIN],
  ['GET /workspaces/$workspace/office-hours', MEMBERS],
  [
    'PUT /workspaces/$workspace/office-hours',
    ADMIN,
    { officeHours: [{ day: 1, open: '09:00', close: '17:00' }] }
  ],

  ['POST /leases/$lease/bills', ADMIN, BILL_BODY],
  ['GET /leases/$lease/bills', READ_LEASE],
  ['GET /me/bills', SIGNED_IN],
  ['GET /me/bill-reminders', SIGNED_IN],
  ['GET /bills/$bill', READ_LEASE],
  ['PATCH /bills/$bill', ADMIN, BILL_BODY],
  ['POST /bills/$bill/void', ADMIN],
  ['GET /leases/$lease/billing-schedule', READ_LEASE],
  ['PUT /leases/$lease/billing-schedule', ADMIN, { items: BILL_BODY.items, reminderDays: [3] }],
  ['DELETE /leases/$lease/billing-schedule', ADMIN],
  ['GET /workspaces/$workspace/billing-dashboard', ADMIN_AND_VIEWER],
  ['GET /workspaces/$workspace/bills', ADMIN_AND_VIEWER],
  ['GET /workspaces/$workspace/bills/export', ADMIN_AND_VIEWER],
  ['GET /workspaces/$workspace/payout-account', ADMIN_AND_VIEWER],
  ['PUT /workspaces/$workspace/payout-account', ADMIN, { merchantReference: 'REYES-001' }],
  [
    'POST /properties/$property/utility-splits/preview',
    ADMIN,
    { ...utilitySplit, $requires: 'lease' }
  ],
  ['POST /properties/$property/utility-splits', ADMIN, { ...utilitySplit, $requires: 'lease' }],
  ['POST /bills/$bill/payments', TENANT, { method: 'qr' }],
  // The fake gateway accepts any webhook; the production gateway's signature has its own tests.
  ['POST /webhooks/payment', PUBLIC, { providerRef: '$payment.providerRef', status: 'failed' }],
  ['GET /me/payments', SIGNED_IN],
  ['GET /workspaces/$workspace/payments', ADMIN_AND_VIEWER],
  ['POST /payments/$surplusPayment/refund', ADMIN],
  ['GET /bills/$paidBill/acknowledgement', READ_LEASE],

  ['GET /me/lifestyle-profile', SIGNED_IN],
  ['PUT /me/lifestyle-profile', SIGNED_IN, DEFAULT_ANSWERS],
  ['GET /roommates/matches', NEEDS_PROFILE, { $requires: 'renterWithProfile' }],
  ['GET /roommates/matches/$roommate', NEEDS_PROFILE, { $requires: 'renterWithProfile' }],
  ['GET /roommates/requests', NEEDS_PROFILE, { $requires: 'renterWithProfile' }],
  [
    'POST /roommates/requests',
    NEEDS_PROFILE,
    { userId: '$roommate', $requires: 'renterWithProfile' }
  ],
  ['POST /roommates/requests/$receivedRequest/accept', RENTER],
  ['POST /roommates/requests/$receivedRequest/decline', RENTER],
  ['DELETE /roommates/requests/$sentRequest', RENTER],

  ['GET /communities', SIGNED_IN],
  ['GET /communities/$community', SIGNED_IN],
  ['POST /moderation/communities', MODERATOR, community],
  ['PUT /moderation/communities/$community', MODERATOR, community],
  ['PUT /communities/$community/membership', SIGNED_IN],
  ['DELETE /communities/$community/membership', SIGNED_IN],
  ['GET /communities/$community/feed', SIGNED_IN],
  [
    'POST /communities/$joinedCommunity/posts',
    { ...expectStatus(SIGNED_IN, 403), renter: 200 },
    { body: 'Hello' }
  ],
  ['DELETE /posts/$post', RENTER],
  ['GET /me/attachable-properties', SIGNED_IN],

  ['GET /me/blocks', SIGNED_IN],
  ['PUT /me/blocks/$stranger', SIGNED_IN],
  ['DELETE /me/blocks/$stranger', SIGNED_IN],
  ['POST /reports', SIGNED_IN, { subjectType: 'user', subjectId: '$stranger', reason: 'scam' }],
  [
    'POST /reports',
    { ...READ_CONVERSATION, owner: 400 },
    { subjectType: 'message', subjectId: '$message', reason: 'scam' }
  ],
  ['GET /moderation/reports', MODERATOR],
  ['POST /moderation/reports/$report/decision', MODERATOR, { action: 'dismiss' }],
  ['GET /moderation/suspensions', MODERATOR],
  ['DELETE /moderation/users/$suspendedUser/suspension', MODERATOR]
]
