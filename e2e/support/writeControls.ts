import type { Method, PathFor } from '../../lib/api/types.ts'
import type { LocaleKey, Login, Sample, ScreenName, TranslateKey } from './screens.ts'

type WriteMethod = Exclude<Method, 'get'>
type Operation = { [M in WriteMethod]: `${M} ${PathFor<M>}` }[WriteMethod]

// Signing out works offline, and the app does not call the webhook.
type GuardedOperation = Exclude<Operation, 'post /auth/sign-out' | 'post /webhooks/payment'>

/** A control to press, a field to fill, a date or time to pick, or a control that picks a photo. */
export type Step =
  string | RegExp | { field: string; text: string } | { date: string } | { photoFrom: string }

export type Control = {
  screen: ScreenName
  /** With `params`, overrides the screen's entry in `getScreens`. */
  login?: Login
  params?: object
  steps: Step[]
}

/** Records that only a write control needs. */
export type WriteSample = Sample & {
  draftListingId: string
  refundBillId: string
  appliedInquiryId: string
  tomorrow: string
}

const PASSWORD = 'correct horse battery'

/**
 * Returns, for each write, a control that sends it. The last step is the one that writes. A write
 * operation of the API without an entry fails `tsc`.
 */
export function getWriteControls(
  sample: WriteSample,
  t: TranslateKey
): Record<GuardedOperation | 'message:send', Control> {
  const fill = (key: LocaleKey, text: string, values?: object): Step => ({
    field: t(key, values),
    text
  })
  const pressTwice = (key: LocaleKey): Step[] => [t(key), t(key)]
  const save = t('actions.save')
  const more = t('actions.more')
  const identifier = fill('identifier', 'lia@example.com')
  const currentPassword = fill('account:password.current', PASSWORD)
  const newPassword = fill('auth:newPassword', PASSWORD)
  const invitationMenu = [t('leases:tenants.lists.invited'), more]
  const manageLease = t('leases:lease.manage')
  const utilityBill = [
    t('billing:utility.names.water'),
    t('billing:bill.listing'),
    sample.listing.name,
    t('billing:utility.byTotal'),
    fill('billing:utility.totalAmount', '3000'),
    t('billing:utility.review')
  ]
  const draftListing = { propertyId: sample.draftListingId }

  return {
    'post /auth/sign-up': {
      screen: 'SignUp',
      steps: [
        fill('auth:signUp.name', 'Lia Cruz'),
        identifier,
        fill('auth:password', PASSWORD),
        t('auth:signUp.submit')
      ]
    },
    'post /auth/sign-in': {
      screen: 'SignIn',
      steps: [identifier, fill('auth:password', PASSWORD), t('auth:signIn.submit')]
    },
    'post /auth/reset': { screen: 'RequestReset', steps: [identifier, t('auth:reset.sendCode')] },
    'post /auth/reset/confirm': {
      screen: 'ConfirmReset',
      steps: [fill('auth:reset.code', '123456'), newPassword, t('auth:reset.submit')]
    },

    'patch /me': { screen: 'EditProfile', steps: [save] },
    'post /media': {
      screen: 'EditProfile',
      steps: [t('account:profile.changePhoto'), { photoFrom: t('account:profile.choosePhoto') }]
    },
    'put /me/identifier': { screen: 'ChangeIdentifier', steps: [currentPassword, save] },
    'put /me/password': { screen: 'ChangePassword', steps: [currentPassword, newPassword, save] },
    'post /me/roles': {
      screen: 'Settings',
      steps: [t('account:addRole.landlord.title'), t('account:addRole.confirm')]
    },
    'post /me/deletion': {
      screen: 'DeleteAccount',
      steps: [currentPassword, ...pressTwice('account:deletion.submit')]
    },
    'post /me/notifications/read': {
      screen: 'Notifications',
      steps: [t('notifications:markAllRead')]
    },
    'patch /me/notification-preferences/{category}': {
      screen: 'NotificationPreferences',
      steps: [t('notifications:preferences.push')]
    },
    'post /id-submissions': {
      screen: 'IdVerification',
      steps: [
        { photoFrom: t('verification:front.take') },
        { photoFrom: t('verification:selfie.take') },
        t('verification:confirm.submit')
      ]
    },

    'post /workspaces': {
      screen: 'Workspace',
      steps: [
        t('workspace:switch'),
        t('workspace:create'),
        fill('workspace:name', 'Lim Lofts'),
        save
      ]
    },
    'patch /workspaces/{id}': { screen: 'Workspace', steps: [t('workspace:rename'), save] },
    'patch /workspaces/{id}/members/{userId}': {
      screen: 'Workspace',
      steps: ['Ramon', t('workspace:roles.viewer.name')]
    },
    'delete /workspaces/{id}/members/{userId}': {
      screen: 'Workspace',
      steps: ['Ramon', ...pressTwice('workspace:remove.action')]
    },
    'put /workspaces/{id}/owner': {
      screen: 'Workspace',
      steps: ['Ramon', ...pressTwice('workspace:transfer.action')]
    },
    'delete /workspaces/{id}/membership': {
      screen: 'Workspace',
      login: 'agent',
      steps: pressTwice('workspace:leave.action')
    },
    'post /workspaces/{id}/member-invitations': {
      screen: 'InviteMember',
      steps: [identifier, t('workspace:invite.submit')]
    },
    'delete /workspaces/{id}/member-invitations/{invitationId}': {
      screen: 'Workspace',
      steps: pressTwice('workspace:revoke.action')
    },
    'post /member-invitations/accept': {
      screen: 'MemberInvitation',
      steps: [t('workspace:invitation.accept')]
    },

    'post /workspaces/{id}/properties': {
      screen: 'ListingEditor',
      params: {},
      steps: [
        ...(['location', 'photos', 'price', 'details'] as const).map((step) =>
          t(`listings:editor.steps.${step}.next`)
        ),
        t('listings:editor.saveDraft')
      ]
    },
    'patch /properties/{id}': {
      screen: 'ListingEditor',
      steps: [t('listings:editor.saveChanges')]
    },
    'delete /properties/{id}': {
      screen: 'ManageListing',
      params: draftListing,
      steps: [more, ...pressTwice('listings:actions.delete')]
    },
    'post /properties/{id}/publish': {
      screen: 'ManageListing',
      params: draftListing,
      steps: [t('listings:actions.publish')]
    },
    'post /properties/{id}/pause': {
      screen: 'ManageListing',
      steps: [t('listings:actions.pause')]
    },
    'post /properties/{id}/duplicate': {
      screen: 'ManageListing',
      steps: [more, t('listings:actions.duplicate')]
    },
    'put /me/saved-properties/{id}': { screen: 'ListingDetail', steps: [t('explore:saved.save')] },
    'delete /me/saved-properties/{id}': {
      screen: 'SavedListings',
      steps: [t('explore:saved.remove')]
    },

    'post /properties/{id}/applications': {
      screen: 'Apply',
      steps: [
        t('pipeline:answers.moveInDate'),
        { date: sample.tomorrow },
        t('pipeline:apply.submit')
      ]
    },
    'post /applications/{id}/withdrawal': {
      screen: 'Application',
      steps: pressTwice('pipeline:application.withdraw')
    },
    'post /inquiries/{id}/stage': {
      screen: 'Inquiry',
      params: { inquiryId: sample.appliedInquiryId },
      steps: [t('pipeline:move.to', { stage: t('pipeline:stages.screened') })]
    },
    'put /inquiries/{id}/notes': { screen: 'Inquiry', steps: [t('actions.edit'), save] },
    'put /inquiries/{id}/assignee': {
      screen: 'Inquiry',
      steps: [t('pipeline:assignee.title'), 'Ramon']
    },
    'post /properties/{id}/viewing-slots': {
      screen: 'NewViewingSlot',
      steps: [
        t('pipeline:newSlot.date'),
        { date: sample.tomorrow },
        t('pipeline:newSlot.time'),
        { date: '10:00' },
        t('pipeline:newSlot.submit', { count: 1 })
      ]
    },
    'delete /viewing-slots/{id}': {
      screen: 'ViewingSlots',
      steps: [t('pipeline:slots.cancelAt', { time: '' }), t('pipeline:slots.cancel')]
    },
    'post /viewing-slots/{id}/bookings': {
      screen: 'ListingDetail',
      login: 'newRenter',
      steps: [t('explore:detail.bookViewing'), /\d:\d\d/, t('pipeline:booking.book', { time: '' })]
    },
    'delete /viewing-bookings/{id}': {
      screen: 'Application',
      steps: [t('pipeline:viewing.cancel'), t('pipeline:viewing.confirmCancel')]
    },

    'patch /leases/{id}': {
      screen: 'Lease',
      steps: [manageLease, t('leases:unitLabel.action'), save]
    },
    'post /leases/{id}/signature': {
      screen: 'SignLease',
      steps: [
        t('leases:signing.continue'),
        fill('leases:signing.fullName', 'Enzo'),
        t('leases:signing.submit')
      ]
    },
    'post /leases/{id}/cancellation': {
      screen: 'Lease',
      params: { leaseId: sample.unsignedLeaseId },
      steps: [manageLease, ...pressTwice('leases:cancel.action')]
    },
    'post /leases/{id}/early-end': {
      screen: 'Lease',
      steps: [manageLease, t('leases:earlyEnd.title'), t('leases:earlyEnd.action')]
    },
    'post /inquiries/{id}/lease': {
      screen: 'IssueLease',
      steps: [t('leases:editor.submit.application')]
    },
    'post /leases/{id}/renewal': {
      screen: 'RenewLease',
      steps: [t('leases:editor.submit.renewal')]
    },
    'post /workspaces/{id}/lease-files': {
      screen: 'RenewLease',
      steps: [t('leases:editor.attachFile')]
    },
    'post /properties/{id}/tenant-invitations': {
      screen: 'InviteTenant',
      steps: [identifier, t('leases:editor.submit.invitation')]
    },
    'post /tenant-invitations/{id}/resend': {
      screen: 'Tenants',
      steps: [...invitationMenu, t('leases:invitations.resend')]
    },
    'post /tenant-invitations/{id}/links': {
      screen: 'Tenants',
      steps: [...invitationMenu, t('leases:invitations.share')]
    },
    'delete /tenant-invitations/{id}': {
      screen: 'Tenants',
      steps: [...invitationMenu, ...pressTwice('leases:invitations.revoke')]
    },
    'post /tenant-invitations/accept': {
      screen: 'TenantInvitation',
      steps: [t('leases:offer.accept')]
    },

    'post /properties/{id}/conversations': {
      screen: 'ListingDetail',
      steps: [t('explore:detail.ask')]
    },
    'post /inquiries/{id}/conversation': { screen: 'Application', steps: [t('pipeline:message')] },
    'post /leases/{id}/conversation': { screen: 'Lease', steps: [t('leases:contact.message')] },
    'message:send': {
      screen: 'Thread',
      steps: [fill('chat:composer.label', 'Hello'), t('chat:composer.send')]
    },

    'post /properties/{id}/assistant-previews': {
      screen: 'Faqs',
      steps: [fill('assistant:preview.label', 'Any curfew?'), t('assistant:preview.ask')]
    },
    'post /workspaces/{id}/faqs': {
      screen: 'FaqEditor',
      steps: [
        fill('assistant:faqEditor.question', 'Pets?'),
        fill('assistant:faqEditor.answer', 'No.'),
        save
      ]
    },
    'patch /faqs/{id}': { screen: 'Faqs', steps: ['curfew', save] },
    'delete /faqs/{id}': { screen: 'Faqs', steps: ['curfew', ...pressTwice('actions.delete')] },
    'post /workspaces/{id}/templates': {
      screen: 'TemplateEditor',
      steps: [
        fill('assistant:templateEditor.title', 'Hi'),
        fill('assistant:templateEditor.body', 'Hello!'),
        save
      ]
    },
    'patch /templates/{id}': { screen: 'Templates', steps: ['Directions', save] },
    'delete /templates/{id}': {
      screen: 'Templates',
      steps: ['Directions', ...pressTwice('actions.delete')]
    },
    'put /workspaces/{id}/office-hours': { screen: 'OfficeHours', steps: [save] },

    'post /leases/{id}/bills': {
      screen: 'NewStatement',
      steps: [
        fill('billing:items.label', 'Water', { number: 1 }),
        fill('billing:items.amount', '150', { number: 1 }),
        t('billing:statement.send')
      ]
    },
    'patch /bills/{id}': { screen: 'EditBill', steps: [save] },
    'post /bills/{id}/void': {
      screen: 'Bill',
      login: 'landlord',
      steps: [t('billing:close.settled_outside.action'), t('billing:close.settled_outside.confirm')]
    },
    'put /leases/{id}/billing-schedule': { screen: 'BillingSchedule', steps: [save] },
    'delete /leases/{id}/billing-schedule': {
      screen: 'BillingSchedule',
      steps: pressTwice('billing:schedule.stop')
    },
    'put /workspaces/{id}/payout-account': { screen: 'PayoutSettings', steps: [save] },
    'post /properties/{id}/utility-splits/preview': { screen: 'UtilitySplit', steps: utilityBill },
    'post /properties/{id}/utility-splits': {
      screen: 'UtilitySplit',
      steps: [...utilityBill, /^Send/]
    },
    'post /bills/{id}/payments': {
      screen: 'Pay',
      steps: [t('billing:methods.wallet'), t('billing:pay.openWallet')]
    },
    'post /payments/{id}/refund': {
      screen: 'Bill',
      login: 'landlord',
      params: { billId: sample.refundBillId },
      steps: pressTwice('billing:refund.record')
    },

    'put /me/lifestyle-profile': {
      screen: 'LifestyleEditor',
      steps: [
        ...pressTwice('actions.continue'),
        t('actions.continue'),
        t('roommates:editor.submit')
      ]
    },
    'post /roommates/requests': {
      screen: 'RoommateProfile',
      steps: [t('roommates:connection.connect')]
    },
    'post /roommates/requests/{id}/accept': {
      screen: 'RoommateRequests',
      steps: [t('roommates:connection.accept')]
    },
    'post /roommates/requests/{id}/decline': {
      screen: 'RoommateRequests',
      steps: pressTwice('roommates:connection.decline.confirm')
    },
    'delete /roommates/requests/{id}': {
      screen: 'RoommateRequests',
      steps: [
        /^Sent/,
        t('roommates:connection.requested'),
        t('roommates:connection.cancel.confirm')
      ]
    },
    'put /communities/{id}/membership': { screen: 'Communities', steps: [t('communities:join')] },
    'delete /communities/{id}/membership': {
      screen: 'Community',
      steps: [t('communities:joined'), t('communities:leave.confirm')]
    },
    'post /communities/{id}/posts': {
      screen: 'ComposePost',
      steps: [fill('communities:post.own', 'Hello'), t('communities:compose.submit')]
    },
    'delete /posts/{id}': {
      screen: 'Community',
      login: 'landlord',
      steps: [
        t('communities:post.options', { name: 'Cora' }),
        ...pressTwice('communities:post.delete')
      ]
    },
    'put /me/blocks/{id}': {
      screen: 'RoommateProfile',
      steps: [more, t('safety:block.action', { name: sample.match.name })]
    },
    'delete /me/blocks/{id}': {
      screen: 'BlockedUsers',
      steps: pressTwice('safety:blocked.unblock')
    },
    'post /reports': {
      screen: 'Report',
      steps: [t('safety:reasons.scam'), t('safety:report.submit')]
    },

    'post /moderation/id-submissions/{id}/decision': {
      screen: 'IdReview',
      steps: [t('verification:decision.approve')]
    },
    'post /moderation/properties/{id}/decision': {
      screen: 'ListingReview',
      steps: [t('verification:decision.approve')]
    },
    'post /moderation/reports/{id}/decision': {
      screen: 'ReportQueue',
      steps: pressTwice('safety:queue.actions.dismiss')
    },
    'delete /moderation/users/{id}/suspension': {
      screen: 'ReportQueue',
      steps: [
        t('safety:queue.suspended'),
        t('safety:suspensions.lift'),
        t('safety:suspensions.liftConfirm')
      ]
    },
    'post /moderation/communities': {
      screen: 'CreateCommunity',
      steps: [
        fill('communities:editor.name', 'Poblacion'),
        t('communities:editor.city'),
        'Manila',
        t('communities:editor.create')
      ]
    },
    'put /moderation/communities/{id}': { screen: 'EditCommunity', steps: [save] }
  }
}
