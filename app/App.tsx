import '@/global.css'

import { useEffect, useState, type ComponentType } from 'react'

import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium'
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold'
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import { loadAsync as loadFonts } from 'expo-font'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'

import { httpClient } from '@/lib/api/client'
import { persistOptions, queryClient } from '@/lib/api/queryClient'
import { trackConnectivity } from '@/lib/connectivity'
import type { DeviceServices } from '@/lib/device/DeviceServices'
import { openLink } from '@/lib/stores/pendingLink'
import { hydrateStores } from '@/lib/stores/persistence'

import { AppProviders } from './root/AppProviders'
import { RootNavigator } from './root/RootNavigator'

type AppOptions = { apiUrl: string; device: DeviceServices }

/** Loads fonts and stored state, so that the first frame already shows cached content. */
async function loadStartupResources(): Promise<void> {
  const [, cacheRestoration] = persistQueryClient({ queryClient, ...persistOptions })
  await Promise.allSettled([
    cacheRestoration,
    hydrateStores(),
    loadFonts({
      PlusJakartaSans_500Medium,
      PlusJakartaSans_700Bold,
      PlusJakartaSans_800ExtraBold,
      ...Ionicons.font
    })
  ])
}

export function createApp({ apiUrl, device }: AppOptions): ComponentType {
  httpClient.defaults.baseURL = apiUrl
  trackConnectivity(apiUrl)
  void preventAutoHideAsync()
  const startup = loadStartupResources()

  return function App() {
    const [isReady, setIsReady] = useState(false)

    useEffect(() => {
      void startup.then(() => setIsReady(true))
    }, [])

    useEffect(() => {
      if (!isReady) return
      hideSplashScreen()
      const unsubscribeFromLinks = device.subscribeToLinks(openLink)
      const unsubscribeFromPresses = device.notifications.subscribeToPresses(openLink)
      return () => {
        unsubscribeFromLinks()
        unsubscribeFromPresses()
      }
    }, [isReady])

    if (!isReady) return null
    return (
      <AppProviders device={device}>
        <RootNavigator apiUrl={apiUrl} />
      </AppProviders>
    )
  }
}
