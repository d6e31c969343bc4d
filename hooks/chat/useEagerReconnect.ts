import { useEffect } from 'react'

import { focusManager, onlineManager } from '@tanstack/react-query'

import { useSocket } from '@/lib/socket/SocketContext'

/** Skips the rest of the reconnect backoff when the network returns or the app is reopened. */
export function useEagerReconnect(): void {
  const socket = useSocket()
  useEffect(() => {
    function reconnect(isReady: boolean): void {
      if (isReady && !socket.connected) socket.disconnect().connect()
    }
    const unsubscribers = [onlineManager.subscribe(reconnect), focusManager.subscribe(reconnect)]
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
  }, [socket])
}
