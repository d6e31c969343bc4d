import { callApi } from '@/lib/api/client'
import { invalidateQueries } from '@/lib/api/queryClient'

export function refreshNotifications(): Promise<void> {
  return invalidateQueries(['/me/notifications', '/me/notifications/unread-count'])
}

export async function markSubjectRead(path: string): Promise<void> {
  try {
    await callApi('post', '/me/notifications/read', { body: { path } })
    await refreshNotifications()
  } catch {
    // Offline, the subject still opens and its notifications stay unread.
  }
}
