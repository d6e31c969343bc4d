import { defineErrors } from '../../http/errors.ts'

export const roommateErrors = defineErrors({
  budget_range_reversed: [400, "The minimum can't be above the maximum"],
  cleanliness_range: [400, 'Choose a level from 1 to 5'],
  gender_required: [400, 'Choose your gender to match with the same gender only'],
  lifestyle_profile_required: [409, 'Fill in your lifestyle profile first'],
  roommate_request_declined: [409, 'This person declined your request'],
  roommate_request_answered: [409, 'This request was already answered']
})
