import { defineErrors } from '../../http/errors.ts'

export const chatErrors = defineErrors({
  conversation_closed: [403, 'Messages can no longer be sent in this conversation'],
  own_listing_conversation: [409, 'You cannot message your own listing']
})
