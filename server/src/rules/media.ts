export const MEDIA_PURPOSES = ['property', 'avatar', 'id_document'] as const

export type MediaPurpose = (typeof MEDIA_PURPOSES)[number]

/** The longer side of a stored image. */
export const MAX_IMAGE_SIDE_PX = 1600

/** An upload that nothing refers to is deleted after this many days. */
export const UNATTACHED_MEDIA_LIFETIME_DAYS = 7
