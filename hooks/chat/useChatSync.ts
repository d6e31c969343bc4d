import { useEffect, useRef } from 'react'

import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import {
  cacheMessages,
  cacheReadPosition,
  refreshChat,
  refreshConversation,
  refreshInbox
} from '@/lib/chat/cache'
import { startOutboxSender } from '@/lib/chat/outboxSender'
import { useSocket } from '@/lib/socket/SocketContext'
import { useChatOutboxStore } from '@/lib/stores/chatOutbox'

import { useEagerReconnect } from './useEagerReconnect'

const INBOX_REFRESH_DELAY_MS = 400

/** Returns a function that refreshes the inbox once for a burst of events. */
function useInboxRefresh(): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])
  return () => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined
      refreshInbox()
    }, INBOX_REFRESH_DELAY_MS)
  }
}

/** Sends the outbox and applies chat events to the cache, for the whole session. */
export function useChatSync(): void {
  const socket = useSocket()
  const scheduleInboxRefresh = useInboxRefresh()
  useEagerReconnect()

  useEffect(
    () =>
      startOutboxSender({
        socket,
        store: useChatOutboxStore,
        onSent: (message) => cacheMessages(message.conversationId, [message]),
        // A refusal usually means that the conversation was closed or reassigned.
        onRefused: () => void invalidateQueries(['/conversations/{id}'])
      }),
    [socket]
  )

  useSocketEvent('connect', () => void refreshChat())
  useSocketEvent<Schema<'Message'>>('message:new', (message) => {
    cacheMessages(message.conversationId, [message])
    const isStaffReply = message.senderName !== null
    // A staff reply clears the conversation's flag.
    if (isStaffReply) refreshConversation(message.conversationId)
    scheduleInboxRefresh()
  })
  useSocketEvent<Schema<'ReadEvent'>>('read', (event) => {
    cacheReadPosition(event)
    scheduleInboxRefresh()
  })
  useSocketEvent<Schema<'ThreadFlaggedEvent'>>('thread:flagged', ({ conversationId }) => {
    refreshConversation(conversationId)
    scheduleInboxRefresh()
  })
}
