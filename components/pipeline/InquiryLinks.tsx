import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useWorkload } from '@/hooks/pipeline/useWorkload'
import type { Schema } from '@/lib/api/types'
import { formatDateTime } from '@/lib/dates'
import { isUpcoming } from '@/lib/pipeline/viewings'
import { hasPermission, type WorkspaceRole } from '@/server/src/rules/workspaces'

import { AssigneeSheet } from './AssigneeSheet'

type InquiryLinksProps = { inquiry: Schema<'Inquiry'>; role: WorkspaceRole }

/** The inquiry's listing, viewing, lease and assignee. */
export function InquiryLinks({ inquiry, role }: InquiryLinksProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  const { workspaceId, propertyId, viewingAt, lease, assignee } = inquiry
  const { hasTeam } = useWorkload(workspaceId)
  const [isAssigning, setIsAssigning] = useState(false)

  return (
    <Card className="py-2">
      <PropertySummaryRow
        property={inquiry.property}
        onPress={() => navigation.navigate('ManageListing', { propertyId })}
      />
      {viewingAt && (
        <ListRow
          icon="calendar-outline"
          tone={isUpcoming(viewingAt) ? 'info' : 'neutral'}
          title={formatDateTime(viewingAt)}
          subtitle={t(isUpcoming(viewingAt) ? 'viewing.upcoming' : 'viewing.past')}
          onPress={() => navigation.navigate('ViewingSlots', { propertyId })}
        />
      )}
      {lease && hasPermission(role, 'readAll') && (
        <ListRow
          icon="document-text-outline"
          tone={lease.isSigned ? 'success' : 'warning'}
          title={t('viewLease')}
          onPress={() => navigation.navigate('Lease', { leaseId: lease.id })}
        />
      )}
      {hasTeam || assignee ? (
        <ListRow
          icon="person-outline"
          leading={assignee && <Avatar name={assignee.name} url={assignee.avatarUrl} />}
          title={assignee?.name ?? t('assignee.none')}
          subtitle={t('assignee.title')}
          onPress={hasPermission(role, 'manage') ? () => setIsAssigning(true) : undefined}
        />
      ) : null}
      {isAssigning && (
        <AssigneeSheet
          workspaceId={workspaceId}
          card={inquiry}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </Card>
  )
}
