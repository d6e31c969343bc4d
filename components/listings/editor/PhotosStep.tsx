import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldError } from '@/components/common/FieldError'
import { Notice } from '@/components/common/Notice'
import type { DraftPhotos } from '@/hooks/listings/useDraftPhotos'
import { showActionMenu } from '@/lib/feedback'
import type { DraftPhoto, ListingControl } from '@/lib/listings/form'
import { MAX_PHOTO_COUNT } from '@/server/src/rules/properties'

import { AddPhotoTile } from './AddPhotoTile'
import { PhotoTile } from './PhotoTile'

type PhotosStepProps = { control: ListingControl; draftPhotos: DraftPhotos }

export function PhotosStep({ control, draftPhotos }: PhotosStepProps): ReactElement {
  const { t } = useTranslation('listings')
  const { errors } = useFormState({ control, name: 'photos' })
  const { photos, picker, getUploadState, retryUpload, movePhoto, removePhoto } = draftPhotos

  function openPhotoMenu(photo: DraftPhoto, index: number): void {
    showActionMenu(t('photos.name', { number: index + 1 }), [
      index > 0 && {
        label: t('photos.makeCover'),
        icon: 'star-outline',
        onPress: () => movePhoto(photo, 0)
      },
      index > 1 && {
        label: t('photos.moveEarlier'),
        icon: 'arrow-back',
        onPress: () => movePhoto(photo, index - 1)
      },
      index < photos.length - 1 && {
        label: t('photos.moveLater'),
        icon: 'arrow-forward',
        onPress: () => movePhoto(photo, index + 1)
      },
      {
        label: t('photos.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removePhoto(photo)
      }
    ])
  }

  const addTile = { isLarge: photos.length === 0, isBusy: picker.isPreparing }
  return (
    <>
      <FieldError code={errors.photos?.message} />
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.uri}
            uri={photo.uri}
            index={index}
            uploadState={getUploadState(photo)}
            onRetry={() => retryUpload(photo)}
            onMenuPress={() => openPhotoMenu(photo, index)}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <>
            <AddPhotoTile
              {...addTile}
              icon="camera-outline"
              label={t('photos.camera')}
              onPress={picker.openCamera}
            />
            <AddPhotoTile
              {...addTile}
              icon="images-outline"
              label={t('photos.gallery')}
              onPress={picker.openGallery}
            />
          </>
        )}
      </View>
      {photos.length === 0 && (
        <Notice
          tone="neutral"
          icon="bulb-outline"
          title={t('photos.tipTitle')}
          message={t('photos.tip')}
        />
      )}
    </>
  )
}
