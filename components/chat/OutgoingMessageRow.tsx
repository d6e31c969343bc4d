import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { checkOnline } from '@/hooks/common/useWrite'
import { removeFromOutbox, setOutboxError, type OutgoingMessage } from '@/lib/chat/outboxSender'
import { showActionMenu } from '@/lib/feedback'
import { translateErrorCode } from '@/lib/i18n'
import { useChatOutboxStore } from '@/lib/stores/chatOutbox'

import { MessageCaption } from './MessageCaption'
import { SpeechBalloon } from './SpeechBalloon'

type OutgoingMessageRowProps = { message: OutgoingMessage }

export const OutgoingMessageRow = memo(function OutgoingMessageRow({
  message: { clientMessageId, body, errorCode }
}: OutgoingMessageRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'common'])

  if (!errorCode) {
    return (
      <View className="gap-1 pb-1">
        <SpeechBalloon text={body} variant="sending" />
        <MessageCaption text={t('status.sending')} isOwnSide icon="time-outline" />
      </View>
    )
  }

  const showMenu = (): void =>
    showActionMenu(translateErrorCode(errorCode), [
      {
        label: t('common:actions.retry'),
        icon: 'refresh',
        onPress: () => {
          if (checkOnline()) setOutboxError(useChatOutboxStore, clientMessageId, null)
        }
      },
      {
        label: t('message.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removeFromOutbox(useChatOutboxStore, clientMessageId)
      }
    ])
  return (
    <View className="gap-1 pb-1">
      <SpeechBalloon text={body} variant="failed" onPress={showMenu} />
      <MessageCaption text={t('status.failed')} isOwnSide icon="alert-circle" color="danger" />
    </View>
  )
})
