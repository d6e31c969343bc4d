import { createContext, useContext } from 'react'

import type { Socket } from 'socket.io-client'

export const SocketContext = createContext<Socket | null>(null)

/** Returns the signed-in session's socket. */
export function useSocket(): Socket {
  const socket = useContext(SocketContext)
  if (!socket) throw new Error('useSocket requires a signed-in session')
  return socket
}
