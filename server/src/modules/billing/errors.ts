import { defineErrors } from '../../http/errors.ts'

export const billingErrors = defineErrors({
  bill_total_not_positive: [400, 'The total must be more than ₱0'],
  bill_total_too_large: [400, 'The total can be at most ₱10,000,000'],
  invalid_first_due_date: [400, "Choose one of the lease's due dates that has no bill yet"],
  invalid_merchant_reference: [400, 'Use only letters, digits and . _ : -'],
  invalid_utility_period: [400, 'The period must end on or after its start, within a year'],
  meter_reading_not_higher: [400, 'The current reading must be above the previous one'],
  meter_or_total_required: [400, 'Enter either meter readings or a total'],
  bill_already_paid: [409, 'This bill is already paid'],
  bill_is_void: [409, 'This bill was voided'],
  bill_payment_pending: [409, 'A payment for this bill is in progress'],
  bill_not_editable: [409, 'This bill can no longer be edited. Void it and issue a new one'],
  billing_lease_unsigned: [409, 'The tenant has not signed this lease'],
  no_due_date_left: [409, 'This lease has no due date left to bill'],
  move_in_already_billed: [409, 'A renewal or a lease with rent bills takes no move-in bill'],
  no_tenants_in_period: [409, 'No tenant lived in this listing during that period'],
  utility_already_billed: [409, 'This utility is already billed for that period']
})
