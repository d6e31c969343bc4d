import type { InfiniteData } from '@tanstack/react-query'

import { useWrite, type Write } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { queryClient } from '@/lib/api/queryClient'
import type { ApiResponse } from '@/lib/api/types'

const LIST_PATH = '/workspaces/{id}/assistant-properties'

type SwitchState = { id: string; aiEnabled: boolean }

function updateCache({ id, aiEnabled }: SwitchState): void {
  const applyChange = <Item extends SwitchState>(item: Item): Item =>
    item.id === id ? { ...item, aiEnabled } : item

  queryClient.setQueriesData<SwitchState>(
    { queryKey: ['/properties/{id}', { params: { id } }] },
    (property) => property && applyChange(property)
  )
  queryClient.setQueriesData<InfiniteData<ApiResponse<'get', typeof LIST_PATH>>>(
    { queryKey: [LIST_PATH] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(applyChange) }))
      }
  )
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
