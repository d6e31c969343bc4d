import type { Files } from '@/lib/device/DeviceServices'

import { isPermissionGranted } from './permissions'

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers })
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`)
  return response.blob()
}

function downloadFile(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

export const previewFiles: Files = {
  async saveImage(base64Png, name) {
    if (!isPermissionGranted('photos')) return false
    downloadFile(`data:image/png;base64,${base64Png}`, name)
    return true
  },
  async saveRemoteFile({ url, headers, name }) {
    downloadFile(URL.createObjectURL(await fetchBlob(url, headers)), name)
  },
  // A data URL survives a reload, which a blob URL does not.
  async retain(uri) {
    const reader = new FileReader()
    reader.readAsDataURL(await fetchBlob(uri))
    await new Promise((resolve) => (reader.onloadend = resolve))
    return String(reader.result)
  },
  deleteRetained: async () => {},
  deleteAll: async () => {},
  toFormPart: async ({ uri, name, mimeType }) =>
    new File([await fetchBlob(uri)], name, { type: mimeType })
}
