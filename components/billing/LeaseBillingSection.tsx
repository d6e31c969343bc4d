import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Section } from '@/components/common/Section'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

import { BillRow } from './BillRow'
import { ScheduleCard } from './ScheduleCard'
import { SectionPlaceholder } from './SectionPlaceholder'

type LeaseBillingSectionProps = {
  leaseId: string
  workspaceId: string
  party: 'tenant' | 'workspace'
}

export function LeaseBillingSection({
  leaseId,
  workspaceId,
  party
}: LeaseBillingSectionProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const navigation = useAppNavigation()
  const canManage = usePermission('manage', workspaceId) && party === 'workspace'
  const params = { id: leaseId }
  const billing = useApiQuery('/leases/{id}/billing-schedule', { params })
  const bills = useApiQuery('/leases/{id}/bills', { params, query: { limit: 3 } })
  if (!billing.data) return <SectionPlaceholder query={billing} />
  if (!bills.data) return <SectionPlaceholder query={bills} />

  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('LeaseBills', { leaseId })
  }
  return (
    <Section title={t('bills')} action={bills.data.nextCursor ? seeAll : undefined}>
      <ScheduleCard
        billing={billing.data}
        onEdit={canManage ? () => navigation.navigate('BillingSchedule', { leaseId }) : undefined}
      />
      <View>
        {bills.data.items.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
        {bills.data.items.length === 0 && <AppText color="muted">{t('schedule.noBills')}</AppText>}
      </View>
      {canManage && (
        <Button
          variant="secondary"
          icon="add"
          label={t('statement.new')}
          onPress={() => navigation.navigate('NewStatement', { leaseId })}
        />
      )}
    </Section>
  )
}
