import { getAuthorizationHeaders } from '@/lib/api/client'
import { useDevice } from '@/lib/device/DeviceServices'

import { useWrite, type Write } from './useWrite'

/** Downloads a file from the API as the signed-in user and offers to save or share it. */
export function useSaveRemoteFile(): Write<{ url: string; name: string }, void> {
  const { files } = useDevice()
  return useWrite(
    ({ url, name }) => files.saveRemoteFile({ url, name, headers: getAuthorizationHeaders() }),
    { invalidates: [] }
  )
}
