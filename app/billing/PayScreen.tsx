import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { BillDetails } from '@/components/billing/BillDetails'
import { CheckoutBody } from '@/components/billing/CheckoutBody'
import { PaymentConfirmation } from '@/components/billing/PaymentConfirmation'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import { formatBillTitle } from '@/lib/billing/format'
import type { ScreenProps } from '@/lib/navigation/routes'

// The socket announces a confirmation at once; polling covers a dropped socket.
const POLL_INTERVAL_MS = 5000

function isPayable({ status, isTenant, isOnlinePaymentAvailable }: Schema<'Bill'>): boolean {
  return status !== 'void' && isTenant && isOnlinePaymentAvailable
}

function renderBody(bill: Schema<'Bill'>): ReactElement {
  if (bill.status === 'paid') return <PaymentConfirmation bill={bill} />
  if (isPayable(bill)) return <CheckoutBody bill={bill} />
  return (
    <ScreenBody>
      <BillDetails bill={bill} />
    </ScreenBody>
  )
}

export function PayScreen({ route }: ScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation('billing')
  const params = { id: route.params.billId }
  const query = useApiQuery('/bills/{id}', { params }, { pollIntervalMs: POLL_INTERVAL_MS })
  const bill = query.data
  return (
    <Screen background={bill && isPayable(bill) ? 'surface' : 'white'}>
      <ScreenHeader
        leading="close"
        title={bill ? t('pay.title', { bill: formatBillTitle(bill) }) : t('bill.title')}
      />
      <QueryView query={query} skeleton="amount">
        {renderBody}
      </QueryView>
    </Screen>
  )
}
