import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import type { Schema } from '@/lib/api/types'
import { formatShortDate, formatTime } from '@/lib/dates'

import { PaymentRow } from './PaymentRow'

type BillPaymentProps = { payment: Schema<'Payment'> }

/** One attempt to pay a bill. Its reference has a line of its own, so it is never truncated. */
export function BillPayment({ payment }: BillPaymentProps): ReactElement {
  const { t } = useTranslation('billing')
  const instant = payment.paidAt ?? payment.createdAt
  return (
    <View>
      <PaymentRow
        payment={payment}
        title={t(`methods.${payment.method}`)}
        subtitle={`${formatShortDate(instant)}, ${formatTime(instant)}`}
      />
      <AppText selectable variant="caption" color="muted" className="-mt-1.5 pl-14">
        {t('bill.reference', { reference: payment.providerRef })}
      </AppText>
    </View>
  )
}
