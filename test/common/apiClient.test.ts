import { onlineManager } from '@tanstack/react-query'

import { callApi } from '@/lib/api/client'

import { mockApi } from '../support/mockApi'

test('a write is refused without a request while offline', async () => {
  onlineManager.setOnline(false)

  const write = callApi('post', '/me/notifications/read', { body: {} })

  await expect(write).rejects.toMatchObject({ code: 'offline' })
  expect(mockApi.history.post).toEqual([])
})
