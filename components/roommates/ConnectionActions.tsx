import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { useConnection } from '@/hooks/roommates/useConnection'
import type { Schema } from '@/lib/api/types'

type ConnectionActionsProps = { match: Schema<'RoommateMatch'>; size: 'regular' | 'small' }

export function ConnectionActions({ match, size }: ConnectionActionsProps): ReactElement {
  const { t } = useTranslation('roommates')
  const { connect, accept, decline, cancel, openChat, isConnecting, isWithdrawing } =
    useConnection(match)

  switch (match.connection.status) {
    case 'none':
      return (
        <Button
          label={t('connection.connect')}
          size={size}
          isBusy={isConnecting}
          onPress={connect}
        />
      )
    case 'sent':
      return (
        <Button
          label={t('connection.requested')}
          icon="checkmark"
          variant="secondary"
          size={size}
          isBusy={isWithdrawing}
          onPress={cancel}
        />
      )
    case 'received':
      return (
        <View className="flex-row gap-2">
          <Button
            label={t('connection.decline.confirm')}
            variant="secondary"
            size={size}
            className="flex-1"
            isBusy={isWithdrawing}
            onPress={decline}
          />
          <Button
            label={t('connection.accept')}
            size={size}
            className="flex-1"
            isBusy={isConnecting}
            onPress={accept}
          />
        </View>
      )
    case 'connected':
      return (
        <Button
          label={t('connection.message')}
          icon="chatbubble-outline"
          variant={size === 'small' ? 'secondary' : 'primary'}
          size={size}
          onPress={openChat}
        />
      )
    case 'declined':
      return (
        <AppText variant="label" color="muted" className="py-3 text-center">
          {t('connection.declined')}
        </AppText>
      )
  }
}
