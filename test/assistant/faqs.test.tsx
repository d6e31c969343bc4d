import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { FaqEditorScreen } from '@/app/assistant/FaqEditorScreen'
import { FaqsScreen } from '@/app/assistant/FaqsScreen'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord } from '../support/users'
import { assistantProperty, curfewFaq } from './fixtures'

const FAQS_URL = '/workspaces/workspace-1/faqs'
const SCOPE = { workspaceId: 'workspace-1', propertyId: 'property-1' }

async function tryQuestion(reply: object) {
  mockApi.onGet('/properties/property-1').reply(200, { ...assistantProperty, ...SCOPE, photos: [] })
  mockApi.onPost('/properties/property-1/assistant-previews').reply(200, reply)
  const rendered = await renderScreen(FaqsScreen, { user: landlord, params: SCOPE })
  fireEvent.changeText(await screen.findByLabelText('Try a question'), 'May elevator ba?')
  fireEvent.press(screen.getByRole('button', { name: 'Ask the assistant' }))
  return rendered
}

function renderEditor(params: object) {
  return renderScreen(FaqEditorScreen, { user: landlord, params: { ...SCOPE, ...params } })
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }))
}

beforeEach(() => {
  mockApi.onGet(FAQS_URL).reply(200, createPage([curfewFaq]))
  mockApi.onPost(FAQS_URL).reply(200, curfewFaq)
})

test('a viewer reads FAQs and is offered no way to add one', async () => {
  await renderScreen(FaqsScreen, { user: createStaff('viewer') })

  expect(await screen.findByText(curfewFaq.answer)).toBeOnTheScreen()
  expect(screen.queryByText('Add FAQ')).toBeNull()
})

test('a tried question shows the answer and its FAQ', async () => {
  await tryQuestion({ outcome: 'answered', body: 'Yes, two.', sourceLabel: 'Elevators' })

  expect(await screen.findByText('Yes, two.')).toBeOnTheScreen()
  expect(screen.getByText('From FAQ “Elevators”')).toBeOnTheScreen()
})

test('a question that the assistant failed on stays in the field', async () => {
  await tryQuestion({ outcome: 'failed', body: null, sourceLabel: null })

  await screen.findByText(/didn't respond/)

  expect(screen.getByLabelText('Try a question')).toHaveDisplayValue('May elevator ba?')
})

test('an unanswered question opens the editor with that question', async () => {
  const { onNavigate } = await tryQuestion({ outcome: 'unsure', body: 'A staff member will reply' })

  fireEvent.press(await screen.findByRole('button', { name: 'Add as FAQ' }))

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'FaqEditor',
      params: { ...SCOPE, question: 'May elevator ba?' }
    })
  )
})

test.each([
  ['This listing', 'property-1'],
  ['All listings', null]
])('choosing "%s" saves the FAQ with property %s', async (scopeLabel, propertyId) => {
  await renderEditor({ question: 'Elevator?' })
  fireEvent.changeText(screen.getByLabelText('Answer'), ' Yes ')
  fireEvent.press(screen.getByRole('radio', { name: scopeLabel }))

  pressButton('Save')

  await waitFor(() =>
    expect(getRequestBodies('post', FAQS_URL)).toEqual([
      { question: 'Elevator?', answer: 'Yes', propertyId }
    ])
  )
})

test('a missing answer shows an error and sends nothing', async () => {
  await renderEditor({ question: 'Elevator?' })

  pressButton('Save')

  expect(await screen.findByText('This is required')).toBeOnTheScreen()
  expect(mockApi.history.post).toEqual([])
})

test('deleting a workspace-wide FAQ warns that every listing loses it', async () => {
  await renderEditor({ faq: curfewFaq })

  pressButton('Delete')

  expect(await screen.findByText(/on all your listings/)).toBeOnTheScreen()
  expect(mockApi.history.delete).toEqual([])
})
