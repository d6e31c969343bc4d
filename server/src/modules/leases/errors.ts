import { defineErrors } from '../../http/errors.ts'

export const leaseErrors = defineErrors({
  lease_ends_before_start: [400, 'The end date cannot be before the start date'],
  lease_end_not_earlier: [400, 'Choose a date before the current end date'],
  lease_due_day_range: [400, 'Choose a day from 1 to 28'],
  lease_signature_mismatch: [400, 'Type your name as it appears on the lease'],
  lease_file_invalid: [400, 'Choose a PDF file'],
  lease_file_too_large: [413, 'The PDF is larger than 10 MB'],
  lease_no_vacancy: [409, 'Every bed in this listing is taken on some of those dates'],
  lease_duplicate: [409, 'This tenant already has a lease here for those dates'],
  lease_inquiry_not_approved: [409, 'Approve the application before issuing a lease'],
  lease_already_issued: [409, 'This application already has a lease'],
  lease_already_signed: [409, 'This lease is already signed'],
  lease_already_renewed: [409, 'This lease already has a renewal'],
  lease_already_started: [409, 'This lease has started, so end it early instead'],
  lease_not_active: [409, 'This lease is not active'],
  lease_not_signable: [409, 'This lease was cancelled or its signing period is over'],
  lease_tenant_unavailable: [409, "This tenant's account is no longer active"],
  tenant_invitation_used: [409, 'This invitation was already used'],
  tenant_invitation_expired: [409, 'This invitation has expired'],
  tenant_invitation_revoked: [409, 'This invitation was cancelled by the landlord'],
  tenant_invitation_own: [409, 'You manage this listing. Send the link to your tenant']
})
