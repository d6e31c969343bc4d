import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { BlockedUsersScreen } from '@/app/safety/BlockedUsersScreen'
import { ReportQueueScreen } from '@/app/safety/ReportQueueScreen'
import { ReportScreen } from '@/app/safety/ReportScreen'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { otherUser } from '../support/social'

const subject = { subjectType: 'message', subjectId: 'message-1' }

async function submitReport(reasonLabel?: string) {
  await renderScreen(ReportScreen, { params: subject })
  if (reasonLabel) fireEvent.press(screen.getByText(reasonLabel))
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }))
}

/** Presses a row's button, then the button of the same name in the sheet that it opens. */
async function pressAndConfirm(name: string, sheetTitle: string) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await screen.findByText(sheetTitle)
  const confirmButton = screen.getAllByRole('button', { name }).at(-1)
  await act(async () => fireEvent.press(confirmButton))
}

function renderQueue() {
  const report = {
    ...subject,
    id: 'report-1',
    content: 'Give me your OTP',
    reason: 'scam',
    details: '',
    reporterName: 'Ana Lopez',
    reportedUser: otherUser,
    reportCount: 1,
    createdAt: '2027-01-01T00:00:00.000Z'
  }
  mockApi.onGet('/moderation/reports').reply(200, createPage([report]))
  return renderScreen(ReportQueueScreen)
}

test('a report sends its subject and reason', async () => {
  await submitReport('Spam')

  await waitFor(() =>
    expect(getRequestBodies('post', '/reports')).toEqual([
      { ...subject, reason: 'spam', details: '' }
    ])
  )
})

test('a report needs a reason', async () => {
  await submitReport()

  expect(await screen.findByText('Choose one to continue')).toBeOnTheScreen()
})

test('the reason "Something else" needs details', async () => {
  await submitReport('Something else')

  expect(await screen.findByText('This is required')).toBeOnTheScreen()
})

test("a listing's report screen blocks its owner", async () => {
  mockApi.onGet('/properties/property-1').reply(200, { owner: otherUser })
  await renderScreen(ReportScreen, { params: { subjectType: 'property', subjectId: 'property-1' } })

  fireEvent.press(await screen.findByRole('button', { name: 'Block Paolo G.' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Block' }))

  await waitFor(() => expect(mockApi.history.put).toMatchObject([{ url: '/me/blocks/user-2' }]))
})

test('a confirmed unblock is sent', async () => {
  mockApi.onGet('/me/blocks').reply(200, createPage([otherUser]))
  await renderScreen(BlockedUsersScreen)

  await pressAndConfirm('Unblock', 'Unblock Paolo G.?')

  await waitFor(() => expect(mockApi.history.delete).toMatchObject([{ url: '/me/blocks/user-2' }]))
})

test('suspending needs a reason', async () => {
  await renderQueue()

  await pressAndConfirm('Suspend', 'Suspend Paolo G.?')

  expect(await screen.findByText('This is required')).toBeOnTheScreen()
  expect(mockApi.history.post).toEqual([])
})

test('dismissing needs no reason', async () => {
  await renderQueue()

  await pressAndConfirm('Dismiss', 'Dismiss this report?')

  await waitFor(() =>
    expect(getRequestBodies('post', '/moderation/reports/report-1/decision')).toEqual([
      { action: 'dismiss', reason: '' }
    ])
  )
})
