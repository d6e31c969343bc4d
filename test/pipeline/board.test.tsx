import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { PipelineScreen } from '@/app/pipeline/PipelineScreen'
import { STAGES } from '@/server/src/rules/pipeline'

import { createPage, mockApi } from '../support/mockApi'
import { goOffline, renderScreen } from '../support/renderScreen'
import { createStaff } from '../support/users'
import { card, workload } from './fixtures'

const COUNTS_URL = '/workspaces/workspace-1/inquiry-counts'
const NO_COUNTS = Object.fromEntries(STAGES.map((stage) => [stage, 0]))

/** Renders a board whose only card is in the first column. */
async function renderBoard(role: 'admin' | 'agent' | 'viewer') {
  mockApi.onGet(COUNTS_URL).reply(200, { ...NO_COUNTS, inquiry: 1 })
  mockApi.onGet('/workspaces/workspace-1/workload').reply(200, workload)
  mockApi
    .onGet('/workspaces/workspace-1/inquiries')
    .reply(({ params }) => [
      200,
      createPage(params.stage === 'inquiry' ? [{ ...card, stage: 'inquiry' }] : [])
    ])
  const rendered = await renderScreen(PipelineScreen, { user: createStaff(role) })
  await screen.findByText('Bea Santos')
  return rendered
}

function pressMoveToViewing() {
  fireEvent.press(screen.getByRole('button', { name: 'Move Bea Santos' }))
  fireEvent.press(screen.getByText('Move to Viewing'))
}

function findCardIn(stageLabel: string) {
  return within(screen.getByLabelText(stageLabel)).findByText('Bea Santos')
}

/** Returns a function that answers the pending move with a 409. */
function holdMove() {
  let refuse = () => {}
  const response = new Promise<[number, object]>((resolve) => {
    refuse = () => resolve([409, { code: 'stage_changed' }])
  })
  mockApi.onPost('/inquiries/inquiry-1/stage').reply(() => response)
  return refuse
}

test('a workspace with no inquiries shows the empty state', async () => {
  mockApi.onGet(COUNTS_URL).reply(200, NO_COUNTS)

  await renderScreen(PipelineScreen, { user: createStaff('admin') })

  expect(await screen.findByText('No inquiries yet')).toBeOnTheScreen()
})

test('a card opens its inquiry', async () => {
  const { onNavigate } = await renderBoard('agent')

  fireEvent.press(screen.getByText('Bea Santos'))

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Inquiry', params: { inquiryId: 'inquiry-1' } })
  )
})

test('a card and its counts move before the server answers', async () => {
  await renderBoard('agent')
  holdMove()

  pressMoveToViewing()

  expect(await findCardIn('Viewing')).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Viewing 1' })).toBeOnTheScreen()
})

test('a refused move snaps back and says why, even if the refetch fails', async () => {
  await renderBoard('agent')
  const refuseMove = holdMove()
  pressMoveToViewing()
  await findCardIn('Viewing')
  mockApi.onGet('/workspaces/workspace-1/inquiries').networkError()

  await act(async () => refuseMove())

  expect(await screen.findByText('Someone has already moved this card.')).toBeOnTheScreen()
  expect(await findCardIn('Inquiry')).toBeOnTheScreen()
})

test('offline, a card does not move', async () => {
  await renderBoard('agent')
  goOffline()

  pressMoveToViewing()

  expect(await screen.findByText('No connection')).toBeOnTheScreen()
  expect(await findCardIn('Inquiry')).toBeOnTheScreen()
})

test('a viewer is offered no move or assignment', async () => {
  await renderBoard('viewer')

  expect(screen.queryByRole('button', { name: /^(Move|Assign) Bea/ })).toBeNull()
})

test("the filter shows each agent's open count", async () => {
  await renderBoard('admin')

  fireEvent.press(screen.getByRole('button', { name: 'Filter' }))

  expect(await screen.findByText('7 open inquiries')).toBeOnTheScreen()
})

test('the unassigned filter is sent to the server', async () => {
  await renderBoard('admin')
  fireEvent.press(screen.getByRole('button', { name: 'Filter' }))

  fireEvent.press(await screen.findByText('Unassigned'))

  await waitFor(() =>
    expect(mockApi.history.get.map(({ params }) => params)).toContainEqual(
      expect.objectContaining({ stage: 'inquiry', assigneeId: 'none' })
    )
  )
})
