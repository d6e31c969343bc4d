import { useInboxCounts } from './useInboxCounts'

export function useInboxBadgeCount(): number {
  return useInboxCounts().unreadCount
}
