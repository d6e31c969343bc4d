import { defineErrors } from '../../http/errors.ts'
import { MAX_SLOT_LEAD_DAYS } from '../../rules/viewings.ts'

export const viewingErrors = defineErrors({
  slot_in_past: [400, 'Choose a time that is still ahead'],
  slot_too_far_ahead: [400, `Choose a date within the next ${MAX_SLOT_LEAD_DAYS} days`],
  slot_shared: [403, "Only an admin can cancel a slot that a teammate's renter has booked"],
  slot_exists: [409, 'This listing already has a slot at that time'],
  slot_full: [409, 'Slot full'],
  slot_started: [409, 'This viewing has already started']
})
