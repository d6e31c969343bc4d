import { useState, type ReactElement } from 'react'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { FullNameField } from '@/components/account/FullNameField'
import { NewPasswordField } from '@/components/account/NewPasswordField'
import { AuthSwitchLink } from '@/components/auth/AuthSwitchLink'
import { ConnectionBanner } from '@/components/auth/ConnectionBanner'
import { LegalConsent } from '@/components/auth/LegalConsent'
import { Button } from '@/components/common/Button'
import { IdentifierField } from '@/components/common/IdentifierField'
import { OptionTiles } from '@/components/common/OptionTiles'
import { PageHeading } from '@/components/common/PageHeading'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { TextField } from '@/components/common/TextField'
import { SIGN_UP_ROLE_ICONS } from '@/constants/roles'
import { useSessionActions } from '@/hooks/account/useSessionActions'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { createRequiredText, identifierText, newPassword } from '@/lib/formRules'
import { getLanguage } from '@/lib/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MAX_NAME_LENGTH, SIGN_UP_ROLES } from '@/server/src/rules/accounts'

const schema = z.object({
  role: z.enum(SIGN_UP_ROLES),
  name: createRequiredText(MAX_NAME_LENGTH),
  identifier: identifierText,
  email: z.string(),
  password: newPassword
})

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth')
  const { startSession } = useSessionActions()
  const [needsRecoveryEmail, setNeedsRecoveryEmail] = useState(false)
  const form = useAppForm(schema, {
    role: 'renter',
    name: '',
    identifier: '',
    email: '',
    password: ''
  })
  const signUp = useApiWrite('post', '/auth/sign-up', {
    form,
    onSuccess: startSession,
    onError: ({ code }) => {
      if (code === 'recovery_email_required') setNeedsRecoveryEmail(true)
    }
  })
  const submit = form.handleSubmit((values) =>
    signUp.run({ body: { ...values, language: getLanguage() } })
  )
  const roleOptions = SIGN_UP_ROLES.map((value) => ({
    value,
    label: t(`signUp.roles.${value}`),
    icon: SIGN_UP_ROLE_ICONS[value]
  }))

  return (
    <Screen>
      <ScreenHeader />
      <ConnectionBanner />
      <ScreenBody>
        <PageHeading title={t('signUp.title')} subtitle={t('signUp.subtitle')} />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <OptionTiles options={roleOptions} value={field.value} onChange={field.onChange} />
          )}
        />
        <FullNameField
          control={form.control}
          name="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('identifier')}
        />
        <IdentifierField
          control={form.control}
          name="identifier"
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus(needsRecoveryEmail ? 'email' : 'password')}
        />
        {needsRecoveryEmail && (
          <TextField
            control={form.control}
            name="email"
            label={t('signUp.recoveryEmail')}
            icon="mail-outline"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('password')}
          onSubmit={submit}
        />
        <Button label={t('signUp.submit')} isBusy={signUp.isPending} onPress={submit} />
        <LegalConsent />
        <AuthSwitchLink
          question={t('signUp.haveAccount')}
          label={t('signIn.submit')}
          onPress={() => navigation.replace('SignIn')}
        />
      </ScreenBody>
    </Screen>
  )
}
