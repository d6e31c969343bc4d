import { useWrite, type Write } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { updateCachedItems } from '@/lib/api/listCache'
import { queryClient } from '@/lib/api/queryClient'

type SwitchState = { id: string; aiEnabled: boolean }

function updateCache({ id, aiEnabled }: SwitchState): void {
  const applyChange = <Item extends SwitchState>(item: Item): Item =>
    item.id === id ? { ...item, aiEnabled } : item

  queryClient.setQueriesData<SwitchState>(
    { queryKey: ['/properties/{id}', { params: { id } }] },
    (property) => property && applyChange(property)
  )
  updateCachedItems('/workspaces/{id}/assistant-properties', applyChange)
}

/** Moves the switch at once, and moves it back if the request fails. */
export function useSetAssistantEnabled(): Write<SwitchState, unknown> {
  return useWrite(
    ({ id, aiEnabled }) =>
      callApi('patch', '/properties/{id}', { params: { id }, body: { aiEnabled } }),
    {
      onStart: updateCache,
      onError: (_, { id, aiEnabled }) => updateCache({ id, aiEnabled: !aiEnabled })
    }
  )
}
