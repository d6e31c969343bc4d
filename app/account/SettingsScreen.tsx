import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AddRoleRows } from '@/components/account/AddRoleRows'
import { LanguageRow } from '@/components/account/LanguageRow'
import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { Section } from '@/components/common/Section'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useSaveRemoteFile } from '@/hooks/common/useSaveRemoteFile'
import { getApiUrl } from '@/lib/api/client'
import { useDevice } from '@/lib/device/DeviceServices'
import type { ScreenProps } from '@/lib/navigation/routes'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('account')
  const { name, avatarUrl, email, phone } = useCurrentUser()
  const { openUrl } = useDevice()
  const saveFile = useSaveRemoteFile()

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody>
        <View>
          <ListRow
            leading={<Avatar name={name} url={avatarUrl} />}
            title={name}
            subtitle={t('profile.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <AddRoleRows />
        </View>
        <Section title={t('settings.signIn')}>
          <View>
            <ListRow
              icon="mail-outline"
              title={t('identifier.email.title')}
              subtitle={email ?? t('settings.notAdded')}
              onPress={() => navigation.navigate('ChangeIdentifier', { kind: 'email' })}
            />
            <ListRow
              icon="call-outline"
              title={t('identifier.phone.title')}
              subtitle={phone ? formatPhoneNumber(phone) : t('settings.notAdded')}
              onPress={() => navigation.navigate('ChangeIdentifier', { kind: 'phone' })}
            />
            <ListRow
              icon="lock-closed-outline"
              title={t('password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </View>
        </Section>
        <Section title={t('settings.preferences')}>
          <View>
            <ListRow
              icon="notifications-outline"
              title={t('menu.notifications')}
              onPress={() => navigation.navigate('NotificationPreferences')}
            />
            <LanguageRow />
          </View>
        </Section>
        <Section title={t('settings.privacy')}>
          <View>
            <ListRow
              icon="ban-outline"
              title={t('settings.blocked')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
            <ListRow
              icon="download-outline"
              title={t('settings.export')}
              subtitle={t(saveFile.isPending ? 'settings.exporting' : 'settings.exportHint')}
              onPress={() =>
                saveFile.run({ url: getApiUrl('/me/export', {}), name: 'pugad-data.json' })
              }
            />
            <ListRow
              icon="eye-outline"
              title={t('settings.privacyNotice')}
              onPress={() => openUrl(getApiUrl('/privacy', {}))}
            />
            <ListRow
              icon="document-text-outline"
              title={t('settings.terms')}
              onPress={() => openUrl(getApiUrl('/terms', {}))}
            />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </View>
        </Section>
      </ScreenBody>
    </Screen>
  )
}
