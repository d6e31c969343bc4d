import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'
import type { NotificationCategory } from '@/server/src/rules/notifications'

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  messages: { icon: 'chatbubbles-outline', tone: 'info' },
  inquiries: { icon: 'calendar-outline', tone: 'violet' },
  leases: { icon: 'document-text-outline', tone: 'success' },
  billing: { icon: 'wallet-outline', tone: 'warning' },
  roommates: { icon: 'people-outline', tone: 'info' },
  account: { icon: 'shield-checkmark-outline', tone: 'neutral' }
}
