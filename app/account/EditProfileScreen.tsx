import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { AvatarEditor } from '@/components/account/AvatarEditor'
import { FullNameField } from '@/components/account/FullNameField'
import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useApiWrite } from '@/hooks/common/useWrite'
import { createRequiredText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MAX_NAME_LENGTH } from '@/server/src/rules/accounts'

const schema = z.object({ name: createRequiredText(MAX_NAME_LENGTH) })

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['account', 'common'])
  const { name, idStatus } = useCurrentUser()
  const form = useAppForm(schema, { name })
  const allowLeaving = useDiscardGuard(form.formState.isDirty)
  const saveProfile = useApiWrite('patch', '/me', {
    form,
    successMessage: t('settings.saved'),
    onSuccess: () => {
      allowLeaving()
      navigation.goBack()
    }
  })
  const submit = form.handleSubmit((body) => saveProfile.run({ body }))

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <ScreenBody
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={saveProfile.isPending}
            onPress={submit}
          />
        }>
        <AvatarEditor />
        <FullNameField control={form.control} name="name" returnKeyType="done" />
        {idStatus === 'verified' && form.formState.isDirty && (
          <Notice message={t('profile.recheckWarning')} />
        )}
      </ScreenBody>
    </Screen>
  )
}
