import type { ReactElement } from 'react'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ThreadScreen } from '@/app/chat/ThreadScreen'
import { useChatSync } from '@/hooks/chat/useChatSync'
import type { Schema } from '@/lib/api/types'
import { formatTime } from '@/lib/dates'
import type { ScreenProps } from '@/lib/navigation/routes'
import { useChatOutboxStore } from '@/lib/stores/chatOutbox'

import { CONVERSATION_ID, createConversation, createMessage } from '../support/chat'
import { createPage, mockApi } from '../support/mockApi'
import { goOffline, renderScreen } from '../support/renderScreen'
import { createStaff, renter } from '../support/users'

// Each row formats its time once for each render, so the calls count renders.
jest.mock('@/lib/dates', () => {
  const dates = jest.requireActual('@/lib/dates')
  return { ...dates, formatTime: jest.fn(dates.formatTime) }
})

const MESSAGES_URL = `/conversations/${CONVERSATION_ID}/messages`
const fromRenter = { side: 'first', senderId: renter.id } as const
const flag = { reason: 'unsure', question: 'Can I bring my fridge?' } as const

function SyncedThread(props: ScreenProps<'Thread'>): ReactElement {
  useChatSync()
  return <ThreadScreen {...props} />
}

async function renderThread(
  messages: Schema<'Message'>[],
  conversation: Partial<Schema<'Conversation'>> = {},
  user = renter
) {
  mockApi.onGet(`/conversations/${CONVERSATION_ID}`).reply(200, createConversation(conversation))
  mockApi.onGet(MESSAGES_URL).reply(200, createPage(messages))
  const rendered = await renderScreen(SyncedThread, {
    params: { conversationId: CONVERSATION_ID },
    user
  })
  await screen.findByText('Bedspace near UST')
  if (messages[0]) await screen.findByText(messages[0].body)
  return rendered
}

function sendText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text)
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))
}

test('a message shows as sending, then sent, then read', async () => {
  const { socket } = await renderThread([])
  const message = createMessage(1, { ...fromRenter, body: 'Hello' })
  socket.emitWithAck.mockResolvedValue({ ok: true, message })

  sendText('Hello')

  expect(screen.getByText('Sending…')).toBeVisible()
  expect(await screen.findByText('9:05 AM · Sent')).toBeVisible()
  act(
    () => void socket.emit('read', { conversationId: CONVERSATION_ID, side: 'second', sequence: 1 })
  )
  expect(await screen.findByText('9:05 AM · Read')).toBeVisible()
})

test('a message queues while the socket is down and is sent when it connects', async () => {
  const { socket } = await renderThread([])
  socket.emitWithAck.mockResolvedValue({ ok: true, message: createMessage(1, fromRenter) })
  socket.connected = false
  sendText('Hello')
  expect(socket.emitWithAck).not.toHaveBeenCalled()

  socket.connected = true
  await act(async () => void socket.emit('connect'))

  expect(socket.emitWithAck.mock.calls).toMatchObject([['message:send', { body: 'Hello' }]])
})

test('Retry sends a refused message again under the same clientMessageId', async () => {
  const { socket } = await renderThread([])
  socket.emitWithAck.mockResolvedValue({ ok: false, code: 'internal_error' })
  sendText('Hello')
  await screen.findByText(/Not sent/)

  fireEvent.press(screen.getByText('Hello'))
  fireEvent.press(await screen.findByText('Retry'))

  await waitFor(() => expect(socket.emitWithAck).toHaveBeenCalledTimes(2))
  expect(socket.emitWithAck.mock.calls[1]).toEqual(socket.emitWithAck.mock.calls[0])
})

test('offline, Send queues nothing and keeps the draft', async () => {
  await renderThread([])
  goOffline()

  sendText('Hello')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello')
  expect(useChatOutboxStore.getState().messages).toEqual([])
})

