import { AppState } from 'react-native'

import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'

/** Feeds the phone's network and foreground state to TanStack Query. Call once at start-up. */
export function trackConnectivity(apiUrl: string): void {
  NetInfo.configure({
    // The default URL is a third party's.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async ({ status }) => status === 200
  })
  // `isConnected` is null until the first reading, which does not mean offline.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false))
  )
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') void NetInfo.refresh()
  })
}
