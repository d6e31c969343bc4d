export const NOTIFICATION_CATEGORIES = [
  'messages',
  'inquiries',
  'leases',
  'billing',
  'roommates',
  'account'
] as const

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number]
