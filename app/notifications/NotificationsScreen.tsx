import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { Section } from '@/components/common/Section'
import { NotificationRow } from '@/components/notifications/NotificationRow'
import { PermissionNotice } from '@/components/notifications/PermissionNotice'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useUnreadNotificationCount } from '@/hooks/notifications/useUnreadNotificationCount'
import { useDevice } from '@/lib/device/DeviceServices'
import type { ScreenProps } from '@/lib/navigation/routes'

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications')
  const notifications = useApiList('/me/notifications', {})
  const unreadCount = useUnreadNotificationCount()
  const device = useDevice()
  const markAllRead = useApiWrite('post', '/me/notifications/read', {
    onSuccess: () => void device.notifications.dismiss(null)
  })
  const openPreferences = (): void => navigation.navigate('NotificationPreferences')

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        trailing={
          <IconButton
            icon="options-outline"
            label={t('preferences.title')}
            onPress={openPreferences}
          />
        }
      />
      <QueryList
        query={notifications}
        getKey={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        header={
          <View className="gap-4 pb-1">
            <PermissionNotice />
            {unreadCount > 0 && (
              <Section
                title={t('unreadCount', { countText: unreadCount > 99 ? '99+' : unreadCount })}
                action={{ label: t('markAllRead'), onPress: () => markAllRead.run({ body: {} }) }}
              />
            )}
          </View>
        }
        empty={{
          icon: 'notifications-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: openPreferences }
        }}
      />
    </Screen>
  )
}
