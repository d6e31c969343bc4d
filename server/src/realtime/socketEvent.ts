import type { Socket } from 'socket.io'
import type { z } from 'zod'

import type { Context, SessionUser } from '../context.ts'

type SocketEventDefinition<Payload, Result> = {
  name: string
  /** Give both schemas a `.meta({ id })`, which names them in the OpenAPI file. */
  payload: z.ZodType<Payload>
  response?: z.ZodType<Result>
  handle: (input: {
    context: Context
    user: SessionUser
    socket: Socket
    payload: Payload
  }) => Promise<NoInfer<Result>>
}

export type SocketEvent = SocketEventDefinition<unknown, unknown>

/** The acknowledgement is `{ ok: true, ...response }` or `{ ok: false, code, message }`. */
export function defineSocketEvent<Payload, Result = void>(
  definition: SocketEventDefinition<Payload, Result>
): SocketEvent {
  return definition as unknown as SocketEvent
}
