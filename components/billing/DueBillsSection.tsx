import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { Section } from '@/components/common/Section'
import { useApiQuery } from '@/hooks/common/useApiQuery'

import { BillRow } from './BillRow'
import { DueBillCard } from './DueBillCard'
import { SectionPlaceholder } from './SectionPlaceholder'

type DueBillsSectionProps = { hasActiveLease: boolean }

/** The tenant's open bills, with the one due first on a card. */
export function DueBillsSection({ hasActiveLease }: DueBillsSectionProps): ReactElement | null {
  const { t } = useTranslation('billing')
  const query = useApiQuery('/me/bills', { query: { filter: 'open', limit: 50 } })
  if (!query.data) return <SectionPlaceholder query={query} />

  const [firstBill, ...laterBills] = [...query.data.items].reverse()
  if (!firstBill) {
    if (!hasActiveLease) return null
    return <Notice tone="success" icon="checkmark-circle" message={t('noBillsDue')} />
  }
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
