import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatBillTitle, getBillBadge } from '@/lib/billing/format'
import { formatShortDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'

import { AmountColumn } from './AmountColumn'

type ClearedBillRowProps = { bill: Schema<'BillSummary'> }

/** A bill that was paid or settled outside the app. Only a refund gives it a badge. */
export function ClearedBillRow({ bill }: ClearedBillRowProps): ReactElement {
  const { t } = useTranslation('billing')
  const navigation = useAppNavigation()
  const { refundStatus, paidMethod, closedAt } = bill
  const badge = getBillBadge(bill)
  const methodIcon = paidMethod ? 'checkmark' : 'cash-outline'
  return (
    <ListRow
      title={formatBillTitle(bill)}
      subtitle={joinDetails([
        closedAt && formatShortDate(closedAt),
        t(`history.methods.${paidMethod ?? 'outside'}`)
      ])}
      icon={refundStatus ? 'arrow-undo-outline' : methodIcon}
      tone={badge.tone}
      trailing={<AmountColumn amountPhp={bill.totalPhp} badge={refundStatus ? badge : undefined} />}
      onPress={() => navigation.navigate('Bill', { billId: bill.id })}
    />
  )
}
