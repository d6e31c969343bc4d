import { useEffect } from 'react'

import { getStateFromPath } from '@react-navigation/native'

import { useOptionalWorkspace } from '@/hooks/account/useCurrentUser'
import { useProfileSync } from '@/hooks/account/useProfileSync'
import { useReminderSync } from '@/hooks/billing/useReminderSync'
import { useChatSync } from '@/hooks/chat/useChatSync'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import { usePushDisplay } from '@/hooks/notifications/usePushDisplay'
import { invalidateQueries } from '@/lib/api/queryClient'
import { usePendingLinkStore } from '@/lib/stores/pendingLink'

import { getLinkPaths } from './flows'

function usePendingLink(): void {
  const navigation = useAppNavigation()
  const hasWorkspace = useOptionalWorkspace() !== undefined
  const path = usePendingLinkStore((state) => state.path)

  useEffect(() => {
    if (!path) return
    // The navigator accepts actions only after the effects of its first render have run.
    const timer = setTimeout(() => {
      usePendingLinkStore.setState({ path: null })
      const route = getStateFromPath(path, { screens: getLinkPaths(hasWorkspace) })?.routes[0]
      if (route)
        navigation.dispatch({
          type: 'NAVIGATE',
          payload: { name: route.name, params: route.params }
        })
    })
    return () => clearTimeout(timer)
  }, [path, navigation, hasWorkspace])
}

/** Work that continues on every screen of a signed-in session. */
export function SessionEffects(): null {
  useProfileSync()
  usePendingLink()
  useChatSync()
  usePushDisplay()
  useReminderSync()
  useSocketEvent('data:changed', () => void invalidateQueries())
  return null
}
