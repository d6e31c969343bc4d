import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

type DraftPath =
  '/properties/{id}/lease-draft' | '/inquiries/{id}/lease-draft' | '/leases/{id}/renewal-draft'

type DraftQuery = Omit<ReturnType<typeof useApiQuery<DraftPath>>, 'data'> & {
  data: Schema<'LeaseDraft'> | undefined
}

/** A form reads its initial values once, so stale terms are withheld while fresh ones load. */
export function useLeaseDraft(path: DraftPath, id: string): DraftQuery {
  const query = useApiQuery(path, { params: { id } }, { isPersisted: false })
  const isReloading = query.isFetching && !query.isFetchedAfterMount
  return { ...query, data: isReloading ? undefined : query.data }
}
