import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

export function ProfileHeader(): ReactElement {
  const { name, avatarUrl, email, phone } = useCurrentUser()
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={name} url={avatarUrl} size={68} />
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText color="muted" numberOfLines={1}>
          {email ?? formatPhoneNumber(phone ?? '')}
        </AppText>
      </View>
    </View>
  )
}
