import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'

import type { PdfViewProps } from '@/lib/device/DeviceServices'

import { fetchBlob } from './previewFiles'

export function PreviewPdfView({
  url,
  headers,
  onLoad,
  onError
}: PdfViewProps): ReactElement | null {
  const [blobUrl, setBlobUrl] = useState<string>()
  const loadDocument = useEffectEvent((documentUrl: string) => {
    fetchBlob(documentUrl, headers)
      .then((blob) => setBlobUrl(URL.createObjectURL(blob)))
      .then(onLoad, onError)
  })
  useEffect(() => loadDocument(url), [url])

  if (!blobUrl) return null
  return (
    <iframe title="PDF" src={`${blobUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  )
}
