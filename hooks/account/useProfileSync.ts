import { useEffect } from 'react'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useSessionStore } from '@/lib/stores/session'

/** Keeps the stored user equal to the server's. */
export function useProfileSync(): void {
  const { data: user } = useApiQuery('/me', {}, { isPersisted: false })

  useEffect(() => {
    if (user && useSessionStore.getState().token) useSessionStore.setState({ user })
  }, [user])
}
