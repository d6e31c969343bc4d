import { io, type Socket } from 'socket.io-client'

import { expireSession } from '@/lib/stores/session'

const REFUSAL_RETRY_DELAY_MS = 3000

/** Creates a session's socket without connecting it. */
export function createSocket(apiUrl: string, token: string): Socket {
  return io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 15_000
  })
}

/**
 * Keeps `socket` connected until the returned function is called. Socket.IO reconnects by itself
 * after a network failure, but not after the server refuses or closes a connection.
 */
export function maintainConnection(socket: Socket, token: string): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function handleConnectError({ message }: Error): void {
    clearTimeout(retryTimer)
    if (message === 'unauthenticated') expireSession(token)
    else if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS)
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    if (reason === 'io server disconnect') socket.connect()
  }

  socket.on('connect_error', handleConnectError)
  socket.on('disconnect', handleDisconnect)
  socket.connect()

  return () => {
    clearTimeout(retryTimer)
    socket.off('connect_error', handleConnectError)
    socket.off('disconnect', handleDisconnect)
    socket.disconnect()
  }
}
