import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { CountBadge } from '@/components/common/CountBadge'
import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { useInboxPreview } from '@/hooks/chat/useInboxPreview'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatTimeOrDay } from '@/lib/dates'
import { formatPersonName } from '@/lib/text'
import { haveEqualProps } from '@/utils/haveEqualProps'

type InboxRowProps = { item: Schema<'InboxItem'> }

export const InboxRow = memo(function InboxRow({ item }: InboxRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'common'])
  const navigation = useAppNavigation()
  const preview = useInboxPreview(item)
  const { propertyTitle, unreadCount, isFlagged } = item
  const title = formatPersonName(item.title)
  const time = formatTimeOrDay(item.updatedAt)
  const isUnread = unreadCount > 0
  const spokenParts = [
    title,
    isFlagged && t('flag.title'),
    isUnread && t('common:unreadCount', { count: unreadCount }),
    propertyTitle,
    preview.text,
    time
  ]
  const previewColor = isUnread ? 'primary' : 'muted'

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { conversationId: item.id })}
      className="min-h-[74px] flex-row items-center gap-3 py-2.5 active:opacity-70">
      {item.side === 'first' && propertyTitle !== null ? (
        <Photo url={item.propertyPhotoUrl} className="h-[52px] w-[52px] rounded-control" />
      ) : (
        <Avatar name={item.title} url={item.avatarUrl} size={52} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="bodyBold" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {time}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {propertyTitle ? (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {propertyTitle}
              </AppText>
            ) : null}
            <AppText
              variant={isUnread ? 'label' : 'detail'}
              color={preview.hasFailed ? 'danger' : previewColor}
              numberOfLines={1}>
              {preview.text}
            </AppText>
          </View>
          {isFlagged && <Icon name="flag" size={16} color="warning" />}
          <CountBadge count={unreadCount} variant="primary" />
        </View>
      </View>
    </Pressable>
  )
}, haveEqualProps)
