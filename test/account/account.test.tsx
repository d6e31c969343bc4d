import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { AccountScreen } from '@/app/account/AccountScreen'
import { ModerationScreen } from '@/app/account/ModerationScreen'
import { queryClient } from '@/lib/api/queryClient'
import { saveFormDraft, useFormDraftStore } from '@/lib/stores/formDrafts'
import { useSessionStore } from '@/lib/stores/session'

import { createFakeDevice } from '../support/fakeDevice'
import { mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord, renter } from '../support/users'

test('a renter is offered neither moderation nor a workspace', async () => {
  await renderScreen(AccountScreen)

  expect(screen.getByText('Saved listings')).toBeOnTheScreen()
  expect(screen.queryByText(/Moderation|Workspace/)).toBeNull()
})

test('a moderator is offered moderation', async () => {
  await renderScreen(AccountScreen, { user: { ...renter, roles: ['renter', 'moderator'] } })

  expect(screen.getByText('Moderation')).toBeOnTheScreen()
})

test('Moderation opens the ID queue', async () => {
  const { onNavigate } = await renderScreen(ModerationScreen)

  fireEvent.press(screen.getByText('ID checks'))

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'IdQueue' }))
})

test.each([
  [null, '2 waiting'],
  ['next', '2+ waiting']
])('with next cursor %s, Moderation labels a queue of two "%s"', async (nextCursor, label) => {
  mockApi.onGet('/moderation/reports').reply(200, { items: [{ id: 'a' }, { id: 'b' }], nextCursor })

  await renderScreen(ModerationScreen)

  expect(await screen.findByLabelText(label)).toBeOnTheScreen()
})

test('a landlord with no workspace is offered a new one', async () => {
  await renderScreen(AccountScreen, { user: { ...landlord, workspaces: [] } })

  expect(screen.getByText('List a property')).toBeOnTheScreen()
})

test("without an email app, Get help shows the operator's address", async () => {
  mockApi.onGet('/operator').reply(200, { email: 'help@pugad.test' })
  const openUrl = jest.fn().mockRejectedValue(new Error('No activity handles mailto'))
  await renderScreen(AccountScreen, { device: { ...createFakeDevice(), openUrl } })

  fireEvent.press(await screen.findByText('Get help'))

  expect(await screen.findByText(/Write to help@pugad.test/)).toBeOnTheScreen()
})

test('signing out removes the session, cache, drafts, files and reminders', async () => {
  const { device } = await renderScreen(AccountScreen)
  saveFormDraft('application', { message: 'Hello' })
  queryClient.setQueryData(['/me/leases'], { items: [] })

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1))

  await waitFor(() => expect(useSessionStore.getState()).toMatchObject({ token: null, user: null }))
  expect(queryClient.getQueryData(['/me/leases'])).toBeUndefined()
  expect(useFormDraftStore.getState().valuesByKey).toEqual({})
  expect(device.files.deleteAll).toHaveBeenCalled()
  expect(device.notifications.cancelAll).toHaveBeenCalled()
})
