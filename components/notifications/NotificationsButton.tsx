import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useUnreadNotificationCount } from '@/hooks/notifications/useUnreadNotificationCount'

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation('notifications')
  const navigation = useAppNavigation()
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}
