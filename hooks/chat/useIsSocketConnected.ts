import { useCallback, useSyncExternalStore } from 'react'

import { useSocket } from '@/lib/socket/SocketContext'

export function useIsSocketConnected(): boolean {
  const socket = useSocket()
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange)
      return () => void socket.off('connect', onChange).off('disconnect', onChange)
    },
    [socket]
  )
  return useSyncExternalStore(subscribe, () => socket.connected)
}
