import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { Notice } from '@/components/common/Notice'
import { PasswordField } from '@/components/common/PasswordField'
import { RetryBanner } from '@/components/common/RetryBanner'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useSessionActions } from '@/hooks/account/useSessionActions'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { confirmAction } from '@/lib/feedback'
import { existingPassword } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { ERASURE_DELAY_DAYS } from '@/server/src/rules/accounts'

const CONSEQUENCES = [
  { key: 'hidden', icon: 'eye-off-outline' },
  { key: 'erased', icon: 'trash-outline' },
  { key: 'kept', icon: 'document-text-outline' }
] as const

const schema = z.object({ currentPassword: existingPassword })

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account')
  const { endSession } = useSessionActions()
  const impactQuery = useApiQuery('/me/deletion-impact', {}, { isPersisted: false })
  const form = useAppForm(schema, { currentPassword: '' })
  const days = ERASURE_DELAY_DAYS
  const deleteAccount = useApiWrite('post', '/me/deletion', {
    form,
    successMessage: t('deletion.done', { days }),
    onSuccess: endSession
  })
  const submit = form.handleSubmit(async (body) => {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { days }),
      confirmLabel: t('deletion.submit'),
      isDestructive: true
    })
    if (isConfirmed) await deleteAccount.run({ body })
  })
  const { hasActiveLease, hasTeam } = impactQuery.data ?? {}

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <RetryBanner query={impactQuery} />
      <ScreenBody
        footer={
          <Button
            label={t('deletion.submit')}
            variant="danger"
            isDisabled={hasTeam}
            isBusy={deleteAccount.isPending}
            onPress={submit}
          />
        }>
        {hasTeam && (
          <Notice
            tone="danger"
            icon="people"
            message={t('deletion.teamWarning')}
            action={{
              label: t('deletion.openWorkspace'),
              onPress: () => navigation.navigate('Workspace')
            }}
          />
        )}
        {hasActiveLease && <Notice icon="warning" message={t('deletion.leaseWarning')} />}
        <View>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`deletion.${key}.title`, { days })}
              subtitle={t(`deletion.${key}.subtitle`)}
            />
          ))}
        </View>
        {!hasTeam && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('password.current')}
            returnKeyType="done"
          />
        )}
      </ScreenBody>
    </Screen>
  )
}
