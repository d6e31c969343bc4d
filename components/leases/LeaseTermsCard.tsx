import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import type { Schema } from '@/lib/api/types'
import { formatDate } from '@/lib/dates'
import { formatPesos } from '@/server/src/rules/money'

type LeaseTermsCardProps = { terms: Schema<'LeaseTerms'>; badge?: ReactNode }

export function LeaseTermsCard({ terms, badge }: LeaseTermsCardProps): ReactElement {
  const { t } = useTranslation('leases')
  const facts = [
    [t('terms.startDate'), formatDate(terms.startDate)],
    [t('terms.endDate'), formatDate(terms.endDate)],
    [t('terms.deposit'), formatPesos(terms.depositPhp)],
    [t('terms.due'), t('terms.dueValue', { day: terms.dueDay })]
  ]
  return (
    <Card variant="dark">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="detail" color="onPrimaryMuted" className="shrink">
          {t('terms.rent')}
        </AppText>
        {badge}
      </View>
      <AppText variant="amount" color="white" numberOfLines={1} adjustsFontSizeToFit>
        {formatPesos(terms.rentPhp)}
      </AppText>
      <View className="mt-2 flex-row flex-wrap gap-3 border-t border-primarySoft pt-3">
        {facts.map(([label, value]) => (
          <View key={label} className="grow basis-[45%]">
            <AppText variant="caption" color="onPrimaryMuted">
              {label}
            </AppText>
            <AppText variant="bodyBold" color="white">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  )
}
