import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { BillHistoryList } from '@/components/billing/BillHistoryList'
import { PaymentHistoryList } from '@/components/billing/PaymentHistoryList'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import type { HistoryTab } from '@/lib/navigation/params/billing'
import type { ScreenProps } from '@/lib/navigation/routes'

const TENANT_TABS: HistoryTab[] = ['succeeded', 'settled', 'bills', 'failed']
const WORKSPACE_TABS: HistoryTab[] = ['succeeded', 'refund_required', 'settled', 'failed']

export function TransactionsScreen({ route }: ScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation('billing')
  const workspaceId = route.params?.workspaceId
  const [tab, setTab] = useState(route.params?.tab ?? 'succeeded')
  return (
    <Screen>
      <ScreenHeader title={t('transactions')} />
      <ChipRow>
        {(workspaceId ? WORKSPACE_TABS : TENANT_TABS).map((option) => (
          <Chip
            key={option}
            label={t(`history.tabs.${option}`)}
            isSelected={option === tab}
            onPress={() => setTab(option)}
          />
        ))}
      </ChipRow>
      {tab === 'settled' || tab === 'bills' ? (
        <BillHistoryList key={tab} workspaceId={workspaceId} tab={tab} />
      ) : (
        <PaymentHistoryList key={tab} workspaceId={workspaceId} filter={tab} />
      )}
    </Screen>
  )
}
