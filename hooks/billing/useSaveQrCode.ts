import { useRef, useState } from 'react'

import { useTranslation } from 'react-i18next'
import type Svg from 'react-native-svg'

import { useDevice } from '@/lib/device/DeviceServices'
import { showErrorToast, showSuccessToast } from '@/lib/feedback'

type QrCodeSaver = {
  setSvg: (svg: Svg | null) => void
  saveQrCode: () => void
  isPermissionDenied: boolean
}

export function useSaveQrCode(): QrCodeSaver {
  const { t } = useTranslation('billing')
  const { files } = useDevice()
  const svgRef = useRef<Svg | null>(null)
  const [isPermissionDenied, setIsPermissionDenied] = useState(false)

  async function savePng(base64Png: string): Promise<void> {
    try {
      // iOS breaks base64 into lines.
      const isSaved = await files.saveImage(base64Png.replace(/\s/g, ''), 'pugad-qr-ph.png')
      setIsPermissionDenied(!isSaved)
      if (isSaved) showSuccessToast(t('pay.qrSaved'))
    } catch {
      showErrorToast(t('pay.qrSaveFailed'))
    }
  }

  return {
    setSvg: (svg) => {
      svgRef.current = svg
    },
    saveQrCode: () => svgRef.current?.toDataURL(savePng),
    isPermissionDenied
  }
}
