import { useApiQuery } from '@/hooks/common/useApiQuery'

export function useUnreadNotificationCount(): number {
  return useApiQuery('/me/notifications/unread-count', {}).data?.unreadCount ?? 0
}
