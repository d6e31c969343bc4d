import { defineErrors } from '../../http/errors.ts'

export const accountErrors = defineErrors({
  invalid_identifier: [400, 'Enter a valid email or Philippine mobile number'],
  invalid_email: [400, 'Enter a valid email'],
  password_length: [400, 'Use 8 to 128 characters'],
  recovery_email_required: [400, 'Add an email so that we can send you reset codes'],
  invalid_reset_code: [400, 'That code is wrong or has expired'],
  wrong_password: [400, "That password isn't right"],
  invalid_credentials: [401, "That email, number or password isn't right"],
  account_suspended: [403, 'This account is suspended'],
  identifier_taken: [409, 'An account already uses this email or number'],
  deletion_pending: [409, 'This account is scheduled for deletion']
})
