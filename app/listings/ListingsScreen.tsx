import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/TabHeader'
import { ListingsHeader } from '@/components/listings/ListingsHeader'
import { ManagedListingCard } from '@/components/listings/ManagedListingCard'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList, useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useListingActions } from '@/hooks/listings/useListingActions'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { PropertyStatus } from '@/server/src/rules/properties'

export function ListingsScreen(): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const navigation = useAppNavigation()
  const params = { id: useWorkspace().id }
  const canManage = usePermission('manage')
  const [status, setStatus] = useState<PropertyStatus>()
  const { openMenu } = useListingActions()
  const { data: stats } = useApiQuery('/workspaces/{id}/property-stats', { params })
  const properties = useApiList(
    '/workspaces/{id}/properties',
    { params, query: { status } },
    { keepsPreviousData: true }
  )

  function openEditor(): void {
    navigation.navigate('ListingEditor')
  }

  function refetchWithTiles(): ReturnType<typeof properties.refetch> {
    void invalidateQueries(['/workspaces/{id}/property-stats', '/workspaces/{id}/activity'])
    return properties.refetch()
  }

  const emptyFilter: EmptyStateProps = {
    icon: 'funnel-outline',
    title: t('manager.emptyFilterTitle'),
    message: t('manager.emptyFilterMessage'),
    action: { label: t('manager.showAll'), onPress: () => setStatus(undefined) }
  }
  const emptyWorkspace: EmptyStateProps = {
    icon: 'add',
    title: t('manager.emptyTitle'),
    message: t(canManage ? 'manager.emptyMessage' : 'manager.emptyReadOnly'),
    action: canManage ? { label: t('manager.emptyAction'), onPress: openEditor } : undefined
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Listings')}>
        {canManage && (
          <IconButton icon="add" label={t('manager.add')} variant="primary" onPress={openEditor} />
        )}
      </TabHeader>
      <QueryList
        query={{ ...properties, refetch: refetchWithTiles }}
        skeleton="cards"
        gap={12}
        header={<ListingsHeader stats={stats} status={status} onStatusChange={setStatus} />}
        getKey={({ id }) => id}
        renderItem={(property) => (
          <ManagedListingCard
            property={property}
            onPress={() => navigation.navigate('ManageListing', { propertyId: property.id })}
            onMenuPress={canManage ? () => openMenu(property) : undefined}
          />
        )}
        empty={status ? emptyFilter : emptyWorkspace}
      />
    </Screen>
  )
}
