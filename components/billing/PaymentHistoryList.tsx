import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatBillTitle } from '@/lib/billing/format'
import { formatShortDate } from '@/lib/dates'
import { formatPersonName, joinDetails } from '@/lib/text'

import { PaymentRow } from './PaymentRow'

type PaymentHistoryListProps = {
  /** Omitted for the user's own payments. */
  workspaceId?: string
  filter: 'succeeded' | 'failed' | 'refund_required'
}

export function PaymentHistoryList({ workspaceId, filter }: PaymentHistoryListProps): ReactElement {
  const { t } = useTranslation('billing')
  const navigation = useAppNavigation()
  const query = { filter }
  const ownPayments = useApiList('/me/payments', { query }, { isEnabled: !workspaceId })
  const workspacePayments = useApiList(
    '/workspaces/{id}/payments',
    { params: { id: workspaceId ?? '' }, query },
    { isEnabled: Boolean(workspaceId) }
  )

  function renderPayment(payment: Schema<'Transaction'>): ReactElement {
    const { billId, billKind: kind, billDueDate: dueDate, billItems: items } = payment
    const date = formatShortDate(payment.paidAt ?? payment.createdAt)
    return (
      <PaymentRow
        payment={payment}
        title={
          workspaceId
            ? formatPersonName(payment.tenantName)
            : formatBillTitle({ kind, dueDate, items })
        }
        subtitle={joinDetails([date, t(`history.methods.${payment.method}`)])}
        onPress={() => navigation.navigate('Bill', { billId })}
      />
    )
  }

  return (
    <QueryList
      query={workspaceId ? workspacePayments : ownPayments}
      getKey={({ id }) => id}
      renderItem={renderPayment}
      empty={{
        icon: 'swap-vertical',
        title: t('history.emptyTitle'),
        message: t(`history.empty.${filter}`)
      }}
    />
  )
}
