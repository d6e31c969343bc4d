import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Section } from '@/components/common/Section'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

import { ClearedBillRow } from './ClearedBillRow'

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
          <ClearedBillRow key={bill.id} bill={bill} />
        ))}
        {clearedBills.items.length === 0 && (
          <AppText color="muted">{t('history.empty.succeeded')}</AppText>
        )}
      </View>
    </Section>
  )
}
