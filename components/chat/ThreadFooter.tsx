import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Notice } from '@/components/common/Notice'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

import { Composer } from './Composer'

type ThreadFooterProps = { conversation: Schema<'Conversation'> }

/** The composer, or the reason why the user cannot send. */
export function ThreadFooter({ conversation }: ThreadFooterProps): ReactElement {
  const { t } = useTranslation('chat')
  const navigation = useAppNavigation()
  const { bottom } = useSafeAreaInsets()
  const { sendRestriction } = conversation
  const unblock = {
    label: t('restriction.unblock'),
    onPress: () => navigation.navigate('BlockedUsers')
  }
  return (
    <View className="border-t border-border bg-white" style={{ paddingBottom: bottom }}>
      {sendRestriction ? (
        <View className="px-5 py-3">
          <Notice
            tone="neutral"
            icon={sendRestriction === 'read_only' ? 'eye-outline' : 'lock-closed-outline'}
            message={t(`restriction.${sendRestriction}`)}
            action={sendRestriction === 'blocked_by_you' ? unblock : undefined}
          />
        </View>
      ) : (
        <Composer conversation={conversation} />
      )}
    </View>
  )
}
