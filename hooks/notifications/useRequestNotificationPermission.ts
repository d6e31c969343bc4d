import { useCallback } from 'react'

import { queryClient } from '@/lib/api/queryClient'
import { useDevice } from '@/lib/device/DeviceServices'
import { useNotificationPermissionStore } from '@/lib/stores/notificationPermission'

import { PERMISSION_QUERY_KEY } from './useIsNotificationPermitted'

/**
 * Returns a function to call when the user starts waiting for something, such as a reply.
 * It shows the system prompt once per installation.
 */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { notifications } = useDevice()
  return useCallback(async () => {
    if (useNotificationPermissionStore.getState().hasPrompted) return
    useNotificationPermissionStore.setState({ hasPrompted: true })
    await notifications.requestPermission()
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY })
  }, [notifications])
}
