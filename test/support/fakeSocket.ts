import { EventEmitter } from 'node:events'

/** `emit` delivers a server event to the app; `emitWithAck` records what the app sends. */
export class FakeSocket extends EventEmitter {
  connected = true
  emitWithAck = jest.fn(async (_eventName: string, _payload: unknown): Promise<object> => ({
    ok: true
  }))

  timeout(): this {
    return this
  }
}
