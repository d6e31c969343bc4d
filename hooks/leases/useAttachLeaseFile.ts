import { getDocumentAsync } from 'expo-document-picker'

import { useWrite, type Write } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { ApiError } from '@/lib/api/errors'
import { useDevice } from '@/lib/device/DeviceServices'
import { MINUTE_MS } from '@/server/src/rules/calendar'
import { MAX_LEASE_FILE_BYTES } from '@/server/src/rules/leases'

import type { LeaseForm } from './useLeaseForm'

const PDF_TYPE = 'application/pdf'
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS

/** Lets the user pick a PDF, uploads it, and stores its id and name in `form`. */
export function useAttachLeaseFile(form: LeaseForm, workspaceId: string): Write<void, void> {
  const { files } = useDevice()

  async function attachFile(): Promise<void> {
    const asset = (await getDocumentAsync({ type: PDF_TYPE })).assets?.[0]
    if (!asset) return
    if ((asset.size ?? 0) > MAX_LEASE_FILE_BYTES) throw new ApiError(413, 'lease_file_too_large')

    const body = new FormData()
    const file = { uri: asset.uri, name: 'lease.pdf', mimeType: PDF_TYPE }
    body.append('file', await files.toFormPart(file))
    const { id } = await callApi(
      'post',
      '/workspaces/{id}/lease-files',
      { params: { id: workspaceId }, body },
      { timeout: UPLOAD_TIMEOUT_MS }
    )
    form.setValue('fileName', asset.name)
    form.setValue('fileId', id, { shouldValidate: true })
  }

  return useWrite(attachFile, { invalidates: [] })
}
