import { AppState } from 'react-native'

import { fireEvent, screen } from '@testing-library/react-native'
import { z } from 'zod'

import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useFormDraftStore } from '@/lib/stores/formDrafts'

import { renderScreen } from '../support/renderScreen'

const schema = z.object({ message: z.string() })
const Row = jest.fn(() => null)

function FormWithRow() {
  const form = useAppForm(schema, { message: '' }, 'draft')
  return (
    <>
      <TextField control={form.control} name="message" label="Message" />
      <Row />
    </>
  )
}

test('a keystroke renders its field and no sibling', async () => {
  await renderScreen(FormWithRow)
  Row.mockClear()

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello')

  expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen()
  expect(Row).not.toHaveBeenCalled()
})

test('closing a form saves its draft without waiting for the delay', async () => {
  await renderScreen(FormWithRow)
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello')

  screen.unmount()

  expect(useFormDraftStore.getState().valuesByKey).toEqual({ draft: { message: 'Hello' } })
})

test('leaving the app saves a draft without waiting for the delay', async () => {
  await renderScreen(FormWithRow)
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello')

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background')

  expect(useFormDraftStore.getState().valuesByKey).toEqual({ draft: { message: 'Hello' } })
})
