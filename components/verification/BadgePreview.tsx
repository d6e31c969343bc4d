import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'

/** The verified user as others see them. */
export function BadgePreview(): ReactElement {
  const { t } = useTranslation()
  const { name, avatarUrl } = useCurrentUser()
  return (
    <Card className="flex-row items-center gap-3 self-center">
      <Avatar name={name} url={avatarUrl} size={52} />
      <View className="shrink items-start gap-1">
        <AppText variant="bodyBold">{name}</AppText>
        <Badge label={t('idVerified')} tone="success" icon="shield-checkmark" />
      </View>
    </Card>
  )
}
