import { useApiList, type ListQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

export function useApplications(isOpen: boolean): ListQuery<Schema<'ApplicationCard'>> {
  return useApiList('/me/applications', { query: { isOpen } })
}
