import { defineErrors } from '../../http/errors.ts'

export const inquiryErrors = defineErrors({
  invalid_assignee: [400, 'Choose an admin or agent of this workspace'],
  id_verification_required: [403, 'Verify your ID to apply'],
  inquiry_blocked: [403, "You can't contact this listing's owner"],
  inquiry_own_listing: [409, 'This listing belongs to your own workspace'],
  inquiry_superseded: [409, 'This renter has a newer inquiry for this listing'],
  inquiry_notes_changed: [409, 'A teammate changed these notes while you were editing'],
  application_locked: [409, 'This application has been screened and can no longer be changed'],
  application_not_withdrawable: [409, 'This application can no longer be withdrawn'],
  stage_changed: [409, 'Someone has already moved this card'],
  stage_unchanged: [409, 'This card is already at that stage'],
  stage_skipped: [409, 'Only the next stage is allowed'],
  stage_backward: [409, 'Only an admin can move a card back'],
  stage_withdrawn: [409, 'The renter withdrew, so only they can start again'],
  stage_id_unverified: [409, "The applicant's ID must be verified before screening"],
  stage_lease_unsigned: [409, 'The tenant must sign a lease first']
})
