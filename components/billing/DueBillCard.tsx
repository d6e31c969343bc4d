import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatBillDate, formatBillTitle, getBillBadge } from '@/lib/billing/format'
import { joinDetails } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'

type DueBillCardProps = { bill: Schema<'BillSummary'> }

export function DueBillCard({ bill }: DueBillCardProps): ReactElement {
  const { t } = useTranslation('billing')
  const navigation = useAppNavigation()
  const itemTexts = bill.items.map(
    ({ label, amountPhp }) => `${label}\u00a0${formatPesos(amountPhp)}`
  )
  return (
    <Card variant="dark" className="gap-3.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Bill', { billId: bill.id })}
        className="active:opacity-70">
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="detail" color="onPrimaryMuted" numberOfLines={2} className="shrink">
            {formatBillTitle(bill)}
          </AppText>
          <View
            className={clsx(
              'rounded-full px-2.5 py-1',
              bill.status === 'overdue' ? 'bg-dangerBright' : 'bg-accent'
            )}>
            <AppText variant="caption" weight="bold">
              {bill.status === 'unpaid' ? formatBillDate(bill) : getBillBadge(bill).label}
            </AppText>
          </View>
        </View>
        <AppText variant="amount" color="white" numberOfLines={1} adjustsFontSizeToFit>
          {formatPesos(bill.totalPhp)}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText variant="detail" color="onPrimaryMuted" numberOfLines={2} className="flex-1">
            {itemTexts.length > 1 ? joinDetails(itemTexts) : bill.propertyTitle}
          </AppText>
          <Icon name="chevron-forward" size={16} color="onPrimaryMuted" />
        </View>
      </Pressable>
      <Button
        variant="accent"
        icon="qr-code-outline"
        label={t(bill.status === 'pending' ? 'continuePayment' : 'payNow')}
        onPress={() => navigation.navigate('Pay', { billId: bill.id })}
      />
    </Card>
  )
}
