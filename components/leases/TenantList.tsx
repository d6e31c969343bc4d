import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { Photo } from '@/components/common/Photo'
import { QueryList } from '@/components/common/QueryList'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import type { TenantFilter } from '@/server/src/rules/leases'

import { TenantRow } from './TenantRow'

type TenantListProps = {
  filter: TenantFilter
  searchText: string
  inviteAction: EmptyStateProps['action']
}

/** The workspace's leases under a heading for each listing. */
export function TenantList({ filter, searchText, inviteAction }: TenantListProps): ReactElement {
  const { t } = useTranslation(['leases', 'listings'])
  const leases = useApiList(
    '/workspaces/{id}/tenants',
    { params: { id: useWorkspace().id }, query: { filter, query: searchText || undefined } },
    { keepsPreviousData: true, isPersisted: !searchText }
  )
  const empty: EmptyStateProps = searchText
    ? { icon: 'search', title: t('tenants.noMatch.title'), message: t('tenants.noMatch.message') }
    : {
        icon: 'people-outline',
        title: t(`tenants.empty.${filter}.title`),
        message: t(`tenants.empty.${filter}.message`),
        action: filter === 'current' ? inviteAction : undefined
      }

  function renderLease(lease: Schema<'LeaseSummary'>, index: number): ReactElement {
    const { property } = lease
    return (
      <>
        {leases.items[index - 1]?.property.id !== property.id && (
          <View className={index > 0 ? 'pb-1 pt-3' : 'pb-1'}>
            <View className="flex-row items-center gap-2.5 rounded-control bg-surface p-1.5 pr-3">
              <Photo url={property.photoUrl} className="h-8 w-8 rounded-[11px]" />
              <AppText role="heading" variant="label" numberOfLines={1} className="flex-1">
                {property.title || t('listings:untitled')}
              </AppText>
            </View>
          </View>
        )}
        <TenantRow lease={lease} />
      </>
    )
  }

  return (
    <QueryList
      query={leases}
      skeleton="people"
      getKey={({ id }) => id}
      renderItem={renderLease}
      empty={empty}
    />
  )
}
