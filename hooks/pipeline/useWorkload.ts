import type { UseQueryResult } from '@tanstack/react-query'

import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

type Workload = {
  query: UseQueryResult<Schema<'Workload'>>
  /** False for a landlord who works alone, and for an agent, who sees only their own inquiries. */
  hasTeam: boolean
}

export function useWorkload(workspaceId: string): Workload {
  const isEnabled = usePermission('readAll', workspaceId)
  const query = useApiQuery(
    '/workspaces/{id}/workload',
    { params: { id: workspaceId } },
    { isEnabled }
  )
  return { query, hasTeam: isEnabled && (query.data?.assignees.length ?? 0) > 1 }
}
