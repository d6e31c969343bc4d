import { callApi } from '@/lib/api/client'
import { persistOptions, queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { resetUserStores } from '@/lib/stores/persistence'
import { useSessionStore } from '@/lib/stores/session'

type SessionActions = {
  startSession: (session: Schema<'Session'>) => Promise<void>
  /** Removes the session and everything of the user's from the phone. */
  endSession: () => Promise<void>
  signOut: () => Promise<void>
}

export function useSessionActions(): SessionActions {
  const { files, notifications } = useDevice()

  async function endSession(): Promise<void> {
    useSessionStore.setState(useSessionStore.getInitialState(), true)
    resetUserStores()
    queryClient.clear()
    await Promise.allSettled([
      persistOptions.persister.removeClient(),
      files.deleteAll(),
      notifications.cancelAll()
    ])
  }

  async function startSession({ token, user }: Schema<'Session'>): Promise<void> {
    if (useSessionStore.getState().user?.id !== user.id) await endSession()
    useSessionStore.setState({ token, user })
  }

  function signOut(): Promise<void> {
    // Works offline too: once the phone forgets the token, nobody holds it.
    callApi('post', '/auth/sign-out', {}).catch(() => {})
    return endSession()
  }

  return { startSession, endSession, signOut }
}
