import { TAB_SCREENS } from '@/app/root/tabs'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { hideToast } from '@/lib/feedback'
import { navigationRef } from '@/lib/navigation/navigationRef'
import { useSessionStore, type Mode } from '@/lib/stores/session'

export type ScreenRequest = {
  name: string
  params?: object
  /** Its token must differ from the current one. Omit it for a signed-out screen. */
  session?: { token: string; user: Schema<'User'>; preferredMode: Mode }
}

/** Shows a screen or tab with an empty query cache, without reloading the page. Drafts are kept. */
export async function openScreen({ name, params, session }: ScreenRequest): Promise<void> {
  hideToast()
  queryClient.clear()
  // A new token remounts the navigator, which closes the screens that guard unsaved input too.
  useSessionStore.setState({ ...useSessionStore.getInitialState(), ...session }, true)
  await new Promise((resolve) => setTimeout(resolve))

  const routes =
    name in TAB_SCREENS
      ? [{ name: 'Tabs', params: { screen: name } }]
      : [{ name: session ? 'Tabs' : 'Welcome' }, { name, params }]
  navigationRef.resetRoot({ index: routes.length - 1, routes })
}
