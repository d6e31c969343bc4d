import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { PermissionNotice } from '@/components/notifications/PermissionNotice'
import { PreferenceCard } from '@/components/notifications/PreferenceCard'
import { useApiQuery } from '@/hooks/common/useApiQuery'

export function NotificationPreferencesScreen(): ReactElement {
  const { t } = useTranslation('notifications')
  const preferences = useApiQuery('/me/notification-preferences', {})

  return (
    <Screen>
      <ScreenHeader title={t('preferences.title')} />
      <QueryView query={preferences} skeleton="cards">
        {({ items }) => (
          <ScreenBody onRefresh={preferences.refetch}>
            <PermissionNotice />
            <AppText color="muted">{t('preferences.intro')}</AppText>
            {items.map((preference) => (
              <PreferenceCard key={preference.category} preference={preference} />
            ))}
            <AppText variant="detail" color="muted">
              {t('preferences.closedAppNote')}
            </AppText>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  )
}
