import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { AssistantSettingsScreen } from '@/app/assistant/AssistantSettingsScreen'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord } from '../support/users'
import { assistantProperty } from './fixtures'

function findSwitch() {
  return screen.findByRole('switch', { name: 'Assistant for Sunny room' })
}

beforeEach(() => {
  mockApi
    .onGet('/workspaces/workspace-1/assistant-properties')
    .reply(200, createPage([assistantProperty]))
})

test('the switch moves before the server answers', async () => {
  mockApi.onPatch('/properties/property-1').reply(() => new Promise(() => {}))
  await renderScreen(AssistantSettingsScreen, { user: landlord })

  fireEvent.press(await findSwitch())

  await waitFor(async () => expect(await findSwitch()).toBeChecked())
  expect(getRequestBodies('patch', '/properties/property-1')).toEqual([{ aiEnabled: true }])
})

test('a failed request moves the switch back', async () => {
  mockApi.onPatch('/properties/property-1').networkError()
  await renderScreen(AssistantSettingsScreen, { user: landlord })

  fireEvent.press(await findSwitch())

  await screen.findByText('No connection')
  await waitFor(async () => expect(await findSwitch()).not.toBeChecked())
})

test('an agent cannot use the switch', async () => {
  await renderScreen(AssistantSettingsScreen, { user: createStaff('agent') })

  expect(await findSwitch()).toBeDisabled()
})
