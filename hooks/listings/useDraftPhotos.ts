import { useEffect, useEffectEvent, useState } from 'react'

import { useWatch } from 'react-hook-form'

import type { AppForm } from '@/hooks/common/useAppForm'
import { useIsOnline } from '@/hooks/common/useIsOnline'
import { usePickImages, type ImagePicker } from '@/hooks/media/usePickImages'
import { getErrorCode } from '@/lib/api/errors'
import { useDevice } from '@/lib/device/DeviceServices'
import { showRequestError } from '@/lib/feedback'
import { uploadImage } from '@/lib/images/upload'
import { deleteLocalCopies, isUploadExpired } from '@/lib/listings/drafts'
import type { DraftPhoto, ListingValues, ParsedListing } from '@/lib/listings/form'
import { MAX_PHOTO_COUNT } from '@/server/src/rules/properties'

/** A number is the fraction that has been sent. */
export type UploadState = 'uploaded' | 'waiting' | 'failed' | number

export type DraftPhotos = {
  photos: DraftPhoto[]
  picker: ImagePicker
  getUploadState: (photo: DraftPhoto) => UploadState
  retryUpload: (photo: DraftPhoto) => void
  movePhoto: (photo: DraftPhoto, toIndex: number) => void
  removePhoto: (photo: DraftPhoto) => void
}

/** Keeps a copy of each picked photo, and uploads them one at a time while there is a connection. */
export function useDraftPhotos(
  form: AppForm<ListingValues, ParsedListing>,
  draftKey: string
): DraftPhotos {
  const { files } = useDevice()
  const isOnline = useIsOnline()
  const photos = useWatch({ control: form.control, name: 'photos' })
  const [failedUris, setFailedUris] = useState<string[]>([])
  const [progress, setProgress] = useState({ uri: '', fraction: 0 })
  const nextPhoto = photos.find(({ uri, url }) => !url && !failedUris.includes(uri))
  const uploadingUri = isOnline ? nextPhoto?.uri : undefined

  function updatePhotos(update: (current: DraftPhoto[]) => DraftPhoto[]): void {
    form.setValue('photos', update(form.getValues('photos')), { shouldValidate: true })
  }

  function listOtherPhotos(current: DraftPhoto[], { uri }: DraftPhoto): DraftPhoto[] {
    return current.filter((photo) => photo.uri !== uri)
  }

  const picker = usePickImages({
    requestKey: draftKey,
    maxCount: MAX_PHOTO_COUNT - photos.length,
    onPick: async (temporaryUri) => {
      const photo = { uri: await files.retain(temporaryUri), url: null, isLocal: true }
      updatePhotos((current) => [...listOtherPhotos(current, photo), photo])
    }
  })

  const requeueExpiredUploads = useEffectEvent(() => {
    if (!photos.some(isUploadExpired)) return
    updatePhotos((current) =>
      current.map((photo) => (isUploadExpired(photo) ? { ...photo, url: null } : photo))
    )
  })
  useEffect(() => requeueExpiredUploads(), [])

  const recordUpload = useEffectEvent((uri: string, url: string) =>
    updatePhotos((current) =>
      current.map((photo) =>
        photo.uri === uri ? { ...photo, url, uploadedAt: Date.now() } : photo
      )
    )
  )
  useEffect(() => {
    if (!uploadingUri) return
    const controller = new AbortController()
    const reportProgress = (fraction: number): void => setProgress({ uri: uploadingUri, fraction })
    uploadImage({ files }, uploadingUri, 'property', reportProgress, controller.signal).then(
      (url) => recordUpload(uploadingUri, url),
      (error: unknown) => {
        if (controller.signal.aborted) return
        setFailedUris((current) => [...current, uploadingUri])
        if (getErrorCode(error) !== 'offline') showRequestError(error)
      }
    )
    return () => controller.abort()
  }, [files, uploadingUri])

  return {
    photos,
    picker,
    getUploadState({ uri, url }) {
      if (url) return 'uploaded'
      if (uri === uploadingUri) return uri === progress.uri ? progress.fraction : 0
      return failedUris.includes(uri) ? 'failed' : 'waiting'
    },
    retryUpload: (photo) => setFailedUris(failedUris.filter((uri) => uri !== photo.uri)),
    movePhoto: (photo, toIndex) =>
      updatePhotos((current) => {
        const others = listOtherPhotos(current, photo)
        const moved = current.filter(({ uri }) => uri === photo.uri)
        return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)]
      }),
    removePhoto(photo) {
      updatePhotos((current) => listOtherPhotos(current, photo))
      deleteLocalCopies(files, [photo])
    }
  }
}
