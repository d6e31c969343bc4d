import { useEffect, useRef, useState } from 'react'

import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useWrite, type Write } from '@/hooks/common/useWrite'
import { usePickImages, type ImagePicker } from '@/hooks/media/usePickImages'
import { callApi } from '@/lib/api/client'
import { useDevice, type DeviceServices } from '@/lib/device/DeviceServices'
import { uploadImage } from '@/lib/images/upload'
import { createUserStore } from '@/lib/stores/persistence'
import { useSessionStore } from '@/lib/stores/session'

export const ID_PHOTO_KINDS = ['front', 'selfie'] as const

export type IdPhotoKind = (typeof ID_PHOTO_KINDS)[number]

type IdPhotoUris = Record<IdPhotoKind, string | null>

type IdSubmission = {
  uris: IdPhotoUris
  pickers: Record<IdPhotoKind, ImagePicker>
  removePhoto: (kind: IdPhotoKind) => void
  submit: Write<void, void>
  /** From 0 to 1, over both photos. */
  uploadFraction: number
}

// Persisted so that the first photo survives Android ending the app while it takes the second.
const useIdPhotoStore = createUserStore<IdPhotoUris>('idPhotos', { front: null, selfie: null })

function deletePhoto({ files }: DeviceServices, kind: IdPhotoKind): void {
  const uri = useIdPhotoStore.getState()[kind]
  if (uri) void files.deleteRetained(uri)
  useIdPhotoStore.setState({ [kind]: null })
}

function markIdPending(): void {
  useSessionStore.setState(({ user }) => ({
    user: user && { ...user, idStatus: 'pending', idRejectReason: null }
  }))
}

/** Holds the two photos until they are submitted, and deletes them from the phone on unmount. */
export function useIdSubmission(onSubmitted: () => void): IdSubmission {
  const device = useDevice()
  const uris = useIdPhotoStore()
  const allowLeaving = useDiscardGuard(uris.front !== null || uris.selfie !== null)
  const [fractions, setFractions] = useState({ front: 0, selfie: 0 })
  // A retry sends only the photo that failed.
  const uploadedUrls = useRef(new Map<string, string>())

  const front = usePickImages({
    requestKey: 'id-front',
    onPick: (uri) => useIdPhotoStore.setState({ front: uri })
  })
  const selfie = usePickImages({
    requestKey: 'id-selfie',
    isSelfie: true,
    onPick: (uri) => useIdPhotoStore.setState({ selfie: uri })
  })

  async function uploadPhoto(kind: IdPhotoKind): Promise<string> {
    const uri = uris[kind]
    if (!uri) throw new Error(`The ${kind} photo is missing`)
    const url =
      uploadedUrls.current.get(uri) ??
      (await uploadImage(device, uri, 'id_document', (fraction) =>
        setFractions((current) => ({ ...current, [kind]: fraction }))
      ))
    uploadedUrls.current.set(uri, url)
    return url
  }

  const submit = useWrite(
    async () => {
      const body = { frontUrl: await uploadPhoto('front'), selfieUrl: await uploadPhoto('selfie') }
      await callApi('post', '/id-submissions', { body })
    },
    {
      onSuccess: () => {
        allowLeaving()
        markIdPending()
        onSubmitted()
      }
    }
  )

  useEffect(() => () => ID_PHOTO_KINDS.forEach((kind) => deletePhoto(device, kind)), [device])

  return {
    uris,
    pickers: { front, selfie },
    removePhoto: (kind) => deletePhoto(device, kind),
    submit,
    uploadFraction: (fractions.front + fractions.selfie) / 2
  }
}
