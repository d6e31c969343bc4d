import { useEffect } from 'react'

import { useIsScreenVisible } from '@/hooks/notifications/useIsScreenVisible'
import type { Schema } from '@/lib/api/types'
import { getLastContiguousSequence } from '@/lib/chat/history'
import { useSocket } from '@/lib/socket/SocketContext'

import { useIsSocketConnected } from './useIsSocketConnected'

/** While the thread is on screen, stays in its room and marks incoming messages as read. */
export function useThreadPresence(
  conversation: Schema<'Conversation'>,
  messages: Schema<'Message'>[]
): void {
  const socket = useSocket()
  const isConnected = useIsSocketConnected()
  const isPresent = useIsScreenVisible() && isConnected
  const { id: conversationId, side, readSequence, sendRestriction } = conversation

  useEffect(() => {
    if (!isPresent) return
    socket.emit('conversation:join', { conversationId })
    return () => {
      if (socket.connected) socket.emit('conversation:leave', { conversationId })
    }
  }, [socket, conversationId, isPresent])

  const lastSequence = getLastContiguousSequence(messages)
  const lastIncoming = messages.findLast(
    (message) => message.side !== side && message.sequence <= lastSequence
  )
  const sequence = lastIncoming?.sequence ?? 0
  const isUnread = sequence > readSequence && sendRestriction !== 'read_only'

  useEffect(() => {
    if (isPresent && isUnread) socket.emit('message:read', { conversationId, sequence })
  }, [socket, conversationId, isPresent, isUnread, sequence])
}
