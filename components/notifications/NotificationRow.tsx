import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconTile } from '@/components/common/IconTile'
import type { Schema } from '@/lib/api/types'
import { formatTimeAgo } from '@/lib/dates'
import { openLink } from '@/lib/stores/pendingLink'

import { CATEGORY_STYLES } from './categoryStyles'

type NotificationRowProps = { notification: Schema<'Notification'> }

export function NotificationRow({ notification }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications')
  const { category, title, body, path, isRead, createdAt } = notification
  const timeAgo = formatTimeAgo(createdAt)
  return (
    <Pressable
      role="button"
      aria-label={[!isRead && t('unread'), title, body, timeAgo].filter(Boolean).join(', ')}
      onPress={() => openLink(path)}
      className="flex-row gap-3 py-3 active:opacity-70">
      <IconTile {...CATEGORY_STYLES[category]} />
      <View className="flex-1 gap-0.5">
        <AppText variant={isRead ? 'body' : 'bodyBold'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color={isRead ? 'muted' : 'primary'} numberOfLines={4}>
          {body}
        </AppText>
        <AppText variant="caption" color="muted">
          {timeAgo}
        </AppText>
      </View>
      <View className="w-2.5 pt-1.5">
        {!isRead && <View className="h-2.5 w-2.5 rounded-full bg-info" />}
      </View>
    </Pressable>
  )
}
