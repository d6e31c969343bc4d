export const SIGN_UP_ROLES = ['renter', 'landlord'] as const
export const USER_ROLES = [...SIGN_UP_ROLES, 'moderator'] as const
export const ID_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const
export const LANGUAGES = ['en', 'fil'] as const

export type UserRole = (typeof USER_ROLES)[number]
export type IdStatus = (typeof ID_STATUSES)[number]
export type Language = (typeof LANGUAGES)[number]

export const MAX_NAME_LENGTH = 100
export const MIN_PASSWORD_LENGTH = 8
export const MAX_PASSWORD_LENGTH = 128
export const RESET_CODE_LENGTH = 6
export const RESET_CODE_MINUTES = 10
export const ERASURE_DELAY_DAYS = 14
