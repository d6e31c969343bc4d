import { useWrite, type Write } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { queryClient } from '@/lib/api/queryClient'
import type { ApiResponse } from '@/lib/api/types'
import type { NotificationCategory } from '@/server/src/rules/notifications'

const PREFERENCES_PATH = '/me/notification-preferences'

type PreferenceChange = {
  category: NotificationCategory
  channel: 'isPushEnabled' | 'isEmailEnabled'
  isEnabled: boolean
}

function updateCache({ category, channel, isEnabled }: PreferenceChange): void {
  queryClient.setQueriesData<ApiResponse<'get', typeof PREFERENCES_PATH>>(
    { queryKey: [PREFERENCES_PATH] },
    (page) =>
      page && {
        ...page,
        items: page.items.map((item) =>
          item.category === category ? { ...item, [channel]: isEnabled } : item
        )
      }
  )
}

/** Moves the switch at once, and moves it back if the request fails. */
export function useSetPreference(): Write<PreferenceChange, unknown> {
  return useWrite(
    ({ category, channel, isEnabled }) =>
      callApi('patch', '/me/notification-preferences/{category}', {
        params: { category },
        body: { [channel]: isEnabled }
      }),
    {
      onStart: updateCache,
      onError: (_, change) => updateCache({ ...change, isEnabled: !change.isEnabled })
    }
  )
}
