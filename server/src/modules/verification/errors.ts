import { defineErrors } from '../../http/errors.ts'

export const verificationErrors = defineErrors({
  id_photos_identical: [400, 'Use a different photo for your selfie'],
  reject_reason_required: [400, 'Say why, so that they can fix it'],
  own_submission: [403, 'Another moderator must review your own submission'],
  id_already_verified: [409, 'Your ID is already verified'],
  already_reviewed: [409, 'This is no longer waiting for review']
})
