import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { NewPasswordField } from '@/components/account/NewPasswordField'
import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { PasswordField } from '@/components/common/PasswordField'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { existingPassword, newPassword } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'

const schema = z.object({ currentPassword: existingPassword, password: newPassword })

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common'])
  const form = useAppForm(schema, { currentPassword: '', password: '' })
  const savePassword = useApiWrite('put', '/me/password', {
    form,
    successMessage: t('password.done'),
    onSuccess: () => navigation.goBack()
  })
  const submit = form.handleSubmit((body) => savePassword.run({ body }))

  return (
    <Screen>
      <ScreenHeader title={t('password.title')} />
      <ScreenBody
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={savePassword.isPending}
            onPress={submit}
          />
        }>
        <AppText color="muted">{t('password.introduction')}</AppText>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('auth:newPassword')}
          onSubmit={submit}
        />
      </ScreenBody>
    </Screen>
  )
}
