import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { TemplateEditorScreen } from '@/app/assistant/TemplateEditorScreen'
import { TemplatesScreen } from '@/app/assistant/TemplatesScreen'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { landlord } from '../support/users'

const workspaceId = 'workspace-1'
const template = { id: 'template-1', workspaceId, title: 'Directions', body: 'Turn left.' }

function renderEditor() {
  return renderScreen(TemplateEditorScreen, { user: landlord, params: { workspaceId, template } })
}

test('pressing a quick reply opens its editor', async () => {
  mockApi.onGet('/workspaces/workspace-1/templates').reply(200, createPage([template]))
  const { onNavigate } = await renderScreen(TemplatesScreen, { user: landlord })

  fireEvent.press(await screen.findByText('Directions'))

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'TemplateEditor', params: { workspaceId, template } })
  )
})

test('saving sends the edited message', async () => {
  mockApi.onPatch('/templates/template-1').reply(200, template)
  await renderEditor()
  fireEvent.changeText(screen.getByLabelText('Message'), 'Turn right.')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(() =>
    expect(getRequestBodies('patch', '/templates/template-1')).toEqual([
      { title: 'Directions', body: 'Turn right.' }
    ])
  )
})

test('closing with an unsaved edit asks first', async () => {
  await renderEditor()
  fireEvent.changeText(screen.getByLabelText('Message'), 'Turn right.')

  fireEvent.press(screen.getByRole('button', { name: 'Close' }))

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
