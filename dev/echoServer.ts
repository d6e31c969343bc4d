import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { Server, type Socket } from 'socket.io'

import type { Schema } from '@/lib/api/types'

type Acknowledge = (acknowledgement: object) => void

export type EchoServer = { url: string; stop: () => Promise<void> }

/**
 * A stand-in for the chat server that needs no database or account. It acknowledges each message,
 * marks it read, and sends its text back from the other side.
 */
export async function startEchoServer(port = 0): Promise<EchoServer> {
  const httpServer = createServer()
  const io = new Server(httpServer, { cors: { origin: true } })
  const lastSequences = new Map<string, number>()

  function emitMessage(
    socket: Socket,
    { conversationId, clientMessageId, body }: Schema<'MessageSendRequest'>,
    side: Schema<'Message'>['side']
  ): Schema<'Message'> {
    const sequence = (lastSequences.get(conversationId) ?? 0) + 1
    lastSequences.set(conversationId, sequence)
    const message: Schema<'Message'> = {
      id: randomUUID(),
      conversationId,
      sequence,
      side,
      senderType: 'user',
      senderId: null,
      senderName: null,
      clientMessageId: side === 'first' ? clientMessageId : null,
      body,
      sourceLabel: null,
      caution: null,
      isRemoved: false,
      createdAt: new Date().toISOString()
    }
    io.to([socket.id, `conversation:${conversationId}`]).emit('message:new', message)
    return message
  }

  io.on('connection', (socket) => {
    socket.on(
      'conversation:join',
      async ({ conversationId }: Schema<'ConversationReference'>, acknowledge?: Acknowledge) => {
        await socket.join(`conversation:${conversationId}`)
        acknowledge?.({ ok: true })
      }
    )
    socket.on(
      'message:send',
      (request: Schema<'MessageSendRequest'>, acknowledge?: Acknowledge) => {
        const message = emitMessage(socket, request, 'first')
        const { conversationId, sequence } = message
        acknowledge?.({ ok: true, message })
        socket.emit('read', { conversationId, side: 'second', sequence, unreadCount: 0 })
        emitMessage(socket, request, 'second')
      }
    )
  })

  await once(httpServer.listen(port, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    stop: () => io.close()
  }
}
