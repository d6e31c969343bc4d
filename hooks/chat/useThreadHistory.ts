import { useEffect, useState } from 'react'

import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useIsScreenFocused } from '@/hooks/common/useIsScreenFocused'
import { callApi } from '@/lib/api/client'
import { PERSISTED_QUERY_AGE_MS } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import {
  cacheMessages,
  getCachedMessages,
  getMessagesKey,
  MESSAGES_PATH,
  trimCachedMessages
} from '@/lib/chat/cache'
import { fetchMessagesBefore, fetchMissedMessages, mergeMessages } from '@/lib/chat/history'

export type ThreadHistory = {
  /** The loaded messages, oldest first. */
  query: UseQueryResult<Schema<'Message'>[]>
  hasEarlierMessages: boolean
  hasEarlierLoadFailed: boolean
  loadEarlierMessages: () => void
}

export function useThreadHistory(conversationId: string): ThreadHistory {
  const fetchPage = (query: { afterSequence?: number; limit: number }) =>
    callApi('get', MESSAGES_PATH, { params: { id: conversationId }, query })

  const query = useQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: async () => {
      const missed = await fetchMissedMessages(getCachedMessages(conversationId), fetchPage)
      // The cache is read again, since the socket may have added to it during the request.
      return mergeMessages(getCachedMessages(conversationId), missed)
    },
    subscribed: useIsScreenFocused(),
    staleTime: 0,
    structuralSharing: false,
    gcTime: PERSISTED_QUERY_AGE_MS,
    meta: { isPersisted: true }
  })
  const [earlierLoadStatus, setEarlierLoadStatus] = useState<'idle' | 'loading' | 'failed'>('idle')
  useEffect(() => () => trimCachedMessages(conversationId), [conversationId])

  const firstSequence = query.data?.[0]?.sequence ?? 1

  async function loadEarlierMessages(): Promise<void> {
    if (firstSequence === 1 || earlierLoadStatus === 'loading') return
    setEarlierLoadStatus('loading')
    try {
      cacheMessages(conversationId, await fetchMessagesBefore(firstSequence, fetchPage))
      setEarlierLoadStatus('idle')
    } catch {
      setEarlierLoadStatus('failed')
    }
  }

  return {
    query,
    hasEarlierMessages: firstSequence > 1,
    hasEarlierLoadFailed: earlierLoadStatus === 'failed',
    loadEarlierMessages
  }
}
