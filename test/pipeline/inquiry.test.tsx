import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { InquiryScreen } from '@/app/pipeline/InquiryScreen'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff } from '../support/users'
import { inquiry, workload } from './fixtures'

const URL = '/inquiries/inquiry-1'

async function renderInquiry(
  role: 'admin' | 'agent' | 'viewer',
  overrides: Partial<Schema<'Inquiry'>> = {}
) {
  mockApi.onGet(URL).reply(200, { ...inquiry, ...overrides })
  mockApi.onGet('/workspaces/workspace-1/workload').reply(200, workload)
  const params = { inquiryId: inquiry.id }
  const rendered = await renderScreen(InquiryScreen, { user: createStaff(role), params })
  await screen.findByText('History')
  return rendered
}

test('the main button moves the inquiry one stage', async () => {
  await renderInquiry('agent')

  fireEvent.press(screen.getByRole('button', { name: 'Move to Screened' }))

  await waitFor(() =>
    expect(getRequestBodies('post', `${URL}/stage`)).toEqual([
      { stage: 'screened', fromStage: 'applied' }
    ])
  )
})

test('a pending ID is shown and screening is not offered', async () => {
  await renderInquiry('admin', { idStatus: 'pending' })

  expect(screen.getByText('ID pending')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Move to Screened' })).toBeNull()
})

test('an admin issues a lease for an approved inquiry', async () => {
  const { onNavigate } = await renderInquiry('admin', { stage: 'approved' })

  fireEvent.press(screen.getByRole('button', { name: 'Issue lease' }))

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'IssueLease' }))
})

test('an agent is not offered a lease to issue', async () => {
  await renderInquiry('agent', { stage: 'approved' })

  expect(screen.queryByRole('button', { name: 'Issue lease' })).toBeNull()
})

test('a viewer is offered no write control', async () => {
  await renderInquiry('viewer')
  await screen.findByText('Unassigned')

  expect(screen.queryByRole('button', { name: /Move|Decline|Add|Assignee|Message/ })).toBeNull()
})

test('declining asks first', async () => {
  await renderInquiry('agent')

  fireEvent.press(screen.getByRole('button', { name: 'Decline' }))

  expect(await screen.findByText('Decline Bea Santos?')).toBeOnTheScreen()
  expect(mockApi.history.post).toEqual([])
})

test('an admin assigns the inquiry', async () => {
  await renderInquiry('admin')
  fireEvent.press(await screen.findByText('Unassigned'))

  fireEvent.press(await screen.findByText('Ramon Mendoza'))

  await waitFor(() =>
    expect(getRequestBodies('put', `${URL}/assignee`)).toEqual([{ assigneeId: 'staff-2' }])
  )
})

test("a teammate's change to the notes appears beside the typed text", async () => {
  await renderInquiry('agent')
  fireEvent.press(screen.getByRole('button', { name: 'Add' }))
  fireEvent.changeText(screen.getByLabelText('Only your team sees these.'), 'Low bunk')
  mockApi.onGet(URL).reply(200, { ...inquiry, notes: 'Called her guardian' })

  await act(() => invalidateQueries())

  expect(await screen.findByRole('button', { name: 'Replace with mine' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Only your team sees these.')).toHaveDisplayValue('Low bunk')
})
