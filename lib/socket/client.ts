import { io, type Socket } from 'socket.io-client'

import { expireSession } from '@/lib/stores/session'

const REFUSAL_RETRY_DELAY_MS = 3000

/** Creates a session's socket without connecting it. It reconnects with backoff once it is. */
export function createSocket(apiUrl: string, token: string): Socket {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 15_000
  })
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  // Socket.IO does not retry after the server refuses or closes a connection.
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthenticated') expireSession(token)
    else if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS)
  })
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect()
  })
  socket.io.on('open', () => clearTimeout(retryTimer))
  return socket
}
