import { useEffect, useEffectEvent, useState } from 'react'

import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult
} from 'expo-image-picker'
import { useTranslation } from 'react-i18next'

import { useDevice } from '@/lib/device/DeviceServices'
import { showActionMenu, showErrorToast } from '@/lib/feedback'
import { prepareImage } from '@/lib/images/prepare'
import { createUserStore } from '@/lib/stores/persistence'

type PickOptions = {
  /** Names the destination, so that a photo recovered after a restart goes nowhere else. */
  requestKey: string
  maxCount?: number
  isSelfie?: boolean
  /** Called for each picked image, in order, with the URI of a resized temporary JPEG. */
  onPick: (uri: string) => void | Promise<unknown>
}

export type ImagePicker = {
  /** Offers the gallery when camera permission is denied. */
  openCamera: () => Promise<void>
  openGallery: () => Promise<void>
  isPreparing: boolean
}

const usePickRequestStore = createUserStore<{ requestKey: string | null }>('pickRequest', {
  requestKey: null
})

export function usePickImages({
  requestKey,
  maxCount = 1,
  isSelfie = false,
  onPick
}: PickOptions): ImagePicker {
  const { t } = useTranslation(['listings', 'common'])
  const device = useDevice()
  const [isPreparing, setIsPreparing] = useState(false)

  async function deliverImages({ assets }: ImagePickerResult): Promise<void> {
    setIsPreparing(true)
    for (const { uri } of assets?.slice(0, maxCount) ?? []) {
      await prepareImage(uri)
        .then(onPick)
        .catch(() => showErrorToast(t('errors.invalid_image')))
    }
    setIsPreparing(false)
  }

  async function runPicker(launchPicker: () => Promise<ImagePickerResult>): Promise<void> {
    usePickRequestStore.setState({ requestKey })
    await launchPicker().then(deliverImages, () => showErrorToast(t('picker.failed')))
    usePickRequestStore.setState({ requestKey: null })
  }

  function openGallery(): Promise<void> {
    return runPicker(() =>
      launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true
      })
    )
  }

  async function openCamera(): Promise<void> {
    if (await device.requestCameraPermission()) {
      const cameraType = isSelfie ? CameraType.front : CameraType.back
      return runPicker(() => launchCameraAsync({ cameraType }))
    }
    showActionMenu(t('picker.cameraDenied'), [
      { label: t('picker.chooseFromGallery'), icon: 'images-outline', onPress: openGallery },
      {
        label: t('common:actions.openSettings'),
        icon: 'settings-outline',
        onPress: device.openSettings
      }
    ])
  }

  // Android can end the app while the camera is open, and hands the photo over afterwards.
  const deliverRecoveredImages = useEffectEvent(deliverImages)
  useEffect(() => {
    if (usePickRequestStore.getState().requestKey !== requestKey) return
    usePickRequestStore.setState({ requestKey: null })
    void getPendingResultAsync().then((result) => {
      if (result && 'assets' in result) void deliverRecoveredImages(result)
    })
  }, [requestKey])

  return { openCamera, openGallery, isPreparing }
}
