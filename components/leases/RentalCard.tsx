import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { ProgressBar } from '@/components/common/ProgressBar'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatShortDate, getToday } from '@/lib/dates'
import { formatLeasePeriod } from '@/lib/leasePeriod'
import { joinDetails } from '@/lib/text'
import { getElapsedFraction, getLeasePhase } from '@/utils/leases'

import { LeaseBadge } from './LeaseBadge'

type RentalCardProps = { lease: Schema<'LeaseSummary'> }

/** A current lease, as its tenant sees it. */
export function RentalCard({ lease }: RentalCardProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const conversation = useOpenConversation()
  const phase = getLeasePhase(lease, getToday())
  const isUnsigned = phase === 'unsigned'

  return (
    <Card className="gap-3">
      {phase !== 'active' && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <LeaseBadge lease={lease} />
          {lease.holdExpiresAt && (
            <AppText variant="caption" color="muted">
              {t('rentals.signBy', { date: formatShortDate(lease.holdExpiresAt) })}
            </AppText>
          )}
        </View>
      )}
      <View className="-my-2">
        <PropertySummaryRow
          property={lease.property}
          subtitle={joinDetails([lease.unitLabel, formatLeasePeriod(lease)])}
        />
      </View>
      {(phase === 'active' || phase === 'ending') && (
        <ProgressBar fraction={getElapsedFraction(lease, getToday())} />
      )}
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant={isUnsigned ? 'primary' : 'secondary'}
          icon={isUnsigned ? 'create-outline' : 'document-text-outline'}
          label={t(isUnsigned ? 'rentals.review' : 'rentals.viewLease')}
          className="flex-1"
          onPress={() => navigation.navigate('Lease', { leaseId: lease.id })}
        />
        <Button
          size="small"
          variant="secondary"
          icon="chatbubble-outline"
          label={t('contact.message')}
          isBusy={conversation.isPending}
          className="flex-1"
          onPress={() => void conversation.run({ leaseId: lease.id })}
        />
      </View>
    </Card>
  )
}
