import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { BillRow } from '@/components/billing/BillRow'
import { DashboardHeader, type DashboardFilter } from '@/components/billing/DashboardHeader'
import { SectionPlaceholder } from '@/components/billing/SectionPlaceholder'
import { IconButton } from '@/components/common/IconButton'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/TabHeader'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useBillingMenus } from '@/hooks/billing/useBillingMenus'
import { useApiList, useApiQuery } from '@/hooks/common/useApiQuery'
import { getToday } from '@/lib/dates'

const QUERY_OPTIONS = { keepsPreviousData: true }

export function BillingScreen(): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const params = { id: useWorkspace().id }
  const canManage = usePermission('manage')
  const [selectedMonth, setSelectedMonth] = useState<string>()
  const [filter, setFilter] = useState<DashboardFilter>('all')
  const month = selectedMonth ?? getToday().slice(0, 7)
  const { showCreateMenu, showMoreMenu } = useBillingMenus(params.id, month)
  const dashboard = useApiQuery(
    '/workspaces/{id}/billing-dashboard',
    { params, query: { month } },
    QUERY_OPTIONS
  )
  const bills = useApiList(
    '/workspaces/{id}/bills',
    { params, query: { month, filter } },
    QUERY_OPTIONS
  )

  async function refetch(): ReturnType<typeof bills.refetch> {
    const [result] = await Promise.all([bills.refetch(), dashboard.refetch()])
    return result
  }

  const offersCreate = canManage && filter === 'all'
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Billing')}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:actions.more')}
          onPress={showMoreMenu}
        />
        {canManage && (
          <IconButton
            icon="add"
            variant="primary"
            label={t('dashboard.create')}
            onPress={showCreateMenu}
          />
        )}
      </TabHeader>
      <QueryList
        query={{ ...bills, refetch }}
        skeleton="detail"
        header={
          dashboard.data ? (
            <DashboardHeader
              dashboard={dashboard.data}
              filter={filter}
              onSelectFilter={setFilter}
              onSelectMonth={setSelectedMonth}
            />
          ) : (
            <SectionPlaceholder query={dashboard} />
          )
        }
        getKey={({ id }) => id}
        renderItem={(bill) => <BillRow bill={bill} showsTenant />}
        empty={{
          icon: 'receipt-outline',
          title: t('dashboard.emptyTitle'),
          message: t(offersCreate ? 'dashboard.emptyMessage' : 'dashboard.emptyFilterMessage'),
          action: offersCreate
            ? { label: t('dashboard.create'), onPress: showCreateMenu }
            : undefined
        }}
      />
    </Screen>
  )
}
