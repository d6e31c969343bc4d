import { useEffect } from 'react'

import { useTranslation } from 'react-i18next'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import { callApi } from '@/lib/api/client'
import { invalidateQueries } from '@/lib/api/queryClient'
import { useSessionStore } from '@/lib/stores/session'
import type { Language } from '@/server/src/rules/accounts'

/** Keeps the stored user equal to the server's, and the server's language equal to the app's. */
export function useProfileSync(): void {
  const { data: user, dataUpdatedAt } = useApiQuery('/me', {}, { isPersisted: false })
  const language = useTranslation().i18n.language as Language

  useEffect(() => {
    if (user && useSessionStore.getState().token) useSessionStore.setState({ user })
  }, [user])

  useEffect(() => {
    if (!user || user.language === language) return
    // A failure is retried at the next refetch, which changes `dataUpdatedAt`.
    callApi('patch', '/me', { body: { language } }).then(
      () => invalidateQueries(['/me']),
      () => {}
    )
  }, [user, language, dataUpdatedAt])
}
