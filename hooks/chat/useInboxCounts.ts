import { useMode, useOptionalWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

/** Returns the workspace whose inbox is shown, or undefined for the user's own. */
export function useInboxWorkspaceId(): string | undefined {
  const workspace = useOptionalWorkspace()
  return useMode() === 'managing' ? workspace?.id : undefined
}

export function useInboxCounts(): Schema<'InboxCounts'> {
  const { data } = useApiQuery('/inbox/counts', { query: { workspaceId: useInboxWorkspaceId() } })
  return data ?? { unreadCount: 0, flaggedCount: 0 }
}
