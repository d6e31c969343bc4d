import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Notice } from '@/components/common/Notice'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatPesos } from '@/server/src/rules/money'

import { CollectionCard } from './CollectionCard'
import { CollectionChart } from './CollectionChart'

const FILTERS = ['all', 'past_due', 'upcoming', 'paid', 'settled', 'void'] as const

export type DashboardFilter = (typeof FILTERS)[number]

type DashboardHeaderProps = {
  dashboard: Schema<'BillingDashboard'>
  filter: DashboardFilter
  onSelectFilter: (filter: DashboardFilter) => void
  onSelectMonth: (month: string) => void
}

export function DashboardHeader({
  dashboard,
  filter,
  onSelectFilter,
  onSelectMonth
}: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation('billing')
  const navigation = useAppNavigation()
  const { id: workspaceId } = useWorkspace()
  const canManage = usePermission('manage')
  const counts: Partial<Record<DashboardFilter, number>> = {
    past_due: dashboard.pastDueCount,
    upcoming: dashboard.upcomingCount,
    paid: dashboard.paidCount
  }

  return (
    <View className="gap-3 pb-1">
      <CollectionCard totals={dashboard} onSelectMonth={onSelectMonth} />
      {dashboard.refundRequiredPhp > 0 && (
        <Notice
          tone="danger"
          icon="arrow-undo"
          message={t('dashboard.refundsDue', { amount: formatPesos(dashboard.refundRequiredPhp) })}
          action={{
            label: t('dashboard.review'),
            onPress: () =>
              navigation.navigate('Transactions', { workspaceId, tab: 'refund_required' })
          }}
        />
      )}
      {canManage && !dashboard.isOnlinePaymentAvailable && (
        <Notice
          icon="card"
          message={t('dashboard.payoutMissing')}
          action={{
            label: t('dashboard.setUp'),
            onPress: () => navigation.navigate('PayoutSettings')
          }}
        />
      )}
      <CollectionChart months={dashboard.months} />
      <View className="-mx-5">
        <ChipRow>
          {FILTERS.map((option) => (
            <Chip
              key={option}
              label={[t(`filters.${option}`), counts[option]].filter(Boolean).join(' ')}
              isSelected={option === filter}
              onPress={() => onSelectFilter(option)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  )
}
