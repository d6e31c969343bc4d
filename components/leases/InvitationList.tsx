import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { IconTile } from '@/components/common/IconTile'
import { QueryList } from '@/components/common/QueryList'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useInvitationActions } from '@/hooks/leases/useInvitationActions'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

type InvitationListProps = { inviteAction: EmptyStateProps['action'] }

export function InvitationList({ inviteAction }: InvitationListProps): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const canManage = usePermission('manage')
  const { openMenu } = useInvitationActions()
  const invitations = useApiList('/workspaces/{id}/tenant-invitations', {
    params: { id: useWorkspace().id }
  })

  function renderInvitation(invitation: Schema<'TenantInvitation'>): ReactElement {
    const { identifier, property, unitLabel, rentPhp, expiresAt } = invitation
    const details = [unitLabel, formatPesos(rentPhp) + t('common:perMonth')]
    return (
      <Card className="flex-row items-start gap-3">
        <IconTile icon={identifier.includes('@') ? 'mail-outline' : 'phone-portrait-outline'} />
        <View className="flex-1 gap-1">
          <AppText variant="bodyBold" numberOfLines={2}>
            {formatPhoneNumber(identifier)}
          </AppText>
          <AppText variant="detail" color="muted">
            {[property.title, joinDetails(details)].filter(Boolean).join('\n')}
          </AppText>
          <View className="flex-row pt-1">
            {invitation.status === 'pending' ? (
              <Badge
                tone="warning"
                icon="time-outline"
                label={t('invitations.validUntil', { date: formatShortDate(expiresAt) })}
              />
            ) : (
              <Badge tone="danger" label={t('invitations.expired')} />
            )}
          </View>
        </View>
        {canManage && (
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('common:actions.more')}
            className="-mr-2 -mt-2"
            onPress={() => openMenu(invitation)}
          />
        )}
      </Card>
    )
  }

  return (
    <QueryList
      query={invitations}
      getKey={({ id }) => id}
      renderItem={renderInvitation}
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
