import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { formatBillTitle } from '@/lib/billing/format'
import { formatShortDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'

import { AmountColumn } from './AmountColumn'

/** Renders nothing for a user who has never been billed. */
export function RecentTransactionsSection(): ReactElement | null {
  const { t } = useTranslation(['billing', 'common'])
  const navigation = useAppNavigation()
  const clearedBills = useApiQuery('/me/bills', { query: { filter: 'cleared', limit: 3 } }).data
  const anyBills = useApiQuery(
    '/me/bills',
    { query: { limit: 1 } },
    { isEnabled: clearedBills?.items.length === 0 }
  ).data
  if (!clearedBills || (clearedBills.items.length === 0 && !anyBills?.items.length)) return null

  return (
    <Section
      title={t('transactions')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('Transactions')
      }}>
      <View>
        {clearedBills.items.map((bill) => (
          <ListRow
            key={bill.id}
            title={formatBillTitle(bill)}
            subtitle={joinDetails([
              bill.closedAt && formatShortDate(bill.closedAt),
              t(`methods.${bill.paidMethod ?? 'outside'}`)
            ])}
            icon={bill.paidMethod ? 'checkmark' : 'cash-outline'}
            tone={bill.paidMethod ? 'success' : 'info'}
            trailing={<AmountColumn amountPhp={bill.totalPhp} />}
            onPress={() => navigation.navigate('Bill', { billId: bill.id })}
          />
        ))}
        {clearedBills.items.length === 0 && (
          <AppText color="muted">{t('history.empty.succeeded')}</AppText>
        )}
      </View>
    </Section>
  )
}
