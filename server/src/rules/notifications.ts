export const NOTIFICATION_CATEGORIES = [
  'messages',
  'inquiries',
  'leases',
  'billing',
  'roommates',
  'account'
] as const

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number]

/** The categories that have at least one emailed notification. */
export const EMAILED_CATEGORIES: readonly NotificationCategory[] = [
  'inquiries',
  'leases',
  'billing',
  'account'
]
