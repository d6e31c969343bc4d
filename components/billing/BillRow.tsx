import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatBillDate, formatBillTitle, getBillBadge } from '@/lib/billing/format'
import { formatPersonName, joinDetails } from '@/lib/text'

import { AmountColumn } from './AmountColumn'

type BillRowProps = {
  bill: Schema<'BillSummary'>
  /** Leads with the tenant, for a list that mixes tenants. */
  showsTenant?: boolean
}

export function BillRow({ bill, showsTenant = false }: BillRowProps): ReactElement {
  const navigation = useAppNavigation()
  const badge = getBillBadge(bill)
  const title = formatBillTitle(bill)
  const subject = bill.kind === 'scheduled' ? (bill.unitLabel ?? title) : title
  return (
    <ListRow
      title={showsTenant ? formatPersonName(bill.tenantName) : title}
      subtitle={joinDetails([showsTenant && subject, formatBillDate(bill)])}
      leading={showsTenant ? <Avatar name={bill.tenantName} /> : undefined}
      icon={bill.kind === 'utility' ? 'flash-outline' : 'receipt-outline'}
      tone={badge.tone}
      trailing={<AmountColumn amountPhp={bill.totalPhp} badge={badge} />}
      onPress={() => navigation.navigate('Bill', { billId: bill.id })}
    />
  )
}
