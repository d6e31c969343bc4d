import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { ConnectionBanner } from '@/components/auth/ConnectionBanner'
import { Button } from '@/components/common/Button'
import { IconTile } from '@/components/common/IconTile'
import { IdentifierField } from '@/components/common/IdentifierField'
import { PageHeading } from '@/components/common/PageHeading'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { identifierText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'

const schema = z.object({ identifier: identifierText })

export function RequestResetScreen({
  navigation,
  route
}: ScreenProps<'RequestReset'>): ReactElement {
  const { t } = useTranslation('auth')
  const form = useAppForm(schema, { identifier: route.params?.identifier ?? '' })
  const requestReset = useApiWrite('post', '/auth/reset', {
    form,
    onSuccess: (_, { body }) => navigation.navigate('ConfirmReset', body)
  })
  const submit = form.handleSubmit((body) => requestReset.run({ body }))

  return (
    <Screen>
      <ScreenHeader />
      <ConnectionBanner />
      <ScreenBody>
        <IconTile icon="key-outline" tone="warning" size={56} />
        <PageHeading title={t('reset.title')} subtitle={t('reset.subtitle')} />
        <IdentifierField
          control={form.control}
          name="identifier"
          autoComplete="username"
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        <Button label={t('reset.sendCode')} isBusy={requestReset.isPending} onPress={submit} />
      </ScreenBody>
    </Screen>
  )
}
