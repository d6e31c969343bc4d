import { defineErrors } from '../../http/errors.ts'

export const paymentErrors = defineErrors({
  invalid_webhook_signature: [401, 'The webhook signature is missing, wrong or stale'],
  online_payment_not_set_up: [409, 'Online payment is not set up for this landlord'],
  payee_unavailable: [409, 'This landlord cannot receive online payments right now'],
  bill_not_paid: [409, 'This bill has not been paid online'],
  refund_not_required: [409, 'This payment needs no refund'],
  payment_gateway_unavailable: [503, 'The payment service did not answer. You were not charged']
})
