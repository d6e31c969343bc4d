import { useEffect } from 'react'

import { CommonActions, getStateFromPath } from '@react-navigation/native'

import { useOptionalWorkspace } from '@/hooks/account/useCurrentUser'
import { dismissDialogs } from '@/lib/feedback'
import { navigationRef } from '@/lib/navigation/navigationRef'
import { usePendingLinkStore } from '@/lib/stores/pendingLink'

import { getLinkPaths } from './flows'

/** Navigates to the path that `openLink` stored, and ignores one that matches no screen. */
export function usePendingLink(): void {
  const hasWorkspace = useOptionalWorkspace() !== undefined
  const path = usePendingLinkStore((state) => state.path)

  useEffect(() => {
    if (!path) return
    // The navigator accepts actions only after the effects of its first render have run.
    const timer = setTimeout(() => {
      usePendingLinkStore.setState({ path: null })
      const route = getStateFromPath(path, { screens: getLinkPaths(hasWorkspace) })?.routes[0]
      if (!route) return
      dismissDialogs()
      navigationRef.dispatch(CommonActions.navigate(route.name, route.params))
    })
    return () => clearTimeout(timer)
  }, [path, hasWorkspace])
}
