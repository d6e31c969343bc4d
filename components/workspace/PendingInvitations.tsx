import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import { confirmAction } from '@/lib/feedback'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

export function PendingInvitations(): ReactElement | null {
  const { t } = useTranslation(['workspace', 'common'])
  const { id } = useWorkspace()
  const invitations = useApiList('/workspaces/{id}/member-invitations', { params: { id } })
  const revokeInvitation = useApiWrite(
    'delete',
    '/workspaces/{id}/member-invitations/{invitationId}'
  )
  if (invitations.items.length === 0) return null

  async function confirmRevocation(invitation: Schema<'PendingMemberInvitation'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('revoke.title'),
      message: t('revoke.message', { identifier: formatPhoneNumber(invitation.identifier) }),
      confirmLabel: t('revoke.action'),
      isDestructive: true
    })
    if (isConfirmed) await revokeInvitation.run({ params: { id, invitationId: invitation.id } })
  }

  return (
    <Section title={t('invited')}>
      {invitations.items.map((invitation) => (
        <ListRow
          key={invitation.id}
          icon="mail-outline"
          tone="warning"
          title={formatPhoneNumber(invitation.identifier)}
          subtitle={t('invitedAs', {
            role: t(`roles.${invitation.role}.name`),
            date: formatShortDate(invitation.expiresAt)
          })}
          trailing={
            <IconButton
              icon="close"
              label={t('revoke.action')}
              onPress={() => confirmRevocation(invitation)}
            />
          }
        />
      ))}
      {invitations.hasNextPage && (
        <Button
          label={t('common:actions.seeAll')}
          variant="text"
          onPress={invitations.fetchNextPage}
        />
      )}
    </Section>
  )
}
