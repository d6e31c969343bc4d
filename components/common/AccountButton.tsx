import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

import { Avatar } from './Avatar'

export function AccountButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { name, avatarUrl } = useCurrentUser()
  return (
    <Pressable
      role="button"
      aria-label={t('account')}
      onPress={() => navigation.navigate('Account')}
      className="active:opacity-70">
      <Avatar name={name} url={avatarUrl} />
    </Pressable>
  )
}
