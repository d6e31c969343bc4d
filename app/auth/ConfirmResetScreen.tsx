import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { NewPasswordField } from '@/components/account/NewPasswordField'
import { ConnectionBanner } from '@/components/auth/ConnectionBanner'
import { Button } from '@/components/common/Button'
import { IconTile } from '@/components/common/IconTile'
import { PageHeading } from '@/components/common/PageHeading'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { createRequiredText, newPassword } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { RESET_CODE_MINUTES } from '@/server/src/rules/accounts'

const schema = z.object({ code: createRequiredText(20), password: newPassword })

export function ConfirmResetScreen({
  navigation,
  route
}: ScreenProps<'ConfirmReset'>): ReactElement {
  const { t } = useTranslation('auth')
  const { identifier } = route.params
  const form = useAppForm(schema, { code: '', password: '' })
  const resendCode = useApiWrite('post', '/auth/reset', { successMessage: t('reset.codeResent') })
  const confirmReset = useApiWrite('post', '/auth/reset/confirm', {
    form,
    successMessage: t('reset.done'),
    onSuccess: () =>
      navigation.reset({
        routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { identifier } }],
        index: 1
      })
  })
  const submit = form.handleSubmit((values) =>
    confirmReset.run({ body: { identifier, ...values } })
  )

  return (
    <Screen>
      <ScreenHeader />
      <ConnectionBanner />
      <ScreenBody>
        <IconTile icon="mail-open-outline" tone="warning" size={56} />
        <PageHeading
          title={t('reset.codeTitle')}
          subtitle={t('reset.codeSubtitle', { identifier, minutes: RESET_CODE_MINUTES })}
        />
        <TextField
          control={form.control}
          name="code"
          label={t('reset.code')}
          icon="keypad-outline"
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('newPassword')}
          onSubmit={submit}
        />
        <Button label={t('reset.submit')} isBusy={confirmReset.isPending} onPress={submit} />
        <Button
          label={t('reset.resend')}
          variant="text"
          isBusy={resendCode.isPending}
          onPress={() => resendCode.run({ body: { identifier } })}
        />
      </ScreenBody>
    </Screen>
  )
}
