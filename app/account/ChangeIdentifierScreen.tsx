import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { PasswordField } from '@/components/common/PasswordField'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { TextField } from '@/components/common/TextField'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { existingPassword, identifierText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

const INPUT_PROPS = {
  email: { icon: 'mail-outline', keyboardType: 'email-address', autoComplete: 'email' },
  phone: { icon: 'call-outline', keyboardType: 'phone-pad', autoComplete: 'tel' }
} as const

// The server replaces whichever kind it is sent, so each form accepts only its own.
const SCHEMAS = {
  email: z.object({
    identifier: identifierText.includes('@', 'invalid_email'),
    currentPassword: existingPassword
  }),
  phone: z.object({
    identifier: identifierText.regex(/^[^@]*$/, 'invalid_phone'),
    currentPassword: existingPassword
  })
}

export function ChangeIdentifierScreen({
  navigation,
  route
}: ScreenProps<'ChangeIdentifier'>): ReactElement {
  const { t } = useTranslation(['account', 'common'])
  const { kind } = route.params
  const identifier = formatPhoneNumber(useCurrentUser()[kind] ?? '')
  const form = useAppForm(SCHEMAS[kind], { identifier, currentPassword: '' })
  const saveIdentifier = useApiWrite('put', '/me/identifier', {
    form,
    successMessage: t('settings.saved'),
    onSuccess: () => navigation.goBack()
  })
  const submit = form.handleSubmit((body) => saveIdentifier.run({ body }))

  return (
    <Screen>
      <ScreenHeader title={t(`identifier.${kind}.title`)} />
      <ScreenBody
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={saveIdentifier.isPending}
            onPress={submit}
          />
        }>
        <AppText color="muted">{t('identifier.introduction')}</AppText>
        <TextField
          {...INPUT_PROPS[kind]}
          control={form.control}
          name="identifier"
          label={t(`identifier.${kind}.title`)}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('currentPassword')}
        />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
      </ScreenBody>
    </Screen>
  )
}
