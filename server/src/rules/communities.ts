export const COMMUNITY_KINDS = ['area', 'school'] as const
export const FEED_FILTERS = ['all', 'posts', 'listings'] as const

export type CommunityKind = (typeof COMMUNITY_KINDS)[number]
export type FeedFilter = (typeof FEED_FILTERS)[number]

export const MAX_COMMUNITY_NAME_LENGTH = 80
export const MAX_COMMUNITY_DESCRIPTION_LENGTH = 200
export const MAX_POST_LENGTH = 1000
