import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { ProgressBar } from '@/components/common/ProgressBar'
import type { UploadState } from '@/hooks/listings/useDraftPhotos'

type PhotoTileProps = {
  uri: string
  index: number
  uploadState: UploadState
  onRetry: () => void
  onMenuPress: () => void
}

export function PhotoTile({
  uri,
  index,
  uploadState,
  onRetry,
  onMenuPress
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const isCover = index === 0
  const number = index + 1
  const isSending = typeof uploadState === 'number'

  return (
    <View className={clsx('p-1', isCover ? 'aspect-[7/4] w-full' : 'aspect-square w-[33.33%]')}>
      <View
        className={clsx('flex-1 overflow-hidden', isCover ? 'rounded-photo' : 'rounded-control')}>
        <Photo url={uri} label={t('photos.name', { number })} className="flex-1" />
        {(isSending || uploadState === 'waiting') && (
          <View className="absolute inset-0 items-center justify-center gap-1 bg-primary/75 pt-3">
            <AppText variant="caption" weight="bold" color="white">
              {isSending ? `${Math.round(uploadState * 100)}%` : t('photos.waiting')}
            </AppText>
            {isSending && <ProgressBar fraction={uploadState} color="accent" className="w-3/5" />}
          </View>
        )}
        {uploadState === 'failed' && (
          <Pressable
            role="button"
            aria-label={t('photos.retry', { number })}
            onPress={() => onRetry()}
            className="absolute inset-0 items-center justify-center bg-danger/90 pt-3 active:opacity-70">
            <Icon name="refresh" size={22} color="white" />
            <AppText variant="caption" weight="bold" color="white">
              {t('common:actions.retry')}
            </AppText>
          </Pressable>
        )}
        {isCover && (
          <View className="absolute left-3 top-3">
            <Badge label={t('photos.cover')} isOnPhoto />
          </View>
        )}
        <Pressable
          role="button"
          aria-label={t('photos.options', { number })}
          onPress={() => onMenuPress()}
          className={clsx(
            'absolute h-11 w-11 items-end p-1.5 active:opacity-70',
            isCover ? 'right-1.5 top-1.5' : 'right-0 top-0'
          )}>
          <View className="h-7 w-7 items-center justify-center rounded-full bg-white">
            <Icon name="ellipsis-horizontal" size={16} />
          </View>
        </Pressable>
      </View>
    </View>
  )
}
