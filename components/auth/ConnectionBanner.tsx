import type { ReactElement } from 'react'

import { RetryBanner } from '@/components/common/RetryBanner'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { getErrorCode } from '@/lib/api/errors'

/**
 * The offline banner for a form that loads nothing. It probes the server with a public query, which
 * every submission invalidates.
 */
export function ConnectionBanner(): ReactElement {
  const { error, isFetching, refetch } = useApiQuery('/operator', {})
  const connectionError = error && getErrorCode(error) === 'offline' ? error : null
  return <RetryBanner query={{ error: connectionError, isFetching, refetch, dataUpdatedAt: 0 }} />
}
