import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { QueryList } from '@/components/common/QueryList'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useInvitationActions } from '@/hooks/leases/useInvitationActions'

import { InvitationCard } from './InvitationCard'

type InvitationListProps = { inviteAction: EmptyStateProps['action'] }

export function InvitationList({ inviteAction }: InvitationListProps): ReactElement {
  const { t } = useTranslation('leases')
  const canManage = usePermission('manage')
  const { openMenu } = useInvitationActions()
  const invitations = useApiList('/workspaces/{id}/tenant-invitations', {
    params: { id: useWorkspace().id }
  })

  return (
    <QueryList
      query={invitations}
      getKey={({ id }) => id}
      renderItem={(invitation) => (
        <InvitationCard
          invitation={invitation}
          onOpenMenu={canManage ? () => openMenu(invitation) : undefined}
        />
      )}
      skeleton="cards"
      gap={12}
      empty={{
        icon: 'mail-outline',
        title: t('invitations.empty.title'),
        message: t('invitations.empty.message'),
        action: inviteAction
      }}
    />
  )
}
