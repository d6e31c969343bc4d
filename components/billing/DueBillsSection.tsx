import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/Section'
import { useApiQuery } from '@/hooks/common/useApiQuery'

import { BillRow } from './BillRow'
import { DueBillCard } from './DueBillCard'
import { SectionPlaceholder } from './SectionPlaceholder'

/** The tenant's open bills, with the one due first on a card. */
export function DueBillsSection(): ReactElement | null {
  const { t } = useTranslation('billing')
  const query = useApiQuery('/me/bills', { query: { filter: 'open', limit: 50 } })
  if (!query.data) return <SectionPlaceholder query={query} />

  const [firstBill, ...laterBills] = [...query.data.items].reverse()
  if (!firstBill) return null
  return (
    <View className="gap-4">
      <DueBillCard bill={firstBill} />
      {laterBills.length > 0 && (
        <Section title={t('otherBills')}>
          <View>
            {laterBills.map((bill) => (
              <BillRow key={bill.id} bill={bill} />
            ))}
          </View>
        </Section>
      )}
    </View>
  )
}
