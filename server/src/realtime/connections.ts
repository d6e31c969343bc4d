import type { Socket } from 'socket.io'

import type { Context, SessionUser } from '../context.ts'
import { parseInput } from '../http/errors.ts'
import { toApiError } from '../http/toApiError.ts'
import { authenticateToken } from '../modules/accounts/sessions.ts'
import { getSessionRoom, getUserRoom } from './rooms.ts'
import type { SocketEvent } from './socketEvent.ts'

async function handleEvent(
  context: Context,
  socket: Socket,
  event: SocketEvent,
  rawPayload: unknown
): Promise<object> {
  try {
    const payload = parseInput(event.payload, rawPayload)
    const result = await event.handle({ context, user: socket.data.user, socket, payload })
    return { ok: true, ...(event.response?.parse(result) as object | undefined) }
  } catch (error) {
    return { ok: false, ...toApiError(error, context.logger).toBody() }
  }
}

export function acceptConnections(context: Context): void {
  const events = context.modules.flatMap((module) => module.socketEvents ?? [])

  context.io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth
      const { user } = await authenticateToken(context, typeof token === 'string' ? token : '')
      socket.data.user = user
      next()
    } catch (error) {
      // The client reads the error code from `connect_error`.
      next(new Error(toApiError(error, context.logger).code))
    }
  })

  context.io.on('connection', (socket) => {
    const user: SessionUser = socket.data.user
    void socket.join([getUserRoom(user.id), getSessionRoom(user.sessionId)])
    for (const event of events) {
      socket.on(event.name, async (payload: unknown, acknowledge: unknown) => {
        const acknowledgement = await handleEvent(context, socket, event, payload)
        if (typeof acknowledge === 'function') acknowledge(acknowledgement)
      })
    }
  })
}
