import { focusManager } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { ThreadScreen } from '@/app/chat/ThreadScreen'
import { ApplicationScreen } from '@/app/pipeline/ApplicationScreen'
import { InquiryScreen } from '@/app/pipeline/InquiryScreen'

import { getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'

const READ_URL = '/me/notifications/read'

describe.each([
  ['/conversations/1', ThreadScreen, { conversationId: '1' }],
  ['/inquiries/1', InquiryScreen, { inquiryId: '1' }],
  ['/applications/1', ApplicationScreen, { inquiryId: '1' }]
])('the screen at %s', (path, component, params) => {
  test('dismisses its notifications from the tray', async () => {
    const { device } = await renderScreen(component, { params })

    expect(device.notifications.dismiss).toHaveBeenCalledWith(path)
  })

  test('marks its notifications read', async () => {
    mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount: 1 })
    mockApi.onPost(READ_URL).reply(200)

    await renderScreen(component, { params })

    await waitFor(() => expect(getRequestBodies('post', READ_URL)).toEqual([{ path }]))
  })
})

describe('in the background', () => {
  beforeAll(() => focusManager.setFocused(false))
  afterAll(() => focusManager.setFocused(undefined))

  test('an open thread keeps its notifications', async () => {
    const { device } = await renderScreen(ThreadScreen, { params: { conversationId: '1' } })

    expect(device.notifications.dismiss).not.toHaveBeenCalled()
  })
})
