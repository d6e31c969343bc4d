import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Notice } from '@/components/common/Notice'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { MessageItem } from '@/lib/chat/threadItems'
import { formatDateTime, formatTime } from '@/lib/dates'
import { useDevice } from '@/lib/device/DeviceServices'
import { showActionMenu } from '@/lib/feedback'
import { joinDetails } from '@/lib/text'
import { haveEqualProps } from '@/utils/haveEqualProps'

import { MessageCaption } from './MessageCaption'
import { SpeechBalloon } from './SpeechBalloon'

const RECEIPT_ICONS = { sent: 'checkmark', read: 'checkmark-done' } as const

type StoredMessageRowProps = { item: MessageItem }

export const StoredMessageRow = memo(function StoredMessageRow({
  item: { message, isOwnSide, authorName, hasCaption, receipt }
}: StoredMessageRowProps): ReactElement {
  const { t } = useTranslation('chat')
  const navigation = useAppNavigation()
  const { share } = useDevice()
  const { body, caution, sourceLabel } = message

  if (message.isRemoved || message.senderType === 'system') {
    return (
      <AppText variant="caption" color="muted" className="px-6 py-2.5 text-center">
        {message.isRemoved ? t('message.removed') : body}
      </AppText>
    )
  }

  function reportMessage(): void {
    navigation.navigate('Report', { subjectType: 'message', subjectId: message.id })
  }

  function showMenu(): void {
    showActionMenu(formatDateTime(message.createdAt), [
      { label: t('message.share'), icon: 'share-outline', onPress: () => void share(body) },
      !isOwnSide && {
        label: t('message.report'),
        icon: 'flag-outline',
        isDestructive: true,
        onPress: reportMessage
      }
    ])
  }

  const captionParts = [
    authorName,
    formatTime(message.createdAt),
    receipt && t(`status.${receipt}`)
  ]
  return (
    <View className="gap-1 pb-1">
      <SpeechBalloon text={body} variant={isOwnSide ? 'own' : 'incoming'} onLongPress={showMenu} />
      {message.senderType === 'assistant' && (
        <MessageCaption
          text={
            sourceLabel ? t('assistant.fromFaq', { source: sourceLabel }) : t('assistant.label')
          }
          isOwnSide={isOwnSide}
          icon="sparkles"
          iconColor="warning"
        />
      )}
      {message.senderType === 'user' && hasCaption && (
        <MessageCaption
          text={joinDetails(captionParts)}
          isOwnSide={isOwnSide}
          icon={receipt ? RECEIPT_ICONS[receipt] : undefined}
          iconColor={receipt === 'read' ? 'success' : 'muted'}
        />
      )}
      {caution && (
        <View className="pb-2">
          <Notice
            tone="danger"
            icon="warning"
            title={t(`caution.${caution}.title`)}
            message={t(`caution.${caution}.message`)}
            action={{ label: t('caution.report'), onPress: reportMessage }}
          />
        </View>
      )}
    </View>
  )
}, haveEqualProps)
