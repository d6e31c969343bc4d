import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useIsNotificationPermitted } from '@/hooks/notifications/useIsNotificationPermitted'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import { useDevice } from '@/lib/device/DeviceServices'
import { useNotificationPermissionStore } from '@/lib/stores/notificationPermission'

/** After the one system prompt, only the phone's settings can grant the permission. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('notifications')
  const { openSettings } = useDevice()
  const isPermitted = useIsNotificationPermitted()
  const requestPermission = useRequestNotificationPermission()
  const hasPrompted = useNotificationPermissionStore((state) => state.hasPrompted)

  if (isPermitted !== false) return null
  return (
    <Notice
      icon="notifications-off"
      title={t('permission.title')}
      message={t('permission.message')}
      action={{
        label: t('permission.turnOn'),
        onPress: hasPrompted ? openSettings : requestPermission
      }}
    />
  )
}
