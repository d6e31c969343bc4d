import type { ReactElement } from 'react'

import Pdf from 'react-native-pdf'

import { colors } from '@/constants/theme'

import type { PdfViewProps } from '../DeviceServices'

export function NativePdfView({ url, headers, onLoad, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      // The library's cache ignores headers, so it would serve one user's file to the next.
      source={{ uri: url, headers, cache: false }}
      trustAllCerts={false}
      onLoadComplete={onLoad}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.surface }}
    />
  )
}
