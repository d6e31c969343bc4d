export const SEARCH_SORTS = ['newest', 'price_asc', 'price_desc'] as const

/** Without a move-in date, search returns the listings that are vacant within this many days. */
export const VACANCY_HORIZON_DAYS = 90
export const MAX_MARKER_COUNT = 300
export const MAX_RESULT_COUNT = 1000
export const MAX_CARD_BATCH_SIZE = 50

export type SearchSort = (typeof SEARCH_SORTS)[number]

/** Degrees. `west` exceeds `east` when the area crosses the antimeridian. */
export type Bounds = { north: number; south: number; east: number; west: number }
