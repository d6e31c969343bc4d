import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PhotoCollage } from '@/components/auth/PhotoCollage'
import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Logo } from '@/components/common/Logo'
import type { ScreenProps } from '@/lib/navigation/routes'
import { usePendingLinkStore } from '@/lib/stores/pendingLink'

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth')
  const { top, bottom } = useSafeAreaInsets()
  const isInvited = usePendingLinkStore(({ path }) => path?.includes('-invitations/'))

  return (
    <View className="flex-1 bg-primary" style={{ paddingTop: top, paddingBottom: bottom + 12 }}>
      {useIsFocused() && <StatusBar style="light" />}
      <PhotoCollage />
      <View className="gap-3 px-5">
        <View className="flex-row items-center gap-2">
          <Logo size={36} />
          <AppText variant="heading" color="white">
            Pugad
          </AppText>
        </View>
        <AppText role="heading" variant="title" color="white">
          {t('welcome.title')}
        </AppText>
        <AppText color="onPrimaryMuted" className="mb-2">
          {t(isInvited ? 'welcome.invitation' : 'welcome.subtitle')}
        </AppText>
        <Button
          label={t('signUp.submit')}
          variant="accent"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('signIn.submit')}
          variant="onDark"
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </View>
  )
}
