import type { z } from 'zod'

import type { Context } from './context.ts'
import type { EventListeners } from './events.ts'
import type { Route } from './http/route.ts'
import type { OutboxTask } from './jobs/outbox.ts'
import type { Job } from './jobs/scheduler.ts'
import type { SocketEvent } from './realtime/socketEvent.ts'

/** An operator command. The record that `run` returns is printed as JSON. */
export type Command = {
  name: string
  argumentNames: string[]
  run: (context: Context, commandArguments: string[]) => Promise<unknown>
}

/** Everything that one product area contributes to the server. */
export type Module = {
  name: string
  routes?: Route[]
  socketEvents?: SocketEvent[]
  /** Payloads of the events that the server emits; published in the OpenAPI file. */
  socketPayloads?: z.ZodType[]
  jobs?: Job[]
  outboxTasks?: OutboxTask[]
  listeners?: EventListeners
  commands?: Command[]
  /** Returns this area's sections of a user's data export. */
  exportUserData?: (context: Context, userId: string) => Promise<Record<string, unknown>>
}
