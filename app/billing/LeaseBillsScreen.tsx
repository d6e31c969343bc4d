import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { BillRow } from '@/components/billing/BillRow'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { ScreenProps } from '@/lib/navigation/routes'

export function LeaseBillsScreen({ route }: ScreenProps<'LeaseBills'>): ReactElement {
  const { t } = useTranslation('billing')
  const bills = useApiList('/leases/{id}/bills', { params: { id: route.params.leaseId } })
  return (
    <Screen>
      <ScreenHeader title={t('bills')} />
      <QueryList
        query={bills}
        getKey={({ id }) => id}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={{
          icon: 'receipt-outline',
          title: t('history.emptyTitle'),
          message: t('history.empty.bills')
        }}
      />
    </Screen>
  )
}
