import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { formatPattern } from '@/lib/dates'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account')
  const navigation = useAppNavigation()
  const { name, avatarUrl, email, phone, createdAt } = useCurrentUser()
  return (
    <Card variant="dark" className="gap-3">
      <View className="flex-row items-start justify-between">
        <Avatar name={name} url={avatarUrl} size={60} />
        <IconButton
          icon="create-outline"
          label={t('profile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <View>
        <AppText role="heading" variant="heading" color="white" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="detail" color="onPrimaryMuted" numberOfLines={1}>
          {email ?? formatPhoneNumber(phone ?? '')}
        </AppText>
        <AppText variant="detail" color="onPrimaryMuted">
          {t('profile.joined', { month: formatPattern(createdAt, 'MMMM yyyy') })}
        </AppText>
      </View>
    </Card>
  )
}
