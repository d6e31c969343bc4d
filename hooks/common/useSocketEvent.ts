import { useEffect, useEffectEvent } from 'react'

import { useSocket } from '@/lib/socket/SocketContext'

export function useSocketEvent<Payload = void>(
  eventName: string,
  listener: (payload: Payload) => void
): void {
  const socket = useSocket()
  const handleEvent = useEffectEvent(listener)
  useEffect(() => {
    const onEvent = (payload: Payload): void => handleEvent(payload)
    socket.on(eventName, onEvent)
    return () => void socket.off(eventName, onEvent)
  }, [socket, eventName])
}
