import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { useIsSocketConnected } from '@/hooks/chat/useIsSocketConnected'
import { useThreadMenu } from '@/hooks/chat/useThreadMenu'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useIsOnline } from '@/hooks/common/useIsOnline'
import type { Schema } from '@/lib/api/types'
import { formatPersonName } from '@/lib/text'

type ThreadHeaderProps = { conversation: Schema<'Conversation'> }

export function ThreadHeader({ conversation }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation(['chat', 'common'])
  const navigation = useAppNavigation()
  const showMenu = useThreadMenu(conversation)
  const isOnline = useIsOnline()
  const isConnecting = !useIsSocketConnected() && isOnline
  const { name, avatarUrl, isIdVerified } = conversation.counterpart
  return (
    <View className="flex-row items-center gap-2.5 border-b border-border px-5 py-2">
      <IconButton
        icon="chevron-back"
        label={t('common:actions.back')}
        onPress={navigation.goBack}
      />
      <Avatar name={name} url={avatarUrl} size={40} />
      <View className="flex-1">
        <AppText role="heading" variant="bodyBold" numberOfLines={1}>
          {formatPersonName(name)}
        </AppText>
        {isConnecting && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {t('thread.connecting')}
          </AppText>
        )}
        {isIdVerified && !isConnecting && (
          <AppText variant="caption" weight="bold" color="success" numberOfLines={1}>
            {t('common:idVerified')}
          </AppText>
        )}
      </View>
      <IconButton icon="ellipsis-horizontal" label={t('common:actions.more')} onPress={showMenu} />
    </View>
  )
}
