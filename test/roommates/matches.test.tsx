import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { RoommateProfileScreen } from '@/app/roommates/RoommateProfileScreen'
import { RoommateRequestsScreen } from '@/app/roommates/RoommateRequestsScreen'
import { RoommatesScreen } from '@/app/roommates/RoommatesScreen'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { goOffline, renderScreen } from '../support/renderScreen'
import { lifestyleProfile, match } from '../support/social'

function renderMatches(profile = lifestyleProfile) {
  mockApi.onGet('/me/lifestyle-profile').reply(200, { profile, receivedRequestCount: 2 })
  mockApi.onGet('/roommates/matches').reply(200, createPage([match]))
  return renderScreen(RoommatesScreen)
}

function renderReceivedRequest() {
  const connection = { status: 'received', requestId: 'request-1', conversationId: null }
  mockApi.onGet('/roommates/requests').reply(200, createPage([{ ...match, connection }]))
  return renderScreen(RoommateRequestsScreen)
}

test('a user without a profile is led to the questionnaire', async () => {
  mockApi.onGet('/me/lifestyle-profile').reply(200, { profile: null, receivedRequestCount: 0 })
  const { onNavigate } = await renderScreen(RoommatesScreen)

  fireEvent.press(await screen.findByRole('button', { name: 'Get started' }))

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'LifestyleEditor' }))
})

test('a match shows its score and each deduction in words', async () => {
  await renderMatches()

  expect(await screen.findByText('Less tidy than you. Smokes.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Match score 50')).toBeOnTheScreen()
})

test('a filter is sent to the server', async () => {
  await renderMatches()

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Verified only' }))

  await waitFor(() => expect(mockApi.history.get.at(-1)?.params?.verifiedOnly).toBe(true))
})

test('Connect sends a request', async () => {
  await renderMatches()

  fireEvent.press(await screen.findByRole('button', { name: 'Connect' }))

  await waitFor(() =>
    expect(getRequestBodies('post', '/roommates/requests')).toEqual([{ userId: match.userId }])
  )
})

test('offline, Connect shows the toast and sends nothing', async () => {
  await renderMatches()
  const connectButton = await screen.findByRole('button', { name: 'Connect' })
  goOffline()

  fireEvent.press(connectButton)

  expect(await screen.findByText('No connection')).toBeOnTheScreen()
  expect(mockApi.history.post).toEqual([])
})

test('accepting opens the chat', async () => {
  const connection = { status: 'connected', requestId: 'request-1', conversationId: 'chat-1' }
  mockApi.onPost('/roommates/requests/request-1/accept').reply(200, { ...match, connection })
  const { onNavigate } = await renderReceivedRequest()

  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }))

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Thread', params: { conversationId: 'chat-1' } })
    )
  )
})

test('declining asks first', async () => {
  await renderReceivedRequest()

  fireEvent.press(await screen.findByRole('button', { name: 'Decline' }))

  expect(await screen.findByText('Decline Paolo G.?')).toBeOnTheScreen()
  expect(mockApi.history.post).toEqual([])
})

test('a profile lists the points of each deduction', async () => {
  mockApi.onGet('/roommates/matches/user-2').reply(200, match)

  await renderScreen(RoommateProfileScreen, { params: { userId: 'user-2' } })

  expect(await screen.findByText('−30')).toBeOnTheScreen()
  expect(screen.getByText('−20')).toBeOnTheScreen()
})

test('a hidden user becomes visible with one press, keeping their answers', async () => {
  await renderMatches({ ...lifestyleProfile, isVisible: false })

  fireEvent.press(await screen.findByRole('button', { name: 'Show me' }))

  await waitFor(() =>
    expect(getRequestBodies('put', '/me/lifestyle-profile')).toEqual([
      { ...lifestyleProfile, isVisible: true }
    ])
  )
})

test('an empty list of requests leads back to the matches', async () => {
  mockApi.onGet('/roommates/requests').reply(200, createPage([]))
  await renderMatches()
  fireEvent.press(await screen.findByRole('radio', { name: 'Requests · 2' }))

  fireEvent.press(await screen.findByRole('button', { name: 'See my matches' }))

  expect(await screen.findByText(match.name)).toBeOnTheScreen()
})
