import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { LeaseActionsButton } from '@/components/leases/LeaseActionsButton'
import { LeaseDetails } from '@/components/leases/LeaseDetails'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import type { ScreenProps } from '@/lib/navigation/routes'

export function LeaseScreen({ route }: ScreenProps<'Lease'>): ReactElement {
  const { t } = useTranslation('leases')
  const { leaseId } = route.params
  const query = useApiQuery('/leases/{id}', { params: { id: leaseId } })
  useClearNotifications(`/leases/${leaseId}`)
  const lease = query.data
  const canManage = usePermission('manage', lease?.workspaceId) && lease?.party === 'workspace'

  return (
    <Screen>
      <ScreenHeader
        title={t('lease.title')}
        trailing={canManage && <LeaseActionsButton lease={lease} />}
      />
      <QueryView query={query} skeleton="record">
        {(loadedLease) => <LeaseDetails lease={loadedLease} />}
      </QueryView>
    </Screen>
  )
}
