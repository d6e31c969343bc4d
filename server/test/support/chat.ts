import { io, type Socket } from 'socket.io-client'

import { createId } from '../../src/database/ids.ts'
import { openPropertyConversation } from '../../src/modules/chat/conversations.ts'
import { sendMessage } from '../../src/modules/chat/messages.ts'
import type { Message } from '../../src/modules/chat/schemas.ts'
import type { LaunchedServer } from './launchServer.ts'
import { createProperty, type PropertyOverrides } from './properties.ts'
import { createLandlord, createUser, type TestMember, type TestUser } from './users.ts'

export type ListingChat = {
  renter: TestUser
  landlord: TestMember
  propertyId: string
  conversationId: string
  inquiryId: string
}

export type Acknowledgement = {
  ok: boolean
  code?: string
  fieldCodes?: Record<string, string>
  message?: Message | string
}

export type TestSocket = {
  socket: Socket
  send: (conversationId: string, body: string, clientMessageId?: string) => Promise<Acknowledgement>
  /** Returns the payloads of every `eventName` that the server has emitted to this socket. */
  listEvents: (eventName: string) => Promise<unknown[]>
}

/** Creates a landlord, a listing and a renter who has pressed Ask on it. */
export async function createListingChat(
  server: LaunchedServer,
  overrides: PropertyOverrides = {}
): Promise<ListingChat> {
  const [landlord, renter] = await Promise.all([createLandlord(server), createUser(server)])
  const { id: propertyId } = await createProperty(server, landlord, overrides)
  const { id, inquiry } = await openPropertyConversation(server.context, renter.id, propertyId)
  if (!inquiry) throw new Error(`Conversation ${id} has no inquiry`)
  return { renter, landlord, propertyId, conversationId: id, inquiryId: inquiry.id }
}

/** Sends a message as `sender` with no socket. */
export function createMessage(
  { context }: LaunchedServer,
  sender: { id: string },
  conversationId: string,
  body: string
): Promise<Message> {
  return sendMessage(context, sender.id, { conversationId, clientMessageId: createId(), body })
}

/** The socket does not reconnect, so stopping the server closes it for good. */
export async function connectSocket(
  { url }: { url: string },
  { token }: { token: string }
): Promise<TestSocket> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true
  })
  const events: { name: string; payload: unknown }[] = []
  socket.onAny((name, payload) => events.push({ name, payload }))
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject)
  })
  return {
    socket,
    send: (conversationId, body, clientMessageId = createId()) =>
      socket.emitWithAck('message:send', { conversationId, clientMessageId, body }),
    async listEvents(eventName) {
      // A round trip ends after every event that the server had already written to this socket.
      await socket.emitWithAck('conversation:leave', { conversationId: createId() })
      return events.filter(({ name }) => name === eventName).map(({ payload }) => payload)
    }
  }
}
