import { callApi } from '@/lib/api/client'
import type { DeviceServices } from '@/lib/device/DeviceServices'
import { MINUTE_MS } from '@/server/src/rules/calendar'
import type { MediaPurpose } from '@/server/src/rules/media'

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS

/** Uploads a prepared JPEG and returns its URL. `onProgress` receives a fraction from 0 to 1. */
export async function uploadImage(
  { files }: Pick<DeviceServices, 'files'>,
  uri: string,
  purpose: MediaPurpose,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal
): Promise<string> {
  const body = new FormData()
  body.append('purpose', purpose)
  body.append('file', await files.toFormPart({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' }))
  const { url } = await callApi(
    'post',
    '/media',
    { body },
    {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress)
    }
  )
  return url
}
