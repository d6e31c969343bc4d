import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { clsx } from 'clsx'
import { Image, type ImageProps } from 'expo-image'

import { getAuthorizationHeaders } from '@/lib/api/client'

import { Icon } from './Icon'

type PhotoProps = {
  /** Null shows a neutral tile. */
  url: string | null | undefined
  /** Sets the size and the corners. */
  className: string
  label?: string
  contentFit?: ImageProps['contentFit']
  /** Sends the session token and keeps the image off the disk. */
  isPrivate?: boolean
}

export function Photo({
  url,
  className,
  label = '',
  contentFit = 'cover',
  isPrivate = false
}: PhotoProps): ReactElement {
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
          source={{ uri: url, headers: isPrivate ? getAuthorizationHeaders() : undefined }}
          cachePolicy={isPrivate ? 'none' : 'memory-disk'}
          recyclingKey={url}
          contentFit={contentFit}
          alt={label}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}
