import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Photo } from '@/components/common/Photo'
import { Sheet } from '@/components/common/Sheet'
import { ZoomablePhoto } from '@/components/explore/ZoomablePhoto'
import type { IdPhotoKind } from '@/hooks/verification/useIdSubmission'

type IdPhotoPreviewProps = { kind: IdPhotoKind; url: string | null; onRetake?: () => void }

/** Shows the whole photo, enlarges it on a press, and keeps it out of the image cache. */
export function IdPhotoPreview({ kind, url, onRetake }: IdPhotoPreviewProps): ReactElement {
  const { t } = useTranslation('verification')
  const [isEnlarged, setIsEnlarged] = useState(false)
  const name = t(`${kind}.name`)
  return (
    <View className="aspect-[5/3] overflow-hidden rounded-photo bg-surface">
      <Pressable
        role="button"
        aria-label={t('enlargePhoto', { name })}
        onPress={() => setIsEnlarged(true)}
        className="flex-1 active:opacity-70">
        <Photo url={url} label={name} isPrivate contentFit="contain" className="flex-1" />
        <View className="absolute bottom-2 right-2 rounded-full bg-white p-1.5">
          <Icon name="expand" size={16} />
        </View>
      </Pressable>
      {onRetake && (
        <IconButton
          icon="camera-reverse-outline"
          label={t('retakePhoto', { name })}
          variant="floating"
          className="absolute right-2 top-2"
          onPress={onRetake}
        />
      )}
      {isEnlarged && (
        <Sheet title={name} isFullHeight onClose={() => setIsEnlarged(false)}>
          <ZoomablePhoto url={url} label={name} isPrivate />
        </Sheet>
      )}
    </View>
  )
}
