import { useQuery } from '@tanstack/react-query'

import { useDevice } from '@/lib/device/DeviceServices'

export const PERMISSION_QUERY_KEY = ['notification-permission']

/** Undefined until known. Rechecks on each return to the foreground, such as from Settings. */
export function useIsNotificationPermitted(): boolean | undefined {
  const { notifications } = useDevice()
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: async () => (await notifications.getPermission()) === 'granted',
    staleTime: 0,
    gcTime: 0
  }).data
}
