import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { WORKSPACE_ROLE_ICONS } from '@/constants/roles'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { ScreenProps } from '@/lib/navigation/routes'
import { selectWorkspace } from '@/lib/stores/session'

export function MemberInvitationScreen({
  navigation,
  route
}: ScreenProps<'MemberInvitation'>): ReactElement {
  const { t } = useTranslation('workspace')
  const { token } = route.params
  const invitation = useApiQuery(
    '/member-invitations/{token}',
    { params: { token } },
    { isPersisted: false }
  )
  const accept = useApiWrite('post', '/member-invitations/accept', {
    successMessage: t('invitation.joined'),
    onSuccess: ({ workspaceId }) => {
      navigation.popToTop()
      selectWorkspace(workspaceId)
    }
  })
  const closedState = { icon: 'link-outline', message: t('invitation.askAgain') } as const

  return (
    <Screen>
      <ScreenHeader title={t('invitation.title')} leading="close" />
      <QueryView
        query={invitation}
        skeleton="profile"
        unavailable={{ ...closedState, title: t('invitation.unknown') }}>
        {({ status, workspaceName, role }) =>
          status === 'pending' ? (
            <ScreenBody
              footer={
                <Button
                  label={t('invitation.accept')}
                  isBusy={accept.isPending}
                  onPress={() => accept.run({ body: { token } })}
                />
              }>
              <EmptyState
                icon={WORKSPACE_ROLE_ICONS[role]}
                title={t('invitation.join', { name: workspaceName })}
                message={t(`invitation.roles.${role}`)}
              />
            </ScreenBody>
          ) : (
            <ScreenBody>
              <EmptyState {...closedState} title={t(`invitation.${status}`)} />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  )
}