test('a message over 4,000 characters cannot be sent', async () => {
  await renderThread([])

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4002))

  expect(screen.getByText('Too long by 2 characters')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('a gap in the sequence fetches the missed message', async () => {
  const { socket } = await renderThread([createMessage(1)])
  mockApi.onGet(MESSAGES_URL).reply(200, createPage([createMessage(2), createMessage(3)]))

  act(() => void socket.emit('message:new', createMessage(3)))

  expect(await screen.findByText('Message 2')).toBeVisible()
})

test('a reconnect fetches the messages that were missed', async () => {
  const { socket } = await renderThread([createMessage(1)])
  mockApi.onGet(MESSAGES_URL).reply(200, createPage([createMessage(1), createMessage(2)]))

  act(() => void socket.emit('connect'))

  expect(await screen.findByText('Message 2')).toBeVisible()
})

test('an incoming message is marked as read', async () => {
  const { socket } = await renderThread([])
  const onRead = jest.fn()
  socket.on('message:read', onRead)

  act(() => void socket.emit('message:new', createMessage(1)))

  await screen.findByText('Message 1')
  expect(onRead).toHaveBeenCalledWith({ conversationId: CONVERSATION_ID, sequence: 1 })
})

test('a new message and a keystroke render no earlier row again', async () => {
  const { socket } = await renderThread([createMessage(1), createMessage(2)])
  jest.mocked(formatTime).mockClear()

  fireEvent.changeText(screen.getByLabelText('Message'), 'H')
  act(() => void socket.emit('message:new', createMessage(3)))

  await screen.findByText('Message 3')
  expect(jest.mocked(formatTime).mock.calls).toEqual([[createMessage(3).createdAt]])
})

test('days are separated at midnight in Manila', async () => {
  await renderThread([
    createMessage(1, { createdAt: '2025-03-03T15:59:00.000Z' }),
    createMessage(2, { createdAt: '2025-03-03T16:00:00.000Z' })
  ])

  expect(screen.getByText('Mar 3, 2025')).toBeVisible()
  expect(screen.getByText('Mar 4, 2025')).toBeVisible()
})

test('an assistant reply names its FAQ', async () => {
  await renderThread([createMessage(1, { senderType: 'assistant', sourceLabel: 'Curfew' })])

  expect(screen.getByText('AI assistant · from FAQ “Curfew”')).toBeVisible()
})

test('the scam caution offers to report the message', async () => {
  const { onNavigate } = await renderThread([createMessage(1, { caution: 'otp' })])

  fireEvent.press(screen.getByRole('button', { name: 'Report' }))

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'Report', params: { subjectType: 'message', subjectId: 'message-1' } }
  ])
})

test('Add FAQ opens the editor with the flagged question', async () => {
  const { onNavigate } = await renderThread([], { side: 'second', flag }, createStaff('admin'))

  fireEvent.press(await screen.findByRole('button', { name: 'Add FAQ' }))

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'FaqEditor', params: { propertyId: 'property-1', question: flag.question } }
  ])
})

test('an agent is not offered Add FAQ', async () => {
  await renderThread([], { side: 'second', flag }, createStaff('agent'))

  await screen.findByText('Needs your reply')

  expect(screen.queryByText('Add FAQ')).toBeNull()
})

test('a quick reply is added after the text already typed', async () => {
  const template = { id: 'template-1', title: 'Requirements', body: 'Bring a valid ID.' }
  mockApi.onGet('/workspaces/workspace-1/templates').reply(200, createPage([template]))
  await renderThread([], { side: 'second' }, createStaff('agent'))
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hi Bea!')

  fireEvent.press(await screen.findByRole('button', { name: 'Requirements' }))

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Bea!\nBring a valid ID.')
})

test('a viewer gets no composer', async () => {
  await renderThread([], { side: 'second', sendRestriction: 'read_only' }, createStaff('viewer'))

  expect(screen.queryByLabelText('Message')).toBeNull()
})

test('a withdrawn inquiry is not labelled as declined', async () => {
  await renderThread([], { inquiry: { id: 'inquiry-1', stage: 'declined', isWithdrawn: true } })

  expect(screen.getByText('Withdrawn')).toBeVisible()
})

test('a cached message loses the name of a sender who deleted their account', async () => {
  const { socket } = await renderThread([createMessage(1, { senderName: 'Ramon Mendoza' })])
  mockApi.onGet(MESSAGES_URL).reply(200, createPage([createMessage(1, { senderName: '' })]))

  act(() => void socket.emit('connect'))

  await waitFor(() => expect(screen.queryByText(/Ramon Mendoza/)).toBeNull())
})

test('earlier messages that failed to load can be loaded again', async () => {
  let failRequest = () => {}
  const response = new Promise<[number]>((resolve) => (failRequest = () => resolve([503])))
  mockApi.onGet(MESSAGES_URL, { params: { afterSequence: 0, limit: 50 } }).replyOnce(() => response)
  await renderThread([createMessage(2)])
  await act(async () => failRequest())
  const retryButton = await screen.findByRole('button', { name: 'Load earlier messages' })
  mockApi.onGet(MESSAGES_URL).reply(200, createPage([createMessage(1), createMessage(2)]))

  fireEvent.press(retryButton)

  expect(await screen.findByText('Message 1')).toBeVisible()
})
