import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { AuthSwitchLink } from '@/components/auth/AuthSwitchLink'
import { ConnectionBanner } from '@/components/auth/ConnectionBanner'
import { SuspensionNotice } from '@/components/auth/SuspensionNotice'
import { Button } from '@/components/common/Button'
import { IdentifierField } from '@/components/common/IdentifierField'
import { Logo } from '@/components/common/Logo'
import { Notice } from '@/components/common/Notice'
import { PageHeading } from '@/components/common/PageHeading'
import { PasswordField } from '@/components/common/PasswordField'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useSessionActions } from '@/hooks/account/useSessionActions'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { confirmAction } from '@/lib/feedback'
import { existingPassword, identifierText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { useSessionStore } from '@/lib/stores/session'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

const schema = z.object({ identifier: identifierText, password: existingPassword })

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth')
  const expiredUser = useSessionStore((state) => state.user)
  const { startSession } = useSessionActions()
  const [isSuspended, setIsSuspended] = useState(false)
  const identifier =
    route.params?.identifier ?? expiredUser?.email ?? formatPhoneNumber(expiredUser?.phone ?? '')
  const form = useAppForm(schema, { identifier, password: '' })
  const signIn = useApiWrite('post', '/auth/sign-in', {
    form,
    onSuccess: startSession,
    onError: ({ code }, { body }) => {
      setIsSuspended(code === 'account_suspended')
      if (code === 'deletion_pending') void offerToCancelDeletion(body)
      return code === 'deletion_pending' || code === 'account_suspended'
    }
  })
  const submit = form.handleSubmit((body) => signIn.run({ body }))

  async function offerToCancelDeletion(credentials: z.output<typeof schema>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('cancelDeletion.title'),
      message: t('cancelDeletion.message'),
      confirmLabel: t('cancelDeletion.confirm')
    })
    if (isConfirmed) await signIn.run({ body: { ...credentials, cancelDeletion: true } })
  }

  return (
    <Screen>
      <ScreenHeader />
      <ConnectionBanner />
      <ScreenBody>
        <Logo size={48} />
        <PageHeading title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
        {isSuspended && <SuspensionNotice />}
        {expiredUser && !isSuspended && <Notice tone="info" message={t('signIn.sessionExpired')} />}
        <IdentifierField
          control={form.control}
          name="identifier"
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        <Button
          label={t('signIn.forgotPassword')}
          variant="text"
          size="small"
          className="-my-2 -mr-3.5 self-end"
          onPress={() =>
            navigation.navigate('RequestReset', { identifier: form.getValues('identifier') })
          }
        />
        <Button label={t('signIn.submit')} isBusy={signIn.isPending} onPress={submit} />
        <AuthSwitchLink
          question={t('signIn.newHere')}
          label={t('signIn.createAccount')}
          onPress={() => navigation.replace('SignUp')}
        />
      </ScreenBody>
    </Screen>
  )
}
