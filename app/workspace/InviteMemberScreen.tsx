import { useState, type ReactElement } from 'react'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { FieldFrame } from '@/components/common/FieldFrame'
import { IdentifierField } from '@/components/common/IdentifierField'
import { OptionTiles } from '@/components/common/OptionTiles'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { WORKSPACE_ROLE_ICONS } from '@/constants/roles'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useDevice } from '@/lib/device/DeviceServices'
import { identifierText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MEMBER_INVITATION_DAYS, WORKSPACE_ROLES } from '@/server/src/rules/workspaces'

const schema = z.object({ identifier: identifierText, role: z.enum(WORKSPACE_ROLES) })

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation(['workspace', 'common'])
  const { id, name } = useWorkspace()
  const { share } = useDevice()
  const [invitationUrl, setInvitationUrl] = useState<string>()
  const form = useAppForm(schema, { identifier: '', role: 'agent' })
  const invite = useApiWrite('post', '/workspaces/{id}/member-invitations', {
    form,
    onSuccess: ({ url }) => setInvitationUrl(url)
  })
  const submit = form.handleSubmit((body) => invite.run({ params: { id }, body }))
  const roleOptions = WORKSPACE_ROLES.map((value) => ({
    value,
    label: t(`roles.${value}.name`),
    icon: WORKSPACE_ROLE_ICONS[value]
  }))

  return (
    <Screen>
      <ScreenHeader title={t('invite.title')} leading="close" />
      {invitationUrl ? (
        <ScreenBody
          footer={
            <Button
              label={t('common:actions.done')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          }>
          <EmptyState
            icon="paper-plane-outline"
            title={t('invite.sentTitle')}
            message={t('invite.sentMessage', { days: MEMBER_INVITATION_DAYS })}
            action={{
              label: t('invite.share'),
              onPress: () => share(t('invite.shareMessage', { name, url: invitationUrl }))
            }}
          />
        </ScreenBody>
      ) : (
        <ScreenBody
          footer={<Button label={t('invite.submit')} isBusy={invite.isPending} onPress={submit} />}>
          <AppText color="muted">{t('invite.introduction', { name })}</AppText>
          <IdentifierField control={form.control} name="identifier" returnKeyType="done" />
          <Controller
            control={form.control}
            name="role"
            render={({ field }) => (
              <FieldFrame label={t('invite.role')} hint={t(`roles.${field.value}.description`)}>
                <OptionTiles options={roleOptions} value={field.value} onChange={field.onChange} />
              </FieldFrame>
            )}
          />
        </ScreenBody>
      )}
    </Screen>
  )
}
