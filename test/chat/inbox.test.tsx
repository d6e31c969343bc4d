import type { ReactElement } from 'react'

import { act, fireEvent, screen } from '@testing-library/react-native'

import { InboxScreen } from '@/app/chat/InboxScreen'
import { useChatSync } from '@/hooks/chat/useChatSync'
import type { Schema } from '@/lib/api/types'
import { formatTimeOrDay } from '@/lib/dates'

import { createMessage } from '../support/chat'
import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord, renter } from '../support/users'

// Each row formats its date once for each render, so the calls count renders.
jest.mock('@/lib/dates', () => {
  const dates = jest.requireActual('@/lib/dates')
  return { ...dates, formatTimeOrDay: jest.fn(dates.formatTimeOrDay) }
})

function SyncedInbox(): ReactElement {
  useChatSync()
  return <InboxScreen />
}

function createItem(
  day: number,
  overrides: Partial<Schema<'InboxItem'>> = {}
): Schema<'InboxItem'> {
  return {
    id: `conversation-${day}`,
    side: 'first',
    title: `Landlord ${day}`,
    avatarUrl: null,
    propertyTitle: null,
    propertyPhotoUrl: null,
    lastMessage: createMessage(day),
    unreadCount: 0,
    isFlagged: false,
    flaggedQuestion: null,
    updatedAt: `2025-03-0${day}T02:00:00.000Z`,
    ...overrides
  }
}

test('a row announces its unread count and opens its thread', async () => {
  mockApi.onGet('/conversations').reply(200, createPage([createItem(1, { unreadCount: 2 })]))
  const { onNavigate } = await renderScreen(InboxScreen)

  fireEvent.press(await screen.findByRole('button', { name: /Landlord 1, 2 unread/ }))

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'Thread', params: { conversationId: 'conversation-1' } }
  ])
})

test('the user\'s own last message starts with "You"', async () => {
  const lastMessage = createMessage(1, { senderId: renter.id, body: 'Salamat!' })
  mockApi.onGet('/conversations').reply(200, createPage([createItem(1, { lastMessage })]))

  await renderScreen(InboxScreen)

  expect(await screen.findByText('You: Salamat!')).toBeVisible()
})

test("a flagged row shows the question in place of the assistant's reply", async () => {
  const lastMessage = createMessage(2, { senderType: 'assistant' })
  const item = createItem(1, { lastMessage, isFlagged: true, flaggedQuestion: 'May gym ba?' })
  mockApi.onGet('/conversations').reply(200, createPage([item]))

  await renderScreen(InboxScreen, { user: landlord })

  expect(await screen.findByText('May gym ba?')).toBeVisible()
})

test('an erased user is shown as deleted', async () => {
  mockApi.onGet('/conversations').reply(200, createPage([createItem(1, { title: '' })]))

  await renderScreen(InboxScreen)

  expect(await screen.findByText('Deleted user')).toBeVisible()
})

test("the flagged filter lists the workspace's flagged conversations", async () => {
  mockApi.onGet('/inbox/counts').reply(200, { unreadCount: 0, flaggedCount: 1 })
  mockApi
    .onGet('/conversations')
    .reply(({ params }) => [200, createPage([createItem(params.flaggedOnly ? 2 : 1)])])
  await renderScreen(InboxScreen, { user: landlord })

  fireEvent.press(await screen.findByText('Flagged · 1'))

  expect(await screen.findByText('Landlord 2')).toBeVisible()
})

test('a new message renders only its own row again', async () => {
  mockApi.onGet('/conversations').reply(200, createPage([3, 2, 1].map((day) => createItem(day))))
  const { socket } = await renderScreen(SyncedInbox)
  await screen.findByText('Landlord 1')
  const message = createMessage(2, { body: 'Still there?' })
  const updatedItem = createItem(4, { id: message.conversationId, lastMessage: message })
  mockApi
    .onGet('/conversations')
    .reply(200, createPage([updatedItem, createItem(3), createItem(2)]))
  jest.mocked(formatTimeOrDay).mockClear()

  act(() => void socket.emit('message:new', message))

  await screen.findByText('Still there?')
  expect(jest.mocked(formatTimeOrDay).mock.calls).toEqual([[updatedItem.updatedAt]])
})
