import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatShortDate, getToday } from '@/lib/dates'
import { formatPersonName, joinDetails } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'
import { getLeasePhase } from '@/utils/leases'

import { LeaseBadge } from './LeaseBadge'

type TenantRowProps = { lease: Schema<'LeaseSummary'> }

export function TenantRow({ lease }: TenantRowProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const { tenant, unitLabel, status, endReason } = lease
  const hasTakenEffect =
    status === 'active' || endReason === 'completed' || endReason === 'ended_early'
  const date = hasTakenEffect
    ? t('tenants.until', { date: formatShortDate(lease.endDate) })
    : t('tenants.from', { date: formatShortDate(lease.startDate) })
  const isDateInBadge = getLeasePhase(lease, getToday()) === 'ending'
  return (
    <ListRow
      title={formatPersonName(tenant.name)}
      subtitle={joinDetails([unitLabel, !isDateInBadge && date])}
      leading={<Avatar name={tenant.name} url={tenant.avatarUrl} />}
      trailing={
        <View className="max-w-[45%] items-end gap-0.5">
          <AppText variant="bodyBold">{formatPesos(lease.rentPhp)}</AppText>
          <LeaseBadge lease={lease} />
        </View>
      }
      onPress={() => navigation.navigate('Lease', { leaseId: lease.id })}
    />
  )
}
