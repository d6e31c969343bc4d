import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { clsx } from 'clsx'
import { Image, type ImageProps } from 'expo-image'

import { getAuthorizationHeaders } from '@/lib/api/client'
import { useDevice } from '@/lib/device/DeviceServices'

import { Icon } from './Icon'

type PhotoProps = {
  /** Null shows a neutral tile. */
  url: string | null | undefined
  /** A smaller copy, shown until `url` has loaded. */
  placeholderUrl?: string
  /** Sets the size and the corners. */
  className: string
  label?: string
  contentFit?: ImageProps['contentFit']
  /** Sends the session token and keeps the image off the disk. */
  isPrivate?: boolean
  /** False decodes every pixel, for a photo that can be zoomed. */
  allowDownscaling?: boolean
  onLoad?: ImageProps['onLoad']
}

export function Photo({
  url,
  placeholderUrl,
  className,
  label = '',
  contentFit = 'cover',
  isPrivate = false,
  allowDownscaling,
  onLoad
}: PhotoProps): ReactElement {
  const { files } = useDevice()
  const isCropped = contentFit === 'cover'
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden',
        isCropped && 'bg-surface',
        className
      )}>
      {isCropped && <Icon name="image-outline" color="inputBorder" />}
      {url ? (
        <Image
          source={{
            uri: files.relocateRetained?.(url) ?? url,
            headers: isPrivate ? getAuthorizationHeaders() : undefined
          }}
          cachePolicy={isPrivate ? 'none' : 'memory-disk'}
          recyclingKey={url}
          contentFit={contentFit}
          placeholder={placeholderUrl ? { uri: placeholderUrl } : undefined}
          placeholderContentFit={contentFit}
          allowDownscaling={allowDownscaling}
          onLoad={onLoad}
          alt={label}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}
