import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { LeaseBillingSection } from '@/components/billing/LeaseBillingSection'
import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { ScreenBody } from '@/components/common/ScreenBody'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useCancelLease } from '@/hooks/leases/useCancelLease'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { formatPersonName } from '@/lib/text'
import { getDisplayedEndDate, getLeasePhase } from '@/utils/leases'

import { LeaseBadge } from './LeaseBadge'
import { LeaseContactCard } from './LeaseContactCard'
import { LeaseDocumentCard } from './LeaseDocumentCard'
import { LeaseNotice } from './LeaseNotice'
import { LeaseTermsCard } from './LeaseTermsCard'

type LeaseDetailsProps = { lease: Schema<'Lease'> }

export function LeaseDetails({ lease }: LeaseDetailsProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const declineLease = useCancelLease(lease)
  const canManage = usePermission('manage', lease.workspaceId)
  const { id: leaseId, party, previousLeaseId, originalEndDate } = lease
  const phase = getLeasePhase(lease, getToday())

  // Staff come here to bill, so they see this above the contract.
  const billingSection = lease.tenantSignedAt && (
    <LeaseBillingSection leaseId={leaseId} workspaceId={lease.workspaceId} party={party} />
  )

  function renderFooter(): ReactElement | undefined {
    if (party === 'tenant' && phase === 'unsigned') {
      return (
        <View className="flex-row gap-2">
          <Button variant="secondary" label={t('decline.short')} onPress={declineLease} />
          <Button
            icon="create-outline"
            label={t('signing.title')}
            className="flex-1"
            onPress={() => navigation.navigate('SignLease', { leaseId })}
          />
        </View>
      )
    }
    const isRenewalDue = phase === 'ending' && !lease.renewalLeaseId && !originalEndDate
    if (party === 'tenant' || !canManage || !isRenewalDue) return undefined
    return (
      <Button
        icon="refresh"
        label={t('renewal.title')}
        onPress={() => navigation.navigate('RenewLease', { leaseId })}
      />
    )
  }

  return (
    <ScreenBody footer={renderFooter()} onRefresh={() => invalidateQueries()}>
      <PropertySummaryRow
        property={lease.property}
        subtitle={lease.unitLabel ?? formatPersonName(lease.workspaceName)}
        onPress={() => navigation.navigate('ListingDetail', { propertyId: lease.propertyId })}
      />
      <LeaseNotice lease={lease} />
      <LeaseTermsCard
        terms={{ ...lease, endDate: getDisplayedEndDate(lease) }}
        badge={<LeaseBadge lease={lease} />}
      />
      <LeaseContactCard lease={lease} />
      {party === 'workspace' && billingSection}
      <LeaseDocumentCard lease={lease} />
      {previousLeaseId && (
        <ListRow
          icon="time-outline"
          title={t('lease.previous')}
          onPress={() => navigation.navigate('Lease', { leaseId: previousLeaseId })}
        />
      )}
      {party === 'tenant' && billingSection}
    </ScreenBody>
  )
}
