import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import { IconButton } from '@/components/common/IconButton'
import { Photo } from '@/components/common/Photo'
import type { IdPhotoKind } from '@/hooks/verification/useIdSubmission'

type IdPhotoPreviewProps = { kind: IdPhotoKind; url: string | null; onRetake?: () => void }

/** Shows the whole photo, uncropped, and keeps it out of the image cache. */
export function IdPhotoPreview({ kind, url, onRetake }: IdPhotoPreviewProps): ReactElement {
  const { t } = useTranslation('verification')
  const name = t(`${kind}.name`)
  return (
    <View className="overflow-hidden rounded-photo bg-surface">
      <Photo url={url} label={name} isPrivate contentFit="contain" className="aspect-[8/5]" />
      <View className="absolute bottom-3 left-3">
        <Badge label={name} isOnPhoto />
      </View>
      {onRetake && (
        <IconButton
          icon="camera-reverse-outline"
          label={t('retakePhoto', { name })}
          variant="floating"
          className="absolute right-3 top-3"
          onPress={onRetake}
        />
      )}
    </View>
  )
}
