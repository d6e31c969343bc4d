import { defineErrors } from '../../http/errors.ts'

export const communityErrors = defineErrors({
  community_membership_required: [403, 'Join this community to post in it'],
  community_name_taken: [409, 'This city already has a community with this name'],
  post_property_unavailable: [409, 'This listing is no longer published']
})
