import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { CommunitiesScreen } from '@/app/communities/CommunitiesScreen'
import { CommunityDirectoryScreen } from '@/app/communities/CommunityDirectoryScreen'
import { CommunityScreen } from '@/app/communities/CommunityScreen'
import { ComposePostScreen } from '@/app/communities/ComposePostScreen'
import { CreateCommunityScreen } from '@/app/communities/CreateCommunityScreen'
import { EditCommunityScreen } from '@/app/communities/EditCommunityScreen'
import { useFormDraftStore } from '@/lib/stores/formDrafts'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { community, otherUser } from '../support/social'
import { renter } from '../support/users'

const params = { communityId: community.id }

beforeEach(() => {
  mockApi.onGet('/communities').reply(200, createPage([community]))
  mockApi.onGet('/communities/community-1').reply(200, community)
})

async function openPostMenu(authorId: string) {
  const author = { ...otherUser, id: authorId }
  const createdAt = '2027-01-01T00:00:00.000Z'
  const post = { kind: 'post', id: 'post-1', createdAt, body: 'Hello', author, property: null }
  mockApi.onGet('/communities/community-1/feed').reply(200, createPage([post]))
  await renderScreen(CommunityScreen, { params })
  fireEvent.press(await screen.findByRole('button', { name: /Options for the post/ }))
}

test('joining shows the new member count', async () => {
  const joined = { ...community, isJoined: true, memberCount: 1285 }
  mockApi.onPut('/communities/community-1/membership').reply(200, joined)
  await renderScreen(CommunitiesScreen)
  const joinButton = await screen.findByRole('button', { name: 'Join' })
  mockApi.onGet('/communities').reply(() => new Promise(() => {}))

  fireEvent.press(joinButton)

  expect(await screen.findByText('1,285 members')).toBeOnTheScreen()
})

test('a renter is not offered to create a community', async () => {
  await renderScreen(CommunityDirectoryScreen)

  await screen.findByText('University Belt')

  expect(screen.queryByRole('button', { name: 'New community' })).toBeNull()
})

test("another user's post offers report and block, and no delete", async () => {
  await openPostMenu(otherUser.id)

  expect(await screen.findByText('Report post')).toBeOnTheScreen()
  expect(screen.getByText('Block Paolo G.')).toBeOnTheScreen()
  expect(screen.queryByText('Delete post')).toBeNull()
})

test("the user's own post offers only delete", async () => {
  await openPostMenu(renter.id)

  expect(await screen.findByText('Delete post')).toBeOnTheScreen()
  expect(screen.queryByText('Report post')).toBeNull()
})

test('the feed filter stays available when a filter fails to load', async () => {
  mockApi.onGet('/communities/community-1/feed').networkError()
  await renderScreen(CommunityScreen, { params })

  await screen.findByText('Nothing to show yet')

  expect(screen.getByText('Posts')).toBeOnTheScreen()
})

test('the composer shows the name that readers will see', async () => {
  await renderScreen(ComposePostScreen, { params })

  expect(await screen.findByText('Posting in University Belt')).toBeOnTheScreen()
  expect(screen.getByText('Bea S.')).toBeOnTheScreen()
})

test('a post that fails to send stays as a draft', async () => {
  mockApi.onPost('/communities/community-1/posts').reply(429, { code: 'rate_limited' })
  await renderScreen(ComposePostScreen, { params })
  fireEvent.changeText(screen.getByLabelText('Your post'), 'Looking for June')

  fireEvent.press(screen.getByRole('button', { name: 'Post' }))

  await screen.findByText(/Too many tries/)
  await waitFor(() =>
    expect(useFormDraftStore.getState().valuesByKey).toMatchObject({
      'post:community-1': { body: 'Looking for June' }
    })
  )
})

test('a new community needs a name and a city', async () => {
  await renderScreen(CreateCommunityScreen)

  fireEvent.press(screen.getByRole('button', { name: 'Create community' }))

  expect(await screen.findAllByText('This is required')).toHaveLength(2)
})

test('a duplicate name is shown under the field', async () => {
  const code = 'community_name_taken'
  mockApi
    .onPut('/moderation/communities/community-1')
    .reply(409, { code, fieldCodes: { name: code } })
  await renderScreen(EditCommunityScreen, { params })

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }))

  expect(await screen.findByText(/already has a community with this name/)).toBeOnTheScreen()
})

test('an empty list offers a moderator to create a community', async () => {
  mockApi.onGet('/communities').reply(200, createPage([]))
  const { onNavigate } = await renderScreen(CommunitiesScreen, {
    user: { ...renter, roles: ['moderator'] }
  })

  fireEvent.press(await screen.findByRole('button', { name: 'Create community' }))

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'CreateCommunity' }))
})
