import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AddRoleRows } from '@/components/account/AddRoleRows'
import { HelpRow } from '@/components/account/HelpRow'
import { IdStatusCard } from '@/components/account/IdStatusCard'
import { ModeSwitch } from '@/components/account/ModeSwitch'
import { ProfileCard } from '@/components/account/ProfileCard'
import { Button } from '@/components/common/Button'
import { CountBadge } from '@/components/common/CountBadge'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useCurrentUser, useMode, useOptionalWorkspace } from '@/hooks/account/useCurrentUser'
import { useSessionActions } from '@/hooks/account/useSessionActions'
import { useUnreadNotificationCount } from '@/hooks/notifications/useUnreadNotificationCount'
import { invalidateQueries } from '@/lib/api/queryClient'
import { confirmAction } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['account', 'common'])
  const { roles } = useCurrentUser()
  const workspace = useOptionalWorkspace()
  const isManaging = useMode() === 'managing'
  const unreadCount = useUnreadNotificationCount()
  const { signOut } = useSessionActions()

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true
    })
    if (isConfirmed) await signOut()
  }

  return (
    <Screen>
      <ScreenHeader title={t('common:account')} />
      <ScreenBody onRefresh={invalidateQueries}>
        <ProfileCard />
        <ModeSwitch />
        <IdStatusCard />
        <View>
          <ListRow
            icon="notifications-outline"
            title={t('menu.notifications')}
            trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
            onPress={() => navigation.navigate('Notifications')}
          />
          {isManaging ? (
            <>
              <ListRow
                icon="briefcase-outline"
                title={t('menu.workspace')}
                subtitle={workspace?.name}
                onPress={() => navigation.navigate('Workspace')}
              />
              <ListRow
                icon="sparkles-outline"
                title={t('menu.assistant')}
                onPress={() => navigation.navigate('AssistantSettings')}
              />
              <ListRow
                icon="school-outline"
                title={t('common:tabs.Communities')}
                onPress={() => navigation.navigate('CommunityDirectory')}
              />
            </>
          ) : (
            <ListRow
              icon="heart-outline"
              title={t('menu.saved')}
              onPress={() => navigation.navigate('SavedListings')}
            />
          )}
          {!workspace && <AddRoleRows />}
          {roles.includes('moderator') && (
            <ListRow
              icon="shield-half-outline"
              title={t('moderation.title')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
          <ListRow
            icon="settings-outline"
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <HelpRow />
        </View>
        <Button
          label={t('signOut.confirm')}
          icon="log-out-outline"
          variant="secondary"
          onPress={confirmSignOut}
        />
      </ScreenBody>
    </Screen>
  )
}
